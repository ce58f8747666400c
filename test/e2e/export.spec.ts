import { unzipSync } from 'fflate';

import { SHORT_DISCLAIMER } from '../../src/domain/disclaimer';
import { createLocatedPhoto, createTestPdf, LOCATION_MARKER } from '../fakes/reportFixtures';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/readPdf';

function seedNotes(app: AppDriver, ...bodies: string[]) {
  const notes = bodies.map((body, index) => ({
    title: `Note ${index + 1}`,
    body,
    occurredAt: '2027-01-10T09:00:00-06:00',
  }));
  return app.seedRecords('note', notes);
}

function openExport(app: AppDriver) {
  return app.tapControls('More', /^Export/);
}

async function waitForPreview(app: AppDriver, pageNumber = 1) {
  await expect(app.findByRole('img', `Page ${pageNumber}`).locator('canvas')).toBeVisible({ timeout: 120_000 });
}

async function savePdf(app: AppDriver) {
  await waitForPreview(app);
  const [file] = await Promise.all([app.downloadFile('Save'), app.expectTexts('File saved')]);
  return { ...file, ...(await readPdf(file.bytes)) };
}

function listTemporaryPaths({ page }: AppDriver) {
  return page.evaluate(async () =>
    (await window.evenkeelDev.adapters.fileStore.listAllPaths()).filter((path) => path.startsWith('temporary/')),
  );
}

test('a new user logs an incident with a photo, edits it, finds it after a restart and saves it as a PDF', async ({
  app,
}) => {
  const photo = await createLocatedPhoto();
  await app.launchApp('fresh');
  await app.tapControls('I understand and accept');
  await app.fillField('Your name', 'Sam');
  await app.fillField('Other parent’s name', 'Jordan');
  await app.fillField('Child’s name', 'Mia');
  await app.tapControls(
    'Continue',
    'Not now',
    'Log',
    'New entry',
    /^Incident /,
    'School',
    'Arrived late',
    'Add a photo or file',
  );
  await app.pickFiles(/^Photo library/, { name: 'tardy slip.jpg', mimeType: 'image/jpeg', buffer: photo });
  await app.findControl('Open tardy slip.jpg').waitFor();
  await app.tapControls('Save incident', /^Arrived late.*Jan 15/, 'Edit');
  await app.fillField('What did you see or hear?', 'The office called at 8:40.');
  await app.tapControls('Save incident');
  await app.expectScreen('Incident');

  await app.restartApp();
  await app.tapControls('Log');
  await app.fillField('Search entries', 'office');
  await expect(app.findByRole('button', /^Arrived late/)).toBeVisible();
  await openExport(app);
  await app.tapControls('Incidents', 'Generate PDF');
  const { fileName, bytes, pages } = await savePdf(app);

  expect(fileName).toBe('Incident report 2027-01-15 to 2027-01-15.pdf');
  expect(pages[1].text).toMatch(/The office called at 8:40\..*Exhibit 1 tardy slip\.jpg.*Edited once/);
  expect(await pages[1].listImageSizes()).toEqual([[320, 320]]);
  expect(await pages[3].listImageSizes()).toEqual([[1200, 900]]);
  expect(bytes.includes(LOCATION_MARKER)).toBe(false);
  for (const { text } of pages) {
    expect(text).toMatch(/Generated 2027-01-15 18:\d\d \(UTC-06:00\)/);
    expect(text).toContain(SHORT_DISCLAIMER);
  }

  await app.tapControls('ZIP with originals');
  await app.expectTexts('Originals can reveal a location');
  await app.tapControls('Make the ZIP');
  const entries = unzipSync((await app.downloadFile('Save')).bytes);
  expect(Object.keys(entries)).toEqual([fileName, 'originals/Exhibit 1 - tardy slip.jpg', 'SHA256SUMS']);
  expect(photo.equals(entries['originals/Exhibit 1 - tardy slip.jpg'])).toBe(true);

  await app.tapControls('Close', 'Back');
  await expect.poll(() => listTemporaryPaths(app)).toEqual([]);
});

test('acceptance 11: the March deviation report lists exactly its 3 deviations, with reasons and the footer', async ({
  app,
}) => {
  await app.launchApp('empty', '2027-04-10T12:00:00-05:00');
  const rotation = {
    cycleDays: 1,
    anchorDate: '2027-01-04',
    assignments: ['coparent'],
    exchangeTime: '18:00',
    periods: [],
  };
  await app.seedRecords('pattern', [{ ...rotation, effectiveFrom: null }]);
  const day = {
    reassignedTo: null,
    plannedParent: 'coparent',
    confirmedAt: '2027-04-10T12:00:00-05:00',
    linkedEntryId: null,
  };
  const deviation = { ...day, status: 'deviation', deviationType: 'No-show', actualParent: 'me' };
  await app.seedRecords('dayRecord', [
    { ...deviation, date: '2027-02-28', reason: 'Snowstorm' },
    { ...deviation, date: '2027-03-31', reason: 'Work trip' },
    { ...deviation, date: '2027-03-01', reason: 'Car trouble' },
    { ...deviation, date: '2027-03-14', reason: 'No message' },
    { ...deviation, date: '2027-04-01', reason: 'Overslept' },
    { ...day, date: '2027-03-20', status: 'asPlanned', deviationType: null, actualParent: 'coparent', reason: '' },
  ]);

  await openExport(app);
  await app.tapControls('Schedule deviations', /^Dates/, 'Last month');
  await app.expectTexts('3 entries');
  await app.tapControls('Generate PDF');
  const { text, pages } = await savePdf(app);

  expect(text.match(/(?<=Reason: ).+?(?= Recorded)/g)).toEqual(['Car trouble', 'No message', 'Work trip']);
  expect(pages[0].text).toContain('Deviations 3 of 4 confirmed days');
  for (const page of pages) expect(page.text).toContain(SHORT_DISCLAIMER);
});

