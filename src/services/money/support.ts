import { sumSupportPayments } from '../../db/queries/moneyQueries';
import { selectRecords } from '../../db/queries/recordQueries';
import { writeRecord, type RecordWrite } from '../../db/writeRecord';
import type { LocalDate } from '../../domain/dates';
import {
  calculateSupportLedger,
  calculateSupportTotals,
  type Payment,
  type SupportLedger,
  type SupportOrder,
  type SupportTotals,
} from '../../domain/money';
import { assertSameTerms } from '../../domain/money/paymentRules';
import type { Services } from '../Services';

export type SupportSummary = { order: SupportOrder; totals: SupportTotals };

/** `payments` are newest first and, unlike `ledger.payments`, include those dated after the as-of date. */
export type SupportAccount = { order: SupportOrder; ledger: SupportLedger; payments: Payment[] };

export function saveSupportOrder({ repository }: Services, write: RecordWrite<'supportOrder'>): Promise<SupportOrder> {
  return repository.runTransaction(async (transaction) => {
    const payments = await selectRecords(transaction, 'payment', { where: { supportOrderId: write.id }, limit: 1 });
    assertSameTerms(write.fields, payments, 'payer');
    return writeRecord(transaction, 'supportOrder', write);
  });
}

/** Returns every order with its totals, latest first, without loading payments or enumerating installments. */
export function listSupportSummaries({ repository }: Services, asOfDate: LocalDate): Promise<SupportSummary[]> {
  return repository.runQuery(async (handle) => {
    const summaries: SupportSummary[] = [];
    for (const order of await selectRecords(handle, 'supportOrder', { dateOrder: 'descending' })) {
      const paidMinor = await sumSupportPayments(handle, order.id, asOfDate);
      summaries.push({ order, totals: calculateSupportTotals(order, paidMinor, asOfDate) });
    }
    return summaries;
  });
}

/** Returns null when the order does not exist or is deleted. */
export function getSupportAccount(
  { repository }: Services,
  supportOrderId: string,
  asOfDate: LocalDate,
): Promise<SupportAccount | null> {
  return repository.runQuery(async (handle) => {
    const [order] = await selectRecords(handle, 'supportOrder', { where: { id: supportOrderId } });
    if (!order) return null;
    const payments = await selectRecords(handle, 'payment', { where: { supportOrderId }, dateOrder: 'descending' });
    return { order, payments, ledger: calculateSupportLedger(order, payments, asOfDate) };
  });
}
