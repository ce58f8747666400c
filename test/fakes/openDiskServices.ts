import { join } from 'node:path';

import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { openServices } from '../../src/services/startup';
import { createLibsqlDriver } from './createLibsqlDriver';
import { createSharpImageResizer } from './createSharpImageResizer';
import { createTestAdapters } from './createTestAdapters';
import { NodeFileStore } from './NodeFileStore';

/** The test adapters, with the database and every file under `rootDirectory`. */
export function createDiskAdapters(rootDirectory: string) {
  const fileStore = new NodeFileStore(rootDirectory);
  const databasePath = join(fileStore.dataDirectory, 'evenkeel.db');
  return {
    ...createTestAdapters(),
    databasePath,
    fileStore,
    imageResizer: createSharpImageResizer(fileStore),
    sqlDriver: createLibsqlDriver(databasePath),
  };
}

/**
 * Runs the app's start-up on `rootDirectory`, which is empty or holds the data of an earlier call. It creates no
 * people. The caller closes the connection and deletes the directory.
 */
export async function openDiskServices<Overrides extends Partial<PlatformAdapters> = object>(
  rootDirectory: string,
  overrides?: Overrides,
) {
  const adapters = { ...createDiskAdapters(rootDirectory), ...(overrides as Overrides) };
  const { repository } = await openServices(adapters);
  return { ...adapters, repository };
}
