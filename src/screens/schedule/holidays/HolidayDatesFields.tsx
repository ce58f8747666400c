import { useState, type ReactElement } from 'react';

import { Button, DateTimeBox, ErrorText, FormCard, listChoices, useBoundField } from '../../../components';
import { describeOffset } from '../../../domain/schedule/dateRule';
import type { HolidayFormFields } from '../../../domain/schedule/holidayAlternation';
import {
  createRelativeEnd,
  describeHolidayLength,
  findHolidayEndIssue,
  getRelativeHolidayLength,
  MAX_HOLIDAY_OFFSET_DAYS,
  suggestHolidayLength,
  type HolidayBoundary,
} from '../../../domain/schedule/holidayDates';
import type { RecordForm } from '../../../hooks/useRecordForm';
import { LabeledChips } from '../inputs/LabeledChips';
import { Stepper } from '../inputs/Stepper';
import { DateRuleBox } from './DateRuleBox';

const END_MODE_CHOICES = listChoices({ relative: 'Counted from the start', independent: 'On its own date' });

export function HolidayDatesFields({ form }: { form: RecordForm<HolidayFormFields> }): ReactElement {
  const { control } = form;
  const startField = useBoundField<HolidayBoundary, HolidayFormFields>({ control, name: 'start', label: 'Starts' });
  const endField = useBoundField<HolidayBoundary, HolidayFormFields>({ control, name: 'end', label: 'Ends' });
  // An independent end starts out with the start's date rule, so the values alone cannot tell the two modes apart.
  const [isEndIndependent, setIsEndIndependent] = useState(false);
  const dates = { start: startField.value, end: endField.value };
  const { start, end } = dates;
  const lengthDays = isEndIndependent ? null : getRelativeHolidayLength(dates);
  const issue = findHolidayEndIssue(dates);
  const suggestedLength = issue?.field === 'offsetDays' ? suggestHolidayLength(dates) : null;

  function changeStart(changedStart: HolidayBoundary): void {
    setIsEndIndependent(lengthDays === null);
    startField.onChange(changedStart);
    endField.onChange(lengthDays === null ? end : createRelativeEnd({ start: changedStart, end }, lengthDays));
  }

  function changeLength(dayCount: number): void {
    setIsEndIndependent(false);
    endField.onChange(createRelativeEnd(dates, dayCount));
  }

  function changeIndependentEnd(changedEnd: HolidayBoundary): void {
    setIsEndIndependent(true);
    endField.onChange(changedEnd);
  }

  function changeEndMode(mode: 'relative' | 'independent'): void {
    if (mode === 'relative') changeLength(suggestHolidayLength(dates) ?? 0);
    else if (lengthDays !== null) changeIndependentEnd({ ...end, offsetDays: 0 });
  }

  return (
    <>
      <FormCard>
        <BoundaryDateFields dateLabel="Date" offsetLabel="Start day" value={start} onChange={changeStart} />
        <DateTimeBox
          mode="time"
          label="Start time"
          placeholder="At the exchange time"
          value={start.time}
          onChange={(time) => changeStart({ ...start, time })}
          onClear={() => changeStart({ ...start, time: null })}
        />
      </FormCard>
      <FormCard>
        <LabeledChips
          {...endField.frameProps}
          choices={END_MODE_CHOICES}
          value={lengthDays === null ? 'independent' : 'relative'}
          onChange={changeEndMode}
        />
        {lengthDays === null ? (
          <BoundaryDateFields dateLabel="End date" offsetLabel="End day" value={end} onChange={changeIndependentEnd} />
        ) : (
          <Stepper
            label="End day"
            value={lengthDays}
            valueText={describeHolidayLength(lengthDays)}
            minimum={0}
            maximum={MAX_HOLIDAY_OFFSET_DAYS - start.offsetDays}
            onChange={changeLength}
          />
        )}
        {issue?.field === 'offsetDays' && <ErrorText message={issue.message} />}
        {suggestedLength !== null && (
          <Button
            variant="secondary"
            label={`Use “${describeHolidayLength(suggestedLength)}”`}
            onPress={() => changeLength(suggestedLength)}
          />
        )}
        <DateTimeBox
          mode="time"
          label="End time"
          placeholder="After that night"
          value={end.time}
          error={issue?.field === 'time' ? issue.message : undefined}
          onChange={(time) => endField.onChange({ ...end, time })}
          onClear={() => endField.onChange({ ...end, time: null })}
        />
      </FormCard>
    </>
  );
}

type BoundaryDateFieldsProps = {
  dateLabel: string;
  offsetLabel: string;
  value: HolidayBoundary;
  onChange(value: HolidayBoundary): void;
};

function BoundaryDateFields({ dateLabel, offsetLabel, value, onChange }: BoundaryDateFieldsProps): ReactElement {
  return (
    <>
      <DateRuleBox label={dateLabel} value={value.dateRule} onChange={(dateRule) => onChange({ ...value, dateRule })} />
      <Stepper
        label={offsetLabel}
        value={value.offsetDays}
        valueText={describeOffset(value.offsetDays)}
        minimum={-MAX_HOLIDAY_OFFSET_DAYS}
        maximum={MAX_HOLIDAY_OFFSET_DAYS}
        onChange={(offsetDays) => onChange({ ...value, offsetDays })}
      />
    </>
  );
}
