import { openRepository } from '../db/openRepository';
import { ATTACHMENTS_DIRECTORY } from '../domain/attachments';
import { TEMPORARY_DIRECTORY } from '../platform/FileStore';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import { deleteOrphanFiles } from './attachments/attachmentFiles';
import { importAttachments } from './attachments/importAttachments';
import { listDrafts, saveDraft } from './drafts';
import type { Services } from './Services';

export { NewerDatabaseError } from '../db/migrateDatabase';

/** A form saves its draft just before it opens a picker, so the newest draft is the one that awaited the files. */
async function recoverPendingFiles(services: Services): Promise<void> {
  const pendingFiles = await services.filePicker.getPendingFiles();
  if (pendingFiles.length === 0) return;
  const draft = (await listDrafts(services)).find(({ formValues }) => formValues.attachments);
  if (!draft?.formValues.attachments) return;
  const { files } = await importAttachments(services, pendingFiles, draft.formValues.attachments.length);
  const attachments = [...draft.formValues.attachments, ...files];
  await saveDraft(services, { ...draft, formValues: { ...draft.formValues, attachments } });
}

/** Runs the steps that must finish before the first screen. Rejects only when the database cannot be opened. */
export async function openServices(adapters: PlatformAdapters): Promise<Services> {
  const services = { ...adapters, repository: await openRepository(adapters) };
  await recoverPendingFiles(services).catch(() => undefined);
  return services;
}

/**
 * Deletes temporary and orphan files of earlier processes. Call it once, before the user can attach a file.
 * A failed step is retried at the next start-up.
 */
export async function deleteStaleFiles(services: Services): Promise<void> {
  const { fileStore } = services;
  await Promise.allSettled([
    fileStore.listFiles(ATTACHMENTS_DIRECTORY).then((paths) => deleteOrphanFiles(services, paths)),
    fileStore.deleteDirectory(TEMPORARY_DIRECTORY),
    fileStore.clearLibraryCaches(),
  ]);
}
