import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { AppText, Pill, type IconName, type PillProps } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { Payment, SupportInstallment } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import { AmountRow } from './AmountRow';
import { describePaymentDirection, formatShortDate, PAYMENT_APPEARANCE } from './moneyAppearance';

function getInstallmentStatus({ remainingMinor, daysLate }: SupportInstallment): PillProps & { icon: IconName } {
  const lateness = `${formatCount(daysLate, 'day')} late`;
  if (remainingMinor > 0) {
    return daysLate > 0
      ? { icon: 'alert-circle', tone: 'critical', label: lateness }
      : { icon: 'time', tone: 'info', label: 'Due today' };
  }
  return daysLate > 0
    ? { icon: 'checkmark-circle', tone: 'caution', label: `Paid ${lateness}` }
    : { icon: 'checkmark-circle', tone: 'positive', label: 'Paid on time' };
}

export function InstallmentRow(props: { installment: SupportInstallment; currency: string }): ReactElement {
  const { dueDate, dueMinor, paidMinor, paidInFullOn, arrearsMinor } = props.installment;
  const profile = useProfile();
  const formatAmount = (amountMinor: number): string => profile.formatter.formatMoney(amountMinor, props.currency);
  const { icon, ...pill } = getInstallmentStatus(props.installment);
  const paidText = `Paid ${formatAmount(paidMinor)}`;
  const footer = (
    <>
      <Pill {...pill} />
      {arrearsMinor > 0 && <AppText variant="label">{`Arrears ${formatAmount(arrearsMinor)}`}</AppText>}
    </>
  );
  return (
    <AmountRow
      icon={icon}
      tone={pill.tone}
      title={`Due ${formatShortDate(dueDate, profile)}`}
      subtitle={paidInFullOn ? `${paidText} by ${formatShortDate(paidInFullOn, profile)}` : paidText}
      amount={formatAmount(dueMinor)}
      footer={footer}
    />
  );
}

export function SupportPaymentRow({ payment }: { payment: Payment }): ReactElement {
  const navigation = useNavigation();
  const { formatter, names, today } = useProfile();
  return (
    <AmountRow
      {...PAYMENT_APPEARANCE}
      title={formatter.formatDate(payment.date)}
      subtitle={joinDetails(
        payment.method || describePaymentDirection(payment.payer, names),
        payment.date > today && 'Not counted before this date',
      )}
      amount={formatter.formatMoney(payment.amountMinor, payment.currency)}
      onPress={() => navigation.navigate('PaymentDetail', { recordId: payment.id })}
    />
  );
}
