import { currencyOf, type Point } from '@tallyslip/core';
import {
  parseReceipt,
  type Reading,
  type ReadingContext,
  type Recognition,
  type RecognizedLine,
} from '@tallyslip/core/reading';
import { expect } from 'vitest';
import { EN_US } from './ledgers';

const COLUMNS = 44;

/**
 * The boxes that a recognizer would find on a till's print. Two spaces part boxes, and what
 * follows a `|` is set flush right. `warp` moves each corner, as a careless photo would.
 */
export function printed(text: string, warp = (point: Point) => point, page = 1): RecognizedLine[] {
  const rows = text.replace(/^\n/, '').split('\n');
  const margin = /^ */.exec(rows[0]!)![0].length;
  const at = (column: number, row: number) =>
    warp({ x: 0.2 + (0.6 * column) / COLUMNS, y: 0.2 + (0.6 * row) / Math.max(rows.length, 20) });

  return rows.flatMap((source, row) => {
    const [left = '', right = ''] = source.slice(margin).split(/ ?\| /);
    const cells = `${left}  `.padEnd(COLUMNS - right.length) + right;
    return [...cells.matchAll(/\S+( \S+)*/g)].map(({ 0: cell, index: start }): RecognizedLine => {
      const [end, bottom] = [start + cell.length, row + 0.9];
      const corners = [at(start, row), at(end, row), at(end, bottom), at(start, bottom)] as const;
      return { text: cell, confidence: 0.98, page, corners };
    });
  });
}

export const recognitionOf = (lines: RecognizedLine[]): Recognition => ({
  text: lines.map(({ text }) => text).join('\n'),
  lines,
});

export const contextIn = (currencyCode = 'USD', locale = EN_US): ReadingContext => ({
  currency: currencyOf(currencyCode),
  locale,
  today: '2027-01-08',
});

/** Semicolons part rows too. */
export const read = (text: string, currencyCode = 'USD', locale = EN_US): Reading =>
  parseReceipt(
    recognitionOf(printed(text.replaceAll('; ', '\n'))),
    contextIn(currencyCode, locale),
  );

/** A reading's money at a glance: `600 400 tax 101 = 1101`. */
export const sumsOf = ({ lines, adjustments, totalMinor }: Reading): string =>
  [
    ...lines.map(({ amountMinor }) => amountMinor),
    ...adjustments.map(({ kind, amountMinor }) => `${kind} ${amountMinor}`),
    `= ${totalMinor}`,
  ].join(' ');

export const MEAL = 'Soup | 6.00; Salad | 4.50';

/** The body of a table of cases. */
export const reads = (_trap: string, rows: string, sums: string, currencyCode = 'USD') =>
  expect(sumsOf(read(rows, currencyCode))).toBe(sums);
