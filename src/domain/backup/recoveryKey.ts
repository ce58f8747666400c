import { z } from 'zod';

import { BASE32_ALPHABET, encodeBase32, normalizeBase32 } from '../base32';

// 30 characters of 5 bits are 150 random bits.
const RANDOM_LENGTH = 30;
export const RECOVERY_KEY_LENGTH = RANDOM_LENGTH + 2;
export const RECOVERY_KEY_RANDOM_BYTES = Math.ceil((RANDOM_LENGTH * 5) / 8);

// The largest prime that fits two characters. It detects every single substitution and every transposition.
const CHECKSUM_MODULUS = 1021;

/** Appends the two characters that make the whole key, read as a base-32 number, a multiple of CHECKSUM_MODULUS. */
function appendChecksum(randomPart: string): string {
  const remainder = [...`${randomPart}00`].reduce(
    (value, character) => (value * 32 + BASE32_ALPHABET.indexOf(character)) % CHECKSUM_MODULUS,
    0,
  );
  const checksum = (CHECKSUM_MODULUS - remainder) % CHECKSUM_MODULUS;
  return randomPart + BASE32_ALPHABET.charAt(checksum >> 5) + BASE32_ALPHABET.charAt(checksum & 31);
}

/** Returns the canonical key: upper case, without separators. `randomBytes` has RECOVERY_KEY_RANDOM_BYTES bytes. */
export function encodeRecoveryKey(randomBytes: Uint8Array): string {
  return appendChecksum(encodeBase32(randomBytes).slice(0, RANDOM_LENGTH));
}

function findKeyError(key: string | null): string | null {
  if (key === null) return 'A recovery key has only the letters A to Z and digits. Remove any other character.';
  if (key === '') return 'Type your recovery key.';
  if (key.length !== RECOVERY_KEY_LENGTH)
    return `A recovery key has ${RECOVERY_KEY_LENGTH} letters and digits. You typed ${key.length}.`;
  if (appendChecksum(key.slice(0, RANDOM_LENGTH)) !== key)
    return 'This key has a typing mistake. Compare it with your copy, one group at a time.';
  return null;
}

/** Converts a key as it was typed to its canonical form. */
export const recoveryKeySchema = z.string().transform((typedKey, context) => {
  const key = normalizeBase32(typedKey);
  const message = findKeyError(key);
  if (message) context.addIssue({ code: 'custom', message });
  return key ?? z.NEVER;
});
