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
/** What follows a weight, a rate, a date or a time. */
const MEASURE = /^ ?(%|(kg|lbs?|[1i]b|oz|ml|cl|ltr?|gal|[ap]m)\b)|^[/:-]\d(?!b)|^ \d\d?:\d\d/i;
const MINUS_BEFORE = /(^|[^-\d])- ?(([$€£¥]|R[Mp]\.?) ?)?$|(^| {2})- {2}$/;
const MINUS_AFTER = /^ ?€?-(?![-\d]| ?[a-z]{3})|^ ?CR\b/i;

/** Groups of two before the last are the Indian way. */
const GROUPED = `\\d{1,3}([.,']\\d{2,3})*[.,']\\d{3}`;
/** By the number of decimals printed. */
const SHAPES = [
  new RegExp(`^(${GROUPED}|[1-9]\\d{0,6}|0)([.,]00)?$`),
  ...[1, 2, 3].map((decimals) => new RegExp(`^(${GROUPED}|\\d{0,7})[.,]\\d{${decimals}}$`)),
];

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

/** By a vote among the rows' endings. */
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
