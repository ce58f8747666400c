// The only code that inserts or updates record rows.
import { eq } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { attachmentListSchema, subtractFiles, type AttachmentFile } from '../domain/attachments';
import { serializeCanonically, type AuditAction } from '../domain/audit';
import { isEntryType, type EntryType } from '../domain/entries/logEntry';
import type { RecordVersion } from '../domain/history';
import { getRecordDefinition, type EntityType, type InputOf, type RecordOf } from '../domain/records';
import { parseInput } from '../domain/validation';
import { insertAuditEvent, selectChainHead } from './queries/auditQueries';
import { deleteDraftRows } from './queries/draftQueries';
import { insertPriorVersion, selectCurrentVersion } from './queries/historyQueries';
import { updateLogIndex } from './queries/logQueries';
import type { Transaction } from './Repository';
import { RECORD_TABLES } from './schema';

export type RecordWrite<Type extends EntityType> = {
  /** Chosen by the caller, so repeating a write cannot create a second record. */
  id: string;
  fields: InputOf<Type>;
  /** The complete attachment list. Omit it to keep the current one. */
  attachments?: AttachmentFile[];
};

async function selectRequiredVersion<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  id: string,
): Promise<RecordVersion<Type>> {
  const version = await selectCurrentVersion(transaction, entityType, id);
  if (!version) throw new Error(`No ${entityType} record has id ${id}`);
  return version;
}

/** Stores the history snapshot of `previous`, then `record`, then its audit event. */
async function storeVersion<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  change: { action: AuditAction; record: RecordOf<Type>; previous: RecordVersion<Type> | null },
): Promise<void> {
  const { action, record, previous } = change;
  const table: SQLiteTable = RECORD_TABLES[entityType];
  const head = await selectChainHead(transaction);
  const auditSequence = head.sequence + 1;
  if (previous) {
    await insertPriorVersion(transaction, entityType, previous, auditSequence);
    await transaction.db.update(table).set(record).where(eq(RECORD_TABLES[entityType].id, record.id));
  } else {
    await transaction.db.insert(table).values(record);
  }
  await insertAuditEvent(transaction, head, { entityType, action, record });
  if (isEntryType(entityType))
    await updateLogIndex(transaction, entityType, record as RecordOf<EntryType>, auditSequence);
  transaction.changedTopics.add(entityType);
}

/**
 * Validates and creates or updates a record. A write that changes nothing stores nothing. Writing a soft-deleted
 * record undeletes it. The record's audit event precedes those of its added and removed attachments.
 */
export async function writeRecord<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  { id, fields, attachments }: RecordWrite<Type>,
): Promise<RecordOf<Type>> {
  const { now } = transaction;
  const validFields = parseInput(getRecordDefinition(entityType).schema, fields);
  const previous = await selectCurrentVersion(transaction, entityType, id);
  const previousFiles = previous?.attachments ?? [];
  const files = attachments ? parseInput(attachmentListSchema, attachments) : previousFiles;
  const addedFiles = subtractFiles(files, previousFiles);
  const removedFiles = subtractFiles(previousFiles, files);
  const record = { ...validFields, id, createdAt: previous?.record.createdAt ?? now, updatedAt: now, deletedAt: null };

  if (previous && addedFiles.length + removedFiles.length === 0) {
    const isUnchanged = serializeCanonically({ ...previous.record, updatedAt: now }) === serializeCanonically(record);
    if (isUnchanged) return previous.record;
  }

  await storeVersion(transaction, entityType, { action: previous ? 'update' : 'create', record, previous });
  for (const file of removedFiles) await setRecordDeleted(transaction, 'attachment', file.id, true);
  for (const file of addedFiles) {
    const attachmentFields = { ...file, parentType: entityType, parentId: id, erasedAt: null };
    await writeRecord(transaction, 'attachment', { id: file.id, fields: attachmentFields });
  }
  // If the draft outlived the commit, the next new-record form would reuse its id and overwrite this record.
  if (!previous) await deleteDraftRows(transaction, 'recordId', id);
  return record;
}

/** Writes `changes` over the stored fields of an existing record. */
export async function patchRecord<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  id: string,
  changes: Partial<InputOf<Type>>,
): Promise<RecordOf<Type>> {
  const previous = await selectRequiredVersion(transaction, entityType, id);
  const validFields = parseInput(getRecordDefinition(entityType).schema, { ...previous.record, ...changes });
  const patched = { ...previous.record, ...validFields };
  if (serializeCanonically(patched) === serializeCanonically(previous.record)) return previous.record;
  const record = { ...patched, updatedAt: transaction.now };
  await storeVersion(transaction, entityType, { action: 'update', record, previous });
  return record;
}

/** Soft-deletes or undeletes a record. Does nothing when it is already in that state. */
export async function setRecordDeleted(
  transaction: Transaction,
  entityType: EntityType,
  id: string,
  isDeleted: boolean,
): Promise<void> {
  const previous = await selectRequiredVersion(transaction, entityType, id);
  if ((previous.record.deletedAt !== null) === isDeleted) return;
  const record = { ...previous.record, updatedAt: transaction.now, deletedAt: isDeleted ? transaction.now : null };
  await storeVersion(transaction, entityType, { action: isDeleted ? 'delete' : 'undelete', record, previous });
}
