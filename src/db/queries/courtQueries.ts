import { and, asc, desc, isNull, sql } from 'drizzle-orm';

import type { CourtEvent, CourtPeriod } from '../../domain/court/courtEvent';
import { truncateToMinute, type Instant } from '../../domain/dates';
import type { Page, PageRequest } from '../../domain/paging';
import type { DatabaseHandle } from '../Repository';
import { courtEvents } from '../schema/courtTables';
import { selectRecords } from './recordQueries';

export type CourtEventCursor = Pick<CourtEvent, 'startsAt' | 'id'>;

// Must equal the expression of the courtEventsByEpoch index.
const startEpoch = sql`unixepoch(${courtEvents.startsAt})`;

export function selectUpcomingCourtEvents(handle: DatabaseHandle, now: Instant): Promise<CourtEvent[]> {
  return selectRecords(handle, 'courtEvent', { condition: sql`${startEpoch} >= unixepoch(${truncateToMinute(now)})` });
}

/** Returns the undeleted events of `period`, ordered by their distance in epoch time from `now`. */
export async function selectCourtEventPage(
  handle: DatabaseHandle,
  query: PageRequest<CourtEventCursor> & { period: CourtPeriod; now: Instant },
): Promise<Page<CourtEvent, CourtEventCursor>> {
  const { period, now, limit } = query;
  // The empty id sorts first, so an event that starts in the current minute is upcoming.
  const cursor = query.cursor ?? { startsAt: truncateToMinute(now), id: '' };
  const [operator, applyDirection] = period === 'upcoming' ? [sql`>`, asc] : [sql`<`, desc];
  const cursorEpoch = sql`unixepoch(${cursor.startsAt})`;
  const rows = await handle.db
    .select({ startsAt: courtEvents.startsAt, id: courtEvents.id })
    .from(courtEvents)
    .where(
      and(
        isNull(courtEvents.deletedAt),
        // SQLite does not seek an expression index by a row value, so the first condition bounds the scan.
        sql`${startEpoch} ${operator}= ${cursorEpoch}`,
        sql`(${startEpoch}, ${courtEvents.id}) ${operator} (${cursorEpoch}, ${cursor.id})`,
      ),
    )
    .orderBy(applyDirection(startEpoch), applyDirection(courtEvents.id))
    .limit(limit + 1);

  const pageRows = rows.slice(0, limit);
  const events = await selectRecords(handle, 'courtEvent', { where: { id: pageRows.map((row) => row.id) } });
  const eventsById = new Map(events.map((event) => [event.id, event]));
  return {
    items: pageRows.flatMap((row) => eventsById.get(row.id) ?? []),
    nextCursor: rows.length > limit ? (pageRows.at(-1) ?? null) : null,
  };
}
