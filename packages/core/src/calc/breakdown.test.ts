import { describe, expect, it } from 'vitest';
import {
  adjustment,
  amountsOf,
  customLine,
  dollars,
  line,
  PEOPLE,
  receipt,
  sharesOf,
  weightedLine,
} from '../../../../test/support/ledgers';
import { breakdownOf } from './breakdown';
import { shareReason } from './reasons';

const splitOf = (one, people = PEOPLE) => breakdownOf(receipt({ lines: [one] }), people).lines[0];
const adjusted = (lines, one) =>
  breakdownOf(receipt({ lines, adjustments: [one] }), PEOPLE).adjustments[0];
const RATE = { inputType: 'percent' };

describe('a line', () => {
  it.for([
    ['equally', line(1000, ['ana', 'ben', 'cy']), { ana: 334, ben: 333, cy: 333 }],
    ['whoever was tapped first', line(1001, ['cy', 'ben']), { ben: 501, cy: 500 }],
    ['whatever its quantity', line(792, ['ana'], { quantity: 0.792 }), { ana: 792 }],
    ['as a refund', line(-1000, ['ana', 'ben', 'cy']), { ana: -334, ben: -333, cy: -333 }],
    ['by weights', weightedLine(100, { cy: 4, ben: 1, ana: 1 }), { ana: 17, ben: 17, cy: 66 }],
    ['as a refund by weights', weightedLine(-100, { ana: 1, ben: 2 }), { ana: -33, ben: -67 }],
    ['by amounts, of which one is 0', customLine(500, { ana: 0, ben: 500 }), { ana: 0, ben: 500 }],
  ])('is split %s', ([, one, expected]) => {
    expect(sharesOf(splitOf(one))).toEqual(expected);
  });

  it('gives a leftover unit by sortOrder, and then by id', () => {
    const people = [
      { id: 'ana', sortOrder: 5 },
      { id: 'cy', sortOrder: 2 },
      { id: 'ben', sortOrder: 2 },
    ];
    expect(sharesOf(splitOf(line(1, ['ana', 'cy', 'ben']), people))).toEqual({
      ben: 1,
      cy: 0,
      ana: 0,
    });
  });
});

describe('a proportional adjustment', () => {
  it.for([
    [101, 600, 400, { ana: 61, ben: 40 }],
    [909, 8591, 500, { ana: 859, ben: 50 }],
    [60, 1000, -400, { ana: 100, ben: -40 }],
    [101, 400, -400, { ana: 51, ben: 50 }],
  ])('of %i on lines of %i and %i gives %j', ([tax, anas, bens, expected]) => {
    const lines = [line(anas, ['ana']), line(bens, ['ben'])];
    expect(sharesOf(adjusted(lines, adjustment('tax', tax)))).toEqual(expected);
  });

  it('goes by each person’s sum of line shares', () => {
    const lines = [line(1000, ['ana', 'ben']), line(1000, ['ben'])];
    expect(sharesOf(adjusted(lines, adjustment('discount', 402)))).toEqual({
      ana: -101,
      ben: -301,
    });
  });

  it('keeps back the part of the lines that nobody has yet', () => {
    const lines = [line(600, ['ana']), line(400, [])];
    expect(sharesOf(adjusted(lines, adjustment('tax', 100)))).toEqual({ ana: 60 });
  });
});

it('splits equally among the people with a line, or everyone if there are no lines', () => {
  const fee = adjustment('fee', 100, { allocation: 'equal' });
  expect(sharesOf(adjusted([line(900, ['cy']), line(1, ['ben'])], fee))).toEqual({
    ben: 50,
    cy: 50,
  });
  expect(sharesOf(adjusted([], fee))).toEqual({ ana: 34, ben: 33, cy: 33 });
  expect(sharesOf(adjusted([], adjustment('fee', 100)))).toEqual({ ana: 34, ben: 33, cy: 33 });
});

it('subtracts discounts and refunds, and takes every rate of the lines alone', () => {
  const adjustments = [
    adjustment('discount', 1000, RATE),
    adjustment('tax', 1000, RATE),
    adjustment('tip', 2000, RATE),
    adjustment('fee', 30),
    adjustment('refund', 7),
  ];
  const lines = [line(1425, ['ana']), line(-400, ['ana'])];
  const breakdown = breakdownOf(receipt({ lines, adjustments }), PEOPLE);
  expect(breakdown.adjustments.map((one) => one.amountMinor)).toEqual([-102, 102, 205, 30, -7]);
  expect(breakdown).toMatchObject({ subtotalMinor: 1025, computedTotalMinor: 1253 });
});

it.for([
  ['tax', 1000, { ana: 70, cy: 30 }],
  ['discount', 1000, { ana: -70, cy: -30 }],
  ['tax', -1000, { ana: -70, cy: -30 }],
  ['discount', -1000, { ana: 70, cy: 30 }],
])(
  'gives the custom shares of a %s rate on %i the sign of its effect',
  ([kind, base, expected]) => {
    const custom = { ...RATE, allocation: 'custom', customShares: amountsOf({ ana: 70, cy: 30 }) };
    expect(sharesOf(adjusted([line(base, ['ana'])], adjustment(kind, 1000, custom)))).toEqual(
      expected,
    );
  },
);

it('says how each share arose', () => {
  const reasons = (split) => split.shares.map((share) => shareReason(split, share, dollars));
  expect(reasons(splitOf(line(1000, ['ana'])))).toEqual(['all of 10.00']);
  expect(reasons(splitOf(customLine(500, { ben: 500 })))).toEqual(['set amount of 5.00']);
  expect(reasons(splitOf(weightedLine(1000, { ana: 2, ben: 1 })))).toEqual([
    '2/3 of 10.00, plus 0.01 leftover',
    '1/3 of 10.00',
  ]);
  expect(
    reasons(adjusted([line(600, ['ana']), line(400, ['ben'])], adjustment('tax', 101))),
  ).toEqual(['tax of 1.01 on 6.00 of 10.00, plus 0.01 leftover', 'tax of 1.01 on 4.00 of 10.00']);
});
