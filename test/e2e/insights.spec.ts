import { expect, test } from './support/fixtures';

function createExchange(date: string, actualTime: string) {
  return {
    kind: 'pickup' as const,
    scheduledAt: `${date}T17:00:00-06:00`,
    actualAt: `${date}T${actualTime}:00-06:00`,
    noShow: false,
    responsibleParent: 'coparent' as const,
    location: '=Library, "north" door',
    childCondition: [],
    statements: '',
  };
}

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.seedRecords('exchange', [
    createExchange('2027-01-01', '17:00'),
    createExchange('2027-01-04', '17:10'),
    createExchange('2027-01-11', '17:30'),
  ]);
});

test('a figure, a bar and a table row open their entries, and figures follow an edit', async ({ app }) => {
  const entryRows = app.findByRole('button', /^Pickup/);
  await app.tapControls(/^Insights/);
  await app.findByRole('img', /^Exchanges by week.*Jordan late or absent: 2\. On time: 1$/).click();
  await app.expectTexts('Jan 8, 2027 – Jan 14, 2027');
  await expect(entryRows).toHaveText([/30 min late/]);

  await app.tapControls('Back', /^Show table/, /^Jan 1, 2027 – Jan 7, 2027/);
  await expect(entryRows).toHaveText([/Jan 4/, /Jan 1/]);

  await app.tapControls('Back', /^Jordan late 2 of 3 Logged exchanges, median 20 minutes/);
  await expect(entryRows).toHaveText([/30 min late/, /10 min late/]);

  await app.tapControls(/30 min late/, 'Edit', 'No-show', /^Save/);
  await app.expectScreen('Exchange');
  await app.tapControls('Back');
  await app.expectTexts('1 of 3', 'Logged exchanges, median 10 minutes');
  await expect(entryRows).toHaveText([/10 min late/]);
});

test('the record check verifies an earlier code, refuses a mistyped one and names a changed row', async ({
  app,
  page,
}) => {
  await app.tapControls('More', /^Check my records/, 'Start check');
  await app.expectTexts('No differences found', '7 records, 0 attachments, 7 logged changes');
  const code = await app.findByText(/^7(-\w{4}){5}$/).innerText();
  await app.seedRecords('exchange', [createExchange('2027-01-13', '17:00')]);

  await app.tapControls('Check again');
  await app.fillField('Check code from a report', code.replace('7', '8'));
  await app.tapControls('Start check');
  await app.expectTexts(/missing or mistyped/);
  await app.fillField('Check code from a report', code.toLowerCase().replaceAll('-', ' '));
  await app.tapControls('Start check');
  await app.expectTexts('The history up to that report is unchanged.');

  await page.evaluate(() =>
    window.evenkeelDev
      .getServices()
      .repository.runQuery(({ connection }) =>
        connection.executeScript('update exchanges set lateMinutes = 90 where lateMinutes = 10'),
      ),
  );
  await app.tapControls('Check again', 'Start check');
  await app.expectTexts(
    '1 difference found',
    'Exchange · Jan 4, 2027',
    'This differs from what was last saved: Minutes late.',
    'The check code matches the change log only',
  );
});

test('a spreadsheet and a calendar are saved, and their temporary files are deleted on leaving', async ({
  app,
  page,
}) => {
  const listTemporaryFiles = () =>
    page.evaluate(() => window.evenkeelDev.adapters.fileStore.listFiles('temporary/dataExport'));
  await app.seedRecords('courtEvent', [
    {
      type: 'mediation',
      title: '',
      startsAt: '2027-02-01T09:00:00-06:00',
      location: '',
      notes: '',
      reminderOffsetsMin: [],
      notificationIds: [],
    },
  ]);
  await app.tapControls('More', /^Spreadsheets and calendar/, 'Exchanges', 'Create file');
  await app.expectTexts('3 rows');
  const spreadsheet = await app.downloadFile('Save');
  expect(spreadsheet.fileName).toBe('Exchanges 2027-01-15.csv');
  expect(spreadsheet.bytes.toString()).toContain(`"Late","30","Jordan","'=Library, ""north"" door"`);

  await app.tapControls('Close', 'Calendar', 'Create file');
  const calendar = await app.downloadFile('Save');
  expect(calendar.fileName).toBe('Calendar 2027-01-15 to 2028-01-14.ics');
  expect(calendar.bytes.toString()).toContain('DTSTART:20270201T150000Z');

  expect(await listTemporaryFiles()).toHaveLength(2);
  await app.tapControls('Close', 'Back');
  await expect.poll(listTemporaryFiles).toEqual([]);
});
