import { addDaysToDate, type DateRange } from '../../domain/dates';
import { getOtherParent, type Parent } from '../../domain/people';
import { resolveScheduleDays, type Schedule } from '../../domain/schedule';
import { convertMinuteIndexToTime, MINUTES_PER_DAY } from '../../domain/schedule/dayIndex';

/** `start` and `end` are wall-clock times, `YYYY-MM-DDTHH:mm`. */
type Stay = { parent: Parent; start: string; end: string };

/** Returns the planned intervals between consecutive exchanges, clipped to `dateRange`. */
export function listStays(schedule: Schedule, { startDate, endDate }: DateRange): Stay[] {
  const days = resolveScheduleDays(schedule, startDate, endDate);
  const firstDay = days.find((day) => day.ruleParent);
  if (!firstDay?.ruleParent) return [];
  const { date, exchanges, plannedMinutes, ruleParent } = firstDay;
  // Once a pattern is in effect there is no unassigned time, so the first day's assigned minutes end at midnight.
  const opening = {
    date,
    time: convertMinuteIndexToTime(MINUTES_PER_DAY - plannedMinutes.me - plannedMinutes.coparent),
    toParent: exchanges[0] ? getOtherParent(exchanges[0].toParent) : ruleParent,
  };
  const starts = [opening, ...days.flatMap((day) => day.exchanges)].map((change) => ({
    parent: change.toParent,
    start: `${change.date}T${change.time}`,
  }));
  const rangeEnd = `${addDaysToDate(endDate, 1)}T00:00`;
  return starts
    .map((stay, index) => ({ ...stay, end: starts[index + 1]?.start ?? rangeEnd }))
    .filter(({ start, end }) => start < end);
}
