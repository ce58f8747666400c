import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../context/AppThemeContext';
import { RADIUS } from '../theme';
import { AppText } from './AppText';
import { Column } from './Layout';

/** `fraction` is 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <AppText variant="label">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.indicator, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = defineStyles((theme) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: theme.divider },
  indicator: { height: '100%', borderRadius: RADIUS.full, backgroundColor: theme.decoration.brand },
}));
