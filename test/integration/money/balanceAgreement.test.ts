import fc from 'fast-check';

import { addDaysToDate } from '../../../src/domain/dates';
import { UserError } from '../../../src/domain/errors';
import { calculateBalances, type Expense, type Payment } from '../../../src/domain/money';
import {
  deletePayment,
  deleteWithPayments,
  getBalanceSummary,
  getStatement,
  markExpensePaid,
  saveTransfer,
  undeletePayment,
  undeleteWithPayments,
  undoMarkPaid,
} from '../../../src/services/money';
import type { Services } from '../../../src/services/Services';
import { createTestServices } from '../../fakes/createTestServices';
import { buildPayment, readMoneyRecords, saveTestExpense, saveTestPayment } from '../../fakes/moneyBuilders';

const CURRENCIES = ['USD', 'JPY', 'KWD'];
const OPERATION_KINDS = [
  'create',
  'edit',
  'editAmount',
  'pay',
  'markPaid',
  'transfer',
  'editPayment',
  'deletePayment',
  'dispute',
  'delete',
  'undo',
] as const;

const fieldsArbitrary = fc.record({
  amountMinor: fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 999_999_999 })),
  currency: fc.constantFrom(...CURRENCIES),
  date: fc.nat(90).map((dayCount) => addDaysToDate('2026-12-01', dayCount)),
  paidBy: fc.constantFrom('me', 'coparent'),
  mySharePct: fc.nat(100),
  status: fc.constantFrom('unpaid', 'requested', 'paid', 'disputed'),
  recurringMonthly: fc.boolean(),
});
const operationArbitrary = fc.record({
  kind: fc.constantFrom(...OPERATION_KINDS),
  targetIndex: fc.nat(20),
  percent: fc.integer({ min: 1, max: 120 }),
  fields: fieldsArbitrary,
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function calculateExpectedRemainder(expense: Expense, payments: Payment[]) {
  const product =
    BigInt(expense.amountMinor) * BigInt(expense.paidBy === 'me' ? 100 - expense.mySharePct : expense.mySharePct);
  const share = product / 100n + (product % 100n >= 50n ? 1n : 0n);
  return payments
    .filter(({ expenseId }) => expenseId === expense.id)
    .reduce((remainder, { amountMinor }) => remainder - BigInt(amountMinor), share);
}

/** Returns undefined when the operation has no record to act on. */
function startOperation(
  services: Services,
  { kind, targetIndex, percent, fields }: Operation,
  { expenses, payments }: Awaited<ReturnType<typeof readMoneyRecords>>,
  undoStack: (() => Promise<void>)[],
): Promise<unknown> | undefined {
  if (kind === 'create') return saveTestExpense(services, fields);
  if (kind === 'undo') return undoStack.pop()?.();
  const expense = expenses[targetIndex % expenses.length];
  const payment = payments[targetIndex % payments.length];
  if (!expense) return undefined;
  const scaleAmount = (amountMinor: number | bigint) => Math.ceil((Number(amountMinor) * percent) / 100);
  const paymentFields = buildPayment({
    expenseId: expense.id,
    payer: expense.paidBy === 'me' ? 'coparent' : 'me',
    currency: expense.currency,
    date: fields.date,
    amountMinor: scaleAmount(calculateExpectedRemainder(expense, payments)),
  });

  switch (kind) {
    case 'edit':
      return saveTestExpense(services, { ...expense, ...fields });
    case 'editAmount':
      return saveTestExpense(services, { ...expense, amountMinor: scaleAmount(expense.amountMinor) });
    case 'dispute':
      return saveTestExpense(services, { ...expense, status: 'disputed' });
    case 'pay':
      return saveTestPayment(services, paymentFields);
    case 'transfer':
      return saveTransfer(services, { id: paymentFields.id, fields: paymentFields });
    case 'editPayment':
      return payment && saveTestPayment(services, { ...payment, amountMinor: scaleAmount(payment.amountMinor) });
    case 'deletePayment':
      if (payment) undoStack.push(() => undeletePayment(services, payment.id));
      return payment && deletePayment(services, payment.id);
    case 'markPaid':
      return markExpensePaid(services, expense.id).then(
        (result) => result && undoStack.push(() => undoMarkPaid(services, result)),
      );
    case 'delete':
      return deleteWithPayments(services, 'expense', expense.id).then((deletion) =>
        undoStack.push(() => undeleteWithPayments(services, deletion)),
      );
  }
}

async function expectBalancesToAgree(services: Services) {
  const { expenses, payments } = await readMoneyRecords(services);
  const expectedBalances = new Map(CURRENCIES.map((currency) => [currency, 0n]));
  for (const expense of expenses) {
    const remainder = calculateExpectedRemainder(expense, payments);
    expect(expense.status === 'paid' ? remainder === 0n : remainder >= 0n).toBe(true);
    if (expense.status === 'disputed') continue;
    const change = expense.paidBy === 'me' ? remainder : -remainder;
    expectedBalances.set(expense.currency, expectedBalances.get(expense.currency)! + change);
  }

  const header = await getBalanceSummary(services);
  const statements = await getStatement(services);
  const allRecords = await readMoneyRecords(services, true);
  const balances = calculateBalances(allRecords.expenses, allRecords.payments);
  for (const [currency, expectedBalance] of expectedBalances) {
    const actualBalances = [
      header.find((balance) => balance.currency === currency)?.balanceMinor,
      statements.find((statement) => statement.currency === currency)?.lines.at(-1)?.balanceMinor,
      balances[currency],
    ];
    expect(actualBalances.map((balance = 0) => String(balance))).toEqual(Array(3).fill(String(expectedBalance)));
  }
}

test('the header, the statement’s last line and a BigInt calculation agree after every operation', async () => {
  const succeededKinds = new Set<string>();

  async function checkSequence(initialExpenses: Operation['fields'][], operations: Operation[]) {
    const services = await createTestServices();
    const undoStack: (() => Promise<void>)[] = [];
    for (const fields of initialExpenses) await saveTestExpense(services, fields);
    for (const operation of operations) {
      const records = await readMoneyRecords(services);
      await startOperation(services, operation, records, undoStack)?.then(
        () => succeededKinds.add(operation.kind),
        async (error) => {
          expect(error).toBeInstanceOf(UserError);
          expect(await readMoneyRecords(services)).toEqual(records);
        },
      );
      await expectBalancesToAgree(services);
    }
    await services.repository.closeConnection();
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(fieldsArbitrary, { minLength: 2, maxLength: 4 }),
      fc.array(operationArbitrary, { minLength: 15, maxLength: 30 }),
      checkSequence,
    ),
    { seed: 2027, numRuns: 30 },
  );
  expect(succeededKinds).toEqual(new Set(OPERATION_KINDS));
});
