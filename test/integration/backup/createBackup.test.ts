import { randomBytes } from 'node:crypto';

import { isBackupOverdue } from '../../../src/domain/backup/backupStatus';
import { TaskCanceledError } from '../../../src/domain/taskControl';
import { getBackupStatus, recordBackup } from '../../../src/services/backup/backupStatus';
import { createBackup } from '../../../src/services/backup/createBackup';
import { checkRecords } from '../../../src/services/recordCheck/checkRecords';
import {
  createCancelingControl,
  createEmptyServices,
  restoreBackupBytes,
  TEST_RECOVERY_KEY,
} from '../../fakes/backupHelpers';
import { createTestServices } from '../../fakes/createTestServices';
import { importTestFile, saveTestEntry } from '../../fakes/recordBuilders';

let services;
let attachment;

beforeEach(async () => {
  services = await createTestServices();
  attachment = await importTestFile(services, 'order.pdf', randomBytes(1000));
  await saveTestEntry(services, 'note', {}, [attachment]);
});

function expectNoBackupFile() {
  expect([...services.fileStore.files.keys()]).toEqual([attachment.fileUri]);
}

test('saves during a backup do not enter its snapshot', async () => {
  const saves = [];
  const reportProgress = () => saves.push(saveTestEntry(services, 'note'));
  const { file, manifest } = await createBackup(services, TEST_RECOVERY_KEY, { reportProgress });
  await Promise.all(saves);

  const target = await createEmptyServices();
  await restoreBackupBytes(target, await services.fileStore.readFile(file.path));
  expect(await checkRecords(target)).toMatchObject({ differences: [], head: manifest.chainHead });
  await recordBackup(services, manifest);
  expect((await getBackupStatus(services)).pendingChangeCount).toBe(saves.length);
});

test.each(['Encrypting records…', 'Encrypting attachments…', 'Checking the backup…'])(
  'canceling at "%s" leaves no file',
  async (label) => {
    await expect(createBackup(services, TEST_RECOVERY_KEY, createCancelingControl(label))).rejects.toThrow(
      TaskCanceledError,
    );
    expectNoBackupFile();
  },
);

test('a file that was stored incorrectly is not offered', async () => {
  const { fileStore } = services;
  jest.spyOn(fileStore, 'resolveUri').mockImplementation(async (path) => {
    fileStore.files.get(path)[500] ^= 1;
    return fileStore.dataDirectoryUri + path;
  });
  await expect(createBackup(services, TEST_RECOVERY_KEY)).rejects.toMatchObject({
    userMessage: expect.stringContaining('didn’t pass its check'),
  });
  expectNoBackupFile();
});

test('too little space is reported before anything is written', async () => {
  services.fileStore.isDiskFull = true;
  await expect(createBackup(services, TEST_RECOVERY_KEY)).rejects.toMatchObject({
    userMessage: expect.stringContaining('Free up about'),
  });
  expectNoBackupFile();
});

test('a backup deletes the temporary file of the previous one', async () => {
  await createBackup(services, TEST_RECOVERY_KEY);
  const { file } = await createBackup(services, TEST_RECOVERY_KEY);
  expect([...services.fileStore.files.keys()]).toEqual([attachment.fileUri, file.path]);
});

test('a backup is overdue once a change older than 14 days is in no stored backup', async () => {
  const isOverdueOn = async (date) => isBackupOverdue(await getBackupStatus(services), date);
  expect([await isOverdueOn('2027-01-29'), await isOverdueOn('2027-01-30')]).toEqual([false, true]);

  const { manifest } = await createBackup(services, TEST_RECOVERY_KEY);
  expect(await isOverdueOn('2027-01-30')).toBe(true);
  await recordBackup(services, manifest);
  expect(await isOverdueOn('2030-01-01')).toBe(false);

  services.clock.setInstant('2027-06-01T12:00:00-05:00');
  await saveTestEntry(services, 'note');
  services.clock.setInstant('2027-06-14T12:00:00-05:00');
  await saveTestEntry(services, 'note');
  expect([await isOverdueOn('2027-06-15'), await isOverdueOn('2027-06-16')]).toEqual([false, true]);
});
