import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { EntityType, RecordOf } from '../../domain/records';
import { attachments, customOptions, people } from './commonTables';
import { courtEvents } from './courtTables';
import { communications, exchanges, incidents, notes } from './entryTables';
import { expenses, payments, supportOrders } from './moneyTables';
import { dayRecords, holidayRules, overrides, patterns } from './scheduleTables';

/** The annotation makes a record field without a column a compile error. */
export const RECORD_TABLES: { [Type in EntityType]: SQLiteTable & Record<keyof RecordOf<Type>, SQLiteColumn> } = {
  person: people,
  incident: incidents,
  exchange: exchanges,
  communication: communications,
  note: notes,
  attachment: attachments,
  customOption: customOptions,
  pattern: patterns,
  holidayRule: holidayRules,
  override: overrides,
  dayRecord: dayRecords,
  expense: expenses,
  payment: payments,
  supportOrder: supportOrders,
  courtEvent: courtEvents,
};
