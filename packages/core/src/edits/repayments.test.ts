import fc from 'fast-check';
import { expect, it } from 'vitest';
import { draftLedgers, finalizedLedgers } from '../../../../test/support/arbitraries';
import { edited, ledger, line, netsOf, receipt } from '../../../../test/support/ledgers';
import { positiveAmounts } from '../../../../test/support/recipes';
import { settle, totalSpent } from '../calc/settle';
import { recordRepayment, repaymentOf } from './repayments';
import { finalize, reopen } from './settlement';

function netsAfter(trip, transfers) {
  const nets = netsOf(trip);
  for (const { fromId, toId, amountMinor } of transfers) {
    nets[fromId] += amountMinor;
    nets[toId] -= amountMinor;
  }
  return nets;
}

it('records that Ben has given Ana 50.00 as a receipt that needs no review', () => {
  const given = { fromId: 'ben', toId: 'ana', amountMinor: 5000 };
  const trip = edited(
    ledger([receipt({ lines: [line(18_000, ['ana', 'ben', 'cy'])] })]),
    recordRepayment(given),
  );
  expect(netsOf(trip)).toEqual({ ana: 7000, ben: -1000, cy: -6000 });
  expect(trip.receipts.map(repaymentOf)).toEqual([null, given]);
  expect(trip.receipts[1]).toMatchObject({ sourceKind: 'manual', reviewState: 'reviewed' });
});

it.for([
  ['Choose two different people.', { toId: 'ben' }],
  ['must be more than 0', { amountMinor: 0 }],
  ['not in this settlement', { toId: 'dee' }],
])('refuses a repayment with “%s”', ([cause, fields]) => {
  const given = { fromId: 'ben', toId: 'ana', amountMinor: 100, ...fields };
  expect(() => edited(ledger(), recordRepayment(given))).toThrow(cause);
});

it('moves only the two nets, and not the total spent', () => {
  fc.assert(
    fc.property(draftLedgers, positiveAmounts, fc.gen(), (trip, amountMinor, generate) => {
      const [from, to] = generate(fc.shuffledSubarray, [...trip.people], { minLength: 2 });
      const given = { fromId: from.id, toId: to.id, amountMinor };
      const repaid = edited(trip, recordRepayment(given));
      expect(netsOf(repaid)).toEqual(netsAfter(trip, [given]));
      expect(totalSpent(repaid)).toBe(totalSpent(trip));
    }),
  );
});

it('leaves only the unpaid transfers to settle after reopening', () => {
  fc.assert(
    fc.property(finalizedLedgers, fc.gen(), (trip, generate) => {
      const { transfers } = trip.snapshot;
      const paid = generate(fc.subarray, transfers);
      const again = edited(trip, reopen(paid), finalize);
      const unpaid = transfers.filter((one) => !paid.includes(one));
      expect(Object.values(netsAfter(again, unpaid))).toEqual(trip.people.map(() => 0));
      expect(totalSpent(again)).toBe(totalSpent(trip));
      expect(settle(edited(trip, reopen(transfers))).transfers).toEqual([]);
    }),
  );
});
