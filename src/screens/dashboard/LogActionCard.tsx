import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Column, Icon, Touchable } from '../../components';
import { defineStyles } from '../../context/AppThemeContext';
import { RADIUS, SPACING } from '../../theme';

export function LogActionCard({ title, onPress }: { title: string; onPress(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={styles.circle}>
        <Icon name="add" size={28} color="brandFill" />
      </View>
      <Column fill>
        <AppText variant="sectionTitle" color="onFill">
          {title}
        </AppText>
        <AppText variant="caption" color="onFill">
          A few taps, while it’s fresh
        </AppText>
      </Column>
      <Icon name="chevron-forward" color="onFill" />
    </Touchable>
  );
}

const useStyles = defineStyles((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 18,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.hero,
    backgroundColor: theme.brandFill,
  },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: theme.onFill,
  },
}));
