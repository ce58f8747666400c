import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { RADIUS, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type TileContent = { icon: IconName; initials?: never } | { initials: string; icon?: never };

type IconTileProps = TileContent & { tone: Tone; size?: number; radius?: keyof typeof RADIUS };

/** A tinted square or circle that holds an icon or, as an avatar, initials. */
export function IconTile({ icon, initials, tone, size = 44, radius = 'input' }: IconTileProps): ReactElement {
  const backgroundColor = useAppTheme().tones[tone].container;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: RADIUS[radius], backgroundColor }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
      ) : (
        <AppText variant="cardTitle" color={tone} allowFontScaling={false}>
          {initials}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
