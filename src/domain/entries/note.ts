import { z } from 'zod';

import type { RecordDefinition } from '../recordDefinition';
import { instantSchema, textSchema } from '../validation';

export const noteSchema = z
  .object({ title: textSchema, body: textSchema, occurredAt: instantSchema })
  .refine((note) => note.title !== '' || note.body !== '', { path: ['title'], error: 'Enter a title or a note.' });

export const noteDefinition: RecordDefinition<typeof noteSchema> = {
  schema: noteSchema,
  typeLabel: 'Note',
  dateField: 'occurredAt',
  getTitle: (note) => note.title || 'Note',
  fields: [
    {
      label: 'When',
      kind: 'formatted',
      formatValue: ({ occurredAt }, { formatter }) => formatter.formatInstant(occurredAt),
    },
    { label: 'Title', kind: 'freeText', formatValue: (note) => note.title },
    { label: 'Note', kind: 'freeText', formatValue: (note) => note.body },
  ],
};
