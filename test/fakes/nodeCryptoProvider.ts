import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

import { AES_GCM_TAG_BYTES, type AesGcmCipher, type CryptoProvider } from '../../src/platform/CryptoProvider';

async function hashContent(content: string | Uint8Array) {
  return createHash('sha256').update(content).digest('hex');
}

async function createCipher(hexKey: string): Promise<AesGcmCipher> {
  const key = Buffer.from(hexKey, 'hex');
  return {
    async encryptBytes(plaintext, { nonce, additionalData }) {
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    async decryptBytes(ciphertext, { nonce, additionalData }) {
      const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: AES_GCM_TAG_BYTES });
      decipher.setAAD(additionalData).setAuthTag(ciphertext.subarray(-AES_GCM_TAG_BYTES));
      const plaintext = decipher.update(ciphertext.subarray(0, -AES_GCM_TAG_BYTES));
      decipher.final();
      return plaintext;
    },
  };
}

export const nodeCryptoProvider: CryptoProvider = {
  generateUuid: () => randomUUID(),
  generateRandomBytes: (byteCount) => randomBytes(byteCount),
  hashText: hashContent,
  hashBytes: hashContent,
  createCipher,
};