test('an empty range is reported before generating', async ({ app }) => {
  await app.launchApp();
  await seedNotes(app, 'Text');
  await openExport(app);
  await app.expectTexts('1 entry');
  await app.tapControls(/^Dates/, 'Last year');
  await app.expectTexts(/^No entries match/);
  await expect(app.findControl('Generate PDF')).toBeDisabled();
});

test('the user adds a case number, leaves out an entry and keeps a name that is an ordinary word', async ({ app }) => {
  await app.launchApp();
  await seedNotes(app, 'Mia watched Mamma Mia twice.', 'Not for the lawyer');
  await openExport(app);
  await app.tapControls(/^More options/, /^Case name and number/);
  await app.fillField('Case number', 'X'.repeat(121));
  await app.tapControls('Save');
  await app.expectTexts('Use 120 characters or fewer.');
  await app.fillField('Case number', ' 27-FL-0042 ');
  await app.tapControls('Save', /^Leave out entries/, /^Include Note 2/);
  await app.expectTexts('1 of 2 entries included');
  await app.tapControls('Done', 'Initials for children’s names', 'Review names');
  await app.expectTexts('Attachments are not altered');
  await app
    .findByRole('switch', /^Replace Mia/)
    .nth(1)
    .click();
  await app.tapControls('Generate PDF');

  const { text } = await savePdf(app);

  expect(text).toContain('Case number 27-FL-0042');
  expect(text).toContain('[M.] watched Mamma Mia twice.');
  expect(text).not.toContain('Not for the lawyer');
});

test('Cancel returns to the choices, and a renderer failure offers a retry', async ({ app, page }) => {
  await app.launchApp();
  await seedNotes(app, 'Text');
  await openExport(app);
  const rendererControl = await page.evaluateHandle(() => {
    const { pdfRenderer } = window.evenkeelDev.adapters;
    const { renderPdf } = pdfRenderer;
    const control = { failRender: null, restoreRenderer: () => Object.assign(pdfRenderer, { renderPdf }) };
    pdfRenderer.renderPdf = () => new Promise((_resolve, reject) => (control.failRender = reject));
    return control;
  });
  const waitForRender = () => page.waitForFunction((control) => control.failRender !== null, rendererControl);
  const failRender = () =>
    rendererControl.evaluate((control) => {
      control.failRender(new Error('Renderer crashed'));
      control.failRender = null;
    });

  await app.tapControls('Generate PDF');
  await waitForRender();
  await expect(app.findByRole('progressbar', 'Laying out entry 1')).toBeVisible();
  await app.tapControls('Cancel');
  await app.expectScreen('Export');
  await failRender();

  await app.tapControls('Generate PDF');
  await waitForRender();
  await failRender();
  await expect(app.findByRole('alert')).toContainText('The report wasn’t made');
  expect(await listTemporaryPaths(app)).toEqual([]);

  await rendererControl.evaluate((control) => void control.restoreRenderer());
  await app.tapControls('Try again');
  await waitForPreview(app);
});

test('the preview draws only the pages in view, zooms, and shows each part', async ({ app, page }) => {
  await app.launchApp();
  await seedNotes(app, 'Line\n'.repeat(1200));
  const buffer = Buffer.from(await (await createTestPdf(['Scan'], 13e6)).save());
  const scans = ['first.pdf', 'second.pdf'].map((name) => ({ name, mimeType: 'application/pdf', buffer }));
  await app.tapControls('Log', 'New entry', /^Note [A-Z]/, 'Add a photo or file');
  await app.pickFiles(/^Files/, scans);
  await app.fillField('Title', 'Scans');
  await app.tapControls('Save note');
  await openExport(app);
  const scriptUrls: string[] = [];
  page.on('request', (request) => request.url().includes('.bundle') && scriptUrls.push(request.url()));
  await app.tapControls('Generate PDF');
  const { pages } = await savePdf(app);
  const scroller = app.findByRole('region', 'Report pages');
  const firstCanvas = scroller.locator('canvas').first();

  expect(scriptUrls).toEqual([]);
  expect(pages.length).toBeGreaterThan(20);
  expect(await scroller.locator('canvas').count()).toBeLessThanOrEqual(4);
  const topBarColor = await firstCanvas.evaluate((canvas) => [
    ...canvas.getContext('2d').getImageData(50, 2, 1, 1).data,
  ]);
  expect(topBarColor).toEqual([0x5b, 0x3b, 0xff, 0xff]);

  const { width } = await firstCanvas.boundingBox();
  await app.tapControls('Zoom in');
  await expect.poll(async () => (await firstCanvas.boundingBox())?.width).toBe(width * 2);
  await scroller.evaluate((element) => element.scrollTo(0, element.scrollHeight));
  await waitForPreview(app, pages.length);
  await expect(app.findByRole('img', 'Page 1')).toHaveCount(0);

  await app.tapControls('Part 2');
  await waitForPreview(app, pages.length + 1);
  await app.tapControls('Share');
  await expect
    .poll(() => page.evaluate(() => window.evenkeelDev.adapters.shareSheet.store.getState().files.at(-1).fileName))
    .toContain('part 2 of 3');
});
