import { readStoredState } from '../fakes/backupHelpers';
import { decodeBackup } from '../fakes/referenceBackupCodec';
import type { AppDriver } from './support/AppDriver';
import { pickBackupFile, readShownKey } from './support/backupSteps';
import { expect, test } from './support/fixtures';

// Its checksum is valid.
const OTHER_KEY = '0'.repeat(32);

async function readBrowserState({ page }: AppDriver) {
  const services = await page.evaluateHandle(() => window.evenkeelDev.getServices());
  return services.evaluate(readStoredState);
}

function listReminders({ page }: AppDriver) {
  return page.evaluate(() => window.evenkeelDev.adapters.notificationScheduler.store.getState().notifications);
}

/** Goes from the tabs to a verified backup, and returns its key. */
async function createFirstBackup(app: AppDriver) {
  await app.tapControls('More', /^Back up No backup yet/, 'Back up now');
  const recoveryKey = await readShownKey(app);
  await app.tapControls('I have a copy');
  await app.fillField('Recovery key', recoveryKey);
  await app.tapControls('Confirm key');
  await app.expectTexts('Your backup is ready');
  return recoveryKey;
}

function getStoredKey(app: AppDriver) {
  return app.page.evaluate(() => window.evenkeelDev.adapters.secretStore.getSecret('recoveryKey'));
}

function setAuthenticatorResult(app: AppDriver, result: 'success' | 'failure') {
  return app.page.evaluate(
    (value) => window.evenkeelDev.adapters.authenticator.store.setState({ result: value }),
    result,
  );
}

test('backup and restore: every record, version and attachment returns after Delete all', async ({ app }) => {
  test.slow();
  await app.launchApp('demo');
  await app.page.evaluate(() => window.evenkeelDev.adapters.notificationScheduler.requestPermission());
  await app.seedRecords('courtEvent', [
    {
      type: 'hearing',
      title: 'Review',
      startsAt: '2027-03-02T09:00:00-06:00',
      location: '',
      notes: '',
      reminderOffsetsMin: [120],
      notificationIds: [],
    },
  ]);
  const recoveryKey = await createFirstBackup(app);
  const file = await app.downloadFile('Save');
  const expectedState = await readBrowserState(app);
  const expectedReminders = await listReminders(app);
  for (const items of [expectedState.tables.editHistory, Object.keys(expectedState.files), expectedReminders])
    expect(items.length).toBeGreaterThan(0);
  const memberNames = decodeBackup(file.bytes, recoveryKey).map(({ name }) => name);
  expect(memberNames).toEqual(expect.arrayContaining(Object.keys(expectedState.files)));

  await app.tapControls('Done', /^Delete all data/);
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.tapControls('Delete everything', 'I understand and accept', 'Restore from a backup');
  await expect.poll(async () => (await readBrowserState(app)).files).toEqual({});
  await expect.poll(() => listReminders(app)).toEqual([]);

  await pickBackupFile(app, file);
  await app.fillField('Recovery key', recoveryKey.toLowerCase().replace(/0/g, 'O').replace(/..../g, '$& '));
  await app.tapControls('Open backup');
  await app.expectTexts('Backup of Jan 15, 2027', 'Log entries');
  await app.tapControls('Restore');
  await app.expectScreen('Dashboard');
  await expect.poll(() => listReminders(app)).toEqual(expectedReminders);
  await expect.poll(() => getStoredKey(app)).toBe(recoveryKey);

  await app.restartApp();
  await app.tapControls('More');
  await app.expectTexts('Last backup: Jan 15, 2027');
  expect(await readBrowserState(app)).toEqual(expectedState);
});

test('the key is stored only once it has been typed back while hidden, and no file remains', async ({ app, page }) => {
  await app.launchApp();
  await app.tapControls('More', /^Back up/, 'Back up now');
  const recoveryKey = await readShownKey(app);
  await app.tapControls('Print');
  const listPaths = () => page.evaluate(() => window.evenkeelDev.adapters.fileStore.listAllPaths());
  await expect.poll(listPaths, { timeout: 60_000 }).toEqual(['temporary/Recovery-key.pdf']);

  await app.tapControls('I have a copy');
  await expect(app.findByRole('group', 'Recovery key')).toHaveCount(0);
  await app.fillField('Recovery key', OTHER_KEY);
  await app.tapControls('Confirm key');
  await app.expectTexts(/^This is a different key/);
  expect(await getStoredKey(app)).toBeNull();

  await app.tapControls('Back');
  expect(await readShownKey(app)).toBe(recoveryKey);
  await app.tapControls('I have a copy');
  await app.fillField('Recovery key', recoveryKey);
  await app.tapControls('Confirm key');
  await app.expectTexts('Your backup is ready');
  expect(await getStoredKey(app)).toBe(recoveryKey);
  await app.tapControls('Back');
  await expect.poll(listPaths).toEqual([]);
  expect(JSON.stringify(await readBrowserState(app))).not.toContain(recoveryKey);
});

