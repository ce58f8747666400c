import { z } from 'zod';

import { getUserMessage } from '../errors';
import type { FieldDescriptor } from '../recordDefinition';
import { isCurrencyCode } from './currency';
import { AMOUNT_MESSAGES } from './parseAmount';

/** A form passes the error of `parseAmount` as the input, so that it is reported along with other fields' errors. */
export const amountMinorSchema = z
  .int({ error: ({ input }) => getUserMessage(input, AMOUNT_MESSAGES.empty) })
  .positive(AMOUNT_MESSAGES.notPositive);

export const currencySchema = z.string().refine(isCurrencyCode, { error: 'Choose a currency.', abort: true });

/** The issue for a refinement with `isWithinAmountLimit`. */
export const AMOUNT_LIMIT_ISSUE = { path: ['amountMinor'], error: AMOUNT_MESSAGES.tooLarge };

export const AMOUNT_FIELDS: FieldDescriptor<{ amountMinor: number; currency: string }>[] = [
  {
    label: 'Amount',
    kind: 'formatted',
    formatValue: ({ amountMinor, currency }, { formatter }) => formatter.formatMoney(amountMinor, currency),
  },
  { label: 'Currency', kind: 'choice', formatValue: ({ currency }) => currency },
];
