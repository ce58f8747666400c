import type { ReactElement } from 'react';

import { FormCard, ListRow, Screen, ToggleRow } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { REPORT_DEFINITIONS } from '../../domain/reports/reportOptions';
import { joinDetails } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useExportStore } from '../../stores/exportStore';
import { GenerateFooter } from './GenerateFooter';
import { ReportFilterCard } from './ReportFilterCard';
import { useEntryCounts } from './useEntryCounts';

const updateOptions = useExportStore.setState;

export function ReportOptionsScreen({ navigation }: ScreenProps<'ReportOptions'>): ReactElement {
  const { caseName, caseNumber } = useProfile().settings;
  const options = useExportStore();
  const counts = useEntryCounts();
  return (
    <Screen title="More options" footer={<GenerateFooter counts={counts} />}>
      <ListRow
        icon="briefcase"
        tone="brand"
        title="Case name and number"
        subtitle={joinDetails(caseName, caseNumber) || 'Optional, for the first page'}
        onPress={() => navigation.navigate('CaseDetails')}
      />
      <ListRow
        icon="list"
        tone="info"
        title="Leave out entries"
        subtitle="Choose them one by one"
        onPress={() => navigation.navigate('ReportEntries')}
      />
      <FormCard>
        <ToggleRow
          label="Initials for children’s names"
          hint="Some courts ask for this. You review each change."
          value={options.usesInitials}
          onChange={(usesInitials) => updateOptions({ usesInitials })}
        />
        <ToggleRow
          label="Include earlier versions"
          hint="Shows what an edited entry said before."
          value={options.includesPriorVersions}
          onChange={(includesPriorVersions) => updateOptions({ includesPriorVersions })}
        />
        {REPORT_DEFINITIONS[options.reportType].entityTypes.includes('courtEvent') && (
          <ToggleRow
            label="Include court date notes"
            hint="They may hold what you discussed with your lawyer."
            value={options.includesCourtNotes}
            onChange={(includesCourtNotes) => updateOptions({ includesCourtNotes })}
          />
        )}
      </FormCard>
      <ReportFilterCard />
    </Screen>
  );
}
