import type { ReactElement } from 'react';

import { FormCard, FormScreen, OptionalRecordLoader, TextField } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { personFormSchema, type Person } from '../../domain/people';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/routeTypes';
import { savePerson } from '../../services/people';

export function PersonFormScreen({ route }: ScreenProps<'PersonForm'>): ReactElement {
  return (
    <OptionalRecordLoader entityType="person" recordId={route.params?.recordId}>
      {(existing) => <PersonForm person={existing?.record} />}
    </OptionalRecordLoader>
  );
}

function PersonForm({ person }: { person: Person | undefined }): ReactElement {
  const services = useServices();
  const role = person?.role ?? 'child';
  const form = useRecordForm({
    title: person ? 'Edit person' : 'New child',
    schema: personFormSchema,
    recordId: person?.id,
    defaultValues: { role, name: person?.name ?? '', birthYear: String(person?.birthYear ?? '') },
    onSubmit: async (submission) => void (await savePerson(services, submission)),
  });
  return (
    <FormScreen form={form} saveLabel="Save">
      <FormCard>
        <TextField control={form.control} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
        {role === 'child' && (
          <TextField
            control={form.control}
            name="birthYear"
            label="Birth year"
            placeholder="Optional"
            inputMode="numeric"
          />
        )}
      </FormCard>
    </FormScreen>
  );
}
