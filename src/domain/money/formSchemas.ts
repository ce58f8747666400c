// Forms hold numbers as typed text. These schemas convert the text and then apply the record's own rules.
import { z } from 'zod';

import { UserError } from '../errors';
import { expenseInputSchema, type ExpenseInput } from './expense';
import { parseWholeNumber } from './numberText';
import { parseAmount } from './parseAmount';
import { paymentInputSchema, type PaymentInput } from './payment';
import { supportOrderSchema, type SupportOrderInput } from './supportOrder';
import type { PaymentTerms } from './transfer';

type WithText<Fields, Key extends keyof Fields> = Omit<Fields, Key> & Record<Key, string>;

export type ExpenseText = WithText<ExpenseInput, 'amountMinor' | 'mySharePct'>;
export type PaymentText = WithText<PaymentInput, 'amountMinor'> & PaymentTerms;
export type SupportOrderText = WithText<
  Omit<SupportOrderInput, 'amountChanges'>,
  'amountMinor' | 'secondDayOfMonth'
> & { amountChanges: WithText<SupportOrderInput['amountChanges'][number], 'amountMinor'>[] };

/** Like `parseAmount`, but returns its UserError. */
export function tryParseAmount(text: string, currency: string, locale: string): number | UserError {
  try {
    return parseAmount(text, currency, locale);
  } catch (error) {
    if (error instanceof UserError) return error;
    throw error;
  }
}

export function createExpenseFormSchema(locale: string): z.ZodType<ExpenseInput, ExpenseText> {
  return z
    .transform((values: ExpenseText): unknown => ({
      ...values,
      amountMinor: tryParseAmount(values.amountMinor, values.currency, locale),
      mySharePct: parseWholeNumber(values.mySharePct),
      // The form hides paidAt for other statuses, so its value must not fail validation.
      paidAt: values.status === 'paid' ? values.paidAt : null,
    }))
    .pipe(expenseInputSchema);
}

/** The amount is parsed in `fixedCurrency` when it is given, and otherwise in the form's `currency`. */
export function createPaymentFormSchema(locale: string, fixedCurrency?: string): z.ZodType<PaymentInput, PaymentText> {
  return z
    .transform((values: PaymentText): unknown => ({
      ...values,
      amountMinor: tryParseAmount(values.amountMinor, fixedCurrency ?? values.currency, locale),
    }))
    .pipe(paymentInputSchema);
}

export function createSupportOrderFormSchema(locale: string): z.ZodType<SupportOrderInput, SupportOrderText> {
  return z
    .transform((values: SupportOrderText): unknown => ({
      ...values,
      amountMinor: tryParseAmount(values.amountMinor, values.currency, locale),
      secondDayOfMonth: values.frequency === 'twiceMonthly' ? parseWholeNumber(values.secondDayOfMonth) : null,
      amountChanges: values.amountChanges.map((change) => ({
        ...change,
        amountMinor: tryParseAmount(change.amountMinor, values.currency, locale),
      })),
    }))
    .pipe(supportOrderSchema);
}
