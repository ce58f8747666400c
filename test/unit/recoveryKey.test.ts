import fc from 'fast-check';

import { encodeRecoveryKey, RECOVERY_KEY_RANDOM_BYTES, recoveryKeySchema } from '../../src/domain/backup/recoveryKey';
import { BASE32_ALPHABET, groupBase32 } from '../../src/domain/base32';

const keyArbitrary = fc
  .uint8Array({ minLength: RECOVERY_KEY_RANDOM_BYTES, maxLength: RECOVERY_KEY_RANDOM_BYTES })
  .map(encodeRecoveryKey);

function checkKeys(numRuns: number, checkKey: (key: string) => void) {
  fc.assert(fc.property(keyArbitrary, checkKey), { seed: 7, numRuns });
}

function replaceCharacter(key: string, index: number, character: string) {
  return key.slice(0, index) + character + key.slice(index + 1);
}

test('a key has 32 characters and, as a base-32 number, is a multiple of 1021', () => {
  checkKeys(100, (key) => {
    expect(key).toHaveLength(32);
    const value = [...key].reduce((total, character) => total * 32n + BigInt(BASE32_ALPHABET.indexOf(character)), 0n);
    expect(Number(value % 1021n)).toBe(0);
  });
});

test('recoveryKeySchema ignores case, spaces, hyphens and look-alike characters', () => {
  checkKeys(100, (key) => {
    const typedKeys = [
      groupBase32(key).toLowerCase(),
      ` ${groupBase32(key).replace(/-/g, ' – ')}\n`,
      key.replace(/0/g, 'O').replace(/1/g, 'l'),
      key.replace(/1/g, 'I').replace(/V/g, 'u'),
    ];
    for (const typedKey of typedKeys) expect(recoveryKeySchema.parse(typedKey)).toBe(key);
  });
});

test('the checksum detects every single substitution and every transposition', () => {
  checkKeys(5, (key) => {
    const mistypedKeys = [...key].flatMap((character, index) => [
      ...[...BASE32_ALPHABET].map((other) => replaceCharacter(key, index, other)),
      ...[...key].map((other, otherIndex) =>
        replaceCharacter(replaceCharacter(key, index, other), otherIndex, character),
      ),
    ]);
    expect(
      mistypedKeys.filter((typedKey) => typedKey !== key && recoveryKeySchema.safeParse(typedKey).success),
    ).toEqual([]);
  });
});

test.each([
  [' ', /^Type your recovery key/],
  ['ABCD-EFGH', /32 letters and digits\. You typed 8\./],
  ['0'.repeat(33), /You typed 33/],
  [`${'0'.repeat(31)}!`, /only the letters A to Z and digits/],
  [`${'0'.repeat(31)}1`, /typing mistake/],
])('recoveryKeySchema names the cause for %j', (typedKey, expectedMessage) => {
  expect(recoveryKeySchema.safeParse(typedKey).error.issues[0].message).toMatch(expectedMessage);
});
