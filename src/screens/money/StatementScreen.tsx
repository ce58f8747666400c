import { useMemo, useState, type ReactElement } from 'react';

import { ChipGroup, PagedList, Screen, StatusMessage } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { createEmptyBalance } from '../../domain/money';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routeTypes';
import { getBalanceSummary, getStatement, MONEY_TOPICS } from '../../services/money';
import { AmountCard } from './AmountCard';
import { buildBalanceFigure } from './BalanceCard';
import { StatementRow } from './StatementRow';

export function StatementScreen({ navigation }: ScreenProps<'Statement'>): ReactElement {
  const profile = useProfile();
  const [selectedCurrency, setSelectedCurrency] = useState(profile.settings.currency);
  const query = useServiceQuery((services) => Promise.all([getStatement(services), getBalanceSummary(services)]), {
    topics: MONEY_TOPICS,
  });
  const [statements = [], balances = []] = query.data ?? [];
  const statement = statements.find(({ currency }) => currency === selectedCurrency) ?? statements[0];
  const lines = useMemo(() => [...(statement?.lines ?? [])].reverse(), [statement]);
  const balance =
    statement &&
    (balances.find(({ currency }) => currency === statement.currency) ?? createEmptyBalance(statement.currency));

  const header = balance && (
    <>
      {statements.length > 1 && (
        <ChipGroup
          label="Currency"
          choices={statements.map(({ currency }) => ({ value: currency, label: currency }))}
          value={balance.currency}
          onChange={setSelectedCurrency}
        />
      )}
      <AmountCard figures={[buildBalanceFigure(balance, profile)]} />
    </>
  );
  return (
    <Screen title="Statement" scrollable={false}>
      <PagedList
        query={{ ...query, data: query.data && lines }}
        header={header}
        getItemKey={({ kind, expense, payment }) => `${kind} ${(payment ?? expense).id}`}
        renderItem={(line) => <StatementRow line={line} />}
        emptyContent={
          <StatusMessage
            icon="list-outline"
            title="Nothing to show yet"
            message="Every expense and payment appears here, with the balance after it."
            action={{ label: 'Add first expense', onPress: () => navigation.navigate('ExpenseForm') }}
          />
        }
      />
    </Screen>
  );
}
