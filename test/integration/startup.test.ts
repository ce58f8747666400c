import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DATABASE_VERSION } from '../../src/db/migrateDatabase';
import { deleteStaleFiles, NewerDatabaseError, openServices } from '../../src/services/startup';
import { createDiskAdapters, openDiskServices } from '../fakes/openDiskServices';
import { importTestFile, saveTestEntry } from '../fakes/recordBuilders';
import { createTemporaryDirectory, deleteTemporaryDirectories } from '../fakes/temporaryDirectories';

const PAGE_BYTES = 4096;
const HEADER_BYTES = 100;
const USER_VERSION_OFFSET = 60;

afterEach(deleteTemporaryDirectories);

/** Returns adapters over a database file that no connection has open, holding one entry with an attachment. */
async function createInstallation() {
  const adapters = createDiskAdapters(createTemporaryDirectory());
  const source = await openDiskServices(createTemporaryDirectory(), { fileStore: adapters.fileStore });
  const file = await importTestFile(source, 'order.pdf', Buffer.from('order'));
  await saveTestEntry(source, 'note', {}, [file]);
  const rootPages = await source.repository.runQuery(async ({ connection }) => {
    await connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
    return connection.executeStatement(`SELECT rootpage FROM sqlite_schema WHERE name = 'attachments'`, []);
  });
  await source.repository.closeConnection();
  copyFileSync(source.databasePath, adapters.databasePath);
  return {
    adapters,
    attachmentPath: join(adapters.fileStore.dataDirectory, file.fileUri),
    attachmentTableOffset: (Number(rootPages[0][0]) - 1) * PAGE_BYTES,
  };
}

function setNewerVersion(bytes: Buffer) {
  bytes.writeUInt32BE(DATABASE_VERSION + 1, USER_VERSION_OFFSET);
  return bytes;
}

test.each([
  ['of a newer version', setNewerVersion, NewerDatabaseError.name],
  ['with a corrupt header', (bytes) => bytes.fill(0xa5, 0, HEADER_BYTES), 'not a database'],
  ['with a corrupt schema', (bytes) => bytes.fill(0xa5, HEADER_BYTES, PAGE_BYTES), 'malformed'],
  ['truncated to half', (bytes) => bytes.subarray(0, bytes.length / 2), 'malformed'],
  ['truncated to 0 bytes', (bytes) => bytes.subarray(0, 0), 'missing or empty'],
])('a database %s is refused and left byte for byte unchanged', async (_, alterBytes, expectedError) => {
  const { adapters, attachmentPath } = await createInstallation();
  const alteredBytes = alterBytes(readFileSync(adapters.databasePath));
  writeFileSync(adapters.databasePath, alteredBytes);

  // The second attempt is the error screen's "Try again".
  expect(await openServices(adapters).catch(String)).toContain(expectedError);
  expect(await openServices(adapters).catch(String)).toContain(expectedError);

  expect(readFileSync(adapters.databasePath).equals(alteredBytes)).toBe(true);
  expect(readFileSync(attachmentPath, 'utf8')).toBe('order');
});

test('a missing database is not replaced while attachments exist', async () => {
  const { adapters } = await createInstallation();
  rmSync(adapters.databasePath);
  await expect(openServices(adapters)).rejects.toThrow('missing or empty');
});

test('a corrupt attachments table does not turn its files into orphans', async () => {
  const { adapters, attachmentPath, attachmentTableOffset } = await createInstallation();
  const bytes = readFileSync(adapters.databasePath).fill(0, attachmentTableOffset, attachmentTableOffset + PAGE_BYTES);
  writeFileSync(adapters.databasePath, bytes);

  const services = await openServices(adapters);
  await deleteStaleFiles(services);
  await services.repository.closeConnection();

  expect(readFileSync(attachmentPath, 'utf8')).toBe('order');
  expect(readFileSync(adapters.databasePath).equals(bytes)).toBe(true);
});
