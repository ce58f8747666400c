import type { z } from 'zod';

import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from '../dates';
import type { Formatter } from '../formatter';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { createLabelSchema, localDateSchema, localTimeSchema } from '../validation';
import { ROTATION_FIELDS, rotationSchema } from './rotation';

const LONG_OVERRIDE_DAYS = 366;

export const overrideSchema = rotationSchema
  .safeExtend({
    name: createLabelSchema('Enter a name, such as Summer break.', 60),
    startDate: localDateSchema,
    endDate: localDateSchema,
    startTime: localTimeSchema.nullable(),
    endTime: localTimeSchema.nullable(),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'The last day can’t be before the first day.',
  })
  .refine(
    ({ startDate, endDate, startTime, endTime, exchangeTime }) =>
      endDate !== startDate || endTime === null || endTime > (startTime ?? exchangeTime),
    { path: ['endTime'], error: 'The end must be after the start.' },
  );

export type Override = Stored<typeof overrideSchema>;
export type OverrideFields = z.output<typeof overrideSchema>;

/** Returns a user-facing warning for an override of more than 366 days. */
export function getOverrideLengthWarning({ startDate, endDate }: DateRange): string | null {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount <= LONG_OVERRIDE_DAYS) return null;
  return `This override lasts ${dayCount} days, which is more than a year. For a lasting change, start a new pattern instead.`;
}

/** Moves the dates by one year. The cycle keeps its position relative to `startDate`; periods keep their weekdays. */
export function copyOverrideToNextYear(override: OverrideFields): OverrideFields {
  const { name, cycleDays, assignments, exchangeTime, startTime, endTime } = override;
  const startDate = addMonthsToDate(override.startDate, 12);
  const shiftDays = countDaysBetween(override.startDate, startDate);
  return {
    name: name.replace(/\b20\d\d\b/g, (year) => String(Number(year) + 1)),
    startDate,
    endDate: addMonthsToDate(override.endDate, 12),
    startTime,
    endTime,
    cycleDays,
    anchorDate: addDaysToDate(override.anchorDate, shiftDays),
    assignments,
    exchangeTime,
    periods: override.periods.map(({ recurrence, ...period }) => ({
      ...period,
      recurrence:
        recurrence.kind === 'weekly'
          ? { ...recurrence, anchorDate: addDaysToDate(recurrence.anchorDate, 52 * 7) }
          : recurrence,
    })),
  };
}

function describeBoundary(date: LocalDate, time: LocalTime | null, defaultText: string, formatter: Formatter): string {
  return `${formatter.formatDate(date, 'weekdayMedium')}, ${time ? formatter.formatTime(time) : defaultText}`;
}

export const overrideDefinition: RecordDefinition<typeof overrideSchema> = {
  schema: overrideSchema,
  typeLabel: 'Override',
  dateField: 'startDate',
  getTitle: (override) => override.name,
  fields: [
    { label: 'Name', kind: 'freeText', formatValue: (override) => override.name },
    {
      label: 'Starts',
      kind: 'formatted',
      formatValue: ({ startDate, startTime }, { formatter }) =>
        describeBoundary(startDate, startTime, 'at the exchange time', formatter),
    },
    {
      label: 'Ends',
      kind: 'formatted',
      formatValue: ({ endDate, endTime }, { formatter }) =>
        describeBoundary(endDate, endTime, 'including that night', formatter),
    },
    ...ROTATION_FIELDS,
  ],
};
