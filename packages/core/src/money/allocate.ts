import type { Minor } from '../model/types';
import { negatedIf } from './sum';

export interface Portion {
  amountMinor: Minor;
  /** Whether it includes one of the units that the floors left over. */
  leftover: boolean;
}

/**
 * Splits an amount by weights: everyone gets the floor of their exact share, and the units left
 * go to the largest remainders. Ties go to the lowest of `places`, or else to the earliest.
 * Equal weights give the equal split. Weights may be of either sign, but must not sum to zero.
 */
export function allocate(
  amount: Minor,
  weights: readonly number[],
  places?: readonly number[],
): Portion[] {
  const { length } = weights;
  let signedTotal = 0;
  for (const weight of weights) signedTotal += weight;
  const total = BigInt(Math.abs(signedTotal));
  let unitsLeft = BigInt(Math.abs(amount));
  const factor = signedTotal < 0 ? -unitsLeft : unitsLeft;
  const remainders = new Array<number>(length);
  const portions = new Array<Portion>(length);

  for (let at = 0; at < length; at++) {
    const product = factor * BigInt(weights[at]!);
    // BigInt division truncates, so a negative share is moved down first to get a true floor.
    const floor = (product < 0n ? product - total + 1n : product) / total;
    unitsLeft -= floor;
    remainders[at] = Number(product - floor * total);
    portions[at] = { amountMinor: negatedIf(amount < 0, Number(floor)), leftover: false };
  }

  // Picking beats sorting here: a line has few people and fewer units left.
  for (let left = Number(unitsLeft); left > 0; left--) {
    let next = 0;
    for (let at = 1; at < length; at++) {
      const lead = remainders[at]! - remainders[next]!;
      if (lead > 0 || (lead === 0 && places && places[at]! < places[next]!)) next = at;
    }
    portions[next]!.amountMinor += Math.sign(amount);
    portions[next]!.leftover = true;
    remainders[next] = -1;
  }
  return portions;
}
