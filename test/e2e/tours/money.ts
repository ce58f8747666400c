import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  await app.tapControls('Money');
  await inspectScreen('list');
  await app.tapControls('Statement');
  await inspectScreen('statement');
  await app.tapControls('Back');

  if (!hasRecords) {
    await app.tapControls('New expense', 'Save expense');
    await inspectScreen('new-expense');
    await app.tapControls('Back', /^Child support/);
    await inspectScreen('new-order');
    await app.fillField('Amount', '300');
    await app.fillField('First due date', '2027-02-01');
    await app.tapControls('Save order');
    await app.expectScreen('Child support');
    await inspectScreen('ledger');
    return;
  }

  await app.tapControls('All categories');
  await inspectScreen('category-sheet');
  await app.tapControls('Close', 'Record payment');
  await app.fillField('Amount', '150');
  await inspectScreen('transfer');
  await app.tapControls('Back', /^Child support/);
  await inspectScreen('ledger');
  await app.tapControls('Payments');
  await inspectScreen('ledger-payments');
  await app.tapControls(/^Support order/);
  await inspectScreen('order-detail');
  await app.tapControls('Edit', 'Twice a month', 'Add a changed amount');
  await inspectScreen('edit-order');
  await app.tapControls('Back', 'Back', 'Back', /^After-school care Jan 4/);
  await inspectScreen('expense-detail');
  await app.tapControls('Edit', 'Paid');
  await inspectScreen('edit-expense');
  await app.tapControls('Back', /paid you \$80\.00$/);
  await inspectScreen('payment-detail');
  await app.tapControls('Edit');
  await inspectScreen('edit-payment');
};
