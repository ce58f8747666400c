import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import { zipSync } from 'fflate';

import { DATABASE_VERSION } from '../../../src/db/migrateDatabase';
import { MAX_MEMBER_BYTES } from '../../../src/domain/backup/backupContents';
import { generateRecoveryKey } from '../../../src/services/backup/recoveryKeys';
import {
  createBackupBytes,
  readStoredState,
  restoreBackupBytes,
  stageBackupBytes,
  TEST_RECOVERY_KEY,
} from '../../fakes/backupHelpers';
import { createTestServices } from '../../fakes/createTestServices';
import { importTestFile, saveTestEntry } from '../../fakes/recordBuilders';
import { CHUNK_BYTES, decodeBackup, encodeBackup, HEADER_BYTES, splitChunks } from '../../fakes/referenceBackupCodec';

let services;
let attachment;
let backupBytes;
let expectedState;
const changeListener = jest.fn();

async function readCompleteState() {
  const { fileStore, secretStore } = services;
  return {
    ...(await readStoredState(services)),
    paths: [...fileStore.files.keys()],
    secrets: secretStore.store.getState(),
  };
}

beforeAll(async () => {
  services = await createTestServices();
  attachment = await importTestFile(services, 'order.pdf', randomBytes(500));
  await saveTestEntry(services, 'note', { title: 'Before' }, [attachment]);
  backupBytes = await createBackupBytes(services);
  await saveTestEntry(services, 'note', { title: 'After' }, [
    await importTestFile(services, 'new.pdf', randomBytes(50)),
  ]);
  expectedState = await readCompleteState();
  services.repository.subscribeToChanges(changeListener);
});

afterEach(async () => {
  jest.restoreAllMocks();
  expect(await readCompleteState()).toEqual(expectedState);
  expect(changeListener).not.toHaveBeenCalled();
});

function expectRefusal(bytes, reason, typedKey?) {
  return expect(restoreBackupBytes(services, bytes, typedKey)).rejects.toMatchObject({ reason });
}

/** Returns a correctly encrypted backup whose members `changeMembers` has changed. */
function rewriteMembers(changeMembers) {
  return encodeBackup(changeMembers(decodeBackup(backupBytes, TEST_RECOVERY_KEY)), TEST_RECOVERY_KEY);
}

function insertMember(member) {
  return rewriteMembers(([manifest, ...members]) => [manifest, { content: Buffer.from('[]'), ...member }, ...members]);
}

function replaceText(name, pattern, replacement) {
  return rewriteMembers((members) =>
    members.map((member) =>
      member.name === name
        ? { name, content: Buffer.from(member.content.toString().replace(pattern, replacement)) }
        : member,
    ),
  );
}

test('a wrong key', () => expectRefusal(backupBytes, 'wrongKey', generateRecoveryKey(services)));

test('another kind of file', async () => {
  for (const bytes of [Buffer.from('%PDF-1.7'), zipSync({ a: new Uint8Array(200) })])
    await expectRefusal(bytes, 'notBackup');
});

test('a truncated file', async () => {
  for (const length of [0, 5, HEADER_BYTES - 1, HEADER_BYTES, HEADER_BYTES + 2, 1000, backupBytes.length - 1])
    await expectRefusal(backupBytes.subarray(0, length), 'truncated');
});

test('an altered version, salt, key check, length, ciphertext or tag is not mistaken for another cause', async () => {
  for (const offset of [19, 30, 60, HEADER_BYTES, 1000, backupBytes.length - 1]) {
    const bytes = Buffer.from(backupBytes);
    bytes[offset] ^= 2;
    await expectRefusal(bytes, 'altered');
  }
  await expectRefusal(Buffer.concat([backupBytes, Buffer.of(0)]), 'altered');
});

test('reordered, repeated, removed and foreign chunks', async () => {
  const source = await createTestServices();
  await saveTestEntry(source, 'note', {}, [await importTestFile(source, 'a.bin', new Uint8Array(3.5 * CHUNK_BYTES))]);
  const bytes = await createBackupBytes(source);
  const [first, second, third, last] = splitChunks(bytes);
  const [, foreignSecond] = splitChunks(await createBackupBytes(source));
  const joinChunks = (...chunks) => Buffer.concat([bytes.subarray(0, HEADER_BYTES), ...chunks]);

  await expectRefusal(joinChunks(first, third, second, last), 'altered');
  await expectRefusal(joinChunks(first, second, second, last), 'altered');
  await expectRefusal(joinChunks(first, second, last), 'altered');
  await expectRefusal(joinChunks(first, foreignSecond, third, last), 'altered');
  await expectRefusal(joinChunks(first, second, third), 'truncated');
});

test('a newer format or database version', async () => {
  await expectRefusal(encodeBackup([], TEST_RECOVERY_KEY, '0002'), 'newerFormat');
  await expectRefusal(replaceText('manifest.json', /(?<="databaseVersion":)\d+/, DATABASE_VERSION + 1), 'newerFormat');
});

