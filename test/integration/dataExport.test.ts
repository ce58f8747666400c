import fc from 'fast-check';
import ICAL from 'ical.js';
import { parse } from 'papaparse';

import { ENTITY_TYPES, getRecordDefinition } from '../../src/domain/records';
import { exportCsv } from '../../src/services/dataExport/exportCsv';
import { deleteExportFiles } from '../../src/services/dataExport/exportFiles';
import { exportIcs } from '../../src/services/dataExport/exportIcs';
import { deleteRecord, saveRecord } from '../../src/services/records';
import { reassignDay, saveDeviation } from '../../src/services/schedule';
import { createTestServices } from '../fakes/createTestServices';
import { buildSupportOrder, saveTestExpense, saveTestPayment } from '../fakes/moneyBuilders';
import { importTestFile, saveTestEntry } from '../fakes/recordBuilders';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const ROTATION = {
  cycleDays: 14,
  anchorDate: '2027-01-04',
  assignments: [...Array(7).fill('me'), ...Array(7).fill('coparent')],
  exchangeTime: '18:00',
  periods: [],
};
const DEVIATION = { deviationType: 'No-show', actualParent: 'me', reason: 'Private reason', linkedEntryId: null };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function savePattern(fields) {
  return saveRecord(services, 'pattern', { id: 'pattern-1', fields: { ...ROTATION, effectiveFrom: null, ...fields } });
}

function saveCourtEvent(fields, id = 'hearing-1') {
  const defaults = {
    type: 'hearing',
    title: '',
    location: '',
    notes: 'Private advice',
    startsAt: '2027-01-20T09:00:00-06:00',
  };
  return saveRecord(services, 'courtEvent', {
    id,
    fields: { ...defaults, reminderOffsetsMin: [120], notificationIds: [], ...fields },
  });
}

async function readText({ path }) {
  return Buffer.from(await services.fileStore.readFile(path)).toString('utf8');
}

async function readRows(entityType, request) {
  const text = await readText(await exportCsv(services, { entityType, dateRange: null, ...request }));
  const { data, errors } = parse(text, { header: true, delimiter: ',' });
  expect(errors).toEqual([]);
  return data;
}

async function readCalendar(contents, dateRange = JANUARY) {
  const text = await readText(await exportIcs(services, { contents, dateRange }));
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  const events = components.map((component) => new ICAL.Event(component));
  return { text, events, summaries: events.map((event) => `${event.startDate} ${event.endDate} ${event.summary}`) };
}

