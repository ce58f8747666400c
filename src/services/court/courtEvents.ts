import { selectCourtEventPage, type CourtEventCursor } from '../../db/queries/courtQueries';
import { selectRecords } from '../../db/queries/recordQueries';
import {
  courtEventFormSchema,
  type CourtEvent,
  type CourtEventFields,
  type CourtPeriod,
} from '../../domain/court/courtEvent';
import { listReminders } from '../../domain/court/reminders';
import { compareInstants, type DateRange } from '../../domain/dates';
import type { Page, PageRequest } from '../../domain/paging';
import { parseInput } from '../../domain/validation';
import { getCurrentInstant } from '../../platform/Clock';
import { saveRecord } from '../records';
import type { Services } from '../Services';
import { requestReminderPermission } from './reminders';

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

/** Stores the event with the ids of its notifications, then requests the permission if it has a reminder. */
export async function saveCourtEvent(
  services: Services,
  write: { id: string; fields: CourtEventFields },
): Promise<CourtEvent> {
  const { id } = write;
  const fields = parseInput(courtEventFormSchema, write.fields);
  const notificationIds = listReminders({ ...fields, id }).map(({ notificationId }) => notificationId);
  const event = await saveRecord(services, 'courtEvent', { id, fields: { ...fields, notificationIds } });
  // The event is already committed, so a failed request must not be reported as a failed save.
  if (notificationIds.length > 0) await requestReminderPermission(services).catch(() => undefined);
  return event;
}
