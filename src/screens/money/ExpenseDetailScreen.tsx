import type { ReactElement } from 'react';

import { QueryContent, RecordDetailScreen, RecordLoader } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { expenseDefinition } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routeTypes';
import { getExpenseItem, MONEY_TOPICS } from '../../services/money';
import { describePayer, getExpenseAppearance, listExpensePills } from './moneyAppearance';
import { RepaymentCard } from './RepaymentCard';
import { useCascadeDeletion } from './useCascadeDeletion';

export function ExpenseDetailScreen({ route, navigation }: ScreenProps<'ExpenseDetail'>): ReactElement {
  const { recordId } = route.params;
  const profile = useProfile();
  const { formatter, names } = profile;
  const deletion = useCascadeDeletion('expense', recordId);
  const itemQuery = useServiceQuery((services) => getExpenseItem(services, recordId), {
    key: [recordId, profile.today],
    topics: MONEY_TOPICS,
  });

  return (
    <RecordLoader entityType="expense" recordId={recordId}>
      {(detail) => {
        const { record: expense } = detail;
        const header = {
          ...getExpenseAppearance(expense),
          title: expenseDefinition.getTitle(expense),
          subtitle: joinDetails(
            `${describePayer(expense.paidBy, names)} ${formatter.formatMoney(expense.amountMinor, expense.currency)}`,
            formatter.formatDate(expense.date),
          ),
          pill: itemQuery.data && listExpensePills(itemQuery.data, profile)[0],
        };
        return (
          <RecordDetailScreen
            entityType="expense"
            detail={detail}
            header={header}
            onEdit={() => navigation.navigate('ExpenseForm', { recordId })}
            deletion={{ ...deletion, noun: 'expense' }}
          >
            <QueryContent query={itemQuery} placeholderCount={1}>
              {(item) => item && <RepaymentCard item={item} />}
            </QueryContent>
          </RecordDetailScreen>
        );
      }}
    </RecordLoader>
  );
}
