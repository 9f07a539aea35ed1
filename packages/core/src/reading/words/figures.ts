import { LIMITS } from '../../model/limits';
import type { Minor } from '../../model/types';
import { negatedIf } from '../../money/sum';

/** How one receipt prints money: rupiah have two decimals, yet are printed without them. */
export interface Notation {
  printedDecimals: number;
  minorExponent: number;
  /** Most prices have a dollar sign, so one without may have had it read as a digit. */
  signed: boolean;
}

/** A number printed as money, and where it stands in its row's text. */
export interface Figure {
  minor: Minor;
  start: number;
  end: number;
}

const NUMBER = /[.,]?\d+(?:[.,']\d+)*/g;
const MEASURE = /^ ?(%|(kg|lbs?|[1i]b|oz|ml|cl|ltr?|gal|[ap]m)\b)|^[/:-]\d(?!b)|^ \d\d?:\d\d/i;
const MINUS_BEFORE = /(^|[^-\d])- ?(([$€£¥]|R[Mp]\.?) ?)?$|(^| {2})- {2}$/;
const MINUS_AFTER = /^ ?€?-(?![-\d]| ?[a-z]{3})|^ ?CR\b/i;
const LOOKS_LIKE: Record<string, string> = {
  O: '0',
  o: '0',
  C: '0',
  D: '0',
  Q: '0',
  l: '1',
  I: '1',
};

/** Closes the gaps that recognizers leave inside numbers, and turns "1O.5O" into digits. */
export const mendNumbers = (text: string): string =>
  text
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’′`´]/g, "'")
    .replace(/(^|[ -])S(?=\d+[.,]?\d\d?\b)/g, '$1$$')
    .replace(/(\d) ?[·。、] ?(?=\d)/g, '$1.')
    .replace(/(\d) ?([.,])[.,]? {0,2}(?=\d{2,3}(?![.,]?\d))/g, '$1$2')
    .replace(/\b[\dOolI]{1,4}[.,][\dOoCDQlI]{2,3}\b/g, (number) =>
      /\d/.test(number) && !/[.,]\d\d\D$|l$/.test(number)
        ? number.replace(/[a-z]/gi, (letter) => LOOKS_LIKE[letter]!)
        : number,
    )
    .replace(/(\d[.,])--?(?!\d)/g, '$100');

const SHAPES = [0, 1, 2, 3].map(
  (decimals) =>
    new RegExp(
      `^(\\d{1,3}([.,']\\d{2,3})*[.,']\\d{3}|${
        decimals ? `\\d{0,7})[.,]\\d{${decimals}}` : '[1-9]\\d{0,6}|0)([.,]00)?'
      }$`,
    ),
);

function minorOf(number: string, { printedDecimals, minorExponent }: Notation): Minor | null {
  if (!SHAPES[printedDecimals]!.test(number)) return null;
  const digits = (printedDecimals ? number : number.replace(/[.,]00$/, '')).replace(/\D/g, '');
  const minor = Number(digits + '0'.repeat(minorExponent - printedDecimals));
  return minor <= LIMITS.amountMinor ? minor : null;
}

export function figuresIn(text: string, notation: Notation): Figure[] {
  return [...text.matchAll(NUMBER)].flatMap(({ 0: match, index }) => {
    // The dot of "Rp.5.000" or of a row of leaders is no decimal mark.
    const isStop =
      minorOf(match, notation) === null ||
      /[a-z]{2}$/.test(text.slice(Math.max(0, index - 2), index));
    const number = isStop ? match.replace(/^[.,]/, '') : match;
    const minor = minorOf(number, notation);
    const end = index + match.length;
    const start = end - number.length;
    const [before, after] = [text.slice(Math.max(0, start - 7), start), text.slice(end, end + 7)];
    if (minor === null || MEASURE.test(after) || /((^|[^a-z])\d[/:]|#)$/i.test(before)) return [];
    const negative = MINUS_BEFORE.test(before) || MINUS_AFTER.test(after);
    return [{ minor: negatedIf(negative, minor), start, end }];
  });
}

/** The first rate in a text, or 0. */
export const percentIn = (text: string): number =>
  Number(/(\d{1,3}(?:[.,]\d{1,3})?) ?%/.exec(text)?.[1]!.replace(',', '.') ?? 0);

export function notationOf(texts: readonly string[], minorExponent: number): Notation {
  const rowsLike = (pattern: RegExp) => texts.filter((text) => pattern.test(text)).length;
  const two = rowsLike(/(^|[^\d.:])(\d+[.,]\d{3}|\d*)[.,]\d\d(\D{0,5}| +\d\d?)$|^\d+[.,]\d\d \D+$/);
  const three = rowsLike(/\d[.,]\d{3}\D{0,3}$/);
  const whole = rowsLike(/( {2}|[¥$€£])[1-9]\d{1,5}\D{0,2}$/);
  const hasCents = minorExponent >= 2 && two > three / 2 + Math.min(2.5, whole / 4);
  return {
    printedDecimals: minorExponent === 3 && three > two ? 3 : hasCents ? 2 : 0,
    minorExponent,
    signed: rowsLike(/\$\d+[.,]\d\d\D{0,5}$/) >= two / 2,
  };
}

/** Without decimals, only its grouping, its sign or its place tells a price from other numbers. */
export function standsOut(text: string, { start, end }: Figure, notation: Notation): boolean {
  const [before, number] = [text.slice(0, start), text.slice(start, end)];
  if (notation.printedDecimals > 0 || /\D/.test(number)) return true;
  const signed = /([¥$€£₩₹฿\\]|Rp\.?) ?$/.test(before) || /^ ?[円元€]/.test(text.slice(end));
  return signed || (number.length > 1 && /(^| {2})-?$/.test(before));
}

type Slip = readonly [garbled: RegExp, repaired: string, cost: number];

/** What is left of these is still plainly a price. */
export const SLIGHT_SLIP = 0.3;

/** How recognizers garble a price at the end of a row, and how far-fetched each repair is. */
const SLIPS_WITH_CENTS: readonly Slip[] = [
  // A tax code, or a currency sign, read as more digits.
  [/([.,]\d\d)\d( ?[^\d\s%GLl]?)$/, '$1$2', SLIGHT_SLIP],
  [/([.,]\d\d)\d\d$/, '$1', 1],
  // A last zero left off.
  [/((?:^|[ $])\d{1,3}[.,]\d)( [A-Z])?$/, '$10$2', SLIGHT_SLIP],
  // Two columns run together.
  [/([.,]\d\d)(\d+[.,]\d\d\D{0,3})$/, '$1 $2', SLIGHT_SLIP],
  // The decimal mark read as another sign, or lost.
  [/(\d)[ :;'-]{1,2}(\d\d\D{0,3})$/, '$1.$2', 1],
  [/((?:^|[ $])\d{0,3})(\d\d *\D{0,2})$/, '$1.$2', 1.5],
  // A whole price among prices with decimals.
  [/((?:^| {2}|[$€£])\d{1,4})( ?[A-Z€]?)$/, '$1.00$2', 3],
];
const SIGN_AS_DIGIT: Slip = [/(^| )[3589](\d+[.,]\d\d\D{0,3})$/, '$1$2', 1];
const SLIPS: readonly Slip[] = [
  // Thousands set off by a space.
  [/(\d) (\d{3}(?:[.,]\d\d)?\D{0,4})$/, '$1$2', 0.5],
];

/** What else the end of a row may have said. Only arithmetic can make one of these count. */
export const misreadingsOf = (text: string, notation: Notation) =>
  [
    ...(notation.printedDecimals === 2 ? SLIPS_WITH_CENTS : []),
    ...(notation.signed ? [SIGN_AS_DIGIT] : []),
    ...SLIPS,
  ].flatMap(([garbled, repaired, cost]) => {
    const figure = garbled.test(text) && figuresIn(text.replace(garbled, repaired), notation).pop();
    return figure ? [{ ...figure, cost }] : [];
  });
