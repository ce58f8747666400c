import { randomUUID } from 'node:crypto';

import { selectRecords } from '../../src/db/queries/recordQueries';
import type { Expense, Payment, SupportOrder } from '../../src/domain/money';
import { saveExpense, savePayment } from '../../src/services/money';
import type { Services } from '../../src/services/Services';

function createMetadata() {
  const createdAt = '2027-01-15T12:00:00-06:00';
  return { id: randomUUID(), createdAt, updatedAt: createdAt, deletedAt: null };
}

/** The default is $100.00, paid by the user and split equally. */
export function buildExpense(fields: Partial<Expense> = {}): Expense {
  return {
    ...createMetadata(),
    date: '2027-01-08',
    amountMinor: 10000,
    currency: 'USD',
    category: 'Medical',
    description: '',
    paidBy: 'me',
    mySharePct: 50,
    status: 'unpaid',
    requestedAt: null,
    paidAt: null,
    recurringMonthly: false,
    seriesId: null,
    seriesDayOfMonth: null,
    ...fields,
  };
}

export function buildPayment(fields: Partial<Payment>): Payment {
  return {
    ...createMetadata(),
    expenseId: null,
    supportOrderId: null,
    transferId: null,
    payer: 'coparent',
    currency: 'USD',
    date: '2027-01-10',
    amountMinor: 2000,
    method: '',
    note: '',
    ...fields,
  };
}

/** The default is $500.00 from the co-parent on the first of each month. */
export function buildSupportOrder(fields: Partial<SupportOrder> = {}): SupportOrder {
  return {
    ...createMetadata(),
    payer: 'coparent',
    amountMinor: 50000,
    currency: 'USD',
    frequency: 'monthly',
    firstDueDate: '2027-01-01',
    secondDayOfMonth: null,
    endDate: null,
    amountChanges: [],
    note: '',
    ...fields,
  };
}

/** Passing the `id` of an existing expense edits it. */
export function saveTestExpense(services: Services, fields: Partial<Expense> = {}) {
  const expense = buildExpense(fields);
  return saveExpense(services, { id: expense.id, fields: expense });
}

export function saveTestPayment(services: Services, fields: Partial<Payment>) {
  const payment = buildPayment(fields);
  return savePayment(services, { id: payment.id, fields: payment });
}

/** Returns the stored expenses and payments in insertion order. */
export function readMoneyRecords({ repository }: Services, includeDeleted = false) {
  return repository.runQuery(async (handle) => ({
    expenses: await selectRecords(handle, 'expense', { includeDeleted }),
    payments: await selectRecords(handle, 'payment', { includeDeleted }),
  }));
}
