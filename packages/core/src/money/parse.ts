import { ensure } from '../errors';
import { LIMITS } from '../model/limits';
import { countOf } from '../model/text';
import type { Currency, Locale, Minor } from '../model/types';
import { findCurrency } from './currencies';
import { formatAmount } from './format';
import type { Decimal } from './percent';
import { negatedIf } from './sum';

// Arabic, Persian, Devanagari, Bengali, Thai and Burmese number pads type digits of their own.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

function westernDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code < start + 10);
  return zero ? String(code - zero) : digit;
}

const plain = (text: string) =>
  text
    // Raised digits stay as they are, or "12⁹⁹" would become 1299.
    .replace(/\P{No}+/gu, (run) => run.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, westernDigit)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[’ʼ٬]/g, "'")
    .trim();

/** Splits "1.659,84" at its decimal mark, if it has one. */
function splitAtDecimalMark(text: string, locale: Locale): [whole: string, fraction: string] {
  const [, whole = text, mark = '', fraction = ''] = /^(.*)([.,٫])(\d*)$/.exec(text) ?? [];
  const loneThousands =
    mark !== locale.decimalMark &&
    mark !== '٫' &&
    /^[1-9]\d{0,2}$/.test(whole) &&
    fraction.length === 3;
  return loneThousands || whole.includes(mark) ? [text, ''] : [whole, fraction];
}

function parseDecimal(text: string, locale: Locale, what: string): Decimal {
  ensure(text.length <= 40, `That is too long for ${what}.`);
  const stray = /[^\d.,٫' ]+/.exec(text)?.[0];
  ensure(!stray, `“${stray}” cannot be part of ${what}. Use digits.`);
  ensure(/\d/.test(text), `Enter ${what}.`);
  const [whole, fraction] = splitAtDecimalMark(text, locale);
  // Groups of two before the last are the Indian way: 1,23,456.
  ensure(
    /^(\d*|[1-9]\d{0,2}([.,' ])(\d{2,3}\2)*\d{3})$/.test(whole),
    `The separators in “${text}” are out of place. Use one decimal mark.`,
  );
  return { digits: BigInt(whole.replace(/\D/g, '') + fraction), decimals: fraction.length };
}

/** Only the currency's own marks go: "€5" in a dollar field is a mistake worth naming. */
function withoutCurrencyMarks(text: string, code: string): string {
  const symbols = (findCurrency(code)?.symbols ?? []).map(plain);
  const prefixed = symbols.flatMap((symbol) => [code.slice(0, 2) + symbol, code[0] + symbol]);
  const marks = [code, ...prefixed, ...symbols].sort((a, b) => b.length - a.length);
  return marks.reduce((rest, mark) => {
    const at = rest.toLowerCase().indexOf(mark.toLowerCase());
    const [before, after] = [rest.slice(0, at), rest.slice(at + mark.length)];
    if (at < 0 || (/\d/.test(before) && /\d/.test(after))) return rest;
    // The dot of "kr. 50" ends a word, and is no decimal mark.
    return (before + (/[a-z]$/.test(mark) ? after.replace(/^\./, '') : after)).trim();
  }, text);
}

/** Typed or pasted text to minor units, never through a float. */
export function parseAmount(text: string, currency: Currency, locale: Locale): Minor {
  const { currencyCode, minorExponent } = currency;
  // "12.-" is how much of Europe writes a whole price.
  const signed = withoutCurrencyMarks(plain(text), currencyCode).replace(/(\d)[.,]--?$/, '$1');
  const unsigned = signed.replace(/^-(.*)$|^(.*)-$|^\((.*)\)$/, '$1$2$3');
  const number = unsigned.replace(/^\+/, '').trim();
  const { digits, decimals } = parseDecimal(number, locale, `an amount in ${currencyCode}`);
  ensure(
    decimals <= minorExponent,
    minorExponent === 0
      ? `${currencyCode} has no decimals.`
      : `${currencyCode} has ${countOf(minorExponent, 'decimal')} at most.`,
  );
  const minor = BigInt(`${digits}${'0'.repeat(minorExponent - decimals)}`);
  ensure(
    minor <= BigInt(LIMITS.amountMinor),
    `That is too large. The limit is ${formatAmount(LIMITS.amountMinor, currency, locale)}.`,
  );
  return negatedIf(unsigned !== signed, Number(minor));
}

export function parsePercent(text: string, locale: Locale): Decimal {
  // No rate runs to thousands, so either separator is the decimal mark.
  const number = plain(text)
    .replace(/^[%٪] *| *[%٪]$/, '')
    .replace(/[.,]/, locale.decimalMark);
  const percent = parseDecimal(number, locale, 'a percentage');
  const limit = LIMITS.basisPoints / 100;
  ensure(
    percent.digits <= BigInt(`${limit}${'0'.repeat(percent.decimals)}`),
    `That is too large. The limit is ${limit}%.`,
  );
  return percent;
}

export function parseQuantity(text: string, locale: Locale): number {
  const { digits, decimals } = parseDecimal(plain(text), locale, 'a quantity');
  ensure(decimals <= 4, 'A quantity has 4 decimals at most.');
  return validQuantity(Number(`${digits}e-${decimals}`));
}

export function validQuantity(quantity: number): number {
  ensure(quantity > 0, 'A quantity must be more than 0.');
  ensure(quantity <= LIMITS.quantity, 'A quantity can be one million at most.');
  return quantity;
}

export function parseWeight(text: string): number {
  return validWeight(/^\d+$/.test(plain(text)) ? Number(plain(text)) : NaN);
}

export function validWeight(weight: number): number {
  ensure(Number.isInteger(weight) && weight >= 1, 'A weight is a whole number from 1.');
  ensure(weight <= LIMITS.amountMinor, 'That weight is too large.');
  return weight;
}
