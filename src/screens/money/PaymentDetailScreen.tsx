import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import {
  AttachmentGrid,
  DetailCard,
  DetailRow,
  QueryContent,
  RecordDetailScreen,
  RecordLoader,
} from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { expenseDefinition, sumPayments, type Payment } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routeTypes';
import { deletePayment, getPaymentLinks, MONEY_TOPICS, undeletePayment } from '../../services/money';
import { describePaymentDirection, formatShortDate, PAYMENT_APPEARANCE } from './moneyAppearance';

export function PaymentDetailScreen({ route, navigation }: ScreenProps<'PaymentDetail'>): ReactElement {
  const { recordId } = route.params;
  const services = useServices();
  const { formatter, names } = useProfile();
  return (
    <RecordLoader entityType="payment" recordId={recordId}>
      {(detail) => {
        const { expenseId, supportOrderId, amountMinor, currency, payer } = detail.record;
        return (
          <RecordDetailScreen
            entityType="payment"
            detail={detail}
            header={{
              ...PAYMENT_APPEARANCE,
              title: formatter.formatMoney(amountMinor, currency),
              subtitle: describePaymentDirection(payer, names),
            }}
            onEdit={() => navigation.navigate('PaymentForm', { recordId, expenseId, supportOrderId })}
            deletion={{
              noun: 'payment',
              message: 'Its amount will no longer count as paid.',
              onDelete: () => deletePayment(services, recordId),
              onUndo: () => undeletePayment(services, recordId),
            }}
          >
            {expenseId !== null && <AllocationCard payment={detail.record} />}
          </RecordDetailScreen>
        );
      }}
    </RecordLoader>
  );
}

/** Links to the payment's expense, or to every expense of its transfer. */
function AllocationCard({ payment }: { payment: Payment }): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const query = useServiceQuery((services) => getPaymentLinks(services, payment), {
    key: payment,
    topics: MONEY_TOPICS,
  });
  const formatAmount = (amountMinor: number): string => profile.formatter.formatMoney(amountMinor, payment.currency);
  return (
    <QueryContent query={query} placeholderCount={1}>
      {({ allocations, transferProof }) => (
        <DetailCard
          title={
            allocations.length > 1 ? `Part of one transfer of ${formatAmount(sumPayments(allocations))}` : 'Applied to'
          }
        >
          {allocations.map(({ expense, amountMinor }) => (
            <DetailRow
              key={expense.id}
              label={joinDetails(expenseDefinition.getTitle(expense), formatShortDate(expense.date, profile))}
              value={formatAmount(amountMinor)}
              onPress={() => navigation.navigate('ExpenseDetail', { recordId: expense.id })}
            />
          ))}
          {transferProof.length > 0 && <AttachmentGrid files={transferProof} />}
        </DetailCard>
      )}
    </QueryContent>
  );
}
