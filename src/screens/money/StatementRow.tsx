import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { calculateDebt, describeBalance, expenseDefinition, type StatementLine } from '../../domain/money';
import type { DisplayContext } from '../../domain/recordDefinition';
import { joinDetails } from '../../domain/text';
import { AmountRow } from './AmountRow';
import { describePaymentDirection, formatShortDate, getExpenseAppearance, PAYMENT_APPEARANCE } from './moneyAppearance';

function describeLine({ kind, expense, payment }: StatementLine, { formatter, names }: DisplayContext): string {
  if (payment) return describePaymentDirection(payment.payer, names);
  if (kind === 'settlement') return 'Marked paid';
  const debtor = expense.paidBy === 'me' ? `${names.coparent}’s` : 'Your';
  return `${debtor} share of ${formatter.formatMoney(expense.amountMinor, expense.currency)}`;
}

export function StatementRow({ line }: { line: StatementLine }): ReactElement {
  const { kind, date, expense, payment, changeMinor, balanceMinor } = line;
  const navigation = useNavigation();
  const profile = useProfile();
  const formatAmount = (amountMinor: number): string =>
    profile.formatter.formatMoney(Math.abs(amountMinor), expense.currency);
  const isDisputed = expense.status === 'disputed';

  const footer = (
    <>
      <AppText variant="caption" color="onSurfaceVariant">
        {balanceMinor === 0 ? 'Balance' : `Balance: ${describeBalance(balanceMinor, profile.names)}`}
      </AppText>
      <AppText variant="label">{formatAmount(balanceMinor)}</AppText>
    </>
  );
  return (
    <AmountRow
      {...(kind === 'expense' ? getExpenseAppearance(expense) : PAYMENT_APPEARANCE)}
      {...(isDisputed && { tone: 'critical' })}
      title={expenseDefinition.getTitle(expense)}
      subtitle={joinDetails(
        formatShortDate(date, profile),
        describeLine(line, profile),
        isDisputed && 'Disputed, not counted',
      )}
      amount={formatAmount(isDisputed ? (payment?.amountMinor ?? calculateDebt(expense)) : changeMinor)}
      onPress={() =>
        payment
          ? navigation.navigate('PaymentDetail', { recordId: payment.id })
          : navigation.navigate('ExpenseDetail', { recordId: expense.id })
      }
      footer={footer}
    />
  );
}
