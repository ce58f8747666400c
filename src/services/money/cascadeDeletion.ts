import { selectRecords } from '../../db/queries/recordQueries';
import type { Transaction } from '../../db/Repository';
import { setRecordDeleted } from '../../db/writeRecord';
import type { Services } from '../Services';

export type CascadeDeletion = { entityType: 'expense' | 'supportOrder'; id: string; paymentIds: string[] };

async function setAllDeleted(transaction: Transaction, deletion: CascadeDeletion, isDeleted: boolean): Promise<void> {
  await setRecordDeleted(transaction, deletion.entityType, deletion.id, isDeleted);
  for (const paymentId of deletion.paymentIds) await setRecordDeleted(transaction, 'payment', paymentId, isDeleted);
}

/** Soft-deletes an expense or a support order together with its payments. */
export function deleteWithPayments(
  { repository }: Services,
  entityType: CascadeDeletion['entityType'],
  id: string,
): Promise<CascadeDeletion> {
  return repository.runTransaction(async (transaction) => {
    const where = entityType === 'expense' ? { expenseId: id } : { supportOrderId: id };
    const payments = await selectRecords(transaction, 'payment', { where });
    const deletion = { entityType, id, paymentIds: payments.map((payment) => payment.id) };
    await setAllDeleted(transaction, deletion, true);
    return deletion;
  });
}

/** Reverses `deleteWithPayments`. Payments that were deleted before it stay deleted. */
export function undeleteWithPayments({ repository }: Services, deletion: CascadeDeletion): Promise<void> {
  return repository.runTransaction((transaction) => setAllDeleted(transaction, deletion, false));
}
