import { buildExpense } from '../fakes/moneyBuilders';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.launchApp());

test('the date of an old draft is saved only after a confirmation', async ({ app }) => {
  await app.tapControls('Incident', 'School', 'Back');
  await app.setClock('2027-02-03T08:00:00-06:00');
  await app.tapControls('Incident', 'No lunch', 'Save incident');
  await app.expectTexts(/so it’s dated Fri, Jan 15/);
  await app.tapControls('Cancel');
  await app.fillField('When', '2027-02-03T07:45');
  await app.tapControls('Save incident');
  await expect(app.findByRole('button', /^No lunch Wed, Feb 3/)).toBeVisible();

  await app.tapControls('Expense', 'Medical', 'Back');
  await app.setClock('2027-02-05T08:00:00-06:00');
  await app.tapControls('Expense');
  await app.fillField('Amount', '10');
  await app.tapControls('Save expense', 'Keep date', 'Money');
  await expect(app.findByRole('button', /^Medical Feb 3/)).toBeVisible();
});

test('a draft shows a selected child who has since been removed', async ({ app }) => {
  await app.tapControls('Incident', 'Leo', 'Back', 'More', /^People/, /Leo/, 'Delete child', 'Delete');
  await app.expectScreen('People');
  await app.tapControls('Dismiss', 'Back', 'Dashboard', /^New incident/);
  await expect(app.findControl('Leo')).toBeChecked();
});

test.describe('with the draft of a payment', () => {
  test.beforeEach(async ({ app }) => {
    await app.seedRecords('expense', [buildExpense({ description: 'Braces' })]);
    await app.tapControls('Money', /^Braces/, 'Record payment');
    await app.fillField('Amount', '20');
    await app.tapControls('Back');
  });

  test('the amount is read in the currency that the expense has now', async ({ app }) => {
    await app.tapControls('Edit');
    await app.findByRole('combobox').selectOption('JPY');
    await app.fillField('Amount', '10000');
    await app.tapControls('Save expense', 'Record payment', 'Save payment');
    await app.expectTexts('Jordan paid you ¥20');
  });

  test('it can be discarded after its expense was deleted', async ({ app }) => {
    await app.tapControls('Delete expense', 'Delete', 'Dashboard', /^Record payment Draft/);
    await app.expectTexts(/^This expense was deleted/);
    await app.tapControls('Back', 'Discard draft: Record payment', 'Discard');
    await app.expectScreen('Dashboard');
    await expect(app.findByText('Record payment')).toHaveCount(0);
  });
});
