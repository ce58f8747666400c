import { and, between, gt, lt, sql } from 'drizzle-orm';

import { addDaysToDate, type DateRange } from '../../domain/dates';
import { ENTRY_TYPES } from '../../domain/entries/logEntry';
import type { LinkedEntries } from '../../domain/recordDefinition';
import { getRecordDate, getRecordDefinition, type EntityType, type RecordOf } from '../../domain/records';
import type { Schedule, ScheduleRules } from '../../domain/schedule';
import type { DatabaseHandle } from '../Repository';
import { dayRecords, UNCONFIRMED_DAY_CONDITION } from '../schema/scheduleTables';
import { selectRecords } from './recordQueries';

export async function selectScheduleRules(handle: DatabaseHandle): Promise<ScheduleRules> {
  return {
    patterns: await selectRecords(handle, 'pattern'),
    overrides: await selectRecords(handle, 'override'),
    holidayRules: await selectRecords(handle, 'holidayRule'),
  };
}

/** Returns every undeleted rule, and the day records that resolving `dateRange` needs, in date order. */
export async function selectSchedule(handle: DatabaseHandle, { startDate, endDate }: DateRange): Promise<Schedule> {
  // A reassignment of the preceding day lasts until the exchange time on startDate.
  const dateRange = { startDate: addDaysToDate(startDate, -1), endDate };
  return {
    ...(await selectScheduleRules(handle)),
    dayRecords: await selectRecords(handle, 'dayRecord', { dateRange, dateOrder: 'ascending' }),
  };
}

/** Ignores the elements of `records` that have no `linkedEntryId`. */
export async function selectLinkedEntries(
  handle: DatabaseHandle,
  records: RecordOf<EntityType>[],
): Promise<LinkedEntries> {
  const ids = records.flatMap((record) => ('linkedEntryId' in record && record.linkedEntryId) || []);
  const linkedEntries: LinkedEntries = {};
  if (ids.length === 0) return linkedEntries;
  for (const entryType of ENTRY_TYPES) {
    const { typeLabel } = getRecordDefinition(entryType);
    for (const entry of await selectRecords(handle, entryType, { where: { id: ids } }))
      linkedEntries[entry.id] = { typeLabel, occurredAt: getRecordDate(entryType, entry) };
  }
  return linkedEntries;
}

/**
 * Subtracts the few rows that are unconfirmed or outside the range from the table's row count. SQLite reads an
 * unconditional count from page headers, so no confirmed row in the range is visited.
 */
export async function countConfirmedDays({ db }: DatabaseHandle, { startDate, endDate }: DateRange): Promise<number> {
  const counts = [
    undefined,
    lt(dayRecords.date, startDate),
    gt(dayRecords.date, endDate),
    and(UNCONFIRMED_DAY_CONDITION, between(dayRecords.date, startDate, endDate)),
  ].map((condition) => db.$count(dayRecords, condition));
  const [row] = await db.values<[number]>(sql`select ${sql.join(counts, sql` - `)}`);
  return row?.[0] ?? 0;
}
