import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { defineStyles, useAppTheme } from '../../context/AppThemeContext';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
  subtractFiles,
  type AttachmentFile,
} from '../../domain/attachments';
import { formatByteCount } from '../../domain/text';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import type { RecordForm } from '../../hooks/useRecordForm';
import { RADIUS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FieldFrame } from '../inputs/FieldFrame';
import { MenuSheet } from '../MenuSheet';
import { AttachmentGrid } from '../records/AttachmentGrid';
import { Touchable } from '../Touchable';
import { useBoundField } from './useBoundField';

type AttachmentValues = { attachments: AttachmentFile[] };

type AttachmentFieldProps<Values extends AttachmentValues> = {
  form: RecordForm<Values>;
  label?: string;
  kind?: AttachmentFile['kind'];
};

const SOURCES = [
  { source: 'library', icon: 'images', title: 'Photo library', subtitle: 'Photos and screenshots' },
  { source: 'camera', icon: 'camera', title: 'Camera', subtitle: 'Not saved to your gallery' },
  { source: 'files', icon: 'document', title: 'Files', subtitle: 'PDFs, audio and other documents' },
] as const;

/** Edits the form's `attachments` value. */
export function AttachmentField<Values extends AttachmentValues>({
  form,
  label = 'Attachments',
  kind,
}: AttachmentFieldProps<Values>): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  const attachmentForm = form as unknown as RecordForm<AttachmentValues>;
  const {
    value: files,
    onChange,
    frameProps,
  } = useBoundField<AttachmentFile[], AttachmentValues>({
    control: attachmentForm.control,
    name: 'attachments',
    label,
  });
  const { pickAttachments, isImporting } = useAttachmentPicker(attachmentForm, kind);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFull = files.length >= MAX_ATTACHMENT_COUNT;
  const hint = isFull
    ? `This is the limit of ${MAX_ATTACHMENT_COUNT} files. Remove one to add another.`
    : `Up to ${MAX_ATTACHMENT_COUNT} files, ${formatByteCount(MAX_ATTACHMENT_BYTES)} each.`;

  return (
    <FieldFrame {...frameProps} hint={hint}>
      <AttachmentGrid files={files} onRemove={(file) => onChange(subtractFiles(files, [file]))} />
      {!isFull && (
        <Touchable
          aria-busy={isImporting}
          disabled={isImporting}
          onPress={() => setIsSheetOpen(true)}
          style={styles.addTile}
        >
          {isImporting ? (
            <ActivityIndicator aria-hidden color={theme.tones.brand.foreground} />
          ) : (
            <Icon name="attach" size={22} color="brand" />
          )}
          <AppText variant="link" color="brand">
            Add a photo or file
          </AppText>
        </Touchable>
      )}
      {isSheetOpen && (
        <MenuSheet
          title="Attach from"
          items={SOURCES.map(({ source, ...item }) => ({
            ...item,
            tone: 'brand',
            onPress: () => pickAttachments(source),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = defineStyles((theme) => ({
  addTile: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
    borderColor: theme.inputOutline,
  },
}));
