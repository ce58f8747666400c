/** Emptied at start-up. Relative to the data directory. */
export const TEMPORARY_DIRECTORY = 'temporary';

export type FileReader = {
  byteCount: number;
  /** Returns the next `length` bytes, or fewer at the end of the file. */
  readChunk(length: number): Promise<Uint8Array>;
  closeFile(): Promise<void>;
};

export type FileWriter = {
  writeChunk(bytes: Uint8Array): Promise<void>;
  /** Makes the file visible at its path. */
  commitFile(): Promise<void>;
  /** Removes the partial file. Safe to call after a failed `writeChunk` or `commitFile`. */
  discardFile(): Promise<void>;
};

/**
 * App-private files. Every `path` is relative to the data directory, whose absolute location can change.
 * Writes create parent directories, never expose a partial file, and throw DiskFullError when storage is exhausted.
 * Replacing a file is not atomic: the old one is deleted before the new one appears.
 */
export type FileStore = {
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies the file at `sourceUri`, which comes from another adapter or from `resolveUri`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** `uri` comes from another adapter or from `resolveUri`. A content URI is copied until `closeFile`. */
  openReader(uri: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Recursive. Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Returns the paths of the files in `directoryPath`, which must have no subdirectory. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Returns null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  getAvailableBytes(): Promise<number>;
  /** Returns a URI that image views and other adapters can load. Valid for this process only. */
  resolveUri(path: string): Promise<string>;
  /** Deletes `uri` if it is a temporary copy that a library made. Never deletes the user's original. */
  releaseExternalFile(uri: string): Promise<void>;
  /** Deletes the copies that the pickers, the image manipulator and the PDF renderer leave behind. */
  clearLibraryCaches(): Promise<void>;
};
