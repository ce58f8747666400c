import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../../context/AppThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

type ToggleProps = { label: string; value: boolean; onChange(value: boolean): unknown; disabled?: boolean };

/** A switch. `children` precede it inside the same touch target. `label` is read by screen readers only. */
export function Toggle({
  label,
  value,
  onChange,
  disabled,
  children,
}: ToggleProps & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {children}
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

/** A Toggle with a visible label and hint. */
export function ToggleRow({ hint, ...toggleProps }: ToggleProps & { hint?: string }): ReactElement {
  return (
    <Toggle {...toggleProps}>
      <Column fill>
        <AppText variant="label">{toggleProps.label}</AppText>
        {hint && (
          <AppText variant="caption" color="onSurfaceVariant">
            {hint}
          </AppText>
        )}
      </Column>
    </Toggle>
  );
}

const useStyles = defineStyles((theme) => ({
  target: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: { width: 50, padding: 3, borderRadius: RADIUS.full, backgroundColor: theme.inputOutline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: theme.brandFill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full, backgroundColor: theme.onFill },
}));
