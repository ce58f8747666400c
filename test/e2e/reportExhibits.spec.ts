import { degrees } from '@cantoo/pdf-lib';
import { expect } from '@playwright/test';

import { SHORT_DISCLAIMER } from '../../src/domain/disclaimer';
import { createTestImage, importTestFile, saveTestEntry } from '../fakes/recordBuilders';
import { createLocatedPhoto, createTestPdf, LOCATION_MARKER } from '../fakes/reportFixtures';
import { test } from './support/reportFixture';

async function importPdf(services, fileName, pdf) {
  return importTestFile(services, fileName, await pdf.save(), 'application/pdf');
}

function expectContinuousFooters(parts) {
  const pages = parts.flatMap((part) => part.pages);
  pages.forEach(({ text }, index) => {
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(text).toContain('Generated 2027-01-15 12:00 (UTC-06:00)');
    expect(text).toContain(SHORT_DISCLAIMER);
  });
}

test('500 entries give one part and 501 give two, with each entry exactly once', async ({ harness }) => {
  const { services, generateParts } = harness;
  const markers = Array.from({ length: 501 }, (_, index) => `Marker-${index}-end`);
  const listMarkers = ({ text }) => text.match(/Marker-\d+-end/g);
  const photo = await importTestFile(services, 'a.jpg', await createTestImage(), 'image/jpeg');
  for (const [index, description] of markers.slice(0, 500).entries())
    await saveTestEntry(services, 'incident', { description }, index === 0 ? [photo] : []);

  expect((await generateParts()).map(listMarkers)).toEqual([markers.slice(0, 500)]);

  await saveTestEntry(services, 'incident', { description: markers[500] });
  const parts = await generateParts();

  expect(parts.map(listMarkers)).toEqual([markers.slice(0, 500), [markers[500]]]);
  expect(parts[1].pages[0].text).toMatch(/Entry 501 of 501.*Part 2 of 2/);
  expectContinuousFooters(parts);
});

test('above 25 MB, exhibits get parts of their own and an oversized file is only listed', async ({ harness }) => {
  const { services, generateParts } = harness;
  const files = [];
  for (const [index, byteCount] of [10e6, 10e6, 25.5e6, 10e6].entries())
    files.push(await importPdf(services, `scan${index}.pdf`, await createTestPdf([`Scan-${index}`], byteCount)));
  await saveTestEntry(services, 'note', {}, files);

  const parts = await generateParts();

  expect(parts.map(({ text }) => text.match(/Scan-\d/g))).toEqual([null, ['Scan-0', 'Scan-1'], ['Scan-3']]);
  expect(parts[1].bytes.length).toBeGreaterThan(20e6);
  for (const { bytes } of parts) expect(bytes.length).toBeLessThan(25e6);
  expect(parts[0].text).toContain(`scan2.pdf ${files[2].sha256} Not shown: the file is too large`);
  expect(parts[1].fileName).toBe('Full summary 2027-01-13 to 2027-01-15 part 2 of 3 pages 4-5.pdf');
  expectContinuousFooters(parts);
});

test('the index gives the hash and the page of each exhibit, also when it is longer than a page', async ({
  harness,
}) => {
  const { services, generateParts } = harness;
  const files = [];
  for (let index = 1; index <= 30; index += 1)
    files.push(await importTestFile(services, `Фото ${index}.jpg`, await createTestImage(60 + index), 'image/jpeg'));
  await saveTestEntry(services, 'note', {}, files.slice(0, 20));
  await saveTestEntry(services, 'note', {}, files.slice(20));

  const [{ text, pages, bookmarks }] = await generateParts();

  files.forEach(({ fileName, sha256 }, index) => {
    const [, entryNumber, pageNumber] = new RegExp(`${fileName} ${sha256} \\d+ bytes (\\d) (\\d+)`).exec(text);
    expect(pages[Number(pageNumber) - 1].text).toContain(`Exhibit ${index + 1} Attached to entry ${entryNumber}`);
    expect(pages[Number(pageNumber) - 1].text).toContain(sha256);
    expect(bookmarks).toContain(`Exhibit ${index + 1}: ${fileName}`);
  });
});

test('a 1080 by 8000 screenshot continues over pages at a legible size', async ({ harness }) => {
  const { services, generateParts } = harness;
  const screenshot = await importTestFile(services, 'thread.jpg', await createTestImage(1080, 8000), 'image/jpeg');
  await saveTestEntry(services, 'communication', {}, [screenshot]);

  const exhibitPages = (await generateParts())[0].pages.filter(({ text }) => /Sheet \d of 4/.test(text));
  const imageSizes = (await Promise.all(exhibitPages.map((page) => page.listImageSizes()))).flat();

  expect(imageSizes).toHaveLength(4);
  for (const [width] of imageSizes) expect(width).toBeGreaterThanOrEqual(900);
  expect(imageSizes.reduce((total, [width, height]) => total + (height * 1080) / width, 0)).toBeGreaterThan(8000);
});

