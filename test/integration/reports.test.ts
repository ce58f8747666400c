import { createHash, randomBytes } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

import { DiskFullError } from '../../src/domain/errors';
import { DEFAULT_REPORT_OPTIONS } from '../../src/domain/reports/reportOptions';
import { TaskCanceledError } from '../../src/domain/taskControl';
import { RENDER_TIMEOUT_MS } from '../../src/services/reports/renderHtml';
import { createEvidenceZip, deleteReport, generateReport } from '../../src/services/reports/reportFiles';
import { getEntryCounts, listReportCategories, listReportEntries } from '../../src/services/reports/reportSelection';
import { createTestServices } from '../fakes/createTestServices';
import { importTestFile, saveTestEntry } from '../fakes/recordBuilders';
import { createLocatedPhoto, createTestPdf } from '../fakes/reportFixtures';

async function renderOnePage(paddingBytes = 0) {
  return (await createTestPdf(['Page'], paddingBytes)).save();
}

async function createServicesWithEntry() {
  const renderPdf = jest.fn(() => renderOnePage());
  const services = await createTestServices({ pdfRenderer: { renderPdf } });
  const photo = await importTestFile(services, 'Mia at home.jpg', await createLocatedPhoto(64, 48), 'image/jpeg');
  await saveTestEntry(services, 'incident', {}, [photo]);
  const listTemporaryFiles = () => [
    ...[...services.fileStore.files.keys()].filter((path) => path.startsWith('temporary/')),
    ...services.fileStore.externalFiles.keys(),
  ];
  return { services, renderPdf, photo, listTemporaryFiles };
}

afterEach(() => jest.useRealTimers());

test('an empty range is refused before anything is rendered', async () => {
  const { services, renderPdf } = await createServicesWithEntry();
  const options = { ...DEFAULT_REPORT_OPTIONS, dateRange: { startDate: '2020-01-01', endDate: '2020-12-31' } };

  expect(await getEntryCounts(services, options)).toEqual({ matchingCount: 0, includedCount: 0 });
  await expect(generateReport(services, options)).rejects.toMatchObject({
    userMessage: expect.stringMatching(/nothing to report/),
  });
  expect(renderPdf).not.toHaveBeenCalled();
});

