import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { PagedList, Screen, StatusMessage } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { EMPTY_EXPENSE_FILTER } from '../../domain/money';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listExpenses, MONEY_TOPICS, type ExpenseCursor, type ExpenseItem } from '../../services/money';
import { useExpenseFilterStore } from '../../stores/expenseFilterStore';
import { BalanceCard } from './BalanceCard';
import { ExpenseFilterBar } from './ExpenseFilterBar';
import { ExpenseRow } from './ExpenseRow';
import { SupportRows } from './SupportRows';

export function MoneyScreen(): ReactElement {
  const navigation = useNavigation();
  const filter = useExpenseFilterStore();
  const query = usePagedQuery<ExpenseItem, ExpenseCursor>((services, page) => listExpenses(services, filter, page), {
    key: [filter, useProfile().today],
    topics: MONEY_TOPICS,
  });
  const openForm = (): void => navigation.navigate('ExpenseForm');
  const isFiltered = Object.values(filter).some(Boolean);

  const header = (
    <>
      <BalanceCard />
      <SupportRows />
      {(isFiltered || query.data?.length !== 0) && <ExpenseFilterBar />}
    </>
  );
  const emptyContent = isFiltered ? (
    <StatusMessage
      icon="search-outline"
      title="No matching expenses"
      message="Try another status or category."
      action={{ label: 'Clear filters', onPress: () => useExpenseFilterStore.setState(EMPTY_EXPENSE_FILTER) }}
    />
  ) : (
    <StatusMessage
      icon="receipt-outline"
      title="No expenses yet"
      message="Add what either of you spends on the children to see who owes what."
      action={{ label: 'Add first expense', onPress: openForm }}
    />
  );

  return (
    <Screen title="Money" action={{ label: 'New expense', icon: 'add', onPress: openForm }} scrollable={false}>
      <PagedList
        query={query}
        header={header}
        getItemKey={(item) => item.expense.id}
        renderItem={(item) => <ExpenseRow item={item} />}
        emptyContent={emptyContent}
      />
    </Screen>
  );
}
