import type { Row } from '../layout/box';
import type { Notation } from '../words/figures';
import { entryOf, says, textOf, type Entry, type OtherReadings } from './entry';
import { setSuggestionsAside } from './suggestions';

/** In heights of text. */
const COLUMN_WIDTH = 2.5;
const INDENT = 0.8;

const endOf = ({ row }: Entry) => row.at(-1)!.right;

/** "Tax 0.33  Total 6.82" is two entries. */
function entriesIn(row: Row, notation: Notation, others: OtherReadings): Entry[] {
  const other = row.some(({ line }) => others.has(line)) ? textOf(row, others) : '';
  const whole = entryOf(row, textOf(row), other, notation);
  const { text, figures, wording } = whole;
  if (figures.length < 2 || wording.cues.size < 2) return [whole];
  const parts = figures.map(({ end }, at) =>
    entryOf(row, text.slice(figures[at - 1]?.end, end), '', notation),
  );
  return parts.every((part) => says(part, 'subtotal', 'tax', 'total', 'due', 'tender', 'change'))
    ? parts
    : [whole];
}

/** Against the nearest priced rows only, since perspective makes the margins drift. */
function markColumn(entries: readonly Entry[]): Entry[] {
  const priced = entries.filter(({ price }) => price);
  let passed = 0;
  return entries.map((entry) => {
    const near = priced.slice(Math.max(0, passed - 3), passed + 4);
    if (entry.price) passed++;
    const column = near.map(endOf).sort((a, b) => b - a)[1] ?? -Infinity;
    const above = priced.slice(Math.max(0, passed - 5), passed);
    return {
      ...entry,
      inColumn: endOf(entry) > column - COLUMN_WIDTH,
      isIndented: above.some(({ row }) => row[0]!.left < entry.row[0]!.left - INDENT),
    };
  });
}

/** "TOTAL" on a row of its own names the bare amount next to it. */
function lendLabel(entry: Entry, at: number, entries: readonly Entry[]): Entry {
  if (!entry.price || entry.topic !== 'plain' || entry.wording.letters > 2) return entry;
  const label = [entries[at - 1], entries[at + 1]].find(
    (near) => near && near.certainty > 0.9 && !near.price && near.misreadings.length === 0,
  );
  return label && entry.figures.length < 2
    ? { ...entry, topic: label.topic, wording: label.wording, certainty: 0.6 }
    : entry;
}

/** What each row says, in the light of its neighbours. */
export const entriesOf = (
  rows: readonly Row[],
  notation: Notation,
  others: OtherReadings,
): Entry[] =>
  setSuggestionsAside(
    markColumn(rows.flatMap((row) => entriesIn(row, notation, others))).map(lendLabel),
  );
