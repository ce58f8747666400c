import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { AppState, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Picker } from '@react-native-picker/picker';

import { defineStyles } from '../../context/AppThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import type { Choice } from './ChipGroup';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useInputStyles } from './useInputStyles';

type PickerBoxProps<Value> = FieldFrameProps & {
  choices: readonly Choice<Value>[];
  value: Value;
  /** On iOS it is called each time the wheel comes to rest. */
  onChange(value: Value): void;
};

/** Shows the selected choice and opens the platform's picker: a wheel below the box on iOS, a list elsewhere. */
export function PickerBox<Value extends string | number>({
  choices,
  value,
  onChange,
  ...frameProps
}: PickerBoxProps<Value>): ReactElement {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isActive, setIsActive] = useState(false);
  const [pickerKey, setPickerKey] = useState(0);
  const { label, error } = frameProps;
  const valueLabel = choices.find((choice) => choice.value === value)?.label ?? '';
  const isWheel = Platform.OS === 'ios';
  const items = useMemo(() => choices.map((choice) => <Picker.Item key={choice.value} {...choice} />), [choices]);

  // Android's list is a native dialog, which would be drawn above the lock screen. Remounting the Picker dismisses it.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      setIsActive(false);
      setPickerKey((key) => key + 1);
    });
    return () => subscription.remove();
  }, []);

  // The index preserves the type of a numeric value, which some platforms report as a string.
  function selectIndex(index: number): void {
    const choice = choices[index];
    if (choice) onChange(choice.value);
  }

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsActive(!isActive);
  }

  const box = (
    <Row
      aria-hidden
      justify="space-between"
      gap="sm"
      style={[inputStyles.box, isActive && styles.activeBox, Boolean(error) && inputStyles.invalidBox]}
    >
      <AppText variant="bodyMedium">{valueLabel}</AppText>
      <Icon name={isWheel && isActive ? 'chevron-up' : 'chevron-down'} />
    </Row>
  );

  return (
    <FieldFrame {...frameProps}>
      <View>
        {isWheel ? (
          <Touchable aria-label={`${label}, ${valueLabel}`} aria-expanded={isActive} onPress={toggleWheel}>
            {box}
          </Touchable>
        ) : (
          box
        )}
        {(!isWheel || isActive) && (
          <Picker
            key={pickerKey}
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value}
            onValueChange={(_value, index) => selectIndex(index)}
            onFocus={() => setIsActive(true)}
            onBlur={() => setIsActive(false)}
            itemStyle={inputStyles.text}
            style={!isWheel && styles.overlay}
          >
            {items}
          </Picker>
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = defineStyles((theme) => ({
  activeBox: { borderColor: theme.tones.brand.foreground },
  // The native control lies invisibly over the box and receives its taps. TalkBack skips a view with opacity 0.
  overlay: { ...StyleSheet.absoluteFill, width: '100%', height: '100%', opacity: Platform.OS === 'android' ? 0.01 : 0 },
}));
