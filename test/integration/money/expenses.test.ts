import { EMPTY_EXPENSE_FILTER } from '../../../src/domain/money';
import {
  addNextInstance,
  getBalanceSummary,
  getExpenseItem,
  listExpenses,
  markExpensePaid,
  saveExpense,
  undoMarkPaid,
} from '../../../src/services/money';
import { getProfile } from '../../../src/services/profile';
import { getRecordDetail } from '../../../src/services/records';
import { createTestServices } from '../../fakes/createTestServices';
import { buildExpense, readMoneyRecords, saveTestExpense, saveTestPayment } from '../../fakes/moneyBuilders';
import { importTestFile } from '../../fakes/recordBuilders';

const SERIES_FIELDS = { date: '2027-01-31', recurringMonthly: true };

let services: Awaited<ReturnType<typeof createTestServices>>;

beforeEach(async () => {
  services = await createTestServices();
});

async function readLatestExpense() {
  return (await readMoneyRecords(services)).expenses.at(-1)!;
}

async function readExpenseDates() {
  return (await readMoneyRecords(services)).expenses.map(({ date }) => date);
}

describe('markExpensePaid', () => {
  test('two concurrent calls make one payment of the remainder and one next instance', async () => {
    const { id } = await saveTestExpense(services, SERIES_FIELDS);
    await saveTestPayment(services, { expenseId: id, amountMinor: 2000 });
    await Promise.all([markExpensePaid(services, id), markExpensePaid(services, id)]);
    expect(await readMoneyRecords(services)).toMatchObject({
      expenses: [
        { status: 'paid', paidAt: '2027-01-15' },
        { status: 'unpaid', date: '2027-02-28', seriesId: id },
      ],
      payments: [{ amountMinor: 2000 }, { amountMinor: 3000, date: '2027-01-15', payer: 'coparent', currency: 'USD' }],
    });
  });

  test('records no payment when the debtor has no share', async () => {
    const { id } = await saveTestExpense(services, { mySharePct: 100 });
    const result = await markExpensePaid(services, id);
    expect(await readMoneyRecords(services)).toMatchObject({ expenses: [{ status: 'paid' }], payments: [] });
    await undoMarkPaid(services, result!);
    expect(await readLatestExpense()).toMatchObject({ status: 'unpaid' });
  });

  test.each(['unpaid', 'requested', 'disputed'] as const)(
    'undo restores status %s and removes the payment and the next instance',
    async (status) => {
      const { id } = await saveTestExpense(services, { ...SERIES_FIELDS, status });
      await undoMarkPaid(services, (await markExpensePaid(services, id))!);
      expect(await readMoneyRecords(services)).toMatchObject({ expenses: [{ status, paidAt: null }], payments: [] });
    },
  );

  test.each(['edit', 'payment'])('undo keeps a next instance after its %s', async (change) => {
    const { id } = await saveTestExpense(services, SERIES_FIELDS);
    const result = await markExpensePaid(services, id);
    const nextInstance = await readLatestExpense();
    if (change === 'edit') await saveTestExpense(services, { ...nextInstance, description: 'February' });
    else await saveTestPayment(services, { expenseId: nextInstance.id });
    await undoMarkPaid(services, result!);
    expect(await markExpensePaid(services, id)).toMatchObject({ nextInstanceId: null });
    expect(await readExpenseDates()).toEqual(['2027-01-31', '2027-02-28']);
  });
});

describe('a monthly series', () => {
  test.each([
    ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
    ['2027-12-30', '2028-01-30', '2028-02-29', '2028-03-30'],
  ])('from %s continues on %s, %s and %s', async (...expectedDates) => {
    await saveTestExpense(services, { ...SERIES_FIELDS, date: expectedDates[0] });
    for (let count = 0; count < 3; count += 1) await markExpensePaid(services, (await readLatestExpense()).id);
    expect(await readExpenseDates()).toEqual(expectedDates);
  });

  test('keeps its day after a later instance is edited', async () => {
    await saveTestExpense(services, { ...SERIES_FIELDS, status: 'paid' });
    await saveTestExpense(services, { ...(await readLatestExpense()), date: '2027-02-26', status: 'paid' });
    expect(await readExpenseDates()).toEqual(['2027-01-31', '2027-02-26', '2027-03-31']);
  });

  test('copies no receipt and no request date', async () => {
    const fields = buildExpense({ ...SERIES_FIELDS, status: 'requested', requestedAt: '2027-01-09' });
    const attachments = [await importTestFile(services, 'receipt.txt', new Uint8Array([1]))];
    await saveExpense(services, { id: fields.id, fields, attachments });
    await markExpensePaid(services, fields.id);
    expect(await getRecordDetail(services, 'expense', (await readLatestExpense()).id)).toMatchObject({
      record: { status: 'unpaid', requestedAt: null },
      attachments: [],
    });
  });

  test('offers its next instance from that date on, and neither path duplicates it', async () => {
    const { id } = await saveTestExpense(services, SERIES_FIELDS);
    const isOffered = async () => (await getExpenseItem(services, id))?.isNextInstanceDue;
    services.clock.setInstant('2027-02-27T23:59:00-06:00');
    expect(await isOffered()).toBe(false);
    services.clock.advanceTime(60_000);
    expect(await isOffered()).toBe(true);

    await Promise.all([addNextInstance(services, id), addNextInstance(services, id)]);
    expect(await isOffered()).toBe(false);
    await markExpensePaid(services, id);
    expect(await readExpenseDates()).toEqual(['2027-01-31', '2027-02-28']);
  });
});

