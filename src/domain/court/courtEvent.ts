import { z } from 'zod';

import type { RecordDefinition, Stored } from '../recordDefinition';
import { createKeySchema, instantSchema, textSchema } from '../validation';

export const COURT_EVENT_TYPE_LABELS = {
  hearing: 'Hearing',
  mediation: 'Mediation',
  filingDeadline: 'Filing deadline',
  attorneyMeeting: 'Attorney meeting',
  other: 'Other',
};

export const courtEventSchema = z.object({
  type: createKeySchema(COURT_EVENT_TYPE_LABELS, 'Choose a type.'),
  title: textSchema,
  startsAt: instantSchema,
  location: textSchema,
  notes: textSchema,
  reminderOffsetsMin: z.array(z.int().positive()),
  notificationIds: z.array(z.string()),
});

export type CourtEvent = Stored<typeof courtEventSchema>;

export const courtEventDefinition: RecordDefinition<typeof courtEventSchema> = {
  schema: courtEventSchema,
  typeLabel: 'Court date',
  dateField: 'startsAt',
  getTitle: (event) => event.title || COURT_EVENT_TYPE_LABELS[event.type],
  fields: [],
};
