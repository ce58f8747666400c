import { collapseWhitespace } from '../text';

const DECIMAL_DIGIT = /\p{Nd}/u;

// Unicode encodes each script's digits as a contiguous run from 0 to 9.
function convertDigitToAscii(digit: string): string {
  const codePoint = digit.codePointAt(0) as number;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/**
 * Converts digits, separators, dashes and spaces to ASCII and removes invisible characters. U+066B, which is always
 * a decimal separator, is kept. So are superscripts and fractions, which NFKC would merge into the adjacent digits.
 */
export function normalizeNumberText(text: string): string {
  return collapseWhitespace(
    text
      .replace(/[‘’ʼ`´′٬]/g, "'")
      .replace(/\P{No}+/gu, (run) => run.normalize('NFKC'))
      .replace(/\p{Cf}/gu, '')
      .replace(/(?!\d)\p{Nd}/gu, convertDigitToAscii)
      .replace(/[،、]/g, ',')
      .replace(/。/g, '.')
      .replace(/[‐‒–—−]/g, '-'),
  );
}

/** Parses a typed non-negative integer, with an optional percent sign. Returns NaN for any other text. */
export function parseWholeNumber(text: string): number {
  return Number(/^[%٪]? ?(\d+) ?[%٪]?$/.exec(normalizeNumberText(text))?.[1]);
}

type Separators = { group: string; decimal: '.' | ',' };

const separatorsByLocale = new Map<string, Separators>();

/** Returns the separators that `locale` uses with ASCII digits. */
export function getLocaleSeparators(locale: string): Separators {
  let separators = separatorsByLocale.get(locale);
  if (!separators) {
    const sample = new Intl.NumberFormat(locale).format(1234567.5).replace(/٬/g, ',');
    const marks: string[] = normalizeNumberText(sample).match(/\D/g) ?? [];
    separators = { group: marks.at(-2) ?? '', decimal: marks.at(-1) === ',' ? ',' : '.' };
    separatorsByLocale.set(locale, separators);
  }
  return separators;
}
