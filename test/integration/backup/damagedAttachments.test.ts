import { applyRestore } from '../../../src/services/backup/applyRestore';
import { createBackup } from '../../../src/services/backup/createBackup';
import {
  createBackupBytes,
  createEmptyServices,
  readStoredState,
  restoreBackupBytes,
  stageBackupBytes,
  TEST_RECOVERY_KEY,
} from '../../fakes/backupHelpers';
import { createTestServices } from '../../fakes/createTestServices';
import { createTestImage, importTestFile, saveTestEntry } from '../../fakes/recordBuilders';

let services;
let photos;
let intactState;
let intactBackup;

beforeEach(async () => {
  services = await createTestServices();
  const image = await createTestImage();
  photos = await Promise.all(
    ['a', 'b', 'c', 'd'].map((name) => importTestFile(services, `${name}.jpg`, image, 'image/jpeg')),
  );
  await saveTestEntry(services, 'incident', {}, photos);
  intactState = await readStoredState(services);
  intactBackup = await createBackupBytes(services);

  const { files } = services.fileStore;
  files.get(photos[0].fileUri)[100] ^= 1;
  files.delete(photos[1].fileUri);
  files.delete(photos[2].thumbnailUri);
});

test('a backup holds everything else, and both it and its restore name each file that is not intact', async () => {
  const expectedProblems = [
    { path: photos[0].fileUri, fileName: 'a.jpg', kind: 'damaged' },
    { path: photos[1].fileUri, fileName: 'b.jpg', kind: 'missing' },
    { path: photos[2].thumbnailUri, fileName: 'c.jpg', kind: 'thumbnailMissing' },
  ];
  const { file, fileProblems } = await createBackup(services, TEST_RECOVERY_KEY);
  expect(fileProblems).toEqual(expectedProblems);

  const target = await createEmptyServices();
  const staged = await stageBackupBytes(target, await services.fileStore.readFile(file.path));
  expect(staged.fileProblems).toEqual(expectedProblems);
  await applyRestore(target, staged);
  expect(await readStoredState(target)).toEqual(await readStoredState(services));
});

test('a restore repairs damaged and missing files, and moves nothing over an intact one', async () => {
  services.fileStore.files.get(photos[3].thumbnailUri)[10] ^= 1;
  const moveFile = jest.spyOn(services.fileStore, 'moveFile');
  await restoreBackupBytes(services, intactBackup);
  expect(await readStoredState(services)).toEqual(intactState);
  expect(moveFile.mock.calls.map(([, destinationPath]) => destinationPath)).toEqual([
    photos[0].fileUri,
    photos[1].fileUri,
    photos[2].thumbnailUri,
    photos[3].thumbnailUri,
  ]);
});

test('restoring a backup with damaged and missing files keeps the intact copies on the phone', async () => {
  const damagedBackup = await createBackupBytes(services);
  await restoreBackupBytes(services, intactBackup);
  await restoreBackupBytes(services, damagedBackup);
  expect(await readStoredState(services)).toEqual(intactState);
});

test('a row with a damaged path is reported, and does not prevent the restore', async () => {
  await services.repository.runQuery(({ connection }) =>
    connection.executeScript(`UPDATE attachments SET fileUri = upper(fileUri) WHERE fileName = 'd.jpg'`),
  );
  const target = await createEmptyServices();
  const staged = await stageBackupBytes(target, await createBackupBytes(services));
  expect(staged.fileProblems.at(-1)).toMatchObject({ fileName: 'd.jpg', kind: 'missing' });
  await applyRestore(target, staged);
  expect((await readStoredState(target)).tables).toEqual((await readStoredState(services)).tables);
});
