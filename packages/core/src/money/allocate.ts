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
  const factor = BigInt(Math.abs(amount) * Math.sign(signedTotal));
  const remainders = new Array<number>(length);
  const portions = new Array<Portion>(length);

  let amountMinor = 0;
  let remainder = 0;
  let carried = 0;
  let unitsLeft = 0;
  for (let at = 0; at < length; at++) {
    // An equal split divides once.
    if (at === 0 || weights[at] !== weights[at - 1]) {
      const product = factor * BigInt(weights[at]!);
      const quotient = product / total;
      const rest = Number(product - quotient * total);
      // BigInt division truncates, so a negative share needs one less to be a true floor.
      remainder = rest < 0 ? rest + Math.abs(signedTotal) : rest;
      amountMinor = negatedIf(amount < 0, Number(quotient) - (rest < 0 ? 1 : 0));
    }
    remainders[at] = remainder;
    portions[at] = { amountMinor, leftover: false };
    // Each time that the remainders make a whole, the floors have left one more unit over.
    carried += remainder;
    if (carried >= Math.abs(signedTotal)) {
      carried -= Math.abs(signedTotal);
      unitsLeft++;
    }
  }

  // Picking beats sorting here: a line has few people and fewer units left.
  for (; unitsLeft > 0; unitsLeft--) {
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
