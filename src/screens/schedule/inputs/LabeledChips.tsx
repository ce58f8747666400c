import type { ComponentProps, ReactElement } from 'react';

import { ChipGroup, FieldFrame, type FieldFrameProps } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { PARENTS, type Parent } from '../../../domain/people';
import { formatMonth, formatOrdinal, formatWeekday, ORDINALS } from '../../../domain/schedule/dateRule';
import { capitalizeText } from '../../../domain/text';

export const ORDINAL_CHOICES = ORDINALS.map((value) => ({ value, label: capitalizeText(formatOrdinal(value)) }));

type SelectionProps<Value> = FieldFrameProps & { value: Value | undefined; onChange(value: Value): void };

/** A ChipGroup with a visible label, for a value that is not a form field of its own. */
export function LabeledChips<Value>(props: FieldFrameProps & ComponentProps<typeof ChipGroup<Value>>): ReactElement {
  return (
    <FieldFrame {...props}>
      <ChipGroup<Value> {...props} />
    </FieldFrame>
  );
}

export function ParentChips(props: SelectionProps<Parent>): ReactElement {
  const { names } = useProfile();
  return <LabeledChips {...props} choices={PARENTS.map((value) => ({ value, label: names[value] }))} />;
}

export function WeekdayChips(props: SelectionProps<number>): ReactElement {
  const { formatter, localePreferences } = useProfile();
  const choices = Array.from({ length: 7 }, (_, index) => (localePreferences.firstWeekday + index) % 7).map(
    (value) => ({
      value,
      label: formatWeekday(value, formatter, 'shortWeekday'),
    }),
  );
  return <LabeledChips {...props} choices={choices} />;
}

export function MonthChips(props: Omit<SelectionProps<number>, 'label'>): ReactElement {
  const { formatter } = useProfile();
  const choices = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatMonth(index + 1, formatter, 'shortMonth'),
  }));
  return <LabeledChips {...props} label="Month" choices={choices} />;
}
