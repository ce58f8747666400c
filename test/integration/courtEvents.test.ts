import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { parseEventId } from '../../src/domain/court/reminders';
import { addDaysToDate, convertEpochToInstant } from '../../src/domain/dates';
import {
  listCourtEvents,
  listCourtEventsInRange,
  listUpcomingCourtEvents,
  saveCourtEvent,
} from '../../src/services/court/courtEvents';
import { reconcileReminders } from '../../src/services/court/reminders';
import { deleteRecord, getRecordDetail } from '../../src/services/records';
import { refreshReminders, useReminderStore } from '../../src/stores/reminderStore';
import { createTestServices } from '../fakes/createTestServices';

// The test clock starts at 2027-01-15T12:00:00-06:00.
let services;

beforeEach(async () => {
  services = await createTestServices();
});

function saveEvent(startsAt, reminderOffsetsMin = [], id = randomUUID()) {
  const fields = { type: 'hearing', title: 'Mia', location: 'Room 204', notes: 'Jordan', startsAt, reminderOffsetsMin };
  return saveCourtEvent(services, { id, fields });
}

const getNotifications = () => services.notificationScheduler.store.getState().notifications;
const listIds = (records) => records.map(({ id }) => id);
const listTriggerInstants = () =>
  getNotifications().map(({ triggerEpochMs }) => convertEpochToInstant(triggerEpochMs, 'America/Chicago').slice(0, 16));

describe('lists', () => {
  async function listAllPages(period, limit, cursor = null) {
    const { items, nextCursor } = await listCourtEvents(services, period, { cursor, limit });
    return nextCursor ? [...items, ...(await listAllPages(period, limit, nextCursor))] : items;
  }

  test('paging partitions the undeleted events at the current minute, in epoch order', async () => {
    const eventSpec = fc.record({
      hourOffset: fc.integer({ min: -4, max: 4 }),
      timeZone: fc.constantFrom('America/Chicago', 'Asia/Kathmandu', 'Pacific/Auckland', 'Pacific/Honolulu'),
      isDeleted: fc.boolean(),
    });
    const property = fc.asyncProperty(
      fc.array(eventSpec, { minLength: 8, maxLength: 16 }),
      fc.integer({ min: 1, max: 4 }),
      async (specs, limit) => {
        services = await createTestServices();
        const minuteEpochMs = services.clock.getEpochMs();
        services.clock.advanceTime(59_000);
        const events = [];
        for (const [index, { hourOffset, timeZone, isDeleted }] of specs.entries()) {
          const id = `event-${100 + index}`;
          await saveEvent(convertEpochToInstant(minuteEpochMs + hourOffset * 3_600_000, timeZone), [], id);
          if (isDeleted) await deleteRecord(services, 'courtEvent', id);
          else events.push({ id, hourOffset });
        }
        events.sort((first, second) => first.hourOffset - second.hourOffset);
        expect(listIds(await listAllPages('upcoming', limit))).toEqual(
          listIds(events.filter((event) => event.hourOffset >= 0)),
        );
        expect(listIds(await listAllPages('past', limit))).toEqual(
          listIds(events.filter((event) => event.hourOffset < 0)).reverse(),
        );
      },
    );
    await fc.assert(property, { seed: 10, numRuns: 15 });
  });

  test('listUpcomingCourtEvents returns the nearest events up to limit', async () => {
    for (const day of [20, 14, 18, 16, 17]) await saveEvent(`2027-01-${day}T09:00:00-06:00`, [], `day-${day}`);
    expect(listIds(await listUpcomingCourtEvents(services, 3))).toEqual(['day-16', 'day-17', 'day-18']);
  });

  test('listCourtEventsInRange uses the date at the offset of entry', async () => {
    await saveEvent('2027-03-31T23:30:00-07:00', [], 'last');
    await saveEvent('2027-04-01T00:30:00+13:00', [], 'outside');
    await saveEvent('2027-03-01T00:00:00+13:00', [], 'first');
    const events = await listCourtEventsInRange(services, { startDate: '2027-03-01', endDate: '2027-03-31' });
    expect(listIds(events)).toEqual(['first', 'last']);
  });
});

