import type { Currency } from '../model/types';
import { billOf } from './details/bill';
import { foreignCurrencyOf, setConversionsAside } from './details/currency';
import { dateOf } from './details/date';
import { merchantOf } from './details/merchant';
import type { Row } from './layout/box';
import { rowsOf } from './layout/rows';
import { entriesOf } from './meaning/entries';
import { textOf, type Entry, type OtherReadings } from './meaning/entry';
import { addsUp } from './meaning/path';
import { solve, type Solution } from './meaning/search';
import type { Reading, ReadingContext, Recognition, RecognizedLine } from './types';
import { notationOf } from './words/figures';

export interface Analysis extends Solution {
  entries: readonly Entry[];
  foreign: Currency | null;
}

/** How many rows a price may sit off its name, on flat paper and on folded. */
const SLACK = { flat: 0.75, folded: 1.3 };
/** A fold is assumed only where the receipt then adds up, with this much less surprise. */
const FOLD_COST = 1;

function analyseRows(rows: readonly Row[], home: Currency, others: OtherReadings): Analysis {
  const texts = rows.map((row) => textOf(row));
  const entriesIn = ({ minorExponent }: Currency) =>
    entriesOf(rows, notationOf(texts, minorExponent), others);
  const asHome = entriesIn(home);
  const foreign = foreignCurrencyOf(asHome, home);
  const entries = setConversionsAside(foreign ? entriesIn(foreign) : asHome, foreign ?? home);
  return { entries, foreign, ...solve(entries) };
}

/** Boxes to rows, rows to what they say, and that to the roles that the arithmetic supports. */
export function analyse(
  lines: readonly RecognizedLine[],
  home: Currency,
  others: OtherReadings = new Map(),
): Analysis {
  const flat = analyseRows(rowsOf(lines, SLACK.flat), home, others);
  if (flat.cost <= FOLD_COST) return flat;
  const rows = rowsOf(lines, SLACK.folded);
  if (rows.every((row, at) => textOf(row) === flat.entries[at]?.text)) return flat;
  const folded = analyseRows(rows, home, others);
  return addsUp(folded.steps) && folded.cost + FOLD_COST < flat.cost ? folded : flat;
}

export function readingOf({ entries, steps, foreign }: Analysis, context: ReadingContext): Reading {
  const texts = [...new Set(entries.map(({ row }) => row))].map((row) =>
    row.map(({ line }) => line.text).join(' '),
  );
  const firstItem = steps.find(({ role }) => role.act === 'item')?.at ?? entries.length;
  return {
    text: texts.join('\n'),
    merchant: merchantOf(entries, firstItem),
    date: dateOf(
      entries.map(({ text }) => text),
      { ...context, currency: foreign ?? context.currency },
    ),
    ...billOf(entries, steps),
    ...(foreign && { foreign }),
  };
}

/** Recognized boxes to what the editor opens with. */
export const parseReceipt = ({ lines }: Recognition, context: ReadingContext): Reading =>
  readingOf(analyse(lines, context.currency), context);
