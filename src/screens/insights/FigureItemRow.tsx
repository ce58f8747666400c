import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { EntryRow } from '../../components';
import { useProfile, type ProfileState } from '../../context/ProfileContext';
import type { LocalDate } from '../../domain/dates';
import type { LogEntry } from '../../domain/entries/logEntry';
import type { FigureItem } from '../../domain/figures/figure';
import { getRecordDefinition } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { AmountRow } from '../money/AmountRow';
import {
  describePayer,
  formatShortDate,
  getExpenseAppearance,
  PAYMENT_APPEARANCE,
  SUPPORT_APPEARANCE,
} from '../money/moneyAppearance';
import { FigureDayRow } from './FigureDayRow';

const MONEY_ROUTES = { expense: 'ExpenseDetail', payment: 'PaymentDetail', supportOrder: 'SupportLedger' } as const;
const MONEY_APPEARANCES = { payment: PAYMENT_APPEARANCE, supportOrder: SUPPORT_APPEARANCE };

type MoneyItem = FigureItem<keyof typeof MONEY_ROUTES>;

function describeMoneyItem({ type, date, record, owedMinor }: MoneyItem, profile: ProfileState): string {
  const shortDate = formatShortDate(date, profile);
  if (type === 'supportOrder') return `First due ${shortDate}`;
  const payer = describePayer(type === 'expense' ? record.paidBy : record.payer, profile.names);
  const fullAmount = profile.formatter.formatMoney(record.amountMinor, record.currency);
  return joinDetails(shortDate, owedMinor === undefined ? payer : `${payer} ${fullAmount}`);
}

function MoneyItemRow({ item }: { item: MoneyItem }): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const { type, record, owedMinor } = item;
  return (
    <AmountRow
      {...(type === 'expense' ? getExpenseAppearance(record) : MONEY_APPEARANCES[type])}
      title={getRecordDefinition(type).getTitle(record)}
      subtitle={describeMoneyItem(item, profile)}
      amount={profile.formatter.formatMoney(owedMinor ?? record.amountMinor, record.currency)}
      onPress={() => navigation.navigate(MONEY_ROUTES[type], { recordId: record.id })}
    />
  );
}

export function FigureItemRow({
  item,
  onOpenDay,
}: {
  item: FigureItem;
  onOpenDay(date: LocalDate): void;
}): ReactElement {
  switch (item.type) {
    case 'scheduleDay':
      return <FigureDayRow day={item.record} onPress={() => onOpenDay(item.date)} />;
    case 'expense':
    case 'payment':
    case 'supportOrder':
      return <MoneyItemRow item={item} />;
    default:
      return <EntryRow entry={{ entryType: item.type, record: item.record } as LogEntry} />;
  }
}
