import type { ReactElement } from 'react';

import type { FieldValues } from 'react-hook-form';

import { FieldFrame } from '../inputs/FieldFrame';
import { ToggleRow } from '../inputs/Toggle';
import { useBoundField, type BoundFieldProps } from './useBoundField';

export function ToggleField<Values extends FieldValues>({
  hint,
  ...fieldProps
}: BoundFieldProps<Values>): ReactElement {
  const { value, onChange, frameProps } = useBoundField<boolean, Values>(fieldProps);
  return (
    <FieldFrame {...frameProps} isLabelHidden>
      <ToggleRow label={fieldProps.label} hint={hint} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
