import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { metadataColumns } from './columns';

export const expenses = sqliteTable(
  'expenses',
  {
    ...metadataColumns,
    date: text().notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    category: text().notNull(),
    description: text().notNull(),
    paidBy: text().notNull(),
    mySharePct: integer().notNull(),
    status: text().notNull(),
    requestedAt: text(),
    paidAt: text(),
    recurringMonthly: integer({ mode: 'boolean' }).notNull(),
    seriesId: text(),
    seriesDayOfMonth: integer(),
  },
  (table) => [
    index('expensesByDate').on(table.date),
    index('expensesByStatus').on(table.status, table.date),
    index('expensesByCategory').on(table.category, table.date),
    index('expensesBySeries').on(table.seriesId, table.date),
  ],
);

export const payments = sqliteTable(
  'payments',
  {
    ...metadataColumns,
    expenseId: text(),
    supportOrderId: text(),
    transferId: text(),
    payer: text().notNull(),
    currency: text().notNull(),
    date: text().notNull(),
    amountMinor: integer().notNull(),
    method: text().notNull(),
    note: text().notNull(),
  },
  (table) => [
    index('paymentsByDate').on(table.date),
    index('paymentsByExpense').on(table.expenseId),
    index('paymentsBySupportOrder').on(table.supportOrderId, table.date),
    index('paymentsByTransfer').on(table.transferId),
  ],
);

export const supportOrders = sqliteTable('supportOrders', {
  ...metadataColumns,
  payer: text().notNull(),
  amountMinor: integer().notNull(),
  currency: text().notNull(),
  frequency: text().notNull(),
  firstDueDate: text().notNull(),
  secondDayOfMonth: integer(),
  endDate: text(),
  amountChanges: text({ mode: 'json' }).notNull(),
  note: text().notNull(),
});
