import type { Corners, Point } from '../../model/types';
import { sumOf } from '../../money/sum';
import type { RecognizedLine } from '../types';
import type { Box } from './box';
import { median } from './median';

type PlacedLine = RecognizedLine & { corners: Corners };

const CHARACTER_WIDTH = 0.5;

export const across = ([a, b, c, d]: Corners): Point => ({
  x: (b.x - a.x + c.x - d.x) / 2,
  y: (b.y - a.y + c.y - d.y) / 2,
});
export const down = ([a, b, c, d]: Corners): Point => across([a, d, c, b]);
const middle = (corners: Corners): Point => ({
  x: sumOf(corners, ({ x }) => x) / 4,
  y: sumOf(corners, ({ y }) => y) / 4,
});

const prevailing = (lines: readonly PlacedLine[], edge: typeof across): Point => ({
  x: sumOf(lines, ({ corners, text }) => edge(corners).x * text.length),
  y: sumOf(lines, ({ corners, text }) => edge(corners).y * text.length),
});

export const isPlaced = (line: RecognizedLine): line is PlacedLine => line.corners !== undefined;

/** Coordinates along and down the lines' text, and the way back to the page. */
export function axesOf(lines: readonly PlacedLine[]) {
  const [u, v] = [prevailing(lines, across), prevailing(lines, down)];
  const area = u.x * v.y - u.y * v.x;
  return {
    xOf: ({ x, y }: Point) => (x * v.y - y * v.x) / area,
    yOf: ({ x, y }: Point) => (y * u.x - x * u.y) / area,
    pointAt: (x: number, y: number): Point => ({ x: x * u.x + y * v.x, y: x * u.y + y * v.y }),
  };
}

/**
 * Measures one page's boxes along the text's own axes. That undoes any turn or tilt of the photo,
 * and needs no page size. Null where the boxes have no area.
 */
export function upright(lines: readonly PlacedLine[]): Box[] | null {
  const { xOf, yOf } = axesOf(lines);
  const unitY = median(lines.map(({ corners }) => Math.abs(yOf(down(corners)))));
  const unitX =
    median(lines.map(({ corners, text }) => Math.abs(xOf(across(corners))) / text.length)) /
    CHARACTER_WIDTH;

  const boxes = lines.map((line) => {
    const [centre, run] = [middle(line.corners), across(line.corners)];
    const [x, width] = [xOf(centre) / unitX, xOf(run) / unitX];
    return {
      line,
      left: x - Math.abs(width) / 2,
      right: x + Math.abs(width) / 2,
      y: yOf(centre) / unitY,
      height: Math.abs(yOf(down(line.corners))) / unitY,
      slope: width && yOf(run) / unitY / width,
    };
  });
  return boxes.every(({ left, y, slope }) => Number.isFinite(left + y + slope)) ? boxes : null;
}
