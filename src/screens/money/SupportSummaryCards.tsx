import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { SUPPORT_FREQUENCY_LABELS } from '../../domain/money';
import { getOrderAmount } from '../../domain/money/supportSchedule';
import type { DisplayContext } from '../../domain/recordDefinition';
import { joinDetails } from '../../domain/text';
import type { SupportAccount } from '../../services/money';
import { AmountCard, type AmountFigure } from './AmountCard';
import { describeNextInstallment, SUPPORT_APPEARANCE } from './moneyAppearance';

function buildSupportFigure({ order, ledger }: SupportAccount, { formatter, names }: DisplayContext): AmountFigure {
  const { currency } = order;
  const { arrearsMinor, dueTodayMinor, creditMinor, paidMinor, dueMinor } = ledger;
  const formatAmount = (amountMinor: number): string => formatter.formatMoney(amountMinor, currency);
  const headline = [
    { label: `${order.payer === 'me' ? 'You are' : `${names.coparent} is`} behind by`, amountMinor: arrearsMinor },
    { label: 'Due today', amountMinor: dueTodayMinor },
    { label: 'Paid ahead', amountMinor: creditMinor },
  ].find(({ amountMinor }) => amountMinor > 0);
  const detail = joinDetails(
    `${formatAmount(paidMinor)} paid of ${formatAmount(dueMinor)} due so far`,
    arrearsMinor > 0 && dueTodayMinor > 0 && `${formatAmount(dueTodayMinor)} is due today`,
  );
  return { label: 'Up to date', amountMinor: 0, ...headline, currency, detail };
}

/** The arrears or credit of an order, and the row that opens its terms. */
export function SupportSummaryCards({ account }: { account: SupportAccount }): ReactElement {
  const { order, ledger } = account;
  const navigation = useNavigation();
  const profile = useProfile();
  const amount = profile.formatter.formatMoney(getOrderAmount(order, profile.today), order.currency);
  return (
    <>
      <AmountCard figures={[buildSupportFigure(account, profile)]} />
      <ListRow
        {...SUPPORT_APPEARANCE}
        title="Support order"
        subtitle={joinDetails(
          `${amount} ${SUPPORT_FREQUENCY_LABELS[order.frequency].toLowerCase()}`,
          describeNextInstallment(ledger, profile),
        )}
        onPress={() => navigation.navigate('SupportOrderDetail', { recordId: order.id })}
      />
    </>
  );
}
