import fc from 'fast-check';

import { BASE32_ALPHABET, decodeBase32, encodeBase32, groupBase32 } from '../../src/domain/base32';
import { checkCodeSchema, formatCheckCode, recordCheckFormSchema } from '../../src/domain/recordCheck/checkCode';

const CODE = formatCheckCode({
  sequence: 1204,
  chainDigest: '00443214c74254b635cf84653a56d7c675be77df'.padEnd(64, '0'),
});

function getErrorMessage(typedText) {
  return checkCodeSchema.safeParse(typedText).error?.issues[0].message;
}

describe('base32', () => {
  test('encodeBase32 matches the RFC 4648 vector for "foobar" in the Crockford alphabet', () => {
    expect(encodeBase32(new TextEncoder().encode('foobar'))).toBe('CSQPYRK1E8');
  });

  test('decodeBase32 inverts encodeBase32 for grouped lowercase text', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 40 }), (bytes) => {
      expect(decodeBase32(groupBase32(encodeBase32(bytes)).toLowerCase())).toEqual(bytes);
    });
    fc.assert(property, { seed: 1 });
  });

  test('decodeBase32 returns null for a character outside the alphabet', () => {
    expect(decodeBase32('CSQP*RK1')).toBeNull();
  });
});

describe('check code', () => {
  test('holds the sequence, the first 90 bits of the digest and two checksum characters', () => {
    expect(CODE).toBe('1204-0123-4567-89AB-CDEF-GHD2');
  });

  test.each([
    ['as printed', CODE],
    ['in lowercase', CODE.toLowerCase()],
    ['without separators', CODE.replaceAll('-', '')],
    ['with spaces', ` ${CODE.replaceAll('-', '  ')} `],
    ['with en dashes and no-break spaces', CODE.replaceAll('-', '\u00a0–')],
    ['with line breaks and invisible characters', `\u202a${CODE.replaceAll('-', '\u00ad\n')}\u202c`],
    ['with O and l for 0 and 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
    ['with I for 1', CODE.replaceAll('1', 'I')],
    [
      'in full-width characters',
      CODE.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0)),
    ],
    ['with its label and a period', `Check code: ${CODE}.`],
  ])('is read when typed %s', (_, typedText) => {
    expect(checkCodeSchema.parse(typedText)).toEqual({ sequence: 1204, text: CODE });
  });

  test('is refused after any one substitution, transposition or omission', () => {
    const characters = CODE.replaceAll('-', '');
    const typedTexts = [...characters].flatMap((character, index) => {
      const [prefix, suffix] = [characters.slice(0, index), characters.slice(index + 1)];
      const substitutions = [...BASE32_ALPHABET, ''].map((replacement) => prefix + replacement + suffix);
      return [...substitutions, prefix + suffix.charAt(0) + character + suffix.slice(1)];
    });

    expect(new Set(typedTexts.filter((text) => !getErrorMessage(text)))).toEqual(new Set([characters]));
  });

  test.each([
    [CODE.slice(5), /a number followed by five groups/],
    [CODE.replace('A', 'Ж'), /only the letters A to Z/],
    [CODE.replace('A', 'K'), /missing or mistyped/],
    ['0'.repeat(100_000) + 'Z'.repeat(30), /a number followed by five groups/],
  ])('names the cause for invalid input %#', (typedText, expectedMessage) => {
    expect(getErrorMessage(typedText)).toMatch(expectedMessage);
  });

  test('is optional in the form', () => {
    expect(recordCheckFormSchema.parse({ earlierCode: '  ' })).toEqual({ earlierCode: null });
  });
});
