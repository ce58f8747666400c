import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWatch } from 'react-hook-form';

import { ChipGroup, Column, DateTimeField, FieldFrame, useBoundField } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { getWeekday } from '../../../domain/dates';
import { abbreviateParentNames, getOtherParent, type Parent } from '../../../domain/people';
import { formatWeekday } from '../../../domain/schedule/dateRule';
import { MAX_CYCLE_DAYS, resizeAssignments, type Rotation } from '../../../domain/schedule/rotation';
import { formatCount } from '../../../domain/text';
import type { RecordForm } from '../../../hooks/useRecordForm';
import { PARENT_TONES } from '../../../theme';
import { WeekGrid } from '../calendar/WeekGrid';
import { Stepper } from '../inputs/Stepper';
import { CycleDayButton } from './CycleDayButton';

const LENGTH_CHOICES = [1, 2, 4].map((weekCount) => ({ value: weekCount * 7, label: formatCount(weekCount, 'week') }));

/** RecordForm is invariant in its values, so the form of a pattern or an override must be narrowed explicitly. */
export function narrowToRotationForm<Values extends Rotation>(form: RecordForm<Values>): RecordForm<Rotation> {
  return form as unknown as RecordForm<Rotation>;
}

/** The cycle's length, its anchor date, and one button per day. */
export function CycleFields({ form }: { form: RecordForm<Rotation> }): ReactElement {
  const { control, getValues, setValue } = form;
  const { formatter, names } = useProfile();
  const initials = abbreviateParentNames(names);
  const firstWeekday = getWeekday(useWatch({ control, name: 'anchorDate' }));
  const {
    value: assignments,
    onChange,
    frameProps,
  } = useBoundField<Parent[], Rotation>({
    control,
    name: 'assignments',
    label: 'Who has each night?',
    hint: 'Tap a day to switch it to the other parent.',
  });

  function changeLength(cycleDays: number): void {
    setValue('cycleDays', cycleDays);
    onChange(resizeAssignments(assignments, cycleDays));
  }

  function toggleDay(dayIndex: number): void {
    // getValues includes a tap that has not been rendered yet.
    onChange(getValues('assignments').map((parent, index) => (index === dayIndex ? getOtherParent(parent) : parent)));
  }

  function renderDay(index: number): ReactElement | null {
    const parent = assignments[index];
    if (!parent) return null;
    return (
      <CycleDayButton
        label={`Day ${index + 1}, ${formatWeekday((firstWeekday + index) % 7, formatter)}: ${names[parent]}`}
        dayNumber={index + 1}
        initials={initials[parent]}
        tone={PARENT_TONES[parent]}
        onToggle={() => toggleDay(index)}
      />
    );
  }

  return (
    <>
      <Column gap="sm">
        <Stepper
          label="Cycle length"
          value={assignments.length}
          valueText={formatCount(assignments.length, 'day')}
          minimum={1}
          maximum={MAX_CYCLE_DAYS}
          onChange={changeLength}
        />
        <ChipGroup
          label="Common cycle lengths"
          choices={LENGTH_CHOICES}
          value={assignments.length}
          onChange={changeLength}
        />
      </Column>
      <DateTimeField control={control} name="anchorDate" mode="date" label="Day 1 of the cycle" />
      <FieldFrame {...frameProps}>
        <View style={styles.grid}>
          <WeekGrid
            firstWeekday={assignments.length % 7 === 0 ? firstWeekday : null}
            cellCount={assignments.length}
            renderCell={renderDay}
          />
        </View>
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({ grid: { marginHorizontal: -1.5 } });
