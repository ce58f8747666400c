import MIGRATIONS from '../../../src/db/migrations/statements.json';
import { createBackupBytes } from '../../fakes/backupHelpers';
import { createTestServices } from '../../fakes/createTestServices';
import { saveTestEntry } from '../../fakes/recordBuilders';

test('a restore applies the migrations that were added after the backup was made', async () => {
  const source = await createTestServices();
  await saveTestEntry(source, 'note', { body: 'text' });
  const backupBytes = await createBackupBytes(source);

  jest.resetModules();
  jest.doMock('../../../src/db/migrations/statements.json', () => [
    ...MIGRATIONS,
    ['ALTER TABLE notes RENAME COLUMN body TO content', 'UPDATE notes SET content = upper(content)'],
  ]);
  const laterVersion = jest.requireActual('../../fakes/backupHelpers');
  const target = await laterVersion.createEmptyServices();
  await laterVersion.restoreBackupBytes(target, backupBytes);

  const executeSql = (sql) => target.repository.runQuery(({ connection }) => connection.executeStatement(sql, []));
  expect(await executeSql('SELECT content FROM notes')).toEqual([['TEXT']]);
  expect(await executeSql('PRAGMA user_version')).toEqual([[MIGRATIONS.length + 1]]);
  await expect(executeSql('DELETE FROM auditEvents')).rejects.toMatchObject({
    message: expect.stringContaining('append-only'),
  });
});
