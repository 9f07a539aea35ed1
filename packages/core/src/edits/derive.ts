import { dequal } from 'dequal';
import { ranksOf, splitLine, totalsByPerson } from '../calc/split';
import { ensure } from '../errors';
import { adjustmentName } from '../model/labels';
import type { Adjustment, Line, Payment, Person, Receipt } from '../model/types';
import { allocate } from '../money/allocate';
import { percentOf } from '../money/percent';
import { sumOf } from '../money/sum';

/** An item's people and proportions, in a form that fits any amount. */
function splitLike({ splitMode, shares }: Line): Pick<Line, 'splitMode' | 'shares'> {
  if (splitMode !== 'customAmount') return { splitMode, shares };
  const weights = shares.flatMap(({ personId, amountMinor }) =>
    amountMinor ? [{ personId, weight: Math.abs(amountMinor) }] : [],
  );
  return weights.length > 0
    ? { splitMode: 'customWeight', shares: weights }
    : { splitMode: 'equal', shares: shares.map(({ personId }) => ({ personId })) };
}

function followItems(lines: readonly Line[]): Line[] {
  const byId = new Map(lines.map((line) => [line.id, line]));
  return lines.map((line) => {
    if (line.followsLineId === undefined) return line;
    const { followsLineId, ...alone } = line;
    const item = byId.get(followsLineId);
    const followed = item ? { ...line, ...splitLike(item) } : alone;
    return dequal(followed, line) ? line : followed;
  });
}

function followLines(adjustment: Adjustment, lines: Line[], people: readonly Person[]): Adjustment {
  const { onlyLines } = adjustment;
  if (!onlyLines) return adjustment;
  const chosenIds = new Set(onlyLines.lineIds);
  const chosen = lines.filter(({ id }) => chosenIds.has(id));
  const base = sumOf(chosen, ({ amountMinor }) => amountMinor);
  ensure(base >= 0, `The lines under “${adjustmentName(adjustment)}” must not sum to less than 0.`);
  const { basisPoints } = onlyLines;
  const value = basisPoints === undefined ? adjustment.value : percentOf(base, basisPoints);

  const ranks = ranksOf(people);
  const bases = totalsByPerson(chosen.map((line) => splitLine(line, ranks)));
  // Custom shares are magnitudes, so someone who only returned things takes no part.
  const holders = [...ranks.keys()].filter((personId) => (bases.get(personId) ?? 0) > 0);
  const weights = holders.map((personId) => bases.get(personId) ?? 0);
  const portions = holders.length > 0 ? allocate(value, weights) : [];
  const derived: Adjustment = {
    ...adjustment,
    inputType: 'amount',
    value,
    allocation: 'custom',
    customShares: portions.map(({ amountMinor }, at) => ({ personId: holders[at]!, amountMinor })),
    onlyLines: { ...onlyLines, lineIds: chosen.map(({ id }) => id).sort() },
  };
  return dequal(derived, adjustment) ? adjustment : derived;
}

function followTotal({ payments, printedTotalMinor }: Receipt): readonly Payment[] {
  const amountMinor = printedTotalMinor ? Math.abs(printedTotalMinor) : null;
  const [sole] = payments;
  const stale = sole && payments.length === 1 && sole.amountMinor !== amountMinor;
  return stale ? [{ ...sole, amountMinor }] : payments;
}

/** Brings up to date what follows from the rest: coupons, charges on some lines, a sole payer. */
export function derive(receipt: Receipt, people: readonly Person[]): Receipt {
  const lines = followItems(receipt.lines);
  const adjustments = receipt.adjustments.map((one) => followLines(one, lines, people));
  return { ...receipt, lines, adjustments, payments: followTotal(receipt) };
}
