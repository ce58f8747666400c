import type { LocalDate, LocalTime } from '../dates';
import type { Parent } from '../people';
import { convertDateToDayIndex, convertDayIndexToDate, convertMinuteIndexToTime } from './dayIndex';
import type { DayRecord } from './dayRecord';
import type { HolidayRule } from './holidayRule';
import { overlayIntervals } from './overlayIntervals';
import type { Override } from './override';
import { listRuleIntervals, type AssignmentSource } from './ruleIntervals';
import type { Schedule } from './schedule';

export type ScheduledExchange = { date: LocalDate; time: LocalTime; toParent: Parent };

export type ScheduleDay = {
  date: LocalDate;
  /** Who has the overnight: `record.plannedParent` on a confirmed day, and otherwise `ruleParent`. */
  parent: Parent | null;
  /** Who has the child at 23:59 under the current rules, and the rule that says so. */
  ruleParent: Parent | null;
  source: AssignmentSource | null;
  /** The holidays and the override that include this date and decide some part of it. */
  holidays: HolidayRule[];
  override: Override | null;
  exchanges: ScheduledExchange[];
  /** Wall-clock minutes from 00:00 to 24:00. */
  plannedMinutes: Record<Parent, number>;
  status: DayRecord['status'];
  record: DayRecord | null;
};

/** Returns one element for each date from `startDate` to `endDate`, inclusive. */
export function resolveScheduleDays(schedule: Schedule, startDate: LocalDate, endDate: LocalDate): ScheduleDay[] {
  if (endDate < startDate) return [];
  const firstDay = convertDateToDayIndex(startDate);
  // The preceding day is needed to detect an exchange at 00:00 on startDate.
  const span = { firstDay: firstDay - 1, lastDay: convertDateToDayIndex(endDate) };
  const [precedingSegments, ...segmentsByDay] = overlayIntervals(listRuleIntervals(schedule, span), span);
  const recordsByDate = new Map<LocalDate, DayRecord>();
  for (const record of schedule.dayRecords) if (!record.deletedAt) recordsByDate.set(record.date, record);
  let currentInterval = precedingSegments?.at(-1)?.interval ?? null;

  return segmentsByDay.map((segments, index) => {
    const date = convertDayIndexToDate(firstDay + index);
    const exchanges: ScheduledExchange[] = [];
    const holidays: HolidayRule[] = [];
    const plannedMinutes = { me: 0, coparent: 0 };
    let override: Override | null = null;
    for (const { start, end, interval } of segments) {
      const previousParent = currentInterval?.parent;
      currentInterval = interval;
      if (!interval) continue;
      const { parent, source } = interval;
      plannedMinutes[parent] += end - start;
      if (previousParent && previousParent !== parent)
        exchanges.push({ date, time: convertMinuteIndexToTime(start), toParent: parent });
      if (source.kind === 'override' && date <= source.rule.endDate) override = source.rule;
      if (source.kind === 'holiday' && firstDay + index <= source.span.lastDay && !holidays.includes(source.rule)) {
        holidays.push(source.rule);
      }
    }
    const record = recordsByDate.get(date) ?? null;
    const ruleParent = currentInterval?.parent ?? null;
    return {
      date,
      parent: record?.plannedParent ?? ruleParent,
      ruleParent,
      source: currentInterval?.source ?? null,
      holidays,
      override,
      exchanges,
      plannedMinutes,
      status: record?.status ?? 'unconfirmed',
      record,
    };
  });
}

/** Returns each change of parent from 00:00 on `startDate` to 23:59 on `endDate`, in time order. */
export function listScheduledExchanges(
  schedule: Schedule,
  startDate: LocalDate,
  endDate: LocalDate,
): ScheduledExchange[] {
  return resolveScheduleDays(schedule, startDate, endDate).flatMap((day) => day.exchanges);
}

export function resolveScheduleDay(schedule: Schedule, date: LocalDate): ScheduleDay {
  return resolveScheduleDays(schedule, date, date)[0] as ScheduleDay;
}

/** Returns the stays that both start and end on `day`, and so include no overnight. */
export function listDaytimeVisits({
  exchanges,
}: ScheduleDay): { parent: Parent; startTime: LocalTime; endTime: LocalTime }[] {
  return exchanges.flatMap(({ toParent, time }, index) => {
    const nextExchange = exchanges[index + 1];
    return nextExchange ? [{ parent: toParent, startTime: time, endTime: nextExchange.time }] : [];
  });
}

/** Returns who had the overnight, or null for a day that is not confirmed. */
export function getActualParent({ parent, status, record }: ScheduleDay): Parent | null {
  return status === 'unconfirmed' ? null : (record?.actualParent ?? parent);
}

/** After travel to the west, a confirmed day can be later than `today`. It stays editable. */
export function isConfirmable({ date, parent, status }: ScheduleDay, today: LocalDate): boolean {
  return parent !== null && (date <= today || status !== 'unconfirmed');
}