test('a shared backup ends the reminder once the user confirms it, and the next one needs no key', async ({ app }) => {
  await app.launchApp();
  await app.setClock('2027-01-30T09:00:00-06:00');
  await app.tapControls(/^Time for a backup/);
  await app.expectScreen('Back up');
  await app.tapControls('Back');
  await createFirstBackup(app);
  await app.tapControls('Share', 'Not yet');
  await app.expectTexts('Not saved yet');
  await app.tapControls('Share', 'Yes', 'Done', 'Dashboard');
  await app.expectScreen('Dashboard');
  await expect(app.findByText('Time for a backup')).toHaveCount(0);
  await app.tapControls('More', /^Back up Last backup: Jan 30, 2027/);
  await app.expectTexts('Up to date');

  await app.setConditions({ isDiskFull: true });
  await app.tapControls('Back up now');
  await app.expectTexts('No backup was made', /^There isn’t enough space/);
  await app.setConditions({ isDiskFull: false });
  await app.tapControls('Back up now');
  await app.expectTexts('Your backup is ready');
});

test('the stored key needs authentication, hides in the background, and can be replaced', async ({ app, page }) => {
  await app.launchApp();
  const recoveryKey = await createFirstBackup(app);
  await setAuthenticatorResult(app, 'failure');
  await app.tapControls('Back', /^Back up/, /^Recovery key/, 'Show key');
  await app.expectTexts(/couldn’t confirm that it’s you/, 'Your key is hidden');

  await setAuthenticatorResult(app, 'success');
  await app.tapControls('Show key');
  expect(await readShownKey(app)).toBe(recoveryKey);
  await page.evaluate(() => window.evenkeelDev.simulateBackground(1));
  await app.tapControls('Show key', 'Make a new key', 'Continue');
  await app.expectTexts('Write this key down');
  const newKey = await readShownKey(app);
  expect(newKey).not.toBe(recoveryKey);
  expect(await getStoredKey(app)).toBe(recoveryKey);
  await app.tapControls('I have a copy');
  await app.fillField('Recovery key', newKey);
  await app.tapControls('Confirm key');
  await expect.poll(() => getStoredKey(app)).toBe(newKey);
});

test('a restore from More explains a wrong key and a truncated file, and asks before it replaces', async ({ app }) => {
  await app.launchApp();
  await createFirstBackup(app);
  const file = await app.downloadFile('Save');
  await app.seedRecords('note', [{ title: 'Newer', body: '', occurredAt: '2027-01-15T12:00:00-06:00' }]);

  await app.tapControls('Done', /^Restore/);
  await pickBackupFile(app, { ...file, bytes: file.bytes.subarray(0, -1) });
  await app.fillField('Recovery key', OTHER_KEY);
  await app.tapControls('Open backup');
  await app.expectTexts(/made with a different recovery key/);
  await setAuthenticatorResult(app, 'failure');
  await app.tapControls('Use this phone’s key');
  await app.expectTexts(/couldn’t confirm that it’s you/);
  await setAuthenticatorResult(app, 'success');
  await app.tapControls('Use this phone’s key');
  await app.expectTexts('Nothing was changed', /^This backup is incomplete/);

  await pickBackupFile(app, file);
  await app.expectTexts(file.fileName);
  await expect(app.findByText(/made with a different recovery key/)).toHaveCount(0);
  await app.tapControls('Use this phone’s key');
  await app.expectTexts('You will lose 1 change made after this backup.', '1 on this phone now');
  await app.tapControls('Restore', 'Cancel');
  expect((await readBrowserState(app)).tables.notes).toHaveLength(1);
  await app.tapControls('Restore', 'Replace');
  await app.expectTexts('Backup restored');
  expect((await readBrowserState(app)).tables.notes).toEqual([]);
});
