import { DATASET_TYPES, type Dataset } from '../figures/dataset';
import { REPORT_ENTITY_TYPES, sortReportEntries, type ReportEntry } from './reportEntry';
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
