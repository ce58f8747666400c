import fc from 'fast-check';

import {
  addDaysToDate,
  addMonthsToDate,
  convertEpochToInstant,
  countDaysBetween,
  createInstant,
  getEpochMs,
  listRangePresets,
  replaceWallClock,
} from '../../src/domain/dates';
import { createFormatter } from '../../src/domain/formatter';

const TIME_ZONES = [
  'UTC',
  'America/St_Johns',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

test('convertEpochToInstant preserves the epoch time and shows the wall clock of timeZone', () => {
  const epochArbitrary = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2060, 0) });
  fc.assert(
    fc.property(epochArbitrary, fc.constantFrom(...TIME_ZONES), (epochMs, timeZone) => {
      const instant = convertEpochToInstant(epochMs, timeZone);
      expect(getEpochMs(instant)).toBe(epochMs);
      expect(instant.slice(0, 19)).toBe(new Date(epochMs).toLocaleString('sv', { timeZone }).replace(' ', 'T'));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['before the spring transition', '2027-03-14', '01:30', '-06:00'],
  ['skipped by the spring transition', '2027-03-14', '02:30', '-06:00'],
  ['after the spring transition', '2027-03-14', '03:30', '-05:00'],
  ['repeated by the autumn transition', '2027-11-07', '01:30', '-05:00'],
  ['after the autumn transition', '2027-11-07', '02:00', '-06:00'],
])('createInstant keeps the digits of a time %s', (_description, date, time, expectedOffset) => {
  expect(createInstant(date, time, 'America/Chicago')).toBe(`${date}T${time}:00${expectedOffset}`);
});

test('replaceWallClock takes the offset of the new date in the same time zone', () => {
  expect(replaceWallClock('2027-01-15T12:00:00-06:00', '2026-07-04', '09:00', 'America/Chicago')).toBe(
    '2026-07-04T09:00:00-05:00',
  );
});

test('replaceWallClock keeps the offset of an instant entered in another time zone', () => {
  expect(replaceWallClock('2027-01-01T00:30:00+13:00', '2027-01-01', '00:45', 'Asia/Kathmandu')).toBe(
    '2027-01-01T00:45:00+13:00',
  );
});

test('addDaysToDate and countDaysBetween agree with UTC day arithmetic', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      const expectedDate = new Date(Date.UTC(2027, 0, 1 + dayCount)).toISOString().slice(0, 10);
      expect(addDaysToDate('2027-01-01', dayCount)).toBe(expectedDate);
      expect(countDaysBetween('2027-01-01', expectedDate)).toBe(dayCount);
    }),
    { seed: 2 },
  );
});

test('addMonthsToDate clamps to the last day of February', () => {
  expect([addMonthsToDate('2027-01-31', 1), addMonthsToDate('2028-01-31', 1)]).toEqual(['2027-02-28', '2028-02-29']);
});

test('listRangePresets includes both ends of each range', () => {
  expect(listRangePresets('2027-03-31')).toEqual(
    expect.arrayContaining([
      { label: 'Last 30 days', range: { startDate: '2027-03-02', endDate: '2027-03-31' } },
      { label: 'Last month', range: { startDate: '2027-02-01', endDate: '2027-02-28' } },
    ]),
  );
});

test('createFormatter follows the locale and the clock preference', () => {
  const formatter = createFormatter({ locale: 'de-DE', uses24HourClock: true });
  expect(formatter.formatInstant('2027-03-01T00:05:00+05:45')).toBe('1. März 2027, 00:05 (UTC+05:45)');
  expect(formatter.formatMoney(123456, 'EUR')).toMatch(/^1\.234,56\s€$/);
  expect(createFormatter({ locale: 'en-GB', uses24HourClock: false }).formatTime('12:05')).toMatch(/^12:05\spm$/);
});
