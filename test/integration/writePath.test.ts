import { createHash } from 'node:crypto';

import { deleteRecord, getRecordDetail, undeleteRecord } from '../../src/services/records';
import { createTestServices } from '../fakes/createTestServices';
import { saveTestEntry } from '../fakes/recordBuilders';

function runSql(services, sql) {
  return services.repository.runQuery(({ connection }) => connection.executeStatement(sql, []));
}

test('each edit stores the replaced version, newest first', async () => {
  const services = await createTestServices();
  const { id, createdAt } = await saveTestEntry(services, 'incident', { description: 'first' });
  services.clock.advanceTime(60_000);
  await saveTestEntry(services, 'incident', { id, description: 'second' });
  await saveTestEntry(services, 'incident', { id, description: 'third' });

  const { record, history } = await getRecordDetail(services, 'incident', id);
  expect(record).toMatchObject({ description: 'third', createdAt, updatedAt: '2027-01-15T12:01:00.000-06:00' });
  expect(history.map((version) => version.record.description)).toEqual(['second', 'first']);
});

test('two concurrent identical saves store one row, one audit event and no history', async () => {
  const services = await createTestServices();
  await Promise.all([saveTestEntry(services, 'note', { id: 'a' }), saveTestEntry(services, 'note', { id: 'a' })]);

  expect(await runSql(services, "SELECT action FROM auditEvents WHERE entityType = 'note'")).toEqual([['create']]);
  expect((await getRecordDetail(services, 'note', 'a')).history).toEqual([]);
});

test('each chainDigest is the SHA-256 of the previous digest and the event', async () => {
  const services = await createTestServices();
  const { id } = await saveTestEntry(services, 'note', { body: 'Łucja\n你好 😡' });
  await deleteRecord(services, 'note', id);
  await undeleteRecord(services, 'note', id);

  const rows = await runSql(
    services,
    'SELECT chainDigest, sequence, entityType, entityId, action, recordedAt, schemaVersion, payload FROM auditEvents',
  );
  let expectedDigest = '0'.repeat(64);
  for (const [chainDigest, ...eventFields] of rows) {
    expectedDigest = createHash('sha256')
      .update([expectedDigest, ...eventFields].join('\n'))
      .digest('hex');
    expect(chainDigest).toBe(expectedDigest);
  }
  expect(rows.slice(-3).map((row) => row[4])).toEqual(['create', 'delete', 'undelete']);
});

test.each([
  'DELETE FROM auditEvents',
  "UPDATE auditEvents SET payload = ''",
  'DELETE FROM editHistory',
  "UPDATE editHistory SET snapshot = ''",
])('a trigger rejects %s', async (sql) => {
  const services = await createTestServices();
  await deleteRecord(services, 'note', (await saveTestEntry(services, 'note')).id);
  await expect(runSql(services, sql)).rejects.toMatchObject({ message: expect.stringContaining('append-only') });
});

test('a full database yields DiskFullError, keeps the previous version and notifies no listener', async () => {
  const services = await createTestServices();
  const note = await saveTestEntry(services, 'note');
  const listener = jest.fn();
  services.repository.subscribeToChanges(listener);
  await runSql(services, 'PRAGMA max_page_count = 1');

  await expect(saveTestEntry(services, 'note', { id: note.id, body: 'x'.repeat(90_000) })).rejects.toMatchObject({
    name: 'DiskFullError',
  });
  expect(await getRecordDetail(services, 'note', note.id)).toEqual({
    record: note,
    attachments: [],
    history: [],
    linkedEntries: {},
  });
  expect(listener).not.toHaveBeenCalled();
});

test('text of 100,000 characters is stored whole, and longer text is refused at its field', async () => {
  const services = await createTestServices();
  const { id } = await saveTestEntry(services, 'note', { body: 'é'.repeat(100_000) });
  expect((await getRecordDetail(services, 'note', id)).record.body).toHaveLength(100_000);
  await expect(saveTestEntry(services, 'note', { body: 'x'.repeat(100_001) })).rejects.toMatchObject({
    fieldName: 'body',
    userMessage: expect.stringContaining('100,000'),
  });
});

test.each(["'); DROP TABLE notes; --", 'before\0after', 'unpaired \ud83d surrogate', '\ufeffbyte order mark', '007'])(
  'the stored row equals the audit payload for body %j',
  async (body) => {
    const services = await createTestServices();
    const { id } = await saveTestEntry(services, 'note', { body });
    const [[payload]] = await runSql(services, "SELECT payload FROM auditEvents WHERE entityType = 'note'");
    expect((await getRecordDetail(services, 'note', id)).record).toEqual(JSON.parse(payload));
  },
);
