import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoProvider } from '../CryptoProvider';

export const expoCryptoProvider: CryptoProvider = {
  generateUuid: () => randomUUID(),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  async hashBytes(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
