import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allocate } from './allocate';

const amounts = (amount, weights) => allocate(amount, weights).map((one) => one.amountMinor);
const sum = (numbers) => numbers.reduce((total, one) => total + BigInt(one), 0n);

const anyAmount = fc.integer({ min: -1e12, max: 1e12 });
const anyWeights = fc
  .oneof(
    fc.array(fc.integer({ min: 0, max: 1e12 })),
    fc.array(fc.integer({ min: -1000, max: 1000 })),
  )
  .filter((weights) => sum(weights) !== 0n);

it.for([
  [1000, [1, 1, 1], [334, 333, 333]],
  [-1000, [1, 1, 1], [-334, -333, -333]],
  [-1, [1, 1, 1], [-1, 0, 0]],
  [100, [1, 1, 4], [17, 17, 66]],
  [101, [600, 400], [61, 40]],
  [101, [0, 400, 600], [0, 40, 61]],
  [909, [8591, 500], [859, 50]],
  [60, [1000, -400], [100, -40]],
  [61, [1000, -400], [102, -41]],
  [101, [-600, -400], [61, 40]],
  [1e12 - 1, [1e12 - 2, 1e12], [499_999_999_999, 500_000_000_000]],
])('splits %i by %j into %j', ([amount, weights, expected]) => {
  expect(amounts(amount, weights)).toEqual(expected);
});

it('gives shares that sum to the amount', () => {
  fc.assert(
    fc.property(anyAmount, anyWeights, (amount, weights) => {
      expect(sum(amounts(amount, weights))).toBe(BigInt(amount));
    }),
    { numRuns: 1000 },
  );
});

it('gives each the floor of their exact share, and leftovers by remainder and then by order', () => {
  fc.assert(
    fc.property(anyAmount.map(Math.abs), anyWeights, (amount, weights) => {
      const total = sum(weights);
      const rests = allocate(amount, weights).map(({ amountMinor, leftover }, at) => {
        const floor = BigInt(amountMinor - Number(leftover));
        const rest = BigInt(amount) * BigInt(weights[at]) - floor * total;
        return { leftover, fraction: Number(rest) / Number(total) };
      });
      expect(rests.filter(({ fraction }) => fraction < 0 || fraction >= 1)).toEqual([]);
      const ranked = rests.sort((a, b) => b.fraction - a.fraction);
      expect(ranked.map(({ leftover }) => Number(leftover)).join('')).toMatch(/^1*0+$/);
    }),
    { numRuns: 1000 },
  );
});

it('splits a refund so that it cancels the purchase for everyone', () => {
  fc.assert(
    fc.property(anyAmount, anyWeights, (amount, weights) => {
      expect(amounts(0 - amount, weights)).toEqual(amounts(amount, weights).map((one) => 0 - one));
    }),
  );
});

it('hands out fewer leftovers than there are shares, even when those pass 2^53', () => {
  const weights = [1e12 - 1, 1e12 - 7, 15 - 1e12, -1e12];
  const leftovers = allocate(1e12 - 3, weights).map(({ leftover }) => leftover);
  expect(leftovers).toEqual([false, true, false, false]);
});
