import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { defineStyles, useAppTheme } from '../context/AppThemeContext';
import { getForegroundColor, TEXT_VARIANTS, type ForegroundColor, type TextVariant } from '../theme';

type AppTextProps = TextProps & { variant?: TextVariant; color?: ForegroundColor; align?: TextStyle['textAlign'] };

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useStyles();
  const appearance = { color: getForegroundColor(useAppTheme(), color), textAlign: align };
  return <Text {...textProps} style={[styles.base, styles[variant], appearance, style]} />;
}

const useStyles = defineStyles(() => ({ base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' }, ...TEXT_VARIANTS }));
