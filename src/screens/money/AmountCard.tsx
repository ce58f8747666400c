import type { ReactElement, ReactNode } from 'react';

import { AppText, Column } from '../../components';
import { defineStyles } from '../../context/AppThemeContext';
import { useProfile } from '../../context/ProfileContext';
import { RADIUS, SPACING } from '../../theme';

export type AmountFigure = { label: string; amountMinor: number; currency: string; detail: string };

/** The brand-colored card that heads a money screen. It shows absolute values; `label` gives the direction. */
export function AmountCard({ figures, children }: { figures: AmountFigure[]; children?: ReactNode }): ReactElement {
  const { formatter } = useProfile();
  return (
    <Column gap="lg" style={useStyles().card}>
      {figures.map(({ label, amountMinor, currency, detail }) => {
        const amount = formatter.formatMoney(Math.abs(amountMinor), currency);
        return (
          <Column key={currency} accessible role="group" aria-label={`${label} ${amount}. ${detail}`}>
            <AppText variant="label" color="onFill">
              {label}
            </AppText>
            <AppText variant="amount" color="onFill" maxFontSizeMultiplier={1.3}>
              {amount}
            </AppText>
            <AppText variant="caption" color="onFill">
              {detail}
            </AppText>
          </Column>
        );
      })}
      {children}
    </Column>
  );
}

const useStyles = defineStyles((theme) => ({
  card: { padding: SPACING.xl, borderRadius: RADIUS.hero, backgroundColor: theme.brandFill },
}));
