import type { z } from 'zod';

import { createKeySchema } from '../validation';
import { patternSchema, type Pattern } from './pattern';

/** A correction edits the stored pattern. A new pattern is a second record, which leaves earlier dates unchanged. */
export const PATTERN_CHANGE_LABELS = { newPattern: 'It changes on a date', correction: 'I’m correcting a mistake' };

const patternChangeSchema = patternSchema.safeExtend({
  changeKind: createKeySchema(PATTERN_CHANGE_LABELS, 'Choose whether this starts on a date or corrects a mistake.'),
});

export type PatternChange = z.output<typeof patternChangeSchema>;

export function createPatternChangeSchema(editedPattern: Pattern | undefined): typeof patternChangeSchema {
  return patternChangeSchema.superRefine(({ changeKind, effectiveFrom }, context) => {
    if (changeKind === 'correction' || (effectiveFrom ?? '') > (editedPattern?.effectiveFrom ?? '')) return;
    const message = effectiveFrom
      ? 'Choose a date after the start of the pattern that this one replaces.'
      : 'Choose the day on which the new pattern starts.';
    context.addIssue({ code: 'custom', path: ['effectiveFrom'], message });
  });
}
