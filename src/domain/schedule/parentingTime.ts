import type { DateRange, LocalDate } from '../dates';
import type { Parent } from '../people';
import { getActualParent, resolveScheduleDays, type ScheduleDay } from './resolveSchedule';
import type { Schedule } from './schedule';

export type ParentCounts = Record<Parent, number>;

export type ParentingTimeTotals = {
  /** Over every assigned day. */
  plannedOvernights: ParentCounts;
  plannedMinutes: ParentCounts;
  /** Over confirmed days only, so it is comparable with `actualOvernights`. */
  confirmedPlannedOvernights: ParentCounts;
  actualOvernights: ParentCounts;
  deviationCount: number;
  /** Assigned days before `today` that are not confirmed. */
  unconfirmedDayCount: number;
  /** Assigned days from `today` on that are not confirmed. */
  upcomingDayCount: number;
  unassignedDayCount: number;
};

/** Each element of `months` covers the part of one calendar month that lies in the range. */
export type ParentingTime = { totals: ParentingTimeTotals; months: (DateRange & ParentingTimeTotals)[] };

export function sumCounts({ me, coparent }: ParentCounts): number {
  return me + coparent;
}

export function sumParentingTime(days: ScheduleDay[], today: LocalDate): ParentingTimeTotals {
  const totals: ParentingTimeTotals = {
    plannedOvernights: { me: 0, coparent: 0 },
    plannedMinutes: { me: 0, coparent: 0 },
    confirmedPlannedOvernights: { me: 0, coparent: 0 },
    actualOvernights: { me: 0, coparent: 0 },
    deviationCount: 0,
    unconfirmedDayCount: 0,
    upcomingDayCount: 0,
    unassignedDayCount: 0,
  };
  for (const day of days) {
    const { date, parent, plannedMinutes, status } = day;
    if (parent === null) {
      totals.unassignedDayCount++;
      continue;
    }
    totals.plannedOvernights[parent]++;
    totals.plannedMinutes.me += plannedMinutes.me;
    totals.plannedMinutes.coparent += plannedMinutes.coparent;
    const actualParent = getActualParent(day);
    if (actualParent === null) {
      totals[date < today ? 'unconfirmedDayCount' : 'upcomingDayCount']++;
      continue;
    }
    totals.confirmedPlannedOvernights[parent]++;
    totals.actualOvernights[actualParent]++;
    if (status === 'deviation') totals.deviationCount++;
  }
  return totals;
}

export function calculateParentingTime(schedule: Schedule, range: DateRange, today: LocalDate): ParentingTime {
  const days = resolveScheduleDays(schedule, range.startDate, range.endDate);
  const months: (DateRange & { days: ScheduleDay[] })[] = [];
  for (const day of days) {
    const month = months.at(-1);
    if (month && !day.date.endsWith('-01')) {
      month.days.push(day);
      month.endDate = day.date;
    } else {
      months.push({ startDate: day.date, endDate: day.date, days: [day] });
    }
  }
  return {
    totals: sumParentingTime(days, today),
    months: months.map(({ days: monthDays, ...monthRange }) => ({
      ...monthRange,
      ...sumParentingTime(monthDays, today),
    })),
  };
}

/** Returns percentages with one decimal that sum to 100, or null when both counts are 0. */
export function calculatePercentages({ me, coparent }: ParentCounts): ParentCounts | null {
  if (me + coparent === 0) return null;
  const myPermille = Math.round((me * 1000) / (me + coparent));
  return { me: myPermille / 10, coparent: (1000 - myPermille) / 10 };
}
