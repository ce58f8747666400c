import { getEpochMs, getInstantDate, getInstantTime, isInTimeZone, type Instant } from '../dates';
import type { Formatter } from '../formatter';
import { MINUTES_PER_DAY, MINUTES_PER_WEEK, type CourtEvent } from './courtEvent';

export const PRIMARY_REMINDER_OFFSETS_MIN = [MINUTES_PER_WEEK, MINUTES_PER_DAY, 120];

export const ADDITIONAL_REMINDER_OFFSETS_MIN = [
  15,
  30,
  60,
  240,
  2 * MINUTES_PER_DAY,
  3 * MINUTES_PER_DAY,
  2 * MINUTES_PER_WEEK,
  30 * MINUTES_PER_DAY,
];

// iOS keeps at most 64 pending notifications for an app.
const MAX_PENDING_COUNT = 60;

const ID_SEPARATOR = '@';

type Reminder = { notificationId: string; triggerEpochMs: number; startsAt: Instant };

type ReminderSource = Pick<CourtEvent, 'id' | 'startsAt' | 'reminderOffsetsMin'>;

export function calculateTriggerEpochMs(startsAt: Instant, offsetMin: number): number {
  return getEpochMs(startsAt) - offsetMin * 60_000;
}

/** Each `notificationId` includes the start time, so moving the event invalidates its earlier notifications. */
export function listReminders({ id, startsAt, reminderOffsetsMin }: ReminderSource): Reminder[] {
  return reminderOffsetsMin.map((offsetMin) => ({
    notificationId: `${id}${ID_SEPARATOR}${getEpochMs(startsAt)}-${offsetMin}`,
    triggerEpochMs: calculateTriggerEpochMs(startsAt, offsetMin),
    startsAt,
  }));
}

/** Returns null when `notificationId` was not produced by `listReminders`. */
export function parseEventId(notificationId: string): string | null {
  const separatorIndex = notificationId.lastIndexOf(ID_SEPARATOR);
  return separatorIndex < 0 ? null : notificationId.slice(0, separatorIndex);
}

/** `elapsed` holds the reminders due by `nowEpochMs`, and `pending` the nearest MAX_PENDING_COUNT later ones. */
export function planReminders(
  events: ReminderSource[],
  nowEpochMs: number,
): { elapsed: Reminder[]; pending: Reminder[] } {
  const reminders = events.flatMap(listReminders).sort((first, second) => first.triggerEpochMs - second.triggerEpochMs);
  const elapsed = reminders.filter(({ triggerEpochMs }) => triggerEpochMs <= nowEpochMs);
  return { elapsed, pending: reminders.slice(elapsed.length, elapsed.length + MAX_PENDING_COUNT) };
}

/** The text is readable on a locked phone, so it is built from `startsAt` and no other field. */
export function buildReminderText(
  startsAt: Instant,
  formatter: Formatter,
  timeZone: string,
): { title: string; body: string } {
  const body = isInTimeZone(startsAt, timeZone)
    ? `${formatter.formatDate(getInstantDate(startsAt), 'weekdayMonthDay')} at ${formatter.formatTime(getInstantTime(startsAt))}`
    : formatter.formatInstant(startsAt);
  return { title: 'Reminder', body };
}
