import { data as currencies } from 'currency-codes';

const DIGITS_BY_CURRENCY = new Map(currencies.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(code: string): boolean {
  return DIGITS_BY_CURRENCY.has(code);
}

/** Returns the ISO 4217 minor unit exponent: 2 for USD, 0 for JPY, 3 for KWD. */
export function getCurrencyDigits(currency: string): number {
  const digitCount = DIGITS_BY_CURRENCY.get(currency);
  if (digitCount === undefined) throw new RangeError(`currency (${currency}) must be an ISO 4217 code`);
  return digitCount;
}

/** Formats minor units as a plain decimal without grouping, e.g. "-1234.50". */
export function formatDecimalAmount(amountMinor: number, currency: string): string {
  const digitCount = getCurrencyDigits(currency);
  const digits = String(Math.abs(amountMinor)).padStart(digitCount + 1, '0');
  const magnitude = digitCount === 0 ? digits : `${digits.slice(0, -digitCount)}.${digits.slice(-digitCount)}`;
  return amountMinor < 0 ? `-${magnitude}` : magnitude;
}

// ISO 4217 also assigns codes to metals, accounting units and tests. Apart from these, they start with X.
const SHARED_CURRENCY_CODES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

/** Returns the currencies that the user can choose, in code order. */
export function listCurrencies(): { code: string; name: string }[] {
  return currencies
    .filter(({ code }) => !code.startsWith('X') || SHARED_CURRENCY_CODES.includes(code))
    .map(({ code, currency }) => ({ code, name: currency }));
}