test('progress only rises, and deleteReport removes the only remaining files', async () => {
  const { services, listTemporaryFiles } = await createServicesWithEntry();
  const fractions = [];

  const report = await generateReport(services, DEFAULT_REPORT_OPTIONS, {
    reportProgress: ({ fraction }) => fractions.push(fraction),
  });

  expect(fractions).toEqual([...new Set(fractions)].sort());
  expect(fractions.at(-1)).toBeLessThan(1);
  expect(listTemporaryFiles()).toEqual([report.parts[0].path]);
  await deleteReport(services, report);
  expect(listTemporaryFiles()).toEqual([]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Renderer crashed'))],
  ['returns an empty file', async () => new Uint8Array()],
])('when the renderer %s, no file remains and a retry succeeds', async (_description, renderBadly) => {
  const { services, renderPdf, listTemporaryFiles } = await createServicesWithEntry();
  renderPdf.mockImplementationOnce(() => renderOnePage()).mockImplementationOnce(renderBadly);

  await expect(generateReport(services, DEFAULT_REPORT_OPTIONS)).rejects.toThrow();

  expect(listTemporaryFiles()).toEqual([]);
  expect((await generateReport(services, DEFAULT_REPORT_OPTIONS)).parts).toHaveLength(1);
});

test('a renderer that never answers times out, leaves no file, and does not block a retry', async () => {
  const { services, renderPdf, listTemporaryFiles } = await createServicesWithEntry();
  jest.useFakeTimers({ advanceTimers: true });
  renderPdf.mockImplementationOnce(() => new Promise(() => jest.advanceTimersByTime(RENDER_TIMEOUT_MS)));

  await expect(generateReport(services, DEFAULT_REPORT_OPTIONS)).rejects.toMatchObject({
    userMessage: expect.stringMatching(/took too long/),
  });

  expect(listTemporaryFiles()).toEqual([]);
  expect((await generateReport(services, DEFAULT_REPORT_OPTIONS)).parts).toHaveLength(1);
});

test('canceling returns without waiting for the renderer, and the next report does not overlap it', async () => {
  const { services, renderPdf, listTemporaryFiles } = await createServicesWithEntry();
  const controller = new AbortController();
  let finishRender;
  renderPdf.mockImplementationOnce(() => {
    controller.abort();
    return new Promise((resolve) => (finishRender = resolve));
  });

  await expect(generateReport(services, DEFAULT_REPORT_OPTIONS, controller)).rejects.toThrow(TaskCanceledError);
  expect(listTemporaryFiles()).toEqual([]);

  let nextReport;
  await new Promise((resolve) => {
    const reportProgress = ({ label }) => label.startsWith('Laying out') && setTimeout(resolve, 50);
    nextReport = generateReport(services, DEFAULT_REPORT_OPTIONS, { reportProgress });
  });
  expect(renderPdf).toHaveBeenCalledTimes(1);
  finishRender(await renderOnePage());
  expect((await nextReport).parts).toHaveLength(1);
});

test.each(['Preparing exhibit', 'Numbering the pages'])('canceling at "%s" leaves no file', async (stepLabel) => {
  const { services, listTemporaryFiles } = await createServicesWithEntry();
  const controller = new AbortController();
  const control = {
    signal: controller.signal,
    reportProgress: ({ label }) => label.startsWith(stepLabel) && controller.abort(),
  };

  await expect(generateReport(services, DEFAULT_REPORT_OPTIONS, control)).rejects.toThrow(TaskCanceledError);
  expect(listTemporaryFiles()).toEqual([]);
});

test('storage that fills up during assembly gives DiskFullError and leaves no file', async () => {
  const { services, listTemporaryFiles } = await createServicesWithEntry();
  const reportProgress = ({ label }) => (services.fileStore.isDiskFull = label === 'Numbering the pages');

  await expect(generateReport(services, DEFAULT_REPORT_OPTIONS, { reportProgress })).rejects.toThrow(DiskFullError);
  expect(listTemporaryFiles()).toEqual([]);
});

test('entries whose rendered size exceeds 25 MB are split, although there are fewer than 500', async () => {
  const { services, renderPdf } = await createServicesWithEntry();
  await saveTestEntry(services, 'note');
  renderPdf.mockImplementation((html) => renderOnePage((html.match(/<article/g)?.length ?? 0) * 13e6));

  const { parts } = await generateReport(services, DEFAULT_REPORT_OPTIONS);

  expect(parts.map(({ byteCount }) => Math.round(byteCount / 1e6))).toEqual([13, 13]);
});

test('the ZIP holds the report, the unchanged originals and a matching SHA256SUMS', async () => {
  const { services, photo } = await createServicesWithEntry();
  const files = [
    await importTestFile(services, '../..\\a\nb.bin', randomBytes(2 * 1024 * 1024)),
    await importTestFile(services, '你好.txt', Buffer.alloc(0)),
    await importTestFile(services, '你好.txt', Buffer.from('same name')),
  ];
  const missingFile = await importTestFile(services, 'missing.txt', Buffer.from('text'));
  await saveTestEntry(services, 'note', {}, [...files, missingFile]);
  await services.fileStore.deleteFile(missingFile.fileUri);
  const report = await generateReport(services, { ...DEFAULT_REPORT_OPTIONS, usesInitials: true });

  const zipFile = await createEvidenceZip(services, report);

  const { SHA256SUMS, ...entries } = unzipSync(await services.fileStore.readFile(zipFile.path));
  const hashes = Object.values(entries).map((bytes) => createHash('sha256').update(bytes).digest('hex'));
  const expectedNames = [
    'Full summary 2027-01-13 to 2027-01-15.pdf',
    'originals/Exhibit 1 - [M.] at home.jpg',
    'originals/Exhibit 2 - _.._a_b.bin',
    'originals/Exhibit 3 - 你好.txt',
    'originals/Exhibit 4 - 你好.txt',
  ];
  expect(Object.keys(entries)).toEqual(expectedNames);
  expect(hashes.slice(1)).toEqual([photo, ...files].map(({ sha256 }) => sha256));
  expect(strFromU8(SHA256SUMS)).toBe(expectedNames.map((name, index) => `${hashes[index]}  ${name}\n`).join(''));
});

test('a canceled ZIP and one over 4 GB leave only the report', async () => {
  const { services, listTemporaryFiles } = await createServicesWithEntry();
  const report = await generateReport(services, DEFAULT_REPORT_OPTIONS);
  const [exhibit] = report.exhibits;
  const exhibits = Array(170).fill({ ...exhibit, attachment: { ...exhibit.attachment, bytes: 25e6 } });

  await expect(createEvidenceZip(services, report, { signal: AbortSignal.abort() })).rejects.toThrow(TaskCanceledError);
  await expect(createEvidenceZip(services, { ...report, exhibits })).rejects.toMatchObject({
    userMessage: expect.stringMatching(/4 GB/),
  });
  expect(listTemporaryFiles()).toEqual([report.parts[0].path]);
});

test('listReportEntries pages through every type once, newest first', async () => {
  const services = await createTestServices();
  const expectedIds = [];
  for (const day of ['01', '02', '03']) {
    const instant = `2027-01-${day}T10:00:00-06:00`;
    const records = [
      await saveTestEntry(services, 'note', { occurredAt: instant }),
      await saveTestEntry(services, 'communication', { sentAt: instant, topic: ['School', `Day ${day}`] }),
    ];
    expectedIds.unshift(
      ...records
        .map(({ id }) => id)
        .sort()
        .reverse(),
    );
  }

  const firstPage = await listReportEntries(services, DEFAULT_REPORT_OPTIONS, { cursor: null, limit: 3 });
  const lastPage = await listReportEntries(services, DEFAULT_REPORT_OPTIONS, {
    cursor: firstPage.nextCursor,
    limit: 3,
  });

  expect([...firstPage.items, ...lastPage.items].map(({ record }) => record.id)).toEqual(expectedIds);
  expect(lastPage.nextCursor).toBeNull();
  expect((await listReportCategories(services, 'communications')).map(({ label }) => label)).toEqual([
    'Day 01',
    'Day 02',
    'Day 03',
    'School',
  ]);
});
