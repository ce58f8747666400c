import type { ReactElement } from 'react';

import type { FieldValues } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import {
  createInstant,
  getInstantDate,
  getInstantOffset,
  getInstantTime,
  isInTimeZone,
  replaceWallClock,
} from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import { DateTimeBox } from '../inputs/DateTimeBox';
import { useBoundField, type BoundFieldProps } from './useBoundField';

type DateTimeFieldProps<Values extends FieldValues> = BoundFieldProps<Values> & {
  /** The field's value is a LocalDate, a LocalTime or an Instant. */
  mode: 'date' | 'time' | 'instant';
  /** Makes the field clearable, and is shown while its value is null. */
  emptyLabel?: string;
};

export function DateTimeField<Values extends FieldValues>({
  mode,
  emptyLabel,
  ...fieldProps
}: DateTimeFieldProps<Values>): ReactElement {
  const { clock } = useServices();
  const { value, onChange, frameProps } = useBoundField<string | null, Values>(fieldProps);
  const boxProps = { ...frameProps, placeholder: emptyLabel, onClear: emptyLabel ? () => onChange(null) : undefined };
  if (mode !== 'instant') return <DateTimeBox {...boxProps} mode={mode} value={value} onChange={onChange} />;

  const timeZone = clock.getTimeZone();
  const offsetHint = value && !isInTimeZone(value, timeZone) && `Shown as entered, at UTC${getInstantOffset(value)}`;

  function changeWallClock(wallClock: string): void {
    const [date, time] = [getInstantDate(wallClock), getInstantTime(wallClock)];
    onChange(value ? replaceWallClock(value, date, time, timeZone) : createInstant(date, time, timeZone));
  }

  return (
    <DateTimeBox
      {...boxProps}
      hint={joinDetails(frameProps.hint, offsetHint)}
      mode="datetime"
      value={value?.slice(0, 16) ?? null}
      onChange={changeWallClock}
    />
  );
}
