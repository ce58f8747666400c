import { UserError } from '../../domain/errors';
import { formatByteCount } from '../../domain/text';
import type { FileStore, FileWriter } from '../../platform/FileStore';

// Covers the error of the size estimates, and leaves room to save an entry afterwards.
const SPACE_MARGIN_BYTES = 20 * 1024 * 1024;

/** Commits the file at `path` when `writeContent` resolves, and discards it otherwise. */
export async function writeFileInChunks<Result>(
  fileStore: FileStore,
  path: string,
  writeContent: (writer: FileWriter) => Promise<Result>,
): Promise<Result> {
  const writer = await fileStore.openWriter(path);
  try {
    const result = await writeContent(writer);
    await writer.commitFile();
    return result;
  } catch (error) {
    await writer.discardFile().catch(() => undefined);
    throw error;
  }
}

export async function assertAvailableSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const availableBytes = await fileStore.getAvailableBytes();
  const missingBytes = requiredBytes + SPACE_MARGIN_BYTES - availableBytes;
  if (missingBytes <= 0) return;
  throw new UserError(`availableBytes (${availableBytes}) is too little for requiredBytes (${requiredBytes})`, {
    userMessage: `There isn’t enough space on this phone. Free up about ${formatByteCount(missingBytes)} and try again.`,
  });
}
