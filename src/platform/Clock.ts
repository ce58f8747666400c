import { convertEpochToInstant, getInstantDate, type Instant, type LocalDate } from '../domain/dates';

export type Clock = {
  getEpochMs(): number;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
};

export function getCurrentInstant(clock: Clock): Instant {
  return convertEpochToInstant(clock.getEpochMs(), clock.getTimeZone());
}

export function getCurrentDate(clock: Clock): LocalDate {
  return getInstantDate(getCurrentInstant(clock));
}
