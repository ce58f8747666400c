import { ICalCalendar, ICalEventClass, ICalEventTransparency, type ICalEventData } from 'ical-generator';

import { courtEventDefinition, type CourtEvent } from '../../domain/court/courtEvent';
import { compareInstants, getEpochMs, type Instant } from '../../domain/dates';
import type { Dataset } from '../../domain/figures/dataset';
import type { Names } from '../../domain/recordDefinition';
import { listStays } from './listStays';

/** Court dates have no end time, and calendars draw an event without one too small to read. */
const COURT_EVENT_DURATION_MS = 3_600_000;
// RFC 5545 text excludes control characters. Line breaks are kept, because the library escapes them.
const CONTROL_CHARACTERS = /[^\P{Cc}\t\r\n]/gu;

type IcsContext = {
  names: Names;
  now: Instant;
  /** Makes the UIDs of stays unique to one user, and equal in each of that user's exports. */
  uidNamespace: string;
};

function replaceControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTERS, ' ');
}

function listStayEvents({ schedule, dateRange }: Dataset, { names, uidNamespace }: IcsContext): ICalEventData[] {
  return listStays(schedule, dateRange).map(({ parent, start, end }) => ({
    id: `${uidNamespace}-${start.replace(/\D/g, '')}`,
    summary: replaceControlCharacters(`With ${names[parent]}`),
    // The library writes a floating time from the UTC fields of a Date, so the device's zone cannot shift it.
    floating: true,
    start: new Date(`${start}:00Z`),
    end: new Date(`${end}:00Z`),
    transparency: ICalEventTransparency.TRANSPARENT,
  }));
}

function convertCourtEvent(event: CourtEvent): ICalEventData {
  const startMs = getEpochMs(event.startsAt);
  return {
    id: event.id,
    // A calendar replaces an imported event only when its SEQUENCE has increased.
    sequence: Math.max(0, Math.ceil(compareInstants(event.updatedAt, event.createdAt) / 1000)),
    summary: replaceControlCharacters(courtEventDefinition.getTitle(event)),
    location: replaceControlCharacters(event.location) || null,
    start: new Date(startMs),
    // An end after a deadline would suggest that there is more time.
    end: event.type === 'filingDeadline' ? null : new Date(startMs + COURT_EVENT_DURATION_MS),
  };
}

/** Serializes the stays and court dates of `dataset`. Notes, deviations and reminders are never included. */
export function buildIcs(dataset: Dataset, context: IcsContext): { text: string; eventCount: number } {
  const stamp = new Date(getEpochMs(context.now));
  const events = [...listStayEvents(dataset, context), ...dataset.records.courtEvent.map(convertCourtEvent)];
  const calendar = new ICalCalendar({
    name: 'Evenkeel',
    prodId: { company: 'Evenkeel', product: 'Evenkeel' },
    events: events.map((event) => ({ ...event, stamp, class: ICalEventClass.PRIVATE })),
  });
  return { text: `${calendar.toString()}\r\n`, eventCount: events.length };
}
