import { DiskFullError, UserError } from '../domain/errors';
import type { SqlConnection } from '../platform/SqlDriver';

/** Searches `error` and its causes for SQLITE_FULL. Drivers report it only in the message. */
function isSqliteFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null || error instanceof UserError) return false;
  const { message, cause } = error as Partial<Error>;
  return Boolean(message?.includes('database or disk is full')) || isSqliteFullError(cause);
}

export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may already have rolled back, in which case ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw isSqliteFullError(error) ? new DiskFullError('the database', error) : error;
  }
}
