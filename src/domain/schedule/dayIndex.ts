// The engine calculates on integers. A day index counts calendar days from MIN_DATE, and a minute index counts
// wall-clock minutes from its midnight. Every day has 1,440 of them, also when daylight saving time changes.
import { addDaysToDate, countDaysBetween, MIN_DATE, padNumber, type LocalDate, type LocalTime } from '../dates';

export const MINUTES_PER_DAY = 1440;

const MIN_DATE_WEEKDAY = 4;

/** Day indexes. Includes both ends. */
export type DaySpan = { firstDay: number; lastDay: number };

/** Unlike `%`, the result is never negative. */
export function calculateModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

export function convertDateToDayIndex(date: LocalDate): number {
  return countDaysBetween(MIN_DATE, date);
}

export function convertDayIndexToDate(dayIndex: number): LocalDate {
  return addDaysToDate(MIN_DATE, dayIndex);
}

/** Returns the first day on or after `dayIndex` that falls on `weekday` (0 is Sunday). */
export function findNextWeekday(dayIndex: number, weekday: number): number {
  return dayIndex + calculateModulo(weekday - MIN_DATE_WEEKDAY - dayIndex, 7);
}

export function getMinuteIndex(dayIndex: number, time: LocalTime): number {
  return dayIndex * MINUTES_PER_DAY + Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function convertMinuteIndexToTime(minuteIndex: number): LocalTime {
  const minuteOfDay = calculateModulo(minuteIndex, MINUTES_PER_DAY);
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
}
