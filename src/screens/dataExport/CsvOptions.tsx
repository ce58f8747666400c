import type { ReactElement } from 'react';

import { ChipGroup, DateRangeChip, FieldFrame, FormCard, listChoices, ToggleRow } from '../../components';
import { isDatasetType } from '../../domain/figures/dataset';
import { CSV_SUBJECT_LABELS, type CsvRequest } from '../../services/dataExport/exportCsv';

type CsvOptionsProps = { request: CsvRequest; onChange(request: CsvRequest): void };

export function CsvOptions({ request, onChange }: CsvOptionsProps): ReactElement {
  return (
    <FormCard>
      <FieldFrame label="Records">
        <ChipGroup
          label="Records"
          choices={listChoices(CSV_SUBJECT_LABELS)}
          value={request.entityType}
          onChange={(entityType) => onChange({ ...request, entityType })}
        />
      </FieldFrame>
      {isDatasetType(request.entityType) && (
        <FieldFrame label="Dates">
          <DateRangeChip
            value={request.dateRange}
            onChange={(dateRange) => onChange({ ...request, dateRange })}
            onClear={() => onChange({ ...request, dateRange: null })}
          />
        </FieldFrame>
      )}
      {request.entityType === 'courtEvent' && (
        <ToggleRow
          label="Include your notes"
          hint="They can hold advice from your lawyer."
          value={request.includeCourtNotes ?? false}
          onChange={(includeCourtNotes) => onChange({ ...request, includeCourtNotes })}
        />
      )}
    </FormCard>
  );
}
