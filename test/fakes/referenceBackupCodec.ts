// docs/backup-format.md, implemented with node:crypto and no code of the app.
import { createCipheriv, createDecipheriv, createHash } from 'node:crypto';

export const HEADER_BYTES = 96;
export const CHUNK_BYTES = 1_048_576;

export type Member = { name: string; content: Buffer; declaredLength?: number };

function hashText(text: string) {
  return createHash('sha256').update(text).digest();
}

function encodeInteger(value: number, byteCount: number) {
  return Buffer.from(value.toString(16).padStart(byteCount * 2, '0'), 'hex');
}

function deriveChunkInputs(header: Buffer, key: string, index: number, length: number) {
  const salt = header.toString('ascii').split(' ')[2];
  return {
    fileKey: hashText(`evenkeel-file-key ${salt} ${key}`),
    nonce: encodeInteger(index, 12),
    additionalData: Buffer.concat([header, encodeInteger(index, 4), Buffer.of(length < CHUNK_BYTES ? 1 : 0)]),
  };
}

export function encodeHeader(key: string, salt: string, version = '0001') {
  const keyCheck = hashText(`evenkeel-key-check ${salt} ${key}`).toString('hex').slice(0, 32);
  const fields = `EVENKEEL-BACKUP ${version} ${salt} ${keyCheck}`;
  return Buffer.from(`${fields} ${hashText(fields).toString('hex').slice(0, 8)}\n`);
}

/** Returns each chunk with its length and tag. */
export function splitChunks(file: Buffer) {
  const chunks: Buffer[] = [];
  for (let offset = HEADER_BYTES; offset < file.length; offset += chunks.at(-1).length)
    chunks.push(file.subarray(offset, offset + 4 + file.readUInt32BE(offset) + 16));
  return chunks;
}

export function decodeBackup(file: Buffer, key: string) {
  const header = file.subarray(0, HEADER_BYTES);
  const plaintext = Buffer.concat(
    splitChunks(file).flatMap((chunk, index) => {
      const { fileKey, nonce, additionalData } = deriveChunkInputs(header, key, index, chunk.readUInt32BE());
      const decipher = createDecipheriv('aes-256-gcm', fileKey, nonce);
      decipher.setAAD(additionalData).setAuthTag(chunk.subarray(-16));
      return [decipher.update(chunk.subarray(4, -16)), decipher.final()];
    }),
  );
  const members: Member[] = [];
  for (let offset = 0; offset < plaintext.length;) {
    const nameEnd = offset + 1 + plaintext[offset];
    const name = plaintext.toString('ascii', offset + 1, nameEnd);
    offset = nameEnd + 4 + plaintext.readUInt32BE(nameEnd);
    members.push({ name, content: plaintext.subarray(nameEnd + 4, offset) });
  }
  return members;
}

/** Applies no limits, so it can produce files that the app must refuse. */
export function encodeBackup(members: Member[], key: string, version?: string) {
  const header = encodeHeader(key, 'A'.repeat(32), version);
  const plaintext = Buffer.concat(
    members.flatMap(({ name, content, declaredLength = content.length }) => [
      encodeInteger(name.length, 1),
      Buffer.from(name, 'latin1'),
      encodeInteger(declaredLength, 4),
      content,
    ]),
  );
  const parts = [header];
  for (let index = 0; index * CHUNK_BYTES <= plaintext.length; index += 1) {
    const chunk = plaintext.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    const { fileKey, nonce, additionalData } = deriveChunkInputs(header, key, index, chunk.length);
    const cipher = createCipheriv('aes-256-gcm', fileKey, nonce).setAAD(additionalData);
    parts.push(encodeInteger(chunk.length, 4), cipher.update(chunk), cipher.final(), cipher.getAuthTag());
  }
  return Buffer.concat(parts);
}