test('no image carries location metadata, not even one inside an attached PDF', async ({ harness }) => {
  const { services, generateParts } = harness;
  const photo = await createLocatedPhoto();
  const scan = await createTestPdf(['Scan']);
  scan.getPage(0).drawImage(await scan.embedJpg(photo), { width: 400, height: 300 });
  const files = [
    await importTestFile(services, 'home.jpg', photo, 'image/jpeg'),
    await importPdf(services, 'scan.pdf', scan),
  ];
  await saveTestEntry(services, 'note', {}, files);
  for (const { fileUri } of files)
    expect(Buffer.from(await services.fileStore.readFile(fileUri)).includes(LOCATION_MARKER)).toBe(true);

  const [{ bytes, pages }] = await generateParts();

  expect(await Promise.all(pages.map((page) => page.listImageSizes()))).toEqual([
    [],
    [[320, 320]],
    [],
    [[1200, 900]],
    [[1200, 900]],
  ]);
  expect(bytes.includes(LOCATION_MARKER)).toBe(false);
  expect(bytes.includes('Exif\0\0')).toBe(false);
});

test('an attached PDF is appended with its form values, blank pages and rotated pages, clear of the footer', async ({
  harness,
}) => {
  const { services, generateParts } = harness;
  const form = await createTestPdf(['Attached-0', 'Attached-90', 'Attached-180', 'Attached-270']);
  form.getPages().forEach((page, index) => page.setRotation(degrees(90 * index)));
  const field = form.getForm().createTextField('answer');
  field.setText('Attached-answer');
  field.addToPage(form.getPage(0), { x: 72, y: 600 });
  form.addPage();
  const statement = await createTestPdf(['Attached-restricted']);
  statement.encrypt({ ownerPassword: 'owner', userPassword: '' });
  const files = [await importPdf(services, 'form.pdf', form), await importPdf(services, 'statement.pdf', statement)];
  await saveTestEntry(services, 'note', {}, files);

  const parts = await generateParts();

  const itemsByPage = parts[0].pages
    .slice(3)
    .map(({ items }) => items.filter(({ text }) => text.startsWith('Attached-')));
  expect(itemsByPage.map((items) => items.map(({ text }) => text.replace('Attached-', '')))).toEqual([
    ['0', 'answer'],
    ['90'],
    ['180'],
    ['270'],
    [],
    ['restricted'],
  ]);
  // The text starts at the bottom left corner, which each quarter turn moves clockwise.
  expect(
    itemsByPage.slice(0, 4).map(([{ x, y }]) => `${y > 450 ? 'top' : 'bottom'} ${x > 306 ? 'right' : 'left'}`),
  ).toEqual(['bottom left', 'top left', 'top right', 'bottom right']);
  expect(itemsByPage.flat().filter(({ x, y }) => y < 60 || y > 700 || x < 40 || x > 572)).toEqual([]);
  expectContinuousFooters(parts);
});

test('files that cannot be shown are listed with the reason, and the report is still made', async ({ harness }) => {
  const { services, generateParts } = harness;
  const locked = await createTestPdf(['Hidden text']);
  locked.encrypt({ ownerPassword: 'owner', userPassword: 'user' });
  const covered = await createTestPdf(['Hidden text']);
  const blackBox = covered.context.obj({ Subtype: 'Square', Rect: [0, 0, 612, 100], IC: [0, 0, 0] });
  covered.getPage(0).node.addAnnot(covered.context.register(blackBox));
  const missing = await importTestFile(services, 'missing.jpg', await createTestImage(), 'image/jpeg');
  const altered = await importTestFile(services, 'altered.jpg', await createTestImage(), 'image/jpeg');
  const expectedReasons = new Map([
    [await importTestFile(services, 'memo.m4a', Buffer.from('audio'), 'audio/mp4'), 'this type of file'],
    [
      await importTestFile(services, 'broken.jpg', Buffer.from('text'), 'image/jpeg'),
      'the file is password-protected, damaged',
    ],
    [
      await importTestFile(services, 'empty.pdf', Buffer.alloc(0), 'application/pdf'),
      'the file is password-protected, damaged',
    ],
    [await importPdf(services, 'locked.pdf', locked), 'the file is password-protected'],
    [
      await importPdf(services, 'covered.pdf', covered),
      'the file is password-protected, damaged or can’t be reproduced',
    ],
    [missing, 'the file is missing'],
    [altered, 'the file no longer matches'],
  ]);
  await saveTestEntry(services, 'note', {}, [...expectedReasons.keys()]);
  for (const path of [missing.fileUri, missing.thumbnailUri]) await services.fileStore.deleteFile(path);
  await services.fileStore.writeFile(altered.fileUri, await createTestImage(80));

  const [{ text, pages }] = await generateParts();

  expect(pages).toHaveLength(3);
  for (const [{ fileName, sha256 }, reason] of expectedReasons)
    expect(text).toContain(`${fileName} ${sha256} Not shown: ${reason}`);
});
