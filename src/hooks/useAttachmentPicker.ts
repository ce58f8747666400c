import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { MAX_ATTACHMENT_COUNT, type AttachmentFile } from '../domain/attachments';
import type { FileSource, PickedFile } from '../platform/FilePicker';
import { importAttachments } from '../services/attachments/importAttachments';
import { showDialog } from '../stores/dialogStore';
import { showErrorToast } from '../stores/toastStore';
import type { RecordForm } from './useRecordForm';

const DENIAL_DIALOGS = {
  library: {
    title: 'Photo access is off',
    permission: 'Photos',
    alternative: { label: 'Use the camera', value: 'camera' },
  },
  camera: {
    title: 'Camera access is off',
    permission: 'Camera',
    alternative: { label: 'Choose a photo', value: 'library' },
  },
} as const;

/** Picks files into the form's `attachments` value. `kind` replaces the kind inferred from each file. */
export function useAttachmentPicker(
  form: RecordForm<{ attachments: AttachmentFile[] }>,
  kind?: AttachmentFile['kind'],
): { pickAttachments(source: FileSource): Promise<void>; isImporting: boolean } {
  const services = useServices();
  const [isImporting, setIsImporting] = useState(false);

  async function appendFiles(pickedFiles: PickedFile[]): Promise<void> {
    setIsImporting(true);
    const { files, errorMessages } = await importAttachments(
      services,
      pickedFiles,
      form.getValues('attachments').length,
    );
    setIsImporting(false);
    form.setValue('attachments', [
      ...form.getValues('attachments'),
      ...files.map((file) => ({ ...file, kind: kind ?? file.kind })),
    ]);
    if (errorMessages.length > 0) {
      showErrorToast(
        errorMessages.length === 1
          ? errorMessages[0]
          : `${errorMessages.length} files weren’t attached. ${errorMessages[0]}`,
      );
    }
  }

  async function explainDenial(source: keyof typeof DENIAL_DIALOGS): Promise<void> {
    const { title, permission, alternative } = DENIAL_DIALOGS[source];
    const choice = await showDialog({
      title,
      message: `To allow it, open Settings, choose Evenkeel, then ${permission}. You can still save without a photo.`,
      actions: [alternative, { label: 'Open Settings', value: 'settings' }],
      cancelLabel: 'Not now',
    });
    if (choice === 'settings') await services.appLifecycle.openSystemSettings();
    else if (choice) await pickAttachments(choice);
  }

  async function pickAttachments(source: FileSource): Promise<void> {
    // Android can destroy the app behind a picker. Start-up then adds the picked files to the newest draft.
    await form.persistDraft('attachments');
    try {
      const result = await services.filePicker.pickFiles(
        source,
        MAX_ATTACHMENT_COUNT - form.getValues('attachments').length,
      );
      if (result.status === 'denied') return await explainDenial(source === 'camera' ? 'camera' : 'library');
      const importTask = appendFiles(result.files);
      form.deferSubmit(importTask);
      await importTask;
    } finally {
      // Also runs when the form has been closed meanwhile, so the imported files still reach its draft.
      await form.persistDraft();
    }
  }

  return { pickAttachments, isImporting };
}
