// The unencrypted first line of a backup file, and the key derived from it. See docs/backup-format.md.
import { BackupFileError } from '../../domain/backup/BackupFileError';
import { encodeBase32 } from '../../domain/base32';
import type { AesGcmCipher, CryptoProvider } from '../../platform/CryptoProvider';
import type { FileReader } from '../../platform/FileStore';

const SIGNATURE = 'EVENKEEL-BACKUP';
const FORMAT_VERSION = '0001';
const SALT_BYTES = 20;
const HEADER_BYTES = 96;
const HEADER_PATTERN = /^\S+ (\d{4}) (\w{32}) (\w{32}) /;

type HeaderFields = { version: string; salt: string; keyCheck: string };

export type BackupHeader = HeaderFields & { bytes: Uint8Array };

/** The checksum distinguishes a damaged header from a wrong key or a newer version. */
async function formatHeader(
  cryptoProvider: CryptoProvider,
  { version, salt, keyCheck }: HeaderFields,
): Promise<string> {
  const fields = `${SIGNATURE} ${version} ${salt} ${keyCheck}`;
  return `${fields} ${(await cryptoProvider.hashText(fields)).slice(0, 8)}\n`;
}

async function deriveKeyCheck(cryptoProvider: CryptoProvider, salt: string, recoveryKey: string): Promise<string> {
  return (await cryptoProvider.hashText(`evenkeel-key-check ${salt} ${recoveryKey}`)).slice(0, 32);
}

export async function createBackupHeader(cryptoProvider: CryptoProvider, recoveryKey: string): Promise<BackupHeader> {
  const salt = encodeBase32(cryptoProvider.generateRandomBytes(SALT_BYTES));
  const fields = { version: FORMAT_VERSION, salt, keyCheck: await deriveKeyCheck(cryptoProvider, salt, recoveryKey) };
  return { ...fields, bytes: new TextEncoder().encode(await formatHeader(cryptoProvider, fields)) };
}

export async function readBackupHeader(cryptoProvider: CryptoProvider, reader: FileReader): Promise<BackupHeader> {
  const bytes = await reader.readChunk(HEADER_BYTES);
  const text = String.fromCharCode(...bytes);
  if (!SIGNATURE.startsWith(text.slice(0, SIGNATURE.length)))
    throw new BackupFileError('notBackup', `The file does not start with ${SIGNATURE}`);
  if (bytes.length < HEADER_BYTES)
    throw new BackupFileError('truncated', `The header has ${bytes.length} of ${HEADER_BYTES} bytes`);
  const [, version = '', salt = '', keyCheck = ''] = HEADER_PATTERN.exec(text) ?? [];
  if (text !== (await formatHeader(cryptoProvider, { version, salt, keyCheck })))
    throw new BackupFileError('altered', 'The header does not match its checksum');
  if (version !== FORMAT_VERSION)
    throw new BackupFileError('newerFormat', `version (${version}) is not FORMAT_VERSION (${FORMAT_VERSION})`);
  return { version, salt, keyCheck, bytes };
}

export async function isMatchingKey(
  cryptoProvider: CryptoProvider,
  header: BackupHeader,
  recoveryKey: string,
): Promise<boolean> {
  return (await deriveKeyCheck(cryptoProvider, header.salt, recoveryKey)) === header.keyCheck;
}

export async function assertMatchingKey(
  cryptoProvider: CryptoProvider,
  header: BackupHeader,
  recoveryKey: string,
): Promise<void> {
  if (!(await isMatchingKey(cryptoProvider, header, recoveryKey)))
    throw new BackupFileError('wrongKey', 'recoveryKey does not match the keyCheck of the header');
}

/** One hash is a sufficient key derivation, because `recoveryKey` is random and not a password. */
export async function createFileCipher(
  cryptoProvider: CryptoProvider,
  header: BackupHeader,
  recoveryKey: string,
): Promise<AesGcmCipher> {
  await assertMatchingKey(cryptoProvider, header, recoveryKey);
  return cryptoProvider.createCipher(await cryptoProvider.hashText(`evenkeel-file-key ${header.salt} ${recoveryKey}`));
}
