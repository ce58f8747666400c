import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { createTaskQueue } from '../domain/taskQueue';
import { getCurrentInstant } from '../platform/Clock';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import { migrateDatabase, readDatabaseVersion } from './migrateDatabase';
import type { ChangeListener, ChangeTopic, Repository } from './Repository';
import { runSqlTransaction } from './sqlTransaction';

// fullfsync makes a commit on iOS flush the drive's cache. secure_delete overwrites freed pages, and temp_store
// keeps sort and VACUUM data out of other directories.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
`;

/**
 * Opens and migrates the database. On failure the connection is closed and the file is left as it was.
 * `beforeCreate` runs when the database is missing or empty, and can reject to prevent its creation.
 */
export async function openRepository(
  adapters: Pick<PlatformAdapters, 'sqlDriver' | 'clock' | 'cryptoProvider'>,
  beforeCreate?: () => Promise<void>,
): Promise<Repository> {
  const { sqlDriver, clock, cryptoProvider } = adapters;
  const connection = await sqlDriver.openConnection();
  try {
    const storedVersion = await readDatabaseVersion(connection);
    if (storedVersion === 0) await beforeCreate?.();
    await connection.executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(connection, storedVersion);
  } catch (error) {
    await connection.closeConnection().catch(() => undefined);
    throw error;
  }

  const db = drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeStatement(sql, parameters);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const enqueueTask = createTaskQueue();
  const listeners = new Set<ChangeListener>();

  return {
    runQuery: (operation) => enqueueTask(() => operation({ db, connection })),
    async runTransaction(operation) {
      const changedTopics = new Set<ChangeTopic>();
      const result = await enqueueTask(() =>
        runSqlTransaction(connection, () =>
          operation({ db, connection, cryptoProvider, changedTopics, now: getCurrentInstant(clock) }),
        ),
      );
      if (changedTopics.size > 0) for (const listener of [...listeners]) listener(changedTopics);
      return result;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    closeConnection: () => enqueueTask(() => connection.closeConnection()),
  };
}
