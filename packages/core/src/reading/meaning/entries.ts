import type { Row } from '../layout/box';
import { percentIn, type Notation } from '../words/figures';
import { entryOf, says, type Entry, type OtherReadings } from './entry';

/** In heights of text. */
const COLUMN_WIDTH = 2.5;

const endOf = ({ row }: Entry) => row.at(-1)!.right;

/** Against the nearest prices only, since perspective makes the column drift. */
function markColumn(entries: readonly Entry[]): Entry[] {
  const ends = entries.filter(({ price }) => price).map(endOf);
  let passed = 0;
  return entries.map((entry) => {
    const near = ends.slice(Math.max(0, passed - 3), passed + 4).sort((a, b) => b - a);
    if (entry.price) passed++;
    return { ...entry, inColumn: endOf(entry) > (near[1] ?? -Infinity) - COLUMN_WIDTH };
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

export const asAside = (entry: Entry): Entry => ({ ...entry, topic: 'aside', certainty: 1 });

/** A table of tips gives several rates of one amount, and may give the total with each. */
function setSuggestionsAside(entries: readonly Entry[]): Entry[] {
  const offers = entries.map(({ text, topic, figures: [tip] }) => {
    const percent = tip && ['tip', 'plain', 'total', 'aside'].includes(topic) ? percentIn(text) : 0;
    return tip && percent >= 10 ? { percent, base: tip.minor / percent } : null;
  });
  const suggested = offers.map(
    (offer, at) =>
      offer &&
      offers
        .slice(Math.max(0, at - 2), at + 3)
        .some(
          (other) =>
            other &&
            other.percent !== offer.percent &&
            Math.abs(other.base / offer.base - 1) < 0.02,
        ),
  );
  const hasOwnTotal = (at: number) =>
    suggested[at - 1] && (suggested[at + 1] || (suggested[at - 3] && !suggested[at - 2]));
  return entries.map((entry, at) =>
    suggested[at] || (says(entry, 'total') && hasOwnTotal(at)) ? asAside(entry) : entry,
  );
}

/** What each row says, in the light of its neighbours. */
export const entriesOf = (
  rows: readonly Row[],
  notation: Notation,
  others: OtherReadings,
): Entry[] =>
  setSuggestionsAside(markColumn(rows.map((row) => entryOf(row, notation, others))).map(lendLabel));
