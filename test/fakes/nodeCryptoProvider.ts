import { createHash, randomUUID } from 'node:crypto';

import type { CryptoProvider } from '../../src/platform/CryptoProvider';

async function hashContent(content: string | Uint8Array) {
  return createHash('sha256').update(content).digest('hex');
}

export const nodeCryptoProvider: CryptoProvider = {
  generateUuid: () => randomUUID(),
  hashText: hashContent,
  hashBytes: hashContent,
};
