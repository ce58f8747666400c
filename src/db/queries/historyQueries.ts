import { and, desc, eq } from 'drizzle-orm';

import { serializeCanonically } from '../../domain/audit';
import type { PriorVersion, RecordVersion } from '../../domain/history';
import type { EntityType } from '../../domain/records';
import { RECORD_SCHEMA_VERSION, upgradeRecord } from '../../domain/recordUpgrades';
import type { DatabaseHandle, Transaction } from '../Repository';
import { editHistory } from '../schema/commonTables';
import { selectAttachments } from './attachmentQueries';
import { matchAnyValue, selectRecord } from './recordQueries';

export async function selectCurrentVersion<Type extends EntityType>(
  handle: DatabaseHandle,
  entityType: Type,
  id: string,
): Promise<RecordVersion<Type> | null> {
  const record = await selectRecord(handle, entityType, id);
  return record && { record, attachments: await selectAttachments(handle, [id]) };
}

export async function insertPriorVersion<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  version: RecordVersion<Type>,
  auditSequence: number,
): Promise<void> {
  await transaction.db.insert(editHistory).values({
    auditSequence,
    entityType,
    entityId: version.record.id,
    schemaVersion: RECORD_SCHEMA_VERSION,
    snapshot: serializeCanonically(version),
    editedAt: transaction.now,
  });
}

/** Returns the prior versions of all `entityIds`, newest first. */
export async function selectPriorVersions<Type extends EntityType>(
  { db }: DatabaseHandle,
  entityType: Type,
  entityIds: string[],
): Promise<PriorVersion<Type>[]> {
  const rows = await db
    .select()
    .from(editHistory)
    .where(and(matchAnyValue(editHistory.entityId, entityIds), eq(editHistory.entityType, entityType)))
    .orderBy(desc(editHistory.auditSequence));
  return rows.map(({ auditSequence, editedAt, schemaVersion, snapshot }) => {
    const version = JSON.parse(snapshot) as { record: object; attachments: object[] };
    return {
      id: String(auditSequence),
      editedAt,
      record: upgradeRecord(entityType, version.record, schemaVersion),
      attachments: version.attachments.map((attachment) => upgradeRecord('attachment', attachment, schemaVersion)),
    };
  });
}
