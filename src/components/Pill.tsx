import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { RADIUS, SPACING, type Tone } from '../theme';
import { AppText } from './AppText';

export type PillProps = { label: string; tone: Tone };

export function Pill({ label, tone }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: useAppTheme().tones[tone].container }]}>
      <AppText variant="small" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: '100%',
    borderRadius: RADIUS.input,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
