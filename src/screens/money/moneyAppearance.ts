import type { IconName, PillProps } from '../../components';
import type { ProfileState } from '../../context/ProfileContext';
import { countDaysBetween, type LocalDate } from '../../domain/dates';
import {
  calculateDebt,
  EXPENSE_STATUS_LABELS,
  sumPayments,
  type Expense,
  type ExpenseAccount,
  type ExpenseStatus,
  type SupportTotals,
} from '../../domain/money';
import type { Parent } from '../../domain/people';
import type { Names } from '../../domain/recordDefinition';
import { formatCount, joinDetails } from '../../domain/text';
import type { Tone } from '../../theme';

export const PAYMENT_APPEARANCE = { icon: 'cash', tone: 'info' } as const;
export const SUPPORT_APPEARANCE = { icon: 'repeat', tone: 'secondary' } as const;

const ICONS_BY_CATEGORY = new Map<string, IconName>([
  ['Medical', 'medkit'],
  ['Dental', 'happy'],
  ['Therapy', 'heart'],
  ['School', 'school'],
  ['Childcare', 'people'],
  ['Activities', 'football'],
  ['Clothing', 'shirt'],
  ['Food', 'restaurant'],
  ['Travel', 'bus'],
  ['Insurance', 'shield-checkmark'],
  ['Phone', 'phone-portrait'],
]);

const STATUS_TONES: Record<ExpenseStatus, Tone> = {
  unpaid: 'neutral',
  requested: 'info',
  paid: 'positive',
  disputed: 'critical',
};

export function getExpenseAppearance({ category }: Expense): { icon: IconName; tone: Tone } {
  return { icon: ICONS_BY_CATEGORY.get(category) ?? 'receipt', tone: 'positive' };
}

/** Omits the year when it is the current one. */
export function formatShortDate(date: LocalDate, { formatter, today }: ProfileState): string {
  return formatter.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'medium');
}

export function describePayer(payer: Parent, names: Names): string {
  return payer === 'me' ? 'You paid' : `${names.coparent} paid`;
}

export function describePaymentDirection(payer: Parent, names: Names): string {
  return `${describePayer(payer, names)} ${payer === 'me' ? names.coparent : 'you'}`;
}

export function describeNextInstallment({ nextInstallment }: SupportTotals, profile: ProfileState): string {
  return nextInstallment ? `Next due ${formatShortDate(nextInstallment.dueDate, profile)}` : 'No more due dates';
}

function getStatusPill({ status, requestedAt, paidAt }: Expense, profile: ProfileState): PillProps {
  const statusDate = status === 'requested' ? requestedAt : paidAt;
  const waitingDays = status === 'requested' && requestedAt ? countDaysBetween(requestedAt, profile.today) : 0;
  const label = EXPENSE_STATUS_LABELS[status] + (statusDate ? ` ${formatShortDate(statusDate, profile)}` : '');
  return {
    label: joinDetails(label, waitingDays > 0 && `${formatCount(waitingDays, 'day')} ago`),
    tone: STATUS_TONES[status],
  };
}

export function listExpensePills({ expense, payments }: ExpenseAccount, profile: ProfileState): PillProps[] {
  const statusPill = getStatusPill(expense, profile);
  if (expense.status === 'paid' || payments.length === 0) return [statusPill];
  const [repaid, debt] = [sumPayments(payments), calculateDebt(expense)].map((amountMinor) =>
    profile.formatter.formatMoney(amountMinor, expense.currency),
  );
  const label = `${repaid} of ${debt} ${expense.paidBy === 'me' ? 'received' : 'repaid'}`;
  return [{ label, tone: 'caution' }, ...(expense.status === 'unpaid' ? [] : [statusPill])];
}
