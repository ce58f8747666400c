import { z } from 'zod';

import type { ChainHead } from '../audit';
import { BASE32_ALPHABET, encodeBase32, groupBase32, normalizeBase32 } from '../base32';
import type { Difference } from './differences';

/** 90 bits of `chainDigest`. */
const DIGEST_LENGTH = 18;
/** Distinguishes a mistyped code from a changed history. */
const CHECKSUM_LENGTH = 2;
/** The largest prime below 2^10, so every substituted character and adjacent transposition changes the checksum. */
const CHECKSUM_MODULUS = 1021;

const CODE_PATTERN = new RegExp(`^0*(\\d{1,15})(.{${DIGEST_LENGTH}})(.{${CHECKSUM_LENGTH}})$`);
// A code that is copied from a report can include its label and surrounding punctuation.
const SURROUNDING_TEXT = /check\s*code|[:#,;()"'‘’“”]/gi;

function calculateChecksum(characters: string): string {
  const remainder = [...characters].reduce(
    (sum, character) => (sum * 32 + BASE32_ALPHABET.indexOf(character)) % CHECKSUM_MODULUS,
    1,
  );
  return BASE32_ALPHABET.charAt(remainder >> 5) + BASE32_ALPHABET.charAt(remainder & 31);
}

function joinCheckCode(sequence: number, shortDigest: string): string {
  return `${sequence}-${groupBase32(shortDigest + calculateChecksum(`${sequence}${shortDigest}`))}`;
}

/** Returns the decimal `sequence` and five base32 groups, separated by hyphens. The result is ASCII. */
export function formatCheckCode({ sequence, chainDigest }: ChainHead): string {
  const digestBytes = Uint8Array.from(chainDigest.match(/../g) ?? [], (hexPair) => parseInt(hexPair, 16));
  return joinCheckCode(sequence, encodeBase32(digestBytes).slice(0, DIGEST_LENGTH));
}

/** Parses a typed check code. The output's `text` is in the form that `formatCheckCode` returns. */
export const checkCodeSchema = z.string().transform((typedText, context) => {
  const rejectCode = (message: string): never => {
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  };
  const characters = normalizeBase32(typedText.replace(SURROUNDING_TEXT, ''));
  if (characters === null) return rejectCode('A check code has only the letters A to Z, digits and hyphens.');
  const [, sequence, shortDigest, checksum] = CODE_PATTERN.exec(characters) ?? [];
  if (!sequence || !shortDigest) return rejectCode('A check code is a number followed by five groups of four.');
  if (checksum !== calculateChecksum(sequence + shortDigest)) {
    return rejectCode('A character in this code is missing or mistyped. Compare it with the report.');
  }
  return { sequence: Number(sequence), text: joinCheckCode(Number(sequence), shortDigest) };
});

export type CheckCode = z.output<typeof checkCodeSchema>;

/** A blank `earlierCode` parses as null. */
export const recordCheckFormSchema = z.object({
  earlierCode: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(checkCodeSchema.nullable()),
});

/**
 * `unchanged`: the chain up to the code, and everything that it describes, is intact.
 * `recordsDiffer`: that part of the chain is intact, but a row or file that it describes is not.
 * `mismatch`: that part of the chain was altered, or the code belongs to another chain.
 * `notReached`: the chain ends before the code's sequence.
 */
export type CheckCodeStatus = 'unchanged' | 'recordsDiffer' | 'mismatch' | 'notReached';

/** `storedLink` is the stored event with the code's sequence, or null when there is none. */
export function evaluateCheckCode(
  code: CheckCode,
  { head, storedLink, differences }: { head: ChainHead; storedLink: ChainHead | null; differences: Difference[] },
): CheckCodeStatus {
  if (head.sequence < code.sequence) return 'notReached';
  const coveredDifferences = differences.filter(({ sequence }) => sequence !== null && sequence <= code.sequence);
  const isChainAltered = coveredDifferences.some(({ subject }) => subject === 'auditEvent');
  if (isChainAltered || !storedLink || formatCheckCode(storedLink) !== code.text) return 'mismatch';
  return coveredDifferences.length > 0 ? 'recordsDiffer' : 'unchanged';
}
