import { and, asc, desc, eq, getTableColumns, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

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

export async function selectRecords<Type extends EntityType>(
  { db }: DatabaseHandle,
  entityType: Type,
  query: RecordQuery<Type> = {},
): Promise<RecordOf<Type>[]> {
  const { where = {}, condition, dateRange, dateOrder, limit = -1, includeDeleted = false } = query;
  const table: SQLiteTable = RECORD_TABLES[entityType];
  const columns = getTableColumns(table);
  const getColumn = (field: string): SQLiteColumn => columns[field] as SQLiteColumn;
  const dateColumn = getColumn(getRecordDefinition(entityType).dateField);
  const applyDirection = dateOrder === 'descending' ? desc : asc;

  const rows = await db
    .select()
    .from(table)
    .where(
      and(
        includeDeleted ? undefined : isNull(getColumn('deletedAt')),
        ...Object.entries(where).map(([field, value]) => buildEquality(getColumn(field), value)),
        matchDateRange(dateColumn, dateRange),
        condition,
      ),
    )
    // The unary plus stops the planner from choosing a full scan in rowid order over an index on the condition.
    .orderBy(...(dateOrder ? [applyDirection(dateColumn), applyDirection(sql`rowid`)] : [sql`+rowid`]))
    .limit(limit)
    .values();

  // drizzle's own row mapper resolves each column's decoder again for every cell, which is slow without a JIT.
  const columnList = Object.values(columns);
  return rows.map((row) => {
    const record: Record<string, unknown> = {};
    columnList.forEach((column, index) => {
      record[column.name] = row[index] === null ? null : column.mapFromDriverValue(row[index]);
    });
    return record as RecordOf<Type>;
  });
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
