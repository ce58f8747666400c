import type { ReactElement } from 'react';

import { FormCard, FormScreen, TextField } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { caseDetailsSchema } from '../../domain/reports/reportOptions';
import { useRecordForm } from '../../hooks/useRecordForm';
import { updateSettings } from '../../services/profile';

export function CaseDetailsScreen(): ReactElement {
  const services = useServices();
  const { caseName, caseNumber } = useProfile().settings;
  const form = useRecordForm({
    title: 'Case name and number',
    schema: caseDetailsSchema,
    defaultValues: { caseName, caseNumber },
    onSubmit: ({ fields }) => updateSettings(services, fields),
  });
  return (
    <FormScreen form={form} saveLabel="Save">
      <FormCard>
        <TextField
          control={form.control}
          name="caseName"
          label="Case name"
          placeholder="Optional"
          autoCorrect={false}
        />
        <TextField
          control={form.control}
          name="caseNumber"
          label="Case number"
          placeholder="Optional"
          hint="Both are printed on the first page of every report."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormCard>
    </FormScreen>
  );
}
