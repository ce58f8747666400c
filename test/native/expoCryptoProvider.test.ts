import { createHash } from 'node:crypto';

import { expoCryptoProvider } from '../../src/platform/expo/expoCryptoProvider';
import { nodeCryptoProvider } from '../fakes/nodeCryptoProvider';

// Only the native modules are replaced, with the signatures of the Swift and Kotlin source. The library's JavaScript runs.
jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    getRandomValues: (array) => array.fill(0xa5),
    digest: (algorithm, output, data) => output.set(crypto.createHash(algorithm).update(data).digest()),
  };
});

jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const crypto = jest.requireActual('node:crypto');
  const { Platform } = jest.requireActual('react-native');
  return {
    EncryptionKey: class {
      static import = async (input, encoding) => Buffer.from(input, encoding);
    },
    SealedData: class {
      static fromParts = (iv, bytes, tagLength) => ({
        iv,
        ciphertext: bytes.slice(0, -tagLength),
        tag: bytes.slice(-tagLength),
      });
    },
    async encryptAsync(plaintext, key, { nonce, additionalData }) {
      const cipher = crypto.createCipheriv('aes-256-gcm', key, Buffer.from(nonce, 'base64'));
      cipher.setAAD(Buffer.from(additionalData, 'base64'));
      const bytes = [...cipher.update(plaintext), ...cipher.final()];
      return {
        ciphertext: async (options) => Uint8Array.of(...bytes, ...(options?.includeTag ? cipher.getAuthTag() : [])),
      };
    },
    async decryptAsync({ iv, ciphertext, tag }, key, { additionalData }) {
      const decipher = crypto.createDecipheriv('aes-256-gcm', key, iv);
      decipher.setAAD(Buffer.from(additionalData, 'base64')).setAuthTag(tag);
      // Cipher.getOutputSize is an upper bound, and Kotlin returns the whole buffer.
      const unusedOutput = new Uint8Array(Platform.OS === 'android' ? tag.length : 0);
      return Uint8Array.of(...decipher.update(ciphertext), ...decipher.final(), ...unusedOutput);
    },
  };
});

const HEX_KEY = '0123456789abcdef'.repeat(4);
const BYTES = Uint8Array.from({ length: 256 }, (_, index) => 255 - index);
const PARAMETERS = { nonce: BYTES.subarray(3, 15), additionalData: BYTES.subarray(20, 121) };

test.each([0, 100])(
  'a view of %d bytes is encrypted as node:crypto does, and decrypted to the same length',
  async (length) => {
    const plaintext = BYTES.subarray(7, 7 + length);
    const cipher = await expoCryptoProvider.createCipher(HEX_KEY);
    const expectedCiphertext = await (
      await nodeCryptoProvider.createCipher(HEX_KEY)
    ).encryptBytes(plaintext, PARAMETERS);

    const ciphertext = await cipher.encryptBytes(plaintext, PARAMETERS);
    expect([...ciphertext]).toEqual([...expectedCiphertext]);
    expect([...(await cipher.decryptBytes(ciphertext, PARAMETERS))]).toEqual([...plaintext]);
  },
);

test.each(['nonce', 'additionalData'])('decryptBytes rejects another %s', async (name) => {
  const cipher = await expoCryptoProvider.createCipher(HEX_KEY);
  const ciphertext = await cipher.encryptBytes(BYTES, PARAMETERS);
  await expect(cipher.decryptBytes(ciphertext, { ...PARAMETERS, [name]: new Uint8Array(12) })).rejects.toThrow(
    'authenticate',
  );
});

test('generateRandomBytes uses the native source in a development build', () => {
  expect([...expoCryptoProvider.generateRandomBytes(4)]).toEqual([0xa5, 0xa5, 0xa5, 0xa5]);
});

test('hashBytes returns the hexadecimal digest of a view', async () => {
  const view = BYTES.subarray(5, 50);
  expect(await expoCryptoProvider.hashBytes(view)).toBe(createHash('sha256').update(view).digest('hex'));
});
