import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { selectChainHead } from '../../src/db/queries/auditQueries';
import { formatCheckCode } from '../../src/domain/recordCheck/checkCode';
import { saveSupportOrder } from '../../src/services/money';
import { getProfile, updateSettings } from '../../src/services/profile';
import { deleteRecord, saveRecord, undeleteRecord } from '../../src/services/records';
import { buildSupportOrder, saveTestExpense, saveTestPayment } from '../fakes/moneyBuilders';
import { createTestImage, importTestFile, saveTestEntry } from '../fakes/recordBuilders';
import { removeWhitespace } from './support/readPdf';
import { test } from './support/reportFixture';

function saveTestSupportOrder(services) {
  const order = buildSupportOrder({ amountMinor: 30_000, firstDueDate: '2026-10-01' });
  return saveSupportOrder(services, { id: order.id, fields: order });
}

test('the first page names the family, the case, the figures and the check code', async ({ harness }) => {
  const { services, generateParts } = harness;
  await updateSettings(services, { caseName: 'Rivera & Lee', caseNumber: '27-FL-0042' });
  for (const time of ['17:00', '17:10', '17:22', '17:40'])
    await saveTestEntry(services, 'exchange', { actualAt: `2027-01-13T${time}:00-06:00` });
  const checkCode = formatCheckCode(await services.repository.runQuery(selectChainHead));

  const [{ pages }] = await generateParts({ reportType: 'exchanges' });

  for (const expectedText of [
    'Rivera & Lee Case number 27-FL-0042',
    'RECORDED BY Sam OTHER PARENT Jordan CHILDREN Mia, Leo',
    'Jordan late 3 of 4 logged exchanges, median 22 minutes',
    'Exchanges by week',
  ])
    expect(pages[0].text).toContain(expectedText);
  for (const page of pages) expect(page.text).toContain(`Check code ${checkCode}`);
});

test('an entry at 23:30 on 31 March in Los Angeles is in the March report, and entries are in date order', async ({
  harness,
}) => {
  const descriptionsByInstant = {
    '2026-03-31T23:30:00-07:00': 'Last of March',
    '2026-04-01T00:30:00+13:00': 'First of April',
    '2026-03-01T00:10:00+13:00': 'First of March',
    '2026-02-28T23:30:00-08:00': 'Last of February',
  };
  for (const [occurredAt, description] of Object.entries(descriptionsByInstant))
    await saveTestEntry(harness.services, 'incident', { occurredAt, description });

  const [{ text }] = await harness.generateParts({ dateRange: { startDate: '2026-03-01', endDate: '2026-03-31' } });

  expect(text.match(/(First|Last) of \w+/g)).toEqual(['First of March', 'Last of March']);
  expect(text).toContain('2 Tue, Mar 31, 2026 11:30 PM UTC-07:00');
  expect(text).toContain('Recorded Jan 15, 2027, 12:00 PM (UTC-06:00)');
});

test('text in any script, quotes and markup are printed as typed', async ({ harness }) => {
  const scripts = 'Łucja Nguyễn Привет مرحبا 你好 ↳ 😡';
  const markup = '“curly” ‘quotes’ <img src=x> &amp; </div><script>alert(1)</script>';
  await saveTestEntry(harness.services, 'incident', { description: `${scripts}\n${markup}` });

  const [{ text, pages }] = await harness.generateParts();

  expect(text).toContain(markup);
  expect(text).toContain('Łucja Nguyễn Привет');
  expect(await pages[1].listImageSizes()).toEqual([]);
  // Whether the other scripts can be extracted from the PDF depends on the installed fonts.
  expect(harness.htmlDocuments.join('')).toContain(scripts);
});

test('a three-page entry and a 300-character word stay within the margins', async ({ harness }) => {
  const longWord = 'W'.repeat(300);
  const lines = Array.from({ length: 130 }, (_, index) => `Line-${index}-end`);
  await saveTestEntry(harness.services, 'incident', { description: [longWord, ...lines].join('\n') });

  const [{ text, pages }] = await harness.generateParts();

  expect(pages.length).toBeGreaterThanOrEqual(4);
  expect(text.match(/Line-\d+-end/g)).toEqual(lines);
  expect(removeWhitespace(text)).toContain(longWord);
  const typedItems = pages.flatMap((page) => page.items).filter((item) => /Line-|WWW/.test(item.text));
  expect(typedItems.filter(({ x, y, width }) => y < 60 || y > 792 - 48 || x + width > 612 - 40)).toEqual([]);
});

