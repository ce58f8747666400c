import { and, eq, type SQL } from 'drizzle-orm';

import type { CustomOption } from '../../domain/options/customOption';
import type { EntityType } from '../../domain/records';
import type { DatabaseHandle } from '../Repository';
import { communications, exchanges, incidents } from '../schema/entryTables';
import { expenses } from '../schema/moneyTables';
import { matchArrayElement, selectRecords } from './recordQueries';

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
