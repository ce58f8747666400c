import { buildExpense } from '../fakes/moneyBuilders';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.tapControls('Money');
});

async function openExpenseForm(app: AppDriver, amount: string) {
  await app.tapControls('New expense', 'Medical');
  await app.fillField('Amount', amount);
}

async function addMonthlyExpense(app: AppDriver) {
  await openExpenseForm(app, '100');
  await app.fillField('Date', '2027-01-31');
  await app.tapControls(/^Repeats monthly/, 'Save expense');
}

function expectFigure(app: AppDriver, name: string) {
  return expect(app.findByRole('group', name)).toBeVisible();
}

function expectRows(app: AppDriver, ...texts: RegExp[]) {
  // FlashList recycles its cells, so their DOM order is not their order on screen.
  const readRows = () =>
    app
      .findByRole('button', / paid · /)
      .evaluateAll((rows) =>
        rows
          .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
          .map((row) => row.textContent),
      );
  return expect.poll(readRows).toEqual(texts.map((text) => expect.stringMatching(text)));
}

test('acceptance 5: half of 100.00 is owed until Mark paid', async ({ app }) => {
  await openExpenseForm(app, '100.00');
  await app.tapControls('Save expense');
  await expectFigure(app, 'Jordan owes you $50.00. 1 open expense');
  await app.tapControls(/^Mark paid/);
  await expectFigure(app, 'Expense balance $0.00. No open expenses');
  await app.expectTexts('Paid Jan 15');
  await app.tapControls('Undo');
  await expectFigure(app, 'Jordan owes you $50.00. 1 open expense');
});

test('acceptance 6: paying 31 January adds 28 February, and paying it again adds no duplicate', async ({ app }) => {
  await addMonthlyExpense(app);
  await app.tapControls('Mark paid: Medical, Jan 31');
  await expectRows(app, /Feb 28/, /Jan 31/);
  await app.tapControls(/^Medical Jan 31/, 'Edit', 'Unpaid', 'Save expense');
  await app.expectTexts(/Reopening it deletes the \$50\.00 payment of Jan 15, 2027/);
  await app.tapControls('Reopen', 'Mark paid');
  await app.expectTexts('Paid Jan 15');
  await app.tapControls('Back');
  await expectRows(app, /Feb 28/, /Jan 31/);
  await app.tapControls('Unpaid');
  await expectRows(app, /Feb 28/);
});

test('a double tap on Mark paid makes one payment and one next instance', async ({ app }) => {
  await addMonthlyExpense(app);
  await app.findControl(/^Mark paid/).dblclick({ delay: 120 });
  await expectRows(app, /Feb 28/, /Jan 31/);
  await app.tapControls('Statement');
  await expect(app.findByRole('button', /Jordan’s share/)).toHaveCount(2);
  await expect(app.findByRole('button', /Jordan paid you/)).toHaveCount(1);
});

test('an unpaid series offers next month once its date has come', async ({ app }) => {
  await addMonthlyExpense(app);
  await expectRows(app, /Jan 31/);
  await expect(app.findControl(/^Add next month/)).toHaveCount(0);
  await app.setClock('2027-02-28T08:00:00-06:00');
  await app.tapControls(/^Add next month/);
  await expectFigure(app, 'Jordan owes you $100.00. 2 open expenses');
  await expect(app.findControl(/^Add next month/)).toHaveCount(0);
});

test('a partial payment leaves the remainder, and paying the rest marks the expense paid', async ({ app }) => {
  await app.seedRecords('expense', [
    buildExpense({ amountMinor: 40000, status: 'requested', requestedAt: '2027-01-09' }),
  ]);
  await app.tapControls(/^Medical Jan 8/, 'Record payment', 'Cash');
  await app.fillField('Amount', '200.01');
  await app.tapControls('Save payment');
  await app.expectTexts('That is more than the $200.00 left to pay.');
  await app.fillField('Amount', '80');
  await app.tapControls('Save payment');
  await app.expectTexts('Jan 15, 2027 · Cash', '$120.00 of $200.00');
  await app.tapControls('Back');
  await app.expectTexts('$80.00 of $200.00 received', 'Requested Jan 9 · 6 days ago');
  await expectFigure(app, 'Jordan owes you $120.00. 1 open expense');

  await app.tapControls(/^Medical Jan 8/, 'Record payment', 'Save payment');
  await app.expectTexts('Paid Jan 15');
  await app.tapControls(/paid you \$80\.00$/, 'Delete payment', 'Delete');
  await app.expectTexts('$80.00 of $200.00');
});

