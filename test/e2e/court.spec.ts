import type { Page } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import {
  answerPrompt,
  getSchedulerState,
  setAuthenticationResult,
  setSchedulerState,
  simulateBackground,
  tapFirstNotification,
  waitForPrompt,
} from './support/deviceControls';
import { expect, test } from './support/fixtures';

function expectTriggerTimes(page: Page, expectedInstants: string[]) {
  return expect
    .poll(async () => (await getSchedulerState(page)).notifications.map(({ triggerEpochMs }) => triggerEpochMs))
    .toEqual(expectedInstants.map((instant) => Date.parse(instant)));
}

async function addHearing(app: AppDriver, title: string, startsAt: string, ...reminderLabels: string[]) {
  await app.tapControls('New court date', 'Hearing');
  await app.fillField('Title', title);
  await app.fillField('When', startsAt);
  await app.fillField('Location', 'Family Court, Room 204');
  await app.tapControls(...reminderLabels, 'Save court date');
  await app.expectScreen('Court dates');
}

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.tapControls('More', /^Court dates/);
});

test('acceptance 10: a 2-hour reminder for 09:00 is scheduled at 07:00, and deletion cancels it', async ({
  app,
  page,
}) => {
  await addHearing(app, 'Custody review', '2027-01-16T09:00', '2 hours');
  await expectTriggerTimes(page, ['2027-01-16T07:00-06:00']);
  const [notification] = (await getSchedulerState(page)).notifications;
  expect(notification).toMatchObject({ title: 'Reminder', body: expect.stringMatching(/^Sat, Jan 16 at 9:00\sAM$/) });

  await app.tapControls(/^Custody review.*Tomorrow/, 'Delete court date', 'Delete');
  await app.expectTexts('No upcoming court dates');
  await expectTriggerTimes(page, []);

  await app.tapControls('Undo');
  await expectTriggerTimes(page, ['2027-01-16T07:00-06:00']);
});

test('an edit reschedules the reminders, skips elapsed ones, and appears in History', async ({ app, page }) => {
  await addHearing(app, 'Custody review', '2027-01-26T09:00', '1 week', '1 day');
  await expectTriggerTimes(page, ['2027-01-19T09:00-06:00', '2027-01-25T09:00-06:00']);

  await app.tapControls(/^Custody review.*In 11 days/, 'Edit');
  await app.fillField('When', '2027-01-19T13:30');
  await app.findByRole('combobox', 'Extra reminder').selectOption({ label: '30 minutes before' });
  await app.expectTexts('1 week before has already passed', /^Tue, Jan 19 · 1:00\sPM$/);
  await app.tapControls('Save court date');

  await expectTriggerTimes(page, ['2027-01-18T13:30-06:00', '2027-01-19T13:00-06:00']);
  await app.expectTexts('In 4 days', '1 week before, 1 day before, 30 minutes before', /^When was: Jan 26, 2027/);
});

test('the permission is requested on the first save with a reminder, and granting it later clears the badge', async ({
  app,
  page,
}) => {
  await setSchedulerState(page, { requestResult: 'denied' });
  await addHearing(app, 'Without reminder', '2027-02-01T09:00');
  expect((await getSchedulerState(page)).requestCount).toBe(0);
  await expect(app.findByText('Reminders off')).toHaveCount(0);

  await addHearing(app, 'With reminder', '2027-02-02T09:00', '1 day');
  // The notice above the list and the badge on one row.
  await expect(app.findByText('Reminders off')).toHaveCount(2);
  expect(await getSchedulerState(page)).toMatchObject({ requestCount: 1, notifications: [] });

  await app.tapControls('Allow notifications');
  await page.waitForFunction(() => window.evenkeelDev.adapters.appLifecycle.settingsOpenCount === 1);
  await setSchedulerState(page, { permission: 'granted' });
  await simulateBackground(page, 10);
  await expect(app.findByText('Reminders off')).toHaveCount(0);
  await expectTriggerTimes(page, ['2027-02-01T09:00-06:00']);
});

test('a court date moves from Upcoming to Past when its time has passed', async ({ app }) => {
  await addHearing(app, 'Evening call', '2027-01-15T19:00');
  await expect(app.findControl(/^Evening call.*Today/)).toBeVisible();
  await app.setClock('2027-01-15T19:05:00-06:00');
  await app.expectTexts('No upcoming court dates');
  await app.tapControls('Past');
  await expect(app.findControl(/^Evening call Fri, Jan 15 · 7:00\sPM$/)).toBeVisible();
});

test('a tapped notification closes an open sheet and opens its event', async ({ app, page }) => {
  await addHearing(app, 'Custody review', '2027-01-16T09:00', '2 hours');
  await app.tapControls('Back', 'Log', 'New entry');
  await app.findByRole('dialog').waitFor();
  await tapFirstNotification(page);
  await app.expectScreen('Court date');
  await app.expectTexts('Family Court, Room 204');
  await expect(app.findByRole('dialog')).toHaveCount(0);
});

test('a notification that launches the app opens its event only after the unlock', async ({ app, page }) => {
  await addHearing(app, 'Custody review', '2027-01-16T09:00', '2 hours');
  await app.tapControls('Back', 'App lock');
  await expect(app.findControl('App lock')).toBeChecked();
  await setAuthenticationResult(page, 'manual');
  await simulateBackground(page, 61);
  await waitForPrompt(page);
  await tapFirstNotification(page);
  await app.restartApp();

  await waitForPrompt(page);
  await expect(page.getByText('Family Court, Room 204')).toHaveCount(0);
  await answerPrompt(page, 'success');
  await app.expectScreen('Court date');
  await app.expectTexts('Family Court, Room 204');
});
