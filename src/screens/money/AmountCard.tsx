import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText, Column, Icon, Row, Touchable, type ButtonAction, type IconName } from '../../components';
import { defineStyles } from '../../context/AppThemeContext';
import { useProfile } from '../../context/ProfileContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_VARIANTS } from '../../theme';

export type AmountFigure = { label: string; amountMinor: number; currency: string; detail: string };

type AmountCardProps = { figures: AmountFigure[]; actions?: (ButtonAction & { icon: IconName })[] };

// The width of a bold Inter digit relative to the font size.
const DIGIT_WIDTH_RATIO = 0.68;

/** The brand-colored card that heads a money screen. It shows absolute values; `label` gives the direction. */
export function AmountCard({ figures, actions }: AmountCardProps): ReactElement {
  const { formatter } = useProfile();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();

  // An amount that wraps is easily misread, so a long one shrinks to fit one line.
  function getFontSize(amount: string): number {
    const lineWidth = width - 2 * (SPACING.lg + SPACING.xl);
    return Math.min(TEXT_VARIANTS.amount.fontSize, lineWidth / (amount.length * DIGIT_WIDTH_RATIO * fontScale));
  }

  return (
    <Column gap="md" style={styles.card}>
      {figures.map(({ label, amountMinor, currency, detail }) => {
        const amount = formatter.formatMoney(Math.abs(amountMinor), currency);
        return (
          <Column key={currency} accessible role="group" aria-label={`${label} ${amount}. ${detail}`}>
            <AppText variant="label" color="onFill">
              {label}
            </AppText>
            <AppText variant="amount" color="onFill" style={{ fontSize: getFontSize(amount) }}>
              {amount}
            </AppText>
            <AppText variant="caption" color="onFill">
              {detail}
            </AppText>
          </Column>
        );
      })}
      {actions && (
        <Row wrap style={styles.actions}>
          {actions.map(({ label, icon, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.action}>
              <Icon name={icon} size={18} color="onFill" />
              <AppText variant="link" color="onFill">
                {label}
              </AppText>
            </Touchable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = defineStyles((theme) => ({
  card: { padding: SPACING.xl, borderRadius: RADIUS.hero, backgroundColor: theme.brandFill },
  actions: { columnGap: SPACING.xxl, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
