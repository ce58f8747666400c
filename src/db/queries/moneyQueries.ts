import { and, eq, isNull, lte, sql } from 'drizzle-orm';

import type { LocalDate } from '../../domain/dates';
import { listExpenseAccounts, type Expense, type ExpenseAccount, type ExpenseFilter } from '../../domain/money';
import type { Page, PageRequest } from '../../domain/paging';
import type { DatabaseHandle } from '../Repository';
import { expenses, payments } from '../schema/moneyTables';
import { selectRecords, type RecordQuery } from './recordQueries';

/** The last expense of the previous page. */
export type ExpenseCursor = Pick<Expense, 'id' | 'date'>;

export async function selectExpenseAccounts(
  handle: DatabaseHandle,
  query: RecordQuery<'expense'>,
): Promise<ExpenseAccount[]> {
  const records = await selectRecords(handle, 'expense', query);
  if (records.length === 0) return [];
  const expenseId = records.map(({ id }) => id);
  return listExpenseAccounts(records, await selectRecords(handle, 'payment', { where: { expenseId } }));
}

/** Returns the expenses that are not paid. The status index keeps paid expenses from being read. */
export function selectUnsettledAccounts(handle: DatabaseHandle): Promise<ExpenseAccount[]> {
  return selectExpenseAccounts(handle, { where: { status: ['unpaid', 'requested', 'disputed'] } });
}

/** Returns undeleted expenses, newest first, that sort before `cursor`. */
export async function selectExpensePage(
  handle: DatabaseHandle,
  { status, category }: ExpenseFilter,
  { cursor, limit }: PageRequest<ExpenseCursor>,
): Promise<Page<ExpenseAccount, ExpenseCursor>> {
  // The unary plus makes the planner use the status index, which skips paid expenses, instead of the category index.
  const categoryTerm = status !== null && status !== 'paid' ? sql`+${expenses.category}` : expenses.category;
  const accounts = await selectExpenseAccounts(handle, {
    where: { status: status ?? undefined },
    condition: and(
      category === null ? undefined : sql`${categoryTerm} = ${category}`,
      cursor
        ? sql`(${expenses.date}, rowid) < (${cursor.date}, (select rowid from ${expenses} where id = ${cursor.id}))`
        : undefined,
    ),
    dateOrder: 'descending',
    limit: limit + 1,
  });
  const items = accounts.slice(0, limit);
  return { items, nextCursor: accounts.length > limit ? (items.at(-1)?.expense ?? null) : null };
}

/** Returns the categories that undeleted expenses use, including those of renamed and hidden options. */
export async function selectExpenseCategories({ db }: DatabaseHandle): Promise<string[]> {
  const rows = await db
    .selectDistinct({ category: expenses.category })
    .from(expenses)
    .where(isNull(expenses.deletedAt));
  return rows.map(({ category }) => category);
}

export async function sumSupportPayments(
  { db }: DatabaseHandle,
  supportOrderId: string,
  endDate: LocalDate,
): Promise<number> {
  const [row] = await db
    .select({ totalMinor: sql<number>`total(${payments.amountMinor})` })
    .from(payments)
    .where(and(eq(payments.supportOrderId, supportOrderId), lte(payments.date, endDate), isNull(payments.deletedAt)));
  return row?.totalMinor ?? 0;
}