describe('saveCourtEvent', () => {
  test('stores the ids under which the notifications are scheduled', async () => {
    const event = await saveEvent('2027-02-01T09:00:00-06:00', [120, 1440, 120]);
    await reconcileReminders(services);
    expect(event.reminderOffsetsMin).toEqual([1440, 120]);
    expect(listIds(getNotifications())).toEqual(event.notificationIds);
    expect(event.notificationIds.map(parseEventId)).toEqual([event.id, event.id]);
  });

  test('adds no history for a reconciliation or for reordered offsets', async () => {
    const { id, startsAt } = await saveEvent('2027-02-01T09:00:00-06:00', [120, 1440]);
    await reconcileReminders(services);
    await saveEvent(startsAt, [1440, 120], id);
    expect((await getRecordDetail(services, 'courtEvent', id)).history).toEqual([]);
  });

  test('succeeds when the permission request rejects', async () => {
    jest.spyOn(services.notificationScheduler, 'requestPermission').mockRejectedValue(new Error('No activity'));
    const event = await saveEvent('2027-02-01T09:00:00-06:00', [120]);
    expect(await listUpcomingCourtEvents(services, 1)).toEqual([event]);
  });

  test.each([0, -5, 1.5, 1e9])('rejects the offset %d', async (offsetMin) => {
    await expect(saveEvent('2027-02-01T09:00:00-06:00', [offsetMin])).rejects.toThrow('reminderOffsetsMin');
  });
});

describe('reconcileReminders', () => {
  test('schedules the nearest 60 of 70 reminders, and the rest as earlier ones elapse or are deleted', async () => {
    const dates = Array.from({ length: 70 }, (_, index) => addDaysToDate('2027-01-16', index));
    for (const date of [...dates].reverse()) await saveEvent(`${date}T09:00:00-06:00`, [120], date);
    const listEventIds = () => listIds(getNotifications()).map(parseEventId);
    await reconcileReminders(services);
    expect(listEventIds()).toEqual(dates.slice(0, 60));

    services.clock.setInstant(`${dates[3]}T12:00:00-06:00`);
    await deleteRecord(services, 'courtEvent', dates[4]);
    await reconcileReminders(services);
    expect(listEventIds()).toEqual(dates.slice(5, 65));
  });

  test('skips reminders whose time has passed', async () => {
    await saveEvent('2027-01-16T12:00:00-06:00', [10_080, 1440, 120]);
    await reconcileReminders(services);
    expect(listTriggerInstants()).toEqual(['2027-01-16T10:00']);
  });

  test('keeps a delivered reminder until its event moves', async () => {
    const { id } = await saveEvent('2027-01-16T09:00:00-06:00', [120]);
    await reconcileReminders(services);
    services.clock.setInstant('2027-01-16T07:10:00-06:00');
    await reconcileReminders(services);
    expect(listTriggerInstants()).toEqual(['2027-01-16T07:00']);

    await saveEvent('2027-01-16T08:30:00-06:00', [120], id);
    await reconcileReminders(services);
    expect(getNotifications()).toEqual([]);
  });

  test('keeps the trigger after a change of time zone, and adds the UTC offset to the text', async () => {
    await saveEvent('2027-01-16T09:00:00-06:00', [120]);
    await reconcileReminders(services);
    services.clock.store.setState({ timeZone: 'Asia/Kathmandu' });
    await reconcileReminders(services);
    expect(listTriggerInstants()).toEqual(['2027-01-16T07:00']);
    expect(getNotifications()[0].body).toMatch(/^Jan 16, 2027, 9:00\sAM \(UTC-06:00\)$/);
  });

  test('passes no type, title, location or name to the system', async () => {
    await saveEvent('2027-01-16T09:00:00-06:00', [120]);
    await reconcileReminders(services);
    expect(getNotifications()).toHaveLength(1);
    expect(JSON.stringify(getNotifications())).not.toMatch(/hearing|court|Mia|Room|Jordan|Sam/i);
  });

  test('removes every notification when the permission is revoked', async () => {
    await saveEvent('2027-01-16T09:00:00-06:00', [120]);
    await reconcileReminders(services);
    services.notificationScheduler.store.setState({ permission: 'denied' });
    expect(await reconcileReminders(services)).toBe('denied');
    expect(getNotifications()).toEqual([]);
  });

  test('leaves no notification when a deletion overlaps a slow run', async () => {
    const scheduler = services.notificationScheduler;
    const { id } = await saveEvent('2027-01-16T09:00:00-06:00', [120]);
    let secondRun;
    jest.spyOn(scheduler, 'scheduleNotification').mockImplementationOnce(async (notification) => {
      await deleteRecord(services, 'courtEvent', id);
      secondRun = reconcileReminders(services);
      await new Promise(setImmediate);
      await scheduler.scheduleNotification(notification);
    });
    await reconcileReminders(services);
    await secondRun;
    expect(getNotifications()).toEqual([]);
  });

  test('schedules the other reminders after one fails, and reports the failure until a run succeeds', async () => {
    await saveEvent('2027-02-01T09:00:00-06:00', [1440, 120]);
    jest.spyOn(services.notificationScheduler, 'scheduleNotification').mockRejectedValueOnce(new Error('Alarm limit'));
    await refreshReminders(services);
    expect(listTriggerInstants()).toEqual(['2027-02-01T07:00']);
    expect(useReminderStore.getState().offReason).toBe('schedulingError');

    await refreshReminders(services);
    expect(getNotifications()).toHaveLength(2);
    expect(useReminderStore.getState().offReason).toBeNull();
  });
});
