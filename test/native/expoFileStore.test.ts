import { Platform } from 'react-native';

import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { MAX_ATTACHMENT_BYTES } from '../../src/domain/attachments';
import { DiskFullError } from '../../src/domain/errors';
import { getDataDirectory } from '../../src/platform/expo/dataDirectory';
import { expoFileStore } from '../../src/platform/expo/expoFileStore';

// These tests run over the in-memory native module that expo-file-system provides for Jest.
const CONTAINER = Paths.document.parentDirectory;
const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A42';
const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const IS_IOS = Platform.OS === 'ios';

function createFile(...uriSegments) {
  const file = new File(...uriSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

function listFileNames(directory = getDataDirectory()) {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry.name : listFileNames(entry)));
}

/** Makes `copy` succeed without content, as it does on Android when the source is a pipe. */
function mockPipeSource() {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => destination.create());
}

beforeEach(() => {
  getDataDirectory().create({ intermediates: true, overwrite: true });
  readDirectoryAsync.mockImplementation(async (uri) => listFileNames(new Directory(uri)));
});
afterEach(() => jest.restoreAllMocks());

test('a writer stores only the viewed bytes of each chunk, and its file appears at commitFile', async () => {
  const writer = await expoFileStore.openWriter('temporary/backup/file');
  await writer.writeChunk(BYTES.subarray(3));
  await writer.writeChunk(BYTES.subarray(0, 1));
  expect(await expoFileStore.getFileSize('temporary/backup/file')).toBeNull();
  await writer.commitFile();
  expect([...(await expoFileStore.readFile('temporary/backup/file'))]).toEqual([4, 5, 1]);
  expect(await expoFileStore.listFiles('temporary/backup')).toEqual(['temporary/backup/file']);
});

test('discardFile removes the partial file and can be repeated', async () => {
  const writer = await expoFileStore.openWriter('temporary/file');
  await writer.writeChunk(BYTES);
  await writer.discardFile();
  await writer.discardFile();
  expect(listFileNames()).toEqual([]);
});

test('moveFile creates the destination directory and replaces an existing file', async () => {
  for (const bytes of [Uint8Array.of(9), BYTES]) {
    await expoFileStore.writeFile('temporary/file', bytes);
    await expoFileStore.moveFile('temporary/file', 'attachments/moved');
  }
  expect(listFileNames()).toEqual(['moved']);
  expect(await expoFileStore.readFile('attachments/moved')).toEqual(BYTES);
});

test('deleting and listing accept a path that does not exist', async () => {
  await expoFileStore.deleteFile('attachments/missing');
  await expoFileStore.deleteDirectory('temporary');
  expect(await expoFileStore.listFiles('attachments')).toEqual([]);
});

test('resolveUri escapes every character that java.net.URI rejects', async () => {
  expect(await expoFileStore.resolveUri('temporary/scan [1]^{é}.pdf')).toBe(
    `${Paths.document.uri}evenkeel/temporary/scan%20%5B1%5D%5E%7B%C3%A9%7D.pdf`,
  );
});

describe.each([
  { operationName: 'writeFile', runWrite: () => expoFileStore.writeFile('attachments/file', BYTES) },
  {
    operationName: 'importFile',
    runWrite: () => expoFileStore.importFile(createFile(CONTENT_URI).uri, 'attachments/file'),
  },
])('a failed $operationName leaves no partial file', ({ runWrite }) => {
  test.each([
    { availableMegabytes: 128, isDiskFull: true },
    { availableMegabytes: 4096, isDiskFull: false },
  ])('and with $availableMegabytes MB reported free, isDiskFull is $isDiskFull', async (expected) => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(expected.availableMegabytes * 1024 ** 2);
    jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('Unable to move'));
    const error = await runWrite().catch((reason) => reason);
    expect(error).toBeInstanceOf(Error);
    expect(error instanceof DiskFullError).toBe(expected.isDiskFull);
    expect(listFileNames()).toEqual([]);
  });
});

test('importFile reads the stream of a provider that copy leaves empty', async () => {
  mockPipeSource();
  await expoFileStore.importFile(createFile(CONTENT_URI).uri, 'attachments/file');
  expect(await expoFileStore.readFile('attachments/file')).toEqual(BYTES);
});

test('importFile rejects when such a stream is too large for memory', async () => {
  mockPipeSource();
  createFile(CONTENT_URI).write(new Uint8Array(MAX_ATTACHMENT_BYTES + 1));
  await expect(expoFileStore.importFile(CONTENT_URI, 'attachments/file')).rejects.toThrow('copy wrote 0 bytes');
  expect(listFileNames()).toEqual([]);
});

test('openReader reads a content URI from a local copy, which closeFile deletes', async () => {
  const original = createFile(CONTENT_URI);
  const openSpy = jest.spyOn(File.prototype, 'open');
  const reader = await expoFileStore.openReader(CONTENT_URI);
  const chunks = [await reader.readChunk(3), await reader.readChunk(3), await reader.readChunk(3)];
  await reader.closeFile();

  expect(reader.byteCount).toBe(5);
  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2, 3], [4, 5], []]);
  expect(openSpy.mock.contexts.map((file) => file.uri)).toEqual([expect.stringMatching(/^file:/)]);
  expect(listFileNames()).toEqual([]);
  expect(original.exists).toBe(true);
});

test.each([
  { uri: `${Paths.cache.uri}ImagePicker/photo.jpg`, isDeleted: true },
  { uri: 'file:///private/mock/tmp/app.evenkeel-Inbox/order.pdf', isDeleted: IS_IOS },
  { uri: `${Paths.document.uri}evenkeel/attachments/photo.jpg`, isDeleted: false },
  { uri: 'file:///storage/emulated/0/DCIM/photo.jpg', isDeleted: false },
  { uri: CONTENT_URI, isDeleted: false },
])('releaseExternalFile of $uri deletes it: $isDeleted', async ({ uri, isDeleted }) => {
  const file = createFile(uri);
  await expoFileStore.releaseExternalFile(uri);
  expect(file.exists).toBe(!isDeleted);
});

test('clearLibraryCaches deletes the copies of every library and nothing else', async () => {
  const cacheCopies = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'].map((name) =>
    createFile(Paths.cache, name, 'copy'),
  );
  const temporaryCopies = ['app.evenkeel-Inbox', '.com.apple.Foundation.NSItemProvider.a1'].map((name) =>
    createFile(CONTAINER, 'tmp', name, 'copy'),
  );
  const otherFiles = [
    createFile(Paths.cache, 'ExponentAsset-font.ttf'),
    createFile(CONTAINER, 'tmp', 'WebKit', 'state'),
    createFile(getDataDirectory(), 'evenkeel.db'),
  ];

  await expoFileStore.clearLibraryCaches();

  const remainingFiles = [...cacheCopies, ...temporaryCopies, ...otherFiles].filter((file) => file.exists);
  expect(remainingFiles).toEqual(IS_IOS ? otherFiles : [...temporaryCopies, ...otherFiles]);
});
