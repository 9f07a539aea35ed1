import { breakdownOf } from '../../calc/breakdown';
import { totalsByPerson, type Split } from '../../calc/split';
import { originalsOf } from '../../edits/foreign';
import { basisPointsOf } from '../../model/facts';
import type { Minor, Receipt } from '../../model/types';
import { allocate } from '../../money/allocate';
import { formatBasisPoints, formatQuantity } from '../../money/format';
import { sumOf } from '../../money/sum';
import { joined, muted, phrase, typed, type Content, type Markup } from '../layout/markup';
import type { Report } from '../report';

/** In characters. Past it, the lines that an adjustment is limited to are marked instead of named. */
const LONGEST_LIST = 80;

/** A line or an adjustment, with what a reader needs to check it. */
export interface Item {
  split: Split;
  /** Its name, with its quantity or rate, and the lines that it is limited to. */
  label: Markup;
  /** As printed, on a receipt that was converted from another currency. */
  originalMinor: Minor;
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

/** The lines that an adjustment is limited to, and how the reader is pointed at them. */
function scopeOf(lines: readonly Split[], lineIds: readonly string[], mark: string) {
  const ids = new Set(lineIds);
  const chosen = lines.filter(({ id }) => ids.has(id));
  const names = joined(
    chosen.map(({ name }) => typed(name)),
    ', ',
  );
  const isNamed = names.shown.length <= LONGEST_LIST;
  return {
    chosen,
    words: phrase`only on ${isNamed ? names : `the lines marked ${mark}`}`,
    markOn: (lineId: string) => (!isNamed && ids.has(lineId) ? mark : ''),
  };
}

/** A receipt's lines and then its adjustments. */
export function itemsOf({ ledger, locale, amount }: Report, receipt: Receipt): Item[] {
  const { lines, adjustments } = breakdownOf(receipt, ledger.people);
  const scopes = receipt.adjustments.map(
    ({ onlyLines }, at) => onlyLines && scopeOf(lines, onlyLines.lineIds, `[${at + 1}]`),
  );
  const labelled = (split: Split, ...details: Content[]) => ({
    split,
    label: joined([typed(split.name), ...details.map(muted)], ' '),
  });

  const lineItems = receipt.lines.map(({ id, quantity }, at) =>
    labelled(
      lines[at]!,
      quantity === 1 ? '' : `×\u00a0${formatQuantity(quantity, locale)}`,
      ...scopes.map((scope) => scope?.markOn(id) ?? ''),
    ),
  );
  const adjustmentItems = receipt.adjustments.map((adjustment, at) => {
    const [split, scope] = [adjustments[at]!, scopes[at]];
    const basisPoints = basisPointsOf(adjustment);
    const base = sumOf(scope?.chosen ?? lines, ({ amountMinor }) => amountMinor);
    const rate = basisPoints ? `${formatBasisPoints(basisPoints, locale)}% of ${amount(base)}` : '';
    const terms = joined([rate, scope?.words ?? ''], ', ');
    return labelled(
      scope ? asProportional(split, scope.chosen) : split,
      terms.html && phrase`(${terms})`,
    );
  });

  const originals = originalsOf(receipt);
  return [...lineItems, ...adjustmentItems].map((item, at) => ({
    ...item,
    originalMinor: originals[at]!,
  }));
}
