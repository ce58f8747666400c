import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.tapControls('Log');
});

test('acceptance 4: an exchange shows 25 minutes late, and 0 without an actual time as a no-show', async ({ app }) => {
  await app.tapControls('New entry', /^Exchange /, 'Pickup');
  await app.fillField('Scheduled time', '2027-01-15T17:00');
  await app.fillField('Actual time', '2027-01-15T17:25');
  await app.tapControls('Save exchange');
  await app.expectTexts('Choose which parent it was.');
  await app.tapControls('Jordan', 'Save exchange', /^Pickup.*25 min late/);
  await app.expectTexts('Jordan was 25 minutes late', 'Actual');

  await app.tapControls('Edit', 'No-show');
  await expect(app.findByRole('textbox', 'Actual time')).toHaveCount(0);
  await app.tapControls('Save exchange');
  await app.expectTexts('Jordan did not come');
  await expect(app.findByRole('group', 'Details')).toContainText(/Minutes late\s*0/);
  await expect(app.findByText('Actual')).toHaveCount(0);
});

test('acceptance 7: two edits of a description leave two prior versions with the old texts', async ({ app }) => {
  await app.tapControls('New entry', /^Incident /, 'School');
  await app.fillField('What did you see or hear?', 'First text');
  await app.tapControls('Save incident', /^School concern/);
  for (const description of ['Second text', 'Third text']) {
    await app.tapControls('Edit');
    await app.fillField('What did you see or hear?', description);
    await app.tapControls('Save incident');
  }

  await expect(app.findByRole('button', /^Edited/)).toHaveText([/Second text/, /First text/]);
  await app.tapControls(/^Edited.*First text/);
  await app.expectTexts('Read-only', 'School concern', 'First text', 'Changed to', 'Second text');
  await expect(app.findByRole('textbox')).toHaveCount(0);
});

test('acceptance 8: a custom scenario is offered again, and deleting it keeps the label on entries', async ({
  app,
}) => {
  await app.tapControls('New entry', /^Incident /, 'School', '+ Add your own');
  await app.fillField('Your own label', ' no LUNCH ');
  await app.tapControls('Add');
  await app.expectTexts('“No lunch” is already in this list.');
  await app.fillField('Your own label', 'Late homework folder');
  await app.tapControls('Add');
  await expect(app.findControl('Late homework folder')).toBeChecked();
  await app.tapControls('Save incident', 'New entry', /^Incident /, 'School');
  await expect(app.findControl('Late homework folder')).not.toBeChecked();

  await app.tapControls('Back', 'More', /^Custom options/, /^Late homework folder/, 'Delete');
  await app.findByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await app.expectTexts('Hidden');

  await app.tapControls('Back', 'Log', /^Late homework folder/);
  await expect(app.findByRole('group', 'Details')).toContainText('Late homework folder');
  await app.tapControls('Back', 'New entry', /^Incident /, 'No lunch');
  await expect(app.findControl('Late homework folder')).toHaveCount(0);
});

test('Save also adds a custom label that was typed but not added', async ({ app }) => {
  await app.tapControls('New entry', /^Incident /, 'School', '+ Add your own');
  await app.fillField('What did you see or hear?', 'The teacher called');
  await app.fillField('Your own label', 'x'.repeat(41));
  await app.tapControls('Save incident');
  await app.expectTexts('Use 40 characters or fewer.');
  await app.fillField('Your own label', 'Late homework folder');
  await app.tapControls('Save incident');
  await expect(app.findByRole('button', /^Late homework folder.*The teacher called/)).toBeVisible();
});

test('an error disappears when a change to another field resolves it', async ({ app }) => {
  await app.tapControls('New entry', /^Exchange /);
  await app.fillField('Scheduled time', '2027-01-15T17:00');
  await app.tapControls('Save exchange');
  await app.expectTexts('Choose which parent it was.', /Check the marked fields/);
  await app.fillField('Actual time', '2027-01-15T17:00');
  await expect(app.findByText(/Check the marked fields/)).toHaveCount(0);
});

test('an invalid actual time is shown even for a no-show', async ({ app }) => {
  await app.tapControls('New entry', /^Exchange /);
  await app.fillField('Actual time', '1927-01-15T17:00');
  await app.tapControls('No-show', 'Jordan', 'Save exchange');
  await app.expectTexts('Choose a date between 1970 and 2099.');
});

