import { z } from 'zod';

import { MAX_DATE, splitLocalDate, type DateRange, type LocalDate } from '../dates';
import { parentSchema } from '../people';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { createKeySchema, createLabelSchema, localDateSchema } from '../validation';
import { convertDateToDayIndex, convertDayIndexToDate, type DaySpan } from './dayIndex';
import {
  describeHolidayEnd,
  describeHolidayStart,
  findHolidayEndIssue,
  holidayBoundarySchema,
  resolveHolidaySpan,
} from './holidayDates';

export const YEAR_PARITY_LABELS = { all: 'Every year', even: 'Even years', odd: 'Odd years' };

export const holidayRuleSchema = z
  .object({
    name: createLabelSchema('Enter the holiday’s name.', 60),
    parent: parentSchema,
    start: holidayBoundarySchema,
    end: holidayBoundarySchema,
    yearParity: createKeySchema(YEAR_PARITY_LABELS, 'Choose which years.'),
    effectiveFrom: localDateSchema.nullable(),
    effectiveTo: localDateSchema.nullable(),
  })
  .superRefine((rule, context) => {
    const issue = findHolidayEndIssue(rule);
    if (issue) context.addIssue({ code: 'custom', path: ['end', issue.field], message: issue.message });
  })
  .refine(({ effectiveFrom, effectiveTo }) => !effectiveFrom || !effectiveTo || effectiveTo >= effectiveFrom, {
    path: ['effectiveTo'],
    error: 'This can’t be before the date that the rule applies from.',
  });

export type HolidayRule = Stored<typeof holidayRuleSchema>;
export type HolidayRuleFields = z.output<typeof holidayRuleSchema>;

/** Returns the first `limit` occurrences of `rule` that include a day of `span`, in date order. */
export function listHolidaySpans(rule: HolidayRuleFields, span: DaySpan, limit = Infinity): DaySpan[] {
  const getRuleYear = (day: number): number => splitLocalDate(convertDayIndexToDate(day - rule.start.offsetDays)).year;
  const earliestStart = rule.effectiveFrom ? convertDateToDayIndex(rule.effectiveFrom) : -Infinity;
  const latestStart = Math.min(span.lastDay, rule.effectiveTo ? convertDateToDayIndex(rule.effectiveTo) : Infinity);
  const lastYear = getRuleYear(latestStart);
  const occurrences: DaySpan[] = [];
  // Two consecutive Easters are at most 385 days apart, which bounds the length of any occurrence.
  for (let year = getRuleYear(span.firstDay - 385); year <= lastYear && occurrences.length < limit; year++) {
    if (rule.yearParity === (year % 2 === 0 ? 'odd' : 'even')) continue;
    const occurrence = resolveHolidaySpan(rule, year);
    if (!occurrence || occurrence.lastDay < span.firstDay) continue;
    if (occurrence.firstDay >= earliestStart && occurrence.firstDay <= latestStart) occurrences.push(occurrence);
  }
  return occurrences;
}

/** Returns the first `limit` occurrences among `rules` that end on or after `today`, in date order. */
export function listUpcomingHolidays<Rule extends HolidayRuleFields>(
  rules: Rule[],
  today: LocalDate,
  limit: number,
): (DateRange & { rule: Rule })[] {
  const span = { firstDay: convertDateToDayIndex(today), lastDay: convertDateToDayIndex(MAX_DATE) };
  return rules
    .flatMap((rule) => listHolidaySpans(rule, span, limit).map((occurrence) => ({ ...occurrence, rule })))
    .sort((first, second) => first.firstDay - second.firstDay)
    .slice(0, limit)
    .map(({ firstDay, lastDay, rule }) => ({
      startDate: convertDayIndexToDate(firstDay),
      endDate: convertDayIndexToDate(lastDay),
      rule,
    }));
}

export const holidayRuleDefinition: RecordDefinition<typeof holidayRuleSchema> = {
  schema: holidayRuleSchema,
  typeLabel: 'Holiday',
  dateField: 'createdAt',
  getTitle: (rule) => rule.name,
  fields: [
    { label: 'Name', kind: 'freeText', formatValue: (rule) => rule.name },
    { label: 'With', kind: 'formatted', formatValue: (rule, { names }) => names[rule.parent] },
    { label: 'Years', kind: 'choice', formatValue: (rule) => YEAR_PARITY_LABELS[rule.yearParity] },
    { label: 'Starts', kind: 'formatted', formatValue: (rule, { formatter }) => describeHolidayStart(rule, formatter) },
    { label: 'Ends', kind: 'formatted', formatValue: (rule, { formatter }) => describeHolidayEnd(rule, formatter) },
    {
      label: 'Applies from',
      kind: 'formatted',
      formatValue: ({ effectiveFrom }, { formatter }) => (effectiveFrom ? formatter.formatDate(effectiveFrom) : ''),
    },
    {
      label: 'Applies until',
      kind: 'formatted',
      formatValue: ({ effectiveTo }, { formatter }) => (effectiveTo ? formatter.formatDate(effectiveTo) : ''),
    },
  ],
};
