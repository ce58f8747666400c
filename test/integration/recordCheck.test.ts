import { selectChainHead } from '../../src/db/queries/auditQueries';
import { buildChainInput, EMPTY_CHAIN_HEAD } from '../../src/domain/audit';
import { auditEvents } from '../../src/db/schema/commonTables';
import { createFormatter } from '../../src/domain/formatter';
import { checkCodeSchema, formatCheckCode } from '../../src/domain/recordCheck/checkCode';
import { describeDifference } from '../../src/domain/recordCheck/describeDifference';
import { TaskCanceledError } from '../../src/domain/taskControl';
import { eraseAttachment } from '../../src/services/attachments/attachmentFiles';
import { checkRecords } from '../../src/services/recordCheck/checkRecords';
import { deleteRecord, undeleteRecord } from '../../src/services/records';
import { createTestServices } from '../fakes/createTestServices';
import { importTestFile, saveTestEntry } from '../fakes/recordBuilders';

const DISPLAY = {
  formatter: createFormatter({ locale: 'en-US', uses24HourClock: false }),
  names: { me: 'Sam', coparent: 'Jordan', children: {} },
};

/** Events 1-4 create the family, 5 the incident, 6 its file, 7 and 8 edit it, and 9 creates the note. */
async function createFixture() {
  const services = await createTestServices();
  const file = await importTestFile(services, 'letter.txt', Uint8Array.of(1, 2, 3));
  for (const description of ['First', 'Second', 'Third']) {
    await saveTestEntry(services, 'incident', { id: 'incident-1', description }, [file]);
  }
  await saveTestEntry(services, 'note', { id: 'note-1', title: 'Teacher call' });
  return { services, file };
}

function executeUnguardedSql(services, script) {
  return services.repository.runQuery(async ({ connection }) => {
    const triggers = await connection.executeStatement("select name from sqlite_master where type = 'trigger'", []);
    for (const [name] of triggers) await connection.executeScript(`drop trigger ${name}`);
    await connection.executeScript(script);
  });
}

async function recomputeChain(services) {
  const events = await services.repository.runQuery(({ db }) => db.select().from(auditEvents));
  let digest = EMPTY_CHAIN_HEAD.chainDigest;
  for (const event of events) {
    digest = await services.cryptoProvider.hashText(buildChainInput(digest, event));
    await executeUnguardedSql(
      services,
      `update auditEvents set chainDigest = '${digest}' where sequence = ${event.sequence}`,
    );
  }
}

async function listDifferences(services) {
  const { differences } = await checkRecords(services);
  return differences.map((item) => `${item.subject} ${item.problem}: ${describeDifference(item, DISPLAY).title}`);
}

async function readCheckCode(services) {
  return checkCodeSchema.parse(formatCheckCode(await services.repository.runQuery(selectChainHead)));
}

async function getCodeStatus(services, code) {
  return (await checkRecords(services, {}, code)).earlierCodeStatus;
}

