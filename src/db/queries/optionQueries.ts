import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { CustomOption } from '../../domain/options/customOption';
import type { EntityType } from '../../domain/records';
import type { DatabaseHandle } from '../Repository';
import { communications, exchanges, incidents } from '../schema/entryTables';
import { expenses } from '../schema/moneyTables';
import { selectRecords } from './recordQueries';

function matchArrayElement(column: SQLiteColumn, label: string): SQL {
  return sql`exists (select 1 from json_each(${column}) where value = ${label})`;
}

export async function isOptionInUse(
  handle: DatabaseHandle,
  { list, parentKey, label }: CustomOption,
): Promise<boolean> {
  const usages: Record<CustomOption['list'], [EntityType, SQL | undefined]> = {
    scenario: ['incident', and(eq(incidents.category, parentKey ?? ''), eq(incidents.scenario, label))],
    topic: ['communication', matchArrayElement(communications.topic, label)],
    tone: ['communication', matchArrayElement(communications.tone, label)],
    redFlag: ['communication', matchArrayElement(communications.redFlags, label)],
    childCondition: ['exchange', matchArrayElement(exchanges.childCondition, label)],
    expenseCategory: ['expense', eq(expenses.category, label)],
  };
  const [entityType, condition] = usages[list];
  return (await selectRecords(handle, entityType, { condition, limit: 1 })).length > 0;
}
