import { z } from 'zod';

import { parentSchema } from '../people';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { instantSchema, localDateSchema, textSchema } from '../validation';

export const dayRecordSchema = z.object({
  date: localDateSchema,
  reassignedTo: parentSchema.nullable(),
  status: z.enum(['unconfirmed', 'asPlanned', 'deviation']),
  plannedParent: parentSchema.nullable(),
  confirmedAt: instantSchema.nullable(),
  deviationType: z.string().nullable(),
  actualParent: parentSchema.nullable(),
  reason: textSchema,
  linkedEntryId: z.string().nullable(),
});

export type DayRecord = Stored<typeof dayRecordSchema>;

export const dayRecordDefinition: RecordDefinition<typeof dayRecordSchema> = {
  schema: dayRecordSchema,
  typeLabel: 'Day',
  dateField: 'date',
  getTitle: (dayRecord) => dayRecord.date,
  fields: [{ label: 'Reason', kind: 'freeText', formatValue: (dayRecord) => dayRecord.reason }],
};
