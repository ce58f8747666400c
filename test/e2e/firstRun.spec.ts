import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install shows the disclaimer first and holds no data', async ({ app }) => {
  await app.launchApp('fresh');
  await app.expectTexts(/gives no legal advice/);
  await expect(app.findByRole('tab')).toHaveCount(0);

  await app.restartApp();
  await expect(app.findControl('I understand and accept')).toBeVisible();
  await expect(app.findByRole('tab')).toHaveCount(0);

  await app.tapControls('I understand and accept');
  await app.fillField('Your name', 'Sam');
  await app.fillField('Other parent’s name', ' sam ');
  await app.tapControls('Continue');
  await app.expectTexts('Enter at least one child’s name.', /Someone else has this name/);

  await app.fillField('Other parent’s name', 'Jordan');
  await app.fillField('Child’s name', 'Mia');
  await app.tapControls('Add another child', 'Continue', 'Not now');
  await app.expectScreen('Dashboard');
  await app.expectTexts('Log first entry');
  await expect(app.findByText('Draft')).toHaveCount(0);
  await app.tapControls('Log');
  await app.expectTexts('No entries yet');
});

test('People adds, renames and removes a child, and keeps the last one', async ({ app }) => {
  await app.launchApp();
  await app.tapControls('More', /^People/, 'Add a child');
  await app.fillField('Name', 'Ava');
  await app.fillField('Birth year', '19');
  await app.tapControls('Save');
  await app.expectTexts(/four digits/);
  await app.fillField('Birth year', ' 2019 ');
  await app.tapControls('Save', /^Ava Child · Born 2019/, 'Edit');
  await app.fillField('Name', 'Eva');
  await app.tapControls('Save');
  await app.expectTexts('Name was: Ava');

  await app.tapControls('Delete child', 'Delete', /^Leo/, 'Delete child', 'Delete', /^Mia/, 'Delete child', 'Delete');
  await app.expectTexts(/Keep at least one child/);
});

test('the dev panel loads demo data and resets to a fresh install', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.launchApp('fresh');
  await page.getByRole('button', { name: 'Load demo data' }).click();
  await expect(page.getByText('Demo data loaded.')).toBeVisible({ timeout: 120_000 });
  await app.expectTexts('Parent-teacher conference');
  await page.getByRole('button', { name: 'Reset', exact: true }).click();
  await expect(app.findControl('I understand and accept')).toBeVisible({ timeout: 60_000 });
});
