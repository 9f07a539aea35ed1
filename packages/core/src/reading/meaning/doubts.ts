import type { Entry } from './entries';
import type { Step } from './search';

export const addsUp = (steps: readonly Step[]): boolean =>
  steps.at(-1)?.role.act === 'total' && !steps.some(({ unmet }) => unmet);

/** The rows to check first, where a receipt does not add up. */
export function doubtfulRows(entries: readonly Entry[], steps: readonly Step[]): Set<number> {
  if (addsUp(steps)) return new Set();
  const doubtful = steps.filter(({ at, role }) => {
    const { row, inColumn, topic } = entries[at]!;
    return role.cost > 0 || !inColumn || topic !== 'plain' || row.at(-1)!.line.confidence < 0.9;
  });
  return new Set(doubtful.map(({ at }) => at));
}
