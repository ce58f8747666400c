import { gte, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';

import type { Attachment } from '../../domain/attachments';
import type { DateRange, LocalDate } from '../../domain/dates';
import { DATASET_TYPES, type Dataset, type DatasetType } from '../../domain/figures/dataset';
import { ENTITY_TYPES, getRecordDate } from '../../domain/records';
import { EMPTY_SCHEDULE, findSetupDate } from '../../domain/schedule';
import type { DatabaseHandle } from '../Repository';
import { RECORD_TABLES } from '../schema';
import { expenses, payments } from '../schema/moneyTables';
import { matchAnyValue, selectRecords } from './recordQueries';
import { selectSchedule } from './scheduleQueries';

async function selectLedger(handle: DatabaseHandle, startDate: LocalDate): Promise<Dataset['ledger']> {
  const laterPayments = handle.db
    .select({ id: payments.expenseId })
    .from(payments)
    .where(gte(payments.date, startDate));
  const expenseCondition = or(
    ne(expenses.status, 'paid'),
    gte(expenses.date, startDate),
    gte(expenses.paidAt, startDate),
    inArray(expenses.id, laterPayments),
  );
  const ledgerExpenses = await selectRecords(handle, 'expense', {
    condition: expenseCondition,
    dateOrder: 'ascending',
  });
  const expenseIds = ledgerExpenses.map(({ id }) => id);
  const paymentCondition = or(isNotNull(payments.supportOrderId), matchAnyValue(payments.expenseId, expenseIds));
  return {
    expenses: ledgerExpenses,
    payments: await selectRecords(handle, 'payment', { condition: paymentCondition, dateOrder: 'ascending' }),
    supportOrders: await selectRecords(handle, 'supportOrder'),
  };
}

/** The parts that `entityTypes` do not need are left empty: `schedule` goes with dayRecord, `ledger` with expense. */
export async function selectDataset(
  handle: DatabaseHandle,
  dateRange: DateRange,
  entityTypes: readonly DatasetType[] = DATASET_TYPES,
): Promise<Dataset> {
  const records: Partial<Record<DatasetType, unknown[]>> = {};
  for (const entityType of DATASET_TYPES) {
    records[entityType] = entityTypes.includes(entityType)
      ? await selectRecords(handle, entityType, { dateRange, dateOrder: 'ascending' })
      : [];
  }
  return {
    dateRange,
    records: records as Dataset['records'],
    schedule: entityTypes.includes('dayRecord') ? await selectSchedule(handle, dateRange) : EMPTY_SCHEDULE,
    ledger: entityTypes.includes('expense')
      ? await selectLedger(handle, dateRange.startDate)
      : { expenses: [], payments: [], supportOrders: [] },
  };
}

/** Returns what "All dates" means: the range that holds `today`, the schedule's set-up date and every dated record. */
export async function selectRecordedRange(
  handle: DatabaseHandle,
  today: LocalDate,
  entityTypes: readonly DatasetType[] = DATASET_TYPES,
): Promise<DateRange> {
  const dates = [today];
  if (entityTypes.includes('dayRecord')) dates.push(findSetupDate(await selectRecords(handle, 'pattern')) ?? today);
  for (const entityType of [...entityTypes, ...(entityTypes.includes('expense') ? ['supportOrder' as const] : [])]) {
    for (const dateOrder of ['ascending', 'descending'] as const) {
      const [record] = await selectRecords(handle, entityType, { dateOrder, limit: 1 });
      if (record) dates.push(getRecordDate(entityType, record).slice(0, 10));
    }
  }
  dates.sort();
  return { startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today };
}

/** Returns the current attachments of undeleted records. Deleting a record does not delete its attachment rows. */
export function selectVisibleAttachments(handle: DatabaseHandle): Promise<Attachment[]> {
  const deletedIdQueries = ENTITY_TYPES.map((entityType) => RECORD_TABLES[entityType]).map(
    (table) => sql`select ${table.id} from ${table} where ${isNotNull(table.deletedAt)}`,
  );
  const condition = sql`${RECORD_TABLES.attachment.parentId} not in (${sql.join(deletedIdQueries, sql` union all `)})`;
  return selectRecords(handle, 'attachment', { condition });
}
