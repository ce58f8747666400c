import type { ReactElement } from 'react';

import {
  AppText,
  AttachmentGrid,
  DetailCard,
  DetailRow,
  Notice,
  Pill,
  RecordLoader,
  Row,
  Screen,
} from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { Attachment } from '../../domain/attachments';
import { diffPriorVersion, type RecordDetail } from '../../domain/history';
import type { EntityType } from '../../domain/records';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routeTypes';
import { listAttachmentsById } from '../../services/attachments/attachmentFiles';

export function PriorVersionScreen({ route }: ScreenProps<'PriorVersion'>): ReactElement {
  const { entityType, recordId, versionId } = route.params;
  return (
    <RecordLoader entityType={entityType} recordId={recordId}>
      {(detail) => <PriorVersion entityType={entityType} detail={detail} versionId={versionId} />}
    </RecordLoader>
  );
}

type PriorVersionProps = { entityType: EntityType; detail: RecordDetail<EntityType>; versionId: string };

function PriorVersion({ entityType, detail, versionId }: PriorVersionProps): ReactElement {
  const profile = useProfile();
  const { formatInstant } = profile.formatter;
  const historyIndex = detail.history.findIndex(({ id }) => id === versionId);
  const { version, fields, addedAttachments, removedAttachments } = diffPriorVersion(
    entityType,
    detail,
    historyIndex,
    profile,
  );
  const attachmentIds = version.attachments.map(({ id }) => id);
  // The snapshot cannot show an erasure that came later, so the current rows are read.
  const { data: attachments = [] } = useServiceQuery((services) => listAttachmentsById(services, attachmentIds), {
    key: attachmentIds,
    topics: ['attachment'],
  });
  const attachmentGroups: [string, Attachment[]][] = [
    ['Removed by the edit', removedAttachments],
    ['Added by the edit', addedAttachments],
    ['Erased since', attachments.filter((attachment) => attachment.erasedAt)],
  ];

  return (
    <Screen title="Earlier version">
      <Notice
        icon="time"
        title="Read-only"
        message={`Saved ${formatInstant(version.record.updatedAt)}. Replaced ${formatInstant(version.editedAt)}.`}
      />
      <DetailCard title="Details">
        {fields
          .filter(({ value, nextValue }) => value !== '' || nextValue !== null)
          .map(({ label, value, nextValue }) => (
            <DetailRow key={label} label={label} value={value || '(empty)'}>
              {nextValue !== null && (
                <Row gap="sm" wrap>
                  <Pill label="Changed to" tone="caution" />
                  <AppText variant="supporting" color="onSurfaceVariant">
                    {nextValue || '(empty)'}
                  </AppText>
                </Row>
              )}
            </DetailRow>
          ))}
      </DetailCard>
      {attachments.length + addedAttachments.length > 0 && (
        <DetailCard title="Attachments">
          {attachments.length > 0 && (
            <AttachmentGrid
              files={attachments.map((file) => (file.erasedAt ? { ...file, thumbnailUri: null } : file))}
            />
          )}
          {attachmentGroups.map(
            ([label, files]) =>
              files.length > 0 && (
                <DetailRow key={label} label={label} value={files.map((file) => file.fileName).join('\n')} />
              ),
          )}
        </DetailCard>
      )}
    </Screen>
  );
}
