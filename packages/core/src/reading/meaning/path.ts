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
  habits: [],
  step: null,
  previous: null,
};

const HABITS_KEPT = 8;
const CHANGE_OF_HABIT = 0.5;

export const isCheck = (act: Act) => act === 'subtotal' || act === 'total';

export function shortfall({ sum, checked, charges }: Path, { act, amount }: Role): Minor {
  const isPartial = act === 'subtotal' && (amount === sum - checked || amount === sum - charges);
  return isCheck(act) && !isPartial ? amount - sum : 0;
}

const habitOf = ({ habits }: Path, sort: string | null) =>
  sort === null ? undefined : habits.find((habit) => habit.sort === sort)?.act;

export function costOfStep(
  path: Path,
  { act, cost, slip }: Role,
  entry: Entry,
  { sort, isEcho }: Choice,
): number {
  if (isEcho && act === 'note' && path.part === 'head') return 0;
  const habit = isCheck(act) ? undefined : habitOf(path, sort);
  const surprise = habit === act ? 0 : cost + (habit ? CHANGE_OF_HABIT : 0);
  return surprise + slip + costOfPlace(act, entry, path.part);
}

export function extend(
  path: Path,
  step: Step,
  cost: number,
  entry: Entry,
  sort: string | null,
): Path {
  const { act, amount } = step.role;
  // Past a subtotal that is not met, the printed one counts, so the rest can still be checked.
  const sum = path.sum + (isCheck(act) ? step.shortBy : amount);
  const isNews = sort !== null && !isCheck(act) && habitOf(path, sort) !== act;
  return {
    cost,
    part: partAfter(act, entry, path.part),
    sum,
    checked: isCheck(act) ? sum : path.checked,
    charges: path.charges + (act === 'charge' ? amount : 0),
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
