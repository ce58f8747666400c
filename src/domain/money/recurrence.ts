import { splitLocalDate, type LocalDate } from '../dates';
import { getMonthlyDate } from './calendar';
import type { Expense, ExpenseInput } from './expense';

type SeriesFields = Pick<Expense, 'seriesId' | 'seriesDayOfMonth'>;

/** The first expense of a series sets its day of the month. Moving a later instance moves only that instance. */
export function resolveSeriesFields(id: string, input: ExpenseInput, previous: Expense | null): SeriesFields {
  const seriesId = previous?.seriesId ?? (input.recurringMonthly ? id : null);
  const seriesDayOfMonth = seriesId === id ? splitLocalDate(input.date).day : (previous?.seriesDayOfMonth ?? null);
  return { seriesId, seriesDayOfMonth };
}

export function getNextInstanceDate({ date, seriesDayOfMonth }: Expense): LocalDate {
  return getMonthlyDate(date, 1, seriesDayOfMonth ?? splitLocalDate(date).day);
}
