import { addDaysToDate, countDaysBetween, type LocalDate } from '../dates';
import { sortByDate } from './calendar';
import { sumPayments, type Payment } from './payment';
import type { SupportOrder } from './supportOrder';
import { countInstallments, getInstallment, sumInstallments, type ScheduledInstallment } from './supportSchedule';

export type SupportTotals = {
  /** The sum of the installments due on or before the as-of date. */
  dueMinor: number;
  paidMinor: number;
  /** The unpaid part of the installments due before the as-of date. */
  arrearsMinor: number;
  /** The unpaid part of an installment due on the as-of date, which is not late yet. */
  dueTodayMinor: number;
  /** The overpayment that carries forward. */
  creditMinor: number;
  /** The first installment after the as-of date, or null when the order has ended. */
  nextInstallment: ScheduledInstallment | null;
};

export type SupportInstallment = ScheduledInstallment & {
  /** Starts at 1. */
  number: number;
  paidMinor: number;
  remainingMinor: number;
  /** The date of the payment that completed it, or null while a part remains. */
  paidInFullOn: LocalDate | null;
  /** Days from `dueDate` to `paidInFullOn`, or to the as-of date while a part remains. Never negative. */
  daysLate: number;
  /** The overdue remainders of this and all earlier installments. */
  arrearsMinor: number;
};

/** `installments` and `payments` are those up to the as-of date, oldest first. */
export type SupportLedger = SupportTotals & { installments: SupportInstallment[]; payments: Payment[] };

/** `paidMinor` is the sum of the order's payments up to `asOfDate`. */
export function calculateSupportTotals(order: SupportOrder, paidMinor: number, asOfDate: LocalDate): SupportTotals {
  const installmentCount = countInstallments(order, asOfDate);
  const dueMinor = sumInstallments(order, installmentCount);
  const pastDueMinor = sumInstallments(order, countInstallments(order, addDaysToDate(asOfDate, -1)));
  const arrearsMinor = Math.max(0, pastDueMinor - paidMinor);
  const nextInstallment = getInstallment(order, installmentCount);
  return {
    dueMinor,
    paidMinor,
    arrearsMinor,
    dueTodayMinor: Math.max(0, dueMinor - paidMinor) - arrearsMinor,
    creditMinor: Math.max(0, paidMinor - dueMinor),
    nextInstallment: order.endDate !== null && nextInstallment.dueDate > order.endDate ? null : nextInstallment,
  };
}

/**
 * Applies the payments of `order` to its installments, oldest first, without interest. Elements of `allPayments` that
 * are deleted, belong to another record or are dated after `asOfDate` are ignored.
 */
export function calculateSupportLedger(
  order: SupportOrder,
  allPayments: Payment[],
  asOfDate: LocalDate,
): SupportLedger {
  const payments = sortByDate(
    allPayments.filter(
      ({ supportOrderId, deletedAt, date }) => supportOrderId === order.id && !deletedAt && date <= asOfDate,
    ),
  );
  let appliedCount = 0;
  let availableMinor = 0;
  let arrearsMinor = 0;

  const installments = Array.from({ length: countInstallments(order, asOfDate) }, (_, index) => {
    const { dueDate, dueMinor } = getInstallment(order, index);
    for (; availableMinor < dueMinor && appliedCount < payments.length; appliedCount += 1) {
      availableMinor += (payments[appliedCount] as Payment).amountMinor;
    }
    const paidMinor = Math.min(dueMinor, availableMinor);
    availableMinor -= paidMinor;
    const remainingMinor = dueMinor - paidMinor;
    const paidInFullOn = remainingMinor === 0 ? (payments[appliedCount - 1] as Payment).date : null;
    const daysLate = Math.max(0, countDaysBetween(dueDate, paidInFullOn ?? asOfDate));
    if (daysLate > 0) arrearsMinor += remainingMinor;
    return { number: index + 1, dueDate, dueMinor, paidMinor, remainingMinor, paidInFullOn, daysLate, arrearsMinor };
  });

  return { ...calculateSupportTotals(order, sumPayments(payments), asOfDate), installments, payments };
}
