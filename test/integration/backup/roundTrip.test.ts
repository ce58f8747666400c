import { randomBytes } from 'node:crypto';

import { zipSync } from 'fflate';

import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '../../../src/domain/attachments';
import { checkCodeSchema, formatCheckCode } from '../../../src/domain/recordCheck/checkCode';
import { eraseAttachment } from '../../../src/services/attachments/attachmentFiles';
import { checkRecords } from '../../../src/services/recordCheck/checkRecords';
import { deleteRecord } from '../../../src/services/records';
import {
  createBackupBytes,
  createEmptyServices,
  readStoredState,
  restoreBackupBytes,
  TEST_RECOVERY_KEY,
} from '../../fakes/backupHelpers';
import { createTestServices } from '../../fakes/createTestServices';
import { createTestImage, importTestFile, saveTestEntry } from '../../fakes/recordBuilders';
import {
  CHUNK_BYTES,
  decodeBackup,
  encodeBackup,
  encodeHeader,
  HEADER_BYTES,
  splitChunks,
} from '../../fakes/referenceBackupCodec';

async function expectRoundTrip(source, backupBytes?) {
  const target = await createEmptyServices();
  await restoreBackupBytes(target, backupBytes ?? (await createBackupBytes(source)));
  const state = await readStoredState(target);
  expect(state).toEqual(await readStoredState(source));
  expect([...target.fileStore.files.keys()]).toEqual(Object.keys(state.files));
  return target;
}

test('a restore reproduces history, deleted records and erased files, and an earlier check code still verifies', async () => {
  const source = await createTestServices();
  const photo = await importTestFile(source, 'door.JPG', await createTestImage(), 'image/jpeg');
  const letter = await importTestFile(source, 'letter', randomBytes(100));
  const note = await saveTestEntry(source, 'note', { body: 'First' }, [photo, letter]);
  const earlierCode = checkCodeSchema.parse(formatCheckCode((await checkRecords(source)).head));
  await saveTestEntry(source, 'note', { id: note.id, body: 'Second' }, []);
  await eraseAttachment(source, letter.id);
  await deleteRecord(source, 'incident', (await saveTestEntry(source, 'incident')).id);

  const target = await expectRoundTrip(source);
  expect(await checkRecords(target, {}, earlierCode)).toMatchObject({
    differences: [],
    earlierCodeStatus: 'unchanged',
  });
});

test('text stays text, and the extreme sort keys keep their value', async () => {
  const source = await createTestServices();
  const bodies = [
    'Łucja مرحبا 你好 😡 \u2028\u0001\ufeff"\\u0041',
    '[1, 2]',
    '{"a": 1}',
    'null',
    '007',
    '1e3',
    `'); DROP TABLE notes; --`,
  ];
  for (const body of bodies) await saveTestEntry(source, 'note', { body });
  for (const occurredAt of ['1970-01-01T00:00:00+13:00', '2099-12-31T23:59:00-11:00'])
    await saveTestEntry(source, 'note', { occurredAt });
  await expectRoundTrip(source);
});

test('1,200 photos, a ZIP, a backup and an empty file all return byte for byte', async () => {
  const source = await createTestServices();
  const unusualFiles = [
    await importTestFile(source, 'messages.zip', zipSync({ 'manifest.json': Uint8Array.of(123, 125) })),
    await importTestFile(source, 'earlier.evenkeel', await createBackupBytes(source)),
    await importTestFile(source, 'empty.txt', new Uint8Array()),
  ];
  await saveTestEntry(source, 'note', {}, unusualFiles);
  const image = await createTestImage(16, 16);
  for (let photoCount = 0; photoCount < 1200; photoCount += MAX_ATTACHMENT_COUNT) {
    const photos = Array.from({ length: MAX_ATTACHMENT_COUNT }, (_, index) =>
      importTestFile(source, 'photo.jpg', Buffer.concat([image, randomBytes(photoCount + index)]), 'image/jpeg'),
    );
    await saveTestEntry(source, 'incident', {}, await Promise.all(photos));
  }
  const target = await expectRoundTrip(source);
  expect(target.fileStore.files.size).toBe(2 * 1200 + unusualFiles.length);
}, 180_000);

test('an attachment of the maximum size returns', async () => {
  const source = await createTestServices();
  await saveTestEntry(source, 'note', {}, [
    await importTestFile(source, 'video.mov', randomBytes(MAX_ATTACHMENT_BYTES)),
  ]);
  await expectRoundTrip(source);
});

test('long entries are split into batches of bounded size', async () => {
  const source = await createTestServices();
  for (let index = 0; index < 35; index += 1) await saveTestEntry(source, 'note', { body: 'x'.repeat(100_000) });
  const backupBytes = await createBackupBytes(source);
  const members = decodeBackup(backupBytes, TEST_RECOVERY_KEY);
  expect(members.filter(({ name }) => name === 'tables/notes')).toHaveLength(4);
  expect(Math.max(...members.map(({ content }) => content.length))).toBeLessThan(1_200_000);
  await expectRoundTrip(source, backupBytes);
});

describe('the format as documented', () => {
  test('node:crypto alone decrypts a backup', async () => {
    const source = await createTestServices();
    const content = randomBytes(2.5 * CHUNK_BYTES);
    const file = await importTestFile(source, 'call.m4a', content);
    const note = await saveTestEntry(source, 'note', { body: 'José' }, [file]);
    const backupBytes = await createBackupBytes(source);

    const header = backupBytes.subarray(0, HEADER_BYTES);
    expect(header).toEqual(encodeHeader(TEST_RECOVERY_KEY, header.toString().split(' ')[2]));
    const members = new Map(
      decodeBackup(backupBytes, TEST_RECOVERY_KEY).map((member) => [member.name, member.content]),
    );
    const parseMember = (name) => JSON.parse(members.get(name).toString());
    const { columns } = parseMember('manifest.json').tables.find(({ name }) => name === 'notes');
    expect(parseMember('tables/notes')).toEqual([columns.map((column) => note[column])]);
    expect(members.get(file.fileUri).equals(content)).toBe(true);
    expect(parseMember('problems.json')).toEqual([]);
    for (const text of ['José', 'call.m4a', 'Jordan', TEST_RECOVERY_KEY])
      expect(backupBytes.includes(text)).toBe(false);
  });

  test('two backups of the same data have different salts and ciphertexts', async () => {
    const source = await createTestServices();
    const [first, second] = [await createBackupBytes(source), await createBackupBytes(source)];
    expect(first.subarray(0, HEADER_BYTES)).not.toEqual(second.subarray(0, HEADER_BYTES));
    expect(splitChunks(first)[0].subarray(0, 32)).not.toEqual(splitChunks(second)[0].subarray(0, 32));
  });

  test('a stream that fills its chunks exactly ends with an empty chunk, which is required', async () => {
    const source = await createTestServices();
    const backupBytes = await createBackupBytes(source);
    const members = decodeBackup(backupBytes, TEST_RECOVERY_KEY);
    const padding = Buffer.alloc(CHUNK_BYTES - splitChunks(backupBytes)[0].readUInt32BE(), ' ');
    members[0].content = Buffer.concat([members[0].content, padding]);
    const paddedBytes = encodeBackup(members, TEST_RECOVERY_KEY);

    expect(splitChunks(paddedBytes).map((chunk) => chunk.readUInt32BE())).toEqual([CHUNK_BYTES, 0]);
    await expectRoundTrip(source, paddedBytes);
    await expect(restoreBackupBytes(source, paddedBytes.subarray(0, -20))).rejects.toMatchObject({
      reason: 'truncated',
    });
  });
});
