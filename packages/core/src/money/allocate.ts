import type { Minor } from '../model/types';
import { negatedIf, sumOf } from './sum';

export interface Portion {
  amountMinor: Minor;
  /** Whether it includes one of the units that the floors left over. */
  leftover: boolean;
}

/**
 * Splits an amount by weights: everyone gets the floor of their exact share, and the units left
 * go to the largest remainders, ties to the earliest. Equal weights give the equal split.
 * Weights may be of either sign, but must not sum to zero.
 */
export function allocate(amount: Minor, weights: readonly number[]): Portion[] {
  const signedTotal = sumOf(weights, (weight) => weight);
  const total = BigInt(Math.abs(signedTotal));
  let unitsLeft = BigInt(Math.abs(amount));
  const factor = signedTotal < 0 ? -unitsLeft : unitsLeft;
  const remainders: number[] = [];

  const portions = weights.map((weight) => {
    const product = factor * BigInt(weight);
    const remainder = product % total;
    // BigInt division truncates, so a negative share needs one less to be a true floor.
    const floor = remainder < 0n ? product / total - 1n : product / total;
    remainders.push(Number(remainder < 0n ? remainder + total : remainder));
    unitsLeft -= floor;
    return { amountMinor: negatedIf(amount < 0, Number(floor)), leftover: false };
  });

  // Picking beats sorting here: a line has few people and fewer units left.
  for (; unitsLeft > 0n; unitsLeft--) {
    const largest = remainders.indexOf(Math.max(...remainders));
    const portion = portions[largest]!;
    portion.amountMinor += Math.sign(amount);
    portion.leftover = true;
    remainders[largest] = -1;
  }
  return portions;
}
