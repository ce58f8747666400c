import { Platform } from 'react-native';

import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { DiskFullError } from '../../domain/errors';
import type { FileReader, FileStore, FileWriter } from '../FileStore';
import { getDataDirectory, getDataFile } from './dataDirectory';

const LIBRARY_CACHE_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

// The operating system refuses writes before the reported free space reaches zero.
const RESERVED_BYTES = 16 * 1024 * 1024;

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// expo-file-system has no disk-full error code. Call this before deleting the partial file, which frees space.
function classifyWriteError(error: unknown, path: string, byteCount: number): unknown {
  return Paths.availableDiskSpace < byteCount + RESERVED_BYTES ? new DiskFullError(path, error) : error;
}

// FileHandle calls are synchronous, so each chunk is followed by a macrotask in which the UI can respond.
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function getPartialFile(path: string): File {
  return getDataFile(`${path}.partial`);
}

function createParentDirectory(path: string): void {
  getDataFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Runs one step of writing the partial file of `path`, and deletes that file if the step fails. */
async function runWriteStep<Result>(
  path: string,
  byteCount: number,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    const classifiedError = classifyWriteError(error, path, byteCount);
    deleteIfExists(getPartialFile(path));
    throw classifiedError;
  }
}

function commitPartialFile(path: string): Promise<void> {
  return getPartialFile(path).move(getDataFile(path), { overwrite: true });
}

async function openWriter(path: string): Promise<FileWriter> {
  const handle = await runWriteStep(path, 0, () => {
    const partialFile = getPartialFile(path);
    partialFile.create({ intermediates: true, overwrite: true });
    return partialFile.open(FileMode.WriteOnly);
  });
  let isOpen = true;
  function closeHandle(): void {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  }
  return {
    async writeChunk(bytes) {
      await runWriteStep(path, bytes.length, () => handle.writeBytes(bytes));
      await yieldToEventLoop();
    },
    commitFile: () =>
      runWriteStep(path, 0, () => {
        closeHandle();
        return commitPartialFile(path);
      }),
    async discardFile() {
      closeHandle();
      deleteIfExists(getPartialFile(path));
    },
  };
}

async function openReader(uri: string): Promise<FileReader> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async readChunk(length) {
      await yieldToEventLoop();
      return handle.readBytes(length);
    },
    closeFile: async () => handle.close(),
  };
}

export const expoFileStore: FileStore = {
  readFile: (path) => getDataFile(path).bytes(),
  async writeFile(path, bytes) {
    const writer = await openWriter(path);
    try {
      await writer.writeChunk(bytes);
      await writer.commitFile();
    } catch (error) {
      await writer.discardFile();
      throw error;
    }
  },
  async importFile(sourceUri, path) {
    const source = new File(sourceUri);
    await runWriteStep(path, source.size, async () => {
      createParentDirectory(path);
      await source.copy(getPartialFile(path), { overwrite: true });
      await commitPartialFile(path);
    });
  },
  openReader,
  openWriter,
  async moveFile(sourcePath, destinationPath) {
    createParentDirectory(destinationPath);
    await getDataFile(sourcePath).move(getDataFile(destinationPath), { overwrite: true });
  },
  deleteFile: async (path) => deleteIfExists(getDataFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(getDataDirectory(), path)),
  async listFiles(directoryPath) {
    const directory = new Directory(getDataDirectory(), directoryPath);
    if (!directory.exists) return [];
    return directory.list().flatMap((entry) => (entry instanceof File ? `${directoryPath}/${entry.name}` : []));
  },
  async getFileSize(path) {
    const file = getDataFile(path);
    return file.exists ? file.size : null;
  },
  getAvailableBytes: async () => Paths.availableDiskSpace,
  resolveUri: async (path) => getDataFile(path).uri,
  async releaseExternalFile(uri) {
    // iOS pickers always return a copy. On Android, a URI outside the cache directory is the user's original.
    if (Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },
  async clearLibraryCaches() {
    for (const name of LIBRARY_CACHE_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
