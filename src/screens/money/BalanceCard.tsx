import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { QueryContent } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { describeBalance, type CurrencyBalance } from '../../domain/money';
import type { DisplayContext } from '../../domain/recordDefinition';
import { formatCount, joinDetails } from '../../domain/text';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { getBalanceSummary, MONEY_TOPICS } from '../../services/money';
import { AmountCard, type AmountFigure } from './AmountCard';

export function buildBalanceFigure(balance: CurrencyBalance, { formatter, names }: DisplayContext): AmountFigure {
  const { currency, balanceMinor, openCount, disputedMinor } = balance;
  return {
    currency,
    label: describeBalance(balanceMinor, names),
    amountMinor: balanceMinor,
    detail: joinDetails(
      openCount === 0 ? 'No open expenses' : formatCount(openCount, 'open expense'),
      disputedMinor > 0 && `${formatter.formatMoney(disputedMinor, currency)} disputed, not counted`,
    ),
  };
}

export function BalanceCard(): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const query = useServiceQuery(getBalanceSummary, { topics: MONEY_TOPICS });
  const statementAction = {
    label: 'Statement',
    icon: 'list',
    onPress: () => navigation.navigate('Statement'),
  } as const;
  const transferAction = {
    label: 'Record payment',
    icon: 'add-circle-outline',
    onPress: () => navigation.navigate('TransferForm'),
  } as const;
  return (
    <QueryContent query={query} placeholderCount={2}>
      {(balances) => (
        <AmountCard
          figures={balances.map((balance) => buildBalanceFigure(balance, profile))}
          actions={
            balances.some(({ openCount }) => openCount > 0) ? [statementAction, transferAction] : [statementAction]
          }
        />
      )}
    </QueryContent>
  );
}
