import { MAX_DATE, MIN_DATE, type DateRange, type LocalDate } from '../dates';
import { convertToBalanceChange, listExpenseAccounts, type ExpenseAccount } from './balances';
import { sortByDate } from './calendar';
import type { Expense } from './expense';
import type { Payment } from './payment';
import { calculateDebt } from './shares';

export type StatementLine = {
  /** A `settlement` closes a paid expense whose payments do not add up to the debtor's share. */
  kind: 'expense' | 'payment' | 'settlement';
  date: LocalDate;
  expense: Expense;
  /** Null unless `kind` is `payment`. */
  payment: Payment | null;
  /** The effect on the balance. It is 0 for a disputed expense and its payments. */
  changeMinor: number;
  /** The balance after this line; positive when the co-parent owes the user. */
  balanceMinor: number;
};

export type CurrencyStatement = {
  currency: string;
  openingBalanceMinor: number;
  /** Oldest first. */
  lines: StatementLine[];
  closingBalanceMinor: number;
};

/** Returns the lines of one expense, with `balanceMinor` left at 0. */
function listAccountLines({ expense, payments, remainingMinor }: ExpenseAccount): StatementLine[] {
  function createLine(
    kind: StatementLine['kind'],
    date: LocalDate,
    owedMinor: number,
    payment: Payment | null = null,
  ): StatementLine {
    const changeMinor = expense.status === 'disputed' ? 0 : convertToBalanceChange(expense, owedMinor);
    return { kind, date, expense, payment, changeMinor, balanceMinor: 0 };
  }

  const lines = [createLine('expense', expense.date, calculateDebt(expense))];
  for (const payment of payments) lines.push(createLine('payment', payment.date, -payment.amountMinor, payment));
  if (expense.status === 'paid' && remainingMinor !== 0) {
    lines.push(createLine('settlement', expense.paidAt ?? expense.date, -remainingMinor));
  }
  return lines;
}

/**
 * Returns the running balance of each currency. Pass all records, whatever their dates: lines before `dateRange` form
 * the opening balance, and lines after it are dropped. Without a range, the closing balances equal `calculateBalances`.
 */
export function buildStatement(
  expenses: Expense[],
  payments: Payment[],
  dateRange?: DateRange | null,
): CurrencyStatement[] {
  const { startDate = MIN_DATE, endDate = MAX_DATE } = dateRange ?? {};
  const statementsByCurrency = new Map<string, CurrencyStatement>();
  for (const line of sortByDate(listExpenseAccounts(expenses, payments).flatMap(listAccountLines))) {
    if (line.date > endDate) break;
    const { currency } = line.expense;
    let statement = statementsByCurrency.get(currency);
    if (!statement) {
      statement = { currency, openingBalanceMinor: 0, lines: [], closingBalanceMinor: 0 };
      statementsByCurrency.set(currency, statement);
    }
    statement.closingBalanceMinor += line.changeMinor;
    line.balanceMinor = statement.closingBalanceMinor;
    if (line.date < startDate) statement.openingBalanceMinor = line.balanceMinor;
    else statement.lines.push(line);
  }
  return [...statementsByCurrency.values()].filter(
    ({ lines, openingBalanceMinor }) => lines.length > 0 || openingBalanceMinor !== 0,
  );
}
