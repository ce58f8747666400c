import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { padNumber, type LocalDate, type LocalTime } from './localDate';

/** ISO 8601 with the UTC offset at which it was entered: `YYYY-MM-DDTHH:mm:ss[.SSS]±HH:mm`. */
export type Instant = string;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

// Uses Intl with an explicit timeZone because Date on Hermes keeps the previous zone until the process restarts.
function getZoneOffsetMinutes(epochMs: number, timeZone: string): number {
  let format = formatsByTimeZone.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatsByTimeZone.set(timeZone, format);
  }
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = format.format(epochMs).split(/\D+/).map(Number);
  // With hour12: false, some engines format midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

function formatOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  return `${offsetMinutes < 0 ? '-' : '+'}${padNumber(Math.floor(magnitude / 60))}:${padNumber(magnitude % 60)}`;
}

export function getEpochMs(instant: Instant): number {
  return Date.parse(instant);
}

export function getInstantDate(instant: Instant): LocalDate {
  return instant.slice(0, 10);
}

export function getInstantTime(instant: Instant): LocalTime {
  return instant.slice(11, 16);
}

/** Returns `±HH:mm`. */
export function getInstantOffset(instant: Instant): string {
  return instant.slice(-6);
}

export function compareInstants(first: Instant, second: Instant): number {
  return getEpochMs(first) - getEpochMs(second);
}

export function truncateToMinute(instant: Instant): Instant {
  return `${instant.slice(0, 16)}:00${getInstantOffset(instant)}`;
}

/** Compares the displayed minutes: seconds are dropped from both arguments first. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return differenceInMinutes(getEpochMs(truncateToMinute(end)), getEpochMs(truncateToMinute(start)));
}

export function convertEpochToInstant(epochMs: number, timeZone: string): Instant {
  const offsetMinutes = getZoneOffsetMinutes(epochMs, timeZone);
  return new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().replace('Z', formatOffset(offsetMinutes));
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`. A repeated time resolves to its first
 * occurrence. A skipped time keeps its digits and takes the offset before the transition.
 */
export function createInstant(date: LocalDate, time: LocalTime, timeZone: string): Instant {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getZoneOffsetMinutes(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getZoneOffsetMinutes(wallClockMs + DAY_MS, timeZone);
  const offsetMinutes = [offsetBefore, offsetAfter].find(
    (offset) => getZoneOffsetMinutes(wallClockMs - offset * MINUTE_MS, timeZone) === offset,
  );
  return `${date}T${time}:00${formatOffset(offsetMinutes ?? offsetBefore)}`;
}

/** True when the offset of `instant` is the one that `timeZone` had at that moment. */
export function isInTimeZone(instant: Instant, timeZone: string): boolean {
  return formatOffset(getZoneOffsetMinutes(getEpochMs(instant), timeZone)) === getInstantOffset(instant);
}

/**
 * Changes the wall-clock value of `instant`. An instant entered outside `timeZone` keeps its offset, so correcting
 * it after travel does not shift it by the zone difference.
 */
export function replaceWallClock(instant: Instant, date: LocalDate, time: LocalTime, timeZone: string): Instant {
  const withSameOffset = `${date}T${time}:00${getInstantOffset(instant)}`;
  const crossesTransition = isInTimeZone(instant, timeZone) && !isInTimeZone(withSameOffset, timeZone);
  return crossesTransition ? createInstant(date, time, timeZone) : withSameOffset;
}
