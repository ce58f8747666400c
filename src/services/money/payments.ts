import { selectUnsettledAccounts } from '../../db/queries/moneyQueries';
import { selectRecord, selectRecords, selectRequiredRecord } from '../../db/queries/recordQueries';
import type { DatabaseHandle } from '../../db/Repository';
import { setRecordDeleted, writeRecord } from '../../db/writeRecord';
import type { AttachmentFile } from '../../domain/attachments';
import type { LocalDate } from '../../domain/dates';
import { UserError } from '../../domain/errors';
import { createFormatter, type Formatter } from '../../domain/formatter';
import {
  allocateTransfer,
  calculateRemainder,
  expenseDefinition,
  getDebt,
  getPaymentTerms,
  listDebts,
  paymentInputSchema,
  supportOrderDefinition,
  type Payment,
  type PaymentInput,
  type PaymentTerms,
} from '../../domain/money';
import { assertSameTerms, assertWithinRemainder } from '../../domain/money/paymentRules';
import { getOrderAmount } from '../../domain/money/supportSchedule';
import { parseInput } from '../../domain/validation';
import { getCurrentDate } from '../../platform/Clock';
import type { Services } from '../Services';
import { reconcileExpense, selectRequiredAccount } from './settlement';

/** The record that a payment is for. Exactly one id is set. */
export type PaymentTarget = Partial<Pick<Payment, 'expenseId' | 'supportOrderId'>>;

type PaymentWrite<Fields> = { id: string; fields: PaymentInput & Fields; attachments?: AttachmentFile[] };

export type TargetSummary = PaymentTerms & {
  title: string;
  /** The remainder of an expense, or the installment amount of a support order. */
  expectedMinor: number;
};

/** The payment `id` does not count toward the remainder. Throws when the target is deleted. */
async function selectTargetSummary(
  handle: DatabaseHandle,
  { id, expenseId, supportOrderId, date }: PaymentTarget & { id?: string; date: LocalDate },
): Promise<TargetSummary> {
  if (expenseId) {
    const { expense, payments } = await selectRequiredAccount(handle, expenseId);
    const otherPayments = payments.filter((payment) => payment.id !== id);
    const expectedMinor = calculateRemainder(expense, otherPayments);
    return { ...getPaymentTerms(expense), title: expenseDefinition.getTitle(expense), expectedMinor };
  }
  const [order] = await selectRecords(handle, 'supportOrder', { where: { id: supportOrderId ?? '' } });
  if (!order) {
    throw new UserError(`No undeleted support order has id ${supportOrderId}`, {
      userMessage: 'This support order was deleted.',
    });
  }
  const { payer, currency } = order;
  return { payer, currency, title: supportOrderDefinition.getTitle(order), expectedMinor: getOrderAmount(order, date) };
}

/** Returns the terms of the payment's target. Throws when it is an expense with less than `amountMinor` left. */
async function validateTarget(
  handle: DatabaseHandle,
  payment: PaymentTarget & PaymentInput & { id: string },
  formatter: Formatter,
): Promise<PaymentTerms> {
  const { payer, currency, expectedMinor } = await selectTargetSummary(handle, payment);
  if (payment.expenseId) assertWithinRemainder({ ...payment, currency }, expectedMinor, formatter);
  return { payer, currency };
}

export function getTargetSummary(
  { repository, clock }: Services,
  target: PaymentTarget,
  editedPaymentId?: string,
): Promise<TargetSummary> {
  return repository.runQuery((handle) =>
    selectTargetSummary(handle, { ...target, id: editedPaymentId, date: getCurrentDate(clock) }),
  );
}

/** Creates or edits a payment, then marks its expense paid or reopens it. An edit cannot change the target. */
export function savePayment(services: Services, write: PaymentWrite<PaymentTarget>): Promise<Payment> {
  const { id, fields, attachments } = write;
  const formatter = createFormatter(services.deviceLocale.getPreferences());
  return services.repository.runTransaction(async (transaction) => {
    const previous = await selectRecord(transaction, 'payment', id);
    const { expenseId = null, supportOrderId = null } = previous ?? fields;
    const input = { ...parseInput(paymentInputSchema, fields), expenseId, supportOrderId };
    const terms = await validateTarget(transaction, { ...input, id }, formatter);
    const payment = await writeRecord(transaction, 'payment', {
      id,
      fields: { ...input, ...terms, transferId: previous?.transferId ?? null },
      attachments,
    });
    if (expenseId) await reconcileExpense(transaction, expenseId);
    return payment;
  });
}

/** Splits one transfer into a payment for each open expense that `payer` owes for, oldest first. */
export function saveTransfer(services: Services, write: PaymentWrite<PaymentTerms>): Promise<void> {
  const { id, fields, attachments } = write;
  const formatter = createFormatter(services.deviceLocale.getPreferences());
  return services.repository.runTransaction(async (transaction) => {
    // The first payment takes `id`, which makes a repeated write a no-op.
    if (await selectRecord(transaction, 'payment', id)) return;
    const { amountMinor: transferMinor } = parseInput(paymentInputSchema, fields);
    const debt = getDebt(listDebts(await selectUnsettledAccounts(transaction)), fields);
    assertWithinRemainder(fields, debt.remainingMinor, formatter);

    const allocations = allocateTransfer(debt, transferMinor);
    const transferId = allocations.length > 1 ? id : null;
    for (const [index, { expense, amountMinor }] of allocations.entries()) {
      await writeRecord(transaction, 'payment', {
        ...(index === 0 ? { id, attachments } : { id: transaction.cryptoProvider.generateUuid() }),
        fields: { ...fields, amountMinor, expenseId: expense.id, supportOrderId: null, transferId },
      });
      await reconcileExpense(transaction, expense.id);
    }
  });
}

/** Soft-deletes a payment and reopens its expense. */
export function deletePayment({ repository }: Services, paymentId: string): Promise<void> {
  return repository.runTransaction(async (transaction) => {
    const { expenseId, deletedAt } = await selectRequiredRecord(transaction, 'payment', paymentId);
    if (deletedAt !== null) return;
    await setRecordDeleted(transaction, 'payment', paymentId, true);
    if (expenseId) await reconcileExpense(transaction, expenseId);
  });
}

/** Reverses `deletePayment`, under the rules for a new payment. */
export function undeletePayment({ repository, deviceLocale }: Services, paymentId: string): Promise<void> {
  const formatter = createFormatter(deviceLocale.getPreferences());
  return repository.runTransaction(async (transaction) => {
    const payment = await selectRequiredRecord(transaction, 'payment', paymentId);
    assertSameTerms(await validateTarget(transaction, payment, formatter), [payment], 'payer');
    await setRecordDeleted(transaction, 'payment', paymentId, false);
    if (payment.expenseId) await reconcileExpense(transaction, payment.expenseId);
  });
}
