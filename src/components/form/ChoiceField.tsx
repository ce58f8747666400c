import type { ReactElement, ReactNode } from 'react';

import type { FieldValues } from 'react-hook-form';

import { useProfile } from '../../context/ProfileContext';
import { PARENTS } from '../../domain/people';
import { ChipGroup, type Choice } from '../inputs/ChipGroup';
import { FieldFrame } from '../inputs/FieldFrame';
import { useBoundField, type BoundFieldProps } from './useBoundField';

type ChoiceFieldProps<Values extends FieldValues> = BoundFieldProps<Values> & {
  choices: readonly Choice<unknown>[];
  /** Rendered after the last chip. */
  children?: ReactNode;
};

/** Selects several choices when the field's value is an array, and one otherwise. */
export function ChoiceField<Values extends FieldValues>({
  choices,
  children,
  ...fieldProps
}: ChoiceFieldProps<Values>): ReactElement {
  const { value, onChange, frameProps } = useBoundField<unknown, Values>(fieldProps);
  const selection = Array.isArray(value) ? { multiple: true as const, value: value as unknown[] } : { value };
  return (
    <FieldFrame {...frameProps}>
      <ChipGroup<unknown> label={fieldProps.label} choices={choices} onChange={onChange} {...selection}>
        {children}
      </ChipGroup>
    </FieldFrame>
  );
}

/** A ChoiceField of the two parents' names. */
export function ParentField<Values extends FieldValues>(props: BoundFieldProps<Values>): ReactElement {
  const { names } = useProfile();
  return <ChoiceField {...props} choices={PARENTS.map((parent) => ({ value: parent, label: names[parent] }))} />;
}
