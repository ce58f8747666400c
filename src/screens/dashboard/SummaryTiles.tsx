import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { AppText, Card, IconTile, Row, type IconName } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useProfile } from '../../context/ProfileContext';
import { describeBalance } from '../../domain/money';
import type { Dashboard } from '../../services/dashboard';
import { SPACING } from '../../theme';

export function SummaryTiles({
  unconfirmedDayCount,
  balances,
}: Pick<Dashboard, 'unconfirmedDayCount' | 'balances'>): ReactElement {
  const { navigate } = useNavigation();
  const { formatter, names } = useProfile();
  return (
    <Row wrap gap="md" align="stretch">
      <SummaryTile
        icon="calendar"
        tone="caution"
        label="Days to confirm"
        value={String(unconfirmedDayCount)}
        onPress={() => navigate('CatchUp')}
      />
      {balances
        .filter(({ balanceMinor }, index) => index === 0 || balanceMinor !== 0)
        .map(({ currency, balanceMinor }) => (
          <SummaryTile
            key={currency}
            icon="wallet"
            tone="secondary"
            label={describeBalance(balanceMinor, names)}
            value={formatter.formatMoney(Math.abs(balanceMinor), currency)}
            onPress={() => navigate('Tabs', { screen: 'Money' })}
          />
        ))}
    </Row>
  );
}

type SummaryTileProps = {
  icon: IconName;
  tone: 'caution' | 'secondary';
  label: string;
  value: string;
  onPress(): void;
};

function SummaryTile({ icon, tone, label, value, onPress }: SummaryTileProps): ReactElement {
  return (
    <Card radius="panel" onPress={onPress} style={[styles.tile, { borderTopColor: useAppTheme().decoration[tone] }]}>
      <IconTile icon={icon} tone={tone} size={40} radius="full" />
      <AppText variant="overline" color="onSurfaceVariant" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="display">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two tiles share a line until their content needs more than half of it.
  tile: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', borderTopWidth: 3, paddingRight: SPACING.xs },
  label: { marginTop: SPACING.md, marginBottom: 2 },
});
