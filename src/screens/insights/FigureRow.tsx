import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Column, Icon, Row, Touchable } from '../../components';
import { defineStyles } from '../../context/AppThemeContext';
import type { Figure } from '../../domain/figures/figure';
import { MIN_TOUCH_SIZE, RADIUS, TEXT_VARIANTS } from '../../theme';

const CHEVRON_SIZE = 18;

export function FigureRow({ figure, onPress }: { figure: Figure; onPress?(): void }): ReactElement {
  const styles = useStyles();
  const { label, value, detail, fraction } = figure;
  const content = (
    <Row gap="sm" accessible={!onPress} style={styles.row}>
      <Column fill gap="xs">
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.sentence}>
          <AppText variant="sheetTitle">{value}</AppText> {detail}
        </AppText>
        {fraction !== null && (
          <View style={styles.track}>
            <View style={[styles.share, { width: `${fraction * 100}%` }]} />
          </View>
        )}
      </Column>
      <View style={styles.chevron}>{onPress && <Icon name="chevron-forward" size={CHEVRON_SIZE} />}</View>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const useStyles = defineStyles((theme) => ({
  row: { minHeight: MIN_TOUCH_SIZE },
  // Nested text is clipped to the outer line height on Android.
  sentence: { lineHeight: TEXT_VARIANTS.sheetTitle.lineHeight },
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: theme.divider, overflow: 'hidden' },
  share: { height: '100%', borderRadius: RADIUS.full, backgroundColor: theme.decoration.brand },
  chevron: { minWidth: CHEVRON_SIZE },
}));
