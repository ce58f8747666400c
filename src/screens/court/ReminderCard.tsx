import type { ReactElement } from 'react';

import { useWatch, type Control } from 'react-hook-form';

import {
  AppText,
  ChipGroup,
  Column,
  FieldFrame,
  FormCard,
  Icon,
  Notice,
  PickerBox,
  Row,
  useBoundField,
} from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { formatReminderOffset, type CourtEventFields } from '../../domain/court/courtEvent';
import {
  ADDITIONAL_REMINDER_OFFSETS_MIN,
  calculateTriggerEpochMs,
  PRIMARY_REMINDER_OFFSETS_MIN,
} from '../../domain/court/reminders';
import { convertEpochToInstant, type Instant } from '../../domain/dates';

const NO_OFFSET = 0;

const PRIMARY_CHOICES = PRIMARY_REMINDER_OFFSETS_MIN.map((value) => ({ value, label: formatReminderOffset(value) }));

const ADDITIONAL_CHOICES = [
  { value: NO_OFFSET, label: 'None' },
  ...ADDITIONAL_REMINDER_OFFSETS_MIN.map((value) => ({ value, label: `${formatReminderOffset(value)} before` })),
];

/** Edits `reminderOffsetsMin`: any of the primary offsets, and at most one additional offset. */
export function ReminderCard({ control }: { control: Control<CourtEventFields> }): ReactElement {
  const { openExactAlarmSettings } = useServices().notificationScheduler;
  const startsAt = useWatch({ control, name: 'startsAt' });
  const {
    value: offsets,
    onChange,
    frameProps,
  } = useBoundField<number[], CourtEventFields>({
    control,
    name: 'reminderOffsetsMin',
    label: 'Remind me before',
  });
  const additionalOffset = offsets.find((offset) => ADDITIONAL_REMINDER_OFFSETS_MIN.includes(offset)) ?? NO_OFFSET;

  function replaceAdditionalOffset(nextOffset: number): void {
    const otherOffsets = offsets.filter((offset) => offset !== additionalOffset);
    onChange(nextOffset === NO_OFFSET ? otherOffsets : [...otherOffsets, nextOffset]);
  }

  return (
    <FormCard>
      <FieldFrame {...frameProps} hint="A reminder shows only the date and time, never what it’s for.">
        <ChipGroup multiple label={frameProps.label} choices={PRIMARY_CHOICES} value={offsets} onChange={onChange} />
      </FieldFrame>
      <PickerBox
        label="Extra reminder"
        choices={ADDITIONAL_CHOICES}
        value={additionalOffset}
        onChange={replaceAdditionalOffset}
      />
      {offsets.length > 0 && (
        <Column gap="sm" aria-live="polite">
          {[...offsets]
            .sort((first, second) => second - first)
            .map((offsetMin) => (
              <TriggerTimeRow key={offsetMin} startsAt={startsAt} offsetMin={offsetMin} />
            ))}
        </Column>
      )}
      {offsets.length > 0 && openExactAlarmSettings && (
        <Notice
          icon="alarm"
          message="Android can deliver reminders late unless “Alarms & reminders” is allowed for Evenkeel."
          action={{ label: 'Check the setting', onPress: openExactAlarmSettings }}
        />
      )}
    </FormCard>
  );
}

function TriggerTimeRow({ startsAt, offsetMin }: { startsAt: Instant; offsetMin: number }): ReactElement {
  const { clock } = useServices();
  const { formatter, today } = useProfile();
  const triggerEpochMs = calculateTriggerEpochMs(startsAt, offsetMin);
  const hasElapsed = triggerEpochMs <= clock.getEpochMs();
  const color = hasElapsed ? 'caution' : 'brand';
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={hasElapsed ? 'notifications-off' : 'notifications'} size={17} color={color} />
      <AppText variant="caption" color={color}>
        {hasElapsed
          ? `${formatReminderOffset(offsetMin)} before has already passed`
          : formatter.formatListInstant(convertEpochToInstant(triggerEpochMs, clock.getTimeZone()), today)}
      </AppText>
    </Row>
  );
}
