// A byte stream as a sequence of AES-256-GCM chunks. See docs/backup-format.md.
import { BackupFileError } from '../../domain/backup/BackupFileError';
import { AES_GCM_TAG_BYTES, type AesGcmCipher, type AesGcmParameters } from '../../platform/CryptoProvider';
import type { FileReader, FileWriter } from '../../platform/FileStore';

/** The plaintext length of every chunk but the last, which is shorter and may be empty. */
const CHUNK_BYTES = 1024 * 1024;
const NONCE_BYTES = 12;
export const UINT32_BYTES = 4;

export function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(UINT32_BYTES);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

export function decodeUint32(bytes: Uint8Array): number {
  return new DataView(bytes.buffer, bytes.byteOffset, UINT32_BYTES).getUint32(0);
}

function buildChunkParameters(header: Uint8Array, chunkIndex: number, plaintextLength: number): AesGcmParameters {
  const indexBytes = encodeUint32(chunkIndex);
  const nonce = new Uint8Array(NONCE_BYTES);
  nonce.set(indexBytes, NONCE_BYTES - UINT32_BYTES);
  const isLast = plaintextLength < CHUNK_BYTES;
  return { nonce, additionalData: Uint8Array.of(...header, ...indexBytes, Number(isLast)) };
}

export type StreamWriter = {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Writes the last chunk. */
  endStream(): Promise<void>;
};

export function createStreamWriter(writer: FileWriter, cipher: AesGcmCipher, header: Uint8Array): StreamWriter {
  const buffer = new Uint8Array(CHUNK_BYTES);
  let bufferedLength = 0;
  let chunkIndex = 0;

  async function flushChunk(): Promise<void> {
    const parameters = buildChunkParameters(header, chunkIndex, bufferedLength);
    chunkIndex += 1;
    await writer.writeChunk(encodeUint32(bufferedLength));
    await writer.writeChunk(await cipher.encryptBytes(buffer.subarray(0, bufferedLength), parameters));
    bufferedLength = 0;
  }

  return {
    async writeBytes(bytes) {
      for (let offset = 0; offset < bytes.length;) {
        const slice = bytes.subarray(offset, offset + CHUNK_BYTES - bufferedLength);
        buffer.set(slice, bufferedLength);
        bufferedLength += slice.length;
        offset += slice.length;
        if (bufferedLength === CHUNK_BYTES) await flushChunk();
      }
    },
    endStream: flushChunk,
  };
}

/** Yields only authenticated bytes. */
export type StreamReader = {
  readBytes(length: number): Promise<Uint8Array>;
  /** Passes the next `length` bytes to `consumeSlice`, at most one chunk at a time. Without it they are skipped. */
  pipeBytes(length: number, consumeSlice?: (slice: Uint8Array, offset: number) => unknown): Promise<void>;
  /** Throws unless both the stream and the file end here. */
  assertEnd(): Promise<void>;
};

export function createStreamReader(reader: FileReader, cipher: AesGcmCipher, header: Uint8Array): StreamReader {
  let unreadBytes: Uint8Array = new Uint8Array();
  let chunkIndex = 0;
  let hasReadLastChunk = false;

  async function readFileBytes(length: number): Promise<Uint8Array> {
    const bytes = await reader.readChunk(length);
    if (bytes.length < length) throw new BackupFileError('truncated', `The file ends within chunk ${chunkIndex}`);
    return bytes;
  }

  async function decryptNextChunk(): Promise<void> {
    const length = decodeUint32(await readFileBytes(UINT32_BYTES));
    if (length > CHUNK_BYTES)
      throw new BackupFileError('altered', `The length of chunk ${chunkIndex} (${length}) exceeds ${CHUNK_BYTES}`);
    const ciphertext = await readFileBytes(length + AES_GCM_TAG_BYTES);
    try {
      unreadBytes = await cipher.decryptBytes(ciphertext, buildChunkParameters(header, chunkIndex, length));
    } catch (error) {
      throw new BackupFileError('altered', `Chunk ${chunkIndex} failed authentication`, error);
    }
    chunkIndex += 1;
    hasReadLastChunk = length < CHUNK_BYTES;
  }

  const pipeBytes: StreamReader['pipeBytes'] = async (length, consumeSlice) => {
    for (let offset = 0; offset < length;) {
      if (unreadBytes.length === 0) {
        if (hasReadLastChunk)
          throw new BackupFileError('invalidContent', `The stream ends after ${offset} of ${length} expected bytes`);
        await decryptNextChunk();
      }
      const slice = unreadBytes.subarray(0, length - offset);
      unreadBytes = unreadBytes.subarray(slice.length);
      await consumeSlice?.(slice, offset);
      offset += slice.length;
    }
  };

  return {
    pipeBytes,
    async readBytes(length) {
      const bytes = new Uint8Array(length);
      await pipeBytes(length, (slice, offset) => bytes.set(slice, offset));
      return bytes;
    },
    async assertEnd() {
      if (unreadBytes.length === 0 && !hasReadLastChunk) await decryptNextChunk();
      if (unreadBytes.length > 0) throw new BackupFileError('invalidContent', 'The stream continues after its end');
      if ((await reader.readChunk(1)).length > 0)
        throw new BackupFileError('altered', 'The file continues after its last chunk');
    },
  };
}
