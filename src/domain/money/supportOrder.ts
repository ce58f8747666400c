import { z } from 'zod';

import { parentSchema } from '../people';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { localDateSchema, textSchema } from '../validation';
import { isCurrencyCode } from './currency';

export const supportOrderSchema = z.object({
  payer: parentSchema,
  amountMinor: z.int().positive(),
  currency: z.string().refine(isCurrencyCode, 'Choose a currency.'),
  frequency: z.enum(['weekly', 'everyTwoWeeks', 'twiceMonthly', 'monthly']),
  firstDueDate: localDateSchema,
  /** The other due day of a twiceMonthly order. */
  secondDayOfMonth: z.int().min(1).max(31).nullable(),
  endDate: localDateSchema.nullable(),
  amountChanges: z.array(z.object({ effectiveFrom: localDateSchema, amountMinor: z.int().positive() })),
  note: textSchema,
});

export type SupportOrder = Stored<typeof supportOrderSchema>;

export const supportOrderDefinition: RecordDefinition<typeof supportOrderSchema> = {
  schema: supportOrderSchema,
  typeLabel: 'Support order',
  dateField: 'firstDueDate',
  getTitle: () => 'Child support',
  fields: [],
};
