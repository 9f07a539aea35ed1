import type { Minor } from '../../model/types';
import type { Figure } from './figures';

const COUNT = /(?:^|[^\d.,])(\d{1,3}(?:[.,]\d{1,3})?)(?![.,]?\d| ?%)/g;
const LEADING =
  /^(\d{1,2})(?:[.,]0{1,3})?(?: {0,2}[xX×*] ?(?![a-z])|(?=[A-Z][a-z]{2})| +(?!%|\d\/|(oz|pcs?|lb|kg|for|OZ|PCS?|LB|KG|FOR)\b))/;
const TRAILING = /(?:^| )(?:[x×] ?|[ (])(\d{1,2})$| (\d{1,2}) ?[x×]$/i;

/** "3 @ 1.50", "0,500 kg x 3,00", "$4.00 each". */
export const RATE =
  /@|\d ?(kg|lbs?|[1i]b|stk?|pcs?)?\.? *[x×*] *\D{0,2}\d|\d *[x×*/]$|\/ ?(kg|[l1i]b|ea|l|g|gal)\b|\d ?(each|ea)\b|\d ?for\b/i;

/** A number in the text that, times one of the unit prices in it, makes the amount. */
export function multiplierIn(text: string, units: readonly Figure[], amount: Minor): number | null {
  for (const { 0: match, 1: count, index } of text.matchAll(COUNT)) {
    const quantity = Number(count!.replace(',', '.'));
    const fits = ({ minor, end }: Figure) =>
      end !== index + match.length &&
      minor !== amount &&
      Math.abs(quantity * Math.abs(minor) - Math.abs(amount)) < 1;
    if (quantity > 0 && quantity !== 1 && units.some(fits)) return quantity;
  }
  return null;
}

/** Where the quantity itself was not found, a column of unit prices still tells it. */
export function countByUnitPrice(
  text: string,
  units: readonly Figure[],
  amount: Minor,
): number | null {
  const counts = units
    .filter(({ start }) => /( {2}|@ ?)\$?$/.test(text.slice(0, start)))
    .map(({ minor }) => amount / minor);
  return counts.find((count) => Number.isInteger(count) && count > 1 && count < 25) ?? null;
}

/** Splits "2 x Soup" or "Soup x 2". A count that does not divide the amount is part of the name. */
export function splitCount(label: string, amount: Minor): { count: number | null; name: string } {
  const match = LEADING.exec(label) ?? TRAILING.exec(label) ?? /^(1)(?=[A-Z]{3})/.exec(label);
  const count = Number(match?.[1] ?? match?.[2]);
  return match && amount % count === 0 && (count === 1 || Math.abs(amount) > count)
    ? { count, name: label.replace(match[0], '') }
    : { count: null, name: label };
}