for (const [regionCode, expectedSize] of [
  ['US', [612, 792]],
  ['DE', [595, 842]],
] as const) {
  test(`every page in region ${regionCode} measures ${expectedSize.join(' by ')} points`, async ({ harness }) => {
    const { services } = harness;
    const preferences = { ...services.deviceLocale.getPreferences(), regionCode, locale: 'ar-EG' };
    services.deviceLocale.getPreferences = () => preferences;
    await saveTestEntry(services, 'note', {}, [
      await importTestFile(services, 'a.jpg', await createTestImage(), 'image/jpeg'),
    ]);

    const [{ pages }] = await harness.generateParts();

    expect(pages.map(({ width, height }) => [width, height])).toEqual(Array(4).fill(expectedSize));
  });
}

test('prior versions and court date notes are printed only when chosen, and deleted entries never', async ({
  harness,
}) => {
  const { services, generateParts } = harness;
  const removedFile = await importTestFile(services, 'removed.jpg', await createTestImage(), 'image/jpeg');
  const { id } = await saveTestEntry(services, 'incident', { description: 'Original wording' }, [removedFile]);
  const deleted = await saveTestEntry(services, 'note', { body: 'Deleted wording' });
  await deleteRecord(services, 'note', deleted.id);
  const hearing = { type: 'hearing', title: 'Status hearing', startsAt: '2027-01-14T09:00:00-06:00', location: '' };
  const hearingId = randomUUID();
  for (const notes of ['Earlier strategy', 'Current strategy']) {
    const fields = { ...hearing, notes, reminderOffsetsMin: [], notificationIds: [] };
    await saveRecord(services, 'courtEvent', { id: hearingId, fields });
  }
  services.clock.advanceTime(3_600_000);
  await saveTestEntry(services, 'incident', { id, description: 'Corrected wording' }, []);
  const listPrivateText = ({ text }) => text.match(/\w+ (wording|strategy)|removed\.jpg|Exhibit \d/g);

  const [defaultPart] = await generateParts();
  const [versionsPart] = await generateParts({ includesPriorVersions: true });
  const [notesPart] = await generateParts({ includesCourtNotes: true });

  expect(defaultPart.text).toContain('Edited once, on Jan 15, 2027, 1:00 PM (UTC-06:00)');
  expect(listPrivateText(defaultPart)).toEqual(['Corrected wording']);
  expect(listPrivateText(versionsPart)).toEqual(['Corrected wording', 'Original wording', 'removed.jpg']);
  expect(listPrivateText(notesPart)).toEqual(['Corrected wording', 'Current strategy']);
});

test('an undone deletion is not reported as an edit', async ({ harness: { services, generateParts } }) => {
  const { id } = await saveTestEntry(services, 'note');
  await deleteRecord(services, 'note', id);
  await undeleteRecord(services, 'note', id);
  expect((await generateParts())[0].text).toContain('Not edited');
});

test('the child, the category and single exclusions apply to entries and figures, and are disclosed', async ({
  harness,
}) => {
  const { services, generateParts } = harness;
  const [miaId, leoId] = Object.keys((await getProfile(services)).names.children);
  await saveTestEntry(services, 'incident', { childIds: [miaId, leoId], description: 'Marker kept' });
  await saveTestEntry(services, 'incident', { childIds: [leoId], description: 'Marker sibling' });
  await saveTestEntry(services, 'incident', {
    childIds: [miaId],
    category: 'latePickup',
    description: 'Marker category',
  });
  const excluded = await saveTestEntry(services, 'incident', { childIds: [miaId], description: 'Marker excluded' });

  const [{ text }] = await generateParts({
    reportType: 'incidents',
    childId: miaId,
    category: 'school',
    excludedIds: [excluded.id],
  });

  expect(text.match(/Marker \w+/g)).toEqual(['Marker kept']);
  expect(text).toMatch(/marked with the child Mia.*Category: “School.*Sam left out 1 of 2 matching entries/);
  expect(text).toContain('Rated minor 1 of 1');
});

