import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Column, Icon, Row, Touchable } from '../../components';
import { defineStyles, useAppTheme } from '../../context/AppThemeContext';
import type { Figure } from '../../domain/figures/figure';
import { capitalizeText } from '../../domain/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';

const CHEVRON_SIZE = 18;

export function FigureSummary({ figure }: { figure: Figure }): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  const { label, value, detail, fraction, tone = 'neutral' } = figure;
  const backgroundColor = tone === 'neutral' ? theme.inputOutline : theme.decoration[tone];
  return (
    <Column fill gap="xs">
      <Row wrap justify="space-between" align="baseline" style={styles.heading}>
        <AppText variant="link">{label}</AppText>
        <AppText variant="cardTitle">{value}</AppText>
      </Row>
      {fraction !== null && (
        <View style={styles.track}>
          <View style={[styles.share, { width: `${fraction * 100}%`, backgroundColor }]} />
        </View>
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {capitalizeText(detail)}
      </AppText>
    </Column>
  );
}

/** Reserves the chevron's width even without `onPress`, so that the share bars of a list have one scale. */
export function FigureRow({ figure, onPress }: { figure: Figure; onPress?(): void }): ReactElement {
  const styles = useStyles();
  const content = (
    <Row gap="sm" accessible={!onPress} style={styles.row}>
      <FigureSummary figure={figure} />
      <View style={styles.chevron}>{onPress && <Icon name="chevron-forward" size={CHEVRON_SIZE} />}</View>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const useStyles = defineStyles((theme) => ({
  row: { minHeight: MIN_TOUCH_SIZE },
  heading: { columnGap: SPACING.md },
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: theme.divider, overflow: 'hidden' },
  share: { height: '100%', borderRadius: RADIUS.full },
  chevron: { minWidth: CHEVRON_SIZE },
}));
