import type { ReactElement } from 'react';

import { selectionAsync } from 'expo-haptics';

import { defineStyles } from '../../context/AppThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import type { ButtonAction } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

/** Ignores failure, because haptic feedback is unavailable on some devices. */
export function playSelectionHaptic(): void {
  selectionAsync().catch(() => undefined);
}

type ChipProps = ButtonAction & { role?: 'button' | 'radio' | 'checkbox'; isSelected?: boolean; icon?: IconName };

export function Chip({ label, onPress, role = 'button', isSelected = false, icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'onSurface';
  const iconName = icon ?? (isSelected ? 'checkmark' : null);

  function handlePress(): unknown {
    playSelectionHaptic();
    return onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      <AppText variant="supporting" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((theme) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
  selected: { borderColor: theme.tones.brand.foreground, backgroundColor: theme.tones.brand.container },
}));
