import { pickBackupFile, readShownKey } from '../support/backupSteps';
import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  await app.tapControls('More', /^Back up/);
  if (!hasRecords) {
    await inspectScreen('overview');
    await app.tapControls(/^Recovery key/);
    await inspectScreen('no-key');
    await app.tapControls('Make a key');
    await app.expectTexts('Write this key down');
    await inspectScreen('key-setup');
    await app.tapControls('I have a copy');
    await app.fillField('Recovery key', 'ABCD EFGH JKMN PQRS TVWX YZ01 2345 6789');
    await app.tapControls('Confirm key');
    await inspectScreen('key-confirm');
    await app.tapControls('Back', 'Back', 'Back', /^Restore/);
    await pickBackupFile(app, { fileName: 'order.pdf', bytes: Buffer.from('%PDF-1.7') });
    await app.expectTexts('Nothing was changed');
    await inspectScreen('restore-refused');
    return;
  }

  await app.tapControls('Back up now');
  const recoveryKey = await readShownKey(app);
  await app.tapControls('I have a copy');
  await app.fillField('Recovery key', recoveryKey);
  // The first attachment read waits for failRead, which shows the progress step and then a file problem.
  const failRead = await app.page.evaluateHandle(() => {
    const { fileStore } = window.evenkeelDev.adapters;
    const { promise, reject } = Promise.withResolvers<Uint8Array>();
    fileStore.readFile = () => {
      delete fileStore.readFile;
      return promise;
    };
    return reject;
  });
  await app.tapControls('Confirm key');
  await app.expectTexts('Encrypting attachments…');
  await inspectScreen('progress');
  await failRead.evaluate((reject) => reject(new Error('EIO')));
  await app.expectTexts('Your backup is ready', '1 file missing or damaged');
  await inspectScreen('ready');
  const file = await app.downloadFile('Save');
  await app.tapControls('Done');
  await inspectScreen('more');
  await app.tapControls(/^Back up/);
  await app.seedRecords('note', [{ title: 'Newer', body: '', occurredAt: '2027-01-15T12:00:00-06:00' }]);
  await app.expectTexts('1 change since then');
  await inspectScreen('overview');
  await app.tapControls(/^Recovery key/, 'Show key');
  await app.expectTexts('Your recovery key');
  await inspectScreen('key');
  await app.tapControls('Back', 'Back', /^Restore/);
  await pickBackupFile(app, file);
  await app.expectTexts(file.fileName);
  await inspectScreen('restore-key');
  await app.tapControls('Use this phone’s key');
  await app.expectTexts('This replaces your records');
  await inspectScreen('restore-preview');
};