describe('checkRecords', () => {
  test('finds no difference after edits, deletions, and added, removed and erased attachments', async () => {
    const { services, file } = await createFixture();
    const emptyFile = await importTestFile(services, 'empty.txt', new Uint8Array());
    const description = 'Łucja مرحبا 你好 😡\n"quoted" \\ \u2028 \0 \ud800';
    await saveTestEntry(services, 'incident', { id: 'incident-1', description }, [file, emptyFile]);
    await saveTestEntry(services, 'incident', { id: 'incident-1', childIds: ['b', 'a'] }, [emptyFile]);
    await eraseAttachment(services, file.id);
    await deleteRecord(services, 'incident', 'incident-1');
    await undeleteRecord(services, 'incident', 'incident-1');
    await deleteRecord(services, 'note', 'note-1');

    expect(await checkRecords(services)).toMatchObject({ differences: [], recordCount: 6, fileCount: 1 });
  });

  test.each([
    ["update incidents set description = 'Altered'", ['record changed: Arrived late']],
    ["update incidents set createdAt = '2020-01-01T00:00:00+00:00'", ['record changed: Arrived late']],
    ['update incidents set deletedAt = createdAt', ['record changed: Arrived late']],
    ["update incidents set category = 'unknown'", ['record changed: Arrived late']],
    ["update incidents set childIds = '[not JSON'", ['record changed: Arrived late']],
    ["update incidents set childIds = '{}'", ['record changed: Arrived late']],
    ['update incidents set severity = 9e999', ['record changed: Arrived late']],
    ["update people set name = 'Max' where name = 'Leo'", ['record changed: Leo']],
    [`update attachments set sha256 = '${'0'.repeat(64)}'`, ['record changed: letter.txt']],
    ['delete from notes', ['record missing: Teacher call']],
    [
      "insert into notes select 'note-2', createdAt, updatedAt, null, 'Inserted', body, 'not a date' from notes",
      ['record unexpected: Inserted'],
    ],
    ["update editHistory set snapshot = replace(snapshot, 'First', 'Altered')", ['priorVersion changed: Arrived late']],
    [
      "update editHistory set snapshot = replace(snapshot, 'letter', 'other') where auditSequence = 8",
      ['priorVersion changed: Arrived late'],
    ],
    ["update editHistory set editedAt = '2020-01-01' where auditSequence = 7", ['priorVersion changed: Arrived late']],
    ["update editHistory set snapshot = '{' where auditSequence = 7", ['priorVersion changed: Arrived late']],
    ["update editHistory set snapshot = '{}' where auditSequence = 7", ['priorVersion changed: Arrived late']],
    ['delete from editHistory where auditSequence = 7', ['priorVersion missing: Arrived late']],
    ...[-1, 5, 99].map((sequence) => [
      `insert into editHistory select ${sequence}, entityType, entityId, schemaVersion, snapshot, editedAt from editHistory limit 1`,
      ['priorVersion unexpected: Arrived late'],
    ]),
    ["update auditEvents set payload = replace(payload, 'Second', 'Altered')", ['auditEvent changed: Arrived late']],
    ["update auditEvents set recordedAt = '2020-01-01' where sequence = 9", ['auditEvent changed: Teacher call']],
    ["update auditEvents set chainDigest = 'ff' where sequence = 8", ['auditEvent changed: Arrived late']],
    ["update auditEvents set payload = 'not JSON' where sequence = 9", ['auditEvent changed: Note']],
    [
      "update auditEvents set entityType = 'unknown' where sequence = 4",
      ['auditEvent changed: Change 4', 'record unexpected: Leo'],
    ],
    [
      'delete from auditEvents where sequence in (3, 4)',
      ['auditEvent missing: Changes 3 to 4', 'record unexpected: Mia', 'record unexpected: Leo'],
    ],
    ['delete from auditEvents where sequence = 9', ['record unexpected: Teacher call', 'logIndex unexpected: Note']],
    [
      'insert into auditEvents select 10, entityType, entityId, action, recordedAt, schemaVersion, payload, chainDigest from auditEvents where sequence = 9',
      ['auditEvent changed: Teacher call'],
    ],
    ["delete from logIndex where entryId = 'note-1'", ['logIndex missing: Teacher call']],
    ["update logIndex set date = '2020-01-01' where entryId = 'note-1'", ['logIndex changed: Teacher call']],
    ["update logIndex set searchText = '' where entryId = 'note-1'", ['logIndex changed: Teacher call']],
    ["insert into logIndex values (1, 'other', 'exchange', '2027-01-01', '', '')", ['logIndex unexpected: Exchange']],
  ])('detects and names: %s', async (script, expectedDifferences) => {
    const { services } = await createFixture();
    await executeUnguardedSql(services, script);

    expect(await listDifferences(services)).toEqual(expectedDifferences);
  });

  test('names the type, the date and the changed fields of a record', async () => {
    const { services } = await createFixture();
    await executeUnguardedSql(services, "update incidents set severity = 3, description = 'Altered'");
    const { differences } = await checkRecords(services);

    expect(describeDifference(differences[0], DISPLAY)).toEqual({
      title: 'Arrived late',
      subtitle: 'Incident · Jan 13, 2027',
      explanation: 'This differs from what was last saved: Severity, Description.',
    });
  });

  test('detects a changed attachment byte and a missing file', async () => {
    const { services, file } = await createFixture();
    await services.fileStore.writeFile(file.fileUri, Uint8Array.of(1, 2, 4));
    expect(await listDifferences(services)).toEqual(['file changed: letter.txt']);

    await services.fileStore.deleteFile(file.fileUri);
    expect(await listDifferences(services)).toEqual(['file missing: letter.txt']);
  });

  test('does not report a file that is erased while the check runs', async () => {
    const { services, file } = await createFixture();
    const readFile = services.fileStore.readFile.bind(services.fileStore);
    services.fileStore.readFile = async (path) => {
      await saveTestEntry(services, 'incident', { id: 'incident-1' }, []);
      await eraseAttachment(services, file.id);
      return readFile(path);
    };

    expect(await listDifferences(services)).toEqual([]);
    expect(await services.fileStore.getFileSize(file.fileUri)).toBeNull();
  });
});

