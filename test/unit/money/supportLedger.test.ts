import fc from 'fast-check';

import { addDaysToDate } from '../../../src/domain/dates';
import { calculateSupportLedger, supportOrderSchema, type SupportOrder } from '../../../src/domain/money';
import { buildPayment, buildSupportOrder } from '../../fakes/moneyBuilders';

function calculateLedger(fields: Partial<SupportOrder>, payments: [string, number][], asOfDate: string) {
  const order = buildSupportOrder(fields);
  const records = payments.map(([date, amountMinor]) => buildPayment({ supportOrderId: order.id, date, amountMinor }));
  return calculateSupportLedger(order, records, asOfDate);
}

test.each<[Partial<SupportOrder>, string]>([
  [{ frequency: 'weekly', firstDueDate: '2027-03-05' }, '03-05 03-12 03-19 03-26'],
  [{ frequency: 'everyTwoWeeks', firstDueDate: '2027-02-17' }, '02-17 03-03 03-17 03-31'],
  [{ frequency: 'monthly', firstDueDate: '2027-01-31' }, '01-31 02-28 03-31'],
  [{ frequency: 'twiceMonthly', firstDueDate: '2027-02-15', secondDayOfMonth: 31 }, '02-15 02-28 03-15 03-31'],
  [{ frequency: 'twiceMonthly', firstDueDate: '2027-02-15', secondDayOfMonth: 1 }, '02-15 03-01 03-15'],
  [{ endDate: '2027-02-01' }, '01-01 02-01'],
  [{ firstDueDate: '2027-04-01' }, ''],
])('an order with %j is due on "%s" through March', (fields, expectedDates) => {
  const { installments } = calculateLedger(fields, [], '2027-03-31');
  expect(installments.map(({ dueDate }) => dueDate.slice(5)).join(' ')).toBe(expectedDates);
});

test('payments go to the oldest installment first', () => {
  const payments: [string, number][] = [
    ['2027-03-01', 60000],
    ['2027-01-01', 50000],
  ];
  expect(calculateLedger({}, payments, '2027-04-11')).toMatchObject({
    dueMinor: 200000,
    paidMinor: 110000,
    arrearsMinor: 90000,
    installments: [
      { paidMinor: 50000, paidInFullOn: '2027-01-01', daysLate: 0, arrearsMinor: 0 },
      { paidMinor: 50000, paidInFullOn: '2027-03-01', daysLate: 28, arrearsMinor: 0 },
      { paidMinor: 10000, paidInFullOn: null, daysLate: 41, arrearsMinor: 40000 },
      { paidMinor: 0, paidInFullOn: null, daysLate: 10, arrearsMinor: 90000 },
    ],
  });
});

test('an overpayment carries forward', () => {
  const payments: [string, number][] = [['2026-12-30', 120000]];
  expect(calculateLedger({}, payments, '2027-01-20')).toMatchObject({ creditMinor: 70000, arrearsMinor: 0 });
  expect(calculateLedger({}, payments, '2027-03-02')).toMatchObject({
    creditMinor: 0,
    installments: [{ daysLate: 0 }, { daysLate: 0 }, { paidMinor: 20000, daysLate: 1 }],
  });
});

test('an installment is not in arrears on its due date', () => {
  expect(calculateLedger({}, [], '2027-02-01')).toMatchObject({ arrearsMinor: 50000, dueTodayMinor: 50000 });
});

test('a changed amount applies to installments due on or after its date', () => {
  const amountChanges = [
    { effectiveFrom: '2027-02-01', amountMinor: 55000 },
    { effectiveFrom: '2027-03-02', amountMinor: 30000 },
  ];
  const { installments, nextInstallment } = calculateLedger({ amountChanges }, [], '2027-03-15');
  expect(installments.map(({ dueMinor }) => dueMinor)).toEqual([50000, 55000, 55000]);
  expect(nextInstallment).toEqual({ dueDate: '2027-04-01', dueMinor: 30000 });
});

test('deleted, unrelated and later payments are ignored', () => {
  const order = buildSupportOrder({ endDate: '2027-01-31' });
  const payments = [
    buildPayment({ supportOrderId: order.id, deletedAt: order.createdAt }),
    buildPayment({ supportOrderId: order.id, date: '2027-01-16' }),
    buildPayment({ supportOrderId: 'other' }),
    buildPayment({ expenseId: 'expense' }),
  ];
  expect(calculateSupportLedger(order, payments, '2027-01-15')).toMatchObject({ paidMinor: 0, nextInstallment: null });
});

test('the totals equal the sums over the installments', () => {
  const dateArbitrary = fc.nat(500).map((dayCount) => addDaysToDate('2027-01-01', dayCount));
  const amountArbitrary = fc.integer({ min: 1, max: 90000 });
  const orderArbitrary = fc
    .record({
      frequency: fc.constantFrom('weekly', 'everyTwoWeeks', 'twiceMonthly', 'monthly'),
      firstDueDate: fc.nat(60).map((dayCount) => addDaysToDate('2027-01-01', dayCount)),
      secondDayOfMonth: fc.integer({ min: 1, max: 31 }),
      endDate: fc.option(dateArbitrary, { freq: 2 }),
      amountChanges: fc.array(fc.record({ effectiveFrom: dateArbitrary, amountMinor: amountArbitrary }), {
        maxLength: 3,
      }),
    })
    .map((fields) => supportOrderSchema.safeParse(buildSupportOrder(fields)).data)
    .filter((order) => order !== undefined);
  const paymentsArbitrary = fc.array(fc.tuple(dateArbitrary, amountArbitrary));

  fc.assert(
    fc.property(orderArbitrary, paymentsArbitrary, dateArbitrary, (order, payments, asOfDate) => {
      const ledger = calculateLedger(order, payments, asOfDate);
      const sumField = (field: 'dueMinor' | 'paidMinor' | 'remainingMinor') =>
        ledger.installments.reduce((total, installment) => total + installment[field], 0);
      expect(ledger.dueMinor).toBe(sumField('dueMinor'));
      expect(ledger.paidMinor - ledger.creditMinor).toBe(sumField('paidMinor'));
      expect(ledger.arrearsMinor + ledger.dueTodayMinor).toBe(sumField('remainingMinor'));
      expect(ledger.arrearsMinor).toBe(ledger.installments.at(-1)?.arrearsMinor ?? 0);
    }),
    { seed: 2027, numRuns: 300 },
  );
});

const change = { effectiveFrom: '2027-06-01', amountMinor: 100 };

test.each<[Partial<SupportOrder>, string]>([
  [{ endDate: '2026-12-31' }, 'endDate'],
  [{ frequency: 'twiceMonthly' }, 'secondDayOfMonth'],
  [{ frequency: 'twiceMonthly', secondDayOfMonth: 1 }, 'secondDayOfMonth'],
  [{ amountMinor: 99_999_999_901 }, 'amountMinor'],
  [{ currency: 'ZZZ' }, 'currency'],
  [{ amountChanges: [change], firstDueDate: '2027-06-01' }, 'amountChanges.0.effectiveFrom'],
  [{ amountChanges: [change], endDate: '2027-05-31' }, 'amountChanges.0.effectiveFrom'],
  [{ amountChanges: [change, change] }, 'amountChanges.1.effectiveFrom'],
])('supportOrderSchema rejects %j at %s', (fields, expectedPath) => {
  const { error } = supportOrderSchema.safeParse(buildSupportOrder(fields));
  expect(error?.issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
});
