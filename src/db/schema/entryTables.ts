import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntryType } from '../../domain/entries/logEntry';
import { metadataColumns } from './columns';

export const incidents = sqliteTable(
  'incidents',
  {
    ...metadataColumns,
    occurredAt: text().notNull(),
    category: text().notNull(),
    scenario: text().notNull(),
    severity: integer().notNull(),
    childIds: text({ mode: 'json' }).notNull(),
    description: text().notNull(),
    witnesses: text().notNull(),
  },
  (table) => [index('incidentsByDate').on(table.occurredAt)],
);

export const exchanges = sqliteTable(
  'exchanges',
  {
    ...metadataColumns,
    kind: text().notNull(),
    scheduledAt: text().notNull(),
    actualAt: text(),
    noShow: integer({ mode: 'boolean' }).notNull(),
    lateMinutes: integer().notNull(),
    responsibleParent: text(),
    location: text().notNull(),
    childCondition: text({ mode: 'json' }).notNull(),
    statements: text().notNull(),
  },
  (table) => [index('exchangesByDate').on(table.scheduledAt)],
);

export const communications = sqliteTable(
  'communications',
  {
    ...metadataColumns,
    channel: text().notNull(),
    topic: text({ mode: 'json' }).notNull(),
    tone: text({ mode: 'json' }).notNull(),
    redFlags: text({ mode: 'json' }).notNull(),
    sentAt: text().notNull(),
    repliedAt: text(),
    responseMinutes: integer(),
    summary: text().notNull(),
  },
  (table) => [index('communicationsByDate').on(table.sentAt)],
);

export const notes = sqliteTable(
  'notes',
  { ...metadataColumns, title: text().notNull(), body: text().notNull(), occurredAt: text().notNull() },
  (table) => [index('notesByDate').on(table.occurredAt)],
);

/** One derived row per undeleted entry. `sortKey` is the rowid, so paging and search read rows in storage order. */
export const logIndex = sqliteTable(
  'logIndex',
  {
    sortKey: integer().primaryKey(),
    entryId: text().notNull().unique(),
    entryType: text().$type<EntryType>().notNull(),
    date: text().notNull(),
    childIds: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('logIndexByType').on(table.entryType)],
);
