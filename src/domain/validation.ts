import { z } from 'zod';

import { MAX_DATE, MIN_DATE } from './dates';
import { UserError } from './errors';
import { collapseWhitespace } from './text';

const MAX_TEXT_LENGTH = 100_000;

// NUL and unpaired surrogates do not survive a round trip through SQLite's UTF-8 text.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

const storableStringSchema = z.string().overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, '\ufffd'));

/** Free text, stored as typed apart from leading and trailing whitespace. */
export const textSchema = storableStringSchema
  .trim()
  .max(MAX_TEXT_LENGTH, 'This is over the limit of 100,000 characters. Move part of it to another entry.');

/** A required single line of at most `maxLength` code points. */
export function createLabelSchema(requiredMessage: string, maxLength = 40): z.ZodString {
  return storableStringSchema
    .overwrite((text) => collapseWhitespace(text.normalize('NFC')))
    .min(1, requiredMessage)
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

const YEAR_RANGE_MESSAGE = 'Choose a date between 1970 and 2099.';

function isInSupportedRange(value: string): boolean {
  return value >= MIN_DATE && value.slice(0, 10) <= MAX_DATE;
}

export const localDateSchema = z.iso.date('Choose a date.').refine(isInSupportedRange, YEAR_RANGE_MESSAGE);

export const dateRangeSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'The end can’t be before the start.',
  });

export const localTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time.' })
  .overwrite((instant) => instant.replace('Z', '+00:00'))
  .refine(isInSupportedRange, YEAR_RANGE_MESSAGE);

/** Returns a zod enum of the keys of a label table. */
export function createKeySchema<Key extends string>(
  labels: Record<Key, unknown>,
  requiredMessage?: string,
): z.ZodEnum<{ [Value in Key]: Value }> {
  return z.enum(Object.keys(labels) as Key[], requiredMessage);
}

/** Parses `input`, or throws a UserError for the first issue. The message omits the value, which may be private. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldName = issue?.path.join('.') || undefined;
  throw new UserError(`${fieldName ?? 'input'} failed validation (${issue?.code}): ${issue?.message}`, {
    userMessage: issue?.message ?? 'Check what you entered.',
    fieldName,
  });
}
