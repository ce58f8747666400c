import { selectChainHead } from '../../db/queries/auditQueries';
import { selectAuditEvent, selectDatabaseBytes, selectRecordCounts } from '../../db/queries/backupQueries';
import { selectDrafts } from '../../db/queries/draftQueries';
import type { DatabaseHandle } from '../../db/Repository';
import type { BackupManifest } from '../../domain/backup/backupContents';
import { recoveryKeySchema } from '../../domain/backup/recoveryKey';
import type { ExistingData } from '../../domain/backup/restoreSummary';
import { compareInstants } from '../../domain/dates';
import { throwIfCanceled, type TaskControl } from '../../domain/taskControl';
import { parseInput } from '../../domain/validation';
import { TEMPORARY_DIRECTORY } from '../../platform/FileStore';
import type { Services } from '../Services';
import { readBackupFile, type BackupSummary } from './backupFile';
import type { BackupSource } from './backupSource';
import { createPhaseReporter } from './createPhaseReporter';
import { assertAvailableSpace, writeFileInChunks } from './fileAccess';
import { getActiveRecoveryKey } from './recoveryKeys';

/** A verified and decrypted backup. Pass it to `applyRestore` or `discardRestore`. */
export type StagedRestore = BackupSummary & {
  recoveryKey: string;
  /** True when this phone's backups use another key, which the restore keeps. */
  keepsOtherKey: boolean;
  stagingDirectory: string;
  /** In file order. */
  members: { name: string; stagedPath: string }[];
  existingData: ExistingData;
};

async function describeExistingData(
  handle: DatabaseHandle,
  { chainHead, createdAt }: BackupManifest,
): Promise<ExistingData> {
  const { sequence } = await selectChainHead(handle);
  const sharesHistory = (await selectAuditEvent(handle, chainHead.sequence))?.chainDigest === chainHead.chainDigest;
  const drafts = await selectDrafts(handle);
  return {
    recordCounts: await selectRecordCounts(handle),
    draftCount: drafts.filter((draft) => !sharesHistory || compareInstants(draft.updatedAt, createdAt) >= 0).length,
    changeCount: sequence,
    newerChangeCount: sharesHistory ? sequence - chainHead.sequence : null,
  };
}

/** A failure is ignored, since start-up empties the temporary directory. */
export function discardRestore(
  { fileStore }: Services,
  { stagingDirectory }: Pick<StagedRestore, 'stagingDirectory'>,
): Promise<void> {
  return fileStore.deleteDirectory(stagingDirectory).catch(() => undefined);
}

/** Verifies all of `source` into a staging directory. It changes no existing data. The caller closes `source`. */
export async function stageRestore(
  services: Services,
  { source, typedKey }: { source: BackupSource; typedKey: string },
  control: TaskControl = {},
): Promise<StagedRestore> {
  const { repository, fileStore, cryptoProvider } = services;
  const recoveryKey = parseInput(recoveryKeySchema, typedKey);
  // Dropping the tables writes every existing page to the write-ahead log.
  await assertAvailableSpace(fileStore, source.byteCount + (await repository.runQuery(selectDatabaseBytes)));

  const stagingDirectory = `${TEMPORARY_DIRECTORY}/restore-${cryptoProvider.generateUuid()}`;
  const members: StagedRestore['members'] = [];
  try {
    const summary = await readBackupFile(services, {
      source,
      recoveryKey,
      reportFraction: createPhaseReporter(control, 'Checking the backup…', 0, 1),
      async extractMember(name, pipeContent) {
        // Numbered, so that no name from the file becomes part of a staging path.
        const stagedPath = `${stagingDirectory}/${members.length}`;
        await writeFileInChunks(fileStore, stagedPath, pipeContent);
        members.push({ name, stagedPath });
      },
    });
    const existingData = await repository.runQuery((handle) => describeExistingData(handle, summary.manifest));
    const activeKey = await getActiveRecoveryKey(services);
    const keepsOtherKey = activeKey !== null && activeKey !== recoveryKey;
    throwIfCanceled(control);
    return { ...summary, recoveryKey, keepsOtherKey, stagingDirectory, members, existingData };
  } catch (error) {
    await discardRestore(services, { stagingDirectory });
    throw error;
  }
}
