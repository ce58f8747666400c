import { DEFAULT_REPORT_OPTIONS } from '../../../src/domain/reports/reportOptions';
import {
  deletePayment,
  deleteWithPayments,
  getBalanceSummary,
  getExpenseItem,
  getPaymentLinks,
  getSupportAccount,
  listSupportSummaries,
  saveSupportOrder,
  saveTransfer,
  undeletePayment,
  undeleteWithPayments,
} from '../../../src/services/money';
import { loadReportDocument } from '../../../src/services/reports/reportContent';
import { createTestServices } from '../../fakes/createTestServices';
import {
  buildPayment,
  buildSupportOrder,
  readMoneyRecords,
  saveTestExpense,
  saveTestPayment,
} from '../../fakes/moneyBuilders';
import { importTestFile } from '../../fakes/recordBuilders';

let services: Awaited<ReturnType<typeof createTestServices>>;
let expenseId: string;

beforeEach(async () => {
  services = await createTestServices();
  expenseId = (await saveTestExpense(services, { status: 'requested', requestedAt: '2027-01-09' })).id;
});

async function expectExpense(status: string, remainingMinor: number, paidAt: string | null = null) {
  expect(await getExpenseItem(services, expenseId)).toMatchObject({ expense: { status, paidAt }, remainingMinor });
}

test('the last payment marks the expense paid, and lowering or deleting it reopens the expense', async () => {
  await saveTestPayment(services, { expenseId, amountMinor: 2000 });
  await expectExpense('requested', 3000);
  const payment = await saveTestPayment(services, { expenseId, amountMinor: 3000, date: '2027-01-12' });
  await expectExpense('paid', 0, '2027-01-12');
  await deletePayment(services, payment.id);
  await expectExpense('requested', 3000);
  await undeletePayment(services, payment.id);
  await expectExpense('paid', 0, '2027-01-12');
  await saveTestPayment(services, { ...payment, amountMinor: 2999 });
  await expectExpense('requested', 1);
});

test('a new, edited or undeleted payment above the remainder is refused with the amount left', async () => {
  const deletedPayment = await saveTestPayment(services, { expenseId, amountMinor: 4000 });
  await deletePayment(services, deletedPayment.id);
  const payment = await saveTestPayment(services, { expenseId, amountMinor: 2000 });
  const expectRefusal = (write: Promise<unknown>, remainder: string) =>
    expect(write).rejects.toHaveProperty('userMessage', `That is more than the ${remainder} left to pay.`);

  await expectRefusal(saveTestPayment(services, { expenseId, amountMinor: 3001 }), '$30.00');
  await expectRefusal(saveTestPayment(services, { ...payment, amountMinor: 5001 }), '$50.00');
  await expectRefusal(undeletePayment(services, deletedPayment.id), '$30.00');
  await expectExpense('requested', 3000);
});

test('deleting an expense hides its payments, and undo restores only those', async () => {
  await deletePayment(services, (await saveTestPayment(services, { expenseId, amountMinor: 100 })).id);
  await saveTestPayment(services, { expenseId, amountMinor: 2000 });
  const deletion = await deleteWithPayments(services, 'expense', expenseId);
  expect(await readMoneyRecords(services)).toEqual({ expenses: [], payments: [] });
  await expect(saveTestPayment(services, { expenseId })).rejects.toThrow('No undeleted expense');
  await undeleteWithPayments(services, deletion);
  await expectExpense('requested', 3000);
});

describe('saveTransfer', () => {
  test('pays the payer’s open expenses in its currency, oldest first and once', async () => {
    const oldest = await saveTestExpense(services, { date: '2027-01-02' });
    await saveTestExpense(services, { date: '2027-01-14' });
    for (const fields of [{ status: 'disputed' }, { paidBy: 'coparent' }, { currency: 'EUR' }] as const) {
      await saveTestExpense(services, { ...fields, date: '2027-01-01' });
    }
    const fields = buildPayment({ amountMinor: 7000 });
    const attachments = [await importTestFile(services, 'proof.txt', new Uint8Array([1]))];
    await saveTransfer(services, { id: fields.id, fields, attachments });
    await saveTransfer(services, { id: fields.id, fields, attachments });

    const { payments } = await readMoneyRecords(services);
    expect(payments).toHaveLength(2);
    expect(await getPaymentLinks(services, payments[1]!)).toMatchObject({
      allocations: [
        { expense: { id: oldest.id, status: 'paid' }, amountMinor: 5000 },
        { expense: { id: expenseId, status: 'requested' }, amountMinor: 2000 },
      ],
      transferProof: [{ fileName: 'proof.txt' }],
    });
  });

  test('a report prints the proof once while any payment of the transfer is in it', async () => {
    const oldest = await saveTestExpense(services, { date: '2027-01-02', category: 'Dental' });
    await saveTestExpense(services, { date: '2027-01-14', category: 'Travel' });
    const fields = buildPayment({ amountMinor: 12000 });
    const attachments = [await importTestFile(services, 'proof.txt', new Uint8Array([1]))];
    await saveTransfer(services, { id: fields.id, fields, attachments });
    async function listExhibitNames(category: string | null) {
      const options = { ...DEFAULT_REPORT_OPTIONS, reportType: 'finances', category } as const;
      return (await loadReportDocument(services, options)).exhibits.map(({ fileName }) => fileName);
    }

    expect(await listExhibitNames(null)).toEqual(['proof.txt']);
    expect(await listExhibitNames('Travel')).toEqual(['proof.txt']);
    await deleteWithPayments(services, 'expense', oldest.id);
    expect(await listExhibitNames(null)).toEqual(['proof.txt']);
    const { payments } = await readMoneyRecords(services);
    expect((await getPaymentLinks(services, payments[1]!)).transferProof).toMatchObject([{ fileName: 'proof.txt' }]);
    for (const { id } of payments) await deletePayment(services, id);
    expect(await listExhibitNames(null)).toEqual([]);
  });

  test('refuses more than is owed', async () => {
    const fields = buildPayment({ amountMinor: 5001 });
    await expect(saveTransfer(services, { id: fields.id, fields })).rejects.toThrow('remainingMinor (5000)');
    await expectExpense('requested', 5000);
  });
});

test('support payments stay out of the expense balance and fix the order’s payer', async () => {
  const order = buildSupportOrder();
  await saveSupportOrder(services, { id: order.id, fields: order });
  await saveTestPayment(services, { supportOrderId: order.id, amountMinor: 35000 });
  await saveTestPayment(services, { supportOrderId: order.id, date: '2027-01-16' });
  await deletePayment(services, (await saveTestPayment(services, { supportOrderId: order.id })).id);

  const [summary] = await listSupportSummaries(services, '2027-01-15');
  expect(summary?.totals.arrearsMinor).toBe(15000);
  expect((await getSupportAccount(services, order.id, '2027-01-15'))?.ledger).toMatchObject(summary!.totals);
  expect(await getBalanceSummary(services)).toMatchObject([{ balanceMinor: 5000 }]);
  await expect(saveSupportOrder(services, { id: order.id, fields: { ...order, payer: 'me' } })).rejects.toMatchObject({
    fieldName: 'payer',
  });
});
