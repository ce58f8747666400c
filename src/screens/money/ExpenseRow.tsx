import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Button, Pill, Row } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { expenseDefinition } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import type { ExpenseItem } from '../../services/money';
import { SPACING } from '../../theme';
import { AmountRow } from './AmountRow';
import { describePayer, formatShortDate, getExpenseAppearance, listExpensePills } from './moneyAppearance';
import { useExpenseActions } from './useExpenseActions';

export function ExpenseRow({ item }: { item: ExpenseItem }): ReactElement {
  const { expense, isNextInstanceDue } = item;
  const navigation = useNavigation();
  const profile = useProfile();
  const { markPaidAction, addNextAction } = useExpenseActions(expense);
  const title = expenseDefinition.getTitle(expense);
  const date = formatShortDate(expense.date, profile);
  const split = expense.mySharePct === 50 ? '50%' : `Your share ${expense.mySharePct}%`;
  const actions = isNextInstanceDue ? [markPaidAction, addNextAction] : [markPaidAction];

  const footer = (
    <>
      <Row wrap gap="xs" style={styles.pills}>
        {listExpensePills(item, profile).map((pill) => (
          <Pill key={pill.tone} {...pill} />
        ))}
      </Row>
      {expense.status !== 'paid' &&
        actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            variant="link"
            accessibilityLabel={`${action.label}: ${title}, ${date}`}
          />
        ))}
    </>
  );
  return (
    <AmountRow
      {...getExpenseAppearance(expense)}
      title={title}
      subtitle={joinDetails(
        date,
        describePayer(expense.paidBy, profile.names),
        expense.recurringMonthly ? 'Monthly' : split,
      )}
      amount={profile.formatter.formatMoney(expense.amountMinor, expense.currency)}
      onPress={() => navigation.navigate('ExpenseDetail', { recordId: expense.id })}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ pills: { flexBasis: '60%', flexGrow: 1, paddingVertical: SPACING.sm } });
