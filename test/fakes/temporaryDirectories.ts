import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const createdDirectories: string[] = [];

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'evenkeel-test-'));
  createdDirectories.push(directory);
  return directory;
}

export function deleteTemporaryDirectories() {
  for (const directory of createdDirectories.splice(0)) rmSync(directory, { recursive: true, force: true });
}

/** Returns absolute paths. */
export function listFilesRecursively(directory: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}
