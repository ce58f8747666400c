import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { AppText, Button } from '../../components';
import type { EntryCounts } from '../../services/reports/reportSelection';
import { useExportStore } from '../../stores/exportStore';
import { formatEntryCounts } from './useEntryCounts';

function describeCounts(counts: EntryCounts, isFiltered: boolean): string {
  if (counts.includedCount > 0) return formatEntryCounts(counts);
  if (counts.matchingCount > 0) return 'Every entry is left out. Include at least one.';
  return isFiltered
    ? 'No entries match. Try other dates or options.'
    : 'Nothing to report yet. Entries appear here once you record them.';
}

/** States how many entries the report has, and starts it. With initials, the user first reviews each name. */
export function GenerateFooter({ counts }: { counts: EntryCounts | undefined }): ReactElement {
  const navigation = useNavigation();
  const { usesInitials, dateRange, childId, category } = useExportStore();
  const isEmpty = counts?.includedCount === 0;
  return (
    <>
      <AppText aria-live="polite" variant="caption" color={isEmpty ? 'caution' : 'onSurfaceVariant'} align="center">
        {counts ? describeCounts(counts, Boolean(dateRange ?? childId ?? category)) : 'Counting entries…'}
      </AppText>
      <Button
        variant="save"
        icon={usesInitials ? 'eye' : 'document-text'}
        label={usesInitials ? 'Review names' : 'Generate PDF'}
        disabled={isEmpty}
        onPress={() => navigation.navigate(usesInitials ? 'NameReview' : 'Report')}
      />
    </>
  );
}
