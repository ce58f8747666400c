import type { ComponentProps, ReactElement } from 'react';

import { ChipGroup, FieldFrame, type FieldFrameProps } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { PARENTS, type Parent } from '../../../domain/people';

type ParentChipsProps = FieldFrameProps & { value: Parent; onChange(parent: Parent): void };

/** A ChipGroup with a visible label, for a value that is not a form field of its own. */
export function LabeledChips<Value>(props: FieldFrameProps & ComponentProps<typeof ChipGroup<Value>>): ReactElement {
  return (
    <FieldFrame {...props}>
      <ChipGroup<Value> {...props} />
    </FieldFrame>
  );
}

export function ParentChips(props: ParentChipsProps): ReactElement {
  const { names } = useProfile();
  return <LabeledChips {...props} choices={PARENTS.map((value) => ({ value, label: names[value] }))} />;
}
