import fc from 'fast-check';

import { formatAmountInput, parseAmount } from '../../../src/domain/money';
import { createFormatter } from '../../../src/domain/formatter';
import { getCurrencyDigits, listCurrencies } from '../../../src/domain/money/currency';
import { createExpenseFormSchema, tryParseAmount } from '../../../src/domain/money/formSchemas';
import { buildExpense } from '../../fakes/moneyBuilders';

describe('parseAmount', () => {
  test.each([
    ['2,55', 255],
    ['1.234,56', 123456],
    ['$1,234.56', 123456],
    [' 1 234,56 ', 123456],
    ['1\u00a0234\u202f567,8', 123456780],
    ['\u200f\u200b12.30\n', 1230],
    ["1'234.50", 123450],
    ['1’234’567', 123456700],
    ['12,34,567.89', 123456789],
    ['1.234.567', 123456700],
    ['.5', 50],
    [',05', 5],
    ['$.50', 50],
    ['5.', 500],
    ['1,234.', 123400],
    ['007', 700],
    ['+12', 1200],
    ['19.99', 1999],
    ['1.15', 115],
    ['usd 12', 1200],
    ['US$ 12', 1200],
    ['$12.50 USD', 1250],
    ['12 dollars', 1200],
    ['12,-', 1200],
    ['＄１，２３４．５６', 123456],
    ['١٬٢٣٤٫٥٦', 123456],
    ['۱۲۳', 12300],
    ['१२.५', 1250],
    ['๙๐', 9000],
    ['999,999,998.99', 99999999899],
    ['999,999,999', 99999999900],
  ])('reads %j in USD as %d under every locale', (text, expectedMinor) => {
    for (const locale of ['en-US', 'de-DE', 'fr-FR', 'ar-EG']) {
      expect(parseAmount(text, 'USD', locale)).toBe(expectedMinor);
    }
  });

  test.each([
    ['1,234', 'USD', 'en-US', 123400],
    ['1.234', 'EUR', 'de-DE', 123400],
    ['1.234', 'EUR', 'es-ES', 123400],
    ['1,500', 'JPY', 'en-US', 1500],
    ['1.250', 'KWD', 'en-US', 1250],
    ['1.250', 'KWD', 'de-DE', 1250000],
    ['1.250', 'KWD', 'ar-KW', 1250],
    ['1 234,567', 'KWD', 'en-US', 1234567],
    ['１５００円', 'JPY', 'ja-JP', 1500],
    ['Rs.500/-', 'INR', 'en-IN', 50000],
    ['Rs.50', 'INR', 'en-IN', 5000],
    ['₹1,00,000', 'INR', 'en-IN', 10000000],
    ['S/.50', 'PEN', 'es-PE', 5000],
    ['Fr. 1’250.–', 'CHF', 'de-CH', 125000],
    ['49,95 kr.', 'DKK', 'en-US', 4995],
    ['$20', 'CAD', 'en-US', 2000],
    ['12,5 €', 'EUR', 'fr-FR', 1250],
  ])('reads %j in %s under %s as %d', (text, currency, locale, expectedMinor) => {
    expect(parseAmount(text, currency, locale)).toBe(expectedMinor);
  });

  test.each<[RegExp, string[]]>([
    [/^Enter an amount\.$/, ['', ' \u00a0']],
    [/above zero/, ['0', '0.00', '$0']],
    [/negative/, ['-5', '−5', '-$5', '5-', '(5.00)']],
    [/at most 2 decimal places\. If you mean 1234, type that/, ['1.234']],
    [/at most 2 decimal places\.$/, ['1,234.567', '0.001', '1,2345']],
    [/don’t mark thousands/, ['1,23.45', '12 50', '1.2.3', '1234,567', '0,500', '1,234 567', "12'50", '1..5']],
    [/another currency\. This amount is in USD/, ['€5', '5 EUR', 'CA$5', 'R$5', '50¢', '5 kr']],
    [/isn’t part of an amount/, ['5k', 'about 5', '12⁵⁰', '1½', '5%']],
    [/one amount in digits/, ['abc', '.', '$', '1e3', '10+5', '5-10', '0x10', 'Infinity']],
    [/limit of 999,999,999/, ['999999999.01', '1,000,000,000', '9'.repeat(60)]],
    [/too long/, ['1,'.repeat(100_000)]],
  ])('rejects with the message %s', (expectedMessage, texts) => {
    for (const text of texts) {
      expect(() => parseAmount(text, 'USD', 'en-US')).toThrow(
        expect.objectContaining({ userMessage: expect.stringMatching(expectedMessage) }),
      );
    }
  });

  test.each([
    ['1,234', 'EUR', 'de-DE', /at most 2 decimal places/],
    ['15.5', 'JPY', 'en-US', /no decimal places/],
    ['1.250', 'TND', 'fr-TN', /two ways\. Type 1250 or 1,250/],
    ['USD.50', 'USD', 'en-US', /two ways\. Type 50 or 0\.50/],
    ['$5', 'EUR', 'de-DE', /another currency/],
  ])('rejects %j in %s under %s', (text, currency, locale, expectedMessage) => {
    expect(tryParseAmount(text, currency, locale)).toHaveProperty(
      'userMessage',
      expect.stringMatching(expectedMessage),
    );
  });

  test('reads back every amount that the app displays or puts in a form', () => {
    const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'es-ES', 'pt-BR', 'sv-SE', 'ar-EG', 'fa-IR', 'bn-BD'];
    const amountArbitrary = fc
      .constantFrom(...listCurrencies().map(({ code }) => code))
      .chain((currency) =>
        fc.tuple(fc.constant(currency), fc.integer({ min: 1, max: 999_999_999 * 10 ** getCurrencyDigits(currency) })),
      );
    fc.assert(
      fc.property(amountArbitrary, fc.constantFrom(...locales), ([currency, amountMinor], locale) => {
        const displayedText = createFormatter({ locale, uses24HourClock: true }).formatMoney(amountMinor, currency);
        expect(parseAmount(displayedText, currency, locale)).toBe(amountMinor);
        expect(parseAmount(formatAmountInput(amountMinor, currency, locale), currency, locale)).toBe(amountMinor);
      }),
      { seed: 2027, numRuns: 1000 },
    );
  });
});

describe('createExpenseFormSchema', () => {
  const schema = createExpenseFormSchema('en-US');

  test('converts the typed amount and share', () => {
    const fields = schema.parse({ ...buildExpense(), amountMinor: '$12.5', mySharePct: ' ６０ % ' });
    expect(fields).toMatchObject({ amountMinor: 1250, mySharePct: 60 });
  });

  test.each(['', '101', '-1', '33.3'])('reports share %j together with the other invalid fields', (mySharePct) => {
    const { error } = schema.safeParse({ ...buildExpense({ category: '' }), amountMinor: '-4', mySharePct });
    expect(error?.issues.map(({ path, message }) => [...path, message])).toEqual([
      ['amountMinor', 'An amount can’t be negative.'],
      ['category', 'Choose a category.'],
      ['mySharePct', 'Enter a whole number from 0 to 100.'],
    ]);
  });
});
