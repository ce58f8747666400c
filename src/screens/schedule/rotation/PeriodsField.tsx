import { useState, type ReactElement } from 'react';

import { Chip, Column, ErrorText, FieldFrame, ListRow, Row, useBoundField } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { getOtherParent } from '../../../domain/people';
import type { RecurringPeriod, Rotation } from '../../../domain/schedule';
import {
  buildMidweekVisit,
  buildMonthlyWeekends,
  type TemplateOptions,
} from '../../../domain/schedule/patternTemplates';
import {
  describePeriodTimes,
  describeRecurrence,
  recurringPeriodSchema,
} from '../../../domain/schedule/recurringPeriod';
import { joinDetails } from '../../../domain/text';
import type { RecordForm } from '../../../hooks/useRecordForm';
import { getParentTile } from '../scheduleAppearance';
import { PeriodSheet } from './PeriodSheet';

export function PeriodsField({ form }: { form: RecordForm<Rotation> }): ReactElement {
  const { formatter, names } = useProfile();
  const {
    value: periods,
    onChange,
    frameProps,
  } = useBoundField<RecurringPeriod[], Rotation>({
    control: form.control,
    name: 'periods',
    label: 'Weekends and visits',
  });
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedPeriod = periods[editedIndex];

  function addPeriod(buildPeriod: (options: TemplateOptions) => RecurringPeriod): void {
    const { assignments, anchorDate, exchangeTime } = form.getValues();
    onChange([
      ...periods,
      buildPeriod({ parent: getOtherParent(assignments[0] ?? 'me'), startDate: anchorDate, exchangeTime }),
    ]);
    setEditedIndex(periods.length);
  }

  function removeEditedPeriod(): void {
    onChange(periods.filter((_, index) => index !== editedIndex));
    setEditedIndex(-1);
  }

  return (
    <FieldFrame
      {...frameProps}
      hint={
        periods.length > 1 ? 'Where two overlap, the lower one applies.' : 'Optional. These apply on top of the cycle.'
      }
    >
      {periods.map((period, index) => {
        const issue = recurringPeriodSchema.safeParse(period).error?.issues[0];
        return (
          <Column key={index} gap="xs">
            <ListRow
              {...getParentTile(period.parent, names)}
              title={describeRecurrence(period, formatter)}
              subtitle={joinDetails(names[period.parent], describePeriodTimes(period, formatter))}
              onPress={() => setEditedIndex(index)}
            />
            {issue && <ErrorText message={issue.message} />}
          </Column>
        );
      })}
      <Row gap="sm" wrap>
        <Chip icon="add" label="Add weekends" onPress={() => addPeriod(buildMonthlyWeekends)} />
        <Chip icon="add" label="Add a visit" onPress={() => addPeriod(buildMidweekVisit)} />
      </Row>
      {editedPeriod && (
        <PeriodSheet
          period={editedPeriod}
          onChange={(changed) => onChange(periods.map((period, index) => (index === editedIndex ? changed : period)))}
          onRemove={removeEditedPeriod}
          onClose={() => setEditedIndex(-1)}
        />
      )}
    </FieldFrame>
  );
}
