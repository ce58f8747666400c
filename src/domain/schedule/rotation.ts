import { z } from 'zod';

import { parentSchema } from '../people';
import { localDateSchema, localTimeSchema } from '../validation';

const recurrenceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('weekly'), anchorDate: localDateSchema, intervalWeeks: z.int().min(1) }),
  z.object({ kind: z.literal('monthly'), weekday: z.int().min(0).max(6), ordinals: z.array(z.int()) }),
]);

const recurringPeriodSchema = z.object({
  parent: parentSchema,
  recurrence: recurrenceSchema,
  startOffsetDays: z.int(),
  startTime: localTimeSchema,
  endOffsetDays: z.int(),
  endTime: localTimeSchema,
});

export const rotationSchema = z.object({
  cycleDays: z.int().min(1).max(28),
  anchorDate: localDateSchema,
  assignments: z.array(parentSchema),
  exchangeTime: localTimeSchema,
  periods: z.array(recurringPeriodSchema),
});
