import { throwIfCanceled, type TaskControl } from '../../domain/taskControl';
import type { PickedFile } from '../../platform/FilePicker';
import type { Services } from '../Services';
import { isMatchingKey } from './backupHeader';
import { openBackupSource, type BackupSource } from './backupSource';
import { getStoredRecoveryKey } from './recoveryKeys';

export type PickedBackup = { file: PickedFile; source: BackupSource; matchesStoredKey: boolean };

/** Never rejects: start-up deletes a picker's copy that remains. */
export async function closePickedBackup(
  { fileStore }: Services,
  { file, source }: { file: PickedFile; source?: BackupSource },
): Promise<void> {
  await source?.closeFile();
  await fileStore.releaseExternalFile(file.uri).catch(() => undefined);
}

/** Refuses a file that is not a backup before the user is asked for a key. Call `closePickedBackup` afterwards. */
export async function openPickedBackup(
  services: Services,
  file: PickedFile,
  control: TaskControl = {},
): Promise<PickedBackup> {
  let source: BackupSource | undefined;
  try {
    source = await openBackupSource(services, file.uri);
    // A typed key still works when the stored one cannot be read.
    const storedKey = await getStoredRecoveryKey(services).catch(() => null);
    const matchesStoredKey =
      storedKey !== null && (await isMatchingKey(services.cryptoProvider, source.header, storedKey));
    throwIfCanceled(control);
    return { file, source, matchesStoredKey };
  } catch (error) {
    await closePickedBackup(services, { file, source });
    throw error;
  }
}
