import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AppState, Button, Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DateTimeInputProps } from '../DateTimeInput';

type Mode = DateTimeInputProps['mode'];

// The picker runs in a fixed zone and carries wall-clock digits only, so the device's zone cannot shift them.
const PICKER_TIME_ZONE = 'UTC';

function convertToPickerDate(mode: Mode, value: string): Date {
  const wallClock = { date: `${value}T12:00`, time: `2000-01-01T${value}`, datetime: value }[mode];
  return new Date(`${wallClock}:00Z`);
}

function convertFromPickerDate(mode: Mode, date: Date): string {
  return date.toISOString().slice(mode === 'time' ? 11 : 0, mode === 'date' ? 10 : 16);
}

export function ExpoDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, value, initialValue, onChange, label, valueText, uses24HourClock, appearance, children } = props;
  const [wheelDate, setWheelDate] = useState<Date | null>(null);
  const androidDialogRef = useRef<'date' | 'time' | null>(null);

  // A native modal is drawn above the lock screen, so it must not outlive the foreground.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      setWheelDate(null);
      // dismiss rejects once the activity has saved its state, and then succeeds on the change back to active.
      if (androidDialogRef.current) DateTimePickerAndroid.dismiss(androidDialogRef.current).catch(() => undefined);
    });
    return () => subscription.remove();
  }, []);

  function confirmDate(date: Date): void {
    setWheelDate(null);
    onChange(convertFromPickerDate(mode, date));
  }

  // Android has no combined dialog: mode "datetime" opens the date dialog and then the time dialog.
  function openAndroidDialog(dialogMode: 'date' | 'time', date: Date): void {
    androidDialogRef.current = dialogMode;
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: date,
      is24Hour: uses24HourClock,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, selectedDate) =>
        mode === 'datetime' && dialogMode === 'date'
          ? openAndroidDialog('time', selectedDate)
          : confirmDate(selectedDate),
    });
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const date = convertToPickerDate(mode, value ?? initialValue);
    if (Platform.OS === 'android') openAndroidDialog(mode === 'time' ? 'time' : 'date', date);
    else setWheelDate(date);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {wheelDate && (
        <Modal transparent animationType="fade" onRequestClose={() => setWheelDate(null)}>
          <View style={[styles.scrim, { backgroundColor: appearance.scrim }]}>
            <View style={[styles.panel, { backgroundColor: appearance.surface }]}>
              <View style={styles.toolbar}>
                <Button title="Cancel" color={appearance.accent} onPress={() => setWheelDate(null)} />
                <Button title="Done" color={appearance.accent} onPress={() => confirmDate(wheelDate)} />
              </View>
              <DateTimePicker
                mode={mode}
                display="spinner"
                value={wheelDate}
                timeZoneName={PICKER_TIME_ZONE}
                themeVariant={appearance.colorScheme}
                onValueChange={(_event, selectedDate) => setWheelDate(selectedDate)}
              />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  scrim: { flex: 1, justifyContent: 'flex-end' },
  panel: { alignItems: 'center', borderTopLeftRadius: 20, borderTopRightRadius: 20, padding: 12, paddingBottom: 40 },
  toolbar: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
});
