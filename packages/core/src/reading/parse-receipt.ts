import type { Currency } from '../model/types';
import { billOf } from './details/bill';
import { foreignCurrencyOf, setConversionsAside } from './details/currency';
import { dateOf } from './details/date';
import { merchantOf } from './details/merchant';
import type { Row } from './layout/box';
import { rowsOf } from './layout/rows';
import { doubtfulRows } from './meaning/doubts';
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

/** A reading that costs no more than this needs no second opinion. */
export const CONVINCING = 4;

/** Where a fold leaves each price beside the wrong name, the column is tried this many rows off. */
const SHIFTS = [0.6, -0.6, 1.1, -1.1];
const SHIFT_COST = 2.5;
const MOST_SHIFTED = 7;

function analyseRows(rows: readonly Row[], home: Currency, others: OtherReadings): Analysis {
  const texts = rows.map((row) => textOf(row));
  const entriesIn = ({ minorExponent }: Currency) =>
    entriesOf(rows, notationOf(texts, minorExponent), others);
  const asHome = entriesIn(home);
  const foreign = foreignCurrencyOf(asHome, home);
  const entries = setConversionsAside(foreign ? entriesIn(foreign) : asHome, foreign ?? home);
  return { entries, foreign, ...solve(entries) };
}

export function analyse(
  lines: readonly RecognizedLine[],
  home: Currency,
  others: OtherReadings = new Map(),
): Analysis {
  let best = analyseRows(rowsOf(lines), home, others);
  for (const shift of SHIFTS) {
    if (best.cost <= CONVINCING) break;
    const shifted = analyseRows(rowsOf(lines, shift), home, others);
    const cost = shifted.cost + SHIFT_COST + Math.abs(shift);
    if (cost < Math.min(best.cost, MOST_SHIFTED) && addsUp(shifted.steps))
      best = { ...shifted, cost };
  }
  return best;
}

export function readingOf({ entries, steps, foreign }: Analysis, context: ReadingContext): Reading {
  const texts = entries.map(({ row }) => row.map(({ line }) => line.text).join(' '));
  const firstItem = steps.find(({ role }) => role.act === 'item')?.at ?? entries.length;
  return {
    text: texts.join('\n'),
    merchant: merchantOf(entries, firstItem),
    date: dateOf(
      entries.map(({ text }) => text),
      { ...context, currency: foreign ?? context.currency },
    ),
    ...billOf(entries, steps, doubtfulRows(entries, steps)),
    ...(foreign && { foreign }),
  };
}

/** Recognized boxes to what the editor opens with. */
export const parseReceipt = ({ lines }: Recognition, context: ReadingContext): Reading =>
  readingOf(analyse(lines, context.currency), context);
