import { multiplierIn, RATE } from '../words/quantity';
import { costOfAct } from './costs';
import { says, type Entry } from './entry';
import type { Landmarks } from './totals';

/** The row's price times a quantity is a neighbour's price. */
function isUnitPrice({ text, figures }: Entry, near: Entry | undefined): boolean {
  if (!near?.price) return false;
  const both = `${text} ${near.text.slice(0, near.price.start)}`;
  return multiplierIn(both, figures, near.price.minor) !== null;
}

/** A rate, a net amount and the tax on it, with no name. */
function isTaxTable({ text, figures, wording }: Entry): boolean {
  if (figures.length < 2 || figures.length > 4 || wording.letters > 6) return false;
  const rates = (text.match(/\d+([.,]\d+)?/g) ?? []).map((rate) => Number(rate.replace(',', '.')));
  return rates.some(
    (rate) =>
      rate >= 2 &&
      rate <= 27 &&
      figures.some((net) =>
        figures.some((tax) => tax.minor > 0 && Math.abs((net.minor * rate) / 100 - tax.minor) <= 1),
      ),
  );
}

function sortOf(entry: Entry): string | null {
  const { topic, wording, price } = entry;
  if (says(entry, 'total', 'subtotal', 'due')) return `sum of ${price!.minor}`;
  if (topic === 'department' || topic === 'net') return says(entry) ? topic : null;
  return topic === 'plain' ? null : wording.phrase;
}

/** What it costs to leave a priced row out of the sum, and the sort of row that this makes it. */
export function excuseOf(entries: readonly Entry[], at: number, { ceiling, total }: Landmarks) {
  const [above, entry, below] = [entries[at - 1], entries[at]!, entries[at + 1]];
  const { text, figures, topic, inColumn } = entry;
  const { minor, start, end } = entry.price!;
  const isRate = figures.length === 1 && RATE.test(text);
  const isUnit = isUnitPrice(entry, above) || isUnitPrice(entry, below);
  const excuses: [applies: boolean, cost: number, sort: string | null][] = [
    [true, costOfAct('note', entry), sortOf(entry)],
    [isUnit, isRate || !inColumn ? 0 : 4.5, 'unit price'],
    [isRate, inColumn ? 1.5 : 0, 'rate'],
    [
      says(entry, 'subtotal') &&
        below?.topic === 'tax' &&
        minor + (below.price?.minor ?? NaN) === total,
      2,
      'net',
    ],
    [isTaxTable(entry), 1, 'tax table'],
    [topic === 'plain' && minor > ceiling, 1, 'too large'],
    [!inColumn && !says(entry, 'total', 'subtotal'), 1.5, 'off the column'],
    [/^ ?\)/.test(text.slice(end)), 1.5, 'in brackets'],
    [entry.wording.letters < 3 || figures.length === 0, 5, null],
    [entry.isIndented && !says(entry), 5, 'indented'],
    [topic === 'tax' && above?.topic === 'tax' && entry.wording.cues.has('total'), 0, 'all taxes'],
    [minor < 0, 3, 'negative'],
    [above?.price?.minor === minor, 4.2, `again as ${text.slice(0, start)}`],
  ];
  const [, cost, sort] = excuses
    .filter(([applies]) => applies)
    .reduce((a, b) => (b[1] < a[1] ? b : a));
  return { cost, sort };
}
