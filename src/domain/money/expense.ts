import { z } from 'zod';

import { PARENTS, parentSchema } from '../people';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { createKeySchema, createLabelSchema, localDateSchema, textSchema } from '../validation';
import { AMOUNT_FIELDS, AMOUNT_LIMIT_ISSUE, amountMinorSchema, currencySchema } from './amountFields';
import { isWithinAmountLimit } from './parseAmount';
import { calculateShare, getSharePct } from './shares';

export const EXPENSE_STATUS_LABELS = { unpaid: 'Unpaid', requested: 'Requested', paid: 'Paid', disputed: 'Disputed' };

export type ExpenseStatus = keyof typeof EXPENSE_STATUS_LABELS;

/** A null member matches every expense. */
export type ExpenseFilter = { status: ExpenseStatus | null; category: string | null };

export const EMPTY_EXPENSE_FILTER: ExpenseFilter = { status: null, category: null };

const SHARE_MESSAGE = 'Enter a whole number from 0 to 100.';

/** The fields that the user enters. */
export const expenseInputSchema = z
  .object({
    amountMinor: amountMinorSchema,
    currency: currencySchema,
    category: createLabelSchema('Choose a category.'),
    date: localDateSchema,
    description: textSchema,
    paidBy: parentSchema,
    mySharePct: z.int(SHARE_MESSAGE).min(0, SHARE_MESSAGE).max(100, SHARE_MESSAGE),
    status: createKeySchema(EXPENSE_STATUS_LABELS, 'Choose a status.'),
    requestedAt: localDateSchema.nullable(),
    paidAt: localDateSchema.nullable(),
    recurringMonthly: z.boolean(),
  })
  .refine(isWithinAmountLimit, AMOUNT_LIMIT_ISSUE);

const expenseSchema = expenseInputSchema.safeExtend({
  /** The id of the first expense of the series. */
  seriesId: z.string().nullable(),
  /** The day on which instances fall in months that are long enough. */
  seriesDayOfMonth: z.int().min(1).max(31).nullable(),
});

export type ExpenseInput = z.output<typeof expenseInputSchema>;
export type Expense = Stored<typeof expenseSchema>;

export const expenseDefinition: RecordDefinition<typeof expenseSchema> = {
  schema: expenseSchema,
  typeLabel: 'Expense',
  dateField: 'date',
  getTitle: (expense) => expense.description || expense.category,
  fields: [
    { label: 'Date', kind: 'formatted', formatValue: ({ date }, { formatter }) => formatter.formatDate(date) },
    ...AMOUNT_FIELDS,
    { label: 'Category', kind: 'choice', formatValue: (expense) => expense.category },
    { label: 'Description', kind: 'freeText', formatValue: (expense) => expense.description },
    { label: 'Paid by', kind: 'formatted', formatValue: ({ paidBy }, { names }) => names[paidBy] },
    {
      label: 'Split',
      kind: 'formatted',
      formatValue: (expense, { formatter, names }) =>
        PARENTS.map((parent) => {
          const share = formatter.formatMoney(calculateShare(expense, parent), expense.currency);
          return `${names[parent]} ${getSharePct(expense, parent)}% (${share})`;
        }).join(', '),
    },
    { label: 'Status', kind: 'choice', formatValue: (expense) => EXPENSE_STATUS_LABELS[expense.status] },
    {
      label: 'Reimbursement requested',
      kind: 'formatted',
      formatValue: ({ requestedAt }, { formatter }) => (requestedAt ? formatter.formatDate(requestedAt) : ''),
    },
    {
      label: 'Repaid on',
      kind: 'formatted',
      formatValue: ({ paidAt }, { formatter }) => (paidAt ? formatter.formatDate(paidAt) : ''),
    },
    { label: 'Repeats', kind: 'choice', formatValue: (expense) => (expense.recurringMonthly ? 'Monthly' : '') },
  ],
};
