import type { Minor } from '../../model/types';
import { costOfPlace, partAfter, type Act, type Part } from './costs';
import type { Entry } from './entry';
import type { Choice, Role } from './roles';

/** A row's chosen role. */
export interface Step {
  at: number;
  role: Role;
  /** By how much the rows above miss this subtotal or total. */
  shortBy: Minor;
}

/** One way to read the rows so far. */
export interface Path {
  cost: number;
  part: Part;
  sum: Minor;
  /** The sum at the last subtotal: a bill may have one for each seat or department. */
  checked: Minor;
  charges: Minor;
  /** The items alone: some subtotals leave out the reductions above them. */
  gross: Minor;
  /** How many rows make the sum. */
  terms: number;
  /** The last item's slip. Whole prices, or prices in another column, come row after row. */
  slip: number;
  /** Items have followed a charge or a subtotal already, as on a hotel's bill. */
  isInterleaved: boolean;
  /** What the last row of each sort was taken for, latest first. */
  habits: readonly { sort: string; act: Act }[];
  step: Step | null;
  previous: Path | null;
}

export const START: Path = {
  cost: 0,
  part: 'head',
  sum: 0,
  checked: 0,
  charges: 0,
  gross: 0,
  terms: 0,
  slip: 0,
  isInterleaved: false,
  habits: [],
  step: null,
  previous: null,
};

const HABITS_KEPT = 8;
/** An item that costs just what all before it do is likelier their subtotal. */
const COINCIDENCE = 2.5;
const SAME_SLIP = 0.2;
const CHANGE_OF_HABIT = 0.5;

export const isCheck = (act: Act) => act === 'subtotal' || act === 'total';

export const isCounted = (act: Act) => act !== 'note' && !isCheck(act);

export function shortfall({ sum, checked, charges, gross }: Path, { act, amount }: Role): Minor {
  const isPartial =
    act === 'subtotal' &&
    (amount === sum - checked || amount === sum - charges || amount === gross);
  return isCheck(act) && !isPartial ? amount - sum : 0;
}

const habitOf = ({ habits }: Path, sort: string | null) =>
  sort === null ? undefined : habits.find((habit) => habit.sort === sort)?.act;

export function costOfStep(
  path: Path,
  { act, amount, cost, slip }: Role,
  entry: Entry,
  { sort, isEcho, percent }: Choice,
): number {
  if (isEcho && act === 'note' && path.part === 'head') return 0;
  // Whatever its name, a row that is the printed rate of the sum so far is a charge.
  if (percent > 0 && amount > 0 && Math.abs(percent * path.sum - 100 * amount) < 100) {
    if (act === 'charge') return slip;
    if (act === 'item') return slip + Math.max(cost, 3);
  }
  const habit = isCheck(act) ? undefined : habitOf(path, sort);
  const surprise = habit === act ? 0 : cost + (habit ? CHANGE_OF_HABIT : 0);
  // An unsigned amount that equals the sum restates it, rather than cancels it.
  const cancels = act === 'reduction' && cost > 2 && path.sum + amount <= 0;
  const isHugeCharge = act === 'charge' && entry.topic === 'plain' && 2 * amount > path.sum;
  if (cancels || isHugeCharge) return Infinity;
  const isItem = act === 'item';
  const place = isItem && path.isInterleaved ? 0 : costOfPlace(act, entry, path.part);
  const coincidence = isItem && path.terms > 2 && amount === path.sum ? COINCIDENCE : 0;
  return surprise + place + coincidence + (slip === path.slip ? Math.min(slip, SAME_SLIP) : slip);
}

export function extend(
  path: Path,
  step: Step,
  cost: number,
  entry: Entry,
  sort: string | null,
): Path {
  const { act, amount, slip } = step.role;
  // Past a subtotal that is not met, the printed one counts, so the rest can still be checked.
  const sum = path.sum + (isCheck(act) ? step.shortBy : amount);
  const isNews = sort !== null && !isCheck(act) && habitOf(path, sort) !== act;
  const restatesSum =
    act === 'note' &&
    entry.topic !== 'aside' &&
    path.terms > 1 &&
    path.part === 'items' &&
    entry.price?.minor === sum;
  return {
    cost,
    part: partAfter(restatesSum ? 'subtotal' : act, entry, path.part),
    sum,
    checked: isCheck(act) ? sum : path.checked,
    charges: path.charges + (act === 'charge' ? amount : 0),
    gross: path.gross + (act === 'item' ? amount : 0),
    terms: path.terms + Number(isCounted(act)),
    slip: act === 'item' ? slip : path.slip,
    isInterleaved:
      path.isInterleaved || (act === 'item' && path.part !== 'head' && path.part !== 'items'),
    habits: isNews ? [{ sort, act }, ...path.habits.slice(0, HABITS_KEPT)] : path.habits,
    step,
    previous: path,
  };
}

export function stepsOf(last: Path): Step[] {
  const steps: Step[] = [];
  for (let path = last; path.previous; path = path.previous) steps.push(path.step!);
  return steps.reverse();
}

export const addsUp = (steps: readonly Step[]): boolean =>
  steps.at(-1)?.role.act === 'total' && steps.every(({ shortBy }) => shortBy === 0);
