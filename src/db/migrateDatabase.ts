import type { SqlConnection } from '../platform/SqlDriver';
import MIGRATIONS from './migrations/statements.json';
import { runSqlTransaction } from './sqlTransaction';

/** The number of migrations, stored in `PRAGMA user_version`. */
export const DATABASE_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`user_version (${storedVersion}) exceeds DATABASE_VERSION (${DATABASE_VERSION})`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies the migrations after `fromVersion` up to `toVersion`. The caller provides the transaction. */
export async function applyMigrations(
  connection: SqlConnection,
  fromVersion: number,
  toVersion: number,
): Promise<void> {
  const statements = MIGRATIONS.slice(fromVersion, toVersion).flat();
  for (const statement of statements) await connection.executeScript(statement);
  await connection.executeScript(`PRAGMA user_version = ${toVersion}`);
}

/** Returns `user_version`. Throws NewerDatabaseError when it exceeds DATABASE_VERSION. */
export async function readDatabaseVersion(connection: SqlConnection): Promise<number> {
  const rows = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > DATABASE_VERSION) throw new NewerDatabaseError(storedVersion);
  return storedVersion;
}

export async function migrateDatabase(connection: SqlConnection, storedVersion: number): Promise<void> {
  for (let version = storedVersion; version < DATABASE_VERSION; version += 1) {
    await runSqlTransaction(connection, () => applyMigrations(connection, version, version + 1));
  }
}

/**
 * Drops every table with its indexes and triggers, and sets `user_version` to 0. The caller provides the transaction
 * and calls `applyMigrations` in it. DROP TABLE does not fire the append-only triggers.
 */
export async function dropAllTables(connection: SqlConnection): Promise<void> {
  const statements = await connection.executeStatement(
    `SELECT format('DROP TABLE "%w"', name) FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
    [],
  );
  for (const [statement] of statements) await connection.executeScript(String(statement));
  await connection.executeScript('PRAGMA user_version = 0');
}
