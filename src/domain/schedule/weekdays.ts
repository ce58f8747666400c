import { addDaysToDate, type LocalDate } from '../dates';
import { convertDateToDayIndex, convertDayIndexToDate, findNextWeekday } from './dayIndex';

export const WEEKDAYS = { sunday: 0, monday: 1, wednesday: 3, thursday: 4, friday: 5 };

export function findWeekdayOnOrAfter(date: LocalDate, weekday: number): LocalDate {
  return convertDayIndexToDate(findNextWeekday(convertDateToDayIndex(date), weekday));
}

export function getWeekStart(date: LocalDate): LocalDate {
  return findWeekdayOnOrAfter(addDaysToDate(date, -6), WEEKDAYS.monday);
}
