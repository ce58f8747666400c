import { text } from 'drizzle-orm/sqlite-core';

export const metadataColumns = {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
};
