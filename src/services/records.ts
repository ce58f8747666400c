import { selectCurrentVersion, selectPriorVersions } from '../db/queries/historyQueries';
import { selectLinkedEntries } from '../db/queries/scheduleQueries';
import { setRecordDeleted, writeRecord, type RecordWrite } from '../db/writeRecord';
import type { RecordDetail } from '../domain/history';
import type { EntityType, RecordOf } from '../domain/records';
import type { Services } from './Services';

/** Returns null when the record does not exist or is deleted. */
export function getRecordDetail<Type extends EntityType>(
  { repository }: Services,
  entityType: Type,
  id: string,
): Promise<RecordDetail<Type> | null> {
  return repository.runQuery(async (handle) => {
    const version = await selectCurrentVersion(handle, entityType, id);
    if (!version || version.record.deletedAt !== null) return null;
    const history = await selectPriorVersions(handle, entityType, [id]);
    const records = [version, ...history].map(({ record }) => record);
    return { ...version, history, linkedEntries: await selectLinkedEntries(handle, records) };
  });
}

/** Saves a record of a type that has no rule involving other records. */
export function saveRecord<Type extends EntityType>(
  { repository }: Services,
  entityType: Type,
  write: RecordWrite<Type>,
): Promise<RecordOf<Type>> {
  return repository.runTransaction((transaction) => writeRecord(transaction, entityType, write));
}

export function deleteRecord({ repository }: Services, entityType: EntityType, id: string): Promise<void> {
  return repository.runTransaction((transaction) => setRecordDeleted(transaction, entityType, id, true));
}

export function undeleteRecord({ repository }: Services, entityType: EntityType, id: string): Promise<void> {
  return repository.runTransaction((transaction) => setRecordDeleted(transaction, entityType, id, false));
}
