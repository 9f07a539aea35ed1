import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DE_DE, EN_US } from '../../../../test/support/ledgers';
import { attempt } from '../errors';
import { CURRENCIES, currencyOf } from './currencies';
import { formatAmount, formatMoney, formatPlain } from './format';
import { parseAmount, parseQuantity, parseWeight } from './parse';

const LOCALES = [EN_US, DE_DE, { ...DE_DE, groupMark: '\u202f' }, { ...EN_US, groupMark: '’' }];
const parse = (text, code, locale = EN_US) => parseAmount(text, currencyOf(code), locale);

describe('an amount', () => {
  it.for([
    ['2,55', 'EUR', 255],
    ['2.55', 'EUR', 255],
    ['2,5', 'EUR', 250],
    ['.88', 'USD', 88],
    ['$.88', 'USD', 88],
    ['12.', 'USD', 1200],
    [' 7 ', 'USD', 700],
    ['007', 'USD', 700],
    ['+5\n', 'USD', 500],
    ['19.99', 'USD', 1999],
    ['$1,659.84', 'USD', 165984],
    ['US$ 1,659.84', 'USD', 165984],
    ['1659.84 usd', 'USD', 165984],
    ['1.659,84 €', 'EUR', 165984],
    ['1 659,84', 'EUR', 165984],
    ['1\u202f659,84\u00a0€', 'EUR', 165984],
    ["1'659.84", 'CHF', 165984],
    ['CHF 1’659.84', 'CHF', 165984],
    ['12.–', 'CHF', 1200],
    ['12,-', 'EUR', 1200],
    ['kr. 50', 'DKK', 5000],
    ['R$ 12,50', 'BRL', 1250],
    ['12,50 zł', 'PLN', 1250],
    ['C$5', 'CAD', 500],
    ['₹1,23,456.50', 'INR', 12345650],
    ['Rp 1.250.000', 'IDR', 125000000],
    ['-$1,659.84', 'USD', -165984],
    ['$-4', 'USD', -400],
    ['−4.00', 'USD', -400],
    ['4.00-', 'USD', -400],
    ['($4.00)', 'USD', -400],
    ['-0', 'USD', 0],
    ['１５００', 'JPY', 1500],
    ['￥1500', 'JPY', 1500],
    ['١٥٠٠', 'JPY', 1500],
    ['\u200f١٫٢٣٤', 'KWD', 1234],
    ['0,750', 'KWD', 750],
    ['10,000,000,000.00', 'USD', 1e12],
  ])('%j in %s is %i in any locale', ([text, code, expected]) => {
    for (const locale of LOCALES) expect(parse(text, code, locale)).toBe(expected);
  });

  it('with a lone separator before three digits is read by the locale', () => {
    expect(parse('1,234', 'USD')).toBe(123400);
    expect(parse('1.234', 'EUR', DE_DE)).toBe(123400);
    expect(parse('1.234', 'KWD')).toBe(1234);
    expect(parse('1,500', 'JPY')).toBe(1500);
    expect(() => parse('1,234', 'EUR', DE_DE)).toThrow('EUR has 2 decimals at most.');
  });

  it.for([
    ['12.5', 'JPY', 'JPY has no decimals.'],
    ['1.005', 'USD', 'USD has 2 decimals at most.'],
    ['0,123', 'USD', 'USD has 2 decimals at most.'],
    ['1234,567', 'USD', 'USD has 2 decimals at most.'],
    ['1.2345', 'KWD', 'KWD has 3 decimals at most.'],
    ['1e3', 'USD', '“e” cannot be part of an amount'],
    ['abc', 'USD', '“abc” cannot be part of an amount'],
    ['€5', 'USD', '“€” cannot be part of an amount in USD'],
    ['5$50', 'USD', '“$” cannot be part'],
    ['3+4', 'USD', '“+” cannot be part'],
    ['--4', 'USD', '“-” cannot be part'],
    ['12⁹⁹', 'USD', '“⁹⁹” cannot be part'],
    ['1½', 'USD', '“½” cannot be part'],
    ['1.2.3', 'USD', 'separators'],
    ['12 50', 'USD', 'separators'],
    ['1,23.45', 'USD', 'separators'],
    ['', 'USD', 'Enter an amount'],
    ['-.', 'USD', 'Enter an amount'],
    ['10,000,000,000.01', 'USD', 'The limit is 10,000,000,000.00.'],
    ['9'.repeat(41), 'USD', 'too long'],
  ])('%j in %s is refused: %s', ([text, code, cause]) => {
    expect(() => parse(text, code)).toThrow(cause);
  });

  it('may carry any sign of its own currency, before or after', () => {
    const misread = CURRENCIES.flatMap((currency) =>
      currency.symbols
        .flatMap((sign) => [`${sign}50`, `${sign} 50`, `50 ${sign}`])
        .filter(
          (text) =>
            attempt(() => parseAmount(text, currency, EN_US)).value !==
            50 * 10 ** currency.minorExponent,
        ),
    );
    expect(misread).toEqual([]);
  });

  it('reads back however the app wrote it', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1e12, max: 1e12 }),
        fc.nat(12),
        fc.constantFrom(...['JPY', 'USD', 'KWD'].map(currencyOf)),
        fc.constantFrom(...LOCALES),
        fc.constantFrom(formatAmount, formatMoney, formatPlain),
        (large, digitsDropped, currency, locale, format) => {
          const amount = Math.trunc(large / 10 ** digitsDropped) + 0;
          expect(parseAmount(format(amount, currency, locale), currency, locale)).toBe(amount);
        },
      ),
      { numRuns: 2000 },
    );
  });

  it('is a whole number or a refusal, whatever is typed', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."00159.,' -()$٫٣e") }), (text) => {
        expect(Number.isSafeInteger(attempt(() => parse(text, 'USD')).value ?? 0)).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});

it('takes a quantity that is fractional, but not 0', () => {
  expect(parseQuantity('0.792', DE_DE)).toBe(0.792);
  expect(parseQuantity('1,250', DE_DE)).toBe(1.25);
  expect(() => parseQuantity('0', EN_US)).toThrow('more than 0');
  expect(() => parseQuantity('0.00001', EN_US)).toThrow('4 decimals at most');
  expect(() => parseQuantity('1000001', EN_US)).toThrow('one million at most');
});

it('takes a weight that is a whole number from 1', () => {
  expect([' 2 ', '٣'].map(parseWeight)).toEqual([2, 3]);
  for (const text of ['0', '1.5', '-1', '']) expect(() => parseWeight(text)).toThrow('from 1');
});
