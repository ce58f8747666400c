import { buildStatement, calculateBalances, calculateShare, type Payment } from '../../../src/domain/money';
import { buildExpense, buildPayment } from '../../fakes/moneyBuilders';

const deletedAt = '2027-01-14T09:00:00-06:00';

describe('calculateBalances', () => {
  test.each([
    ['me', 501],
    ['coparent', -501],
  ] as const)('rounds half of 10.01 up for the debtor when paidBy is %s', (paidBy, expectedMinor) => {
    const expense = buildExpense({ amountMinor: 1001, paidBy });
    expect(calculateBalances([expense], [])).toEqual({ USD: expectedMinor });
    expect(calculateShare(expense, paidBy)).toBe(500);
  });

  test('rounds each expense before it nets them by currency', () => {
    const expenses = [
      buildExpense({ amountMinor: 1 }),
      buildExpense({ amountMinor: 1 }),
      buildExpense({ amountMinor: 1000, mySharePct: 30, paidBy: 'coparent' }),
      buildExpense({ amountMinor: 1500, mySharePct: 30, currency: 'JPY' }),
      buildExpense({ mySharePct: 0, paidBy: 'coparent', currency: 'EUR' }),
    ];
    expect(calculateBalances(expenses, [])).toEqual({ USD: -298, JPY: 1050, EUR: 0 });
  });

  test('is exact near the amount limit', () => {
    const expense = buildExpense({ amountMinor: 999_999_998_950, currency: 'KWD', mySharePct: 1 });
    expect(calculateBalances([expense], [])).toEqual({ KWD: 989_999_998_961 });
  });

  test('subtracts only the undeleted payments of the expense, without reading their payer or currency', () => {
    const expense = buildExpense();
    const payments = [
      { expenseId: expense.id, amountMinor: 1200, deletedAt: null } as Payment,
      buildPayment({ expenseId: expense.id, deletedAt }),
      buildPayment({ supportOrderId: 'order' }),
    ];
    expect(calculateBalances([expense], payments)).toEqual({ USD: 3800 });
  });

  test.each([{ status: 'paid' }, { status: 'disputed' }, { deletedAt }] as const)(
    'excludes an expense with %j together with its payments',
    (fields) => {
      const excluded = buildExpense(fields);
      const payments = [buildPayment({ expenseId: excluded.id })];
      expect(calculateBalances([buildExpense(), excluded], payments)).toEqual({ USD: 5000 });
    },
  );
});

describe('buildStatement', () => {
  const expenses = [
    buildExpense({ id: 'open', date: '2027-01-02' }),
    buildExpense({ id: 'disputed', date: '2027-01-05', status: 'disputed' }),
    buildExpense({ date: '2027-01-03', paidBy: 'coparent', amountMinor: 16000, status: 'paid', paidAt: '2027-01-09' }),
    buildExpense({ date: '2027-02-01', currency: 'EUR' }),
  ];
  const payments = [
    buildPayment({ expenseId: 'disputed', date: '2027-01-06' }),
    buildPayment({ expenseId: 'open', date: '2027-01-02' }),
  ];

  test('lists each expense and payment with the balance after it', () => {
    const [dollars, euros] = buildStatement(expenses, payments);
    expect(dollars?.lines.map(({ kind, changeMinor, balanceMinor }) => [kind, changeMinor, balanceMinor])).toEqual([
      ['expense', 5000, 5000],
      ['payment', -2000, 3000],
      ['expense', -8000, -5000],
      ['expense', 0, -5000],
      ['payment', 0, -5000],
      ['settlement', 8000, 3000],
    ]);
    expect(euros).toMatchObject({ currency: 'EUR', closingBalanceMinor: 5000 });
  });

  test('carries earlier lines into the opening balance of a date range', () => {
    expect(buildStatement(expenses, payments, { startDate: '2027-01-03', endDate: '2027-01-05' })).toMatchObject([
      {
        openingBalanceMinor: 3000,
        lines: [{ date: '2027-01-03' }, { date: '2027-01-05' }],
        closingBalanceMinor: -5000,
      },
    ]);
  });
});
