import { addDaysToDate, type LocalDate } from '../dates';
import type { Parent } from '../people';
import { UNCONFIRMED_DAY_FIELDS } from './dayRecord';
import { resolveScheduleDays, type ScheduledExchange } from './resolveSchedule';
import { createUnsavedRecord, type Schedule } from './schedule';

/** Returns the parent of `date`, and the exchanges on it and the next day, if it were reassigned. Null removes a reassignment. */
export function previewReassignment(
  schedule: Schedule,
  date: LocalDate,
  reassignedTo: Parent | null,
): { parent: Parent | null; exchanges: ScheduledExchange[] } {
  const dayRecords = [
    ...schedule.dayRecords.filter((record) => record.date !== date),
    createUnsavedRecord({ ...UNCONFIRMED_DAY_FIELDS, date, reassignedTo }),
  ];
  const days = resolveScheduleDays({ ...schedule, dayRecords }, date, addDaysToDate(date, 1));
  return { parent: days[0]?.parent ?? null, exchanges: days.flatMap((day) => day.exchanges) };
}
