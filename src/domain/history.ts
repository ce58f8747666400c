import { subtractFiles, type Attachment } from './attachments';
import { countMinutesBetween, type Instant } from './dates';
import { isEntryType } from './entries/logEntry';
import type { DisplayContext, LinkedEntries } from './recordDefinition';
import { describeRecord, getRecordDate, type DescribedField, type EntityType, type RecordOf } from './records';
import { formatDuration } from './text';

export type RecordVersion<Type extends EntityType> = { record: RecordOf<Type>; attachments: Attachment[] };

/** A version that was replaced at `editedAt`. */
export type PriorVersion<Type extends EntityType> = RecordVersion<Type> & { id: string; editedAt: Instant };

/** The current version, and the prior versions from newest to oldest. */
export type RecordDetail<Type extends EntityType> = RecordVersion<Type> & {
  history: PriorVersion<Type>[];
  linkedEntries?: LinkedEntries;
};

export type VersionDifference<Type extends EntityType> = {
  version: PriorVersion<Type>;
  /** Every field of the prior version. `nextValue` is null when the field did not change. */
  fields: (DescribedField & { nextValue: string | null })[];
  addedAttachments: Attachment[];
  removedAttachments: Attachment[];
  /** One line that names what changed. */
  summary: string;
};

/** Compares `detail.history[historyIndex]` with the version that replaced it. */
export function diffPriorVersion<Type extends EntityType>(
  entityType: Type,
  detail: RecordDetail<Type>,
  historyIndex: number,
  { formatter, names }: DisplayContext,
): VersionDifference<Type> {
  const display = { formatter, names, linkedEntries: detail.linkedEntries };
  const prior = detail.history[historyIndex];
  if (!prior) throw new RangeError(`historyIndex (${historyIndex}) must be below ${detail.history.length}`);
  const next = detail.history[historyIndex - 1] ?? detail;
  const nextFields = describeRecord(entityType, next.record, display);
  const fields = describeRecord(entityType, prior.record, display).map((field, index) => {
    const nextValue = nextFields[index]?.value ?? '';
    return { ...field, nextValue: nextValue === field.value ? null : nextValue };
  });
  const addedAttachments = subtractFiles(next.attachments, prior.attachments);
  const removedAttachments = subtractFiles(prior.attachments, next.attachments);
  const changedLabels = fields.filter((field) => field.nextValue !== null).map((field) => field.label);
  const changes = [
    !prior.record.deletedAt && next.record.deletedAt && 'Deleted',
    prior.record.deletedAt && !next.record.deletedAt && 'Deletion undone',
    changedLabels.length > 0 && `Changed: ${changedLabels.join(', ')}`,
    ...addedAttachments.map(({ fileName }) => `Added ${fileName}`),
    ...removedAttachments.map(({ fileName }) => `Removed ${fileName}`),
  ].filter(Boolean);
  return { version: prior, fields, addedAttachments, removedAttachments, summary: changes.join('; ') || 'Saved again' };
}

/** For a log entry, states how long after the event it was first saved. */
export function describeRecordingDelay(entityType: EntityType, record: RecordOf<EntityType>): string {
  if (!isEntryType(entityType)) return 'First saved';
  const happenedAt = ('actualAt' in record && record.actualAt) || getRecordDate(entityType, record);
  const delayMinutes = countMinutesBetween(happenedAt, record.createdAt);
  if (delayMinutes === 0) return 'At the time it happened';
  return delayMinutes > 0
    ? `${formatDuration(delayMinutes)} after it happened`
    : `${formatDuration(-delayMinutes)} before its time`;
}
