import { openRepository } from '../db/openRepository';
import { ATTACHMENTS_DIRECTORY } from '../domain/attachments';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import { deleteUnreferencedFiles } from './attachments/attachmentFiles';
import { importAttachments } from './attachments/importAttachments';
import { completeDeleteAll } from './deleteAll';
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

/** With attachments present, an empty database is a damaged one. Creating it would make them all orphans. */
async function assertNoAttachments({ fileStore }: PlatformAdapters): Promise<void> {
  const fileCount = (await fileStore.listFiles(ATTACHMENTS_DIRECTORY)).length;
  if (fileCount > 0) throw new Error(`The database is missing or empty, but ${fileCount} attachment files exist`);
}

/** Runs the steps that must finish before the first screen. Rejects only when the database cannot be opened. */
export async function openServices(adapters: PlatformAdapters): Promise<Services> {
  const services = { ...adapters, repository: await openRepository(adapters, () => assertNoAttachments(adapters)) };
  await completeDeleteAll(services).catch(() => undefined);
  await recoverPendingFiles(services).catch(() => undefined);
  return services;
}

/**
 * Deletes temporary and orphan files of earlier processes. Call it once, before the user can attach a file.
 * A failed step is retried at the next start-up.
 */
export async function deleteStaleFiles(services: Services): Promise<void> {
  await deleteUnreferencedFiles(services).catch(() => undefined);
}
