import type { ReactElement } from 'react';

import { FormCard, listChoices, useBoundField } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import type { Parent } from '../../../domain/people';
import type { Rotation } from '../../../domain/schedule';
import { expandRuns } from '../../../domain/schedule/patternTemplates';
import type { RecordForm } from '../../../hooks/useRecordForm';
import { LabeledChips } from '../inputs/LabeledChips';
import { CycleFields } from '../rotation/CycleFields';
import { TemplatePicker } from '../rotation/TemplatePicker';

/** Most overrides are with one parent, which is a cycle of one day. The cycle editor appears only for shared nights. */
export function OverrideCycleFields({ form }: { form: RecordForm<Rotation> }): ReactElement {
  const { names } = useProfile();
  const { value, onChange, frameProps } = useBoundField<Parent[], Rotation>({
    control: form.control,
    name: 'assignments',
    label: 'Who has these nights?',
  });
  const selection = value.length > 1 ? 'shared' : value[0];

  function changeSelection(choice: Parent | 'shared'): void {
    if (choice === selection) return;
    const assignments = choice === 'shared' ? expandRuns([7, 7], value[0] ?? 'me') : [choice];
    form.setValue('cycleDays', assignments.length);
    onChange(assignments);
  }

  return (
    <FormCard>
      <LabeledChips
        {...frameProps}
        choices={listChoices({ me: names.me, coparent: names.coparent, shared: 'We take turns' })}
        value={selection}
        onChange={changeSelection}
      />
      {selection === 'shared' && (
        <>
          <TemplatePicker form={form} getStartDate={() => form.getValues('anchorDate')} />
          <CycleFields form={form} />
        </>
      )}
    </FormCard>
  );
}
