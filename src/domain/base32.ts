// Crockford's base32, for codes that people copy from paper.
export const BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

// Whitespace, hyphens, dashes, minus signs, and the invisible characters that copying from a document adds.
const SEPARATORS = /[\s\-_.\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2060-\u2069\u2212]/g;
const LOOK_ALIKES: Record<string, string> = { O: '0', I: '1', L: '1', U: 'V' };

function joinBits(values: number[], bitCount: number): string {
  return values.map((value) => value.toString(2).padStart(bitCount, '0')).join('');
}

/** Encodes 5 bits per character, most significant first. The last character is padded with zero bits. */
export function encodeBase32(bytes: Uint8Array): string {
  const groups = joinBits([...bytes], 8).match(/.{1,5}/g) ?? [];
  return groups.map((bits) => BASE32_ALPHABET[parseInt(bits.padEnd(5, '0'), 2)]).join('');
}

/** Inserts a hyphen after every `groupLength` characters. */
export function groupBase32(code: string, groupLength = 4): string {
  return code.replace(new RegExp(`.{${groupLength}}(?!$)`, 'g'), '$&-');
}

/**
 * Returns the canonical form of `typedText`, ignoring case, separators, full-width forms and look-alike letters.
 * Returns null when any other character is outside the alphabet.
 */
export function normalizeBase32(typedText: string): string | null {
  const characters = [...typedText.normalize('NFKC').toUpperCase().replace(SEPARATORS, '')].map(
    (character) => LOOK_ALIKES[character] ?? character,
  );
  return characters.every((character) => BASE32_ALPHABET.includes(character)) ? characters.join('') : null;
}

/** Decodes `typedText` as `normalizeBase32` reads it, and drops the padding bits. Returns null when it is invalid. */
export function decodeBase32(typedText: string): Uint8Array<ArrayBuffer> | null {
  const code = normalizeBase32(typedText);
  if (code === null) return null;
  const values = [...code].map((character) => BASE32_ALPHABET.indexOf(character));
  return Uint8Array.from(joinBits(values, 5).match(/.{8}/g) ?? [], (bits) => parseInt(bits, 2));
}
