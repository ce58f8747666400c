import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { metadataColumns } from './columns';

const rotationColumns = {
  cycleDays: integer().notNull(),
  anchorDate: text().notNull(),
  assignments: text({ mode: 'json' }).notNull(),
  exchangeTime: text().notNull(),
  periods: text({ mode: 'json' }).notNull(),
};

export const patterns = sqliteTable('patterns', { ...metadataColumns, ...rotationColumns, effectiveFrom: text() });

export const overrides = sqliteTable('overrides', {
  ...metadataColumns,
  ...rotationColumns,
  name: text().notNull(),
  startDate: text().notNull(),
  endDate: text().notNull(),
  startTime: text(),
  endTime: text(),
});

export const holidayRules = sqliteTable('holidayRules', {
  ...metadataColumns,
  name: text().notNull(),
  parent: text().notNull(),
  start: text({ mode: 'json' }).notNull(),
  end: text({ mode: 'json' }).notNull(),
  yearParity: text().notNull(),
  effectiveFrom: text(),
  effectiveTo: text(),
});

/** A query must contain this exact expression for SQLite to use the partial index. */
export const UNCONFIRMED_DAY_CONDITION = sql`("status" = 'unconfirmed' or "deletedAt" is not null)`;

export const dayRecords = sqliteTable(
  'dayRecords',
  {
    ...metadataColumns,
    date: text().notNull().unique(),
    reassignedTo: text(),
    status: text().notNull(),
    plannedParent: text(),
    confirmedAt: text(),
    deviationType: text(),
    actualParent: text(),
    reason: text().notNull(),
    linkedEntryId: text(),
  },
  (table) => [index('unconfirmedDayRecords').on(table.date).where(UNCONFIRMED_DAY_CONDITION)],
);
