import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Image } from 'expo-image';

import { RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { Column } from './Layout';

/** The logo over a title and a tagline, for screens without a header. */
export function BrandHeading({ title = 'Evenkeel', tagline }: { title?: string; tagline: string }): ReactElement {
  return (
    <Column align="center" gap="sm" style={styles.heading}>
      <Image
        source={require('../../assets/icon.png')}
        accessibilityLabel="Evenkeel logo"
        cachePolicy="memory"
        style={styles.logo}
      />
      <AppText role="heading" aria-level={1} variant="display" align="center">
        {title}
      </AppText>
      <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
        {tagline}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.md },
  logo: { width: 88, height: 88, borderRadius: RADIUS.hero, marginBottom: SPACING.sm },
});
