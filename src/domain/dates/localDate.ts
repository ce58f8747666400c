import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** A calendar day, `YYYY-MM-DD`. String order equals chronological order. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** Includes both ends. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export const MIN_DATE: LocalDate = '1970-01-01';
export const MAX_DATE: LocalDate = '2099-12-31';

export function padNumber(value: number, digitCount = 2): string {
  return String(value).padStart(digitCount, '0');
}

/** `month` is 1 to 12. */
export function createLocalDate(year: number, month: number, day: number): LocalDate {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
}

export function splitLocalDate(date: LocalDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

// Local noon is never inside a daylight-saving gap, so date-fns arithmetic on it cannot change the day.
function convertToNoon(date: LocalDate): Date {
  const { year, month, day } = splitLocalDate(date);
  return new Date(year, month - 1, day, 12);
}

function convertFromNoon(noon: Date): LocalDate {
  return createLocalDate(noon.getFullYear(), noon.getMonth() + 1, noon.getDate());
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return convertFromNoon(addDays(convertToNoon(date), dayCount));
}

/** Clamps the day to the length of the target month. */
export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return convertFromNoon(addMonths(convertToNoon(date), monthCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(convertToNoon(endDate), convertToNoon(startDate));
}

/** Returns 0 (Sunday) to 6. */
export function getWeekday(date: LocalDate): number {
  return convertToNoon(date).getDay();
}

export function getMonthRange(date: LocalDate): DateRange {
  const { year, month } = splitLocalDate(date);
  return {
    startDate: createLocalDate(year, month, 1),
    endDate: createLocalDate(year, month, getDaysInMonth(convertToNoon(date))),
  };
}
