// The functions that the benchmark calls in the page, as `window.evenkeelDev.benchmarkApi`.
import { applyRestore } from '../src/services/backup/applyRestore';
import { openBackupSource } from '../src/services/backup/backupSource';
import { stageRestore } from '../src/services/backup/stageRestore';
import type { Services } from '../src/services/Services';

export { selectRecords } from '../src/db/queries/recordQueries';
export { getDashboard } from '../src/services/dashboard';
export { listDrafts } from '../src/services/drafts';
export { listLogEntries } from '../src/services/log';
export { getProfile } from '../src/services/profile';
export { getRecordDetail, saveRecord } from '../src/services/records';
export { openServices } from '../src/services/startup';
export { useExportStore } from '../src/stores/exportStore';

/** Replaces all data with the backup at `uri`, as the Restore screen does. */
export async function restoreBackup(services: Services, uri: string, typedKey: string): Promise<void> {
  const source = await openBackupSource(services, uri);
  await applyRestore(services, await stageRestore(services, { source, typedKey }).finally(source.closeFile));
}
