import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { metadataColumns } from './columns';

export const courtEvents = sqliteTable(
  'courtEvents',
  {
    ...metadataColumns,
    type: text().notNull(),
    title: text().notNull(),
    startsAt: text().notNull(),
    location: text().notNull(),
    notes: text().notNull(),
    reminderOffsetsMin: text({ mode: 'json' }).notNull(),
    notificationIds: text({ mode: 'json' }).notNull(),
  },
  (table) => [
    index('courtEventsByDate').on(table.startsAt),
    index('courtEventsByEpoch').on(sql`unixepoch(${table.startsAt})`, table.id),
  ],
);
