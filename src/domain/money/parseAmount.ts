import { UserError } from '../errors';
import { formatDecimalAmount, getCurrencyDigits } from './currency';
import { isCurrencySymbol, isSymbolOfCurrency } from './currencySymbols';
import { getLocaleSeparators, normalizeNumberText } from './numberText';

const MAX_MAJOR_UNITS = 999_999_999;
const MAX_TEXT_LENGTH = 100;

export const AMOUNT_MESSAGES = {
  empty: 'Enter an amount.',
  notPositive: 'Enter an amount above zero.',
  tooLarge: 'That is above the limit of 999,999,999.',
};

// Captures prefix, number and suffix. A dot after a letter or slash ends an abbreviation, as in "Rs.500" or "S/.50".
const AMOUNT_PARTS = /^((?:[\p{L}/]\.|[^\d.,٫])*)([.,٫]?\d(?:[\d.,٫' ]*\d)?[.,٫]?)(\D*)$/u;
// The dash that stands for "no minor units" in "12,-", "12.--", "12:-" and "500/-".
const WHOLE_AMOUNT_DASH = /(\d) ?(?:([.,])|[:/])--?(?!\d)/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(\D)\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPED_DIGITS = /^[1-9]\d?(\D)(?:\d{2}\1)+\d{3}$/;

function createAmountError(reason: string, userMessage: string): UserError {
  return new UserError(`text is not a valid amount: ${reason}`, { userMessage, fieldName: 'amountMinor' });
}

export function isWithinAmountLimit({ amountMinor, currency }: { amountMinor: number; currency: string }): boolean {
  return amountMinor <= MAX_MAJOR_UNITS * 10 ** getCurrencyDigits(currency);
}

/** Formats minor units as editable text that `parseAmount` reads back under the same `locale`. */
export function formatAmountInput(amountMinor: number, currency: string, locale: string): string {
  return formatDecimalAmount(amountMinor, currency).replace('.', getLocaleSeparators(locale).decimal);
}

function assertCurrencyAffix(affix: string, currency: string, locale: string): void {
  if (affix === '' || isSymbolOfCurrency(affix, currency, locale)) return;
  throw isCurrencySymbol(affix)
    ? createAmountError(
        `its symbol does not match currency (${currency})`,
        `“${affix}” is another currency. This amount is in ${currency}.`,
      )
    : createAmountError('it has unexpected characters', `“${affix}” isn’t part of an amount. Use digits only.`);
}

/** Returns the index of the decimal separator in `numberText`, or its length when it has none. */
function findDecimalIndex(numberText: string, currency: string, locale: string): number {
  const index = numberText.search(/[.,٫]\d*$/);
  const separator = numberText[index];
  if (separator === undefined || numberText.indexOf(separator) !== index) return numberText.length;
  if (!/^\d*[.,]\d{3}$/.test(numberText)) return index;

  const { group, decimal } = getLocaleSeparators(locale);
  if (separator === decimal) return index;
  if (separator === group || getCurrencyDigits(currency) < 3) return numberText.length;
  throw createAmountError(
    `separator "${separator}" is ambiguous in locale ${locale}`,
    `“${numberText}” can be read two ways. Type ${numberText.replace(separator, '')} or ${numberText.replace(separator, decimal)}.`,
  );
}

function convertToMinorUnits(numberText: string, currency: string, locale: string): number {
  const digitCount = getCurrencyDigits(currency);
  const decimalIndex = findDecimalIndex(numberText, currency, locale);
  const integerPart = numberText.slice(0, decimalIndex);
  const fractionPart = numberText.slice(decimalIndex + 1);

  if (/\D/.test(integerPart) && !GROUPED_DIGITS.test(integerPart) && !INDIAN_GROUPED_DIGITS.test(integerPart)) {
    throw createAmountError(
      'its digit grouping is malformed',
      `The separators in “${numberText}” don’t mark thousands. Type it like ${formatAmountInput(123450, currency, locale)}.`,
    );
  }
  if (fractionPart.length > digitCount) {
    const rule = `${currency} amounts have ${digitCount === 0 ? 'no' : `at most ${digitCount}`} decimal places.`;
    throw createAmountError(
      `it has ${fractionPart.length} decimal digits, but ${currency} has ${digitCount}`,
      GROUPED_DIGITS.test(numberText) ? `${rule} If you mean ${numberText.replace(/\D/g, '')}, type that.` : rule,
    );
  }
  return Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(digitCount, '0'));
}

/**
 * Returns minor units. Throws a UserError when `text` is invalid or ambiguous. Either "." or "," can be the decimal
 * separator; `locale` decides only for a lone separator before exactly three digits.
 */
export function parseAmount(text: string, currency: string, locale: string): number {
  if (text.trim().length > MAX_TEXT_LENGTH) {
    throw createAmountError(`its length exceeds ${MAX_TEXT_LENGTH}`, 'That is too long for an amount.');
  }
  const normalizedText = normalizeNumberText(text).replace(WHOLE_AMOUNT_DASH, '$1$2').replace(/^\+/, '');
  if (normalizedText === '') throw createAmountError('it is empty', AMOUNT_MESSAGES.empty);

  const [, prefix = '', numberText, suffix = ''] = AMOUNT_PARTS.exec(normalizedText) ?? [];
  if (numberText === undefined) {
    throw createAmountError(
      'it does not contain exactly one number',
      `Enter one amount in digits, such as ${formatAmountInput(4250, currency, locale)}.`,
    );
  }
  if ((prefix + suffix).includes('-') || (prefix.includes('(') && suffix.includes(')'))) {
    throw createAmountError('it is negative', 'An amount can’t be negative.');
  }
  assertCurrencyAffix(prefix.trim(), currency, locale);
  assertCurrencyAffix(suffix.trim(), currency, locale);
  // A code or a single letter is not an abbreviation, so the dot in "USD.50" or "R.50" may be a decimal separator.
  const hasAmbiguousDot = new RegExp(`^(${currency}|[a-z])\\.$`, 'i').test(prefix);
  if (hasAmbiguousDot && numberText.length <= getCurrencyDigits(currency)) {
    throw createAmountError(
      'the dot after its prefix is ambiguous',
      `“${normalizedText}” can be read two ways. Type ${numberText} or 0.${numberText}.`,
    );
  }

  const amountMinor = convertToMinorUnits(numberText, currency, locale);
  if (amountMinor === 0) throw createAmountError('it is zero', AMOUNT_MESSAGES.notPositive);
  if (!isWithinAmountLimit({ amountMinor, currency })) {
    throw createAmountError(`it exceeds ${MAX_MAJOR_UNITS} major units`, AMOUNT_MESSAGES.tooLarge);
  }
  return amountMinor;
}
