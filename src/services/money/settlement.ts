// The steps that keep an expense's status, payments and series consistent. Each runs in the caller's transaction.
import { selectPriorVersions } from '../../db/queries/historyQueries';
import { selectExpenseAccounts } from '../../db/queries/moneyQueries';
import { selectRecords } from '../../db/queries/recordQueries';
import type { DatabaseHandle, Transaction } from '../../db/Repository';
import { patchRecord, writeRecord } from '../../db/writeRecord';
import { getMonthRange, MAX_DATE, type LocalDate } from '../../domain/dates';
import { UserError } from '../../domain/errors';
import { getPaymentTerms, type Expense, type ExpenseAccount, type ExpenseStatus } from '../../domain/money';
import { findLatestPayment } from '../../domain/money/paymentRules';
import { getNextInstanceDate } from '../../domain/money/recurrence';

export async function selectRequiredAccount(handle: DatabaseHandle, expenseId: string): Promise<ExpenseAccount> {
  const [account] = await selectExpenseAccounts(handle, { where: { id: expenseId } });
  if (account) return account;
  throw new UserError(`No undeleted expense has id ${expenseId}`, { userMessage: 'This expense was deleted.' });
}

/** Returns the id of the new instance, or null when `expense` does not recur or next month already has an instance. */
export async function insertNextInstance(transaction: Transaction, expense: Expense): Promise<string | null> {
  const date = getNextInstanceDate(expense);
  if (!expense.recurringMonthly || date > MAX_DATE) return null;
  const seriesId = expense.seriesId ?? expense.id;
  const instances = await selectRecords(transaction, 'expense', {
    where: { seriesId },
    dateRange: getMonthRange(date),
  });
  if (instances.length > 0) return null;
  const id = transaction.cryptoProvider.generateUuid();
  await writeRecord(transaction, 'expense', {
    id,
    fields: { ...expense, date, seriesId, status: 'unpaid', requestedAt: null, paidAt: null },
  });
  return id;
}

/** Returns the id of the new payment, or null when nothing remains. */
export async function insertRemainderPayment(
  transaction: Transaction,
  { expense, remainingMinor }: Omit<ExpenseAccount, 'payments'>,
  date: LocalDate,
): Promise<string | null> {
  if (remainingMinor <= 0) return null;
  const id = transaction.cryptoProvider.generateUuid();
  const references = { expenseId: expense.id, supportOrderId: null, transferId: null };
  await writeRecord(transaction, 'payment', {
    id,
    fields: { ...references, ...getPaymentTerms(expense), date, amountMinor: remainingMinor, method: '', note: '' },
  });
  return id;
}

/** Returns the status that `expense` had before it was paid, so that a reopened dispute stays out of the balance. */
export async function selectReopenedStatus(handle: DatabaseHandle, expense: Expense): Promise<ExpenseStatus> {
  const versions = await selectPriorVersions(handle, 'expense', [expense.id]);
  const unsettledVersion = versions.find(({ record }) => record.status !== 'paid');
  return unsettledVersion?.record.status ?? (expense.requestedAt ? 'requested' : 'unpaid');
}

async function reopenExpense(transaction: Transaction, expense: Expense): Promise<void> {
  if (expense.status !== 'paid') return;
  const status = await selectReopenedStatus(transaction, expense);
  await patchRecord(transaction, 'expense', expense.id, { status, paidAt: null });
}

/** Marks the expense paid or reopens it after a change to its payments. */
export async function reconcileExpense(transaction: Transaction, expenseId: string): Promise<void> {
  const { expense, payments, remainingMinor } = await selectRequiredAccount(transaction, expenseId);
  const latestPayment = findLatestPayment(payments);
  if (!latestPayment || remainingMinor > 0) return reopenExpense(transaction, expense);
  await patchRecord(transaction, 'expense', expenseId, { status: 'paid', paidAt: latestPayment.date });
  if (expense.status !== 'paid') await insertNextInstance(transaction, expense);
}
