import { adjustmentName, lineName } from '../model/labels';
import { inOrder } from '../model/order';
import type { Adjustment, AdjustmentKind, Line, Minor, Person } from '../model/types';
import { allocate, type Portion } from '../money/allocate';
import { percentOf } from '../money/percent';
import { negatedIf, sumOf } from '../money/sum';

export interface Share extends Portion {
  personId: string;
  /** 1 in an equal split, the person's base in a proportional one, 0 in a custom one. */
  weight: number;
}

/** How one line or adjustment was divided. Shares are in the people's order. */
export interface Split {
  id: string;
  kind: 'line' | AdjustmentKind;
  name: string;
  /** Signed as it acts on the total. */
  amountMinor: Minor;
  method: 'equal' | 'weight' | 'proportional' | 'custom';
  totalWeight: number;
  shares: Share[];
}

/** Each person's place in the order that settles ties. Its keys are in that order. */
export type Ranks = ReadonlyMap<string, number>;

const knownRanks = new WeakMap<readonly Person[], Ranks>();

export function ranksOf(people: readonly Person[]): Ranks {
  const ranks = knownRanks.get(people) ?? new Map(inOrder(people).map(({ id }, at) => [id, at]));
  knownRanks.set(people, ranks);
  return ranks;
}

export function byRank<T extends { personId: string }>(items: readonly T[], ranks: Ranks): T[] {
  return [...items].sort((a, b) => ranks.get(a.personId)! - ranks.get(b.personId)!);
}

type Claim = { personId: string; weight?: number; amountMinor?: Minor };

const weightOf = ({ weight = 1 }: Claim) => weight;

function weighted(amount: Minor, claims: readonly Claim[]): Share[] {
  if (claims.length === 0) return [];
  const weights = claims.map(weightOf);
  return allocate(amount, weights).map(({ amountMinor, leftover }, index) => ({
    personId: claims[index]!.personId,
    amountMinor,
    weight: weights[index]!,
    leftover,
  }));
}

const asEntered = (claims: readonly Claim[], negative: boolean): Share[] =>
  claims.map(({ personId, amountMinor = 0 }) => ({
    personId,
    amountMinor: negatedIf(negative, amountMinor),
    weight: 0,
    leftover: false,
  }));

const LINE_METHODS = { equal: 'equal', customWeight: 'weight', customAmount: 'custom' } as const;

export function splitLine(line: Line, ranks: Ranks): Split {
  const { id, amountMinor } = line;
  const method = LINE_METHODS[line.splitMode];
  const claims = byRank(line.shares, ranks);
  const shares = method === 'custom' ? asEntered(claims, false) : weighted(amountMinor, claims);
  const totalWeight = sumOf(shares, ({ weight }) => weight);
  return { id, kind: 'line', name: lineName(line), amountMinor, method, totalWeight, shares };
}

/** Each person's sum of line shares, at their rank. It builds no `Split`, which balances never read. */
function sumLines(lines: readonly Line[], ranks: Ranks): (Minor | undefined)[] {
  const sums = new Array<Minor | undefined>(ranks.size);
  for (const { amountMinor, splitMode, shares } of lines) {
    const { length } = shares;
    if (length === 0) continue;
    const places = new Array<number>(length);
    const weights = new Array<number>(length);
    for (let at = 0; at < length; at++) {
      places[at] = ranks.get(shares[at]!.personId)!;
      weights[at] = weightOf(shares[at]!);
    }
    const portions = splitMode === 'customAmount' ? shares : allocate(amountMinor, weights, places);
    for (let at = 0; at < length; at++) {
      sums[places[at]!] = (sums[places[at]!] ?? 0) + (portions[at]!.amountMinor ?? 0);
    }
  }
  return sums;
}

export const reduces = (kind: AdjustmentKind): boolean => kind === 'discount' || kind === 'refund';

export function adjustmentEffect({ kind, inputType, value }: Adjustment, subtotal: Minor): Minor {
  return negatedIf(reduces(kind), inputType === 'percent' ? percentOf(subtotal, value) : value);
}

/** What the lines leave for the adjustments to work from. */
export interface Bases {
  subtotalMinor: Minor;
  /** The people with a line, or everyone if there are no lines, each with their sum of lines. */
  people: readonly { personId: string; weight: Minor }[];
}

export function basesOf(lines: readonly Line[], ranks: Ranks): Bases {
  const sums = sumLines(lines, ranks);
  const people: Bases['people'][number][] = [];
  ranks.forEach((rank, personId) => {
    if (lines.length === 0 || sums[rank] !== undefined)
      people.push({ personId, weight: sums[rank] ?? 0 });
  });
  return { subtotalMinor: sumOf(lines, ({ amountMinor }) => amountMinor), people };
}

const unassignedIn = ({ subtotalMinor, people }: Bases): Minor =>
  subtotalMinor - sumOf(people, ({ weight }) => weight);

/** Bases of both signs that nearly cancel would multiply the adjustment many times over. */
export function wouldExplode(effect: Minor, bases: Bases): boolean {
  const { subtotalMinor, people } = bases;
  const weights = [unassignedIn(bases), ...people.map(({ weight }) => weight)];
  const mixed = weights.some((weight) => weight < 0) && weights.some((weight) => weight > 0);
  return mixed && subtotalMinor !== 0 && Math.abs(subtotalMinor) < Math.abs(effect);
}

function proportional(effect: Minor, bases: Bases): Share[] {
  if (wouldExplode(effect, bases)) return [];
  // Lines that nobody has yet keep their part back, so running totals only ever grow.
  const nobody = { personId: '', weight: unassignedIn(bases) };
  return weighted(effect, [...bases.people, nobody]).slice(0, -1);
}

export function splitAdjustment(adjustment: Adjustment, bases: Bases, ranks: Ranks): Split {
  const { id, kind, allocation, customShares = [] } = adjustment;
  const amountMinor = adjustmentEffect(adjustment, bases.subtotalMinor);
  const method = allocation === 'proportional' && bases.subtotalMinor === 0 ? 'equal' : allocation;
  const shares = {
    custom: () => asEntered(byRank(customShares, ranks), amountMinor < 0),
    proportional: () => proportional(amountMinor, bases),
    equal: () =>
      weighted(
        amountMinor,
        bases.people.map(({ personId }) => ({ personId })),
      ),
  }[method]();
  const totalWeight =
    method === 'proportional' ? bases.subtotalMinor : sumOf(shares, ({ weight }) => weight);
  return { id, kind, name: adjustmentName(adjustment), amountMinor, method, totalWeight, shares };
}

/** How much of the amount's size is still to be handed out. Negative if the shares are over. */
export const unallocated = ({ amountMinor, shares }: Split): Minor =>
  negatedIf(amountMinor < 0, amountMinor - sumOf(shares, (share) => share.amountMinor));

/** Adds each share to its person's entry. */
export function totalsByPerson(splits: readonly Split[], totals = new Map<string, Minor>()) {
  for (const { shares } of splits) {
    for (const { personId, amountMinor } of shares) {
      totals.set(personId, (totals.get(personId) ?? 0) + amountMinor);
    }
  }
  return totals;
}
