import { gregorianEaster } from 'date-easter';
import { z } from 'zod';

import { createLocalDate, getMonthRange, splitLocalDate } from '../dates';
import type { Formatter } from '../formatter';
import { formatCount } from '../text';
import { convertDateToDayIndex, findNextWeekday, type DaySpan } from './dayIndex';

export const LAST_ORDINAL = -1;
export const ORDINALS = [1, 2, 3, 4, 5, LAST_ORDINAL];

const ORDINAL_LABELS = ['1st', '2nd', '3rd', '4th', '5th', 'last'];

// A leap year that starts on a Sunday: it has every month-day pair, and its January 1 to 7 are weekdays 0 to 6.
const REFERENCE_YEAR = 2012;

const monthSchema = z.int('Choose a month.').min(1).max(12);
export const weekdaySchema = z.int('Choose a day of the week.').min(0).max(6);
export const ordinalSchema = z.literal(ORDINALS, 'Choose a week of the month.');

export const dateRuleSchema = z.discriminatedUnion('kind', [
  z
    .object({ kind: z.literal('monthDay'), month: monthSchema, day: z.int('Choose a day of the month.').min(1) })
    .refine(({ month, day }) => day <= getMaxMonthDay(month), {
      path: ['day'],
      error: 'That month doesn’t have this day.',
    }),
  z.object({ kind: z.literal('nthWeekday'), month: monthSchema, weekday: weekdaySchema, ordinal: ordinalSchema }),
  z.object({ kind: z.literal('easter') }),
]);

export type DateRule = z.output<typeof dateRuleSchema>;

function countMonthDays(year: number, month: number): number {
  return splitLocalDate(getMonthRange(createLocalDate(year, month, 1)).endDate).day;
}

export function getMaxMonthDay(month: number): number {
  return countMonthDays(REFERENCE_YEAR, month);
}

// Every holiday and monthly period resolves through a month span, and date-fns is slow without a JIT.
const spansByMonth = new Map<number, DaySpan>();

export function getMonthSpan(year: number, month: number): DaySpan {
  const key = year * 12 + month;
  let span = spansByMonth.get(key);
  if (!span) {
    const firstDay = convertDateToDayIndex(createLocalDate(year, month, 1));
    span = { firstDay, lastDay: firstDay + countMonthDays(year, month) - 1 };
    spansByMonth.set(key, span);
  }
  return span;
}

/** Returns null for a fifth weekday that the month lacks. */
export function findNthWeekday({ firstDay, lastDay }: DaySpan, weekday: number, ordinal: number): number | null {
  const dayIndex = findNextWeekday(ordinal === LAST_ORDINAL ? lastDay - 6 : firstDay + (ordinal - 1) * 7, weekday);
  return dayIndex <= lastDay ? dayIndex : null;
}

/** Returns the day index of `rule` in `year`, or null when it has none. February 29 is clamped to the 28th. */
export function resolveDateRule(rule: DateRule, year: number): number | null {
  if (rule.kind === 'nthWeekday') return findNthWeekday(getMonthSpan(year, rule.month), rule.weekday, rule.ordinal);
  const { month, day } = rule.kind === 'easter' ? gregorianEaster(year) : rule;
  const { firstDay, lastDay } = getMonthSpan(year, month);
  return Math.min(firstDay + day - 1, lastDay);
}

export function formatOrdinal(ordinal: number): string {
  return ORDINAL_LABELS[ORDINALS.indexOf(ordinal)] ?? '';
}

export function formatWeekday(
  weekday: number,
  formatter: Formatter,
  style: 'weekday' | 'shortWeekday' | 'narrowWeekday' = 'weekday',
): string {
  return formatter.formatDate(createLocalDate(REFERENCE_YEAR, 1, weekday + 1), style);
}

export function formatMonth(month: number, formatter: Formatter, style: 'month' | 'shortMonth' = 'month'): string {
  return formatter.formatDate(createLocalDate(REFERENCE_YEAR, month, 1), style);
}

export function describeDateRule(rule: DateRule, formatter: Formatter): string {
  switch (rule.kind) {
    case 'monthDay':
      return formatter.formatDate(createLocalDate(REFERENCE_YEAR, rule.month, rule.day), 'monthDay');
    case 'nthWeekday':
      return `the ${formatOrdinal(rule.ordinal)} ${formatWeekday(rule.weekday, formatter)} of ${formatMonth(rule.month, formatter)}`;
    case 'easter':
      return 'Easter Sunday';
  }
}

export function describeOffset(offsetDays: number): string {
  if (offsetDays === 0) return 'On that day';
  return `${formatCount(Math.abs(offsetDays), 'day')} ${offsetDays < 0 ? 'before' : 'after'}`;
}
