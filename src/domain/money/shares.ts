import { getOtherParent, type Parent } from '../people';
import { sumPayments, type Payment } from './payment';

export type ExpenseSplit = { amountMinor: number; paidBy: Parent; mySharePct: number };

export function getSharePct({ mySharePct }: Pick<ExpenseSplit, 'mySharePct'>, parent: Parent): number {
  return parent === 'me' ? mySharePct : 100 - mySharePct;
}

/** Returns the share of the parent who did not pay, rounded half up to minor units. */
export function calculateDebt(split: ExpenseSplit): number {
  // The amount limit keeps the product below 2^53, and the dividend is a multiple of 100, so every step is exact.
  const hundredths = split.amountMinor * getSharePct(split, getOtherParent(split.paidBy)) + 50;
  return (hundredths - (hundredths % 100)) / 100;
}

/** The shares of the two parents add up to `amountMinor`. */
export function calculateShare(split: ExpenseSplit, parent: Parent): number {
  return parent === split.paidBy ? split.amountMinor - calculateDebt(split) : calculateDebt(split);
}

/** `payments` are the undeleted payments of the expense. */
export function calculateRemainder(split: ExpenseSplit, payments: Pick<Payment, 'amountMinor'>[]): number {
  return calculateDebt(split) - sumPayments(payments);
}
