import { z } from 'zod';

import { countMinutesBetween, type Instant } from '../dates';
import { parentSchema } from '../people';
import type { Names, RecordDefinition, Stored } from '../recordDefinition';
import { formatDuration } from '../text';
import { createKeySchema, instantSchema, textSchema } from '../validation';

export const EXCHANGE_KIND_LABELS = { dropoff: 'Drop-off', pickup: 'Pickup' };

export const EXCHANGE_OUTCOME_LABELS = { onTime: 'On time', late: 'Late', noShow: 'No-show' };
export type ExchangeOutcome = keyof typeof EXCHANGE_OUTCOME_LABELS;

type ExchangeTimes = { scheduledAt: Instant; actualAt: Instant | null; noShow: boolean };

export function calculateLateMinutes({ scheduledAt, actualAt, noShow }: ExchangeTimes): number {
  return noShow || actualAt === null ? 0 : Math.max(0, countMinutesBetween(scheduledAt, actualAt));
}

export const exchangeSchema = z
  .object({
    kind: createKeySchema(EXCHANGE_KIND_LABELS, 'Choose drop-off or pickup.'),
    scheduledAt: instantSchema,
    actualAt: instantSchema.nullable(),
    noShow: z.boolean(),
    /** The parent who was late or did not come. Null when the exchange was on time. */
    responsibleParent: parentSchema.nullable(),
    location: textSchema,
    childCondition: z.array(textSchema),
    statements: textSchema,
  })
  .refine((exchange) => exchange.noShow || exchange.actualAt !== null, {
    path: ['actualAt'],
    error: 'Choose the actual time, or turn on No-show.',
  })
  .transform((exchange) => {
    const lateMinutes = calculateLateMinutes(exchange);
    return {
      ...exchange,
      lateMinutes,
      actualAt: exchange.noShow ? null : exchange.actualAt,
      responsibleParent: exchange.noShow || lateMinutes > 0 ? exchange.responsibleParent : null,
    };
  })
  .refine((exchange) => exchange.responsibleParent !== null || !(exchange.noShow || exchange.lateMinutes > 0), {
    path: ['responsibleParent'],
    error: 'Choose which parent it was.',
  });

export type Exchange = Stored<typeof exchangeSchema>;

export function describeExchangeOutcome(
  exchange: Pick<Exchange, 'noShow' | 'lateMinutes' | 'responsibleParent'>,
  names: Names,
): string {
  if (exchange.responsibleParent === null) return 'On time';
  const name = names[exchange.responsibleParent];
  return exchange.noShow ? `${name} did not come` : `${name} was ${formatDuration(exchange.lateMinutes)} late`;
}

export const exchangeDefinition: RecordDefinition<typeof exchangeSchema> = {
  schema: exchangeSchema,
  typeLabel: 'Exchange',
  dateField: 'scheduledAt',
  getTitle: (exchange) => EXCHANGE_KIND_LABELS[exchange.kind],
  fields: [
    { label: 'Type', kind: 'choice', formatValue: (exchange) => EXCHANGE_KIND_LABELS[exchange.kind] },
    {
      label: 'Scheduled',
      kind: 'formatted',
      formatValue: ({ scheduledAt }, { formatter }) => formatter.formatInstant(scheduledAt),
    },
    {
      label: 'Actual',
      kind: 'formatted',
      formatValue: ({ actualAt }, { formatter }) => (actualAt ? formatter.formatInstant(actualAt) : ''),
    },
    {
      label: 'Outcome',
      kind: 'choice',
      formatValue: ({ noShow, lateMinutes }) =>
        EXCHANGE_OUTCOME_LABELS[noShow ? 'noShow' : lateMinutes > 0 ? 'late' : 'onTime'],
    },
    { label: 'Minutes late', kind: 'formatted', formatValue: (exchange) => String(exchange.lateMinutes) },
    {
      label: 'Parent late or absent',
      kind: 'formatted',
      formatValue: ({ responsibleParent }, { names }) => (responsibleParent ? names[responsibleParent] : ''),
    },
    { label: 'Location', kind: 'freeText', formatValue: (exchange) => exchange.location },
    { label: 'Child’s condition', kind: 'choice', formatValue: (exchange) => exchange.childCondition.join(', ') },
    { label: 'Statements', kind: 'freeText', formatValue: (exchange) => exchange.statements },
  ],
};
