import { and, asc, desc, eq, getTableColumns, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { SQLiteAsyncDialect, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DateRange } from '../../domain/dates';
import { getRecordDefinition, type EntityType, type RecordOf } from '../../domain/records';
import type { DatabaseHandle } from '../Repository';
import { RECORD_TABLES } from '../schema';

export type RecordQuery<Type extends EntityType> = {
  /** Equality per field. An array matches any of its elements. */
  where?: { [Field in keyof RecordOf<Type>]?: RecordOf<Type>[Field] | readonly RecordOf<Type>[Field][] };
  /** An additional drizzle condition, for use within `src/db`. */
  condition?: SQL;
  /** Applies to the type's `dateField`. An instant is compared by the date at its own UTC offset. */
  dateRange?: Partial<DateRange> | null;
  /** Wall-clock order of `dateField`, then insertion order. Defaults to insertion order. */
  dateOrder?: 'ascending' | 'descending';
  limit?: number;
  includeDeleted?: boolean;
};

/** Binds `values` as one JSON parameter, so their number is not bounded by SQLite's parameter limit. */
export function matchAnyValue(column: SQLiteColumn, values: readonly unknown[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export function matchArrayElement(column: SQLiteColumn, label: string): SQL {
  return sql`exists (select 1 from json_each(${column}) where value = ${label})`;
}

export function matchDateRange(dateColumn: SQLiteColumn, dateRange?: Partial<DateRange> | null): SQL | undefined {
  return and(
    dateRange?.startDate ? gte(dateColumn, dateRange.startDate) : undefined,
    // "U" sorts after the "T" that separates date and time, so the bound includes every instant on endDate.
    dateRange?.endDate ? lt(dateColumn, `${dateRange.endDate}U`) : undefined,
  );
}

function buildEquality(column: SQLiteColumn, value: unknown): SQL | undefined {
  if (value === undefined) return undefined;
  if (value === null) return isNull(column);
  return Array.isArray(value) ? matchAnyValue(column, value) : eq(column, value);
}

type TableReader = { columns: Record<string, SQLiteColumn>; selectClause: SQL; mapRow(row: unknown[]): unknown };

const tableReaders: Partial<Record<EntityType, TableReader>> = {};

// drizzle's query builder renders the column list for every query, and resolves a column's decoder for every cell.
// Without a JIT, that takes longer than SQLite needs to run the query.
function createTableReader(table: SQLiteTable): TableReader {
  const columns = getTableColumns(table);
  const columnList = Object.values(columns);
  const selectClause = sql`select ${sql.join(columnList, sql`, `)} from ${table}`;
  return {
    columns,
    selectClause: sql.raw(new SQLiteAsyncDialect().sqlToQuery(selectClause).sql),
    mapRow(row) {
      const record: Record<string, unknown> = {};
      columnList.forEach((column, index) => {
        record[column.name] = row[index] === null ? null : column.mapFromDriverValue(row[index]);
      });
      return record;
    },
  };
}

export async function selectRecords<Type extends EntityType>(
  { db }: DatabaseHandle,
  entityType: Type,
  query: RecordQuery<Type> = {},
): Promise<RecordOf<Type>[]> {
  const { where = {}, condition, dateRange, dateOrder, limit = -1, includeDeleted = false } = query;
  const { columns, selectClause, mapRow } = (tableReaders[entityType] ??= createTableReader(RECORD_TABLES[entityType]));
  const getColumn = (field: string): SQLiteColumn => columns[field] as SQLiteColumn;
  const dateColumn = getColumn(getRecordDefinition(entityType).dateField);
  const applyDirection = dateOrder === 'descending' ? desc : asc;

  const filter = and(
    includeDeleted ? undefined : isNull(getColumn('deletedAt')),
    ...Object.entries(where).map(([field, value]) => buildEquality(getColumn(field), value)),
    matchDateRange(dateColumn, dateRange),
    condition,
  );
  // The unary plus stops the planner from choosing a full scan in rowid order over an index on the condition.
  const order = dateOrder ? sql`${applyDirection(dateColumn)}, ${applyDirection(sql`rowid`)}` : sql`+rowid`;
  const rows = await db.values(sql`${selectClause} where ${filter ?? sql`true`} order by ${order} limit ${limit}`);
  return rows.map(mapRow) as RecordOf<Type>[];
}

/** Returns the record even when it is soft-deleted. */
export async function selectRecord<Type extends EntityType>(
  handle: DatabaseHandle,
  entityType: Type,
  id: string,
): Promise<RecordOf<Type> | null> {
  const condition = eq(RECORD_TABLES[entityType].id, id);
  const [record] = await selectRecords(handle, entityType, { condition, includeDeleted: true });
  return record ?? null;
}

/** Like `selectRecord`, but throws when no row has `id`. */
export async function selectRequiredRecord<Type extends EntityType>(
  handle: DatabaseHandle,
  entityType: Type,
  id: string,
): Promise<RecordOf<Type>> {
  const record = await selectRecord(handle, entityType, id);
  if (!record) throw new Error(`No ${entityType} record has id ${id}`);
  return record;
}
