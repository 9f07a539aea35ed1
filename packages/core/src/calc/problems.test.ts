import { expect, it } from 'vitest';
import {
  adjustment,
  amountsOf,
  customLine,
  dollars,
  line,
  PEOPLE,
  receipt,
} from '../../../../test/support/ledgers';
import { currencyOf } from '../money/currencies';
import { breakdownOf } from './breakdown';
import { describeProblem } from './problems';

function judged(fields) {
  const { problems, counted } = breakdownOf(
    receipt({ lines: [line(1950, ['ben'])], ...fields }),
    PEOPLE,
  );
  return { counted, problems: problems.map((problem) => describeProblem(problem, dollars)) };
}

const taxed = (anas, bens) => ({
  lines: [line(anas, ['ana']), line(bens, ['ben'])],
  adjustments: [adjustment('tax', 60)],
});
const tip = adjustment('tip', 300, { allocation: 'custom', customShares: amountsOf({ cy: 301 }) });

it.for([
  ['Enter the printed total', { printedTotalMinor: null, payments: amountsOf({ ana: null }) }],
  ['The lines are 0.50 short', { printedTotalMinor: 2000 }],
  ['The lines are 0.01 over', { printedTotalMinor: 1949 }],
  ['The lines are 1.00 short', { lines: [line(-400, ['ben'])], printedTotalMinor: -500 }],
  ['2 lines need a person', { lines: [line(1, []), line(2, [])], adjustments: [tip] }],
  ['The shares of “Item” are 1.00 short', { lines: [customLine(-500, { ben: -400 })] }],
  ['The shares of “Tip” are 0.01 over', { adjustments: [tip] }],
  ['Refunds nearly cancel the lines, so give “Tax” an equal or custom split', taxed(1000, -941)],
  ['Enter what the CHF total cost', { foreign: currencyOf('CHF') }],
  ['Choose who paid', { payments: [] }],
  ['The payments are 0.50 short', { payments: amountsOf({ ana: 1000, ben: 900 }) }],
])('keeps a receipt out of the balances with “%s”', ([problem, fields]) => {
  expect(judged(fields)).toEqual({ counted: false, problems: [problem] });
});

it.for([
  ['two payers', { payments: amountsOf({ ana: 1000, ben: 950 }) }],
  ['a return slip whose payment is its size', { lines: [line(-400, ['ben'])] }],
  ['a total of 0 and no payer', { adjustments: [adjustment('discount', 1950)], payments: [] }],
  ['mixed signs whose subtotal equals the tax', taxed(1000, -940)],
  ['a tax larger than lines of one sign', taxed(10, 5)],
])('finds nothing wrong with %s', ([, fields]) => {
  expect(judged(fields)).toEqual({ counted: true, problems: [] });
});

it('counts a receipt that lacks only its date', () => {
  expect(judged({ date: null })).toEqual({ counted: true, problems: ['Set the date'] });
});
