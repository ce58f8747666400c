import type { Formatter } from '../formatter';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { capitalizeText } from '../text';
import { localDateSchema } from '../validation';
import { getCycleName, ROTATION_FIELDS, rotationSchema } from './rotation';

export const patternSchema = rotationSchema.safeExtend({ effectiveFrom: localDateSchema.nullable() });

export type Pattern = Stored<typeof patternSchema>;

export function describePatternStart({ effectiveFrom }: Pick<Pattern, 'effectiveFrom'>, formatter: Formatter): string {
  return `From ${effectiveFrom ? formatter.formatDate(effectiveFrom) : 'the beginning'}`;
}

export const patternDefinition: RecordDefinition<typeof patternSchema> = {
  schema: patternSchema,
  typeLabel: 'Pattern',
  dateField: 'createdAt',
  getTitle: (pattern) => `${capitalizeText(getCycleName(pattern))} pattern`,
  fields: [
    {
      label: 'Applies',
      kind: 'formatted',
      formatValue: (pattern, { formatter }) => describePatternStart(pattern, formatter),
    },
    ...ROTATION_FIELDS,
  ],
};
