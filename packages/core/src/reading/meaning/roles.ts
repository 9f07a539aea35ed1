import type { Minor } from '../../model/types';
import { percentIn } from '../words/figures';
import { costOfAct, NEVER, type Act } from './costs';
import { says, type Entry } from './entry';
import { excuseOf } from './excuses';
import { amountPaidFrom, type Landmarks } from './totals';

export interface Role {
  act: Act;
  /** Signed. */
  amount: Minor;
  /** How surprising the act is. Rows of one sort pay this once, as a receipt treats them alike. */
  cost: number;
  /** How far-fetched it is that the row says this amount. */
  slip: number;
}

export interface Choice {
  roles: Role[];
  /** Rows that are likely to be meant the same way share this. */
  sort: string | null;
  /** The row repeats the total, which before the first item means nothing. */
  isEcho: boolean;
  /** Only what was plainly printed may stand as a sum that nothing confirms. */
  plainAmount: Minor | undefined;
  /** Its words alone make it the likeliest total. */
  mayBeTotal: boolean;
  /** The rate printed on a row with no keyword, or 0. */
  percent: number;
}

const COUNTING: readonly Act[] = ['item', 'reduction', 'charge', 'subtotal', 'total'];
/** A minus may be a dash that leads to the price. */
const DASH = 3;
const OTHER_COLUMN = 3.8;
/** Tips the balance where a row could as well be a note. */
const RELUCTANCE = 0.3;

function rolesFor(printed: Minor, slip: number, entry: Entry): Role[] {
  const size = Math.abs(printed);
  const reduces = printed < 0 && !says(entry, 'tender', 'change', 'total', 'subtotal', 'tax');
  const roles: Role[] = [];
  for (const act of COUNTING) {
    const cost = costOfAct(act, entry);
    if (act === 'reduction') roles.push({ act, amount: -size, cost: reduces ? 0 : cost, slip });
    else roles.push({ act, amount: size, cost, slip: slip + (printed < 0 ? DASH : 0) });
    if (printed < 0 && act !== 'item' && act !== 'reduction')
      roles.push({ act, amount: printed, cost, slip });
  }
  return roles.filter(({ cost }) => cost < NEVER);
}

/** The amounts that a row may stand for: its price, another column, or a misreading. */
function amountsOf({ price, figures, misreadings, inColumn, topic }: Entry): Map<Minor, number> {
  const slips = new Map<Minor, number>();
  const offer = (minor: Minor, slip: number) =>
    slips.set(minor, Math.min(slip, slips.get(minor) ?? slip));
  if (price) offer(price.minor, 0);
  for (const { minor } of figures.slice(-3)) offer(minor, OTHER_COLUMN);
  if (inColumn || topic !== 'plain') for (const { minor, cost } of misreadings) offer(minor, cost);
  slips.delete(0);
  return slips;
}

/** Every role that a row could plausibly have. Null where it has no amount. */
export function choiceAt(
  entries: readonly Entry[],
  at: number,
  landmarks: Landmarks,
): Choice | null {
  const entry = entries[at]!;
  const amounts = amountsOf(entry);
  const isFree = entry.price?.minor === 0 && says(entry, 'total');
  if (amounts.size === 0 && !isFree) return null;

  const printed = entry.price?.minor ?? 0;
  const { cost, sort } = printed ? excuseOf(entries, at, landmarks) : { cost: 0, sort: null };
  const reluctance = cost === 0 && printed > 0 ? RELUCTANCE : 0;
  const isEcho = at >= landmarks.totalAt && printed === landmarks.total;
  const roles = [...amounts]
    .filter(([minor, slip]) => slip === 0 || minor <= landmarks.ceiling || says(entry))
    .flatMap(([minor, slip]) => rolesFor(minor, slip, entry))
    .filter(({ act }) => !(isEcho && says(entry)) || act === 'total' || act === 'subtotal')
    .map((role) => ({ ...role, cost: role.cost + reluctance }));
  roles.push({ act: 'note', amount: 0, cost, slip: 0 });

  if (isFree) roles.push({ act: 'total', amount: 0, cost: 0, slip: 0 });
  const paid = amountPaidFrom(entries, at);
  if (paid) roles.push({ act: 'total', amount: paid, cost: 2.5, slip: 0 });
  // A card slip has no items: its one line is the amount that the tip is added to.
  const isTipped = () =>
    entries.slice(at + 1, at + 3).some((next) => next.price && says(next, 'tip'));
  if (at === landmarks.firstPriceAt && printed > 0 && isTipped()) {
    roles.push({ act: 'item', amount: printed, cost: 1, slip: 0 });
  }
  const isTaxColumn = entries[at - 1]?.text.includes('%');
  return {
    roles,
    sort,
    isEcho,
    plainAmount: entry.figures.at(-1)?.minor,
    mayBeTotal:
      landmarks.total === undefined
        ? entry.certainty >= 0.2
        : says(entry, 'total', 'due', 'rounding'),
    percent: says(entry) || isTaxColumn ? 0 : percentIn(entry.text),
  };
}
