import { isNotNull, isNull } from 'drizzle-orm';

import { listAttachmentPaths, type Attachment } from '../../domain/attachments';
import type { DatabaseHandle } from '../Repository';
import { attachments } from '../schema/commonTables';
import { payments } from '../schema/moneyTables';
import { selectRecords } from './recordQueries';

/** Returns the current attachments of all `parentIds` in the order in which they were added. */
export function selectAttachments(handle: DatabaseHandle, parentIds: string[]): Promise<Attachment[]> {
  return selectRecords(handle, 'attachment', { where: { parentId: parentIds } });
}

/**
 * Returns the attachments of an export of `recordIds`. When the payment that holds a transfer's proof is deleted or
 * filtered out, the proof is returned once, with the first exported payment of that transfer as its `parentId`.
 */
export async function selectExportAttachments(handle: DatabaseHandle, recordIds: string[]): Promise<Attachment[]> {
  const exportedIdsByParentId = new Map(recordIds.map((id) => [id, id]));
  const query = { where: { id: recordIds }, condition: isNotNull(payments.transferId) };
  for (const { id, transferId } of await selectRecords(handle, 'payment', query)) {
    if (transferId && !exportedIdsByParentId.has(transferId)) exportedIdsByParentId.set(transferId, id);
  }
  const files = await selectAttachments(handle, [...exportedIdsByParentId.keys()]);
  return files.map((file) => ({ ...file, parentId: exportedIdsByParentId.get(file.parentId) ?? file.parentId }));
}

/** Returns the path of every file that must exist, including those of removed attachments that History shows. */
export async function selectAttachmentPaths({ db }: DatabaseHandle): Promise<string[]> {
  const rows = await db
    .select({ fileUri: attachments.fileUri, thumbnailUri: attachments.thumbnailUri })
    .from(attachments)
    .where(isNull(attachments.erasedAt));
  return rows.flatMap(listAttachmentPaths);
}
