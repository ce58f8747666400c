import { and, eq, getTableColumns, gte, inArray, isNull, lte, not, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DateRange } from '../../domain/dates';
import type { Page, PageRequest } from '../../domain/paging';
import { getRecordDefinition } from '../../domain/records';
import type { ReportEntityType, ReportEntry } from '../../domain/reports/reportEntry';
import { REPORT_DEFINITIONS, type ReportFilter, type ReportType } from '../../domain/reports/reportOptions';
import type { DatabaseHandle } from '../Repository';
import { RECORD_TABLES } from '../schema';
import { communications, incidents } from '../schema/entryTables';
import { expenses, payments, supportOrders } from '../schema/moneyTables';
import { dayRecords } from '../schema/scheduleTables';
import { selectExpenseCategories } from './moneyQueries';
import { matchAnyValue, matchArrayElement, matchDateRange, selectRecords } from './recordQueries';

/** The last entry of the previous page. */
export type ReportCursor = { date: string; id: string };

function getDateColumn(entityType: ReportEntityType): SQLiteColumn {
  const table: SQLiteTable = RECORD_TABLES[entityType];
  return getTableColumns(table)[getRecordDefinition(entityType).dateField] as SQLiteColumn;
}

// A support order is an entry throughout its term, so dates in which nothing was paid can still be reported.
function buildDateCondition(entityType: ReportEntityType, dateRange: DateRange | null): SQL | undefined {
  if (entityType !== 'supportOrder' || !dateRange) return matchDateRange(getDateColumn(entityType), dateRange);
  const { firstDueDate, endDate } = supportOrders;
  return and(lte(firstDueDate, dateRange.endDate), or(isNull(endDate), gte(endDate, dateRange.startDate)));
}

function buildCategoryCondition(entityType: ReportEntityType, category: string): SQL {
  switch (entityType) {
    case 'incident':
      return eq(incidents.category, category);
    case 'communication':
      return matchArrayElement(communications.topic, category);
    case 'expense':
      return eq(expenses.category, category);
    case 'payment':
      return inArray(payments.expenseId, sql`(select id from ${expenses} where category = ${category})`);
    default:
      return sql`false`;
  }
}

/** Decides which records are entries of a report. A payment is left out together with what it pays. */
function buildEntryCondition(
  entityType: ReportEntityType,
  filter: ReportFilter,
  excludedIds: string[],
): SQL | undefined {
  const { dateRange, childId, category } = filter;
  const table = RECORD_TABLES[entityType];
  return and(
    isNull(table.deletedAt),
    buildDateCondition(entityType, dateRange),
    not(matchAnyValue(table.id, excludedIds)),
    category === null ? undefined : buildCategoryCondition(entityType, category),
    entityType === 'incident' && childId ? matchArrayElement(incidents.childIds, childId) : undefined,
    entityType === 'dayRecord' ? eq(dayRecords.status, 'deviation') : undefined,
    ...(entityType === 'payment' ? [payments.expenseId, payments.supportOrderId] : []).map(
      (column) => sql`(${matchAnyValue(column, excludedIds)}) is not true`,
    ),
  );
}

/** Returns a query for the `date`, `id` and `entityType` of every entry. */
function buildEntryQuery(filter: ReportFilter, excludedIds: string[]): SQL {
  const selects = REPORT_DEFINITIONS[filter.reportType].entityTypes.map((entityType) => {
    const columns = sql`${getDateColumn(entityType)} as date, id, ${entityType} as entityType`;
    const condition = buildEntryCondition(entityType, filter, excludedIds);
    return sql`select ${columns} from ${RECORD_TABLES[entityType]} where ${condition}`;
  });
  return sql.join(selects, sql` union all `);
}

export async function selectReportEntryIds(
  { db }: DatabaseHandle,
  filter: ReportFilter,
  excludedIds: string[],
): Promise<string[]> {
  return (await db.values<[string]>(sql`select id from (${buildEntryQuery(filter, excludedIds)})`)).flat();
}

export async function countReportEntries(
  { db }: DatabaseHandle,
  filter: ReportFilter,
  excludedIds: string[],
): Promise<number> {
  const [row] = await db.values<[number]>(sql`select count(*) from (${buildEntryQuery(filter, excludedIds)})`);
  return row?.[0] ?? 0;
}

/** Returns the entries that match `filter`, newest first, that sort before `cursor`. */
export async function selectReportEntryPage(
  handle: DatabaseHandle,
  filter: ReportFilter,
  { cursor, limit }: PageRequest<ReportCursor>,
): Promise<Page<ReportEntry, ReportCursor>> {
  const condition = cursor ? sql`(date, id) < (${cursor.date}, ${cursor.id})` : sql`true`;
  const rows = await handle.db.values<[date: string, id: string, entityType: ReportEntityType]>(
    sql`select * from (${buildEntryQuery(filter, [])}) where ${condition} order by date desc, id desc limit ${limit + 1}`,
  );
  const keys = rows.slice(0, limit).map(([date, id, entityType]) => ({ date, id, entityType }));
  const entriesById = new Map<string, ReportEntry>();
  for (const entityType of new Set(keys.map((key) => key.entityType))) {
    for (const record of await selectRecords(handle, entityType, { where: { id: keys.map((key) => key.id) } }))
      entriesById.set(record.id, { entityType, record } as ReportEntry);
  }
  return {
    items: keys.flatMap(({ id }) => entriesById.get(id) ?? []),
    nextCursor: rows.length > limit ? (keys.at(-1) ?? null) : null,
  };
}

/** Returns the values of `ReportFilter.category` that at least one record has. */
export async function selectReportCategories(handle: DatabaseHandle, reportType: ReportType): Promise<string[]> {
  if (reportType === 'finances') return selectExpenseCategories(handle);
  const queries: Partial<Record<ReportType, SQL>> = {
    incidents: sql`select distinct category from ${incidents} where deletedAt is null`,
    communications: sql`select distinct value from ${communications}, json_each(topic) where deletedAt is null`,
  };
  const query = queries[reportType];
  return query ? (await handle.db.values<[string]>(query)).flat() : [];
}
