import { says, type Entry } from '../meaning/entry';
import type { Step } from '../meaning/path';
import { LETTERS } from '../words/cues';
import { NO_NAME } from '../words/letterhead';
import { countByUnitPrice, multiplierIn, splitCount } from '../words/quantity';

export interface Name {
  description: string;
  quantity: number;
  /** The row that the description is on. */
  at: number;
}

const UNITS =
  /\b(x|kg|[l1i]bs?|stk?|pcs?|ea|each|units?|qty|net|eur|usd|rm|rp|for|was|now|sr|zrl?)\b/gi;
const WORD = new RegExp(`[${LETTERS}]{2}`);
const EDGES = new RegExp(`^[^\\d${LETTERS}(#]+|[^\\d${LETTERS})%]+$`, 'g');
/** Article numbers with their tax letters, rates, and the currency before a price. */
const CLUTTER =
  /^\d\d? {2}| {2}R\w$|\d{6,}( *[A-Z]{1,2} *$)?|^\d{4,5} (?!.*\d)|([\d.]+ *)?@.*|\b(RM|Rp|EUR|USD|CHF)\W*$/g;

/** A tax's code and base: "A= 20.00 @ 5% Tax". */
const WORKINGS = /\S*=|@|\$?\d+[.,]\d\d(?!\d* ?%)/g;
const WRAPPING_LENGTH = 20;

const hasWord = (text: string) => WORD.test(text.replace(/\d/g, ' ').replace(UNITS, ''));
const trimmed = (text: string) => text.replace(EDGES, '');
const tidied = (text: string) =>
  trimmed(text.replace(CLUTTER, ' '))
    .replace(/\s+/g, ' ')
    // A digit inside a word is a misread letter: "Ro11s".
    .replace(/([a-z])(1+)(?=[a-z])/g, (_, letter, ones) => letter + 'l'.repeat(ones.length))
    .replace(/([A-Z])0(?=[A-Z])/g, '$1O');

/** A row's text without the prices that end it, or the one that starts it. */
function withoutPrices({ text, figures, price, misreadings }: Entry, isCounted: boolean): string {
  if (price && price.start <= 1 && /[a-z]{4}/i.test(text)) return text.slice(price.end);
  let end = (price ?? (isCounted ? misreadings[0] : undefined))?.start ?? text.length;
  for (const figure of [...figures].reverse()) {
    if (
      figure.end <= end &&
      !hasWord(text.slice(figure.end, end)) &&
      hasWord(text.slice(0, figure.start))
    )
      end = figure.start;
  }
  return text.slice(0, end);
}

export const labelOf = (entry: Entry): string =>
  tidied(withoutPrices(entry, true).replace(WORKINGS, ' '));

/** A description and a quantity for each step. Either may be on a row above or below the price. */
export function namesOf(entries: readonly Entry[], steps: readonly Step[]): Name[] {
  const counted = new Set(steps.map(({ at }) => at));
  const labels = entries.map((entry, at) => trimmed(withoutPrices(entry, counted.has(at))));
  const hasName = labels.map((label) => hasWord(tidied(label)));
  const freeRows = (at: number, direction: number) => {
    const rows = [at + direction, at + 2 * direction];
    const end = rows.findIndex((row) => counted.has(row) || !entries[row]);
    return end < 0 ? rows : rows.slice(0, end);
  };
  const nameRow = (at: number, direction: number) =>
    freeRows(at, direction).find(
      (row) =>
        hasName[row] &&
        !says(entries[row]!, 'total', 'subtotal', 'due', 'net', 'aside', 'saved', 'tender'),
    );

  const nameless = [...counted].filter((at) => !hasName[at]);
  const namesFound = (direction: number) =>
    nameless
      .map((at) => nameRow(at, direction))
      .filter((row) => row !== undefined && !NO_NAME.test(labels[row]!)).length;
  const side = namesFound(1) > namesFound(-1) ? 1 : -1;

  // "1 Slow-cooked lamb with" goes on in the row that has the price.
  const startsItem = (at: number) => /^\d\d? +[A-Za-z]{2}/.test(labels[at] ?? '');
  const countsLead = [...counted].some(startsItem);
  const wrapsFromAbove = (at: number) =>
    countsLead &&
    !startsItem(at) &&
    startsItem(at - 1) &&
    !entries[at - 1]!.price &&
    !counted.has(at - 1) &&
    labels[at - 1]!.length > WRAPPING_LENGTH;

  return steps.map(({ at, role: { amount } }) => {
    const named = hasName[at] ? at : (nameRow(at, side) ?? nameRow(at, -side) ?? at);
    const start = wrapsFromAbove(named) ? named - 1 : named;
    const { count, name } = splitCount(labels.slice(start, named + 1).join(' '), amount);
    const multiplier = [at, ...freeRows(at, 1), ...freeRows(at, -1)]
      .map((row) => multiplierIn(entries[row]!.text, entries[row]!.figures, amount))
      .find(Boolean);
    const quantity =
      multiplier ??
      count ??
      splitCount(labels[at]!, amount).count ??
      countByUnitPrice(entries[at]!.text, entries[at]!.figures, amount) ??
      1;
    return { description: tidied(name), quantity, at: start };
  });
}
