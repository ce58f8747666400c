import { useState, type ReactElement } from 'react';

import type { FieldValues } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import type { OptionScope } from '../../domain/options/customOption';
import { useOptionLabels } from '../../hooks/useOptionLabels';
import { addCustomOption } from '../../services/options';
import { Chip } from '../inputs/Chip';
import { ChipGroup } from '../inputs/ChipGroup';
import { FieldFrame } from '../inputs/FieldFrame';
import { LabelEditor } from './LabelEditor';
import { useBoundField, type BoundFieldProps } from './useBoundField';

type OptionFieldProps<Values extends FieldValues> = BoundFieldProps<Values> &
  Pick<OptionScope, 'list'> &
  Partial<OptionScope>;

/**
 * Preset and custom labels as chips, with "+ Add your own". The value is an array of labels, or a single label that
 * a second tap clears to an empty string.
 */
export function OptionField<Values extends FieldValues>({
  list,
  parentKey = null,
  ...fieldProps
}: OptionFieldProps<Values>): ReactElement {
  const services = useServices();
  const { value, onChange, frameProps } = useBoundField<string | string[], Values>(fieldProps);
  const [isAdding, setIsAdding] = useState(false);
  // A selected label stays visible after its option has been renamed, hidden or deleted.
  const labels = new Set([...useOptionLabels({ list, parentKey }), ...[value].flat().filter(Boolean)]);
  const selection = Array.isArray(value)
    ? { multiple: true as const, value, onChange }
    : { value, onChange: (label: string) => onChange(label === value ? '' : label) };

  async function addOption(text: string): Promise<void> {
    const { label } = await addCustomOption(services, { list, parentKey }, text);
    onChange(Array.isArray(value) ? [...new Set([...value, label])] : label);
  }

  return (
    <FieldFrame {...frameProps}>
      <ChipGroup<string>
        label={fieldProps.label}
        choices={[...labels].map((label) => ({ value: label, label }))}
        {...selection}
      >
        {!isAdding && <Chip label="+ Add your own" onPress={() => setIsAdding(true)} />}
      </ChipGroup>
      {isAdding && (
        <LabelEditor label="Your own label" submitLabel="Add" onSubmit={addOption} onClose={() => setIsAdding(false)} />
      )}
    </FieldFrame>
  );
}
