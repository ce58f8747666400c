// The rules that keep a record consistent with its payments. Each throws a UserError for the offending form field.
import { UserError } from '../errors';
import type { Formatter } from '../formatter';
import { sortByDate } from './calendar';
import type { ExpenseInput } from './expense';
import { sumPayments, type Payment } from './payment';
import { calculateDebt, calculateRemainder } from './shares';
import type { PaymentTerms } from './transfer';

export function findLatestPayment(payments: Payment[]): Payment | undefined {
  return sortByDate(payments).at(-1);
}

function describePayment({ amountMinor, currency, date }: Payment, formatter: Formatter): string {
  return `the ${formatter.formatMoney(amountMinor, currency)} payment of ${formatter.formatDate(date)}`;
}

/** The status of a paid expense cannot change until `paymentId` is deleted. */
export class ExpenseRepaidError extends UserError {
  readonly paymentId: string;

  constructor(payment: Payment, formatter: Formatter) {
    super(`status must be paid while payment ${payment.id} completes expense ${payment.expenseId}`, {
      userMessage: `This expense is repaid in full. Reopening it deletes ${describePayment(payment, formatter)}.`,
      fieldName: 'status',
    });
    this.name = 'ExpenseRepaidError';
    this.paymentId = payment.id;
  }
}

export function assertCanReopen(expense: ExpenseInput, payments: Payment[], formatter: Formatter): void {
  const latestPayment = findLatestPayment(payments);
  if (latestPayment && calculateRemainder(expense, payments) <= 0) {
    throw new ExpenseRepaidError(latestPayment, formatter);
  }
}

/** `payerFieldName` is the form field from which `terms.payer` follows. */
export function assertSameTerms(terms: PaymentTerms, payments: Payment[], payerFieldName: string): void {
  for (const field of ['payer', 'currency'] as const) {
    const payment = payments.find((other) => other[field] !== terms[field]);
    if (!payment) continue;
    throw new UserError(`${field} (${terms[field]}) must equal that of payment ${payment.id} (${payment[field]})`, {
      userMessage: `The ${field} can’t change once payments are recorded. Delete the payments first.`,
      fieldName: field === 'payer' ? payerFieldName : field,
    });
  }
}

export function assertShareCoversPayments(
  expense: ExpenseInput,
  payments: Payment[],
  fieldName: string,
  formatter: Formatter,
): void {
  const latestPayment = findLatestPayment(payments);
  if (!latestPayment || calculateRemainder(expense, payments) >= 0) return;
  const share = formatter.formatMoney(calculateDebt(expense), expense.currency);
  const repaid = formatter.formatMoney(sumPayments(payments), expense.currency);
  throw new UserError(`The debtor's share of expense ${latestPayment.expenseId} is below the sum of its payments`, {
    userMessage: `The share owed would be ${share}, but ${repaid} is already repaid. Correct ${describePayment(latestPayment, formatter)} first.`,
    fieldName,
  });
}

export function assertWithinRemainder(
  { amountMinor, currency }: Pick<Payment, 'amountMinor' | 'currency'>,
  remainingMinor: number,
  formatter: Formatter,
): void {
  if (amountMinor <= remainingMinor) return;
  throw new UserError(`amountMinor (${amountMinor}) exceeds remainingMinor (${remainingMinor})`, {
    userMessage: `That is more than the ${formatter.formatMoney(remainingMinor, currency)} left to pay.`,
    fieldName: 'amountMinor',
  });
}
