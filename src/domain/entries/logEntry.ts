import { compareInstants, type DateRange, type Instant } from '../dates';
import { getRecordDefinition, type EntityType, type RecordOf } from '../records';
import { foldText } from '../text';

export const ENTRY_TYPES = ['incident', 'exchange', 'communication', 'note'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export type LogEntry = { [Type in EntryType]: { entryType: Type; record: RecordOf<Type> } }[EntryType];

export type LogFilter = { entryType: EntryType | null; dateRange: DateRange | null; searchText: string };

export const EMPTY_LOG_FILTER: LogFilter = { entryType: null, dateRange: null, searchText: '' };

export function isEntryType(entityType: EntityType): entityType is EntryType {
  return (ENTRY_TYPES as readonly string[]).includes(entityType);
}

/** Returns the time at which an incident or an exchange happened, if it is after `now`. */
export function findFutureInstant({ entryType, record }: LogEntry, now: Instant): Instant | null {
  if (entryType !== 'incident' && entryType !== 'exchange') return null;
  const happenedAt = entryType === 'incident' ? record.occurredAt : (record.actualAt ?? record.scheduledAt);
  return compareInstants(happenedAt, now) > 0 ? happenedAt : null;
}

/** Returns the folded type label, choices and free text of `record`. */
export function buildSearchText<Type extends EntityType>(entityType: Type, record: RecordOf<Type>): string {
  const { typeLabel, fields } = getRecordDefinition(entityType);
  const values = fields.map((field) => (field.kind === 'formatted' ? '' : field.formatValue(record)));
  return foldText([typeLabel, ...values].join(' '));
}

/** Splits a query into folded terms, all of which must match. Text in double quotes is one term. */
export function parseSearchTerms(searchText: string): string[] {
  const terms = foldText(searchText).match(/"[^"]+"|[^\s"]+/g) ?? [];
  return [...new Set(terms.map((term) => term.replace(/"/g, '')))];
}
