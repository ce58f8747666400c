import { z } from 'zod';

import { parentSchema } from '../people';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { createLabelSchema, localDateSchema, textSchema } from '../validation';
import { isCurrencyCode } from './currency';

export const expenseSchema = z.object({
  date: localDateSchema,
  amountMinor: z.int().positive(),
  currency: z.string().refine(isCurrencyCode, 'Choose a currency.'),
  category: createLabelSchema('Choose a category.'),
  description: textSchema,
  paidBy: parentSchema,
  mySharePct: z.int().min(0).max(100),
  status: z.enum(['unpaid', 'requested', 'paid', 'disputed']),
  requestedAt: localDateSchema.nullable(),
  paidAt: localDateSchema.nullable(),
  recurringMonthly: z.boolean(),
  seriesId: z.string().nullable(),
  seriesDayOfMonth: z.int().min(1).max(31).nullable(),
});

export type Expense = Stored<typeof expenseSchema>;

export const expenseDefinition: RecordDefinition<typeof expenseSchema> = {
  schema: expenseSchema,
  typeLabel: 'Expense',
  dateField: 'date',
  getTitle: (expense) => expense.description || expense.category,
  fields: [],
};
