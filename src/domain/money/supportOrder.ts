import { z } from 'zod';

import { splitLocalDate } from '../dates';
import { parentSchema } from '../people';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { compareStrings } from '../text';
import { createKeySchema, localDateSchema, textSchema } from '../validation';
import { AMOUNT_FIELDS, AMOUNT_LIMIT_ISSUE, amountMinorSchema, currencySchema } from './amountFields';
import { AMOUNT_MESSAGES, isWithinAmountLimit } from './parseAmount';

export const SUPPORT_FREQUENCY_LABELS = {
  weekly: 'Weekly',
  everyTwoWeeks: 'Every two weeks',
  twiceMonthly: 'Twice a month',
  monthly: 'Monthly',
};

const DAY_MESSAGE = 'Enter a day of the month from 1 to 31.';

export const supportOrderSchema = z
  .object({
    payer: parentSchema,
    /** The amount of each installment before the first of `amountChanges`. */
    amountMinor: amountMinorSchema,
    currency: currencySchema,
    frequency: createKeySchema(SUPPORT_FREQUENCY_LABELS, 'Choose how often it is due.'),
    firstDueDate: localDateSchema,
    /** The other due day of a twiceMonthly order. */
    secondDayOfMonth: z.int(DAY_MESSAGE).min(1, DAY_MESSAGE).max(31, DAY_MESSAGE).nullable(),
    /** The last date on which an installment can fall. */
    endDate: localDateSchema.nullable(),
    /** Stored in date order. Each applies to the installments due on or after `effectiveFrom`. */
    amountChanges: z.array(z.object({ effectiveFrom: localDateSchema, amountMinor: amountMinorSchema })),
    note: textSchema,
  })
  .refine(isWithinAmountLimit, AMOUNT_LIMIT_ISSUE)
  .superRefine(({ currency, frequency, firstDueDate, secondDayOfMonth, endDate, amountChanges }, context) => {
    const addIssue = (message: string, ...path: (string | number)[]): void =>
      context.addIssue({ code: 'custom', message, path });

    if (frequency === 'twiceMonthly' && secondDayOfMonth === null) addIssue(DAY_MESSAGE, 'secondDayOfMonth');
    if (frequency === 'twiceMonthly' && secondDayOfMonth === splitLocalDate(firstDueDate).day) {
      addIssue('Enter a different day from that of the first due date.', 'secondDayOfMonth');
    }
    if (endDate !== null && endDate < firstDueDate) addIssue('The end can’t be before the first due date.', 'endDate');

    amountChanges.forEach(({ effectiveFrom, amountMinor }, index) => {
      const datePath = ['amountChanges', index, 'effectiveFrom'];
      if (effectiveFrom <= firstDueDate) addIssue('Choose a date after the first due date.', ...datePath);
      if (endDate !== null && effectiveFrom > endDate) addIssue('This is after the order ends.', ...datePath);
      if (amountChanges.findIndex((change) => change.effectiveFrom === effectiveFrom) < index) {
        addIssue('Another change starts on this date.', ...datePath);
      }
      if (!isWithinAmountLimit({ amountMinor, currency })) {
        addIssue(AMOUNT_MESSAGES.tooLarge, 'amountChanges', index, 'amountMinor');
      }
    });
  })
  .transform((order) => ({
    ...order,
    secondDayOfMonth: order.frequency === 'twiceMonthly' ? order.secondDayOfMonth : null,
    amountChanges: [...order.amountChanges].sort((first, second) =>
      compareStrings(first.effectiveFrom, second.effectiveFrom),
    ),
  }));

export type SupportOrderInput = z.output<typeof supportOrderSchema>;
export type SupportOrder = Stored<typeof supportOrderSchema>;

export const supportOrderDefinition: RecordDefinition<typeof supportOrderSchema> = {
  schema: supportOrderSchema,
  typeLabel: 'Support order',
  dateField: 'firstDueDate',
  getTitle: () => 'Child support',
  fields: [
    { label: 'Paid by', kind: 'formatted', formatValue: ({ payer }, { names }) => names[payer] },
    ...AMOUNT_FIELDS,
    {
      label: 'Changed amounts',
      kind: 'formatted',
      formatValue: ({ amountChanges, currency }, { formatter }) =>
        amountChanges
          .map(
            ({ amountMinor, effectiveFrom }) =>
              `${formatter.formatMoney(amountMinor, currency)} from ${formatter.formatDate(effectiveFrom)}`,
          )
          .join('; '),
    },
    { label: 'How often', kind: 'choice', formatValue: (order) => SUPPORT_FREQUENCY_LABELS[order.frequency] },
    {
      label: 'First due date',
      kind: 'formatted',
      formatValue: ({ firstDueDate }, { formatter }) => formatter.formatDate(firstDueDate),
    },
    {
      label: 'Other due day',
      kind: 'formatted',
      formatValue: ({ secondDayOfMonth }) => (secondDayOfMonth ? `Day ${secondDayOfMonth} of each month` : ''),
    },
    {
      label: 'End date',
      kind: 'formatted',
      formatValue: ({ endDate }, { formatter }) => (endDate ? formatter.formatDate(endDate) : ''),
    },
    { label: 'Note', kind: 'freeText', formatValue: (order) => order.note },
  ],
};
