import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useAsyncAction } from '../hooks/useAsyncAction';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & { onPress(): unknown; style?: StyleProp<ViewStyle> };

/** The base of every tappable element. An async `onPress` cannot overlap itself, and its rejection shows a toast. */
export function Touchable({
  onPress,
  style,
  role = 'button',
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { runAction } = useAsyncAction(onPress);
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={() => runAction()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
