import { expect, it } from 'vitest';
import { ledger, line, receipt, withFirstReceipt } from '../../../../test/support/ledgers';
import { currencyOf } from '../money/currencies';
import { fillFromReading } from './reading';

const READING = {
  text: 'all of it',
  merchant: 'Market',
  date: '2026-12-30',
  totalMinor: 850,
  lines: [
    { description: 'Cheese '.repeat(40), quantity: 0.792, amountMinor: 900, ocrConfidence: 0.4 },
    { description: 'Coupon', quantity: 1, amountMinor: -100, ocrConfidence: 1, followsIndex: 0 },
  ],
  adjustments: [{ kind: 'tax', amountMinor: 50, label: 'City tax' }],
};

function filled(fields, reading = {}) {
  const start = ledger([receipt({ merchant: '', date: null, printedTotalMinor: null, ...fields })]);
  return withFirstReceipt(start, fillFromReading({ ...READING, ...reading })).receipts[0];
}

it('fills in what was read, and assumes no people and no payer', () => {
  const { lines, ...rest } = filled({});
  expect(rest).toMatchObject({
    merchant: 'Market',
    date: '2026-12-30',
    printedTotalMinor: 850,
    ocrText: 'all of it',
    payments: [],
    adjustments: [{ kind: 'tax', label: 'City tax', value: 50, allocation: 'proportional' }],
  });
  expect(lines).toMatchObject([
    { quantity: 0.792, amountMinor: 900, ocrConfidence: 0.4, shares: [] },
    { amountMinor: -100, followsLineId: lines[0].id },
  ]);
  expect(lines[0].description).toHaveLength(200);
});

it('adds only the text to a receipt that was typed in', () => {
  const typed = { merchant: 'Tasca', date: '2027-01-02', lines: [line(100, ['ana'])] };
  expect(filled(typed)).toMatchObject({ ...typed, printedTotalMinor: null, ocrText: 'all of it' });
});

it.for([
  [undefined, 'CHF', 'CHF'],
  ['CHF', undefined, 'CHF'],
  ['CHF', 'USD', undefined],
])('with %s chosen and %s read, takes %s as the foreign currency', (codes) => {
  const [chosen, read, expected] = codes.map((code) => code && currencyOf(code));
  expect(filled({ foreign: chosen }, { foreign: read }).foreign).toEqual(expected);
});
