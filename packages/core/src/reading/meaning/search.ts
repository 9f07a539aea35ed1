import type { Minor } from '../../model/types';
import { says, type Entry } from './entries';
import { costOfEnding, printedTotals } from './totals';
import { rolesOf, type Act, type Role } from './roles';

/** A row's chosen role. `unmet` marks a subtotal or total that the rows above it do not make. */
export interface Step {
  at: number;
  role: Role;
  unmet: boolean;
}

export interface Solution {
  cost: number;
  steps: Step[];
}

const PARTS = ['head', 'items', 'subtotalled', 'charges', 'paid'] as const;
type Part = (typeof PARTS)[number];

/** One way to read the rows so far. */
interface Path {
  cost: number;
  part: Part;
  sum: Minor;
  /** The sum at the last subtotal: a bill may have one for each seat or department. */
  checked: Minor;
  charges: Minor;
  habits: readonly string[];
  step?: Step;
  previous?: Path;
}

/** The costs of giving up. They cap how far-fetched a reading may be for the sake of adding up. */
const UNMET = { subtotal: 8, total: 9.5 };
const CREDIBLE = 8;
const NO_TOTAL = 11;
const TOTAL_ABOVE = 2.5;
/** Paths kept from row to row. */
const BEAM = 96;
const HABIT_COST = 0.05;

const PLACE_COSTS: Record<Act, Partial<Record<Part, number>>> = {
  item: { subtotalled: 3, charges: 4, paid: 3 },
  reduction: { head: 2, paid: 3 },
  charge: { head: Infinity, paid: 3 },
  subtotal: { head: Infinity, charges: 1 },
  total: { head: 1 },
  note: {},
};

/** What it costs for an act to come in each part of a receipt, and the part that it leads to. */
function placeOf({ act }: Role, entry: Entry, part: Part): [cost: number, next: Part] {
  const cost = PLACE_COSTS[act][part] ?? 0;
  // Only under a subtotal is a row with no keyword likely to be a charge or a discount.
  const isUnnamed = entry.topic === 'plain' && (entry.price?.minor ?? 0) >= 0;
  const unnamed = isUnnamed && (part === 'head' || part === 'items') ? 4 : 0;
  switch (act) {
    case 'item':
      return [cost, 'items'];
    case 'reduction':
      return [cost + unnamed, part === 'head' ? 'items' : part];
    case 'charge':
      return [(part === 'paid' && entry.topic === 'tip' ? 0 : cost) + unnamed, 'charges'];
    case 'subtotal':
      return [
        entry.topic === 'subtotal' || part === 'head' ? cost : 0,
        part === 'items' ? 'subtotalled' : part,
      ];
    default:
      return [
        cost,
        part !== 'head' && entry.price && says(entry, 'tender', 'change') ? 'paid' : part,
      ];
  }
}

function meets({ sum, checked, charges }: Path, { act, amount }: Role): boolean {
  if (act === 'total') return amount === sum;
  return (
    act !== 'subtotal' || amount === sum || amount === sum - checked || amount === sum - charges
  );
}

function extend(path: Path, entry: Entry, step: Step): Path {
  const { role, unmet } = step;
  const { act, amount, habit } = role;
  const [placeCost, part] = placeOf(role, entry, path.part);
  const isCheck = act === 'subtotal' || act === 'total';
  const cost = (path.part === 'head' ? role.costInHead : undefined) ?? role.cost;
  const usual = habit !== undefined && path.habits.includes(habit);
  const sum = unmet ? amount : path.sum + (isCheck ? 0 : amount);
  return {
    cost:
      path.cost +
      placeCost +
      (role.slip ?? 0) +
      Math.min(cost, usual ? HABIT_COST : cost) +
      (isCheck && unmet ? UNMET[act] : 0),
    part,
    sum,
    checked: isCheck ? sum : path.checked,
    charges: path.charges + (act === 'charge' ? amount : 0),
    habits: habit === undefined || usual ? path.habits : [...path.habits, habit],
    step,
    previous: path,
  };
}

function stepsOf(last: Path): Step[] {
  const steps: Step[] = [];
  for (let path = last; path.previous; path = path.previous) steps.push(path.step!);
  return steps.reverse();
}

/** A beam search, row by row, for the least surprising roles that make the receipt add up. */
export function solve(entries: readonly Entry[]): Solution {
  let paths: Path[] = [{ cost: 0, part: 'head', sum: 0, checked: 0, charges: 0, habits: [] }];
  let best: Path = { ...paths[0]!, cost: Infinity };
  const printed = printedTotals(entries);

  for (const [at, entry] of entries.entries()) {
    const [leader] = paths;
    if (!leader) break;
    const roles = rolesOf(entries, at, printed);
    if (roles.length === 0) continue;
    const next = new Map<number, Path>();
    for (const role of roles) {
      for (const path of paths) {
        const unmet = !meets(path, role);
        // Only what was plainly printed may stand as a total that nothing confirms.
        if (unmet && (path !== leader || role.amount !== entry.price?.minor)) continue;
        const extended = extend(path, entry, { at, role, unmet });
        if (extended.cost >= best.cost) continue;
        if (role.act === 'total') {
          if (unmet && entry.certainty < 0.2) continue;
          extended.cost += costOfEnding(entries, at, role.amount);
          const credible = unmet || extended.cost < leader.cost + CREDIBLE;
          if (credible && extended.cost < best.cost) best = extended;
        } else {
          const key = extended.sum * PARTS.length + PARTS.indexOf(extended.part);
          if (extended.cost < (next.get(key)?.cost ?? Infinity)) next.set(key, extended);
        }
      }
    }
    paths = [...next.values()].sort((a, b) => a.cost - b.cost).slice(0, BEAM);
  }
  for (const open of paths) {
    const role: Role = { act: 'total', amount: open.sum, cost: TOTAL_ABOVE };
    const ended =
      open.sum === printed.first && open.cost + TOTAL_ABOVE < paths[0]!.cost + CREDIBLE
        ? extend(open, entries[printed.firstAt]!, { at: printed.firstAt, role, unmet: false })
        : { ...open, cost: open.cost + NO_TOTAL };
    if (ended.cost < best.cost) best = ended;
  }
  return { cost: best.cost, steps: stepsOf(best) };
}