test('too little space', async () => {
  jest.spyOn(services.fileStore, 'getAvailableBytes').mockResolvedValue(backupBytes.length);
  await expect(restoreBackupBytes(services, backupBytes)).rejects.toMatchObject({
    userMessage: expect.stringMatching(/enough space.*Free up about 20\.\d MB/),
  });
});

test('a file that cannot be read', async () => {
  jest.spyOn(services.fileStore, 'openReader').mockRejectedValue(new Error('EIO'));
  await expectRefusal(backupBytes, 'unreadable');
});

test.each([
  '',
  '../evenkeel.db',
  '/attachments/a',
  'attachments/../evenkeel.db',
  'attachments/..',
  'attachments/a/b',
  'attachments/A.jpg',
  'attachments/a\n',
  'attachments/a\0.jpg',
  `attachments/${'a'.repeat(65)}`,
  'manifest.json',
  'tables/sqlite_schema',
])('the member name %j', (name) => expectRefusal(insertMember({ name }), 'invalidMemberName'));

test('a repeated file member', () => expectRefusal(insertMember({ name: attachment.fileUri }), 'invalidMemberName'));

test.each([MAX_MEMBER_BYTES + 1, 2 ** 32 - 1])('a member of %d bytes', (declaredLength) =>
  expectRefusal(insertMember({ name: 'attachments/a', declaredLength }), 'oversizedMember'),
);

test.each([
  ['a manifest that is not JSON', 'manifest.json', '{', '<'],
  ['SQL as a table name', 'manifest.json', '"payments"', JSON.stringify('x"; DROP TABLE notes; --')],
  ['SQL as a column name', 'manifest.json', '"body"', JSON.stringify('body") SELECT 1; --')],
  ['rows that are not JSON', 'tables/notes', ']]', ']'],
  ['a null in a required column', 'tables/notes', '"Before"', 'null'],
  ['fewer rows than the manifest counts', 'tables/notes', /.*/s, '[]'],
  ['a row that points outside the attachments directory', 'tables/attachments', /attachments\/[^"]+/, 'evenkeel.db'],
])('%s', (_title, name, pattern, replacement) =>
  expectRefusal(replaceText(name, pattern, replacement), 'invalidContent'),
);

test.each(['evenkeel.db', '../other'])('a row that points to %s, which is listed as missing', async (path) => {
  jest.spyOn(services.fileStore, 'getFileSize').mockImplementation(async (name) => (name === 'evenkeel.db' ? 1 : null));
  const members = decodeBackup(replaceText('tables/attachments', attachment.fileUri, path), TEST_RECOVERY_KEY);
  members.at(-1).content = Buffer.from(JSON.stringify([{ path, fileName: 'order.pdf', kind: 'missing' }]));
  await expectRefusal(encodeBackup(members, TEST_RECOVERY_KEY), 'invalidContent');
});

test('an absent member, or one after the last', async () => {
  for (const absentName of [attachment.fileUri, 'problems.json'])
    await expectRefusal(
      rewriteMembers((members) => members.filter(({ name }) => name !== absentName)),
      'invalidContent',
    );
  await expectRefusal(
    rewriteMembers((members) => [...members, members[1]]),
    'invalidContent',
  );
});

test('a file that would replace an intact attachment with other content', () =>
  expectRefusal(replaceText('tables/attachments', attachment.sha256, 'f'.repeat(64)), 'conflictingFile'));

test('each of 10,000 mutated files is refused before the user is asked', async () => {
  const spliceBytes = (offset, removedCount, insertedBytes) =>
    Buffer.concat([backupBytes.subarray(0, offset), insertedBytes, backupBytes.subarray(offset + removedCount)]);
  const mutations = {
    flipBit: (offset, noise) => spliceBytes(offset, 1, Buffer.of(backupBytes[offset] ^ (1 << (noise[0] % 8)))),
    overwriteRange: (offset, noise) => spliceBytes(offset, noise.length + 1, Buffer.of(~backupBytes[offset], ...noise)),
    insertRange: (offset, noise) => spliceBytes(offset, 0, noise),
    removeRange: (offset, noise) => spliceBytes(offset, noise.length, Buffer.of()),
    repeatRange: (offset, noise) => spliceBytes(offset, 0, backupBytes.subarray(offset, offset + noise.length)),
    truncateFile: (offset) => backupBytes.subarray(0, offset),
    appendBytes: (_offset, noise) => Buffer.concat([backupBytes, noise]),
  };
  const caseArbitrary = fc.record({
    mutation: fc.constantFrom(...Object.keys(mutations)),
    offset: fc.oneof(fc.nat(HEADER_BYTES + 4), fc.nat(backupBytes.length - 1)),
    noise: fc.uint8Array({ minLength: 1, maxLength: 64 }),
  });

  const reasons = new Set();
  for (const { mutation, offset, noise } of fc.sample(fc.noBias(caseArbitrary), { seed: 7, numRuns: 10_000 })) {
    const outcome = await stageBackupBytes(services, mutations[mutation](offset, noise)).catch((error) => error);
    reasons.add(outcome.reason ?? `${mutation} at offset ${offset} gave ${outcome}`);
  }
  expect(reasons).toEqual(new Set(['notBackup', 'truncated', 'altered']));
});
