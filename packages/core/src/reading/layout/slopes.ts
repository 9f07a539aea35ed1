import { sumOf } from '../../money/sum';
import { centreOf, NEIGHBOURS, widthOf, type Box } from './box';

/** A long box shows how its row runs. A short one's own slope is mostly noise. */
const trustIn = (box: Box) => (Math.abs(box.slope) < 0.5 ? Math.min(widthOf(box), 12) ** 3 : 0);

/** In perspective the rows fan out, so that their slope changes steadily down the page. */
function fanOf(boxes: readonly Box[]): number {
  const weighted = (valueOf: (box: Box) => number) =>
    sumOf(boxes, (box) => trustIn(box) * valueOf(box));
  const middle = weighted(({ y }) => y) / weighted(() => 1);
  return (
    weighted(({ y, slope }) => (y - middle) * slope) / weighted(({ y }) => (y - middle) ** 2 + 1) ||
    0
  );
}

/** Gives each box the slope that the boxes around it agree on, and sorts them from the top. */
export function smoothSlopes(boxes: readonly Box[]): Box[] {
  const sorted = [...boxes].sort((a, b) => a.y - b.y);
  const [trust, centres, fan] = [sorted.map(trustIn), sorted.map(centreOf), fanOf(sorted)];
  return sorted.map((box, at) => {
    let sum = 0;
    let weights = 1;
    const end = Math.min(sorted.length, at + NEIGHBOURS + 1);
    for (let near = Math.max(0, at - NEIGHBOURS); near < end; near++) {
      const { y, slope } = sorted[near]!;
      const distance = ((y - box.y) / 2) ** 2 + ((centres[near]! - centres[at]!) / 8) ** 2;
      const weight = trust[near]! / (1 + distance);
      sum += weight * (slope + fan * (box.y - y));
      weights += weight;
    }
    return { ...box, slope: sum / weights };
  });
}
