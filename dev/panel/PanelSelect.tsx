import type { ReactElement } from 'react';

type PanelSelectProps<Value extends string> = {
  label: string;
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
};

export function PanelSelect<Value extends string>({
  label,
  labels,
  value,
  onChange,
}: PanelSelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(labels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
