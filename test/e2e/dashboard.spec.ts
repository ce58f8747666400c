import { expect, test } from './support/fixtures';

// The co-parent's week starts on Friday 15 January at 17:00.
const ALTERNATING_WEEKS = {
  cycleDays: 14,
  anchorDate: '2027-01-08',
  assignments: [...Array(7).fill('me'), ...Array(7).fill('coparent')],
  exchangeTime: '17:00',
  periods: [],
  effectiveFrom: null,
};

test('the two set-up cards lead to the pattern editor and the entry types', async ({ app }) => {
  await app.launchApp();
  await app.tapControls(/^Set up schedule/);
  await app.expectScreen(/pattern/i);
  await app.tapControls('Back', /^Log first entry/);
  await app.expectScreen('What do you want to log?');
});

test.describe('with a schedule set up one week ago', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp('empty', '2027-01-08T09:00:00-06:00');
    await app.seedRecords('pattern', [ALTERNATING_WEEKS]);
    await app.setClock('2027-01-15T17:25:00-06:00');
    await app.expectTexts('Tonight with Jordan', /^Pickup today at 5:00\sPM$/);
  });

  test('an on-time exchange takes 2 taps, and the card then opens it', async ({ app }) => {
    await app.tapControls('On time', 'Save exchange');
    await expect(app.findControl('Logged On time')).toBeVisible();
    expect(app.tapCount).toBe(2);
    await app.tapControls('Logged On time');
    await app.expectScreen('Exchange');
  });

  test('a late exchange, arriving now, takes 3 taps', async ({ app }) => {
    await app.tapControls('Late', 'Jordan', 'Save exchange');
    await expect(app.findControl('Logged Jordan was 25 minutes late')).toBeVisible();
    expect(app.tapCount).toBe(3);
  });

  test('Late reopens its draft some minutes later', async ({ app }) => {
    await app.tapControls('Late', 'Jordan', 'Back');
    await app.setClock('2027-01-15T17:40:00-06:00');
    await app.tapControls('Late', 'Save exchange');
    await expect(app.findControl('Logged Jordan was 25 minutes late')).toBeVisible();
    await expect(app.findControl(/^New exchange/)).toHaveCount(0);
  });

  test('a no-show takes 3 taps', async ({ app }) => {
    await app.tapControls('No-show', 'Jordan', 'Save exchange');
    await expect(app.findControl('Logged Jordan did not come')).toBeVisible();
    expect(app.tapCount).toBe(3);
  });

  test('an incident takes 4 taps', async ({ app }) => {
    await app.tapControls('Incident', 'School', 'No lunch', 'Save incident');
    await expect(app.findByRole('button', /^No lunch/)).toBeVisible();
    expect(app.tapCount).toBe(4);
  });

  test('a week of days is confirmed in 3 taps', async ({ app }) => {
    await app.tapControls(/^Days to confirm 7$/i, /^Confirm all/, 'Confirm');
    await app.expectTexts(/caught up/i);
    expect(app.tapCount).toBe(3);
    await app.tapControls('Back');
    await expect(app.findControl(/^Days to confirm 0$/i)).toBeVisible();
  });

  test('the Dashboard moves to the next day at midnight without any interaction', async ({ app }) => {
    await app.setClock('2027-01-15T23:59:58-06:00');
    await expect(app.findControl(/^Days to confirm 8$/i)).toBeVisible();
    await expect(app.findControl('On time')).toHaveCount(0);
    await app.tapControls(/^Tonight with Jordan Drop-off Fri, Jan 22/);
    await app.expectScreen(/Saturday, January 16/);
  });
});

test('the Dashboard lists the next 3 court dates, the last 5 entries and the balance, and each opens', async ({
  app,
}) => {
  await app.launchApp();
  const days = [10, 20, 21, 22, 23];
  await app.seedRecords(
    'courtEvent',
    days.map((day) => ({
      type: 'hearing',
      title: `Hearing ${day}`,
      startsAt: `2027-01-${day}T09:00:00-06:00`,
      location: '',
      notes: '',
      reminderOffsetsMin: [],
      notificationIds: [],
    })),
  );
  await app.seedRecords(
    'note',
    [1, 2, 3, 4, 5, 6].map((day) => ({ title: `Note ${day}`, body: '', occurredAt: `2027-01-0${day}T09:00:00-06:00` })),
  );
  await expect(app.findByRole('button', /^Hearing/)).toHaveText([/Hearing 20/, /Hearing 21/, /Hearing 22/]);
  await expect(app.findByRole('button', /^Note/)).toHaveText([/Note 6/, /Note 5/, /Note 4/, /Note 3/, /Note 2/]);

  await app.tapControls(/^Hearing 20/);
  await app.expectScreen('Court date');
  await app.tapControls('Back', /^Note 6/);
  await app.expectScreen('Note');
  await app.tapControls('Back', 'Expense');
  await app.fillField(/^Amount/, '100');
  await app.tapControls('Medical', 'Save expense', /^Jordan owes you \$50\.00$/i);
  await app.expectScreen('Money');
});
