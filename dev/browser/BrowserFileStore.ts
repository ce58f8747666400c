import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { DiskFullError } from '../../src/domain/errors';
import type { FileReader, FileStore, FileWriter } from '../../src/platform/FileStore';
import { deviceConditions } from './deviceConditions';

async function fetchBlob(objectUrl: string): Promise<Blob> {
  return (await fetch(objectUrl)).blob();
}

/** Keeps files as Blobs in IndexedDB, so they persist across a reload. */
export class BrowserFileStore implements FileStore {
  private readonly blobStore = createStore('evenkeel-dev-files', 'files');
  private readonly objectUrlsByPath = new Map<string, string>();

  async readBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, this.blobStore);
    if (!blob) throw new Error(`No file exists at path ${path}`);
    return blob;
  }

  private async writeBlob(path: string, blob: Blob): Promise<void> {
    if (deviceConditions.getState().isDiskFull) throw new DiskFullError(path);
    await set(path, blob, this.blobStore);
    this.objectUrlsByPath.delete(path);
  }

  private async deletePaths(paths: string[]): Promise<void> {
    await delMany(paths, this.blobStore);
    for (const path of paths) this.objectUrlsByPath.delete(path);
  }

  listAllPaths(): Promise<string[]> {
    return keys<string>(this.blobStore);
  }

  async deleteAllFiles(): Promise<void> {
    await this.deletePaths(await this.listAllPaths());
  }

  async readFile(path: string): Promise<Uint8Array> {
    return new Uint8Array(await (await this.readBlob(path)).arrayBuffer());
  }

  writeFile(path: string, bytes: Uint8Array): Promise<void> {
    return this.writeBlob(path, new Blob([bytes as BlobPart]));
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    await this.writeFile(path, new Uint8Array(await (await fetch(sourceUri)).arrayBuffer()));
  }

  async openReader(uri: string): Promise<FileReader> {
    const blob = await fetchBlob(uri);
    let offset = 0;
    return {
      byteCount: blob.size,
      async readChunk(length) {
        const chunk = blob.slice(offset, offset + length);
        offset += chunk.size;
        return new Uint8Array(await chunk.arrayBuffer());
      },
      closeFile: async () => undefined,
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    const chunks: Blob[] = [];
    return {
      writeChunk: async (bytes) => void chunks.push(new Blob([bytes as BlobPart])),
      commitFile: () => this.writeBlob(path, new Blob(chunks)),
      discardFile: async () => void chunks.splice(0),
    };
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeBlob(destinationPath, await this.readBlob(sourcePath));
    await this.deleteFile(sourcePath);
  }

  deleteFile(path: string): Promise<void> {
    return this.deletePaths([path]);
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    await this.deletePaths((await this.listAllPaths()).filter((path) => path.startsWith(`${directoryPath}/`)));
  }

  async listFiles(directoryPath: string): Promise<string[]> {
    return (await this.listAllPaths()).filter((path) => path.slice(0, path.lastIndexOf('/')) === directoryPath);
  }

  async getFileSize(path: string): Promise<number | null> {
    return (await get<Blob>(path, this.blobStore))?.size ?? null;
  }

  async getAvailableBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return deviceConditions.getState().isDiskFull ? 0 : quota - usage;
  }

  async resolveUri(path: string): Promise<string> {
    const objectUrl = this.objectUrlsByPath.get(path) ?? URL.createObjectURL(await this.readBlob(path));
    this.objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  }

  async releaseExternalFile(uri: string): Promise<void> {
    URL.revokeObjectURL(uri);
  }

  // In a browser, libraries return object URLs, which do not outlive the page.
  async clearLibraryCaches(): Promise<void> {}
}
