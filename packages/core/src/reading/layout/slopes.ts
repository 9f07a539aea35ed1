import { sumOf } from '../../money/sum';
import { centreOf, NEIGHBOURS, widthOf, type Box } from './box';

/** A long box shows how its row runs. A short one's own slope is mostly noise. */
const trustIn = (box: Box) => (Math.abs(box.slope) < 0.5 ? Math.min(widthOf(box), 12) ** 2 : 0);

/** How fast the slope changes along one axis. */
function trendOf(boxes: readonly Box[], placeOf: (box: Box) => number): number {
  const weighted = (valueOf: (box: Box) => number) =>
    sumOf(boxes, (box) => trustIn(box) * valueOf(box));
  const middle = weighted(placeOf) / weighted(() => 1);
  const spread = weighted((box) => (placeOf(box) - middle) ** 2 + 1);
  return weighted((box) => (placeOf(box) - middle) * box.slope) / spread || 0;
}

/** Gives each box the slope that the boxes around it agree on, and sorts them from the top. */
export function smoothSlopes(boxes: readonly Box[]): Box[] {
  const sorted = [...boxes].sort((a, b) => a.y - b.y);
  const [trust, centres] = [sorted.map(trustIn), sorted.map(centreOf)];
  // Perspective fans the rows out down the page, and curl bends each of them across it.
  const [fan, curl] = [trendOf(sorted, ({ y }) => y), trendOf(sorted, centreOf)];
  return sorted.map((box, at) => {
    let sum = 0;
    let weights = 1;
    const end = Math.min(sorted.length, at + NEIGHBOURS + 1);
    for (let near = Math.max(0, at - NEIGHBOURS); near < end; near++) {
      const { y, slope } = sorted[near]!;
      const distance = ((y - box.y) / 2) ** 2 + ((centres[near]! - centres[at]!) / 8) ** 2;
      const weight = trust[near]! / (1 + distance);
      sum += weight * (slope + fan * (box.y - y) + curl * (centres[at]! - centres[near]!));
      weights += weight;
    }
    return { ...box, slope: sum / weights };
  });
}
