import type { RecordDefinition, Stored } from '../recordDefinition';
import { localDateSchema } from '../validation';
import { rotationSchema } from './rotation';

export const patternSchema = rotationSchema.extend({ effectiveFrom: localDateSchema.nullable() });

export type Pattern = Stored<typeof patternSchema>;

export const patternDefinition: RecordDefinition<typeof patternSchema> = {
  schema: patternSchema,
  typeLabel: 'Pattern',
  dateField: 'createdAt',
  getTitle: (pattern) => `${pattern.cycleDays}-day pattern`,
  fields: [],
};
