import { z } from 'zod';

import { parentSchema } from '../people';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { localDateSchema, textSchema } from '../validation';
import { AMOUNT_FIELDS, AMOUNT_LIMIT_ISSUE, amountMinorSchema, currencySchema } from './amountFields';
import { isWithinAmountLimit } from './parseAmount';

export const PAYMENT_METHODS = ['Bank transfer', 'Payment app', 'Cash', 'Check', 'From wages', 'Agency', 'Other'];

/** The fields that the user enters. */
export const paymentInputSchema = z.object({
  amountMinor: amountMinorSchema,
  date: localDateSchema,
  method: textSchema,
  note: textSchema,
});

const paymentSchema = paymentInputSchema
  .extend({
    expenseId: z.string().nullable(),
    supportOrderId: z.string().nullable(),
    /** Shared by the payments into which one transfer was split. It is the id of the first, which holds the proof. */
    transferId: z.string().nullable(),
    /** `payer` and `currency` follow from the expense or support order, where they are fixed while payments exist. */
    payer: parentSchema,
    currency: currencySchema,
  })
  .refine(isWithinAmountLimit, AMOUNT_LIMIT_ISSUE)
  .refine(({ expenseId, supportOrderId }) => (expenseId === null) !== (supportOrderId === null), {
    error: 'A payment is for either one expense or one support order.',
  });

export type PaymentInput = z.output<typeof paymentInputSchema>;
export type Payment = Stored<typeof paymentSchema>;

export function sumPayments(payments: Pick<Payment, 'amountMinor'>[]): number {
  return payments.reduce((totalMinor, payment) => totalMinor + payment.amountMinor, 0);
}

export const paymentDefinition: RecordDefinition<typeof paymentSchema> = {
  schema: paymentSchema,
  typeLabel: 'Payment',
  dateField: 'date',
  getTitle: (payment) => (payment.supportOrderId ? 'Child support payment' : 'Expense payment'),
  fields: [
    { label: 'Date', kind: 'formatted', formatValue: ({ date }, { formatter }) => formatter.formatDate(date) },
    ...AMOUNT_FIELDS,
    { label: 'Paid by', kind: 'formatted', formatValue: ({ payer }, { names }) => names[payer] },
    { label: 'For', kind: 'choice', formatValue: (payment) => (payment.supportOrderId ? 'Child support' : 'Expense') },
    { label: 'Method', kind: 'choice', formatValue: (payment) => payment.method },
    { label: 'Note', kind: 'freeText', formatValue: (payment) => payment.note },
  ],
};
