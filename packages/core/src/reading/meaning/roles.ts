import type { Minor } from '../../model/types';
import { multiplierIn, RATE } from '../words/quantity';
import { says, type Entry } from './entries';
import { amountPaidFrom, type PrintedTotals } from './totals';
import type { Topic } from './topics';

/** What a row does to the sum. A subtotal and a total check it, and a note leaves it alone. */
export type Act = 'item' | 'reduction' | 'charge' | 'subtotal' | 'total' | 'note';

export interface Role {
  act: Act;
  /** Signed. */
  amount: Minor;
  /** How surprising the role is: 0 where the row says so, about 6 where it says otherwise. */
  cost: number;
  /** What it costs besides, each time, to take the row's price for this amount. */
  slip?: number;
  /** A receipt treats like rows alike, so roles that share a habit pay their cost once. */
  habit?: string;
  /** Its cost before the first item, where that is less. */
  costInHead?: number;
}

type Costs = Partial<Record<Act, number>>;

const PLAIN = { item: 0, subtotal: 2, charge: 2.5, total: 4, reduction: 4, note: 6.5 };

const COUNTING: readonly Act[] = ['item', 'reduction', 'charge', 'subtotal', 'total'];

const COSTS: Record<Topic, Costs> = {
  plain: PLAIN,
  subtotal: { subtotal: 0, total: 3, note: 4.5 },
  net: { subtotal: 0, note: 0.5, total: 1.5, charge: 3, item: 4 },
  total: { total: 0, subtotal: 0.2, note: 4.5, charge: 5 },
  due: { total: 0.1, subtotal: 0.5, note: 3 },
  tax: { charge: 0, note: 1.5, subtotal: 2, total: 3, item: 6 },
  includedTax: { note: 0, charge: 1, subtotal: 1, total: 2 },
  fee: { charge: 0, item: 0.8, note: 2.5, subtotal: 3, total: 4 },
  tip: { charge: 0, note: 1, subtotal: 3, total: 4, item: 6 },
  rounding: { charge: 0, reduction: 0.5, subtotal: 1, total: 1, note: 1.5 },
  discount: { reduction: 0, note: 1.5, subtotal: 2, item: 3, total: 4 },
  saved: { note: 0, reduction: 1, item: 4 },
  void: { reduction: 0, note: 2, item: 3, total: 3 },
  deposit: { item: 0, charge: 1, note: 3, reduction: 4 },
  bottleReturn: { reduction: 0, item: 2, note: 3 },
  tender: { note: 1.5, total: 2, subtotal: 2, item: 5 },
  change: { note: 1.5, item: 7 },
  aside: { note: 0, item: 4 },
};

const NEVER = 9;

function costOf(act: Act, { topic, certainty }: Entry): number {
  const [ifKeyword, ifName] = [COSTS[topic][act] ?? NEVER, PLAIN[act]];
  // A row that could be either is cheap as both, so that a long receipt gathers no cost.
  const leeway = act === 'total' || act === 'subtotal' ? 0 : 5 * certainty * (1 - certainty);
  return Math.max(0, certainty * ifKeyword + (1 - certainty) * ifName - leeway);
}

/** The row's price times a quantity is a neighbour's price. */
function isUnitPrice(entry: Entry, near: Entry | undefined): boolean {
  if (!near?.price) return false;
  return multiplierIn(`${entry.text} ${near.text}`, entry.figures, near.price.minor) !== null;
}

