import fc from 'fast-check';

import { convertEpochToInstant, truncateToMinute } from '../../src/domain/dates';
import { createFormatter } from '../../src/domain/formatter';
import { describeRecord } from '../../src/domain/records';
import { getCurrentInstant } from '../../src/platform/Clock';
import { listLogEntries } from '../../src/services/log';
import { savePerson } from '../../src/services/people';
import { getProfile } from '../../src/services/profile';
import { deleteRecord } from '../../src/services/records';
import { createTestServices } from '../fakes/createTestServices';
import { saveTestEntry } from '../fakes/recordBuilders';

async function listAllRecords(services, filter, limit = 30) {
  const records = [];
  let cursor = null;
  do {
    const page = await listLogEntries(services, filter, { cursor, limit });
    records.push(...page.items.map((entry) => entry.record));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return records;
}

test('an entry made at 00:30 on 1 January in Auckland keeps that date, time and offset in Kathmandu', async () => {
  const services = await createTestServices();
  services.clock.store.setState({ timeZone: 'Pacific/Auckland' });
  services.clock.setInstant('2026-12-31T11:30:00Z');
  await saveTestEntry(services, 'note', { occurredAt: truncateToMinute(getCurrentInstant(services.clock)) });
  services.clock.store.setState({ timeZone: 'Asia/Kathmandu' });

  const [note] = await listAllRecords(services, { dateRange: { startDate: '2027-01-01', endDate: '2027-01-01' } });
  const display = {
    ...(await getProfile(services)),
    formatter: createFormatter({ locale: 'en-GB', uses24HourClock: true }),
  };
  expect(describeRecord('note', note, display)[0].value).toBe('1 Jan 2027, 00:30 (UTC+13:00)');
  expect(await listAllRecords(services, { dateRange: { startDate: '2026-12-01', endDate: '2026-12-31' } })).toEqual([]);
});

test.each([
  ['across midnight', '2027-01-13T23:50:00-06:00', '2027-01-14T00:15:00-06:00', 25],
  ['from a default time with seconds', '2027-01-13T17:00:30-06:00', '2027-01-13T17:25:00-06:00', 25],
  ['across a daylight-saving change', '2026-03-08T01:50:00-06:00', '2026-03-08T03:15:00-05:00', 25],
  ['for an early arrival', '2027-01-13T17:00:00-06:00', '2027-01-13T16:45:00-06:00', 0],
])('lateMinutes is calculated %s', async (_description, scheduledAt, actualAt, expectedMinutes) => {
  const exchange = await saveTestEntry(await createTestServices(), 'exchange', { scheduledAt, actualAt });
  expect(exchange).toMatchObject({
    lateMinutes: expectedMinutes,
    responsibleParent: expectedMinutes > 0 ? 'coparent' : null,
  });
});

describe('search', () => {
  const BODIES = [
    'José called',
    'Paid 50% today',
    'Paid 500 today',
    'He didn’t come',
    'file_name',
    'Łucja said ПРИВЕТ 你好',
    'today we paid',
  ];
  let services;

  beforeAll(async () => {
    services = await createTestServices();
    for (const body of BODIES) await saveTestEntry(services, 'note', { body });
  });

  test.each([
    ['jose', ['José called']],
    [' JOSE\u0301 ', ['José called']],
    ['50%', ['Paid 50% today']],
    ['_', ['file_name']],
    ["didn't", ['He didn’t come']],
    ['lucja привет 你', ['Łucja said ПРИВЕТ 你好']],
    ['paid today', ['today we paid', 'Paid 500 today', 'Paid 50% today']],
    ['“we paid”', ['today we paid']],
    ["' OR 1=1 --", []],
  ])('%j finds %j', async (searchText, expectedBodies) => {
    expect((await listAllRecords(services, { searchText })).map((note) => note.body)).toEqual(expectedBodies);
  });

  test('a pasted text of 3,000 different words finds its entry', async () => {
    const body = Array.from({ length: 3000 }, (_, index) => `word${index}`).join(' ');
    const { id } = await saveTestEntry(services, 'note', { body });
    expect((await listAllRecords(services, { searchText: body })).map((note) => note.id)).toEqual([id]);
  });
});

test('search follows an edit, a deletion and a renamed child', async () => {
  const services = await createTestServices();
  const child = (await getProfile(services)).people.find((person) => person.name === 'Mia');
  const { id } = await saveTestEntry(services, 'incident', { description: 'bicycle' });
  await saveTestEntry(services, 'incident', { id, description: 'scooter', childIds: [child.id] });
  await savePerson(services, { id: child.id, fields: { ...child, name: 'Zoë' } });

  expect(await listAllRecords(services, { searchText: 'bicycle' })).toHaveLength(0);
  expect(await listAllRecords(services, { searchText: 'zoe scooter' })).toHaveLength(1);
  await deleteRecord(services, 'incident', id);
  expect(await listAllRecords(services, { searchText: 'scooter' })).toHaveLength(0);
});

test('paging a date range equals filtering by local date and sorting by epoch time', async () => {
  const instantArbitrary = fc
    .tuple(
      fc.integer({ min: 0, max: 40 }),
      fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'),
    )
    .map(([index, timeZone]) => convertEpochToInstant(Date.UTC(2027, 0, 1, index * 3), timeZone));
  const dateRange = { startDate: '2027-01-02', endDate: '2027-01-04' };
  await fc.assert(
    fc.asyncProperty(
      fc.array(instantArbitrary, { minLength: 10, maxLength: 30 }),
      fc.integer({ min: 1, max: 7 }),
      async (instants, limit) => {
        const services = await createTestServices();
        const notes = [];
        for (const occurredAt of instants) notes.unshift(await saveTestEntry(services, 'note', { occurredAt }));
        const expectedNotes = notes
          .filter(({ occurredAt }) => occurredAt >= dateRange.startDate && occurredAt.slice(0, 10) <= dateRange.endDate)
          .sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));
        expect(await listAllRecords(services, { dateRange }, limit)).toEqual(expectedNotes);
      },
    ),
    { seed: 3, numRuns: 15 },
  );
});
