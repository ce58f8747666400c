import { useState, type ReactElement } from 'react';

import { useProfile } from '../../context/ProfileContext';
import { getMonthRange, listRangePresets, type DateRange } from '../../domain/dates';
import { dateRangeSchema } from '../../domain/validation';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { ChipGroup } from './ChipGroup';
import { DateTimeBox } from './DateTimeBox';

export const ALL_DATES_LABEL = 'All dates';

type DateRangeSheetProps = {
  value: DateRange | null;
  onChange(range: DateRange): void;
  /** Adds the "All dates" choice. */
  onClear?(): void;
  onClose(): void;
};

/** A preset applies at once. A custom range applies after validation. */
export function DateRangeSheet({ value, onChange, onClear, onClose }: DateRangeSheetProps): ReactElement {
  const { today } = useProfile();
  const [range, setRange] = useState(value ?? { ...getMonthRange(today), endDate: today });
  const [issue] = dateRangeSchema.safeParse(range).error?.issues ?? [];
  const presets = [...(onClear ? [{ label: ALL_DATES_LABEL, range: null }] : []), ...listRangePresets(today)];
  const selectedIndex = presets.findIndex(
    (preset) => preset.range?.startDate === value?.startDate && preset.range?.endDate === value?.endDate,
  );

  function applyRange(selectedRange: DateRange | null | undefined): void {
    if (selectedRange) onChange(selectedRange);
    else onClear?.();
    onClose();
  }

  return (
    <Sheet title="Dates" onClose={onClose}>
      <ChipGroup
        label="Range"
        choices={presets.map(({ label }, index) => ({ label, value: index }))}
        value={selectedIndex}
        onChange={(index) => applyRange(presets[index]?.range)}
      />
      {(['startDate', 'endDate'] as const).map((field) => (
        <DateTimeBox
          key={field}
          mode="date"
          label={field === 'startDate' ? 'From' : 'To'}
          value={range[field]}
          error={issue?.path[0] === field ? issue.message : undefined}
          onChange={(date) => setRange((current) => ({ ...current, [field]: date }))}
        />
      ))}
      <Button label="Use these dates" disabled={issue !== undefined} onPress={() => applyRange(range)} />
    </Sheet>
  );
}
