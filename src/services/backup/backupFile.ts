// Writes and reads a backup file as a sequence of named members. See docs/backup-format.md.
import type { z } from 'zod';

import { DATABASE_VERSION } from '../../db/migrateDatabase';
import {
  FILE_PROBLEMS_MEMBER,
  fileProblemsSchema,
  isFileMemberName,
  MANIFEST_MEMBER,
  manifestSchema,
  MAX_MEMBER_BYTES,
  TABLE_MEMBER_PREFIX,
  type BackupManifest,
  type FileProblem,
} from '../../domain/backup/backupContents';
import { BackupFileError } from '../../domain/backup/BackupFileError';
import type { FileWriter } from '../../platform/FileStore';
import type { Services } from '../Services';
import { createBackupHeader, createFileCipher } from './backupHeader';
import type { BackupSource } from './backupSource';
import type { PhaseReporter } from './createPhaseReporter';
import {
  createStreamReader,
  createStreamWriter,
  decodeUint32,
  encodeUint32,
  UINT32_BYTES,
  type StreamReader,
} from './encryptedStream';
import { writeFileInChunks } from './fileAccess';

export type WriteMember = (name: string, content: Uint8Array | string) => Promise<void>;

/** Encrypts the members that `writeMembers` writes into the file at `path`. On failure no file remains. */
export async function writeBackupFile<Result>(
  { cryptoProvider, fileStore }: Services,
  { path, recoveryKey }: { path: string; recoveryKey: string },
  writeMembers: (writeMember: WriteMember) => Promise<Result>,
): Promise<Result> {
  const header = await createBackupHeader(cryptoProvider, recoveryKey);
  const cipher = await createFileCipher(cryptoProvider, header, recoveryKey);
  const encoder = new TextEncoder();
  return writeFileInChunks(fileStore, path, async (writer) => {
    await writer.writeChunk(header.bytes);
    const stream = createStreamWriter(writer, cipher, header.bytes);
    const result = await writeMembers(async (name, content) => {
      const nameBytes = encoder.encode(name);
      const contentBytes = typeof content === 'string' ? encoder.encode(content) : content;
      await stream.writeBytes(Uint8Array.of(nameBytes.length, ...nameBytes, ...encodeUint32(contentBytes.length)));
      await stream.writeBytes(contentBytes);
    });
    await stream.endStream();
    return result;
  });
}

type MemberHeader = { name: string; byteCount: number };

async function readMemberHeader(stream: StreamReader, isAllowedName: (name: string) => boolean): Promise<MemberHeader> {
  const [nameLength = 0] = await stream.readBytes(1);
  const name = String.fromCharCode(...(await stream.readBytes(nameLength)));
  if (!isAllowedName(name)) throw new BackupFileError('invalidMemberName', `Unexpected member ${JSON.stringify(name)}`);
  const byteCount = decodeUint32(await stream.readBytes(UINT32_BYTES));
  if (byteCount > MAX_MEMBER_BYTES)
    throw new BackupFileError('oversizedMember', `byteCount (${byteCount}) of ${name} exceeds ${MAX_MEMBER_BYTES}`);
  return { name, byteCount };
}

async function readJsonContent<Schema extends z.ZodType>(
  stream: StreamReader,
  member: MemberHeader,
  schema: Schema,
): Promise<z.output<Schema>> {
  const bytes = await stream.readBytes(member.byteCount);
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw new BackupFileError('invalidContent', `${member.name} does not match its schema`, error);
  }
}

async function readManifest(stream: StreamReader): Promise<BackupManifest> {
  const member = await readMemberHeader(stream, (name) => name === MANIFEST_MEMBER);
  const manifest = await readJsonContent(stream, member, manifestSchema);
  if (manifest.databaseVersion <= DATABASE_VERSION) return manifest;
  throw new BackupFileError(
    'newerFormat',
    `databaseVersion (${manifest.databaseVersion}) exceeds DATABASE_VERSION (${DATABASE_VERSION})`,
  );
}

export type BackupSummary = { manifest: BackupManifest; fileProblems: FileProblem[] };

type ReadOptions = {
  source: BackupSource;
  recoveryKey: string;
  reportFraction: PhaseReporter;
  /** Receives each table batch and attachment file, and must call `pipeContent` once. Omit it to verify only. */
  extractMember?(name: string, pipeContent: (writer: FileWriter) => Promise<void>): Promise<void>;
};

/** Reads and authenticates all of `source`. Throws BackupFileError when it must be refused. */
export async function readBackupFile({ cryptoProvider }: Services, options: ReadOptions): Promise<BackupSummary> {
  const { source, recoveryKey, reportFraction, extractMember } = options;
  const cipher = await createFileCipher(cryptoProvider, source.header, recoveryKey);
  const stream = createStreamReader(source, cipher, source.header.bytes);
  const manifest = await readManifest(stream);
  const tableMemberNames = new Set(manifest.tables.map((table) => TABLE_MEMBER_PREFIX + table.name));
  const readNames = new Set<string>();
  const isAllowedName = (name: string): boolean =>
    name === FILE_PROBLEMS_MEMBER || tableMemberNames.has(name) || (isFileMemberName(name) && !readNames.has(name));

  let readByteCount = 0;
  let member = await readMemberHeader(stream, isAllowedName);
  while (member.name !== FILE_PROBLEMS_MEMBER) {
    const { name, byteCount } = member;
    if (extractMember)
      await extractMember(name, (writer) => stream.pipeBytes(byteCount, (slice) => writer.writeChunk(slice)));
    else await stream.pipeBytes(byteCount);
    readNames.add(name);
    readByteCount += byteCount;
    reportFraction(readByteCount / source.byteCount);
    member = await readMemberHeader(stream, isAllowedName);
  }
  const fileProblems = await readJsonContent(stream, member, fileProblemsSchema);
  await stream.assertEnd();
  return { manifest, fileProblems };
}
