import { z } from 'zod';

import { INCIDENT_CATEGORIES } from '../options/incidentCategories';
import type { RecordDefinition } from '../recordDefinition';
import { createKeySchema, instantSchema, textSchema } from '../validation';

export const SEVERITY_LABELS = { 1: '1 Minor', 2: '2 Moderate', 3: '3 Serious' };

export const incidentSchema = z
  .object({
    occurredAt: instantSchema,
    category: createKeySchema(INCIDENT_CATEGORIES, 'Choose a category.'),
    scenario: textSchema,
    severity: z.literal([1, 2, 3], 'Choose a severity.'),
    childIds: z.array(z.string()),
    description: textSchema,
    witnesses: textSchema,
  })
  .refine((incident) => incident.scenario !== '' || incident.description !== '', {
    path: ['scenario'],
    error: 'Choose a scenario, or describe what happened below.',
  });

export const incidentDefinition: RecordDefinition<typeof incidentSchema> = {
  schema: incidentSchema,
  typeLabel: 'Incident',
  dateField: 'occurredAt',
  getTitle: (incident) => incident.scenario || INCIDENT_CATEGORIES[incident.category].label,
  fields: [
    {
      label: 'When',
      kind: 'formatted',
      formatValue: ({ occurredAt }, { formatter }) => formatter.formatInstant(occurredAt),
    },
    { label: 'Category', kind: 'choice', formatValue: (incident) => INCIDENT_CATEGORIES[incident.category].label },
    { label: 'Scenario', kind: 'choice', formatValue: (incident) => incident.scenario },
    { label: 'Severity', kind: 'choice', formatValue: (incident) => SEVERITY_LABELS[incident.severity] },
    {
      label: 'Children',
      kind: 'formatted',
      formatValue: ({ childIds }, { names }) => childIds.map((id) => names.children[id]).join(', '),
    },
    { label: 'Description', kind: 'freeText', formatValue: (incident) => incident.description },
    { label: 'Witnesses', kind: 'freeText', formatValue: (incident) => incident.witnesses },
  ],
};
