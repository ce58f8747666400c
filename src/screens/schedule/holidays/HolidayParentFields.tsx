import type { ReactElement } from 'react';

import { useWatch } from 'react-hook-form';

import { listChoices, ParentField } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { getOtherParent } from '../../../domain/people';
import type { HolidayFormFields } from '../../../domain/schedule/holidayAlternation';
import { YEAR_PARITY_LABELS } from '../../../domain/schedule/holidayRule';
import type { RecordForm } from '../../../hooks/useRecordForm';
import { LabeledChips } from '../inputs/LabeledChips';

const YEAR_CHOICES = listChoices({ alternating: 'Alternate each year', ...YEAR_PARITY_LABELS });

type HolidayParentFieldsProps = { form: RecordForm<HolidayFormFields>; canAlternate: boolean };

/** In which years the holiday applies, and who has it. */
export function HolidayParentFields({
  form: { control, setValue },
  canAlternate,
}: HolidayParentFieldsProps): ReactElement {
  const { names } = useProfile();
  const [isAlternating, yearParity, parent] = useWatch({ control, name: ['isAlternating', 'yearParity', 'parent'] });

  function selectYears(choice: (typeof YEAR_CHOICES)[number]['value']): void {
    setValue('isAlternating', choice === 'alternating');
    setValue('yearParity', choice === 'alternating' ? 'even' : choice);
  }

  return (
    <>
      <LabeledChips
        label="Years"
        choices={YEAR_CHOICES.filter(({ value }) => canAlternate || value !== 'alternating')}
        value={isAlternating ? 'alternating' : yearParity}
        onChange={selectYears}
      />
      <ParentField
        control={control}
        name="parent"
        label={isAlternating ? 'Who has it in even years?' : 'Who has it?'}
        hint={isAlternating ? `${names[getOtherParent(parent)]} has it in odd years.` : undefined}
      />
    </>
  );
}
