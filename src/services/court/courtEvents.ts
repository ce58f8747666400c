import { selectCourtEventPage, type CourtEventCursor } from '../../db/queries/courtQueries';
import { selectRecords } from '../../db/queries/recordQueries';
import type { CourtEvent, CourtPeriod } from '../../domain/court/courtEvent';
import { compareInstants, type DateRange } from '../../domain/dates';
import type { Page, PageRequest } from '../../domain/paging';
import { getCurrentInstant } from '../../platform/Clock';
import type { Services } from '../Services';

export type { CourtEventCursor };

/** Upcoming events are listed earliest first, and past events latest first. */
export function listCourtEvents(
  { repository, clock }: Services,
  period: CourtPeriod,
  page: PageRequest<CourtEventCursor>,
): Promise<Page<CourtEvent, CourtEventCursor>> {
  return repository.runQuery((handle) =>
    selectCourtEventPage(handle, { ...page, period, now: getCurrentInstant(clock) }),
  );
}

export async function listUpcomingCourtEvents(services: Services, limit: number): Promise<CourtEvent[]> {
  return (await listCourtEvents(services, 'upcoming', { cursor: null, limit })).items;
}

/** Matches `dateRange` against the date at each event's own UTC offset. The result is in epoch order. */
export async function listCourtEventsInRange({ repository }: Services, dateRange: DateRange): Promise<CourtEvent[]> {
  const events = await repository.runQuery((handle) => selectRecords(handle, 'courtEvent', { dateRange }));
  return events.sort((first, second) => compareInstants(first.startsAt, second.startsAt));
}
