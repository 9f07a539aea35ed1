import { PARTS } from './costs';
import { costOfEnding } from './ending';
import type { Entry } from './entry';
import {
  costOfStep,
  extend,
  isCheck,
  isCounted,
  shortfall,
  START,
  stepsOf,
  type Path,
  type Step,
} from './path';
import { choiceAt, type Choice, type Role } from './roles';
import { landmarksOf, type Landmarks } from './totals';

export interface Solution {
  cost: number;
  steps: Step[];
}

/** Paths kept from row to row, which keeps the time linear. Most receipts need only a few. */
const BEAM = { narrow: 4, wide: 96 };
const OBVIOUS = 1;
/** How far behind the plainest path another may fall for the sake of adding up. */
const CREDIBLE = 8;
/** What it costs to accept that the sums are off. */
const GIVING_UP = { subtotal: CREDIBLE, total: 9.5, noTotal: 11 };
const HOPELESS = 12;
const TOTAL_ABOVE = 2.5;

/** Every way on through one row from the paths, which come cheapest first. */
function advance(paths: readonly Path[], at: number, entry: Entry, choice: Choice): Path[] {
  const next: Path[] = [];
  for (const role of choice.roles) {
    const mayBeUnmet =
      role.amount === choice.plainAmount && (role.act !== 'total' || choice.mayBeTotal);
    for (const path of paths) {
      const shortBy = shortfall(path, role);
      if (shortBy !== 0 && !(mayBeUnmet && path === paths[0])) continue;
      const cost = path.cost + costOfStep(path, role, entry, choice);
      if (cost > paths[0]!.cost + HOPELESS) continue;
      const givingUp = shortBy !== 0 && isCheck(role.act) ? GIVING_UP[role.act] : 0;
      next.push(extend(path, { at, role, shortBy }, cost + givingUp, entry, choice.sort));
    }
  }
  return next;
}

/** Some tills add the tax unseen, and print it only under the total. */
function withTaxFromBelow(steps: Step[], entries: readonly Entry[]): Step[] {
  const unmet = steps.find(({ shortBy }) => shortBy > 0);
  if (!unmet) return steps;
  const at = entries.findIndex(
    ({ price, wording }, row) =>
      row > steps.at(-1)!.at && wording.cues.has('tax') && price?.minor === unmet.shortBy,
  );
  if (at < 0) return steps;
  const tax: Step = {
    at,
    role: { act: 'charge', amount: unmet.shortBy, cost: 0, slip: 0 },
    shortBy: 0,
  };
  return steps.flatMap((step) => (step === unmet ? [tax, { ...step, shortBy: 0 }] : step));
}

function cheapestPath(
  entries: readonly Entry[],
  choices: readonly (Choice | null)[],
  { total, totalAt }: Landmarks,
  beam: number,
): Path {
  let paths = [START];
  let best = { ...START, cost: Infinity };
  function finish(path: Path, extra: number) {
    const cost = path.cost + extra;
    const claimsToAddUp = path.step?.role.act === 'total' && path.step.shortBy === 0;
    const isCredible = !claimsToAddUp || cost < paths[0]!.cost + CREDIBLE;
    if (isCredible && cost < best.cost) best = { ...path, cost };
  }

  choices.forEach((choice, at) => {
    if (!choice || paths[0]!.cost >= best.cost) return;
    const cheapest = new Map<number, Path>();
    for (const path of advance(paths, at, entries[at]!, choice)) {
      const state = path.sum * PARTS.length + PARTS.indexOf(path.part);
      if (path.step!.role.act === 'total') finish(path, costOfEnding(entries, at, path));
      else if (path.cost < (cheapest.get(state)?.cost ?? Infinity)) cheapest.set(state, path);
    }
    paths = [...cheapest.values()].sort((a, b) => a.cost - b.cost).slice(0, beam);
  });

  const summing = paths.find(({ sum }) => sum === total);
  if (summing && stepsOf(summing).some(({ at, role }) => at > totalAt && isCounted(role.act))) {
    const role: Role = { act: 'total', amount: summing.sum, cost: TOTAL_ABOVE, slip: 0 };
    finish({ ...summing, step: { at: totalAt, role, shortBy: 0 }, previous: summing }, role.cost);
  }
  finish(paths[0]!, GIVING_UP.noTotal + (total === undefined ? 0 : CREDIBLE));
  return best;
}

/** A beam search, row by row, for the least surprising roles that make the receipt add up. */
export function solve(entries: readonly Entry[]): Solution {
  const landmarks = landmarksOf(entries);
  const choices = entries.map((_, at) => choiceAt(entries, at, landmarks));
  const quick = cheapestPath(entries, choices, landmarks, BEAM.narrow);
  const best = quick.cost <= OBVIOUS ? quick : cheapestPath(entries, choices, landmarks, BEAM.wide);
  return { cost: best.cost, steps: withTaxFromBelow(stepsOf(best), entries) };
}
