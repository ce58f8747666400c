import { useState, type ReactElement } from 'react';

import { ALL_DATES_LABEL, AppText, DateRangeSheet, FormCard, MenuGroup, PlainRow, Screen } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { formatCategory, REPORT_DEFINITIONS } from '../../domain/reports/reportOptions';
import { joinDetails } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useExportStore } from '../../stores/exportStore';
import { GenerateFooter } from './GenerateFooter';
import { ReportTypeGrid } from './ReportTypeGrid';
import { useEntryCounts } from './useEntryCounts';

const updateOptions = useExportStore.setState;

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactElement {
  const { formatter, names } = useProfile();
  const options = useExportStore();
  const counts = useEntryCounts();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const { reportType, dateRange, childId, category } = options;
  const { description, entityTypes } = REPORT_DEFINITIONS[reportType];
  const excludedCount = counts ? counts.matchingCount - counts.includedCount : 0;
  const activeOptions = joinDetails(
    childId && names.children[childId],
    category && formatCategory(reportType, category),
    excludedCount > 0 && `${excludedCount} left out`,
    options.usesInitials && 'Initials',
    options.includesPriorVersions && 'Earlier versions',
    options.includesCourtNotes && entityTypes.includes('courtEvent') && 'Court date notes',
  );

  return (
    <Screen title="Export" footer={<GenerateFooter counts={counts} />}>
      <FormCard heading={{ overline: 'PDF report', title: 'What should it cover?' }}>
        <ReportTypeGrid
          value={reportType}
          onChange={(value) => updateOptions({ reportType: value, childId: null, category: null })}
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {description}
        </AppText>
      </FormCard>
      <MenuGroup>
        <PlainRow
          icon="calendar-outline"
          tone="brand"
          title="Dates"
          subtitle={dateRange ? formatter.formatDateRange(dateRange) : ALL_DATES_LABEL}
          onPress={() => setIsDateSheetOpen(true)}
        />
        <PlainRow
          icon="options-outline"
          tone={activeOptions ? 'brand' : 'neutral'}
          title="More options"
          subtitle={activeOptions ? `In use: ${activeOptions}` : 'Filters, initials, case number'}
          onPress={() => navigation.navigate('ReportOptions')}
        />
      </MenuGroup>
      {isDateSheetOpen && (
        <DateRangeSheet
          value={dateRange}
          onChange={(value) => updateOptions({ dateRange: value })}
          onClear={() => updateOptions({ dateRange: null })}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
