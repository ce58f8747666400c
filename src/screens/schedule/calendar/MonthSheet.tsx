import { useState, type ReactElement } from 'react';

import { Button, Sheet } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { createLocalDate, MAX_DATE, MIN_DATE, splitLocalDate, type LocalDate } from '../../../domain/dates';
import { MonthGrid } from '../inputs/DatePartGrids';
import { Stepper } from '../inputs/Stepper';

type MonthSheetProps = { date: LocalDate; onChange(date: LocalDate): void; onClose(): void };

export function MonthSheet({ date, onChange, onClose }: MonthSheetProps): ReactElement {
  const { today } = useProfile();
  const displayed = splitLocalDate(date);
  const [year, setYear] = useState(displayed.year);

  function selectDate(selectedDate: LocalDate): void {
    onChange(selectedDate);
    onClose();
  }

  return (
    <Sheet title="Go to a month" onClose={onClose}>
      <Stepper
        label="Year"
        value={year}
        valueText={String(year)}
        minimum={splitLocalDate(MIN_DATE).year}
        maximum={splitLocalDate(MAX_DATE).year}
        onChange={setYear}
      />
      <MonthGrid
        label="Month"
        value={year === displayed.year ? displayed.month : undefined}
        onSelect={(month) => selectDate(createLocalDate(year, month, 1))}
      />
      <Button variant="secondary" icon="today-outline" label="This month" onPress={() => selectDate(today)} />
    </Sheet>
  );
}
