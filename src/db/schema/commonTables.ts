import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AuditAction } from '../../domain/audit';
import type { Draft } from '../../domain/drafts';
import type { EntityType } from '../../domain/records';
import { metadataColumns } from './columns';

export const people = sqliteTable('people', {
  ...metadataColumns,
  name: text().notNull(),
  role: text().notNull(),
  birthYear: integer(),
});

export const attachments = sqliteTable(
  'attachments',
  {
    ...metadataColumns,
    parentType: text().notNull(),
    parentId: text().notNull(),
    kind: text().notNull(),
    fileUri: text().notNull(),
    thumbnailUri: text(),
    fileName: text().notNull(),
    mime: text().notNull(),
    bytes: integer().notNull(),
    sha256: text().notNull(),
    width: integer(),
    height: integer(),
    erasedAt: text(),
  },
  (table) => [index('attachmentsByParent').on(table.parentId)],
);

export const customOptions = sqliteTable('customOptions', {
  ...metadataColumns,
  list: text().notNull(),
  parentKey: text(),
  label: text().notNull(),
  hidden: integer({ mode: 'boolean' }).notNull(),
});

export const editHistory = sqliteTable(
  'editHistory',
  {
    /** The sequence of the audit event that replaced this version. */
    auditSequence: integer().primaryKey(),
    entityType: text().$type<EntityType>().notNull(),
    entityId: text().notNull(),
    schemaVersion: integer().notNull(),
    /** RFC 8785 JSON of `{ record, attachments }`. */
    snapshot: text().notNull(),
    editedAt: text().notNull(),
  },
  (table) => [index('editHistoryByEntity').on(table.entityId)],
);

export const auditEvents = sqliteTable('auditEvents', {
  sequence: integer().primaryKey(),
  entityType: text().$type<EntityType>().notNull(),
  entityId: text().notNull(),
  action: text().$type<AuditAction>().notNull(),
  recordedAt: text().notNull(),
  schemaVersion: integer().notNull(),
  payload: text().notNull(),
  chainDigest: text().notNull(),
});

export const settings = sqliteTable('settings', { key: text().primaryKey(), value: text({ mode: 'json' }) });

export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  recordId: text().notNull(),
  title: text().notNull(),
  route: text({ mode: 'json' }).$type<Draft['route']>().notNull(),
  formValues: text({ mode: 'json' }).$type<Draft['formValues']>().notNull(),
  updatedAt: text().notNull(),
});
