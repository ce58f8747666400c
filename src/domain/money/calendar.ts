import { addMonthsToDate, createLocalDate, splitLocalDate, type LocalDate } from '../dates';
import { compareStrings } from '../text';

/** Returns a copy of `items`, oldest first. Items of one date keep their order. */
export function sortByDate<Item extends { date: LocalDate }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => compareStrings(first.date, second.date));
}

/** Returns `dayOfMonth` in the month that is `monthCount` after that of `date`, clamped to the month's length. */
export function getMonthlyDate(date: LocalDate, monthCount: number, dayOfMonth: number): LocalDate {
  const { year, month } = splitLocalDate(date);
  // January contains every dayOfMonth.
  return addMonthsToDate(createLocalDate(year, 1, dayOfMonth), month - 1 + monthCount);
}
