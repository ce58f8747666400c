import { selectPriorVersions } from '../../db/queries/historyQueries';
import { selectRecord, selectRecords } from '../../db/queries/recordQueries';
import { selectSettings, upsertSettings } from '../../db/queries/settingsQueries';
import type { DatabaseHandle, Transaction } from '../../db/Repository';
import { patchRecord, setRecordDeleted, writeRecord } from '../../db/writeRecord';
import type { AttachmentFile } from '../../domain/attachments';
import { getInstantDate } from '../../domain/dates';
import { createFormatter } from '../../domain/formatter';
import {
  calculateDebt,
  calculateRemainder,
  expenseInputSchema,
  getPaymentTerms,
  type Expense,
  type ExpenseInput,
  type ExpenseStatus,
  type Payment,
} from '../../domain/money';
import {
  assertCanReopen,
  assertSameTerms,
  assertShareCoversPayments,
  findLatestPayment,
} from '../../domain/money/paymentRules';
import { resolveSeriesFields } from '../../domain/money/recurrence';
import { parseInput } from '../../domain/validation';
import type { Services } from '../Services';
import {
  insertNextInstance,
  insertRemainderPayment,
  reconcileExpense,
  selectReopenedStatus,
  selectRequiredAccount,
} from './settlement';

export type ExpenseWrite = {
  id: string;
  fields: ExpenseInput;
  attachments?: AttachmentFile[];
  /**
   * The status with which an edit began. When `fields.status` equals it, the stored status is kept, so repeating a
   * write that settled or reopened the expense does not reverse that.
   */
  initialStatus?: ExpenseStatus;
  /** The `paymentId` of an ExpenseRepaidError, which this write deletes. */
  deletedPaymentId?: string;
};

/** The argument of `undoMarkPaid`. An id is null when `markExpensePaid` did not create that record. */
export type MarkPaidResult = { expenseId: string; paymentId: string | null; nextInstanceId: string | null };

async function resolveStatusFields(
  transaction: Transaction,
  input: ExpenseInput,
  previous: Expense | null,
  payments: Payment[],
): Promise<Pick<Expense, 'status' | 'paidAt'>> {
  const latestPayment = findLatestPayment(payments);
  if (latestPayment && calculateRemainder(input, payments) === 0) return { status: 'paid', paidAt: latestPayment.date };
  if (input.status !== 'paid') return { status: input.status, paidAt: null };
  // Raising the share of a paid expense must not record a payment that nobody made.
  if (previous?.status === 'paid' && calculateDebt(input) > calculateDebt(previous)) {
    return { status: await selectReopenedStatus(transaction, previous), paidAt: null };
  }
  return { status: 'paid', paidAt: input.paidAt ?? getInstantDate(transaction.now) };
}

/** Creates or edits an expense. Changing its status to paid has the effects of `markExpensePaid` on `paidAt`. */
export function saveExpense({ repository, deviceLocale }: Services, write: ExpenseWrite): Promise<Expense> {
  const { id, fields, attachments, initialStatus, deletedPaymentId } = write;
  const formatter = createFormatter(deviceLocale.getPreferences());
  return repository.runTransaction(async (transaction) => {
    const input = parseInput(expenseInputSchema, fields);
    const previous = await selectRecord(transaction, 'expense', id);
    if (previous && input.status === initialStatus) input.status = previous.status;
    if (deletedPaymentId) await setRecordDeleted(transaction, 'payment', deletedPaymentId, true);

    const wasPaid = previous?.status === 'paid';
    const payments = await selectRecords(transaction, 'payment', { where: { expenseId: id } });
    if (wasPaid && input.status !== 'paid') assertCanReopen(input, payments, formatter);
    assertSameTerms(getPaymentTerms(input), payments, 'paidBy');
    const shareFieldName = input.amountMinor === previous?.amountMinor ? 'mySharePct' : 'amountMinor';
    assertShareCoversPayments(input, payments, shareFieldName, formatter);

    const statusFields = await resolveStatusFields(transaction, input, previous, payments);
    const expense = await writeRecord(transaction, 'expense', {
      id,
      fields: { ...input, ...statusFields, ...resolveSeriesFields(id, input, previous) },
      attachments,
    });
    if (expense.paidAt !== null) {
      const remainingMinor = calculateRemainder(expense, payments);
      if (!wasPaid) await insertRemainderPayment(transaction, { expense, remainingMinor }, expense.paidAt);
      if (!wasPaid || !previous.recurringMonthly) await insertNextInstance(transaction, expense);
    }
    if (!previous && (await selectSettings(transaction)).lastSharePct !== expense.mySharePct) {
      await upsertSettings(transaction, { lastSharePct: expense.mySharePct });
    }
    return expense;
  });
}

/** Records a payment of the remainder, dated today, and continues the series. Returns null when it is already paid. */
export function markExpensePaid({ repository }: Services, expenseId: string): Promise<MarkPaidResult | null> {
  return repository.runTransaction(async (transaction) => {
    const account = await selectRequiredAccount(transaction, expenseId);
    if (account.expense.status === 'paid') return null;
    const today = getInstantDate(transaction.now);
    const paymentId = await insertRemainderPayment(transaction, account, today);
    await patchRecord(transaction, 'expense', expenseId, { status: 'paid', paidAt: today });
    return { expenseId, paymentId, nextInstanceId: await insertNextInstance(transaction, account.expense) };
  });
}

async function isExpenseUnmodified(handle: DatabaseHandle, expenseId: string): Promise<boolean> {
  const versions = await selectPriorVersions(handle, 'expense', [expenseId]);
  const payments = await selectRecords(handle, 'payment', { where: { expenseId } });
  return versions.length === 0 && payments.length === 0;
}

/** Reverses `markExpensePaid`. The next instance is kept if it has been edited or has a payment. */
export function undoMarkPaid({ repository }: Services, result: MarkPaidResult): Promise<void> {
  const { expenseId, paymentId, nextInstanceId } = result;
  return repository.runTransaction(async (transaction) => {
    if (paymentId) await setRecordDeleted(transaction, 'payment', paymentId, true);
    await reconcileExpense(transaction, expenseId);
    if (nextInstanceId && (await isExpenseUnmodified(transaction, nextInstanceId))) {
      await setRecordDeleted(transaction, 'expense', nextInstanceId, true);
    }
  });
}

/** Continues a series without paying `expenseId`. Returns the new id, or null when next month has an instance. */
export function addNextInstance({ repository }: Services, expenseId: string): Promise<string | null> {
  return repository.runTransaction(async (transaction) =>
    insertNextInstance(transaction, (await selectRequiredAccount(transaction, expenseId)).expense),
  );
}
