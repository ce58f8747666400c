import type { ReactElement } from 'react';

import { useProfile } from '../../../context/ProfileContext';
import { formatMonth, formatOrdinal, formatWeekday, getMaxMonthDay, ORDINALS } from '../../../domain/schedule/dateRule';
import { capitalizeText } from '../../../domain/text';
import { ChoiceGrid, type ChoiceGridProps } from './ChoiceGrid';

type DatePartProps = Omit<ChoiceGridProps, 'choices' | 'columnCount'>;

export function OrdinalGrid(props: DatePartProps): ReactElement {
  const choices = ORDINALS.map((value) => ({ value, label: capitalizeText(formatOrdinal(value)) }));
  return <ChoiceGrid {...props} choices={choices} columnCount={choices.length} />;
}

export function WeekdayGrid(props: DatePartProps): ReactElement {
  const { formatter, localePreferences } = useProfile();
  const weekdays = Array.from({ length: 7 }, (_, index) => (localePreferences.firstWeekday + index) % 7);
  const choices = weekdays.map((value) => ({ value, label: formatWeekday(value, formatter, 'shortWeekday') }));
  return <ChoiceGrid {...props} choices={choices} columnCount={7} />;
}

export function MonthGrid(props: DatePartProps): ReactElement {
  const { formatter } = useProfile();
  const choices = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatMonth(index + 1, formatter, 'shortMonth'),
  }));
  return <ChoiceGrid {...props} choices={choices} columnCount={6} />;
}

export function MonthDayGrid({ month, ...props }: DatePartProps & { month: number }): ReactElement {
  const choices = Array.from({ length: getMaxMonthDay(month) }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }));
  return <ChoiceGrid {...props} choices={choices} columnCount={7} />;
}
