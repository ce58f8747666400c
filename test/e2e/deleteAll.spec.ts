import { TEST_RECOVERY_KEY } from '../fakes/backupHelpers';
import { expect, test } from './support/fixtures';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';

function readDeviceState(page) {
  return page.evaluate(async () => {
    const { fileStore, secretStore, notificationScheduler } = window.evenkeelDev.adapters;
    return {
      paths: await fileStore.listAllPaths(),
      notificationIds: await notificationScheduler.listNotificationIds(),
      recoveryKey: await secretStore.getSecret('recoveryKey'),
    };
  });
}

test('Delete all does nothing until DELETE is typed, and forgets the word when the screen closes', async ({ app }) => {
  await app.launchApp();
  await app.tapControls('More', /^Delete all data/, 'Delete everything');
  await app.expectTexts('Type the word DELETE to continue.', 'You haven’t made a backup');
  await expect(app.findControl('Show recovery key')).toHaveCount(0);
  await app.fillField(CONFIRMATION_LABEL, 'DELET');
  await app.tapControls('Delete everything');
  await app.fillField(CONFIRMATION_LABEL, 'DELETE');
  await app.tapControls('Back', /^Delete all data/);
  await expect(app.findByRole('textbox', CONFIRMATION_LABEL)).toHaveValue('');
  await app.restartApp();
  await app.expectScreen('Dashboard');
});

test('Delete all offers the recovery key, erases everything and returns to first run', async ({ app, page }) => {
  await app.launchApp('demo');
  await page.evaluate(() => window.evenkeelDev.adapters.notificationScheduler.requestPermission());
  await page.evaluate(() => window.evenkeelDev.simulateBackground(1));
  await page.evaluate(
    (key) => window.evenkeelDev.adapters.secretStore.setSecret('recoveryKey', key),
    TEST_RECOVERY_KEY,
  );
  await app.tapControls('Log', 'New entry', /^Note /);
  await app.fillField('Title', 'Unsaved draft');
  await app.tapControls('Back', 'More', /^Delete all data/);
  await app.tapControls('Show recovery key');
  await app.expectScreen('Recovery key');
  await app.tapControls('Back');
  const nonEmptyList = expect.arrayContaining([expect.any(String)]);
  expect(await readDeviceState(page)).toMatchObject({ paths: nonEmptyList, notificationIds: nonEmptyList });

  await app.fillField(CONFIRMATION_LABEL, 'Delete ');
  await app.tapControls('Delete everything');
  await app.expectTexts('Everything was deleted');
  expect(await readDeviceState(page)).toEqual({ paths: [], notificationIds: [], recoveryKey: null });

  await app.tapControls('I understand and accept');
  await app.fillField('Your name', 'Alex');
  await app.fillField('Other parent’s name', 'Robin');
  await app.fillField('Child’s name', 'Kim');
  await app.tapControls('Continue', 'Not now', 'Log', 'New entry', /^Note /);
  await expect(app.findByRole('textbox', 'Title')).toHaveValue('');
  await app.restartApp();
  await app.tapControls('More');
  await app.expectTexts('Alex, Robin, Kim');
});
