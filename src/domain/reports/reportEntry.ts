import { getEpochMs, type Instant, type LocalDate } from '../dates';
import { getRecordDate, type RecordOf } from '../records';

/** Records of one day that have no time are printed in this order. */
export const REPORT_ENTITY_TYPES = [
  'incident',
  'exchange',
  'communication',
  'note',
  'courtEvent',
  'dayRecord',
  'supportOrder',
  'expense',
  'payment',
] as const;

export type ReportEntityType = (typeof REPORT_ENTITY_TYPES)[number];

export type ReportEntry = {
  [Type in ReportEntityType]: { entityType: Type; record: RecordOf<Type> };
}[ReportEntityType];

const LOCAL_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** `instant` is null for a record that has only a date. */
export function getEntryTime({ entityType, record }: ReportEntry): { date: LocalDate; instant: Instant | null } {
  const value = getRecordDate(entityType, record);
  return { date: value.slice(0, LOCAL_DATE_LENGTH), instant: value.length > LOCAL_DATE_LENGTH ? value : null };
}

/** Sorts by the printed date, then by epoch time. Entries without a time end their day. The sort is stable. */
export function sortReportEntries(entries: ReportEntry[]): ReportEntry[] {
  return entries
    .map((entry) => {
      const { date, instant } = getEntryTime(entry);
      return { entry, dayMs: Date.parse(date), epochMs: instant ? getEpochMs(instant) : Number.MAX_SAFE_INTEGER };
    })
    .sort((first, second) => first.dayMs - second.dayMs || first.epochMs - second.epochMs)
    .map(({ entry }) => entry);
}

/** Returns the id of the expense or support order that `entry` pays, or null when it is not a payment. */
export function getPaidRecordId({ entityType, record }: ReportEntry): string | null {
  return entityType === 'payment' ? (record.expenseId ?? record.supportOrderId) : null;
}
