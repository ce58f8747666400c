import { useState, type CSSProperties, type ReactElement } from 'react';

import type { DateTimeInputProps } from '../../src/platform/DateTimeInput';

const INPUT_TYPES = { date: 'date', time: 'time', datetime: 'datetime-local' };
const MAX_VALUES = { date: '9999-12-31', time: undefined, datetime: '9999-12-31T23:59' };

/** Lays a transparent native input over the displayed value, so a click opens the browser's picker. */
export function BrowserDateTimeInput({ mode, value, onChange, label, children }: DateTimeInputProps): ReactElement {
  // Typing a year passes through values such as 0002, which stay in the input and are not reported.
  const [partialValue, setPartialValue] = useState<string | null>(null);

  function handleChange(nextValue: string): void {
    const isComplete = nextValue !== '' && (mode === 'time' || nextValue >= '1900');
    setPartialValue(isComplete ? null : nextValue);
    if (isComplete) onChange(nextValue);
  }

  return (
    <div style={containerStyle}>
      {children}
      <input
        type={INPUT_TYPES[mode]}
        aria-label={label}
        max={MAX_VALUES[mode]}
        value={partialValue ?? value ?? ''}
        onChange={(event) => handleChange(event.target.value)}
        onBlur={() => setPartialValue(null)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={inputStyle}
      />
    </div>
  );
}

const containerStyle: CSSProperties = { position: 'relative' };
const inputStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};
