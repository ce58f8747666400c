import { selectChainHead } from '../../db/queries/auditQueries';
import { selectAuditEvent } from '../../db/queries/backupQueries';
import { selectSettings } from '../../db/queries/settingsQueries';
import type { BackupManifest } from '../../domain/backup/backupContents';
import type { BackupStatus } from '../../domain/backup/backupStatus';
import type { Settings } from '../../domain/settings';
import { updateSettings } from '../profile';
import type { Services } from '../Services';

export function convertToLastBackup({ createdAt, chainHead }: BackupManifest): Settings['lastBackup'] {
  return { createdAt, auditSequence: chainHead.sequence };
}

/** Records that the user has stored the backup with `manifest` outside the app. */
export function recordBackup(services: Services, manifest: BackupManifest): Promise<void> {
  return updateSettings(services, { lastBackup: convertToLastBackup(manifest) });
}

/** Reads the settings and two audit events by primary key, whatever the number of records. */
export function getBackupStatus({ repository }: Services): Promise<BackupStatus> {
  return repository.runQuery(async (handle) => {
    const { lastBackup } = await selectSettings(handle);
    const backupSequence = lastBackup?.auditSequence ?? 0;
    return {
      lastBackupAt: lastBackup?.createdAt ?? null,
      pendingChangeCount: (await selectChainHead(handle)).sequence - backupSequence,
      oldestPendingChangeAt: (await selectAuditEvent(handle, backupSequence + 1))?.recordedAt ?? null,
    };
  });
}
