import { says, type Entry } from '../meaning/entries';
import type { Step } from '../meaning/search';
import { LETTERS } from '../words/cues';
import { multiplierIn, splitCount } from '../words/quantity';

export interface Name {
  description: string;
  quantity: number;
  /** The row that the description is on. */
  at: number;
}

const UNITS = /\b(x|kg|[l1i]bs?|stk?|pcs?|ea|each|units?|eur|usd|rm|rp|for|was|now|sr|zrl?)\b/gi;
const WORDS = new RegExp(`[${LETTERS}]{2,}`, 'g');
const EDGES = new RegExp(`^[^\\d${LETTERS}(#]+|[^\\d${LETTERS})%]+$`, 'g');

/** The text before a row's prices, without article numbers and currency signs. */
export function labelOf({ text, figures, price, misreadings }: Entry): string {
  let end = (price ?? misreadings[0])?.start ?? text.length;
  for (const figure of [...figures].reverse()) {
    if (figure.end <= end && !text.slice(figure.end, end).replace(UNITS, '').match(WORDS))
      end = figure.start;
  }
  return (
    (price ? text.slice(0, end) : text)
      .replace(/\d{6,}\w?|(\d+ ?)?@.*|\b(RM|Rp|EUR|USD|CHF)\W*$/g, ' ')
      // A column of quantities.
      .replace(/ {2}\d{1,3} ?[xX]?\W*$/, '')
      .replace(/\s+/g, ' ')
      .replace(EDGES, '')
  );
}

const hasName = (entry: Entry) =>
  (labelOf(entry).replace(/\d/g, ' ').replace(UNITS, '').match(WORDS)?.join('').length ?? 0) >= 2;

/** A description and a quantity for each step. Either may be on a row above or below the price. */
export function namesOf(entries: readonly Entry[], steps: readonly Step[]): Name[] {
  const counted = new Set(steps.map(({ at }) => at));
  const freeRows = (at: number, direction: number) => {
    const rows = [at + direction, at + 2 * direction];
    const end = rows.findIndex((row) => counted.has(row) || !entries[row]);
    return end < 0 ? rows : rows.slice(0, end);
  };
  const nameRow = (at: number, direction: number) =>
    freeRows(at, direction).find(
      (row) =>
        !says(entries[row]!, 'total', 'subtotal', 'net', 'aside', 'saved') &&
        hasName(entries[row]!),
    );

  const nameless = new Set(steps.map(({ at }) => at).filter((at) => !hasName(entries[at]!)));
  const namesFound = (direction: number) =>
    [...nameless].filter((at) => nameRow(at, direction) !== undefined).length;
  const side = namesFound(1) > namesFound(-1) ? 1 : -1;

  return steps.map(({ at, role: { amount } }) => {
    const named = nameless.has(at) ? (nameRow(at, side) ?? nameRow(at, -side) ?? at) : at;
    const { count, name } = splitCount(labelOf(entries[named]!), amount);
    const rates = [...freeRows(at, 1), ...freeRows(at, -1)].filter(
      (row) => entries[row]!.figures.length > 0,
    );
    const multiplier = [at, named, ...rates]
      .map((row) => multiplierIn(entries[row]!.text, entries[row]!.figures, amount))
      .find(Boolean);
    return { description: name, quantity: multiplier ?? count ?? 1, at: named };
  });
}
