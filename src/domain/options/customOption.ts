import { z } from 'zod';

import type { RecordDefinition, Stored } from '../recordDefinition';
import { createKeySchema, createLabelSchema } from '../validation';
import { INCIDENT_CATEGORIES } from './incidentCategories';

export const OPTION_LIST_LABELS = {
  scenario: 'Scenarios',
  topic: 'Topics',
  tone: 'Tones',
  redFlag: 'Red flags',
  childCondition: 'Child conditions',
  expenseCategory: 'Expense categories',
};

export const customOptionSchema = z
  .object({
    list: createKeySchema(OPTION_LIST_LABELS),
    /** The incident category of a scenario; null in other lists. */
    parentKey: createKeySchema(INCIDENT_CATEGORIES).nullable(),
    label: createLabelSchema('Enter a label.'),
    hidden: z.boolean(),
  })
  .refine((option) => (option.list === 'scenario') === (option.parentKey !== null), {
    path: ['parentKey'],
    error: 'Choose a category.',
  });

export type CustomOption = Stored<typeof customOptionSchema>;

/** One set of chips. Labels are unique within a scope. */
export type OptionScope = Pick<CustomOption, 'list' | 'parentKey'>;

export const customOptionDefinition: RecordDefinition<typeof customOptionSchema> = {
  schema: customOptionSchema,
  typeLabel: 'Custom option',
  dateField: 'createdAt',
  getTitle: (option) => option.label,
  fields: [
    { label: 'List', kind: 'choice', formatValue: (option) => OPTION_LIST_LABELS[option.list] },
    {
      label: 'Category',
      kind: 'choice',
      formatValue: ({ parentKey }) => (parentKey ? INCIDENT_CATEGORIES[parentKey].label : ''),
    },
    { label: 'Label', kind: 'freeText', formatValue: (option) => option.label },
    { label: 'Hidden', kind: 'formatted', formatValue: (option) => (option.hidden ? 'Yes' : 'No') },
  ],
};
