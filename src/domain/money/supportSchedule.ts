import { addDaysToDate, countDaysBetween, splitLocalDate, type LocalDate } from '../dates';
import { getMonthlyDate } from './calendar';
import type { SupportOrderInput } from './supportOrder';

export type ScheduledInstallment = { dueDate: LocalDate; dueMinor: number };

function getDueDate({ frequency, firstDueDate, secondDayOfMonth }: SupportOrderInput, index: number): LocalDate {
  if (frequency === 'weekly') return addDaysToDate(firstDueDate, 7 * index);
  if (frequency === 'everyTwoWeeks') return addDaysToDate(firstDueDate, 14 * index);
  const firstDay = splitLocalDate(firstDueDate).day;
  if (frequency === 'monthly' || secondDayOfMonth === null) return getMonthlyDate(firstDueDate, index, firstDay);
  const monthCount = Math.floor(index / 2);
  if (index % 2 === 0) return getMonthlyDate(firstDueDate, monthCount, firstDay);
  return getMonthlyDate(firstDueDate, monthCount + (secondDayOfMonth < firstDay ? 1 : 0), secondDayOfMonth);
}

/** Returns the amount of an installment that is due on `date`. */
export function getOrderAmount(order: SupportOrderInput, date: LocalDate): number {
  return (order.amountChanges.filter(({ effectiveFrom }) => effectiveFrom <= date).at(-1) ?? order).amountMinor;
}

/** Returns the installment at zero-based `index`, regardless of `order.endDate`. */
export function getInstallment(order: SupportOrderInput, index: number): ScheduledInstallment {
  const dueDate = getDueDate(order, index);
  return { dueDate, dueMinor: getOrderAmount(order, dueDate) };
}

/** Counts the installments due on or before `date`, by binary search over their indexes. */
export function countInstallments(order: SupportOrderInput, date: LocalDate): number {
  const lastDate = order.endDate !== null && order.endDate < date ? order.endDate : date;
  let lowerBound = 0;
  let upperBound = countDaysBetween(order.firstDueDate, lastDate) + 2;
  while (lowerBound < upperBound) {
    const index = Math.floor((lowerBound + upperBound) / 2);
    if (getDueDate(order, index) <= lastDate) lowerBound = index + 1;
    else upperBound = index;
  }
  return lowerBound;
}

/** Sums the first `installmentCount` installments without enumerating them. */
export function sumInstallments(order: SupportOrderInput, installmentCount: number): number {
  return order.amountChanges.reduce((totalMinor, { effectiveFrom, amountMinor }, index) => {
    const affectedCount = installmentCount - countInstallments(order, addDaysToDate(effectiveFrom, -1));
    const previousMinor = (order.amountChanges[index - 1] ?? order).amountMinor;
    return totalMinor + Math.max(0, affectedCount) * (amountMinor - previousMinor);
  }, installmentCount * order.amountMinor);
}
