import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import type { FieldFrameProps } from '../inputs/FieldFrame';

export type BoundFieldProps<Values extends FieldValues> = Pick<FieldFrameProps, 'label' | 'isLabelHidden' | 'hint'> & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

type BoundField<Value> = { value: Value; onChange(value: Value): void; frameProps: FieldFrameProps };

/** Subscribes to one field, so a change re-renders only the calling component. */
export function useBoundField<Value, Values extends FieldValues>(props: BoundFieldProps<Values>): BoundField<Value> {
  const { control, name, label, isLabelHidden, hint } = props;
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value as Value,
    onChange: field.onChange,
    frameProps: { label, isLabelHidden, hint, error: fieldState.error?.message, focusRef: field.ref },
  };
}
