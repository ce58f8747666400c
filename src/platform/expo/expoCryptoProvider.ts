import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import { AES_GCM_TAG_BYTES, type AesGcmCipher, type CryptoProvider } from '../CryptoProvider';

async function createCipher(hexKey: string): Promise<AesGcmCipher> {
  const key = await AESEncryptionKey.import(hexKey, 'hex');
  return {
    async encryptBytes(plaintext, { nonce, additionalData }) {
      const sealedData = await aesEncryptAsync(plaintext, key, { nonce: { bytes: nonce }, additionalData });
      return sealedData.ciphertext({ includeTag: true });
    },
    async decryptBytes(ciphertext, { nonce, additionalData }) {
      const sealedData = AESSealedData.fromParts(nonce, ciphertext, AES_GCM_TAG_BYTES);
      const output = await aesDecryptAsync(sealedData, key, { additionalData });
      // Android returns its whole output buffer, whose size, Cipher.getOutputSize, may exceed the plaintext length.
      return output.subarray(0, ciphertext.length - AES_GCM_TAG_BYTES);
    },
  };
}

export const expoCryptoProvider: CryptoProvider = {
  generateUuid: () => randomUUID(),
  // getRandomBytes is not used because it falls back to Math.random in development builds.
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  async hashBytes(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  createCipher,
};
