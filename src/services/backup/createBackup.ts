import { readDatabaseVersion } from '../../db/migrateDatabase';
import { selectChainHead } from '../../db/queries/auditQueries';
import {
  selectDatabaseBytes,
  selectRecordCounts,
  selectReferencedFiles,
  selectRowBatch,
  selectTableDescriptions,
  type ReferencedFile,
} from '../../db/queries/backupQueries';
import type { DatabaseHandle } from '../../db/Repository';
import {
  FILE_PROBLEMS_MEMBER,
  isFileMemberName,
  MANIFEST_MEMBER,
  MAX_MEMBER_BYTES,
  TABLE_MEMBER_PREFIX,
  type BackupManifest,
  type FileProblem,
} from '../../domain/backup/backupContents';
import { BackupFileError } from '../../domain/backup/BackupFileError';
import { recoveryKeySchema } from '../../domain/backup/recoveryKey';
import { UserError } from '../../domain/errors';
import { throwIfCanceled, type TaskControl } from '../../domain/taskControl';
import { parseInput } from '../../domain/validation';
import { getCurrentInstant } from '../../platform/Clock';
import { TEMPORARY_DIRECTORY, type FileStore } from '../../platform/FileStore';
import type { SharedFile } from '../../platform/ShareSheet';
import type { Services } from '../Services';
import { readBackupFile, writeBackupFile, type BackupSummary, type WriteMember } from './backupFile';
import { openBackupSource } from './backupSource';
import { createPhaseReporter, type PhaseReporter } from './createPhaseReporter';
import { assertAvailableSpace } from './fileAccess';

const BACKUP_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;
const ESTIMATED_THUMBNAIL_BYTES = 32 * 1024;

export type CreatedBackup = BackupSummary & { file: SharedFile; byteCount: number; outputDirectory: string };

/** A failure is ignored, since the next backup or start-up deletes the file too. */
export function discardBackup(
  { fileStore }: Services,
  { outputDirectory }: Pick<CreatedBackup, 'outputDirectory'>,
): Promise<void> {
  return fileStore.deleteDirectory(outputDirectory).catch(() => undefined);
}

async function estimateBackupBytes(handle: DatabaseHandle): Promise<number> {
  return (await selectReferencedFiles(handle)).reduce(
    (total, file) => total + file.bytes + (file.thumbnailUri ? ESTIMATED_THUMBNAIL_BYTES : 0),
    await selectDatabaseBytes(handle),
  );
}

/** Writes the manifest and every table, and returns the files to which those rows refer. */
async function writeSnapshot(
  handle: DatabaseHandle,
  createdAt: BackupManifest['createdAt'],
  writeMember: WriteMember,
  reportFraction: PhaseReporter,
): Promise<ReferencedFile[]> {
  const manifest: BackupManifest = {
    createdAt,
    databaseVersion: await readDatabaseVersion(handle.connection),
    chainHead: await selectChainHead(handle),
    recordCounts: await selectRecordCounts(handle),
    tables: await selectTableDescriptions(handle),
  };
  await writeMember(MANIFEST_MEMBER, JSON.stringify(manifest));

  const totalRowCount = manifest.tables.reduce((total, table) => total + table.rowCount, 0);
  let writtenRowCount = 0;
  for (const table of manifest.tables.filter(({ rowCount }) => rowCount > 0)) {
    let batch = await selectRowBatch(handle, table);
    while (batch) {
      await writeMember(TABLE_MEMBER_PREFIX + table.name, batch.rowsJson);
      writtenRowCount += batch.rowCount;
      reportFraction(writtenRowCount / totalRowCount);
      batch = await selectRowBatch(handle, table, batch.lastRowId);
    }
  }
  if (writtenRowCount !== totalRowCount)
    throw new Error(`writtenRowCount (${writtenRowCount}) must equal totalRowCount (${totalRowCount})`);
  return selectReferencedFiles(handle);
}

