import Database from 'libsql';

import type { SqlDriver, SqlValue } from '../../src/platform/SqlDriver';

/**
 * Real SQLite under Node. Without `databasePath` the database is in memory and outlives `closeConnection`, so a
 * test can reopen it as a restarted app would.
 */
export function createLibsqlDriver(databasePath?: string): SqlDriver {
  const memoryDatabase = databasePath ? null : new Database(':memory:');
  return {
    async openConnection() {
      const database = memoryDatabase ?? new Database(databasePath as string);
      return {
        async executeStatement(sql, parameters) {
          const statement = database.prepare(sql);
          if (statement.columns().length > 0) return statement.raw().all(parameters) as SqlValue[][];
          statement.run(parameters);
          return [];
        },
        executeScript: async (sql) => void database.exec(sql),
        async closeConnection() {
          if (database.inTransaction) database.exec('ROLLBACK');
          if (!memoryDatabase) database.close();
        },
      };
    },
  };
}
