import type { DateRange, LocalDate } from '../dates';
import { DATASET_TYPES, type Dataset } from '../figures/dataset';
import { getEntryTime, REPORT_ENTITY_TYPES, sortReportEntries, type ReportEntry } from './reportEntry';
import type { ReportOptions } from './reportOptions';

/**
 * Keeps the records in `entryIds`, and the expenses and support orders that `options` do not leave out. The schedule
 * and the ledger's payments stay whole: without them, overnights and amounts owed would be false.
 */
export function filterDataset(dataset: Dataset, entryIds: Set<string>, options: ReportOptions): Dataset {
  const { records, ledger } = dataset;
  const { category } = options;
  const excludedIds = new Set(options.excludedIds);
  const recordLists = DATASET_TYPES.map((type) => [type, records[type].filter(({ id }) => entryIds.has(id))]);
  return {
    ...dataset,
    records: Object.fromEntries(recordLists) as Dataset['records'],
    ledger: {
      payments: ledger.payments,
      expenses: ledger.expenses.filter(
        (expense) => !excludedIds.has(expense.id) && (category === null || expense.category === category),
      ),
      supportOrders: category === null ? ledger.supportOrders.filter(({ id }) => !excludedIds.has(id)) : [],
    },
  };
}

/** Returns the records in `entryIds`, in print order. */
export function listDatasetEntries({ records, ledger }: Dataset, entryIds: Set<string>): ReportEntry[] {
  const recordsByType = { ...records, supportOrder: ledger.supportOrders };
  const entries = REPORT_ENTITY_TYPES.flatMap((entityType) =>
    recordsByType[entityType].map((record) => ({ entityType, record }) as ReportEntry),
  );
  return sortReportEntries(entries.filter(({ record }) => entryIds.has(record.id)));
}

/** Ends the range of "All dates" at `today` or at a later entry. An upcoming court date must not date the figures. */
export function trimRecordedRange({ startDate }: DateRange, sortedEntries: ReportEntry[], today: LocalDate): DateRange {
  const lastEntry = sortedEntries.findLast(({ entityType }) => entityType !== 'courtEvent');
  const lastDate = lastEntry ? getEntryTime(lastEntry).date : today;
  return { startDate, endDate: lastDate > today ? lastDate : today };
}
