import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ledger, receipt, withFirstReceipt } from '../../../../test/support/ledgers';
import { contextIn, printed, read, recognitionOf } from '../../../../test/support/printed';
import { fillFromReading } from '../edits/reading';
import { LIMITS } from '../model/limits';
import { sumOf } from '../money/sum';
import { parseReceipt } from './parse-receipt';
import { KEYWORDS } from './words/keywords';

const price = (minor) => (minor / 100).toFixed(2);

const keyword = fc.constantFrom(
  ...Object.values(KEYWORDS.english).flatMap((list) => list.split(', ')),
);
const amount = fc.oneof(
  fc.constantFrom(100, 200, 300, -100, -200).map(price),
  fc.integer({ min: -2e12, max: 2e12 }).map(price),
  fc.stringMatching(/^[-$€(]?[\d.,' ]{1,18}[-)%x@]?$/),
);
const word = fc.oneof(
  keyword,
  amount,
  fc.constantFrom('Soup', '0 x', 'CHF', '31/12/26'),
  fc.string({ unit: 'binary' }),
);
const words = fc.array(word, { maxLength: 4 }).map((some) => some.join(' '));
const point = fc.record({
  x: fc.oneof(fc.double({ min: 0, max: 1 }), fc.double()),
  y: fc.double({ min: 0, max: 1 }),
});
const anyBox = fc.record(
  {
    text: words,
    confidence: fc.double({ min: 0, max: 1, noNaN: true }),
    page: fc.integer({ min: 1, max: 3 }),
    corners: fc.tuple(point, point, point, point),
  },
  { requiredKeys: ['text', 'confidence'] },
);
const anyPrint = fc
  .array(fc.tuple(words, amount), { maxLength: 40, size: 'max' })
  .map((rows) => printed(rows.map((row) => row.join(' | ')).join('\n')));

function expectStorable(reading, currencyCode = 'USD') {
  const empty = ledger([receipt({ merchant: '', date: null, printedTotalMinor: null })], {
    currencyCode,
  });
  expect(withFirstReceipt(empty, fillFromReading(reading)).receipts[0].lines).toHaveLength(
    reading.lines.length,
  );
  // JSON has no undefined, NaN or -0.
  expect(JSON.parse(JSON.stringify(reading))).toStrictEqual(reading);
}

describe('parseReceipt', () => {
  it('gives a receipt that can be stored, whatever was recognized', () => {
    const boxes = fc.oneof(fc.array(anyBox), anyPrint);
    fc.assert(
      fc.property(boxes, fc.constantFrom('USD', 'JPY', 'KWD', 'IDR'), (lines, currencyCode) => {
        expectStorable(parseReceipt(recognitionOf(lines), contextIn(currencyCode)), currencyCode);
      }),
      { numRuns: 400 },
    );
  });

  it('reads back any plain bill, and keeps every line of one that is off', () => {
    const prices = fc.array(
      fc.integer({ min: 100, max: 9999 }).map((tens) => 10 * tens),
      { minLength: 1, maxLength: 30 },
    );
    fc.assert(
      fc.property(prices, fc.constantFrom(0, 3), (amounts, off) => {
        const total = sumOf(amounts, (one) => one) + 70 + off;
        const rows = [
          ...amounts.map((one) => `Dish | ${price(one)}`),
          'Tax | 0.70',
          `Total | ${price(total)}`,
        ];
        const reading = read(rows.join('\n'));
        expect(reading.lines.map(({ amountMinor }) => amountMinor)).toEqual(amounts);
        expect(reading).toMatchObject({ totalMinor: total, adjustments: [{ amountMinor: 70 }] });
      }),
    );
  });

  it('reads the longest receipt that can be stored, savings and all', () => {
    const amounts = Array.from(
      { length: LIMITS.linesPerReceipt },
      (_, at) => 100 + ((at * 37) % 900),
    );
    const rows = amounts.map(
      (one, at) => `Goods | ${price(one)}${at % 5 ? '' : '\nDiscount | 0.10'}`,
    );
    const total = sumOf(amounts, (one) => one);
    const reading = read([...rows, `Total | ${price(total)}`].join('\n'));
    expect(reading.lines.map(({ amountMinor }) => amountMinor)).toEqual(amounts);
    expect(reading.totalMinor).toBe(total);
  });

  it.each([
    ['more lines than fit', 'Bun | 1.00\n'.repeat(2100)],
    ['more charges than fit', `Bun | 1.00\n${'Tax | 0.10\n'.repeat(80)}`],
    ['totals without end', 'Total | 1.00\nCash | 1.00\n'.repeat(1000)],
    ...['1', '1.', '1,000', ' 1', 'a ', 'total', '-', '1/', 'ﷺ'].map((unit) => [
      `endless "${unit}"`,
      `${unit.repeat(20_000)}\n`.repeat(20),
    ]),
  ])('gets through %s', (_what, text) => {
    expectStorable(read(text));
  });
});
