import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  ChipGroup,
  FieldFrame,
  Icon,
  listChoices,
  Sheet,
  Touchable,
  useInputStyles,
} from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { describeDateRule, getMaxMonthDay, type DateRule } from '../../../domain/schedule/dateRule';
import { capitalizeText } from '../../../domain/text';
import { SPACING } from '../../../theme';
import { MonthDayGrid, MonthGrid, OrdinalGrid, WeekdayGrid } from '../inputs/DatePartGrids';

const KIND_CHOICES = listChoices({ monthDay: 'Fixed date', nthWeekday: 'By weekday', easter: 'Easter' });

type DateRuleInputProps = { value: DateRule; onChange(rule: DateRule): void };

function createDateRule(kind: DateRule['kind'], month: number): DateRule {
  if (kind === 'easter') return { kind };
  return kind === 'monthDay' ? { kind, month, day: 1 } : { kind, month, weekday: 1, ordinal: 1 };
}

/** Shows a yearly date, and opens a sheet to change it. */
export function DateRuleBox({ label, value, onChange }: DateRuleInputProps & { label: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = capitalizeText(describeDateRule(value, useProfile().formatter));
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <FieldFrame label={label}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsSheetOpen(true)}
        style={[useInputStyles().box, styles.box]}
      >
        <AppText variant="bodyMedium">{valueText}</AppText>
        <Icon name="calendar-outline" />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={label} onClose={closeSheet}>
          <ChipGroup
            label="Kind of date"
            choices={KIND_CHOICES}
            value={value.kind}
            onChange={(kind) =>
              kind !== value.kind && onChange(createDateRule(kind, 'month' in value ? value.month : 1))
            }
          />
          <DateRuleParts value={value} onChange={onChange} />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

function DateRuleParts({ value, onChange }: DateRuleInputProps): ReactElement {
  if (value.kind === 'easter') {
    return (
      <AppText variant="supporting" color="onSurfaceVariant">
        Easter Sunday, as the Western churches date it.
      </AppText>
    );
  }
  if (value.kind === 'nthWeekday') {
    return (
      <>
        <OrdinalGrid label="Which one" value={value.ordinal} onSelect={(ordinal) => onChange({ ...value, ordinal })} />
        <WeekdayGrid label="Weekday" value={value.weekday} onSelect={(weekday) => onChange({ ...value, weekday })} />
        <MonthGrid label="Month" value={value.month} onSelect={(month) => onChange({ ...value, month })} />
      </>
    );
  }
  return (
    <>
      <MonthGrid
        label="Month"
        value={value.month}
        onSelect={(month) => onChange({ ...value, month, day: Math.min(value.day, getMaxMonthDay(month)) })}
      />
      <MonthDayGrid label="Day" month={value.month} value={value.day} onSelect={(day) => onChange({ ...value, day })} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
});
