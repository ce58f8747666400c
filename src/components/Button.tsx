import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles, useAppTheme } from '../context/AppThemeContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { getForegroundColor, MIN_TOUCH_SIZE, RADIUS, SPACING, type ForegroundColor, type TextVariant } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  save: { color: 'onFill', textVariant: 'sectionTitle' },
  primary: { color: 'onFill', textVariant: 'rowTitle' },
  secondary: { color: 'onSurface', textVariant: 'rowTitle' },
  compact: { color: 'onSurface', textVariant: 'label' },
  destructive: { color: 'onFill', textVariant: 'rowTitle' },
  link: { color: 'brand', textVariant: 'link' },
  destructiveLink: { color: 'critical', textVariant: 'rowTitle' },
} satisfies Record<string, { color: ForegroundColor; textVariant: TextVariant }>;

export type ButtonAction = { label: string; onPress(): unknown };

type ButtonProps = ButtonAction & {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers when it is ambiguous. Must start with `label`. */
  accessibilityLabel?: string;
  disabled?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  disabled,
  maxFontScale,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  const { runAction, isPending } = useAsyncAction(onPress);
  const { color, textVariant } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={runAction}
      style={[styles.base, styles[variant], style]}
    >
      {icon &&
        (isPending ? (
          <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />
        ) : (
          <Icon name={icon} color={color} />
        ))}
      <AppText variant={textVariant} color={color} align="center" maxFontSizeMultiplier={maxFontScale}>
        {label}
      </AppText>
    </Touchable>
  );
}

type IconButtonProps = ButtonAction & { icon: IconName; color?: ForegroundColor; size?: number; disabled?: boolean };

/** `label` is read by screen readers only. */
export function IconButton({
  label,
  onPress,
  icon,
  color = 'brand',
  size = 24,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={useStyles().base}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = defineStyles((theme) => {
  const filled = {
    minHeight: 50,
    borderRadius: RADIUS.row,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  };
  const outlined = { borderWidth: 1, borderColor: theme.outline, backgroundColor: theme.surface };
  return {
    base: {
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
    },
    save: { ...filled, minHeight: 54, borderRadius: RADIUS.panel, backgroundColor: theme.brandFill },
    primary: { ...filled, backgroundColor: theme.brandFill },
    secondary: { ...filled, ...outlined },
    compact: { ...outlined, borderRadius: RADIUS.input, paddingHorizontal: SPACING.sm },
    destructive: { ...filled, backgroundColor: theme.criticalFill },
    link: { gap: SPACING.xs },
    destructiveLink: { gap: SPACING.xs },
  };
});
