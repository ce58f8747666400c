import { DiskFullError } from '../../src/domain/errors';
import type { FileStore } from '../../src/platform/FileStore';

export class InMemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  /** Files outside the data directory, such as a picker's copies, by URI. */
  readonly externalFiles = new Map<string, Uint8Array>();
  dataDirectoryUri = 'memory://data/';
  isDiskFull = false;
  private externalFileCount = 0;

  addExternalFile(bytes: Uint8Array) {
    this.externalFileCount += 1;
    const uri = `memory://cache/${this.externalFileCount}`;
    this.externalFiles.set(uri, bytes);
    return uri;
  }

  readUri(uri: string) {
    const bytes = uri.startsWith(this.dataDirectoryUri)
      ? this.files.get(uri.slice(this.dataDirectoryUri.length))
      : this.externalFiles.get(uri);
    if (!bytes) throw new Error(`No file exists at URI ${uri}`);
    return bytes;
  }

  private storeBytes(path: string, bytes: Uint8Array) {
    if (this.isDiskFull) throw new DiskFullError(path);
    this.files.set(path, new Uint8Array(bytes));
  }

  async readFile(path: string) {
    return this.readUri(this.dataDirectoryUri + path);
  }

  async writeFile(path: string, bytes: Uint8Array) {
    this.storeBytes(path, bytes);
  }

  async importFile(sourceUri: string, path: string) {
    this.storeBytes(path, this.readUri(sourceUri));
  }

  async openReader(uri: string) {
    const bytes = this.readUri(uri);
    let offset = 0;
    return {
      byteCount: bytes.length,
      async readChunk(length: number) {
        const chunk = new Uint8Array(bytes.subarray(offset, offset + length));
        offset += chunk.length;
        return chunk;
      },
      closeFile: async () => undefined,
    };
  }

  async openWriter(path: string) {
    const chunks: Uint8Array[] = [];
    return {
      writeChunk: async (bytes: Uint8Array) => void chunks.push(new Uint8Array(bytes)),
      commitFile: async () => this.storeBytes(path, Buffer.concat(chunks)),
      discardFile: async () => void chunks.splice(0),
    };
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    this.files.set(destinationPath, this.readUri(this.dataDirectoryUri + sourcePath));
    this.files.delete(sourcePath);
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async deleteDirectory(directoryPath: string) {
    for (const path of this.files.keys()) if (path.startsWith(`${directoryPath}/`)) this.files.delete(path);
  }

  async listFiles(directoryPath: string) {
    return [...this.files.keys()].filter((path) => path.slice(0, path.lastIndexOf('/')) === directoryPath);
  }

  async getFileSize(path: string) {
    return this.files.get(path)?.length ?? null;
  }

  async getAvailableBytes() {
    return this.isDiskFull ? 0 : Number.MAX_SAFE_INTEGER;
  }

  async resolveUri(path: string) {
    return this.dataDirectoryUri + path;
  }

  async releaseExternalFile(uri: string) {
    this.externalFiles.delete(uri);
  }

  async clearLibraryCaches() {
    this.externalFiles.clear();
  }
}
