import { isNull } from 'drizzle-orm';

import { listAttachmentPaths, type Attachment } from '../../domain/attachments';
import type { DatabaseHandle } from '../Repository';
import { attachments } from '../schema/commonTables';
import { selectRecords } from './recordQueries';

/** Returns the current attachments of all `parentIds` in the order in which they were added. */
export function selectAttachments(handle: DatabaseHandle, parentIds: string[]): Promise<Attachment[]> {
  return selectRecords(handle, 'attachment', { where: { parentId: parentIds } });
}

/** Returns the path of every file that must exist, including those of removed attachments that History shows. */
export async function selectAttachmentPaths({ db }: DatabaseHandle): Promise<string[]> {
  const rows = await db
    .select({ fileUri: attachments.fileUri, thumbnailUri: attachments.thumbnailUri })
    .from(attachments)
    .where(isNull(attachments.erasedAt));
  return rows.flatMap(listAttachmentPaths);
}
