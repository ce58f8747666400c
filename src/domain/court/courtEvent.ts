import { z } from 'zod';

import {
  addDaysToDate,
  countDaysBetween,
  countMinutesBetween,
  createInstant,
  type Instant,
  type LocalDate,
} from '../dates';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { formatCount, formatDuration } from '../text';
import { createKeySchema, instantSchema, textSchema } from '../validation';

export const COURT_EVENT_TYPE_LABELS = {
  hearing: 'Hearing',
  mediation: 'Mediation',
  filingDeadline: 'Filing deadline',
  attorneyMeeting: 'Attorney meeting',
  other: 'Other',
};

export type CourtEventType = keyof typeof COURT_EVENT_TYPE_LABELS;

export const COURT_PERIOD_LABELS = { upcoming: 'Upcoming', past: 'Past' };

export type CourtPeriod = keyof typeof COURT_PERIOD_LABELS;

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** The fields that the user enters. `reminderOffsetsMin` is normalized to distinct values in descending order. */
export const courtEventFormSchema = z.object({
  type: createKeySchema(COURT_EVENT_TYPE_LABELS, 'Choose a type.'),
  title: textSchema,
  startsAt: instantSchema,
  location: textSchema,
  notes: textSchema,
  reminderOffsetsMin: z
    .array(
      z
        .int()
        .positive()
        .max(52 * MINUTES_PER_WEEK, 'A reminder can be up to 52 weeks before.'),
    )
    .overwrite((offsets) => [...new Set(offsets)].sort((first, second) => second - first)),
});

export type CourtEventFields = z.output<typeof courtEventFormSchema>;

const courtEventSchema = courtEventFormSchema.extend({ notificationIds: z.array(z.string()) });

export type CourtEvent = Stored<typeof courtEventSchema>;

export function createDefaultCourtEventFields(today: LocalDate, timeZone: string): CourtEventFields {
  const startsAt = createInstant(addDaysToDate(today, 1), '09:00', timeZone);
  return { type: 'hearing', title: '', startsAt, location: '', notes: '', reminderOffsetsMin: [] };
}

/** An event is upcoming until the end of the minute in which it starts. */
export function isUpcoming(event: CourtEvent, now: Instant): boolean {
  return countMinutesBetween(now, event.startsAt) >= 0;
}

export function needsReminders(event: CourtEvent, now: Instant): boolean {
  return event.reminderOffsetsMin.length > 0 && isUpcoming(event, now);
}

export function formatReminderOffset(offsetMin: number): string {
  return offsetMin % MINUTES_PER_WEEK === 0
    ? formatCount(offsetMin / MINUTES_PER_WEEK, 'week')
    : formatDuration(offsetMin);
}

/** An upcoming event entered at another UTC offset can have a `date` before `today`; it counts as today. */
export function formatCountdown(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

export const courtEventDefinition: RecordDefinition<typeof courtEventSchema> = {
  schema: courtEventSchema,
  typeLabel: 'Court date',
  dateField: 'startsAt',
  getTitle: (event) => event.title || COURT_EVENT_TYPE_LABELS[event.type],
  fields: [
    { label: 'Type', kind: 'choice', formatValue: ({ type }) => COURT_EVENT_TYPE_LABELS[type] },
    { label: 'Title', kind: 'freeText', formatValue: ({ title }) => title },
    {
      label: 'When',
      kind: 'formatted',
      formatValue: ({ startsAt }, { formatter }) => formatter.formatInstant(startsAt),
    },
    { label: 'Location', kind: 'freeText', formatValue: ({ location }) => location },
    {
      label: 'Reminders',
      kind: 'choice',
      formatValue: ({ reminderOffsetsMin }) =>
        reminderOffsetsMin.map((offsetMin) => `${formatReminderOffset(offsetMin)} before`).join(', '),
    },
    { label: 'Notes', kind: 'freeText', formatValue: ({ notes }) => notes },
  ],
};
