import {
  selectExpenseAccounts,
  selectExpenseCategories,
  selectExpensePage,
  type ExpenseCursor,
} from '../../db/queries/moneyQueries';
import { selectRecords } from '../../db/queries/recordQueries';
import type { DatabaseHandle } from '../../db/Repository';
import { getMonthRange, type LocalDate } from '../../domain/dates';
import type { ExpenseAccount, ExpenseFilter } from '../../domain/money';
import { getNextInstanceDate } from '../../domain/money/recurrence';
import type { Page, PageRequest } from '../../domain/paging';
import { getCurrentDate } from '../../platform/Clock';
import type { Services } from '../Services';

export type { ExpenseCursor };

export type ExpenseItem = ExpenseAccount & {
  /** True for the latest instance of a series when it is not paid and next month's date has come. */
  isNextInstanceDue: boolean;
};

async function buildExpenseItem(
  handle: DatabaseHandle,
  account: ExpenseAccount,
  today: LocalDate,
): Promise<ExpenseItem> {
  const { expense } = account;
  const nextDate = expense.recurringMonthly && expense.status !== 'paid' ? getNextInstanceDate(expense) : null;
  if (nextDate === null || nextDate > today) return { ...account, isNextInstanceDue: false };
  const laterInstances = await selectRecords(handle, 'expense', {
    where: { seriesId: expense.seriesId ?? expense.id },
    dateRange: { startDate: getMonthRange(nextDate).startDate },
    dateOrder: 'ascending',
    limit: 1,
  });
  return { ...account, isNextInstanceDue: laterInstances.length === 0 };
}

export function listExpenses(
  { repository, clock }: Services,
  filter: ExpenseFilter,
  request: PageRequest<ExpenseCursor>,
): Promise<Page<ExpenseItem, ExpenseCursor>> {
  const today = getCurrentDate(clock);
  return repository.runQuery(async (handle) => {
    const page = await selectExpensePage(handle, filter, request);
    const items: ExpenseItem[] = [];
    for (const account of page.items) items.push(await buildExpenseItem(handle, account, today));
    return { ...page, items };
  });
}

/** Returns null when the expense does not exist or is deleted. */
export function getExpenseItem({ repository, clock }: Services, id: string): Promise<ExpenseItem | null> {
  return repository.runQuery(async (handle) => {
    const [account] = await selectExpenseAccounts(handle, { where: { id } });
    return account ? buildExpenseItem(handle, account, getCurrentDate(clock)) : null;
  });
}

export async function listUsedCategories({ repository }: Services): Promise<string[]> {
  return (await repository.runQuery(selectExpenseCategories)).sort((first, second) => first.localeCompare(second));
}