/** Why a row that looks like an item may be only a note. */
function noteRole(entries: readonly Entry[], at: number, printed: PrintedTotals): Role {
  const entry = entries[at]!;
  const cost = costOf('note', entry);
  const { text, price, figures, topic, wording, inColumn } = entry;
  const neighbours = [entries[at - 1], entries[at + 1]];
  const isRate = figures.length === 1 && RATE.test(text);
  const excuses: [applies: boolean, cost: number, habit?: string][] = [
    [true, cost],
    [['tax', 'discount', 'tip'].includes(topic), cost, wording.phrase],
    [says(entry, 'total', 'subtotal', 'due'), cost, `sum of ${price!.minor}`],
    [!inColumn && !says(entry, 'total', 'subtotal'), 1.5, 'off the column'],
    [isRate, inColumn ? 1.5 : 0, 'rate'],
    [/^ ?\)/.test(text.slice(price!.end)), 1.5, 'in brackets'],
    [price!.minor < 0, 3, 'negative'],
    [
      neighbours.some((near) => isUnitPrice(entry, near)),
      isRate || !inColumn ? 0 : 3,
      'unit price',
    ],
    [entries[at - 1]?.price?.minor === price!.minor, 3, `printed twice ${wording.phrase}`],
    [topic === 'plain' && price!.minor > 2 * printed.largest, 1],
  ];
  const [, least, habit] = excuses
    .filter(([applies]) => applies)
    .reduce((a, b) => (b[1] <= a[1] ? b : a));
  const echoesTotal = at >= printed.firstAt && price!.minor === printed.first;
  return {
    act: 'note',
    amount: 0,
    cost: least,
    costInHead: echoesTotal ? 0 : least,
    ...(habit && { habit: `note ${habit}` }),
  };
}

function rolesAt(printed: Minor, entry: Entry): Role[] {
  const { wording, topic } = entry;
  const size = Math.abs(printed);
  const roles = COUNTING.flatMap((act): Role[] => {
    const cost = costOf(act, entry);
    const habit = topic !== 'plain' && {
      habit: `${act} ${act === 'item' ? topic : wording.phrase}`,
    };
    if (act === 'reduction') {
      const signed =
        printed < 0 && !['tender', 'change', 'total', 'subtotal', 'tax'].includes(topic);
      return [{ act, amount: -size, cost: signed ? 0 : cost, ...habit }];
    }
    if (printed > 0) return [{ act, amount: size, cost, ...(act === 'item' && habit) }];
    // The minus may be a dash that leads to the price.
    const unsigned = { act, amount: size, cost: cost + 3, habit: `dash ${act} ${topic}` };
    return act === 'item' ? [unsigned] : [{ act, amount: printed, cost }, unsigned];
  });
  return size > 0 ? roles.filter(({ cost }) => cost < NEVER) : [];
}

/** Every role that a row could plausibly have. None where it has no amount. */
export function rolesOf(entries: readonly Entry[], at: number, printed: PrintedTotals): Role[] {
  const entry = entries[at]!;
  const { price, figures, misreadings, inColumn } = entry;
  const note: Role = price?.minor
    ? noteRole(entries, at, printed)
    : { act: 'note', amount: 0, cost: 0 };
  // Where nothing speaks for counting a row, it stays a note.
  const reluctance = note.cost === 0 && !(price && price.minor < 0) ? 0.3 : 0;
  const amounts = [
    ...figures.slice(-3).map((figure) => ({ ...figure, cost: figure === price ? 0 : 2.5 })),
    ...(inColumn || entry.topic !== 'plain' ? misreadings : []).filter(
      ({ minor }) => minor !== price?.minor,
    ),
  ];
  const repeatsTotal = says(entry) && at >= printed.firstAt && price?.minor === printed.first;
  const roles: Role[] = amounts
    .flatMap(({ minor, cost }) =>
      rolesAt(minor, entry).map((role) => ({ ...role, slip: cost + reluctance })),
    )
    .filter(({ act }) => act !== 'item' || !repeatsTotal);
  // A card slip has no items: its one line is the amount that the tip is added to.
  const tipped = entries.slice(at + 1, at + 3).some((next) => next.price && says(next, 'tip'));
  if (tipped && at === printed.firstAt && at === entries.findIndex((one) => one.price)) {
    roles.push({ act: 'item', amount: price!.minor, cost: 1 });
  }
  const paid = amountPaidFrom(entries, at);
  if (paid) roles.push({ act: 'total', amount: paid, cost: 2.5 });
  return roles.length > 0 ? [...roles, note] : [];
}
