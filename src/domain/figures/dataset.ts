import type { DateRange, LocalDate } from '../dates';
import type { EntityType, RecordOf } from '../records';
import type { Schedule } from '../schedule';

/** The types whose records are events on a date. */
export const DATASET_TYPES = [
  'incident',
  'exchange',
  'communication',
  'note',
  'dayRecord',
  'expense',
  'payment',
  'courtEvent',
] as const;

export type DatasetType = (typeof DATASET_TYPES)[number];

export function isDatasetType(entityType: EntityType): entityType is DatasetType {
  return (DATASET_TYPES as readonly string[]).includes(entityType);
}

/** Returns the date at which amounts owed are stated: the end of `dateRange`, or `today` if that is earlier. */
export function getAsOfDate({ endDate }: DateRange, today: LocalDate): LocalDate {
  return endDate < today ? endDate : today;
}

/** The undeleted records that the figures and the reports of one date range need. */
export type Dataset = {
  dateRange: DateRange;
  /** The records dated in `dateRange`, in wall-clock order. Counts and sums use these, so a filter applies here. */
  records: { [Type in DatasetType]: RecordOf<Type>[] };
  /** Overnights use this. */
  schedule: Schedule;
  /** For balances and arrears: the money records of all dates, except expenses settled before `dateRange`. */
  ledger: {
    expenses: RecordOf<'expense'>[];
    payments: RecordOf<'payment'>[];
    supportOrders: RecordOf<'supportOrder'>[];
  };
};
