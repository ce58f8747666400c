import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { Button, ButtonRow, Column, DetailCard, DetailRow } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { calculateDebt, convertToBalanceChange, describeBalance } from '../../domain/money';
import { sortByDate } from '../../domain/money/calendar';
import { joinDetails } from '../../domain/text';
import type { ExpenseItem } from '../../services/money';
import { describePaymentDirection } from './moneyAppearance';
import { useExpenseActions } from './useExpenseActions';

/** The payments of one expense, what is left, and the actions that settle it. */
export function RepaymentCard({ item }: { item: ExpenseItem }): ReactElement {
  const { expense, payments, remainingMinor, isNextInstanceDue } = item;
  const navigation = useNavigation();
  const { formatter, names } = useProfile();
  const { markPaidAction, addNextAction } = useExpenseActions(expense);
  const formatAmount = (amountMinor: number): string => formatter.formatMoney(amountMinor, expense.currency);
  const hasRemainder = expense.status !== 'paid' && remainingMinor > 0;
  const remainderLabel =
    expense.status === 'disputed'
      ? 'Disputed, not counted in the balance'
      : describeBalance(convertToBalanceChange(expense, remainingMinor), names);

  return (
    <DetailCard title="Repayment">
      {sortByDate(payments).map(({ id, date, method, payer, amountMinor }) => (
        <DetailRow
          key={id}
          label={joinDetails(formatter.formatDate(date), method)}
          value={`${describePaymentDirection(payer, names)} ${formatAmount(amountMinor)}`}
          onPress={() => navigation.navigate('PaymentDetail', { recordId: id })}
        />
      ))}
      {hasRemainder ? (
        <DetailRow
          label={remainderLabel}
          value={
            formatAmount(remainingMinor) + (payments.length > 0 ? ` of ${formatAmount(calculateDebt(expense))}` : '')
          }
        />
      ) : (
        <DetailRow label="Left to pay" value={formatAmount(0)} />
      )}
      {expense.status !== 'paid' && (
        <Column gap="sm">
          <ButtonRow>
            <Button {...markPaidAction} />
            {hasRemainder && (
              <Button
                variant="secondary"
                label="Record payment"
                onPress={() => navigation.navigate('PaymentForm', { expenseId: expense.id })}
              />
            )}
          </ButtonRow>
          {isNextInstanceDue && <Button {...addNextAction} variant="link" />}
        </Column>
      )}
    </DetailCard>
  );
}