test('with initials, no child’s name remains in the text, the file names or the bookmarks', async ({ harness }) => {
  const { services, generateParts } = harness;
  const childIds = Object.keys((await getProfile(services)).names.children);
  await updateSettings(services, { caseName: 'In re Mia' });
  const coparent = (await getProfile(services)).people.find(({ role }) => role === 'coparent');
  await saveRecord(services, 'person', { id: coparent.id, fields: { ...coparent, name: 'Mia’s dad' } });
  const file = await importTestFile(services, 'leo_arm.jpg', await createTestImage(), 'image/jpeg');
  const { id } = await saveTestEntry(services, 'incident', { childIds, description: 'Leo fell' }, [file]);
  await saveTestEntry(services, 'incident', { id, childIds, scenario: 'Mia’s bag', description: 'MIA flew to Miami' });
  await saveTestEntry(services, 'communication', { topic: ['Leo’s tutor'] });
  await saveTestExpense(services, { description: 'Shoes for Mia', category: 'Leo’s club' });

  const [summary] = await generateParts({ usesInitials: true, includesPriorVersions: true });
  const [communications] = await generateParts({
    usesInitials: true,
    reportType: 'communications',
    category: 'Leo’s tutor',
  });
  const [finances] = await generateParts({ usesInitials: true, reportType: 'finances' });

  for (const { text, bookmarks } of [summary, communications, finances])
    expect(`${text} ${bookmarks}`).not.toMatch(/\bmia\b|\bleo/i);
  for (const expectedText of ['In re [M.]', 'Children: M., L.', '[M.] flew to Miami', '[L.] fell', '[L.]_arm.jpg'])
    expect(summary.text).toContain(expectedText);
  expect(summary.pages[0].text).toContain('attachments are not altered');
});

test('a support order with no payment in the range still gives a report of the arrears', async ({ harness }) => {
  await saveTestSupportOrder(harness.services);

  const [{ text }] = await harness.generateParts({
    reportType: 'finances',
    dateRange: { startDate: '2026-12-01', endDate: '2026-12-31' },
  });

  expect(text).toContain('Child support arrears of Jordan $900.00');
});

test('with all dates, an upcoming court date is listed but the figures end today', async ({ harness }) => {
  const hearing = { type: 'hearing', title: 'Review hearing', startsAt: '2027-03-01T09:00:00-06:00', location: '' };
  const fields = { ...hearing, notes: '', reminderOffsetsMin: [], notificationIds: [] };
  await saveRecord(harness.services, 'courtEvent', { id: randomUUID(), fields });
  await saveTestExpense(harness.services);

  const [{ text }] = await harness.generateParts();

  expect(text).toContain('owed by Jordan to Sam on Jan 15, 2027');
  expect(text).toContain('Review hearing');
});

test('the financial report has a statement and a support ledger, and a payment that is left out still counts', async ({
  harness,
}) => {
  const { services, generateParts } = harness;
  await saveTestExpense(services, { date: '2026-11-20', amountMinor: 4000, description: 'Before the range' });
  const date = '2026-12-05';
  const { id: expenseId } = await saveTestExpense(services, { date, description: 'Dentist' });
  const { id: paymentId } = await saveTestPayment(services, { date, expenseId, amountMinor: 1500, note: 'Private' });
  const { id: privateId } = await saveTestExpense(services, { date, description: 'Private expense' });
  await saveTestPayment(services, { date, expenseId: privateId, amountMinor: 700, note: 'Private payment' });
  const { id: supportOrderId } = await saveTestSupportOrder(services);
  await saveTestPayment(services, { date, supportOrderId, amountMinor: 50_000 });

  const [{ text }] = await generateParts({
    reportType: 'finances',
    dateRange: { startDate: '2026-12-01', endDate: '2026-12-31' },
    excludedIds: [paymentId, privateId],
  });

  expect(text).not.toContain('Private');
  expect(text).toContain('Expense balance $55.00 owed by Jordan to Sam');
  expect(text).toContain('Child support arrears of Jordan $400.00');
  expect(text).toMatch(
    /Opening balance \$20\.00.*Dentist.*\$50\.00 \$70\.00.*-\$15\.00 \$55\.00 Closing balance \$55\.00/,
  );
  expect(text).toContain('Earlier installments $100.00 Dec 1, 2026 Unpaid 30 $300.00 $0.00 $400.00');
});
