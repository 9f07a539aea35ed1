import { breakdownOf } from '../../calc/breakdown';
import { reduces, totalsByPerson, type Split } from '../../calc/split';
import type { Adjustment, Minor, Receipt } from '../../model/types';
import { allocate } from '../../money/allocate';
import { formatBasisPoints, formatQuantity } from '../../money/format';
import { negatedIf, sumOf } from '../../money/sum';
import { joined, muted, phrase, typed, type Content, type Markup } from '../layout/markup';
import type { Report } from '../report';

const MOST_LINES_NAMED = 6;

/** A line or an adjustment, with what a reader needs to check it. */
export interface Item {
  split: Split;
  /** Its name, with its quantity or rate, and the lines that it is limited to. */
  label: Markup;
  /** As printed, on a receipt that was converted from another currency. */
  originalMinor: Minor | undefined;
}

/** A charge on some lines only is stored as set amounts. This recovers the proportions behind them. */
function asProportional(split: Split, chosen: readonly Split[]): Split {
  const bases = totalsByPerson(chosen);
  const weights = split.shares.map(({ personId }) => bases.get(personId) ?? 0);
  const totalWeight = sumOf(weights, (weight) => weight);
  if (totalWeight === 0) return split;
  const shares = allocate(split.amountMinor, weights).map((portion, at) => ({
    ...split.shares[at]!,
    ...portion,
    weight: weights[at]!,
  }));
  // A restored file may hold other amounts, and those must not be given a reason that is false.
  const agrees = shares.every((share, at) => share.amountMinor === split.shares[at]!.amountMinor);
  return agrees ? { ...split, method: 'proportional', totalWeight, shares } : split;
}

function lineNames(chosen: readonly Split[]): Markup {
  const named = chosen.slice(0, MOST_LINES_NAMED).map(({ name }) => typed(name));
  const more = chosen.length - named.length;
  return joined([joined(named, ', '), more > 0 ? `${more} more` : ''], ' and ');
}

/** A receipt's lines and then its adjustments. */
export function itemsOf({ ledger, locale, amount }: Report, receipt: Receipt): Item[] {
  const { lines, adjustments, subtotalMinor } = breakdownOf(receipt, ledger.people);
  const rate = (basisPoints: number, base: Minor) =>
    `${formatBasisPoints(basisPoints, locale)}% of ${amount(base)}`;

  function explain({ onlyLines, inputType, value }: Adjustment, split: Split): [Split, Content] {
    if (!onlyLines)
      return [split, inputType === 'percent' ? `(${rate(value, subtotalMinor)})` : ''];
    const { lineIds, basisPoints } = onlyLines;
    const chosen = lines.filter(({ id }) => lineIds.includes(id));
    const base = sumOf(chosen, ({ amountMinor }) => amountMinor);
    const size = basisPoints === undefined ? '' : `${rate(basisPoints, base)}, `;
    return [asProportional(split, chosen), phrase`(${size}only on ${lineNames(chosen)})`];
  }

  const originals = [
    ...receipt.lines.map(({ originalMinor }) => originalMinor),
    ...receipt.adjustments.map(({ kind, originalMinor = 0 }) =>
      negatedIf(reduces(kind), originalMinor),
    ),
  ];
  return [
    ...receipt.lines.map(({ quantity }, at): [Split, Content] => [
      lines[at]!,
      quantity === 1 ? '' : `×\u00a0${formatQuantity(quantity, locale)}`,
    ]),
    ...receipt.adjustments.map((adjustment, at) => explain(adjustment, adjustments[at]!)),
  ].map(([split, detail], at) => ({
    split,
    label: joined([typed(split.name), muted(detail)], ' '),
    originalMinor: originals[at],
  }));
}
