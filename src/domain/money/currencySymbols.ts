import { code as findCurrency } from 'currency-codes';

import { foldText } from '../text';
import { isCurrencyCode } from './currency';

/** Space-separated currency codes, mapped to the space-separated symbols that are typed for them. */
const SYMBOLS_BY_CURRENCIES = {
  'USD CAD AUD NZD HKD SGD TWD BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD': '$',
  'MXN ARS CLP COP CUP DOP UYU': '$',
  'GBP EGP FKP GIP LBP SHP SSP SYP': '£',
  'INR LKR MUR NPR PKR SCR': 'Rs',
  'DKK ISK NOK SEK': 'kr',
  'JPY CNY': '¥',
  'CNY TWD HKD': '元',
  'XAF XOF': 'CFA FCFA',
  AED: 'Dh Dhs',
  BDT: '৳ Tk',
  BRL: 'R$',
  CHF: 'Fr SFr',
  CNY: 'RMB',
  CRC: '₡',
  CZK: 'Kč',
  EUR: '€',
  GEL: '₾',
  GHS: '₵',
  HUF: 'Ft',
  IDR: 'Rp',
  ILS: '₪ NIS',
  INR: '₹',
  JPY: '円',
  KES: 'KSh',
  KRW: '₩ 원',
  KWD: 'KD',
  KZT: '₸',
  MYR: 'RM',
  NGN: '₦',
  PEN: 'S/',
  PHP: '₱',
  PLN: 'zł',
  RON: 'lei',
  RUB: '₽ руб р',
  THB: '฿ บาท',
  TRY: '₺ TL',
  UAH: '₴ грн',
  VND: '₫ đ',
  ZAR: 'R',
};

function normalizeSymbol(text: string): string {
  return foldText(text).replace(/[\p{Nd}\p{Cf}\s.,٫]/gu, '');
}

function listSymbols(currency = ''): string[] {
  return Object.entries(SYMBOLS_BY_CURRENCIES)
    .filter(([codes]) => codes.includes(currency))
    .flatMap(([, symbols]) => symbols.split(' '));
}

/** True when `text` is the code, the unit's name or a symbol of `currency`, such as "USD", "dollars", "$" or "US$". */
export function isSymbolOfCurrency(text: string, currency: string, locale: string): boolean {
  const unitName = findCurrency(currency)?.currency.split(' ').at(-1) ?? currency;
  const qualifiers = [0, 1, 2, 3].map((length) => currency.slice(0, length));
  const spellings = [
    currency,
    unitName,
    `${unitName}s`,
    ...listSymbols(currency).flatMap((symbol) => qualifiers.flatMap((part) => [part + symbol, symbol + part])),
    new Intl.NumberFormat(locale, { style: 'currency', currency }).format(0),
  ];
  return spellings.map(normalizeSymbol).includes(normalizeSymbol(text));
}

/** True when `text` denotes some currency. */
export function isCurrencySymbol(text: string): boolean {
  return (
    /\p{Sc}/u.test(text) ||
    isCurrencyCode(text.toUpperCase()) ||
    listSymbols().map(normalizeSymbol).includes(normalizeSymbol(text))
  );
}
