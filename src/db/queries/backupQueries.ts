// Copies whole tables to and from JSON. SQLite does the encoding, which is many times faster than Hermes.
import { count, eq, isNull } from 'drizzle-orm';

import type { AttachmentFile } from '../../domain/attachments';
import type { AuditEvent } from '../../domain/audit';
import type { BackupManifest, TableDescription } from '../../domain/backup/backupContents';
import type { DatabaseHandle, Transaction } from '../Repository';
import { RECORD_TABLES } from '../schema';
import { attachments, auditEvents } from '../schema/commonTables';
import { selectDrafts } from './draftQueries';

const MAX_BATCH_ROWS = 1000;
// A batch ends with the row that reaches this number of characters.
const MAX_BATCH_CHARACTERS = 1_000_000;

function quoteIdentifier(name: string): string {
  return `"${name.replace(/"/g, '""')}"`;
}

/** Describes the tables that exist, which during a restore are those of an earlier database version. */
export async function selectTableDescriptions({ connection }: DatabaseHandle): Promise<TableDescription[]> {
  const rows = await connection.executeStatement(
    `SELECT name, (SELECT json_group_array(info.name) FROM pragma_table_info(tables.name) AS info)
     FROM sqlite_schema AS tables WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name`,
    [],
  );
  const countQueries = rows.map(([name]) => `(SELECT count(*) FROM ${quoteIdentifier(String(name))})`);
  const [rowCounts] = await connection.executeStatement(`SELECT ${countQueries.join(', ')}`, []);
  return rows.map(([name, columns], index) => ({
    name: String(name),
    columns: JSON.parse(String(columns)) as string[],
    rowCount: Number(rowCounts?.[index]),
  }));
}

/** `rowsJson` is an array of rows, each an array of values in the order of the table's `columns`. */
type RowBatch = { rowsJson: string; rowCount: number; lastRowId: number };

/** Returns the rows after `afterRowId` in rowid order, or null when there are none. */
export async function selectRowBatch(
  { connection }: DatabaseHandle,
  table: TableDescription,
  afterRowId = Number.MIN_SAFE_INTEGER,
): Promise<RowBatch | null> {
  const tableName = quoteIdentifier(table.name);
  const columns = table.columns.map(quoteIdentifier);
  const rowLength = columns.map((column) => `ifnull(length(${column}), 0)`).join(' + ');
  const [[rowsJson, rowCount, lastRowId] = []] = await connection.executeStatement(
    `WITH lengths AS (
       SELECT rowid AS batchRowId, ${rowLength} AS rowLength
       FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ${MAX_BATCH_ROWS}
     ), offsets AS (
       SELECT batchRowId, sum(rowLength) OVER (ORDER BY batchRowId) - rowLength AS rowOffset FROM lengths
     )
     SELECT json_group_array(json_array(${columns.join(', ')})), count(*), max(batchRowId)
     FROM (
       SELECT rowid AS batchRowId, * FROM ${tableName}
       WHERE rowid > ? AND rowid <= (SELECT max(batchRowId) FROM offsets WHERE rowOffset < ${MAX_BATCH_CHARACTERS})
       ORDER BY rowid
     )`,
    [afterRowId, afterRowId],
  );
  return rowCount ? { rowsJson: String(rowsJson), rowCount: Number(rowCount), lastRowId: Number(lastRowId) } : null;
}

/** Appends the rows of `rowsJson` in order. `table` must come from `selectTableDescriptions`, never from a file. */
export async function insertRowBatch(
  { connection }: Transaction,
  table: TableDescription,
  rowsJson: string,
): Promise<void> {
  await connection.executeStatement(
    `INSERT INTO ${quoteIdentifier(table.name)} (${table.columns.map(quoteIdentifier).join(', ')})
     SELECT ${table.columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [rowsJson],
  );
}

export async function selectRecordCounts({ db }: DatabaseHandle): Promise<BackupManifest['recordCounts']> {
  const recordCounts: BackupManifest['recordCounts'] = {};
  for (const [entityType, table] of Object.entries(RECORD_TABLES)) {
    const [row] = await db.select({ recordCount: count() }).from(table).where(isNull(table.deletedAt));
    recordCounts[entityType] = row?.recordCount ?? 0;
  }
  return recordCounts;
}

export async function selectDatabaseBytes({ connection }: DatabaseHandle): Promise<number> {
  const rows = await connection.executeStatement(
    'SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()',
    [],
  );
  return Number(rows[0]?.[0]);
}

export type ReferencedFile = Pick<AttachmentFile, 'fileUri' | 'thumbnailUri' | 'fileName' | 'bytes' | 'sha256'>;

/** Returns each attachment whose bytes must exist, once: those of records, of earlier versions and of drafts. */
export async function selectReferencedFiles(handle: DatabaseHandle): Promise<ReferencedFile[]> {
  const { fileUri, thumbnailUri, fileName, bytes, sha256 } = attachments;
  const storedFiles = await handle.db
    .select({ fileUri, thumbnailUri, fileName, bytes, sha256 })
    .from(attachments)
    .where(isNull(attachments.erasedAt));
  const draftFiles = (await selectDrafts(handle)).flatMap((draft) => draft.formValues.attachments ?? []);
  return [...new Map([...draftFiles, ...storedFiles].map((file) => [file.fileUri, file])).values()];
}

export async function selectAuditEvent(
  { db }: DatabaseHandle,
  sequence: number,
): Promise<Pick<AuditEvent, 'recordedAt' | 'chainDigest'> | null> {
  const { recordedAt, chainDigest } = auditEvents;
  const [event] = await db
    .select({ recordedAt, chainDigest })
    .from(auditEvents)
    .where(eq(auditEvents.sequence, sequence));
  return event ?? null;
}
