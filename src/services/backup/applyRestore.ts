import { applyMigrations, DATABASE_VERSION, dropAllTables } from '../../db/migrateDatabase';
import {
  insertRowBatch,
  selectReferencedFiles,
  selectTableDescriptions,
  type ReferencedFile,
} from '../../db/queries/backupQueries';
import { selectSettings, upsertSettings } from '../../db/queries/settingsQueries';
import type { Transaction } from '../../db/Repository';
import { ATTACHMENTS_DIRECTORY, listAttachmentPaths } from '../../domain/attachments';
import { isFileMemberName, TABLE_MEMBER_PREFIX } from '../../domain/backup/backupContents';
import { BackupFileError } from '../../domain/backup/BackupFileError';
import { throwIfCanceled, type TaskControl } from '../../domain/taskControl';
import { deleteOrphanFiles } from '../attachments/attachmentFiles';
import type { Services } from '../Services';
import { convertToLastBackup } from './backupStatus';
import { createPhaseReporter, type PhaseReporter } from './createPhaseReporter';
import { getActiveRecoveryKey, storeRecoveryKey } from './recoveryKeys';
import { discardRestore, type StagedRestore } from './stageRestore';

// Drivers report the SQLite result code only in the message.
const INVALID_ROWS_PATTERN = /malformed JSON|constraint failed|datatype mismatch/;

/** Recreates the tables at the backup's database version, fills them, and migrates them to the current version. */
async function replaceTables(
  { fileStore }: Services,
  transaction: Transaction,
  { manifest, members }: StagedRestore,
  reportFraction: PhaseReporter,
): Promise<void> {
  await dropAllTables(transaction.connection);
  await applyMigrations(transaction.connection, 0, manifest.databaseVersion);

  // Identifiers come from the new tables. Those of the manifest are only compared with them.
  const batches = (await selectTableDescriptions(transaction)).flatMap((table) =>
    members.filter(({ name }) => name === TABLE_MEMBER_PREFIX + table.name).map((member) => ({ ...member, table })),
  );
  for (const [index, { table, stagedPath }] of batches.entries()) {
    reportFraction(index / batches.length);
    const rowsJson = new TextDecoder().decode(await fileStore.readFile(stagedPath));
    await insertRowBatch(transaction, table, rowsJson).catch((error: unknown) => {
      if (!INVALID_ROWS_PATTERN.test(String(error))) throw error;
      throw new BackupFileError('invalidContent', `Table ${table.name} rejected a batch of rows`, error);
    });
  }
  if (JSON.stringify(await selectTableDescriptions(transaction)) !== JSON.stringify(manifest.tables))
    throw new BackupFileError('invalidContent', 'The restored tables, columns or row counts differ from the manifest');

  await applyMigrations(transaction.connection, manifest.databaseVersion, DATABASE_VERSION);
}

/** A row whose path was damaged before the backup is restored as it is, provided that the path leads to no file. */
async function isSafePath({ fileStore }: Services, path: string): Promise<boolean> {
  return isFileMemberName(path) || (!path.includes('..') && (await fileStore.getFileSize(path)) === null);
}

/** Throws unless the backup accounts for every path in `restoredFiles`, and none belongs to another existing file. */
async function assertRestorableFiles(
  services: Services,
  { members, fileProblems }: StagedRestore,
  restoredFiles: ReferencedFile[],
  existingFiles: ReferencedFile[],
): Promise<void> {
  const listedPaths = new Set([...members.map(({ name }) => name), ...fileProblems.map(({ path }) => path)]);
  const existingHashes = new Map(existingFiles.map((file) => [file.fileUri, file.sha256]));
  for (const file of restoredFiles) {
    for (const path of listAttachmentPaths(file)) {
      if (!listedPaths.has(path) || !(await isSafePath(services, path)))
        throw new BackupFileError('invalidContent', `A row refers to ${path}, which is not a file of the backup`);
      if (existingHashes.has(path) && (path !== file.fileUri || existingHashes.get(path) !== file.sha256))
        throw new BackupFileError('conflictingFile', `${path} is in use by an attachment with another sha256`);
    }
  }
}

