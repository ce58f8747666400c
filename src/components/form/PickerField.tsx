import type { ReactElement } from 'react';

import type { FieldValues } from 'react-hook-form';

import type { Choice } from '../inputs/ChipGroup';
import { PickerBox } from '../inputs/PickerBox';
import { useBoundField, type BoundFieldProps } from './useBoundField';

type PickerFieldProps<Values extends FieldValues> = BoundFieldProps<Values> & {
  choices: readonly Choice<string | number>[];
};

/** A single selection from a list that is too long for chips. */
export function PickerField<Values extends FieldValues>({
  choices,
  ...fieldProps
}: PickerFieldProps<Values>): ReactElement {
  const { value, onChange, frameProps } = useBoundField<string | number, Values>(fieldProps);
  return <PickerBox {...frameProps} choices={choices} value={value} onChange={onChange} />;
}
