import { selectAttachmentPaths } from '../../db/queries/attachmentQueries';
import { selectDrafts } from '../../db/queries/draftQueries';
import { selectRecords, selectRequiredRecord } from '../../db/queries/recordQueries';
import { patchRecord } from '../../db/writeRecord';
import {
  ATTACHMENTS_DIRECTORY,
  listAttachmentPaths,
  type Attachment,
  type AttachmentFile,
} from '../../domain/attachments';
import { sanitizeFileName } from '../../domain/fileNames';
import { waitForAll } from '../../domain/waitForAll';
import { TEMPORARY_DIRECTORY } from '../../platform/FileStore';
import type { Services } from '../Services';

const SHARED_ATTACHMENT_DIRECTORY = `${TEMPORARY_DIRECTORY}/attachment`;

/** Returns the stored attachments among `ids`, including removed and erased ones. */
export function listAttachmentsById({ repository }: Services, ids: string[]): Promise<Attachment[]> {
  return repository.runQuery((handle) =>
    selectRecords(handle, 'attachment', { where: { id: ids }, includeDeleted: true }),
  );
}

/** Deletes the bytes of an attachment that was removed from its record. Its name and hash remain. */
export async function eraseAttachment({ repository, fileStore }: Services, id: string): Promise<void> {
  // The row is committed first: a crash then leaves an orphan file, not a row that points to a missing file.
  const attachment = await repository.runTransaction(async (transaction) => {
    const { deletedAt, erasedAt } = await selectRequiredRecord(transaction, 'attachment', id);
    if (deletedAt === null) throw new Error(`Attachment ${id} must be removed from its record before it is erased`);
    return patchRecord(transaction, 'attachment', id, { erasedAt: erasedAt ?? transaction.now });
  });
  for (const path of listAttachmentPaths(attachment)) await fileStore.deleteFile(path);
}

/** Deletes each of `candidatePaths` that no attachment row and no draft references. */
export function deleteOrphanFiles({ repository, fileStore }: Services, candidatePaths: string[]): Promise<void> {
  // Deleting inside the operation prevents a write from referencing a path between the check and the deletion.
  return repository.runQuery(async (handle) => {
    if (candidatePaths.length === 0) return;
    const draftFiles = (await selectDrafts(handle)).flatMap((draft) => draft.formValues.attachments ?? []);
    const referencedPaths = new Set([
      ...(await selectAttachmentPaths(handle)),
      ...draftFiles.flatMap(listAttachmentPaths),
    ]);
    for (const path of candidatePaths) if (!referencedPaths.has(path)) await fileStore.deleteFile(path);
  });
}

/** Deletes every orphan attachment file, temporary file and library copy. No import or export may be in progress. */
export function deleteUnreferencedFiles(services: Services): Promise<void> {
  const { fileStore } = services;
  return waitForAll([
    fileStore.listFiles(ATTACHMENTS_DIRECTORY).then((paths) => deleteOrphanFiles(services, paths)),
    fileStore.deleteDirectory(TEMPORARY_DIRECTORY),
    fileStore.clearLibraryCaches(),
  ]);
}

/** Offers a copy of `file`, under its original name, to other apps. Call `deleteSharedAttachment` afterwards. */
export async function shareAttachment({ fileStore, shareSheet }: Services, file: AttachmentFile): Promise<void> {
  const path = `${SHARED_ATTACHMENT_DIRECTORY}/${sanitizeFileName(file.fileName)}`;
  await fileStore.importFile(await fileStore.resolveUri(file.fileUri), path);
  await shareSheet.shareFile({ path, mime: file.mime });
}

/** Separate from `shareAttachment` because on Android the recipient reads the file after the sheet has closed. */
export function deleteSharedAttachment({ fileStore }: Services): Promise<void> {
  return fileStore.deleteDirectory(SHARED_ATTACHMENT_DIRECTORY);
}
