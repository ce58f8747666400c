import {
  countReportEntries,
  selectReportCategories,
  selectReportEntryPage,
  type ReportCursor,
} from '../../db/queries/reportQueries';
import type { Page, PageRequest } from '../../domain/paging';
import type { ReportEntry } from '../../domain/reports/reportEntry';
import {
  formatCategory,
  type ReportFilter,
  type ReportOptions,
  type ReportType,
} from '../../domain/reports/reportOptions';
import type { Services } from '../Services';

export type { ReportCursor };

/** `matchingCount` includes the entries that the user left out one by one; `includedCount` does not. */
export type EntryCounts = { matchingCount: number; includedCount: number };

export function getEntryCounts({ repository }: Services, options: ReportOptions): Promise<EntryCounts> {
  return repository.runQuery(async (handle) => {
    const { excludedIds } = options;
    const matchingCount = await countReportEntries(handle, options, []);
    const includedCount =
      excludedIds.length > 0 ? await countReportEntries(handle, options, excludedIds) : matchingCount;
    return { matchingCount, includedCount };
  });
}

export function listReportEntries(
  { repository }: Services,
  filter: ReportFilter,
  page: PageRequest<ReportCursor>,
): Promise<Page<ReportEntry, ReportCursor>> {
  return repository.runQuery((handle) => selectReportEntryPage(handle, filter, page));
}

export async function listReportCategories(
  { repository }: Services,
  reportType: ReportType,
): Promise<{ value: string; label: string }[]> {
  const categories = await repository.runQuery((handle) => selectReportCategories(handle, reportType));
  return categories
    .map((value) => ({ value, label: formatCategory(reportType, value) }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
