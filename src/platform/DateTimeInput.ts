import type { ReactNode } from 'react';

/** Makes `children`, the displayed value, open the platform's date or time picker. */
export type DateTimeInputProps = {
  mode: 'date' | 'time' | 'datetime';
  /** A wall-clock value without an offset: `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`, according to `mode`. */
  value: string | null;
  /** Where the picker starts when `value` is null. */
  initialValue: string;
  onChange(value: string): void;
  label: string;
  /** The formatted value, for screen readers. */
  valueText: string;
  uses24HourClock: boolean;
  appearance: { colorScheme: 'light' | 'dark'; surface: string; scrim: string; accent: string };
  children: ReactNode;
};
