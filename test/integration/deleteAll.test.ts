import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { shareAttachment } from '../../src/services/attachments/attachmentFiles';
import { saveCourtEvent } from '../../src/services/court/courtEvents';
import { reconcileReminders } from '../../src/services/court/reminders';
import { deleteAllData } from '../../src/services/deleteAll';
import { saveDraft } from '../../src/services/drafts';
import { createFamily } from '../../src/services/people';
import { getProfile, updateSettings } from '../../src/services/profile';
import { checkRecords } from '../../src/services/recordCheck/checkRecords';
import { openServices } from '../../src/services/startup';
import { openDiskServices } from '../fakes/openDiskServices';
import { importTestFile, saveTestEntry } from '../fakes/recordBuilders';
import {
  createTemporaryDirectory,
  deleteTemporaryDirectories,
  listFilesRecursively,
} from '../fakes/temporaryDirectories';

// Lower case, so that the folded search index contains it too.
const MARKER = 'zqxmarker7f3a';
const INSTANT = '2027-02-01T09:00:00-06:00';

let rootDirectory;
let services;

function listMarkedFiles() {
  return listFilesRecursively(rootDirectory)
    .filter((path) => path.includes(MARKER) || readFileSync(path).includes(MARKER))
    .map((path) => relative(rootDirectory, path))
    .sort();
}

function executeScript(sql) {
  return services.repository.runQuery(({ connection }) => connection.executeScript(sql));
}

async function restartApp() {
  await services.repository.closeConnection();
  services = await openServices(services);
}

async function expectNoTrace() {
  expect(listMarkedFiles()).toEqual([]);
  expect(await services.secretStore.getSecret('recoveryKey')).toBeNull();
  expect(await services.notificationScheduler.listNotificationIds()).toEqual([]);
  expect(await getProfile(services)).toMatchObject({ settings: DEFAULT_SETTINGS, people: [] });
}

beforeEach(async () => {
  rootDirectory = createTemporaryDirectory();
  services = await openDiskServices(rootDirectory, { shareSheet: { shareFile: async () => undefined } });
  const markerBytes = Buffer.from(MARKER);
  await createFamily(services, { myName: `${MARKER}a`, coparentName: `${MARKER}b`, children: [{ name: MARKER }] });
  await updateSettings(services, { caseName: MARKER, lockEnabled: true });
  const file = await importTestFile(services, `${MARKER}.txt`, markerBytes);
  const { id } = await saveTestEntry(services, 'note', { body: `${MARKER} `.repeat(7000) }, [file]);
  await saveTestEntry(services, 'incident', { description: MARKER });
  await saveCourtEvent(services, {
    id: randomUUID(),
    fields: {
      type: 'hearing',
      title: MARKER,
      startsAt: INSTANT,
      location: MARKER,
      notes: MARKER,
      reminderOffsetsMin: [120],
    },
  });
  await services.notificationScheduler.requestPermission();
  await reconcileReminders(services);
  // Everything before this checkpoint is in the database file, and everything after it only in the WAL.
  await executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
  await saveTestEntry(services, 'note', { id, title: MARKER }, []);
  await saveDraft(services, {
    key: MARKER,
    recordId: randomUUID(),
    title: MARKER,
    route: { name: 'EntryForm' },
    formValues: { attachments: [await importTestFile(services, 'draft.txt', markerBytes)] },
    updatedAt: INSTANT,
  });
  await shareAttachment(services, file);
  services.fileStore.addExternalFile(markerBytes);
  await services.secretStore.setSecret('recoveryKey', MARKER);
});

afterEach(async () => {
  await services.repository.closeConnection();
  deleteTemporaryDirectories();
});

test('after deleteAllData the marker is in no byte and no name of any file, with the connection open', async () => {
  expect(listMarkedFiles()).toEqual([
    expect.stringMatching(/^cache\//),
    expect.stringMatching(/^data\/attachments\//),
    expect.stringMatching(/^data\/attachments\//),
    'data/evenkeel.db',
    'data/evenkeel.db-wal',
    `data/temporary/attachment/${MARKER}.txt`,
  ]);
  expect(await services.notificationScheduler.listNotificationIds()).toHaveLength(1);
  await deleteAllData(services);
  await expectNoTrace();
});

test('deleteAllData leaves a working database that is append-only and overwrites freed pages', async () => {
  await deleteAllData(services);
  await saveTestEntry(services, 'note');
  expect(await checkRecords(services)).toMatchObject({ differences: [], head: { sequence: 1 } });
  expect(await executeScript('DELETE FROM auditEvents').catch(String)).toContain('append-only');
  expect(
    await services.repository.runQuery(({ connection }) => connection.executeStatement('PRAGMA secure_delete', [])),
  ).toEqual([[1]]);
});

test('the transaction of deleteAllData needs less than a tenth of the database size in free space', async () => {
  for (let index = 0; index < 30; index += 1) await saveTestEntry(services, 'note', { body: 'a'.repeat(100_000) });
  await executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
  const databaseBytes = statSync(services.databasePath).size;
  let walBytes;
  services.repository.subscribeToChanges((topics) => {
    if (topics.has('reset')) walBytes = statSync(`${services.databasePath}-wal`).size;
  });
  await deleteAllData(services);
  expect(walBytes).toBeLessThan(databaseBytes / 10);
});

test.each([
  ['fileStore', 'deleteFile'],
  ['fileStore', 'deleteDirectory'],
  ['fileStore', 'clearLibraryCaches'],
  ['secretStore', 'deleteSecret'],
  ['notificationScheduler', 'removeNotification'],
])('a failure of %s.%s is reported, and start-up completes the deletion', async (adapterName, methodName) => {
  jest.spyOn(services[adapterName], methodName).mockRejectedValueOnce(new Error('I/O error'));
  await expect(deleteAllData(services)).rejects.toMatchObject({
    userMessage: expect.stringContaining('traces remain'),
  });
  await restartApp();
  await expectNoTrace();
});

test('a late completion keeps the records, files and recovery key that were added in the meantime', async () => {
  jest.spyOn(services.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('I/O error'));
  await expect(deleteAllData(services)).rejects.toThrow();
  await saveTestEntry(services, 'note', {}, [await importTestFile(services, 'new.txt', Buffer.from('new'))]);
  await services.secretStore.setSecret('recoveryKey', 'new key');
  await updateSettings(services, { lastBackup: { createdAt: INSTANT, auditSequence: 2 } });

  await restartApp();

  expect(listMarkedFiles()).toEqual([]);
  expect(await checkRecords(services)).toMatchObject({ differences: [], recordCount: 1, fileCount: 1 });
  expect(await services.secretStore.getSecret('recoveryKey')).toBe('new key');
});
