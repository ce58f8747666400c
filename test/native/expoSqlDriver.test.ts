import { openDatabaseAsync } from 'expo-sqlite';

import { runSqlTransaction } from '../../src/db/sqlTransaction';
import { DiskFullError } from '../../src/domain/errors';
import { createExpoSqlDriver } from '../../src/platform/expo/expoSqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const DIRECTORY_URI = 'file:///documents/evenkeel/';

async function openMockConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn().mockResolvedValue({ getAllAsync: async () => [[1, 'a', null]] }),
    finalizeAsync: jest.fn(),
  };
  const database = {
    prepareAsync: jest.fn().mockResolvedValue(statement),
    execAsync: jest.fn().mockResolvedValue(undefined),
  };
  openDatabaseAsync.mockResolvedValue(database);
  return { statement, database, connection: await createExpoSqlDriver(DIRECTORY_URI).openConnection() };
}

test('openConnection opens its own connection in directoryUri', async () => {
  await openMockConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('evenkeel.db', { useNewConnection: true }, DIRECTORY_URI);
});

test('executeStatement binds parameters, returns rows as arrays and finalizes the statement', async () => {
  const { statement, database, connection } = await openMockConnection();
  expect(await connection.executeStatement('SELECT ?, ?, ?', [1, 'a', null])).toEqual([[1, 'a', null]]);
  expect(database.prepareAsync).toHaveBeenCalledWith('SELECT ?, ?, ?');
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([1, 'a', null]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('SQLITE_FULL, which finalizeAsync reports a second time, rolls back and becomes DiskFullError', async () => {
  const { statement, database, connection } = await openMockConnection();
  const error = new Error('Call to function has been rejected.\n→ Caused by: Error code 13: database or disk is full');
  statement.executeForRawResultAsync.mockRejectedValue(error);
  statement.finalizeAsync.mockRejectedValue(error);

  await expect(
    runSqlTransaction(connection, () => connection.executeStatement('INSERT INTO notes DEFAULT VALUES', [])),
  ).rejects.toThrow(DiskFullError);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  expect(database.execAsync.mock.calls).toEqual([['BEGIN IMMEDIATE'], ['ROLLBACK']]);
});
