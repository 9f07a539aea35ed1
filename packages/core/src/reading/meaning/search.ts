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
import { landmarksOf } from './totals';

export interface Solution {
  cost: number;
  steps: Step[];
}

/** Paths kept from row to row, which keeps the time linear. */
const BEAM = 96;
/** How far behind the plainest path another may fall for the sake of adding up. */
const CREDIBLE = 8;
/** What it costs to accept that the sums are off. */
const GIVING_UP = { subtotal: CREDIBLE, total: 9.5, noTotal: 11 };
const TOTAL_ABOVE = 2.5;

/** Every way on from the paths, which come cheapest first, through one row. */
function* advance(paths: readonly Path[], at: number, entry: Entry, choice: Choice) {
  const leader = paths[0]!;
  const limit =
    leader.cost +
    CREDIBLE +
    Math.min(
      ...choice.roles
        .filter(({ act }) => !isCheck(act))
        .map((role) => costOfStep(leader, role, entry, choice)),
    );
  for (const role of choice.roles) {
    // Only what was plainly printed may stand as a sum that nothing confirms.
    const mayBeUnmet =
      role.slip === 0 &&
      role.amount === entry.figures.at(-1)?.minor &&
      (role.act !== 'total' || entry.certainty >= 0.2);
    for (const path of paths) {
      const shortBy = shortfall(path, role);
      if (shortBy !== 0 && !(mayBeUnmet && path === leader)) continue;
      const cost = path.cost + costOfStep(path, role, entry, choice);
      if (cost > limit + 2.5) continue;
      const givingUp = shortBy !== 0 && isCheck(role.act) ? GIVING_UP[role.act] : 0;
      yield extend(path, { at, role, shortBy }, cost + givingUp, entry, choice.sort);
    }
  }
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

/** A beam search, row by row, for the least surprising roles that make the receipt add up. */
export function solve(entries: readonly Entry[]): Solution {
  const landmarks = landmarksOf(entries);
  let paths = [START];
  let best = { ...START, cost: Infinity };
  function finish(path: Path, extra: number) {
    const cost = path.cost + extra;
    const claimsToAddUp = path.step?.role.act === 'total' && path.step.shortBy === 0;
    if (cost < best.cost && !(claimsToAddUp && cost >= paths[0]!.cost + CREDIBLE))
      best = { ...path, cost };
  }

  for (const [at, entry] of entries.entries()) {
    if (paths[0]!.cost >= best.cost) break;
    const choice = choiceAt(entries, at, landmarks);
    if (!choice) continue;
    const cheapest = new Map<number, Path>();
    for (const path of advance(paths, at, entry, choice)) {
      const state = path.sum * PARTS.length + PARTS.indexOf(path.part);
      if (path.step!.role.act === 'total') finish(path, costOfEnding(entries, at, path));
      else if (path.cost < (cheapest.get(state)?.cost ?? Infinity)) cheapest.set(state, path);
    }
    paths = [...cheapest.values()].sort((a, b) => a.cost - b.cost).slice(0, BEAM);
  }

  const { total, totalAt: at } = landmarks;
  for (const path of paths.filter(
    (path) =>
      path.sum === total && stepsOf(path).some((step) => step.at > at && isCounted(step.role.act)),
  )) {
    const role: Role = { act: 'total', amount: path.sum, cost: TOTAL_ABOVE, slip: 0 };
    finish(extend(path, { at, role, shortBy: 0 }, path.cost, entries[at]!, null), TOTAL_ABOVE);
  }
  finish(paths[0]!, GIVING_UP.noTotal + (total === undefined ? 0 : CREDIBLE));
  return { cost: best.cost, steps: withTaxFromBelow(stepsOf(best), entries) };
}
