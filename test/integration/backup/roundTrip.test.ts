import { createBackupBytes, createEmptyServices, readStoredState, restoreBackupBytes } from '../../fakes/backupHelpers';
import { createTestServices } from '../../fakes/createTestServices';
import { createTestImage, importTestFile, saveTestEntry } from '../../fakes/recordBuilders';

test('a restore reproduces every row and file', async () => {
  const source = await createTestServices();
  const photo = await importTestFile(source, 'door.jpg', await createTestImage(), 'image/jpeg');
  await saveTestEntry(source, 'note', { body: 'Łucja 你好 😡 "\\' }, [photo]);
  const target = await createEmptyServices();
  await restoreBackupBytes(target, await createBackupBytes(source));
  expect(await readStoredState(target)).toEqual(await readStoredState(source));
});
