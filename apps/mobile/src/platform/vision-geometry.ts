import { sumOf, type Corners, type Point } from '@tallyslip/core';
import type { Observation, VisionArea } from '../../modules/text-recognition';

export const WHOLE_PAGE: VisionArea = { x: 0, y: 0, width: 1, height: 1 };

/** Vision misses text that touches the edge of its area. */
const MARGIN = 0.01;
/** Edges fall on binary fractions, so no sum passes 1 by rounding, which Vision refuses. */
const STEPS = 4096;

/** Moves an observation into fractions of the whole page, from its top left. */
export function onPage(observation: Observation, area: VisionArea): Observation {
  const place = ({ x, y }: Point) => ({
    x: area.x + x * area.width,
    y: 1 - (area.y + y * area.height),
  });
  const [a, b, c, d] = observation.corners;
  return { ...observation, corners: [place(a), place(b), place(c), place(d)] };
}

function spanOf(values: number[]) {
  const step = (value: number, min: number, max: number) =>
    Math.min(max, Math.max(min, Math.round(value * STEPS)));
  const start = step(Math.min(...values) - MARGIN, 0, Math.floor((1 - MARGIN) * STEPS));
  const end = step(Math.max(...values) + MARGIN, Math.ceil(MARGIN * STEPS), STEPS);
  return [start / STEPS, (end - start) / STEPS] as const;
}

export function areaAround(corners: Corners): VisionArea {
  const [x, width] = spanOf(corners.map((corner) => corner.x));
  const [y, height] = spanOf(corners.map((corner) => 1 - corner.y));
  return { x, y, width, height };
}

/** How far along and down a region the middle of a box lies. Inside, both run from 0 to 1. */
function positionIn([origin, end, , foot]: Corners, box: Corners) {
  const middle = { x: sumOf(box, ({ x }) => x) / 4, y: sumOf(box, ({ y }) => y) / 4 };
  const cross = (a: Point, b: Point) =>
    (a.x - origin.x) * (b.y - origin.y) - (a.y - origin.y) * (b.x - origin.x);
  const area = cross(end, foot);
  return { along: cross(middle, foot) / area, down: cross(end, middle) / area };
}

/** An area is upright, so around a slanted region it catches other rows, which are left out. */
export function textWithin(region: Corners, observations: readonly Observation[]) {
  const inside = observations
    .map((observation) => ({ ...observation, ...positionIn(region, observation.corners) }))
    .filter(({ along, down }) => along >= 0 && along <= 1 && down >= 0 && down <= 1)
    .sort((a, b) => a.along - b.along);
  return {
    text: inside.map(({ text }) => text).join(' '),
    confidence: inside.length > 0 ? Math.min(...inside.map(({ confidence }) => confidence)) : 0,
  };
}
