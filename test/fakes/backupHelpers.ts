import { createHash } from 'node:crypto';

import { encodeRecoveryKey } from '../../src/domain/backup/recoveryKey';
import type { TaskControl } from '../../src/domain/taskControl';
import { applyRestore } from '../../src/services/backup/applyRestore';
import { openBackupSource } from '../../src/services/backup/backupSource';
import { createBackup } from '../../src/services/backup/createBackup';
import { stageRestore } from '../../src/services/backup/stageRestore';
import type { Services } from '../../src/services/Services';
import { createInMemoryRepository } from './createInMemoryRepository';
import { createTestAdapters } from './createTestAdapters';
import type { InMemoryFileStore } from './InMemoryFileStore';

export const TEST_RECOVERY_KEY = encodeRecoveryKey(createHash('sha256').update('test key').digest());

type TestServices = Services & { fileStore: Pick<InMemoryFileStore, 'addExternalFile'> };

/** Services as they are before first run. */
export async function createEmptyServices() {
  const adapters = createTestAdapters();
  return { ...adapters, repository: await createInMemoryRepository(adapters) };
}

/** Returns the bytes of a new backup, and leaves no file behind. */
export async function createBackupBytes(services: Services, recoveryKey = TEST_RECOVERY_KEY) {
  const { file } = await createBackup(services, recoveryKey);
  const bytes = Buffer.from(await services.fileStore.readFile(file.path));
  await services.fileStore.deleteFile(file.path);
  return bytes;
}

export async function stageBackupBytes(
  services: TestServices,
  bytes: Uint8Array,
  typedKey = TEST_RECOVERY_KEY,
  control?: TaskControl,
) {
  const uri = services.fileStore.addExternalFile(bytes);
  try {
    const source = await openBackupSource(services, uri);
    return await stageRestore(services, { source, typedKey }, control).finally(source.closeFile);
  } finally {
    await services.fileStore.releaseExternalFile(uri);
  }
}

export async function restoreBackupBytes(services: TestServices, bytes: Uint8Array, typedKey = TEST_RECOVERY_KEY) {
  await applyRestore(services, await stageBackupBytes(services, bytes, typedKey));
}

/**
 * Returns every row in rowid order and the SHA-256 of every attachment file. Omits `lastBackup`, which a restore sets.
 * It uses no import, so Playwright can evaluate it in the page.
 */
export async function readStoredState({ repository, fileStore, cryptoProvider }: Services) {
  const tables: Record<string, unknown[][]> = {};
  await repository.runQuery(async ({ connection }) => {
    for (const [name] of await connection.executeStatement(`SELECT name FROM sqlite_schema WHERE type = 'table'`, [])) {
      const rows = await connection.executeStatement(`SELECT * FROM "${name}" ORDER BY rowid`, []);
      tables[String(name)] = rows.filter(([key]) => key !== 'lastBackup');
    }
  });
  const files: Record<string, string> = {};
  for (const path of await fileStore.listFiles('attachments'))
    files[path] = await cryptoProvider.hashBytes(await fileStore.readFile(path));
  return { tables, files };
}

/** Cancels its task when the task reports `canceledLabel`. */
export function createCancelingControl(canceledLabel: string): TaskControl {
  const controller = new AbortController();
  return { signal: controller.signal, reportProgress: ({ label }) => label === canceledLabel && controller.abort() };
}
