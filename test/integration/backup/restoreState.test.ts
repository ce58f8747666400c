import { randomBytes } from 'node:crypto';

import { describeDataLoss } from '../../../src/domain/backup/restoreSummary';
import { TaskCanceledError } from '../../../src/domain/taskControl';
import { getCurrentInstant } from '../../../src/platform/Clock';
import { applyRestore } from '../../../src/services/backup/applyRestore';
import { getBackupStatus } from '../../../src/services/backup/backupStatus';
import { generateRecoveryKey, getActiveRecoveryKey, storeRecoveryKey } from '../../../src/services/backup/recoveryKeys';
import { listDrafts, saveDraft } from '../../../src/services/drafts';
import { getProfile, updateSettings } from '../../../src/services/profile';
import {
  createBackupBytes,
  createCancelingControl,
  createEmptyServices,
  readStoredState,
  restoreBackupBytes,
  stageBackupBytes,
  TEST_RECOVERY_KEY,
} from '../../fakes/backupHelpers';
import { createTestServices } from '../../fakes/createTestServices';
import { importTestFile, saveTestEntry } from '../../fakes/recordBuilders';

let source;
let target;

beforeEach(async () => {
  source = await createTestServices();
  target = await createTestServices();
});

async function saveDraftWithFile(services, key) {
  const file = await importTestFile(services, 'draft.pdf', randomBytes(10));
  const updatedAt = getCurrentInstant(services.clock);
  await saveDraft(services, {
    key,
    recordId: key,
    title: key,
    route: { name: 'EntryForm' },
    formValues: { attachments: [file] },
    updatedAt,
  });
  return file;
}

test('the drafts of the backup and their files replace those of the phone, and reset is published once', async () => {
  const file = await saveDraftWithFile(source, 'restored');
  await saveDraftWithFile(target, 'replaced');
  const changeListener = jest.fn();
  target.repository.subscribeToChanges(changeListener);

  await restoreBackupBytes(target, await createBackupBytes(source));
  expect(await listDrafts(target)).toEqual(await listDrafts(source));
  expect([...target.fileStore.files.keys()]).toEqual([file.fileUri]);
  expect(changeListener.mock.calls.map(([topics]) => topics.has('reset'))).toEqual([true]);
});

test('the restored file becomes the last backup', async () => {
  await saveTestEntry(source, 'note');
  target.clock.setInstant('2028-01-01T12:00:00-06:00');
  await restoreBackupBytes(target, await createBackupBytes(source));
  expect(await getBackupStatus(target)).toEqual({
    lastBackupAt: getCurrentInstant(source.clock),
    pendingChangeCount: 0,
    oldestPendingChangeAt: null,
  });
});

test.each([
  { phoneLock: true, backupLock: false, result: 'success', expectedLock: true },
  { phoneLock: false, backupLock: true, result: 'success', expectedLock: true },
  { phoneLock: false, backupLock: true, result: 'notEnrolled', expectedLock: false },
  { phoneLock: false, backupLock: false, result: 'success', expectedLock: false },
])(
  'lockEnabled is $expectedLock for phone $phoneLock, backup $backupLock and authenticator $result',
  async ({ phoneLock, backupLock, result, expectedLock }) => {
    await updateSettings(source, { lockEnabled: backupLock });
    await updateSettings(target, { lockEnabled: phoneLock });
    target.authenticator.store.setState({ result });
    await restoreBackupBytes(target, await createBackupBytes(source));
    expect((await getProfile(target)).settings.lockEnabled).toBe(expectedLock);
  },
);

test.each([
  { hasStoredKey: false, hasLastBackup: false, keepsOtherKey: false },
  { hasStoredKey: false, hasLastBackup: true, keepsOtherKey: false },
  { hasStoredKey: true, hasLastBackup: false, keepsOtherKey: false },
  { hasStoredKey: true, hasLastBackup: true, keepsOtherKey: true },
])(
  'keepsOtherKey is $keepsOtherKey for hasStoredKey $hasStoredKey and hasLastBackup $hasLastBackup',
  async ({ hasStoredKey, hasLastBackup, keepsOtherKey }) => {
    const otherKey = generateRecoveryKey(target);
    if (hasStoredKey) await storeRecoveryKey(target, otherKey);
    if (hasLastBackup)
      await updateSettings(target, { lastBackup: { createdAt: getCurrentInstant(target.clock), auditSequence: 1 } });

    const staged = await stageBackupBytes(target, await createBackupBytes(source), TEST_RECOVERY_KEY.toLowerCase());
    expect(staged.keepsOtherKey).toBe(keepsOtherKey);
    await applyRestore(target, staged);
    expect(await getActiveRecoveryKey(target)).toBe(keepsOtherKey ? otherKey : TEST_RECOVERY_KEY);
  },
);

test('describeDataLoss names what a restore would replace', async () => {
  await saveDraftWithFile(source, 'in the backup');
  source.clock.advanceTime(1000);
  const backupBytes = await createBackupBytes(source);
  const describeLossOn = async (services) =>
    describeDataLoss((await stageBackupBytes(services, backupBytes)).existingData);
  expect(await describeLossOn(await createEmptyServices())).toBeNull();
  expect(await describeLossOn(source)).toBeNull();
  expect(await describeLossOn(target)).toMatch(/^Everything now in Evenkeel on this phone will be replaced/);

  await saveTestEntry(source, 'note');
  await saveTestEntry(source, 'incident');
  await saveDraftWithFile(source, 'newer');
  expect(await describeLossOn(source)).toBe(
    'You will lose 2 changes made after this backup and 1 unsaved draft on this phone.',
  );
});

test.each(['Checking the backup…', 'Restoring records…', 'Restoring attachments…'])(
  'canceling at "%s" changes nothing',
  async (label) => {
    await saveDraftWithFile(source, 'draft');
    const expectedState = await readStoredState(target);
    const control = createCancelingControl(label);
    const restore = stageBackupBytes(target, await createBackupBytes(source), TEST_RECOVERY_KEY, control).then(
      (staged) => applyRestore(target, staged, control),
    );

    await expect(restore).rejects.toThrow(TaskCanceledError);
    expect(await readStoredState(target)).toEqual(expectedState);
    expect(target.fileStore.files.size).toBe(0);
  },
);
