import { multiplierIn, RATE } from '../words/quantity';
import { SLIGHT_SLIP } from '../words/slips';
import { says, type Entry } from './entry';
import { addsUp, isCheck, type Step } from './path';

const LEGIBLE = 0.9;

function looksWrong(entry: Entry, { role }: Step, check: Step | undefined): boolean {
  const { row, text, figures, misreadings, inColumn } = entry;
  const size = Math.abs(role.amount);
  const failsItsRate =
    RATE.test(text) &&
    figures.some(({ minor }) => minor !== size) &&
    !multiplierIn(text, figures, size);
  return (
    role.slip > 0 ||
    !inColumn ||
    failsItsRate ||
    row.at(-1)!.line.confidence < LEGIBLE ||
    misreadings.some(
      ({ minor, cost }) =>
        cost <= SLIGHT_SLIP && (Math.abs(minor) !== size || figures.length === 0),
    ) ||
    (role.cost > 0 && says(entry)) ||
    (check !== undefined && (role.amount === -check.shortBy || size > Math.abs(check.role.amount)))
  );
}

/** The rows to check first, where a receipt does not add up. A subtotal that is met clears its rows. */
export function doubtfulRows(entries: readonly Entry[], steps: readonly Step[]): Set<number> {
  const doubtful = new Set<number>();
  let check: Step | undefined;
  for (const step of addsUp(steps) ? [] : [...steps].reverse()) {
    if (isCheck(step.role.act)) check = step;
    else if (check?.shortBy !== 0 && looksWrong(entries[step.at]!, step, check))
      doubtful.add(step.at);
  }
  return doubtful;
}
