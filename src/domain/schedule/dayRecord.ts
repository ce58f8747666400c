import { z } from 'zod';

import { parentSchema } from '../people';
import type { DisplayContext, FieldDescriptor, RecordDefinition, Stored } from '../recordDefinition';
import { createKeySchema, createLabelSchema, instantSchema, localDateSchema, textSchema } from '../validation';

export const DAY_STATUS_LABELS = { unconfirmed: 'Not confirmed', asPlanned: 'As planned', deviation: 'Deviation' };

/** Records store the label. */
export const DEVIATION_TYPES = [
  'Late pickup',
  'Late return',
  'Early return',
  'Missed visit',
  'No-show',
  'Canceled',
  'Time refused',
  'Child unwell',
  'Agreed swap',
  'Make-up time',
  'Other',
];

const DEVIATION_TYPE_MESSAGE = 'Choose what was different.';

export const deviationSchema = z.object({
  deviationType: z.string(DEVIATION_TYPE_MESSAGE).pipe(createLabelSchema(DEVIATION_TYPE_MESSAGE)),
  /** The parent who had the overnight. */
  actualParent: parentSchema,
  reason: textSchema,
  linkedEntryId: z.string().nullable(),
});

export type Deviation = z.output<typeof deviationSchema>;

export const dayRecordSchema = z
  .object({
    date: localDateSchema,
    reassignedTo: parentSchema.nullable(),
    status: createKeySchema(DAY_STATUS_LABELS),
    /** The day's parent at the time of confirmation. */
    plannedParent: parentSchema.nullable(),
    confirmedAt: instantSchema.nullable(),
    ...deviationSchema.shape,
    deviationType: deviationSchema.shape.deviationType.nullable(),
    actualParent: parentSchema.nullable(),
  })
  .refine(({ status, plannedParent }) => (status === 'unconfirmed') === (plannedParent === null), {
    path: ['plannedParent'],
    error: 'Only a day with a planned parent can be confirmed.',
  })
  .refine(({ status, deviationType }) => (status === 'deviation') === (deviationType !== null), {
    path: ['deviationType'],
    error: DEVIATION_TYPE_MESSAGE,
  })
  .refine(({ status, actualParent }) => status !== 'deviation' || actualParent !== null, {
    path: ['actualParent'],
    error: 'Choose a parent.',
  });

export type DayRecord = Stored<typeof dayRecordSchema>;
export type DayRecordFields = z.output<typeof dayRecordSchema>;

export const UNCONFIRMED_DAY_FIELDS = {
  status: 'unconfirmed',
  plannedParent: null,
  confirmedAt: null,
  deviationType: null,
  actualParent: null,
  reason: '',
  linkedEntryId: null,
} satisfies Partial<DayRecordFields>;

function describeParentField(
  label: string,
  field: 'reassignedTo' | 'plannedParent' | 'actualParent',
): FieldDescriptor<DayRecordFields> {
  return { label, kind: 'formatted', formatValue: ({ [field]: parent }, { names }) => (parent ? names[parent] : '') };
}

function describeLinkedEntry({ linkedEntryId }: DayRecordFields, { formatter, linkedEntries }: DisplayContext): string {
  if (!linkedEntryId || !linkedEntries) return linkedEntryId ?? '';
  const entry = linkedEntries[linkedEntryId];
  return entry ? `${entry.typeLabel} on ${formatter.formatInstant(entry.occurredAt)}` : 'A deleted entry';
}

export const dayRecordDefinition: RecordDefinition<typeof dayRecordSchema> = {
  schema: dayRecordSchema,
  typeLabel: 'Schedule day',
  dateField: 'date',
  getTitle: ({ status, deviationType, reassignedTo }) =>
    deviationType ?? (status === 'unconfirmed' && reassignedTo ? 'Reassigned' : DAY_STATUS_LABELS[status]),
  fields: [
    {
      label: 'Date',
      kind: 'formatted',
      formatValue: ({ date }, { formatter }) => formatter.formatDate(date, 'weekdayMedium'),
    },
    { label: 'Status', kind: 'choice', formatValue: ({ status }) => DAY_STATUS_LABELS[status] },
    describeParentField('Reassigned to', 'reassignedTo'),
    describeParentField('Planned with', 'plannedParent'),
    describeParentField('Actually with', 'actualParent'),
    { label: 'Deviation type', kind: 'choice', formatValue: ({ deviationType }) => deviationType ?? '' },
    { label: 'Reason', kind: 'freeText', formatValue: ({ reason }) => reason },
    { label: 'Linked entry', kind: 'formatted', formatValue: describeLinkedEntry },
    {
      label: 'Confirmed',
      kind: 'formatted',
      formatValue: ({ confirmedAt }, { formatter }) => (confirmedAt ? formatter.formatInstant(confirmedAt) : ''),
    },
  ],
};
