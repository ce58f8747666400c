import { REPORT_ENTITY_TYPES } from '../../domain/reports/reportEntry';
import { formatCount } from '../../domain/text';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { getEntryCounts, type EntryCounts } from '../../services/reports/reportSelection';
import { useExportStore } from '../../stores/exportStore';

/** Counts the entries of the report that the export store describes. Undefined until they are known. */
export function useEntryCounts(): EntryCounts | undefined {
  const options = useExportStore();
  return useServiceQuery((services) => getEntryCounts(services, options), {
    key: options,
    topics: REPORT_ENTITY_TYPES,
    keepPreviousData: true,
  }).data;
}

export function formatEntryCounts({ matchingCount, includedCount }: EntryCounts): string {
  return (includedCount < matchingCount ? `${includedCount} of ` : '') + formatCount(matchingCount, 'entry', 'entries');
}
