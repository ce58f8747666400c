import { BackupFileError } from '../../domain/backup/BackupFileError';
import { UserError } from '../../domain/errors';
import type { FileReader } from '../../platform/FileStore';
import type { Services } from '../Services';
import { readBackupHeader, type BackupHeader } from './backupHeader';

/**
 * An open backup file whose header is valid. It stays open while the user types the key, because on Android opening
 * a picked file copies it. Its content can be read once. `closeFile` never rejects.
 */
export type BackupSource = FileReader & { header: BackupHeader };

function throwReadError(cause: unknown): never {
  throw cause instanceof UserError ? cause : new BackupFileError('unreadable', 'The file could not be read', cause);
}

export async function openBackupSource({ fileStore, cryptoProvider }: Services, uri: string): Promise<BackupSource> {
  const fileReader = await fileStore.openReader(uri).catch(throwReadError);
  const reader: FileReader = {
    byteCount: fileReader.byteCount,
    readChunk: (length) => fileReader.readChunk(length).catch(throwReadError),
    closeFile: () => fileReader.closeFile().catch(() => undefined),
  };
  try {
    return { ...reader, header: await readBackupHeader(cryptoProvider, reader) };
  } catch (error) {
    await reader.closeFile();
    throw error;
  }
}
