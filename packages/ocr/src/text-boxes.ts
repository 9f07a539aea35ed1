import { sumOf } from '@tallyslip/core';
import type { Blob } from './blobs';
import { boxAround, type Box } from './box';
import { weightedMedian } from './median';

const LEAST_AREA = 8;
const LEAST_PROBABILITY = 0.5;
/** A blob this many times as long as it is thick shows its own slant. */
const LONG = 4;
/** The network shrinks each text by about this many times its area over its perimeter. */
const GROWTH = 1.5;
/** More at the ends, where it overlooks the dot of ".50" or a minus. */
const END_ROOM = 1.4;

export const isLong = ({ width, height }: Box): boolean => width >= LONG * height;

const areaOf = (blob: Blob) => sumOf(blob, ({ start, end }) => end - start);

function isText(blob: Blob): boolean {
  const area = areaOf(blob);
  return area >= LEAST_AREA && sumOf(blob, ({ mass }) => mass) >= LEAST_PROBABILITY * area;
}

/** The direction of the blob's long axis, from its second moments. */
function axisOf(blob: Blob): number {
  let [area, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const { y, start, end } of blob) {
    const count = end - start;
    const x = (start + end) / 2;
    area += count;
    sumX += count * x;
    sumY += count * y;
    sumXX += count * (x * x + (count * count - 1) / 12);
    sumXY += count * x * y;
    sumYY += count * y * y;
  }
  const spread = sumXX - sumYY - (sumX * sumX - sumY * sumY) / area;
  return Math.atan2(2 * (sumXY - (sumX * sumY) / area), spread) / 2;
}

function coreOf(blob: Blob, angle: number): Box {
  const ends = blob.flatMap(({ y, start, end }) => [
    { x: start + 0.5, y: y + 0.5 },
    { x: end - 0.5, y: y + 0.5 },
  ]);
  const box = boxAround(ends, angle);
  return { ...box, width: box.width + 1, height: box.height + 1 };
}

function grown(core: Box, area: number): Box {
  const thickness = area / core.width;
  const margins = (GROWTH * area) / (core.width + thickness);
  return { ...core, width: core.width + END_ROOM * margins, height: core.height + margins };
}

/** The same axis as `angle`, pointing the way of `towards`. */
const aligned = (angle: number, towards: number) =>
  angle - Math.PI * Math.round((angle - towards) / Math.PI);

/** The axis along which most of the text runs. It cannot tell upright from upside down. */
export function mainAngle(boxes: readonly Box[]): number {
  // Capped, or a column of prices that was taken for one text would outvote its rows.
  const weightOf = ({ width, height }: Box) => Math.max(0, Math.min(LONG, width / height - 1));
  // Doubling makes opposite directions agree.
  const pull = (part: (angle: number) => number) =>
    sumOf(boxes, (box) => weightOf(box) * part(2 * box.angle));
  const mean = Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
  return weightedMedian(boxes, ({ angle }) => aligned(angle, mean), weightOf) ?? 0;
}

/** Paper curls, so the nearest guides count most. */
function slantAt({ x, y }: Box, guides: readonly Box[]): number {
  let [sum, weights] = [0, 0];
  for (const guide of guides) {
    const distance = 1 + (guide.x - x) ** 2 + (guide.y - y) ** 2;
    const weight = guide.width / distance;
    sum += weight * guide.angle;
    weights += weight;
  }
  return sum / weights;
}

/** A box around the text of each blob, all running the same way, in the pixels of the map. */
export function textBoxes(blobs: readonly Blob[]): Box[] {
  const texts = blobs.filter(isText);
  const axes = texts.map((blob) => coreOf(blob, axisOf(blob)));
  const main = mainAngle(axes);
  const cores = axes.map((core) => ({ ...core, angle: aligned(core.angle, main) }));
  const isGuide = (core: Box) => isLong(core) && Math.abs(core.angle - main) < Math.PI / 6;
  const guides = cores.filter(isGuide);

  return texts.map((blob, index) => {
    const core = cores[index]!;
    if (isGuide(core)) return grown(core, areaOf(blob));
    return grown(coreOf(blob, guides.length > 0 ? slantAt(core, guides) : main), areaOf(blob));
  });
}

/** The height of the boxes that hold most of the characters. */
export const textHeightOf = (boxes: readonly Box[]): number | undefined =>
  weightedMedian(
    boxes,
    ({ height }) => height,
    ({ width, height }) => width / height,
  );
