import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { draftLedgers, finalizedLedgers } from '../../../../test/support/arbitraries';
import { ledger, line, netsOf, receipt } from '../../../../test/support/ledgers';
import { sumOf } from '../money/sum';
import { breakdownOf } from './breakdown';
import { settle, totalSpent, uncountedReceipts } from './settle';
import { statementOf } from './statement';
import { planTransfers } from './transfers';

const dinner = receipt({ lines: [line(3000, ['ana', 'ben', 'cy'])] });
const amount = ({ amountMinor }) => amountMinor;

it('has the others pay back the one who paid', () => {
  expect(settle(ledger([dinner]))).toEqual({
    balances: [
      { personId: 'ana', paidMinor: 3000, owedMinor: 1000, netMinor: 2000 },
      { personId: 'ben', paidMinor: 0, owedMinor: 1000, netMinor: -1000 },
      { personId: 'cy', paidMinor: 0, owedMinor: 1000, netMinor: -1000 },
    ],
    transfers: [
      { fromId: 'ben', toId: 'ana', amountMinor: 1000 },
      { fromId: 'cy', toId: 'ana', amountMinor: 1000 },
    ],
    calcVersion: 1,
  });
});

it('counts the payment on a return slip as money got back', () => {
  const trip = ledger([dinner, receipt({ lines: [line(-600, ['ben', 'cy'])] })]);
  expect(settle(trip).balances[0].paidMinor).toBe(2400);
  expect(netsOf(trip)).toEqual({ ana: 1400, ben: -700, cy: -700 });
  expect(totalSpent(trip)).toBe(2400);
});

it('lists what does not add up as not counted yet', () => {
  const trip = ledger([dinner, receipt({ lines: [line(500, ['ben'])], printedTotalMinor: 501 })]);
  expect(settle(trip)).toEqual(settle(ledger([dinner])));
  expect(uncountedReceipts(trip)).toEqual([trip.receipts[1]]);
});

it.for([
  [{ a: 10, b: 9, c: -12, d: -7 }, 'c>a 10, d>b 7, c>b 2'],
  [{ a: -5, b: 5, c: -5, d: 5 }, 'a>b 5, c>d 5'],
  [{ a: 0, b: 0 }, ''],
  [{}, ''],
])('picks the largest debtor and creditor of %j again each time', ([nets, expected]) => {
  const plan = planTransfers(
    Object.entries(nets).map(([personId, netMinor]) => ({ personId, netMinor })),
  );
  expect(plan.map((one) => `${one.fromId}>${one.toId} ${one.amountMinor}`).join(', ')).toBe(
    expected,
  );
});

describe('in any settlement', () => {
  const law = (name, check) =>
    it(name, () =>
      fc.assert(fc.property(fc.oneof(draftLedgers, finalizedLedgers), fc.gen(), check), {
        numRuns: 150,
      }),
    );

  law('the shares of a counted receipt sum to each amount, and to its total', (trip) => {
    for (const one of trip.receipts) {
      const { counted, lines, adjustments, owed, paid } = breakdownOf(one, trip.people);
      if (!counted) continue;
      const splits = [...lines, ...adjustments];
      expect(splits.map(({ shares }) => sumOf(shares, amount))).toEqual(splits.map(amount));
      expect(sumOf([...owed.values()], Number)).toBe(one.printedTotalMinor);
      expect(sumOf([...paid.values()], Number)).toBe(one.printedTotalMinor);
    }
  });

  law('the nets sum to 0, and fewer transfers than people clear them all', (trip) => {
    const [nets, { transfers }] = [netsOf(trip), settle(trip)];
    expect(sumOf(Object.values(nets), Number)).toBe(0);
    expect(transfers.length).toBeLessThan(trip.people.length);
    for (const { fromId, toId, amountMinor } of transfers) {
      expect(amountMinor).toBeGreaterThan(0);
      expect((nets[fromId] += amountMinor)).toBeLessThanOrEqual(0);
      expect((nets[toId] -= amountMinor)).toBeGreaterThanOrEqual(0);
    }
    expect(Object.values(nets)).toEqual(trip.people.map(() => 0));
  });

  law('each statement adds up to its balance', (trip) => {
    for (const { personId, paidMinor, owedMinor } of settle(trip).balances) {
      const entries = statementOf(trip, personId);
      const items = entries.flatMap((entry) => entry.items);
      expect(sumOf(items, ({ share }) => share.amountMinor)).toBe(owedMinor);
      expect(sumOf(entries, (entry) => entry.paidMinor)).toBe(paidMinor);
    }
  });

  law('the order of no list changes anything', (trip, generate) => {
    const shuffled = JSON.parse(JSON.stringify(trip), (_key, value) =>
      Array.isArray(value)
        ? generate(fc.shuffledSubarray, value, { minLength: value.length })
        : value,
    );
    expect(settle(shuffled)).toEqual(settle(trip));
  });
});
