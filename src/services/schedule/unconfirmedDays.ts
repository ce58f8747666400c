import { selectRecords } from '../../db/queries/recordQueries';
import { countConfirmedDays, selectSchedule } from '../../db/queries/scheduleQueries';
import type { DatabaseHandle } from '../../db/Repository';
import { addDaysToDate, countDaysBetween, type DateRange, type LocalDate } from '../../domain/dates';
import { findSetupDate, resolveScheduleDays, type ScheduleDay } from '../../domain/schedule';
import { getCurrentDate } from '../../platform/Clock';
import type { Services } from '../Services';

const FIRST_BATCH_DAYS = 32;

/** Returns the range from the setup date to yesterday, or null when it is empty. */
async function selectCatchUpRange(
  handle: DatabaseHandle,
  today: LocalDate,
): Promise<(DateRange & { unconfirmedCount: number }) | null> {
  const startDate = findSetupDate(await selectRecords(handle, 'pattern'));
  if (startDate === null || startDate >= today) return null;
  const range = { startDate, endDate: addDaysToDate(today, -1) };
  return { ...range, unconfirmedCount: countDaysBetween(startDate, today) - (await countConfirmedDays(handle, range)) };
}

/** Counts the unconfirmed days from the day on which the schedule was set up to yesterday. */
export async function countUnconfirmedDays({ repository, clock }: Services): Promise<number> {
  const range = await repository.runQuery((handle) => selectCatchUpRange(handle, getCurrentDate(clock)));
  return range?.unconfirmedCount ?? 0;
}

/** Returns the days that `countUnconfirmedDays` counts, newest first. Reads backwards until it has found them all. */
export function listUnconfirmedDays({ repository, clock }: Services): Promise<ScheduleDay[]> {
  return repository.runQuery(async (handle) => {
    const range = await selectCatchUpRange(handle, getCurrentDate(clock));
    if (!range) return [];
    let days: ScheduleDay[] = [];
    let { endDate } = range;
    for (
      let batchDays = FIRST_BATCH_DAYS;
      days.length < range.unconfirmedCount && endDate >= range.startDate;
      batchDays *= 2
    ) {
      const startDate = addDaysToDate(endDate, -Math.min(batchDays, countDaysBetween(range.startDate, endDate)));
      const batch = resolveScheduleDays(await selectSchedule(handle, { startDate, endDate }), startDate, endDate);
      days = days.concat(batch.filter((day) => day.status === 'unconfirmed').reverse());
      endDate = addDaysToDate(startDate, -1);
    }
    return days;
  });
}