test('one transfer is spread over the open expenses, and a dispute stays beside the balance', async ({ app }) => {
  await app.seedRecords('expense', [
    buildExpense({ date: '2027-01-01', category: 'Clothing', status: 'disputed', amountMinor: 9000 }),
    buildExpense({ date: '2027-01-02', category: 'School' }),
    buildExpense({ date: '2027-01-03' }),
    buildExpense({ date: '2026-12-20', paidBy: 'coparent', amountMinor: 1000 }),
  ]);
  await app.tapControls('Record payment', 'You paid Jordan');
  await app.expectTexts('$5.00 is left on 1 expense.');
  await app.tapControls('Jordan paid you');
  await app.fillField('Amount', '70');
  await app.expectTexts('$50.00 · Paid in full', '$20.00 · $30.00 left');
  await app.tapControls('Save payment');
  await expectFigure(app, 'Jordan owes you $25.00. 2 open expenses · $45.00 disputed, not counted');
  await app.tapControls('All categories', 'School');
  await expectRows(app, /School/);
  await app.expectTexts('Paid Jan 15');
});

test('the form explains an ambiguous amount, keeps its values, and remembers the split', async ({ app }) => {
  await app.tapControls('New expense', '+ Add your own');
  await app.fillField('Your own label', 'Tutoring');
  await app.tapControls('Add', 'Jordan');
  await app.fillField('Amount', '1.234');
  await app.fillField('Your share (%)', '30');
  await app.findByRole('combobox', 'Currency').selectOption('EUR');
  await app.tapControls('Save expense');
  await app.expectTexts('EUR amounts have at most 2 decimal places. If you mean 1234, type that.');
  await app.fillField('Amount', '1.234,56 €');
  await expect(app.findByRole('group', 'Shares')).toHaveText(/You · 30%€370\.37Jordan · 70%€864\.19/);
  await app.tapControls('Save expense');
  await expectFigure(app, 'You owe Jordan €370.37. 1 open expense');
  await expectRows(app, /Tutoring/);
  await app.tapControls('New expense');
  await expect(app.findByRole('textbox', 'Your share (%)')).toHaveValue('30');
});

test('three months of support with one missed leave one installment in arrears', async ({ app }) => {
  await app.tapControls(/^Child support/);
  await app.fillField('Amount', '500');
  await app.fillField('First due date', '2026-11-01');
  await app.tapControls('Save order');
  for (const date of ['2026-11-01', '2027-01-04']) {
    await app.tapControls('Record payment');
    await app.fillField('Date', date);
    await app.tapControls('Save payment');
  }
  await expectFigure(app, 'Jordan is behind by $500.00. $1,000.00 paid of $1,500.00 due so far');
  await app.expectTexts('Paid on time', 'Paid 34 days late', '14 days late', 'Arrears $500.00');

  await app.tapControls(/^Support order/, 'Edit', 'Add a changed amount');
  await app.fillField('New amount', '550');
  await app.fillField('Applies from', '2027-01-01');
  await app.tapControls('Save order');
  await app.expectTexts('$550.00 from Jan 1, 2027');
  await app.tapControls('Back', 'Back');
  await app.expectTexts('$550.00 behind', 'Next due Feb 1');
  await expectFigure(app, 'Expense balance $0.00. No open expenses');

  await app.tapControls(/^Child support/, /^Support order/, 'Delete order', 'Delete');
  await app.expectTexts('Add an order to track its payments');
  await app.tapControls('Undo');
  await app.expectTexts('$550.00 behind');
});
