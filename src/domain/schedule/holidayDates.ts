import { z } from 'zod';

import { MAX_DATE, splitLocalDate } from '../dates';
import type { Formatter } from '../formatter';
import { capitalizeText, formatCount } from '../text';
import { localTimeSchema } from '../validation';
import {
  dateRuleSchema,
  describeDateRule,
  describeOffset,
  getMonthSpan,
  resolveDateRule,
  type DateRule,
} from './dateRule';
import type { DaySpan } from './dayIndex';

export const MAX_HOLIDAY_OFFSET_DAYS = 60;

// An end that precedes its start resolves to the next year's, which is always more than this many days later.
const MAX_HOLIDAY_DAYS = 300;
const FIRST_VALIDATED_YEAR = 2026;

export const holidayBoundarySchema = z.object({
  dateRule: dateRuleSchema,
  offsetDays: z
    .int(`Choose at most ${MAX_HOLIDAY_OFFSET_DAYS} days before or after.`)
    .min(-MAX_HOLIDAY_OFFSET_DAYS)
    .max(MAX_HOLIDAY_OFFSET_DAYS),
  time: localTimeSchema.nullable(),
});

export type HolidayBoundary = z.output<typeof holidayBoundarySchema>;
export type HolidayDates = { start: HolidayBoundary; end: HolidayBoundary };

/** Returns the occurrence whose `start.dateRule` falls in `year`, or null when a boundary lacks its fifth weekday. */
export function resolveHolidaySpan({ start, end }: HolidayDates, year: number): DaySpan | null {
  const startRuleDay = resolveDateRule(start.dateRule, year);
  if (startRuleDay === null) return null;
  const firstDay = startRuleDay + start.offsetDays;
  for (let endYear = year - 1; endYear <= year + 2; endYear++) {
    const endRuleDay = resolveDateRule(end.dateRule, endYear);
    if (endRuleDay !== null) {
      if (endRuleDay + end.offsetDays >= firstDay) return { firstDay, lastDay: endRuleDay + end.offsetDays };
    } else if (
      'month' in end.dateRule &&
      getMonthSpan(endYear, end.dateRule.month).lastDay + end.offsetDays >= firstDay
    ) {
      return null;
    }
  }
  return null;
}

function listLengthsByYear(dates: HolidayDates): { year: number; lengthDays: number }[] {
  const lengths = [];
  for (let year = FIRST_VALIDATED_YEAR; year <= splitLocalDate(MAX_DATE).year; year++) {
    const span = resolveHolidaySpan(dates, year);
    if (span) lengths.push({ year, lengthDays: span.lastDay - span.firstDay });
  }
  return lengths;
}

/** Returns the field of `dates.end` that makes the holiday empty or about a year long in some year, with a user-facing message. */
export function findHolidayEndIssue(dates: HolidayDates): { field: keyof HolidayBoundary; message: string } | null {
  const { start, end } = dates;
  const lengths = listLengthsByYear(dates);
  const reversed = lengths.find(({ lengthDays }) => lengthDays > MAX_HOLIDAY_DAYS);
  if (reversed) {
    const message = `In ${reversed.year} this end comes before the start, so the holiday would last about a year.`;
    return { field: 'offsetDays', message };
  }
  if (end.time === null || lengths.every(({ lengthDays }) => lengthDays > 0)) return null;
  if (start.time === null)
    return { field: 'time', message: 'This holiday ends on the day it starts, so it needs a start time too.' };
  return end.time > start.time ? null : { field: 'time', message: 'The end must be after the start.' };
}

/** Returns the shortest number of days from start to end among the years in which they are in order. */
export function suggestHolidayLength(dates: HolidayDates): number | null {
  const shortestLength = Math.min(...listLengthsByYear(dates).map(({ lengthDays }) => lengthDays));
  return shortestLength <= MAX_HOLIDAY_OFFSET_DAYS ? shortestLength : null;
}

function isSameDateRule(first: DateRule, second: DateRule): boolean {
  return Object.entries(first).every(([key, value]) => second[key as keyof DateRule] === value);
}

/** Returns the number of days from start to end when the end is an offset from the start's own date rule. */
export function getRelativeHolidayLength({ start, end }: HolidayDates): number | null {
  const lengthDays = end.offsetDays - start.offsetDays;
  return lengthDays >= 0 && isSameDateRule(start.dateRule, end.dateRule) ? lengthDays : null;
}

/** Returns `dates.end` redefined as `lengthDays` after the start. */
export function createRelativeEnd({ start, end }: HolidayDates, lengthDays: number): HolidayBoundary {
  return {
    dateRule: start.dateRule,
    offsetDays: Math.min(start.offsetDays + lengthDays, MAX_HOLIDAY_OFFSET_DAYS),
    time: end.time,
  };
}

export function describeHolidayLength(lengthDays: number): string {
  return lengthDays === 0 ? 'The same day' : `${formatCount(lengthDays, 'day')} later`;
}

function describeBoundaryDate({ dateRule, offsetDays }: HolidayBoundary, formatter: Formatter): string {
  const date = describeDateRule(dateRule, formatter);
  if (offsetDays === 0) return capitalizeText(date);
  return `${describeOffset(offsetDays)} ${date}`;
}

export function describeHolidayStart({ start }: HolidayDates, formatter: Formatter): string {
  return `${describeBoundaryDate(start, formatter)}, ${start.time ? formatter.formatTime(start.time) : 'at the exchange time'}`;
}

export function describeHolidayEnd(dates: HolidayDates, formatter: Formatter): string {
  const { end } = dates;
  const lengthDays = getRelativeHolidayLength(dates);
  const date = lengthDays === null ? describeBoundaryDate(end, formatter) : describeHolidayLength(lengthDays);
  return `${date}, ${end.time ? formatter.formatTime(end.time) : 'including that night'}`;
}
