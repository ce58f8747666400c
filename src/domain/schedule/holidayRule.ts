import { z } from 'zod';

import { parentSchema } from '../people';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { createLabelSchema, localDateSchema, localTimeSchema } from '../validation';

const dateRuleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('monthDay'), month: z.int(), day: z.int() }),
  z.object({ kind: z.literal('nthWeekday'), month: z.int(), weekday: z.int(), ordinal: z.int() }),
  z.object({ kind: z.literal('easter') }),
]);

const boundarySchema = z.object({ dateRule: dateRuleSchema, offsetDays: z.int(), time: localTimeSchema.nullable() });

export const holidayRuleSchema = z.object({
  name: createLabelSchema('Enter a name.', 60),
  parent: parentSchema,
  start: boundarySchema,
  end: boundarySchema,
  yearParity: z.enum(['all', 'even', 'odd']),
  effectiveFrom: localDateSchema.nullable(),
  effectiveTo: localDateSchema.nullable(),
});

export type HolidayRule = Stored<typeof holidayRuleSchema>;

export const holidayRuleDefinition: RecordDefinition<typeof holidayRuleSchema> = {
  schema: holidayRuleSchema,
  typeLabel: 'Holiday',
  dateField: 'createdAt',
  getTitle: (rule) => rule.name,
  fields: [],
};
