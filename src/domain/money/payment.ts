import { z } from 'zod';

import type { RecordDefinition, Stored } from '../recordDefinition';
import { localDateSchema, textSchema } from '../validation';

export const paymentSchema = z.object({
  expenseId: z.string().nullable(),
  supportOrderId: z.string().nullable(),
  /** Shared by the payments into which one transfer was split. */
  transferId: z.string().nullable(),
  date: localDateSchema,
  amountMinor: z.int().positive(),
  method: textSchema,
  note: textSchema,
});

export type Payment = Stored<typeof paymentSchema>;

export const paymentDefinition: RecordDefinition<typeof paymentSchema> = {
  schema: paymentSchema,
  typeLabel: 'Payment',
  dateField: 'date',
  getTitle: () => 'Payment',
  fields: [],
};
