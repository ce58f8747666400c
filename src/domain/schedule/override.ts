import type { RecordDefinition, Stored } from '../recordDefinition';
import { createLabelSchema, localDateSchema, localTimeSchema } from '../validation';
import { rotationSchema } from './rotation';

export const overrideSchema = rotationSchema.extend({
  name: createLabelSchema('Enter a name.', 60),
  startDate: localDateSchema,
  endDate: localDateSchema,
  startTime: localTimeSchema.nullable(),
  endTime: localTimeSchema.nullable(),
});

export type Override = Stored<typeof overrideSchema>;

export const overrideDefinition: RecordDefinition<typeof overrideSchema> = {
  schema: overrideSchema,
  typeLabel: 'Override',
  dateField: 'startDate',
  getTitle: (override) => override.name,
  fields: [],
};
