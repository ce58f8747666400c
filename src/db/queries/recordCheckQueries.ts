import { and, getTableColumns, gt, lte, sql } from 'drizzle-orm';

import type { AuditBatch } from '../../domain/recordCheck/AuditReplay';
import type { EntityType } from '../../domain/records';
import type { DatabaseHandle } from '../Repository';
import { RECORD_TABLES } from '../schema';
import { auditEvents, editHistory } from '../schema/commonTables';
import { logIndex } from '../schema/entryTables';
import { selectRecords } from './recordQueries';

/** Selects at most `limit` rows whose rowid exceeds `cursor`. A negative `limit` selects all of them. */
export type BatchRequest = { cursor: number; limit: number };

/** `fields` is null when the row cannot be decoded. */
export type StoredRow = {
  rowId: number;
  entityType: EntityType;
  entityId: string;
  fields: Record<string, unknown> | null;
};

/** The last batch also holds every history row beyond the last event. */
export async function selectAuditBatch({ db }: DatabaseHandle, { cursor, limit }: BatchRequest): Promise<AuditBatch> {
  const events = await db
    .select()
    .from(auditEvents)
    .where(gt(auditEvents.sequence, cursor))
    .orderBy(auditEvents.sequence)
    .limit(limit);
  const boundaryEvent = events[limit - 1];
  const { auditSequence } = editHistory;
  const historyRows = await db
    .select()
    .from(editHistory)
    .where(and(gt(auditSequence, cursor), boundaryEvent && lte(auditSequence, boundaryEvent.sequence)));
  return { events, historyRows };
}

/** Includes soft-deleted records. */
export async function selectRecordBatch(
  handle: DatabaseHandle,
  entityType: EntityType,
  { cursor, limit }: BatchRequest,
): Promise<StoredRow[]> {
  const table = RECORD_TABLES[entityType];
  const keys = await handle.db.values<[number, string]>(
    sql`select rowid, ${table.id} from ${table} where rowid > ${cursor} order by rowid limit ${limit}`,
  );
  const jsonColumns = Object.values(getTableColumns(table)).filter((column) => column.dataType === 'json');
  const condition = and(
    sql`rowid > ${cursor} and rowid <= ${keys.at(-1)?.[0] ?? cursor}`,
    ...jsonColumns.map((column) => sql`(${column} is null or json_valid(${column}))`),
  );
  const records = await selectRecords(handle, entityType, { condition, includeDeleted: true });
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return keys.map(([rowId, entityId]) => ({ rowId, entityType, entityId, fields: recordsById.get(entityId) ?? null }));
}

export async function selectLogIndexBatch(
  { db }: DatabaseHandle,
  { cursor, limit }: BatchRequest,
): Promise<StoredRow[]> {
  const rows = await db
    .select()
    .from(logIndex)
    .where(gt(logIndex.sortKey, cursor))
    .orderBy(logIndex.sortKey)
    .limit(limit);
  return rows.map((row) => ({ rowId: row.sortKey, entityType: row.entryType, entityId: row.entryId, fields: row }));
}