describe('saveExpense', () => {
  test('status paid records a payment on paidAt', async () => {
    await saveTestExpense(services, { status: 'paid', paidAt: '2027-01-11', paidBy: 'coparent' });
    const { payments } = await readMoneyRecords(services);
    expect(payments).toMatchObject([{ amountMinor: 5000, date: '2027-01-11', payer: 'me' }]);
  });

  test.each([
    [{ amountMinor: 6000 }, /would be \$30\.00.*Correct the \$50\.00 payment of Jan 10, 2027 first/],
    [{ mySharePct: 51 }, /would be \$49\.00/],
    [{ paidBy: 'coparent' }, /payer can’t change/],
    [{ currency: 'EUR' }, /currency can’t change/],
  ] as const)('refuses %j after 50.00 of 100.00 was repaid', async (changes, expectedMessage) => {
    await saveTestPayment(services, { expenseId: (await saveTestExpense(services)).id, amountMinor: 5000 });
    const expense = await readLatestExpense();
    await expect(saveTestExpense(services, { ...expense, ...changes })).rejects.toMatchObject({
      fieldName: Object.keys(changes)[0],
      userMessage: expect.stringMatching(expectedMessage),
    });
    expect(await readLatestExpense()).toEqual(expense);
  });

  test.each([
    [5000, 12000, 'unpaid'],
    [2000, 4000, 'paid'],
  ])(
    'with %d repaid, a repeated edit to %d leaves it %s with the same payment',
    async (repaidMinor, amountMinor, status) => {
      await saveTestPayment(services, { expenseId: (await saveTestExpense(services)).id, amountMinor: repaidMinor });
      const expense = await readLatestExpense();
      const write = { id: expense.id, fields: { ...expense, amountMinor }, initialStatus: expense.status };
      await saveExpense(services, write);
      await saveExpense(services, write);
      expect(await readMoneyRecords(services)).toMatchObject({
        expenses: [{ status }],
        payments: [{ amountMinor: repaidMinor }],
      });
    },
  );

  test('reopens a repaid expense only together with the deletion of its last payment', async () => {
    const expense = await saveTestExpense(services, { status: 'paid' });
    const paymentId = (await readMoneyRecords(services)).payments[0]!.id;
    const write = { id: expense.id, fields: { ...expense, status: 'unpaid' as const } };
    await expect(saveExpense(services, write)).rejects.toMatchObject({ paymentId });
    await saveExpense(services, { ...write, deletedPaymentId: paymentId });
    expect(await readMoneyRecords(services)).toMatchObject({
      expenses: [{ status: 'unpaid', paidAt: null }],
      payments: [],
    });
  });

  test('remembers the split of the last new expense', async () => {
    const expense = await saveTestExpense(services, { mySharePct: 35 });
    await saveTestExpense(services, { ...expense, mySharePct: 80 });
    expect((await getProfile(services)).settings.lastSharePct).toBe(35);
  });
});

test('listExpenses pages through equal dates, newest first, and combines its filters', async () => {
  for (const [description, date, category, status] of [
    ['d', '2027-01-01', 'School', 'unpaid'],
    ['c', '2027-01-05', 'School', 'paid'],
    ['a', '2027-01-09', 'Food', 'unpaid'],
    ['b', '2027-01-05', 'School', 'unpaid'],
  ] as const) {
    await saveTestExpense(services, { description, date, category, status });
  }
  const firstPage = await listExpenses(services, EMPTY_EXPENSE_FILTER, { cursor: null, limit: 2 });
  const lastPage = await listExpenses(services, EMPTY_EXPENSE_FILTER, { cursor: firstPage.nextCursor, limit: 2 });
  const filteredPage = await listExpenses(
    services,
    { status: 'unpaid', category: 'School' },
    { cursor: null, limit: 9 },
  );
  const descriptions = [firstPage, lastPage, filteredPage].map(({ items }) =>
    items.map(({ expense }) => expense.description).join(''),
  );
  expect(descriptions).toEqual(['ab', 'cd', 'bd']);
  expect(lastPage.nextCursor).toBeNull();
});

test('getBalanceSummary keeps disputes beside the balance and lists non-zero balances first', async () => {
  expect(await getBalanceSummary(services)).toMatchObject([{ currency: 'USD', balanceMinor: 0 }]);
  await saveTestExpense(services, { status: 'disputed', amountMinor: 9000 });
  await saveTestExpense(services, { currency: 'EUR', paidBy: 'coparent' });
  expect(await getBalanceSummary(services)).toEqual([
    { currency: 'EUR', balanceMinor: -5000, openCount: 1, disputedMinor: 0 },
    { currency: 'USD', balanceMinor: 0, openCount: 0, disputedMinor: 4500 },
  ]);
});
