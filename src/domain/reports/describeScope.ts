import { getInstantDate } from '../dates';
import type { Dataset } from '../figures/dataset';
import type { Names } from '../recordDefinition';
import { formatCount } from '../text';
import { REPORT_DEFINITIONS, type ReportOptions } from './reportOptions';

export type Fact = { label: string; value: string };

type Scope = {
  options: ReportOptions;
  names: Names;
  /** The label of `options.category`, as printed. */
  categoryName: string | null;
  entryCount: number;
  /** Includes the entries that the user left out one by one. */
  matchingCount: number;
  fullDataset: Dataset;
  filteredDataset: Dataset;
};

function joinSentences(...sentences: (string | false | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

function countDebts({ ledger, dateRange: { endDate } }: Dataset): number {
  const dates = [
    ...ledger.expenses.map(({ date }) => date),
    ...ledger.supportOrders.map((order) => order.firstDueDate),
  ];
  return dates.filter((date) => date <= endDate).length;
}

function countDeviations({ records }: Dataset): number {
  return records.dayRecord.filter(({ status }) => status === 'deviation').length;
}

/** States every filter and exclusion, and how each affects the figures. */
export function describeScope(scope: Scope): Fact[] {
  const { options, names, categoryName, entryCount, matchingCount, fullDataset, filteredDataset } = scope;
  const excludedCount = matchingCount - entryCount;
  const isReduced = (countRecords: (dataset: Dataset) => number): boolean =>
    countRecords(filteredDataset) < countRecords(fullDataset);
  const filters = joinSentences(
    options.childId &&
      `Among incidents, only those marked with the child ${names.children[options.childId]} are included.`,
    categoryName && `${REPORT_DEFINITIONS[options.reportType].categoryLabel}: “${categoryName}” only.`,
    excludedCount > 0 && `${names.me} left out ${excludedCount} of ${matchingCount} matching entries.`,
  );
  const effects = joinSentences(
    filters && 'Counts cover only the entries shown.',
    isReduced(countDebts) && 'Balances omit the expenses and support orders that were left out.',
    excludedCount > 0 &&
      isReduced(({ records }) => records.payment.length) &&
      'A payment that was left out still reduces the amount owed.',
    isReduced(countDeviations) && 'Overnights count every confirmed day.',
  );
  const courtEvents = filteredDataset.records.courtEvent;
  const contents = joinSentences(
    `${formatCount(entryCount, 'entry', 'entries')}.`,
    options.includesPriorVersions
      ? 'Earlier versions are included; deleted entries are not.'
      : 'Earlier versions and deleted entries are not included.',
    courtEvents.some(({ startsAt }) => getInstantDate(startsAt) > filteredDataset.dateRange.endDate) &&
      'Upcoming court dates come last.',
    courtEvents.length > 0 && `Court date notes are ${options.includesCourtNotes ? 'included' : 'left out'}.`,
    options.usesInitials && 'Initials in [brackets] replace children’s names; attachments are not altered.',
  );
  return [
    { label: 'Includes', value: contents },
    { label: 'Filters', value: joinSentences(filters, effects) || 'None.' },
  ];
}