/** Returns null when `path` is damaged, or the file is absent, unreadable or too large to be an attachment. */
async function readOptionalFile(fileStore: FileStore, path: string): Promise<Uint8Array | null> {
  if (!isFileMemberName(path)) return null;
  try {
    const byteCount = await fileStore.getFileSize(path);
    return byteCount !== null && byteCount <= MAX_MEMBER_BYTES ? await fileStore.readFile(path) : null;
  } catch {
    return null;
  }
}

/** A file that is not intact is reported in the result, so that it cannot prevent the backup of everything else. */
async function writeFiles(
  { fileStore, cryptoProvider }: Services,
  files: ReferencedFile[],
  writeMember: WriteMember,
  reportFraction: PhaseReporter,
): Promise<FileProblem[]> {
  const problems: FileProblem[] = [];
  for (const [index, { fileUri, thumbnailUri, fileName, sha256 }] of files.entries()) {
    reportFraction(index / files.length);
    const original = await readOptionalFile(fileStore, fileUri);
    if (!original) problems.push({ path: fileUri, fileName, kind: 'missing' });
    else if ((await cryptoProvider.hashBytes(original)) !== sha256)
      problems.push({ path: fileUri, fileName, kind: 'damaged' });
    if (original) await writeMember(fileUri, original);

    if (!thumbnailUri) continue;
    const thumbnail = await readOptionalFile(fileStore, thumbnailUri);
    if (thumbnail) await writeMember(thumbnailUri, thumbnail);
    else problems.push({ path: thumbnailUri, fileName, kind: 'thumbnailMissing' });
  }
  return problems;
}

/**
 * Writes an encrypted backup to the temporary directory and verifies it by reading it back. It becomes `lastBackup`
 * only through `recordBackup`, once the user has stored it elsewhere.
 */
export async function createBackup(
  services: Services,
  typedKey: string,
  control: TaskControl = {},
): Promise<CreatedBackup> {
  const { repository, fileStore, cryptoProvider, clock } = services;
  const recoveryKey = parseInput(recoveryKeySchema, typedKey);
  await fileStore.deleteDirectory(BACKUP_DIRECTORY);
  await assertAvailableSpace(fileStore, await repository.runQuery(estimateBackupBytes));

  const createdAt = getCurrentInstant(clock);
  // A directory of its own keeps the clean-up of a canceled backup away from the one that follows it.
  const outputDirectory = `${BACKUP_DIRECTORY}/${cryptoProvider.generateUuid()}`;
  const timestamp = createdAt.slice(0, 19).replace('T', '-').replace(/:/g, '');
  const path = `${outputDirectory}/Backup-${timestamp}.evenkeel`;
  try {
    await writeBackupFile(services, { path, recoveryKey }, async (writeMember) => {
      // One operation excludes every write, so all tables come from one snapshot. Attachment files never change.
      const files = await repository.runQuery((handle) =>
        writeSnapshot(handle, createdAt, writeMember, createPhaseReporter(control, 'Encrypting records…', 0, 0.15)),
      );
      const reportFraction = createPhaseReporter(control, 'Encrypting attachments…', 0.15, 0.7);
      await writeMember(
        FILE_PROBLEMS_MEMBER,
        JSON.stringify(await writeFiles(services, files, writeMember, reportFraction)),
      );
    });
    const source = await openBackupSource(services, await fileStore.resolveUri(path));
    const summary = await readBackupFile(services, {
      source,
      recoveryKey,
      reportFraction: createPhaseReporter(control, 'Checking the backup…', 0.7, 1),
    }).finally(source.closeFile);
    throwIfCanceled(control);
    return {
      ...summary,
      file: { path, mime: 'application/octet-stream' },
      byteCount: source.byteCount,
      outputDirectory,
    };
  } catch (error) {
    await discardBackup(services, { outputDirectory });
    if (!(error instanceof BackupFileError)) throw error;
    throw new UserError(`The new backup failed verification: ${error.message}`, {
      userMessage:
        'The new backup didn’t pass its check, so it was thrown away. Your records are fine. Please try again.',
      cause: error,
    });
  }
}
