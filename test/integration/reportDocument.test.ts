import { DEFAULT_REPORT_OPTIONS } from '../../src/domain/reports/reportOptions';
import { saveTransfer } from '../../src/services/money';
import { getProfile } from '../../src/services/profile';
import { deleteRecord, saveRecord } from '../../src/services/records';
import { loadReportDocument } from '../../src/services/reports/reportContent';
import { clearConfirmation, confirmDays, reassignDay, saveDeviation } from '../../src/services/schedule';
import { createTestServices } from '../fakes/createTestServices';
import { buildPayment, saveTestExpense } from '../fakes/moneyBuilders';
import { saveTestEntry } from '../fakes/recordBuilders';
import { buildPattern } from '../fakes/scheduleBuilders';

const DAY_MS = 86_400_000;
const DEVIATION = { deviationType: 'No-show', actualParent: 'me', reason: '', linkedEntryId: null };

let services;

beforeEach(async () => {
  services = await createTestServices();
  await saveRecord(services, 'pattern', { id: 'pattern-1', fields: buildPattern('M') });
});

function loadReport(options) {
  return loadReportDocument(services, { ...DEFAULT_REPORT_OPTIONS, reportType: 'deviations', ...options });
}

describe('the recording time of a deviation', () => {
  test('is not that of an earlier reassignment, which is no edit either', async () => {
    await reassignDay(services, '2027-01-20', 'coparent');
    services.clock.advanceTime(6 * DAY_MS);
    await saveDeviation(services, '2027-01-20', DEVIATION);

    expect((await loadReport({ includesPriorVersions: true })).entries).toMatchObject([
      { recordingNote: expect.stringContaining('Recorded Jan 21'), editNote: 'Not edited', priorVersions: [] },
    ]);
  });

  test('stays that of the first confirmation, so clearing it hides no edit', async () => {
    await confirmDays(services, ['2027-01-14']);
    services.clock.advanceTime(DAY_MS);
    await clearConfirmation(services, '2027-01-14');
    await saveDeviation(services, '2027-01-14', DEVIATION);

    const [{ recordingNote, editNote }] = (await loadReport()).entries;
    expect(recordingNote).toContain('Recorded Jan 15');
    expect(editNote).toContain('Edited 2 times, last on Jan 16');
  });
});

describe('the linked entry of a deviation', () => {
  const EXPECTED_LINK = expect.stringMatching(/^Incident on Jan 13, 2027, 5:00\sPM/);

  beforeEach(async () => {
    await saveTestEntry(services, 'incident', { id: 'incident-1' });
    await saveDeviation(services, '2027-01-13', { ...DEVIATION, linkedEntryId: 'incident-1' });
  });

  async function listLinkValues(options) {
    const { fields } = (await loadReport(options)).entries.at(-1);
    return fields.filter(({ label }) => ['Linked entry', 'See also'].includes(label)).map(({ value }) => value);
  }

  test('is given by type and time, and by number when it is in the report', async () => {
    expect(await listLinkValues()).toEqual([EXPECTED_LINK]);
    expect(await listLinkValues({ reportType: 'summary' })).toEqual([EXPECTED_LINK, 'Entry 1']);
  });

  test('is not mentioned when it is left out, filtered out or deleted', async () => {
    const [childId] = Object.keys((await getProfile(services)).names.children);
    expect(await listLinkValues({ excludedIds: ['incident-1'] })).toEqual([]);
    expect(await listLinkValues({ reportType: 'summary', excludedIds: ['incident-1'] })).toEqual([]);
    expect(await listLinkValues({ reportType: 'summary', childId })).toEqual([]);

    await deleteRecord(services, 'incident', 'incident-1');
    expect(await listLinkValues()).toEqual([]);
  });
});

test('a report filtered by childId does not name the sibling', async () => {
  const [childId] = Object.keys((await getProfile(services)).names.children);
  await saveTestEntry(services, 'incident', { childIds: [childId] });

  const report = await loadReport({ reportType: 'incidents', childId });

  expect(report.familyFacts).toContainEqual({ label: 'Child', value: 'Mia' });
  expect(JSON.stringify(report)).not.toContain('Leo');
});

test('the payments of a split transfer refer to the one that holds its proof', async () => {
  await saveTestExpense(services);
  await saveTestExpense(services);
  await saveTransfer(services, { id: 'transfer-1', fields: buildPayment({ amountMinor: 10_000 }) });

  const { entries } = await loadReport({ reportType: 'finances' });

  expect(entries.map(({ fields }) => fields.find(({ label }) => label === 'Part of')?.value)).toEqual([
    undefined,
    undefined,
    'One transfer for several expenses',
    'The same transfer as entry 3',
  ]);
});
