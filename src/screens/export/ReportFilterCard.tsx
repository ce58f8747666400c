import type { ReactElement } from 'react';

import { ChipGroup, FieldFrame, FormCard, listChoices } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { REPORT_DEFINITIONS } from '../../domain/reports/reportOptions';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { listReportCategories } from '../../services/reports/reportSelection';
import { useExportStore } from '../../stores/exportStore';

/** The child and category filters that apply to the chosen report. */
export function ReportFilterCard(): ReactElement | null {
  const { reportType, childId, category } = useExportStore();
  const { entityTypes, categoryLabel } = REPORT_DEFINITIONS[reportType];
  const children = listChoices(useProfile().names.children);
  const { data: categories = [] } = useServiceQuery((services) => listReportCategories(services, reportType), {
    key: reportType,
    topics: entityTypes,
  });
  const hasChildFilter = entityTypes.includes('incident') && children.length > 1;

  if (!hasChildFilter && !categoryLabel) return null;
  return (
    <FormCard>
      {hasChildFilter && (
        <FieldFrame label="Child" hint="Choosing a child keeps only the incidents that are marked with that child.">
          <ChipGroup<string | null>
            label="Child"
            choices={[{ value: null, label: 'All children' }, ...children]}
            value={childId}
            onChange={(value) => useExportStore.setState({ childId: value })}
          />
        </FieldFrame>
      )}
      {categoryLabel && (
        <FieldFrame label={categoryLabel}>
          <ChipGroup<string | null>
            label={categoryLabel}
            choices={[{ value: null, label: 'All' }, ...categories]}
            value={category}
            onChange={(value) => useExportStore.setState({ category: value })}
          />
        </FieldFrame>
      )}
    </FormCard>
  );
}
