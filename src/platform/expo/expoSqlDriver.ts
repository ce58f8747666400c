import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '../SqlDriver';

export const DATABASE_NAME = 'evenkeel.db';

/** Without `directoryUri`, expo-sqlite uses its default directory. */
export function createExpoSqlDriver(directoryUri?: string): SqlDriver {
  return {
    async openConnection() {
      // A cached connection would share its transaction with an earlier repository that is still closing.
      const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, directoryUri);
      return {
        async executeStatement(sql, parameters) {
          const statement = await database.prepareAsync(sql);
          try {
            const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
            return await result.getAllAsync();
          } finally {
            await statement.finalizeAsync();
          }
        },
        executeScript: (sql) => database.execAsync(sql),
        closeConnection: () => database.closeAsync(),
      };
    },
  };
}
