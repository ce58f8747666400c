import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { DiskFullError } from '../../src/domain/errors';
import type { FileReader, FileStore, FileWriter } from '../../src/platform/FileStore';

function createParentDirectory(absolutePath: string): void {
  fs.mkdirSync(dirname(absolutePath), { recursive: true });
}

/** Returns a plain Uint8Array, as on a phone, without copying the Buffer. */
function readBytes(absolutePath: string): Uint8Array {
  const { buffer, byteOffset, length } = fs.readFileSync(absolutePath);
  return new Uint8Array(buffer, byteOffset, length);
}

/** A FileStore over real files. `rootDirectory` receives `data` and `cache`, like an app's container. */
export class NodeFileStore implements FileStore {
  readonly dataDirectory: string;
  readonly cacheDirectory: string;

  constructor(rootDirectory: string) {
    this.dataDirectory = join(rootDirectory, 'data');
    this.cacheDirectory = join(rootDirectory, 'cache');
    fs.mkdirSync(this.dataDirectory, { recursive: true });
  }

  /** Stores `bytes` as a picker's copy and returns its URI. */
  addExternalFile(bytes: Uint8Array): string {
    const absolutePath = join(this.cacheDirectory, randomUUID());
    createParentDirectory(absolutePath);
    fs.writeFileSync(absolutePath, bytes);
    return pathToFileURL(absolutePath).href;
  }

  readUri(uri: string): Uint8Array {
    return readBytes(fileURLToPath(uri));
  }

  private resolvePath(path: string): string {
    return join(this.dataDirectory, path);
  }

  /** Runs one step of writing the partial file of `path`, and deletes that file if the step fails. */
  private runWriteStep<Result>(path: string, step: (partialPath: string) => Result): Result {
    const partialPath = this.resolvePath(`${path}.partial`);
    try {
      return step(partialPath);
    } catch (error) {
      fs.rmSync(partialPath, { force: true });
      throw (error as NodeJS.ErrnoException).code === 'ENOSPC' ? new DiskFullError(path, error) : error;
    }
  }

  async readFile(path: string): Promise<Uint8Array> {
    return readBytes(this.resolvePath(path));
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.runWriteStep(path, (partialPath) => {
      createParentDirectory(partialPath);
      fs.writeFileSync(partialPath, bytes);
      fs.renameSync(partialPath, this.resolvePath(path));
    });
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    this.runWriteStep(path, (partialPath) => {
      createParentDirectory(partialPath);
      fs.copyFileSync(fileURLToPath(sourceUri), partialPath);
      fs.renameSync(partialPath, this.resolvePath(path));
    });
  }

  async openReader(uri: string): Promise<FileReader> {
    const descriptor = fs.openSync(fileURLToPath(uri), 'r');
    const byteCount = fs.fstatSync(descriptor).size;
    let offset = 0;
    return {
      byteCount,
      async readChunk(length) {
        const chunk = new Uint8Array(Math.min(length, byteCount - offset));
        offset += fs.readSync(descriptor, chunk, 0, chunk.length, offset);
        return chunk;
      },
      closeFile: async () => fs.closeSync(descriptor),
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    const descriptor = this.runWriteStep(path, (partialPath) => {
      createParentDirectory(partialPath);
      return fs.openSync(partialPath, 'w');
    });
    let isOpen = true;
    function closeDescriptor(): void {
      if (isOpen) fs.closeSync(descriptor);
      isOpen = false;
    }
    return {
      writeChunk: async (bytes) => this.runWriteStep(path, () => fs.writeFileSync(descriptor, bytes)),
      commitFile: async () =>
        this.runWriteStep(path, (partialPath) => {
          closeDescriptor();
          fs.renameSync(partialPath, this.resolvePath(path));
        }),
      discardFile: async () =>
        this.runWriteStep(path, (partialPath) => {
          closeDescriptor();
          fs.rmSync(partialPath, { force: true });
        }),
    };
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    createParentDirectory(this.resolvePath(destinationPath));
    fs.renameSync(this.resolvePath(sourcePath), this.resolvePath(destinationPath));
  }

  async deleteFile(path: string): Promise<void> {
    fs.rmSync(this.resolvePath(path), { force: true });
  }

  async deleteDirectory(path: string): Promise<void> {
    fs.rmSync(this.resolvePath(path), { force: true, recursive: true });
  }

  async listFiles(directoryPath: string): Promise<string[]> {
    if (!fs.existsSync(this.resolvePath(directoryPath))) return [];
    return fs
      .readdirSync(this.resolvePath(directoryPath), { withFileTypes: true })
      .flatMap((entry) => (entry.isFile() ? `${directoryPath}/${entry.name}` : []));
  }

  async getFileSize(path: string): Promise<number | null> {
    return fs.statSync(this.resolvePath(path), { throwIfNoEntry: false })?.size ?? null;
  }

  async getAvailableBytes(): Promise<number> {
    const { bavail, bsize } = fs.statfsSync(this.dataDirectory);
    return bavail * bsize;
  }

  async resolveUri(path: string): Promise<string> {
    return pathToFileURL(this.resolvePath(path)).href;
  }

  async releaseExternalFile(uri: string): Promise<void> {
    const absolutePath = fileURLToPath(uri);
    if (absolutePath.startsWith(this.cacheDirectory + sep)) fs.rmSync(absolutePath, { force: true });
  }

  async clearLibraryCaches(): Promise<void> {
    fs.rmSync(this.cacheDirectory, { force: true, recursive: true });
  }
}
