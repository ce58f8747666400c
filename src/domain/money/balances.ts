import type { Names } from '../recordDefinition';
import type { Expense } from './expense';
import type { Payment } from './payment';
import { calculateRemainder } from './shares';

/** An expense with its undeleted payments and the part of the debtor's share that they leave. */
export type ExpenseAccount = { expense: Expense; payments: Payment[]; remainingMinor: number };

export type CurrencyBalance = {
  currency: string;
  /** Positive when the co-parent owes the user. */
  balanceMinor: number;
  /** The number of unpaid and requested expenses. */
  openCount: number;
  /** The remainders of disputed expenses, whichever parent paid. Not part of `balanceMinor`. */
  disputedMinor: number;
};

/** Ignores soft-deleted records and support payments. */
export function listExpenseAccounts(expenses: Expense[], payments: Payment[]): ExpenseAccount[] {
  const paymentsByExpenseId = new Map<string | null, Payment[]>(expenses.map(({ id }) => [id, []]));
  for (const payment of payments) if (!payment.deletedAt) paymentsByExpenseId.get(payment.expenseId)?.push(payment);
  return expenses
    .filter((expense) => !expense.deletedAt)
    .map((expense) => {
      const expensePayments = paymentsByExpenseId.get(expense.id) ?? [];
      return { expense, payments: expensePayments, remainingMinor: calculateRemainder(expense, expensePayments) };
    });
}

/** Converts an amount owed for `expense` to its effect on the balance. Never returns negative zero. */
export function convertToBalanceChange(expense: Expense, owedMinor: number): number {
  return expense.paidBy === 'me' ? owedMinor : 0 - owedMinor;
}

export function createEmptyBalance(currency: string): CurrencyBalance {
  return { currency, balanceMinor: 0, openCount: 0, disputedMinor: 0 };
}

/** Returns one element for each currency that has an expense which is not paid. */
export function summarizeBalances(accounts: ExpenseAccount[]): CurrencyBalance[] {
  const balancesByCurrency = new Map<string, CurrencyBalance>();
  for (const { expense, remainingMinor } of accounts) {
    if (expense.status === 'paid') continue;
    const balance = balancesByCurrency.get(expense.currency) ?? createEmptyBalance(expense.currency);
    balancesByCurrency.set(expense.currency, balance);
    if (expense.status === 'disputed') {
      balance.disputedMinor += remainingMinor;
    } else {
      balance.openCount += 1;
      balance.balanceMinor += convertToBalanceChange(expense, remainingMinor);
    }
  }
  return [...balancesByCurrency.values()];
}

/** Returns minor units by the code of each currency with an open expense; positive when the co-parent owes the user. */
export function calculateBalances(expenses: Expense[], payments: Payment[]): Record<string, number> {
  const balances = summarizeBalances(listExpenseAccounts(expenses, payments)).filter(({ openCount }) => openCount > 0);
  return Object.fromEntries(balances.map(({ currency, balanceMinor }) => [currency, balanceMinor]));
}

/** Returns the label that precedes the absolute value of `balanceMinor`. */
export function describeBalance(balanceMinor: number, names: Names): string {
  if (balanceMinor === 0) return 'Expense balance';
  return balanceMinor > 0 ? `${names.coparent} owes you` : `You owe ${names.coparent}`;
}
