import type { ReactElement } from 'react';

import { useAppTheme } from '../../context/AppThemeContext';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { getCurrentInstant } from '../../platform/Clock';
import type { DateTimeInputProps } from '../../platform/DateTimeInput';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useInputStyles } from './useInputStyles';

type DateTimeBoxProps = FieldFrameProps &
  Pick<DateTimeInputProps, 'mode' | 'value' | 'onChange'> & {
    /** Shown while `value` is null. */
    placeholder?: string;
    /** Adds a clear button. */
    onClear?(): void;
  };

/** Shows a wall-clock date, time or both, and opens the platform's picker. */
export function DateTimeBox({
  mode,
  value,
  onChange,
  placeholder = 'Choose',
  onClear,
  ...frameProps
}: DateTimeBoxProps): ReactElement {
  const { DateTimeInput, clock } = useServices();
  const { formatter, today, localePreferences } = useProfile();
  const { colorScheme, surface, scrim, tones } = useAppTheme();
  const styles = useInputStyles();
  const { label, error } = frameProps;

  const parts = value?.split('T').map((part) => {
    if (part.includes(':')) return formatter.formatTime(part);
    return part === today ? 'Today' : formatter.formatDate(part, 'weekdayMedium');
  });
  const valueText = parts?.join(', ') ?? placeholder;
  const initialValue = { date: today, time: '18:00', datetime: getCurrentInstant(clock).slice(0, 16) }[mode];

  return (
    <FieldFrame {...frameProps}>
      <Row>
        <Column fill>
          <DateTimeInput
            mode={mode}
            value={value}
            initialValue={initialValue}
            onChange={onChange}
            label={label}
            valueText={valueText}
            uses24HourClock={localePreferences.uses24HourClock}
            appearance={{ colorScheme, surface, scrim, accent: tones.brand.foreground }}
          >
            <Row justify="space-between" gap="sm" style={[styles.box, Boolean(error) && styles.invalidBox]}>
              <AppText variant="bodyMedium" color={value === null ? 'onSurfaceVariant' : 'onSurface'}>
                {valueText}
              </AppText>
              <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
            </Row>
          </DateTimeInput>
        </Column>
        {onClear && value !== null && (
          <IconButton label={`Clear ${label}`} icon="close-circle" color="onSurfaceVariant" onPress={onClear} />
        )}
      </Row>
    </FieldFrame>
  );
}
