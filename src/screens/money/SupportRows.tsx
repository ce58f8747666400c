import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ListRow, QueryContent, type PillProps } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { Formatter } from '../../domain/formatter';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { listSupportSummaries, MONEY_TOPICS, type SupportSummary } from '../../services/money';
import { describeNextInstallment, SUPPORT_APPEARANCE } from './moneyAppearance';

function getSupportPill({ order, totals }: SupportSummary, formatter: Formatter): PillProps {
  const formatAmount = (amountMinor: number): string => formatter.formatMoney(amountMinor, order.currency);
  if (totals.arrearsMinor > 0) return { label: `${formatAmount(totals.arrearsMinor)} behind`, tone: 'caution' };
  if (totals.dueTodayMinor > 0) return { label: `${formatAmount(totals.dueTodayMinor)} due today`, tone: 'info' };
  if (totals.creditMinor > 0) return { label: `${formatAmount(totals.creditMinor)} ahead`, tone: 'positive' };
  return { label: 'Up to date', tone: 'positive' };
}

/** One row for each support order, or a row that adds the first. */
export function SupportRows(): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const { today } = profile;
  const query = useServiceQuery((services) => listSupportSummaries(services, today), {
    key: today,
    topics: MONEY_TOPICS,
  });
  const rowProps = { ...SUPPORT_APPEARANCE, title: 'Child support' };

  function renderSummary(summary: SupportSummary): ReactElement {
    return (
      <ListRow
        key={summary.order.id}
        {...rowProps}
        subtitle={describeNextInstallment(summary.totals, profile)}
        pill={getSupportPill(summary, profile.formatter)}
        onPress={() => navigation.navigate('SupportLedger', { recordId: summary.order.id })}
      />
    );
  }

  return (
    <QueryContent query={query} placeholderCount={1}>
      {(summaries) =>
        summaries.length > 0 ? (
          summaries.map(renderSummary)
        ) : (
          <ListRow
            {...rowProps}
            subtitle="Add an order to track its payments"
            onPress={() => navigation.navigate('SupportOrderForm')}
          />
        )
      }
    </QueryContent>
  );
}