describe('checkRecords over several batches', () => {
  const NOTE_COUNT = 520;
  let services;

  beforeAll(async () => {
    services = await createTestServices();
    for (let index = 0; index < NOTE_COUNT; index += 1) {
      await saveTestEntry(services, 'note', { id: `note-${index}`, title: `Note ${index}` });
    }
  }, 60_000);

  test('reports no difference when records are saved between any two reads', async () => {
    let readCount = 0;
    const runQuery = async (operation) => {
      readCount += 1;
      await saveTestEntry(services, 'note', { occurredAt: '2020-01-01T09:00:00+00:00' });
      await saveTestEntry(services, 'note', { id: `note-${readCount}`, occurredAt: '2030-01-01T09:00:00+00:00' });
      await saveTestEntry(services, 'note', {
        id: `note-${NOTE_COUNT - readCount}`,
        occurredAt: '2021-01-01T09:00:00+00:00',
      });
      await deleteRecord(services, 'note', `note-${400 + readCount}`);
      return services.repository.runQuery(operation);
    };

    expect(await listDifferences({ ...services, repository: { ...services.repository, runQuery } })).toEqual([]);
    expect(readCount).toBeGreaterThan(20);
  });

  test('reports increasing progress and stops when canceled', async () => {
    const fractions = [];
    await checkRecords(services, { reportProgress: ({ fraction }) => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(new Set(fractions).size).toBeGreaterThan(6);

    const controller = new AbortController();
    const reportProgress = jest.fn(({ fraction }) => fraction > 0 && controller.abort());
    await expect(checkRecords(services, { signal: controller.signal, reportProgress })).rejects.toThrow(
      TaskCanceledError,
    );
    expect(reportProgress).toHaveBeenCalledTimes(2);
  });

  test('detects differences on both sides of a batch boundary', async () => {
    await executeUnguardedSql(services, "update notes set body = 'Altered' where id in ('note-249', 'note-250')");

    expect(await listDifferences(services)).toEqual(['record changed: Note 249', 'record changed: Note 250']);
  });
});

describe('an earlier check code', () => {
  test('verifies after later edits and deletions', async () => {
    const { services } = await createFixture();
    const code = await readCheckCode(services);
    await saveTestEntry(services, 'incident', { id: 'incident-1', description: 'Fourth' }, []);
    await deleteRecord(services, 'note', 'note-1');

    expect(await getCodeStatus(services, code)).toBe('unchanged');
  });

  test('distinguishes an altered row before the code from one after it', async () => {
    const { services } = await createFixture();
    const code = await readCheckCode(services);
    await saveTestEntry(services, 'exchange');
    await executeUnguardedSql(services, 'update exchanges set lateMinutes = 90');
    expect(await getCodeStatus(services, code)).toBe('unchanged');

    await executeUnguardedSql(services, "update notes set body = 'Altered'");
    expect(await getCodeStatus(services, code)).toBe('recordsDiffer');
  });

  test('detects a history that was rewritten consistently', async () => {
    const { services } = await createFixture();
    const code = await readCheckCode(services);
    await executeUnguardedSql(
      services,
      `update auditEvents set payload = replace(payload, 'First', 'Altered');
       update editHistory set snapshot = replace(snapshot, 'First', 'Altered')`,
    );
    expect(await getCodeStatus(services, code)).toBe('mismatch');

    await recomputeChain(services);
    expect(await checkRecords(services, {}, code)).toMatchObject({ differences: [], earlierCodeStatus: 'mismatch' });
  });

  test('detects a history that was truncated consistently', async () => {
    const { services } = await createFixture();
    const code = await readCheckCode(services);
    await executeUnguardedSql(
      services,
      "delete from auditEvents where sequence = 9; delete from notes; delete from logIndex where entryId = 'note-1'",
    );

    expect(await checkRecords(services, {}, code)).toMatchObject({ differences: [], earlierCodeStatus: 'notReached' });
  });
});
