import { selectAttachments } from '../../db/queries/attachmentQueries';
import { selectRecords, selectRequiredRecord } from '../../db/queries/recordQueries';
import type { Attachment } from '../../domain/attachments';
import type { Expense, Payment } from '../../domain/money';
import type { Services } from '../Services';

export type PaymentLinks = {
  /** The payment's expense, or every expense of its transfer, with the amount that each received. */
  allocations: { expense: Expense; amountMinor: number }[];
  /** The proof of the transfer, when another payment holds it. */
  transferProof: Attachment[];
};

export function getPaymentLinks({ repository }: Services, payment: Payment): Promise<PaymentLinks> {
  const { id, transferId } = payment;
  return repository.runQuery(async (handle) => {
    const payments = transferId ? await selectRecords(handle, 'payment', { where: { transferId } }) : [payment];
    const allocations: PaymentLinks['allocations'] = [];
    for (const { expenseId, amountMinor } of payments) {
      if (!expenseId) continue;
      allocations.push({ amountMinor, expense: await selectRequiredRecord(handle, 'expense', expenseId) });
    }
    const transferProof = transferId && transferId !== id ? await selectAttachments(handle, [transferId]) : [];
    return { allocations, transferProof };
  });
}
