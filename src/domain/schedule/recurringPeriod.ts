import { z } from 'zod';

import { addDaysToDate, getWeekday, splitLocalDate, type LocalDate } from '../dates';
import type { Formatter } from '../formatter';
import { parentSchema } from '../people';
import { capitalizeText, formatCount } from '../text';
import { localDateSchema, localTimeSchema } from '../validation';
import {
  findNthWeekday,
  formatOrdinal,
  formatWeekday,
  getMonthSpan,
  ORDINALS,
  ordinalSchema,
  weekdaySchema,
} from './dateRule';
import {
  calculateModulo,
  convertDateToDayIndex,
  convertDayIndexToDate,
  getMinuteIndex,
  type DaySpan,
} from './dayIndex';
import { findWeekdayOnOrAfter } from './weekdays';

export const MAX_INTERVAL_WEEKS = 12;
export const MAX_PERIOD_OFFSET_DAYS = 28;

const recurrenceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('weekly'),
    anchorDate: localDateSchema,
    intervalWeeks: z.int(`Choose 1 to ${MAX_INTERVAL_WEEKS} weeks.`).min(1).max(MAX_INTERVAL_WEEKS),
  }),
  z.object({
    kind: z.literal('monthly'),
    weekday: weekdaySchema,
    ordinals: z.array(ordinalSchema).min(1, 'Choose at least one week of the month.'),
  }),
]);

const offsetDaysSchema = z
  .int(`Choose at most ${MAX_PERIOD_OFFSET_DAYS} days.`)
  .min(-MAX_PERIOD_OFFSET_DAYS)
  .max(MAX_PERIOD_OFFSET_DAYS);

export const recurringPeriodSchema = z
  .object({
    parent: parentSchema,
    recurrence: recurrenceSchema,
    startOffsetDays: offsetDaysSchema,
    startTime: localTimeSchema,
    endOffsetDays: offsetDaysSchema,
    endTime: localTimeSchema,
  })
  .refine(
    (period) =>
      getMinuteIndex(period.endOffsetDays, period.endTime) > getMinuteIndex(period.startOffsetDays, period.startTime),
    { path: ['endTime'], error: 'The end must be after the start. Choose a later time or a later day.' },
  );

export type RecurringPeriod = z.output<typeof recurringPeriodSchema>;
export type Recurrence = RecurringPeriod['recurrence'];

function getMonthIndex(dayIndex: number): number {
  const { year, month } = splitLocalDate(convertDayIndexToDate(dayIndex));
  return year * 12 + month - 1;
}

/** Returns the day indexes within `span` on which `recurrence` falls. */
export function listRecurrenceDays(recurrence: Recurrence, { firstDay, lastDay }: DaySpan): number[] {
  const days: number[] = [];
  if (recurrence.kind === 'weekly') {
    const intervalDays = recurrence.intervalWeeks * 7;
    const daysUntilFirst = calculateModulo(convertDateToDayIndex(recurrence.anchorDate) - firstDay, intervalDays);
    for (let day = firstDay + daysUntilFirst; day <= lastDay; day += intervalDays) days.push(day);
    return days;
  }
  const lastMonthIndex = getMonthIndex(lastDay);
  for (let monthIndex = getMonthIndex(firstDay); monthIndex <= lastMonthIndex; monthIndex++) {
    const monthSpan = getMonthSpan(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
    for (const ordinal of recurrence.ordinals) {
      const day = findNthWeekday(monthSpan, recurrence.weekday, ordinal);
      if (day !== null && day >= firstDay && day <= lastDay) days.push(day);
    }
  }
  return days;
}

/** Returns the weekday that is `offsetDays` after a date of `recurrence`. */
export function getOffsetWeekday(recurrence: Recurrence, offsetDays: number): number {
  const weekday = recurrence.kind === 'weekly' ? getWeekday(recurrence.anchorDate) : recurrence.weekday;
  return calculateModulo(weekday + offsetDays, 7);
}

/** Keeps the number of nights. */
export function movePeriodStart(period: RecurringPeriod, startOffsetDays: number): RecurringPeriod {
  return { ...period, startOffsetDays, endOffsetDays: startOffsetDays + period.endOffsetDays - period.startOffsetDays };
}

/** Keeps the weekdays and the times. A weekly recurrence is anchored in the week from `today`. */
export function changeRecurrenceKind(
  period: RecurringPeriod,
  kind: Recurrence['kind'],
  today: LocalDate,
): RecurringPeriod {
  if (kind === period.recurrence.kind) return period;
  const weekday = getOffsetWeekday(period.recurrence, period.startOffsetDays);
  const recurrence: Recurrence =
    kind === 'monthly'
      ? { kind, weekday, ordinals: [1, 3, 5] }
      : { kind, anchorDate: findWeekdayOnOrAfter(today, weekday), intervalWeeks: 1 };
  return movePeriodStart({ ...period, recurrence }, 0);
}

/** Counts a monthly period by `weekday`. It keeps its weekdays when they include `weekday`, and otherwise starts on it. */
export function changeCountedWeekday(period: RecurringPeriod, weekday: number): RecurringPeriod {
  const { recurrence, startOffsetDays, endOffsetDays } = period;
  if (recurrence.kind !== 'monthly' || recurrence.weekday === weekday) return period;
  const daysAfterStart = calculateModulo(weekday - getOffsetWeekday(recurrence, startOffsetDays), 7);
  const isLaterDayOfPeriod = daysAfterStart > 0 && daysAfterStart <= endOffsetDays - startOffsetDays;
  return movePeriodStart(
    { ...period, recurrence: { ...recurrence, weekday } },
    isLaterDayOfPeriod ? -daysAfterStart : 0,
  );
}

/** For example "Every Thursday" or "1st, 3rd and 5th Friday of the month". */
export function describeRecurrence({ recurrence, startOffsetDays }: RecurringPeriod, formatter: Formatter): string {
  if (recurrence.kind === 'monthly') {
    const labels = ORDINALS.filter((ordinal) => recurrence.ordinals.includes(ordinal)).map(formatOrdinal);
    const ordinalList = [labels.slice(0, -1).join(', '), labels.at(-1)].filter(Boolean).join(' and ');
    return `${capitalizeText(ordinalList || 'no')} ${formatWeekday(recurrence.weekday, formatter)} of the month`;
  }
  const startDate = addDaysToDate(recurrence.anchorDate, startOffsetDays);
  return recurrence.intervalWeeks === 1
    ? `Every ${formatter.formatDate(startDate, 'weekday')}`
    : `Every ${recurrence.intervalWeeks} weeks, counted from ${formatter.formatDate(startDate)}`;
}

/** For example "Fri 6:00 PM to Sun 6:00 PM, 2 nights". */
export function describePeriodTimes(period: RecurringPeriod, formatter: Formatter): string {
  const [startWeekday, endWeekday] = [period.startOffsetDays, period.endOffsetDays].map((offsetDays) =>
    formatWeekday(getOffsetWeekday(period.recurrence, offsetDays), formatter, 'shortWeekday'),
  );
  const start = `${startWeekday} ${formatter.formatTime(period.startTime)}`;
  const endTime = formatter.formatTime(period.endTime);
  const nightCount = period.endOffsetDays - period.startOffsetDays;
  return nightCount > 0
    ? `${start} to ${endWeekday} ${endTime}, ${formatCount(nightCount, 'night')}`
    : `${start} to ${endTime}, no overnight`;
}
