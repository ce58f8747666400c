import { resolveScheduleDay } from '../../src/domain/schedule';
import { deleteRecord, getRecordDetail, saveRecord } from '../../src/services/records';
import {
  clearConfirmation,
  confirmDays,
  countUnconfirmedDays,
  getSchedule,
  getScheduleRules,
  listUnconfirmedDays,
  markDayAsPlanned,
  reassignDay,
  saveDeviation,
  saveHolidayRules,
  undoConfirmDays,
} from '../../src/services/schedule';
import type { Services } from '../../src/services/Services';
import { createTestServices } from '../fakes/createTestServices';
import { buildHoliday, buildPattern } from '../fakes/scheduleBuilders';

const NOW = '2027-01-15T12:00:00.000-06:00';
const NO_SHOW = {
  deviationType: 'No-show',
  actualParent: 'coparent',
  reason: 'Waited 45 minutes.',
  linkedEntryId: null,
} as const;

/** Saves a pattern of every night with `me` on `setupDate`, then sets the clock to NOW. */
async function createScheduledServices(setupDate = '2027-01-10', effectiveFrom: string | null = null) {
  const services = await createTestServices();
  services.clock.setInstant(`${setupDate}T21:00:00-06:00`);
  await saveRecord(services, 'pattern', { id: 'pattern', fields: buildPattern('M', { effectiveFrom }) });
  services.clock.setInstant(NOW);
  return services;
}

async function loadDay(services: Services, date: string) {
  return resolveScheduleDay(await getSchedule(services, { startDate: date, endDate: date }), date);
}

describe('confirmation', () => {
  test('a confirmed day keeps its parent and confirmedAt when the pattern is corrected', async () => {
    const services = await createScheduledServices();
    await confirmDays(services, ['2027-01-12']);
    await saveRecord(services, 'pattern', { id: 'pattern', fields: buildPattern('C') });
    expect(await loadDay(services, '2027-01-12')).toMatchObject({
      parent: 'me',
      ruleParent: 'coparent',
      record: { confirmedAt: NOW },
    });
    expect(await loadDay(services, '2027-01-13')).toMatchObject({ parent: 'coparent' });
  });

  test('a future date rejects the whole batch, and can still be reassigned', async () => {
    const services = await createScheduledServices();
    await expect(confirmDays(services, ['2027-01-15', '2027-01-16'])).rejects.toThrow('must not be after');
    await expect(saveDeviation(services, '2027-01-16', NO_SHOW)).rejects.toThrow('must not be after');
    expect((await loadDay(services, '2027-01-15')).record).toBeNull();
    await reassignDay(services, '2027-01-16', 'coparent');
    expect((await loadDay(services, '2027-01-16')).parent).toBe('coparent');
  });

  test('an unassigned day can be neither confirmed nor reassigned', async () => {
    const services = await createTestServices();
    await expect(confirmDays(services, ['2027-01-12'])).rejects.toThrow('No pattern');
    await expect(reassignDay(services, '2027-01-12', 'me')).rejects.toThrow('No pattern');
  });

  test('confirmDays and undoConfirmDays leave a deviation as it is', async () => {
    const services = await createScheduledServices();
    const dates = ['2027-01-11', '2027-01-12'];
    await saveDeviation(services, '2027-01-12', NO_SHOW);
    expect(await confirmDays(services, dates)).toEqual(['2027-01-11']);
    await undoConfirmDays(services, dates);
    expect((await loadDay(services, '2027-01-11')).status).toBe('unconfirmed');
    expect((await loadDay(services, '2027-01-12')).record).toMatchObject(NO_SHOW);
  });

  test('editing a deviation keeps confirmedAt, and replacing it keeps every version in the history', async () => {
    const services = await createScheduledServices();
    await saveDeviation(services, '2027-01-12', NO_SHOW);
    services.clock.advanceTime(60_000);
    await saveDeviation(services, '2027-01-12', { ...NO_SHOW, reason: 'Waited an hour.' });
    expect((await loadDay(services, '2027-01-12')).record?.confirmedAt).toBe(NOW);
    await markDayAsPlanned(services, '2027-01-12');
    const { record } = await loadDay(services, '2027-01-12');
    expect(record).toMatchObject({ status: 'asPlanned', actualParent: 'me', deviationType: null, reason: '' });
    const detail = await getRecordDetail(services, 'dayRecord', record!.id);
    expect(detail?.history.map((version) => version.record.reason)).toEqual(['Waited an hour.', 'Waited 45 minutes.']);
  });
});

describe('reassignment', () => {
  test('reassigning a confirmed day resets it, and clearing a confirmation keeps the reassignment', async () => {
    const services = await createScheduledServices();
    const expectedDay = {
      parent: 'coparent',
      record: { status: 'unconfirmed', plannedParent: null, confirmedAt: null },
    };
    await confirmDays(services, ['2027-01-12']);
    await reassignDay(services, '2027-01-12', 'coparent');
    expect(await loadDay(services, '2027-01-12')).toMatchObject(expectedDay);
    await confirmDays(services, ['2027-01-12']);
    await clearConfirmation(services, '2027-01-12');
    expect(await loadDay(services, '2027-01-12')).toMatchObject(expectedDay);
  });

  test('getSchedule includes the reassignment that ends on the first date of the range', async () => {
    const services = await createScheduledServices();
    await reassignDay(services, '2027-01-31', 'coparent');
    expect((await loadDay(services, '2027-02-01')).exchanges).toEqual([
      { date: '2027-02-01', time: '18:00', toParent: 'me' },
    ]);
  });
});

describe('unconfirmed days', () => {
  test('they run from the setup date to yesterday, and include reassigned and soft-deleted records', async () => {
    const services = await createScheduledServices();
    await confirmDays(services, ['2027-01-02', '2027-01-11', '2027-01-13', '2027-01-15']);
    await reassignDay(services, '2027-01-12', 'coparent');
    await reassignDay(services, '2027-01-20', 'coparent');
    await deleteRecord(services, 'dayRecord', (await loadDay(services, '2027-01-13')).record!.id);
    const dates = (await listUnconfirmedDays(services)).map(({ date }) => date);
    expect(dates).toEqual(['2027-01-14', '2027-01-13', '2027-01-12', '2027-01-10']);
    expect(await countUnconfirmedDays(services)).toBe(4);
    await confirmDays(services, dates);
    expect(await countUnconfirmedDays(services)).toBe(0);
  });

  test.each([
    ['2027-01-10', '2020-01-01', 5],
    ['2027-01-10', '2027-01-13', 2],
    ['2027-01-10', '2027-06-01', 0],
    ['2027-01-15', null, 0],
    ['2026-01-15', null, 365],
  ])('a pattern saved on %s with effectiveFrom %s leaves %i', async (setupDate, effectiveFrom, expectedCount) => {
    const services = await createScheduledServices(setupDate, effectiveFrom);
    expect(await countUnconfirmedDays(services)).toBe(expectedCount);
    expect(new Set((await listUnconfirmedDays(services)).map(({ date }) => date)).size).toBe(expectedCount);
  });
});

test('saveHolidayRules stores nothing when one rule is invalid', async () => {
  const services = await createScheduledServices();
  const writes = [buildHoliday('07-04'), buildHoliday('02-30')].map((fields) => ({ id: fields.id, fields }));
  await expect(saveHolidayRules(services, writes)).rejects.toMatchObject({ fieldName: 'start.dateRule.day' });
  expect((await getScheduleRules(services)).holidayRules).toEqual([]);
});
