import { useEffect, useState, type ReactElement } from 'react';

import { Button, ButtonRow, DetailCard, DetailHeader, DetailRow, QueryContent, Screen, Sheet } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { ATTACHMENT_FIELDS, type AttachmentFile } from '../../domain/attachments';
import { useFileUri } from '../../hooks/useFileUri';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routeTypes';
import {
  deleteSharedAttachment,
  eraseAttachment,
  listAttachmentsById,
  shareAttachment,
} from '../../services/attachments/attachmentFiles';
import { requestConfirmation } from '../../stores/dialogStore';
import { ZoomableImage } from './ZoomableImage';

export function AttachmentViewerScreen({ route }: ScreenProps<'AttachmentViewer'>): ReactElement {
  const { file } = route.params;
  const { id, fileName, width, height } = file;
  const services = useServices();
  const { formatter } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The result is empty for a file that only a draft holds.
  const query = useServiceQuery(() => listAttachmentsById(services, [id]), { key: id, topics: ['attachment'] });
  const { deletedAt, erasedAt } = query.data?.[0] ?? {};
  const isAvailable = query.data !== undefined && !erasedAt;
  const imageSize = isAvailable && width && height ? { width, height } : null;
  const uri = useFileUri(imageSize ? file.fileUri : null);

  // A copy that cannot be deleted now is removed at the next start-up.
  useEffect(() => () => void deleteSharedAttachment(services).catch(() => undefined), [services]);

  async function confirmErasure(): Promise<void> {
    const message =
      'The file is deleted from this phone for good. History keeps only its name and its SHA-256 fingerprint.';
    if (await requestConfirmation({ title: 'Erase this file?', message, confirmLabel: 'Erase', isDestructive: true }))
      await eraseAttachment(services, id);
  }

  const footer = isAvailable && (
    <ButtonRow>
      <Button
        variant={imageSize ? 'secondary' : 'primary'}
        icon="share-outline"
        label="Open or share"
        onPress={() => shareAttachment(services, file)}
      />
      {deletedAt && <Button variant="destructive" icon="trash" label="Erase file" onPress={confirmErasure} />}
    </ButtonRow>
  );

  if (imageSize) {
    return (
      <Screen
        title={fileName}
        action={{ label: 'File details', icon: 'information-circle-outline', onPress: () => setIsSheetOpen(true) }}
        footer={footer}
        scrollable={false}
      >
        {uri && <ZoomableImage uri={uri} label={fileName} imageSize={imageSize} />}
        {isSheetOpen && (
          <Sheet title="File details" onClose={() => setIsSheetOpen(false)}>
            <FileDetails file={file} />
          </Sheet>
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Attachment" footer={footer}>
      <QueryContent query={query} placeholderCount={1}>
        {() => (
          <>
            <DetailHeader
              icon={erasedAt ? 'trash' : 'document-attach'}
              tone={erasedAt ? 'neutral' : 'info'}
              title={fileName}
              subtitle={
                erasedAt
                  ? `Erased ${formatter.formatInstant(erasedAt)}`
                  : 'This file opens in another app, which receives a copy.'
              }
            />
            <FileDetails file={file} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function FileDetails({ file }: { file: AttachmentFile }): ReactElement {
  const profile = useProfile();
  return (
    <DetailCard title="Original file">
      {ATTACHMENT_FIELDS.map((field) => (
        <DetailRow key={field.label} label={field.label} value={field.formatValue(file, profile)} />
      ))}
    </DetailCard>
  );
}
