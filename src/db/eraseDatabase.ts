import { applyMigrations, DATABASE_VERSION, dropAllTables } from './migrateDatabase';
import type { DatabaseHandle, Transaction } from './Repository';

/** Replaces every table with an empty one. The old rows remain in free pages until `vacuumDatabase`. */
export async function recreateTables({ connection, changedTopics }: Transaction): Promise<void> {
  // Overwriting the freed pages would write a WAL as large as the database, which fails on a nearly full device.
  await connection.executeScript('PRAGMA secure_delete = OFF');
  try {
    await dropAllTables(connection);
  } finally {
    await connection.executeScript('PRAGMA secure_delete = ON');
  }
  await applyMigrations(connection, 0, DATABASE_VERSION);
  changedTopics.add('reset');
}

/** Removes the free pages of the database file and every frame of the WAL. Cannot run in a transaction. */
export async function vacuumDatabase({ connection }: DatabaseHandle): Promise<void> {
  await connection.executeScript('VACUUM');
  const [checkpoint] = await connection.executeStatement('PRAGMA wal_checkpoint(TRUNCATE)', []);
  if (checkpoint?.[0] !== 0) throw new Error(`wal_checkpoint(TRUNCATE) returned busy = ${checkpoint?.[0]}`);
}
