import type { Minor } from '../model/types';
import { negatedIf } from './sum';

/** An exact decimal: `digits / 10 ** decimals`. */
export interface Decimal {
  digits: bigint;
  decimals: number;
}

/** A percentage of an amount, rounded half to even. */
export function rateOf(base: Minor, percent: Decimal): Minor {
  const divisor = BigInt(`100${'0'.repeat(percent.decimals)}`);
  const product = BigInt(Math.abs(base)) * percent.digits;
  const floor = product / divisor;
  const twiceRest = 2n * (product % divisor);
  const roundsUp = twiceRest > divisor || (twiceRest === divisor && floor % 2n === 1n);
  return negatedIf(base < 0, Number(floor) + (roundsUp ? 1 : 0));
}

export const percentOf = (base: Minor, basisPoints: number): Minor =>
  rateOf(base, { digits: BigInt(basisPoints), decimals: 2 });

/** Null for a rate finer than a basis point, such as 8.875%. */
export function toBasisPoints({ digits, decimals }: Decimal): number | null {
  const divisor = BigInt(`1${'0'.repeat(decimals)}`);
  return (digits * 100n) % divisor === 0n ? Number((digits * 100n) / divisor) : null;
}
