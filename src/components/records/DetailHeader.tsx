import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Pill, type PillProps } from '../Pill';

export type DetailHeaderProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  pill?: PillProps | null;
};

export function DetailHeader({ icon, tone, title, subtitle, pill }: DetailHeaderProps): ReactElement {
  return (
    <Card gap="xs" style={styles.card}>
      <IconTile icon={icon} tone={tone} size={72} radius="hero" />
      <AppText
        role="heading"
        aria-level={2}
        variant="detailTitle"
        align="center"
        numberOfLines={4}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="supporting" color="onSurfaceVariant" align="center" style={styles.subtitle}>
        {subtitle}
      </AppText>
      {pill && <Pill {...pill} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xxl },
  title: { marginTop: SPACING.sm },
  subtitle: { marginBottom: SPACING.xs },
});
