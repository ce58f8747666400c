import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { MAX_ATTACHMENT_BYTES } from '../../domain/attachments';
import { DiskFullError } from '../../domain/errors';
import { TEMPORARY_DIRECTORY, type FileReader, type FileStore, type FileWriter } from '../FileStore';
import { getDataDirectory, getDataFile } from './dataDirectory';
import { isLibraryCopy, listLibraryCopyLocations } from './libraryCopies';

// Paths.availableDiskSpace includes blocks that the system reserves, so writes fail before it reaches zero.
const RESERVED_BYTES = 256 * 1024 * 1024;

let documentCopyCount = 0;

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

/**
 * Android's `copy` transfers the size that the file descriptor reports. For a document provider that writes to a
 * pipe that is 0, and the copy succeeds with no content. `bytes` reads the stream, but into memory.
 */
async function copyFile(source: File, destination: File): Promise<void> {
  await source.copy(destination, { overwrite: true });
  if (destination.size > 0) return;
  if (source.size > MAX_ATTACHMENT_BYTES) throw new Error(`copy wrote 0 bytes of source.size (${source.size})`);
  const bytes = await source.bytes();
  if (bytes.length > 0) destination.write(bytes);
}

async function importFile(sourceUri: string, path: string): Promise<void> {
  const source = new File(sourceUri);
  await runWriteStep(path, source.size, async () => {
    createParentDirectory(path);
    await copyFile(source, getPartialFile(path));
    await commitPartialFile(path);
  });
}

async function copyDocument(uri: string): Promise<File> {
  documentCopyCount += 1;
  const path = `${TEMPORARY_DIRECTORY}/document-${documentCopyCount}`;
  await importFile(uri, path);
  return getDataFile(path);
}

async function openReader(uri: string): Promise<FileReader> {
  // A handle on a content URI does not retain its ParcelFileDescriptor, whose finalizer can close it mid-read.
  const copy = uri.startsWith('content:') ? await copyDocument(uri) : null;
  const file = copy ?? new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async readChunk(length) {
      await yieldToEventLoop();
      return handle.readBytes(length);
    },
    async closeFile() {
      handle.close();
      if (copy) deleteIfExists(copy);
    },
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
  importFile,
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
    // Directory.list creates a native object for each entry on the JavaScript thread, which is slow for thousands.
    return (await readDirectoryAsync(directory.uri)).map((name) => `${directoryPath}/${name}`);
  },
  async getFileSize(path) {
    const file = getDataFile(path);
    return file.exists ? file.size : null;
  },
  getAvailableBytes: async () => Paths.availableDiskSpace,
  resolveUri: async (path) => getDataFile(path).uri,
  async releaseExternalFile(uri) {
    const file = new File(uri);
    if (isLibraryCopy(file)) deleteIfExists(file);
  },
  async clearLibraryCaches() {
    for (const entry of listLibraryCopyLocations()) deleteIfExists(entry);
  },
};