test('a deleted entry leaves the Log, and Undo brings it back', async ({ app }) => {
  await app.tapControls('New entry', /^Incident /, 'Safety', 'No adult present', 'Save incident');
  await app.findByRole('button', /^No adult present/).click();
  await app.tapControls('Delete entry', 'Delete');
  await app.expectTexts('No entries yet');
  await app.tapControls('Undo', /^No adult present/);
  await app.expectTexts('Deleted', 'Deletion undone');
});

test('a double tap on Save creates one entry', async ({ app }) => {
  await app.tapControls('New entry', /^Incident /, 'School', 'No lunch');
  await app.findControl('Save incident').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await app.expectScreen('Log');
  await expect(app.findByRole('button', /^No lunch/)).toHaveCount(1);
});

test('a future incident is saved only after an extra confirmation', async ({ app }) => {
  await app.tapControls('New entry', /^Incident /, 'School', 'No lunch');
  await app.fillField('When', '2027-01-16T09:00');
  await app.tapControls('Save incident', 'Cancel');
  await app.expectScreen('New incident');
  await app.tapControls('Save incident', 'Save anyway');
  await expect(app.findByRole('button', /^No lunch Sat, Jan 16/)).toBeVisible();
});

test('a reply before the send time is refused at its field, and the form keeps its text', async ({ app }) => {
  await app.tapControls('New entry', /^Communication /, 'Message sent', 'Medical', 'Threat');
  await app.fillField('Summary or quote', 'Asked about the inhaler');
  await app.fillField('Sent or started', '2027-01-14T09:00');
  await app.fillField('Reply time', '2027-01-14T08:00');
  await app.tapControls('Insult', 'Save communication');
  await expect(app.findByText('The reply can’t be earlier than the time it was sent.')).toBeInViewport();
  await app.fillField('Reply time', '2027-01-14T11:05');
  await app.tapControls('Save communication', /Asked about the inhaler/);
  await app.expectTexts('2 hours 5 minutes', 'Threat, Insult');
});

test('writing hints appear while typing, skip quoted speech and do not block saving', async ({ app }) => {
  await app.tapControls('New entry', /^Note /);
  await app.fillField('Note', 'Mia said "you always forget"');
  await expect(app.findByText(/is hard to show/)).toHaveCount(0);
  await app.fillField('Note', 'He is always late on purpose');
  await app.expectTexts(/“Always” is hard to show/, /“On purpose” guesses at a reason/);
  await app.tapControls('Save note');
  await expect(app.findByRole('button', /He is always late on purpose/)).toBeVisible();
});

test('a failed save shows the cause and keeps the draft', async ({ app }) => {
  await app.tapControls('New entry', /^Note /);
  await app.fillField('Title', 'Kept after failure');
  await app.setConditions({ isDatabaseFull: true });
  await app.tapControls('Save note');
  await app.expectTexts(/storage is full/);
  await app.tapControls('Back', 'New entry', /^Note /);
  await app.setConditions({ isDatabaseFull: false });
  await app.tapControls('Save note');
  await expect(app.findByRole('button', /^Kept after failure/)).toBeVisible();
  await app.tapControls('New entry', /^Note Anything/);
  await expect(app.findByRole('textbox', 'Title')).toHaveValue('');
});

test('the Log pages to its oldest entry and filters by text, type and date', async ({ app, page }) => {
  const notes = Array.from({ length: 70 }, (_, index) => ({
    title: `Entry ${index}`,
    body: index === 3 ? 'José didn’t call' : '',
    occurredAt: new Date(Date.UTC(2026, 9, 1 + index, 12)).toISOString(),
  }));
  await app.seedRecords('note', notes);
  await app.findByText('Entry 69').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.findByText('Entry 0')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 60_000 });
  await app.tapControls(/^Entry 0 /, 'Back');
  await expect(app.findByText('Entry 0')).toBeInViewport();

  await app.fillField('Search entries', "jose didn't");
  await expect(app.findByRole('button', /^Entry/)).toHaveText([/Entry 3/]);
  await app.tapControls('Incidents');
  await app.expectTexts('No matching entries');
  await app.tapControls('Clear filters', 'All dates');
  await app.fillField('From', '2026-10-10');
  await app.fillField('To', '2026-10-09');
  await app.expectTexts('The end can’t be before the start.');
  await app.fillField('To', '2026-10-11');
  await app.tapControls('Use these dates');
  await expect(app.findByRole('button', /^Entry/)).toHaveCount(2);
});
