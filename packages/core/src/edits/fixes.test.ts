import { expect, it } from 'vitest';
import {
  adjustment,
  dollars,
  ledger,
  line,
  receipt,
  withFirstReceipt,
} from '../../../../test/support/ledgers';
import { breakdownOf } from '../calc/breakdown';
import { suggestFixes } from './fixes';

const lines = [
  line(4300, ['ana'], { description: 'Fish' }),
  line(800, ['ben'], { description: 'Soup' }),
];
const tenPercent = adjustment('tax', 1000, { inputType: 'percent' });

it.for([
  [['Make the total 61.20'], 5100, { adjustments: [adjustment('tip', 1020)] }],
  [['Add 10.00 as tip'], 6100, {}],
  [['Add 10.00 as tip'], 7000, { adjustments: [adjustment('tip', 900, { label: 'Gratuity' })] }],
  [['Make the total 61.20'], 5865, { adjustments: [adjustment('tip', 1020)] }],
  [[], 6100, { lines: [lines[0], { ...lines[1], doubtful: true }] }],
  [['Remove the tax'], 5100, { adjustments: [tenPercent] }],
  [['Remove that line'], 4300, {}],
  [['Add it once more', 'Add 8.00 as tip'], 5900, {}],
  [['Make it a refund line'], 3500, {}],
  [['Add −0.02 as rounding'], 5098, {}],
  [['Add one line of 20.00'], 2000, { lines: [] }],
  [['Use 51.00 as the total'], null, {}],
  [['Use 51.00 as the total'], 1234, { sourceKind: 'manual' }],
  [[], 1234, {}],
  [[], 5100, {}],
  [[], null, { lines: [] }],
  // The difference equals the soup, but removing that would change the tax too.
  [[], 4810, { adjustments: [tenPercent] }],
])(
  'offers %j for a total of %s, and each makes it add up',
  ([expected, printedTotalMinor, fields]) => {
    const trip = ledger([receipt({ sourceKind: 'camera', lines, printedTotalMinor, ...fields })]);
    const fixes = suggestFixes(trip.receipts[0], trip, dollars);
    expect(fixes.map(({ action }) => action)).toEqual(expected);
    for (const { edit } of fixes) {
      expect(
        breakdownOf(withFirstReceipt(trip, edit).receipts[0], trip.people).differenceMinor,
      ).toBe(0);
    }
  },
);
