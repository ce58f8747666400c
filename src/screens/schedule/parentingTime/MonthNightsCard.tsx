import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { AppText, Card, Column, Icon, Row } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { sumCounts, sumParentingTime, type ParentCounts } from '../../../domain/schedule';
import { formatCount } from '../../../domain/text';
import { SPACING } from '../../../theme';
import type { CalendarMonth } from '../calendar/MonthCalendar';
import { ShareBar } from './ShareBar';

/** Compares planned and actual nights on the month's confirmed days. Without any, it shows the month's plan. */
export function MonthNightsCard({ month }: { month: CalendarMonth }): ReactElement | null {
  const navigation = useNavigation();
  const { formatter, today } = useProfile();
  const { plannedOvernights, confirmedPlannedOvernights, actualOvernights } = sumParentingTime(month.days, today);
  const confirmedCount = sumCounts(actualOvernights);
  if (sumCounts(plannedOvernights) === 0) return null;
  return (
    <Card gap="sm" onPress={() => navigation.navigate('ParentingTime')}>
      <Row gap="sm">
        <Column fill>
          <AppText variant="rowTitle">Your nights in {formatter.formatDate(month.startDate, 'month')}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {confirmedCount > 0 ? `On ${formatCount(confirmedCount, 'confirmed day')}` : 'No days confirmed yet'}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
      <NightsRow label="Planned" counts={confirmedCount > 0 ? confirmedPlannedOvernights : plannedOvernights} />
      {confirmedCount > 0 && <NightsRow label="Actual" counts={actualOvernights} />}
    </Card>
  );
}

function NightsRow({ label, counts }: { label: string; counts: ParentCounts }): ReactElement {
  return (
    <Row wrap style={styles.row}>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {label}
      </AppText>
      <View style={styles.bar}>
        <ShareBar counts={counts} />
      </View>
      <AppText variant="captionStrong" align="right" style={styles.text}>
        {counts.me} of {sumCounts(counts)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.sm },
  text: { minWidth: 56 },
  bar: { flexGrow: 1, minWidth: 100 },
});
