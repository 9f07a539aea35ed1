import { describe, expect, it } from 'vitest';
import {
  customLine,
  ledger,
  line,
  owedOnFirst,
  receipt,
  weightedLine,
  withFirstReceipt,
} from '../../../../test/support/ledgers';
import { needsCheck } from '../model/facts';
import { assignRest, moveLine, paintLine, removeLine, saveLine } from './lines';

const ALL = ['ana', 'ben', 'cy'];
const after = (lines, ...changes) => withFirstReceipt(ledger([receipt({ lines })]), ...changes);
const linesAfter = (lines, ...changes) => after(lines, ...changes).receipts[0].lines;

it.for([
  ['adds a person', line(600, ['ana']), ['ben'], { ana: 300, ben: 300 }],
  ['takes a person off', line(600, ['ana', 'ben']), ['ana'], { ben: 600 }],
  ['puts a group in place of who was there', line(600, ALL), ['ben', 'cy'], { ben: 300, cy: 300 }],
  ['takes the same group off again', line(600, ['cy', 'ben']), ['ben', 'cy'], {}],
  ['keeps weights', weightedLine(600, { ana: 2 }), ['ben'], { ana: 400, ben: 200 }],
  ['ends set amounts', customLine(600, { ana: 600 }), ['ben'], { ana: 300, ben: 300 }],
  ['with nobody leaves the line alone', line(600, ['ana']), [], { ana: 600 }],
])('painting %s', ([, start, brush, expected]) => {
  expect(owedOnFirst(after([start], paintLine(start.id, brush)))).toEqual(expected);
});

it('puts a group on only the lines that have nobody', () => {
  const assigned = after([line(500, ['cy']), line(600, [])], assignRest(['ana', 'ben']));
  expect(owedOnFirst(assigned)).toEqual({ ana: 300, ben: 300, cy: 500 });
});

it('adds, moves and removes lines, keeping them in sortOrder', () => {
  const [a, b, c, d] = [...'abcd'].map((id) => line(100, [], { id }));
  const lines = linesAfter(
    [a, b, c],
    moveLine('c', -1),
    moveLine('a', 9),
    removeLine('b'),
    saveLine(d),
  );
  expect(lines.map(({ id, sortOrder }) => id + sortOrder)).toEqual(['c0', 'a2', 'd3']);
});

it('highlights a line read with confidence below 0.5, until it has been saved', () => {
  const read = [
    { ocrConfidence: 0.49, page: 2 },
    { doubtful: true },
    { ocrConfidence: 0.5 },
    {},
  ].map((fields) => line(100, [], fields));
  expect(read.map(needsCheck)).toEqual([true, true, false, false]);
  const saved = linesAfter(read, saveLine({ ...read[0], description: ' Fish\n' }), assignRest(ALL));
  expect(saved.map(needsCheck)).toEqual([false, true, false, false]);
  expect(saved[0]).toMatchObject({ description: 'Fish', page: 2 });
});

it('keeps nothing of a split’s earlier mode', () => {
  const start = weightedLine(600, { ana: 2 });
  expect(linesAfter([start], saveLine({ ...start, splitMode: 'equal' }))[0].shares).toEqual([
    { personId: 'ana' },
  ]);
});

describe('an item’s own coupon', () => {
  const item = line(900, [], { id: 'item' });
  const coupon = line(-300, [], { id: 'coupon', followsLineId: 'item' });
  const owed = (...changes) => owedOnFirst(after([item, coupon], ...changes));

  it('takes the item’s people, in their proportions', () => {
    expect(owed(paintLine('item', ['ben']))).toEqual({ ben: 600 });
    expect(owed(saveLine(weightedLine(900, { ana: 2, cy: 1 }, { id: 'item' })))).toEqual({
      ana: 400,
      cy: 200,
    });
    expect(owed(saveLine(customLine(900, { ana: 150, ben: 750, cy: 0 }, { id: 'item' })))).toEqual({
      ana: 100,
      ben: 500,
      cy: 0,
    });
  });

  it('goes on following after its amount is corrected', () => {
    const corrected = saveLine(line(-200, ['cy', 'ben'], { id: 'coupon' }));
    expect(owed(assignRest(['ben', 'cy']), corrected, paintLine('item', ['cy']))).toEqual({
      ben: 700,
    });
  });

  it('stops following once it is given other people', () => {
    expect(owed(paintLine('coupon', ['ana']), paintLine('item', ['ben']))).toEqual({
      ana: -300,
      ben: 900,
    });
  });

  it('keeps its people when the item is removed', () => {
    expect(owed(paintLine('item', ['ben']), removeLine('item'))).toEqual({ ben: -300 });
  });
});