describe('exportCsv', () => {
  test('a deviation’s linked entry is the ID in that entry’s own file', async () => {
    await savePattern();
    const { id } = await saveTestEntry(services, 'exchange');
    await saveDeviation(services, '2027-01-13', { ...DEVIATION, linkedEntryId: id });

    expect(await readRows('dayRecord')).toMatchObject([{ 'Linked entry': id }]);
    expect(await readRows('exchange')).toMatchObject([{ ID: id }]);
  });

  test.each(['=1+1', '+1 555 0100', '-5 degrees', '@SUM(A1)', '=HYPERLINK("a")\nsecond line', '＝1+1', ' \t=1+1'])(
    'marks the description %j as text',
    async (description) => {
      await saveTestEntry(services, 'incident', { description, witnesses: 'Next cell' });

      expect(await readRows('incident')).toMatchObject([
        { Description: `'${description.trim()}`, Witnesses: 'Next cell' },
      ]);
    },
  );

  test('writes RFC 4180 text in UTF-8 with a byte order mark', async () => {
    await saveTestEntry(services, 'note', { id: 'note-1', title: 'Łucja, 你好 😡', body: 'He said "no"\nand left' });
    const file = await exportCsv(services, { entityType: 'note', dateRange: JANUARY });

    expect(file).toMatchObject({ fileName: 'Notes 2027-01-01 to 2027-01-31.csv', mime: 'text/csv', itemCount: 1 });
    expect(await readText(file)).toBe(
      '\ufeff"When","Title","Note","Attachments","Recorded","Last changed","ID","UTC offset"\r\n' +
        '"2027-01-13 17:00","Łucja, 你好 😡","He said ""no""\nand left","","2027-01-15 12:00","","note-1","UTC-06:00"',
    );
  });

  test('keeps any text in one cell', async () => {
    const unit = fc.constantFrom(...',;"\'\n\r\t=\\ aé😡\u2028');
    const property = fc.asyncProperty(fc.string({ unit }), async (text) => {
      await saveTestEntry(services, 'note', { id: 'note-1', body: `a${text}z` });
      expect(await readRows('note')).toMatchObject([{ Note: `a${text}z`, ID: 'note-1' }]);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('exports every record type with the columns of its field descriptions', async () => {
    const file = await importTestFile(services, '=receipt.txt', Uint8Array.of(1));
    const boundary = { dateRule: { kind: 'nthWeekday', month: 11, weekday: 4, ordinal: 4 }, offsetDays: 0, time: null };
    const fieldsByType = {
      customOption: { list: 'topic', parentKey: null, label: 'Camp', hidden: false },
      override: {
        ...ROTATION,
        name: 'Summer',
        startDate: '2027-06-01',
        endDate: '2027-06-30',
        startTime: null,
        endTime: null,
      },
      holidayRule: {
        name: 'Thanksgiving',
        parent: 'me',
        start: boundary,
        end: boundary,
        yearParity: 'all',
        effectiveFrom: null,
        effectiveTo: null,
      },
    };
    for (const [type, fields] of Object.entries(fieldsByType)) await saveRecord(services, type, { id: type, fields });
    for (const entryType of ['incident', 'exchange', 'communication']) await saveTestEntry(services, entryType);
    await saveTestEntry(services, 'note', {}, [file]);
    await savePattern();
    await saveDeviation(services, '2027-01-12', DEVIATION);
    await saveCourtEvent();
    const expense = await saveTestExpense(services, { date: '2027-01-05', amountMinor: 123_450 });
    await saveTestPayment(services, { expenseId: expense.id, date: '2027-01-06', amountMinor: 100 });
    await saveRecord(services, 'supportOrder', { id: 'order-1', fields: buildSupportOrder() });

    for (const entityType of ENTITY_TYPES) {
      const labels = getRecordDefinition(entityType).fields.map(({ label }) => label);
      const [row] = await readRows(entityType);
      expect(Object.keys(row).slice(0, labels.length + 1)).toEqual([...labels, 'Attachments']);
      expect(Object.values(row).join()).not.toMatch(/undefined|null|NaN|\[object|coparent/);
    }
    expect(await readRows('note')).toMatchObject([{ Attachments: "'=receipt.txt" }]);
    expect(await readRows('expense')).toMatchObject([{ Date: '2027-01-05', Amount: '1234.50', Currency: 'USD' }]);
    expect(await readRows('payment')).toMatchObject([{ 'Belongs to ID': expense.id }]);
    expect(await readRows('holidayRule')).toMatchObject([{ Starts: expect.stringContaining('Thursday of November') }]);
  });

  test('uses semicolons and a decimal comma where the locale has one', async () => {
    services.deviceLocale = { getPreferences: () => ({ locale: 'de-DE' }) };
    await saveTestExpense(services, { date: '2027-01-05', amountMinor: 123_450, currency: 'EUR' });
    const file = await exportCsv(services, { entityType: 'expense', dateRange: null });

    expect(await readText(file)).toContain('\r\n"2027-01-05";"1234,50";"EUR";');
  });

  test('filters and prints each time at its own UTC offset', async () => {
    await saveTestEntry(services, 'note', { occurredAt: '2027-01-31T23:30:00-08:00' });
    await saveTestEntry(services, 'note', { occurredAt: '2027-02-01T00:30:00+13:00' });

    expect(await readRows('note', { dateRange: JANUARY })).toMatchObject([
      { When: '2027-01-31 23:30', Recorded: '2027-01-15 12:00', 'UTC offset': 'UTC-08:00, Recorded: UTC-06:00' },
    ]);
  });

  test('leaves out deleted records and their attachments', async () => {
    for (const id of ['kept', 'deleted']) {
      await saveTestEntry(services, 'note', { id }, [await importTestFile(services, `${id}.txt`, Uint8Array.of(1))]);
    }
    await deleteRecord(services, 'note', 'deleted');

    expect(await readRows('note')).toMatchObject([{ ID: 'kept' }]);
    expect(await readRows('attachment')).toMatchObject([{ 'File name': 'kept.txt', 'Belongs to ID': 'kept' }]);
  });

  test('leaves out court-date notes unless they are chosen', async () => {
    await saveCourtEvent();

    expect(await readRows('courtEvent')).toMatchObject([{ Notes: '' }]);
    expect(await readRows('courtEvent', { includeCourtNotes: true })).toMatchObject([{ Notes: 'Private advice' }]);
  });

  test('rejects an empty range', async () => {
    await expect(exportCsv(services, { entityType: 'incident', dateRange: JANUARY })).rejects.toMatchObject({
      userMessage: 'There are no incidents in these dates.',
    });
  });
});

describe('exportIcs', () => {
  test('writes consecutive stays in floating time across a daylight-saving change', async () => {
    await savePattern();
    await reassignDay(services, '2027-03-17', 'coparent');
    const { summaries } = await readCalendar(['dayRecord'], { startDate: '2027-03-08', endDate: '2027-03-20' });

    expect(summaries).toEqual([
      '2027-03-08T00:00:00 2027-03-08T18:00:00 With Sam',
      '2027-03-08T18:00:00 2027-03-15T18:00:00 With Jordan',
      '2027-03-15T18:00:00 2027-03-17T18:00:00 With Sam',
      '2027-03-17T18:00:00 2027-03-18T18:00:00 With Jordan',
      '2027-03-18T18:00:00 2027-03-21T00:00:00 With Sam',
    ]);
  });

  test.each([
    [{ effectiveFrom: '2027-01-26' }, '2027-01-26T18:00:00 2027-02-01T00:00:00 With Jordan'],
    [{ exchangeTime: '00:00' }, '2027-01-25T00:00:00 2027-02-01T00:00:00 With Jordan'],
  ])('starts the first stay correctly for a pattern with %j', async (fields, expectedSummary) => {
    await savePattern(fields);
    const { summaries } = await readCalendar(['dayRecord'], { ...JANUARY, startDate: '2027-01-25' });

    expect(summaries).toEqual([expectedSummary]);
  });

  test('writes undeleted court dates in UTC, and a deadline without a duration', async () => {
    await savePattern();
    await saveCourtEvent();
    await saveCourtEvent({ type: 'filingDeadline', startsAt: '2027-01-31T23:00:00-08:00' }, 'deadline');
    await saveCourtEvent({}, 'deleted');
    await deleteRecord(services, 'courtEvent', 'deleted');

    expect((await readCalendar(['courtEvent'])).summaries).toEqual([
      '2027-01-20T15:00:00Z 2027-01-20T16:00:00Z Hearing',
      '2027-02-01T07:00:00Z 2027-02-01T07:00:00Z Filing deadline',
    ]);
  });

  test('keeps typed text as text, in lines of at most 75 bytes', async () => {
    const title = `a, b; c \\n "d"\nEND:VEVENT\nBEGIN:VEVENT ${'Łucja 你好 😡 '.repeat(12)}z`;
    await saveCourtEvent({ title, location: 'Room\u000b4, Floor 2' });
    const { text, events } = await readCalendar(['courtEvent']);

    expect(events.map(({ summary, location }) => [summary, location])).toEqual([[title, 'Room 4, Floor 2']]);
    expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  });

  test('contains no notes, reasons or alarms', async () => {
    await savePattern();
    await saveDeviation(services, '2027-01-12', DEVIATION);
    await saveCourtEvent();
    const { text, events } = await readCalendar(['dayRecord', 'courtEvent']);

    expect(events).toHaveLength(6);
    expect(text).not.toMatch(/advice|reason|No-show|VALARM/);
  });

  test('keeps UIDs distinct and stable, and increases SEQUENCE after an edit', async () => {
    await savePattern();
    await saveCourtEvent();
    const first = await readCalendar(['dayRecord', 'courtEvent']);
    services.clock.advanceTime(5000);
    await saveCourtEvent({ startsAt: '2027-01-21T09:00:00-06:00' });
    const second = await readCalendar(['dayRecord', 'courtEvent']);

    expect(second.events.map(({ uid }) => uid)).toEqual([...new Set(first.events.map(({ uid }) => uid))]);
    expect(second.events.at(-1).sequence).toBeGreaterThan(first.events.at(-1).sequence);
  });

  test.each([
    [[], 'Choose the schedule, court dates or both.'],
    [['dayRecord', 'courtEvent'], 'There is nothing to put in a calendar for these dates.'],
  ])('rejects the contents %j without records', async (contents, userMessage) => {
    await expect(exportIcs(services, { contents, dateRange: JANUARY })).rejects.toMatchObject({ userMessage });
  });
});

test('deleteExportFiles removes an exported file', async () => {
  const { path } = await exportCsv(services, { entityType: 'person', dateRange: null });
  await deleteExportFiles(services);

  expect(await services.fileStore.getFileSize(path)).toBeNull();
});
