import { and, between, desc, eq, lt, or, sql, type SQL } from 'drizzle-orm';

import { getEpochMs, getInstantDate, type DateRange, type Instant } from '../../domain/dates';
import { buildSearchText, type EntryType, type LogEntry } from '../../domain/entries/logEntry';
import type { Page } from '../../domain/paging';
import { getRecordDate, type RecordOf } from '../../domain/records';
import type { DatabaseHandle } from '../Repository';
import { logIndex } from '../schema/entryTables';
import { matchAnyValue, selectRecords } from './recordQueries';

// 2^26 keys per minute keep sortKey below 2^53 through the year 2099.
const KEYS_PER_MINUTE = 2 ** 26;

/** Orders by epoch minute, then by `auditSequence`, which makes the key unique. */
function calculateSortKey(instant: Instant, auditSequence: number): number {
  return Math.floor(getEpochMs(instant) / 60_000) * KEYS_PER_MINUTE + auditSequence;
}

export function buildLogIndexRow(
  entryType: EntryType,
  record: RecordOf<EntryType>,
  auditSequence: number,
): typeof logIndex.$inferSelect {
  const instant = getRecordDate(entryType, record);
  return {
    sortKey: calculateSortKey(instant, auditSequence),
    entryId: record.id,
    entryType,
    date: getInstantDate(instant),
    childIds: 'childIds' in record ? record.childIds.join(' ') : '',
    searchText: buildSearchText(entryType, record),
  };
}

export async function updateLogIndex(
  { db }: DatabaseHandle,
  entryType: EntryType,
  record: RecordOf<EntryType>,
  auditSequence: number,
): Promise<void> {
  await db.delete(logIndex).where(eq(logIndex.entryId, record.id));
  if (record.deletedAt === null) await db.insert(logIndex).values(buildLogIndexRow(entryType, record, auditSequence));
}

/** An entry matches when it contains `text` or involves one of `childIds`. */
type SearchTerm = { text: string; childIds: string[] };

type LogQuery = {
  entryType?: EntryType | null;
  entryIds?: string[];
  dateRange?: DateRange | null;
  searchTerms?: SearchTerm[];
  cursor?: number | null;
  limit: number;
};

// The sortKey bounds cover every UTC offset and limit the scan. The date condition is the exact filter.
function buildRangeCondition({ startDate, endDate }: DateRange): SQL | undefined {
  const minimumKey = calculateSortKey(`${startDate}T00:00:00+23:59`, 0);
  const maximumKey = calculateSortKey(`${endDate}T23:59:00-23:59`, KEYS_PER_MINUTE);
  return and(between(logIndex.sortKey, minimumKey, maximumKey), between(logIndex.date, startDate, endDate));
}

function buildTermCondition({ text, childIds }: SearchTerm): SQL | undefined {
  return or(
    sql`instr(${logIndex.searchText}, ${text})`,
    ...childIds.map((childId) => sql`instr(${logIndex.childIds}, ${childId})`),
  );
}

// A flat conjunction of a long pasted query would exceed SQLite's maximum expression depth of 1000.
function buildSearchCondition(terms: SearchTerm[]): SQL | undefined {
  if (terms.length <= 16) return and(...terms.map(buildTermCondition));
  const middleIndex = Math.floor(terms.length / 2);
  return and(buildSearchCondition(terms.slice(0, middleIndex)), buildSearchCondition(terms.slice(middleIndex)));
}

/** Returns undeleted entries, newest first, that sort before `cursor`. */
export async function selectLogPage(handle: DatabaseHandle, query: LogQuery): Promise<Page<LogEntry, number>> {
  const { entryType, entryIds, dateRange, searchTerms = [], cursor = null, limit } = query;
  const rows = await handle.db
    .select({ sortKey: logIndex.sortKey, entryId: logIndex.entryId, entryType: logIndex.entryType })
    .from(logIndex)
    .where(
      and(
        cursor === null ? undefined : lt(logIndex.sortKey, cursor),
        entryType ? eq(logIndex.entryType, entryType) : undefined,
        entryIds ? matchAnyValue(logIndex.entryId, entryIds) : undefined,
        dateRange ? buildRangeCondition(dateRange) : undefined,
        buildSearchCondition(searchTerms),
      ),
    )
    .orderBy(desc(logIndex.sortKey))
    .limit(limit + 1);

  const pageRows = rows.slice(0, limit);
  const entriesById = new Map<string, LogEntry>();
  for (const type of new Set(pageRows.map((row) => row.entryType))) {
    const id = pageRows.filter((row) => row.entryType === type).map((row) => row.entryId);
    for (const record of await selectRecords(handle, type, { where: { id } })) {
      entriesById.set(record.id, { entryType: type, record } as LogEntry);
    }
  }
  return {
    items: pageRows.flatMap((row) => entriesById.get(row.entryId) ?? []),
    nextCursor: rows.length > limit ? (pageRows.at(-1)?.sortKey ?? null) : null,
  };
}
