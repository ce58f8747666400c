import type { ComponentProps, ReactElement } from 'react';

import Ionicons from '@expo/vector-icons/Ionicons';

import { useAppTheme } from '../context/AppThemeContext';
import { getForegroundColor, type ForegroundColor } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = { name: IconName; size?: number; color?: ForegroundColor };

/** Decorative: hidden from screen readers. */
export function Icon({ name, size = 20, color = 'onSurfaceVariant' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(useAppTheme(), color)} />;
}
