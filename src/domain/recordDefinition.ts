import type { z } from 'zod';

import type { Instant } from './dates';
import type { Formatter } from './formatter';

export type RecordMetadata = { id: string; createdAt: Instant; updatedAt: Instant; deletedAt: Instant | null };

/** The stored form of the fields that `Schema` validates. */
export type Stored<Schema extends z.ZodType> = z.output<Schema> & RecordMetadata;

export type Names = {
  me: string;
  coparent: string;
  /** Child names by person id. Includes removed children, whom older entries can reference. */
  children: Record<string, string>;
};

/** The undeleted log entries that day records link to, by id. */
export type LinkedEntries = Record<string, { typeLabel: string; occurredAt: Instant }>;

/** Without `linkedEntries`, a link is displayed as the entry's id. */
export type DisplayContext = { formatter: Formatter; names: Names; linkedEntries?: LinkedEntries };

/**
 * One displayed field. `formatValue` returns an empty string when there is nothing to show.
 * `freeText` is typed by the user and `choice` is selected from labels; both are indexed for search.
 * `formatted` depends on the locale or on names.
 */
export type FieldDescriptor<Fields> = { label: string } & (
  | { kind: 'freeText' | 'choice'; formatValue(record: Fields): string }
  | { kind: 'formatted'; formatValue(record: Fields, display: DisplayContext): string }
);

/** Everything that storage, detail screens, history, search and exports need to know about one record type. */
export type RecordDefinition<Schema extends z.ZodType> = {
  schema: Schema;
  typeLabel: string;
  /** The LocalDate or Instant field that date ranges and default ordering use. */
  dateField: (keyof z.output<Schema> & string) | 'createdAt';
  getTitle(record: z.output<Schema>): string;
  fields: FieldDescriptor<z.output<Schema>>[];
};