/** Adds the files that are absent and replaces those that are damaged. An intact file is never touched. */
async function installFiles(
  { fileStore, cryptoProvider }: Services,
  { members, fileProblems }: StagedRestore,
  restoredFiles: ReferencedFile[],
  reportFraction: PhaseReporter,
): Promise<void> {
  const stagedPaths = new Map(members.map(({ name, stagedPath }) => [name, stagedPath]));
  const damagedPaths = new Set(fileProblems.map(({ path }) => path));
  const hashFile = async (path: string): Promise<string> => cryptoProvider.hashBytes(await fileStore.readFile(path));

  for (const [index, file] of restoredFiles.entries()) {
    reportFraction(index / restoredFiles.length);
    for (const path of listAttachmentPaths(file)) {
      const stagedPath = stagedPaths.get(path);
      if (!stagedPath) continue;
      if ((await fileStore.getFileSize(path)) !== null) {
        if (damagedPaths.has(path)) continue;
        // No row holds the hash of a thumbnail.
        const expectedHash = path === file.fileUri ? file.sha256 : await hashFile(stagedPath);
        if ((await hashFile(path).catch(() => null)) === expectedHash) continue;
      }
      await fileStore.moveFile(stagedPath, path);
    }
  }
}

/**
 * Replaces all data with `staged` in one transaction, and discards the staging directory in any case. Files are added
 * before the commit and deleted after it, so an interruption leaves either the old or the new state complete.
 */
export async function applyRestore(
  services: Services,
  staged: StagedRestore,
  control: TaskControl = {},
): Promise<void> {
  const { repository, fileStore, authenticator } = services;
  let activeKey: string | null;
  try {
    activeKey = await getActiveRecoveryKey(services);
    const canLock = await authenticator.isEnrolled();
    await repository.runTransaction(async (transaction) => {
      const existingFiles = await selectReferencedFiles(transaction);
      const existingSettings = await selectSettings(transaction);
      await replaceTables(services, transaction, staged, createPhaseReporter(control, 'Restoring records…', 0, 0.5));

      const restoredSettings = await selectSettings(transaction);
      // A restore never turns this phone's lock off, and turns it on only where it can be opened.
      const lockEnabled = existingSettings.lockEnabled || (restoredSettings.lockEnabled && canLock);
      if (lockEnabled !== restoredSettings.lockEnabled) await upsertSettings(transaction, { lockEnabled });
      await upsertSettings(transaction, { lastBackup: convertToLastBackup(staged.manifest) });

      const restoredFiles = await selectReferencedFiles(transaction);
      await assertRestorableFiles(services, staged, restoredFiles, existingFiles);
      await installFiles(
        services,
        staged,
        restoredFiles,
        createPhaseReporter(control, 'Restoring attachments…', 0.5, 1),
      );
      throwIfCanceled(control);
      transaction.changedTopics.add('reset');
    });
  } catch (error) {
    const addedPaths = staged.members.map(({ name }) => name).filter(isFileMemberName);
    await Promise.allSettled([deleteOrphanFiles(services, addedPaths), discardRestore(services, staged)]);
    throw error;
  }

  // The restore has succeeded whatever happens here. Start-up deletes leftover files, and a backup asks for a key.
  await Promise.allSettled([
    // An active key stays, since it may be the only copy of the key to this phone's earlier backups.
    activeKey === null && storeRecoveryKey(services, staged.recoveryKey),
    discardRestore(services, staged),
    fileStore.listFiles(ATTACHMENTS_DIRECTORY).then((paths) => deleteOrphanFiles(services, paths)),
    // Overwrites the replaced rows in the database file, and returns the space of the write-ahead log.
    repository.runQuery(({ connection }) => connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)')),
  ]);
}
