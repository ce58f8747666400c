import type { ReactElement } from 'react';

import { Button, ButtonRow, DateTimeBox, listChoices, Sheet } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import type { Recurrence, RecurringPeriod } from '../../../domain/schedule';
import { describeOffset, formatWeekday, ORDINALS } from '../../../domain/schedule/dateRule';
import {
  changeCountedWeekday,
  changeRecurrenceKind,
  getOffsetWeekday,
  MAX_INTERVAL_WEEKS,
  MAX_PERIOD_OFFSET_DAYS,
  movePeriodStart,
  recurringPeriodSchema,
} from '../../../domain/schedule/recurringPeriod';
import { findWeekdayOnOrAfter, getWeekStart } from '../../../domain/schedule/weekdays';
import { formatCount } from '../../../domain/text';
import { OrdinalGrid, WeekdayGrid } from '../inputs/DatePartGrids';
import { LabeledChips, ParentChips } from '../inputs/LabeledChips';
import { Stepper } from '../inputs/Stepper';

const KIND_CHOICES = listChoices({ weekly: 'By week', monthly: 'By month' });

type PeriodFieldsProps = { period: RecurringPeriod; onChange(period: RecurringPeriod): void };

function findErrorMessage(period: RecurringPeriod, fieldName: string): string | undefined {
  return recurringPeriodSchema.safeParse(period).error?.issues.find(({ path }) => path.includes(fieldName))?.message;
}

function toggleOrdinal(ordinals: number[], toggledOrdinal: number): number[] {
  return ORDINALS.filter((ordinal) => ordinals.includes(ordinal) !== (ordinal === toggledOrdinal));
}

/** Every change goes straight to the form, so closing the sheet loses nothing. */
export function PeriodSheet({
  period,
  onChange,
  onRemove,
  onClose,
}: PeriodFieldsProps & { onRemove(): void; onClose(): void }): ReactElement {
  const { formatter, today } = useProfile();
  const { recurrence, startOffsetDays, endOffsetDays } = period;
  const nightCount = endOffsetDays - startOffsetDays;
  const endWeekday = formatWeekday(getOffsetWeekday(recurrence, endOffsetDays), formatter);
  return (
    <Sheet title="Weekend or visit" onClose={onClose}>
      <ParentChips label="With" value={period.parent} onChange={(parent) => onChange({ ...period, parent })} />
      <LabeledChips
        label="Repeats"
        choices={KIND_CHOICES}
        value={recurrence.kind}
        onChange={(kind) => onChange(changeRecurrenceKind(period, kind, today))}
      />
      <RecurrenceFields period={period} onChange={onChange} />
      <DateTimeBox
        mode="time"
        label="From"
        value={period.startTime}
        onChange={(startTime) => onChange({ ...period, startTime })}
      />
      <Stepper
        label="Nights"
        value={nightCount}
        valueText={nightCount === 0 ? 'No overnight' : `${formatCount(nightCount, 'night')}, to ${endWeekday}`}
        minimum={0}
        maximum={MAX_PERIOD_OFFSET_DAYS - startOffsetDays}
        onChange={(count) => onChange({ ...period, endOffsetDays: startOffsetDays + count })}
      />
      <DateTimeBox
        mode="time"
        label="Until"
        value={period.endTime}
        error={findErrorMessage(period, 'endTime')}
        onChange={(endTime) => onChange({ ...period, endTime })}
      />
      <ButtonRow>
        <Button variant="secondary" label="Remove" onPress={onRemove} />
        <Button label="Done" onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}

function RecurrenceFields({ period, onChange }: PeriodFieldsProps): ReactElement {
  const { formatter } = useProfile();
  const { recurrence, startOffsetDays, endOffsetDays } = period;
  const changeRecurrence = (changed: Recurrence): void => onChange({ ...period, recurrence: changed });

  if (recurrence.kind === 'weekly') {
    const { anchorDate, intervalWeeks } = recurrence;
    return (
      <>
        <WeekdayGrid
          label="Starts on"
          value={getOffsetWeekday(recurrence, 0)}
          onSelect={(weekday) =>
            changeRecurrence({ ...recurrence, anchorDate: findWeekdayOnOrAfter(getWeekStart(anchorDate), weekday) })
          }
        />
        <Stepper
          label="Weeks apart"
          value={intervalWeeks}
          valueText={intervalWeeks === 1 ? 'Every week' : `Every ${intervalWeeks} weeks`}
          minimum={1}
          maximum={MAX_INTERVAL_WEEKS}
          onChange={(weekCount) => changeRecurrence({ ...recurrence, intervalWeeks: weekCount })}
        />
        {intervalWeeks > 1 && (
          <DateTimeBox
            mode="date"
            label="One date on which it starts"
            value={anchorDate}
            error={findErrorMessage(period, 'anchorDate')}
            onChange={(date) => changeRecurrence({ ...recurrence, anchorDate: date })}
          />
        )}
      </>
    );
  }

  const startWeekday = formatWeekday(getOffsetWeekday(recurrence, startOffsetDays), formatter);
  return (
    <>
      <OrdinalGrid
        label="Weeks of the month"

        value={recurrence.ordinals}
        error={findErrorMessage(period, 'ordinals')}
        onSelect={(ordinal) =>
          changeRecurrence({ ...recurrence, ordinals: toggleOrdinal(recurrence.ordinals, ordinal) })
        }
      />
      <WeekdayGrid
        label="Counted by"
        hint="Your order may count a month’s weekends by their Friday or by their Saturday."
        value={recurrence.weekday}
        onSelect={(weekday) => onChange(changeCountedWeekday(period, weekday))}
      />
      <Stepper
        label="Start day"
        value={startOffsetDays}
        valueText={
          startOffsetDays === 0 ? `That ${startWeekday}` : `${startWeekday}, ${describeOffset(startOffsetDays)}`
        }
        minimum={-MAX_PERIOD_OFFSET_DAYS}
        maximum={MAX_PERIOD_OFFSET_DAYS - (endOffsetDays - startOffsetDays)}
        onChange={(offsetDays) => onChange(movePeriodStart(period, offsetDays))}
      />
    </>
  );
}
