import { describe, expect, it } from 'vitest';
import {
  adjustment,
  amountsOf,
  ledger,
  line,
  receipt,
  sharesOf,
  withFirstReceipt,
} from '../../../../test/support/ledgers';
import { breakdownOf } from '../calc/breakdown';
import { removeAdjustment, saveAdjustment } from './adjustments';
import { paintLine, removeLine, saveLine } from './lines';

const fish = line(2400, ['ana'], { id: 'fish' });
const dinner = ledger([
  receipt({ lines: [fish, line(1001, ['ana', 'ben'], { id: 'rice' }), line(3000, ['cy'])] }),
]);

it('replaces an adjustment in its place, with no shares left from a custom split', () => {
  const [tip, tax] = [adjustment('tip', 500), adjustment('tax', 100)];
  const custom = { ...tip, allocation: 'custom', customShares: amountsOf({ cy: 500 }) };
  const saved = withFirstReceipt(
    dinner,
    ...[custom, tax, { ...custom, allocation: 'proportional', label: ' ' }].map(saveAdjustment),
  );
  expect(saved.receipts[0].adjustments).toEqual([tip, tax]);
  expect(withFirstReceipt(saved, removeAdjustment(tip.id)).receipts[0].adjustments).toEqual([tax]);
});

describe('an adjustment on only some lines', () => {
  const lineIds = ['fish', 'rice'];
  const halfOff = saveAdjustment(
    adjustment('discount', 0, { onlyLines: { lineIds, basisPoints: 5000 } }),
  );
  const fee = saveAdjustment(adjustment('fee', 200, { onlyLines: { lineIds } }));
  const after = (...changes) =>
    breakdownOf(withFirstReceipt(dinner, ...changes).receipts[0], dinner.people);
  const shares = (...changes) => sharesOf(after(...changes).adjustments[0]);

  it('takes its amount and shares from them', () => {
    expect(shares(halfOff)).toEqual({ ana: -1450, ben: -250 });
    expect(shares(fee)).toEqual({ ana: 171, ben: 29 });
  });

  it('stays right when they change hands', () => {
    expect(shares(halfOff, paintLine('fish', ['ana']), paintLine('fish', ['cy']))).toEqual({
      ana: -250,
      ben: -250,
      cy: -1200,
    });
  });

  it('follows their amounts if it is a rate, and keeps its own if not', () => {
    expect(shares(halfOff, saveLine({ ...fish, amountMinor: 999 }))).toEqual({
      ana: -750,
      ben: -250,
    });
    expect(shares(fee, removeLine('fish'))).toEqual({ ana: 100, ben: 100 });
  });

  it('blocks review once its lines are all gone', () => {
    const { problems } = after(fee, ...lineIds.map(removeLine));
    expect(problems).toContainEqual(expect.objectContaining({ kind: 'shares', shortMinor: 200 }));
  });

  it('refuses lines that sum to less than 0', () => {
    expect(() => after(fee, saveLine({ ...fish, amountMinor: -2400 }))).toThrow(
      'under “Fee” must not sum to less than 0',
    );
  });
});
