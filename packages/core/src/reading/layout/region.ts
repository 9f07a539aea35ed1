import type { Corners, Point } from '../../model/types';
import type { RecognizedLine, Region } from '../types';
import { across, axesOf, down, isPlaced } from './upright';

const onPage = (fraction: number) => Math.round(Math.min(1, Math.max(0, fraction)) * 1e4) / 1e4;

/** One box, slanted like their text, around those of the lines that share the first one's page. */
export function regionAround(lines: readonly RecognizedLine[]): Region | null {
  const page = lines[0]?.page ?? 1;
  const placed = lines.filter(isPlaced).filter((line) => (line.page ?? 1) === page);
  const { xOf, yOf, pointAt } = axesOf(placed);
  const points = placed.flatMap(({ corners }) => corners);
  const [xs, ys] = [points.map(xOf), points.map(yOf)];
  const corner = (x: typeof Math.min, y: typeof Math.min) => {
    const point = pointAt(x(...xs), y(...ys));
    return { x: onPage(point.x), y: onPage(point.y) };
  };
  const { min, max } = Math;
  const corners: Corners = [corner(min, min), corner(max, min), corner(max, max), corner(min, max)];
  return corners.some(({ x, y }) => Number.isNaN(x + y)) ? null : { page, corners };
}

/** A line's own region, widened to the left and moved down, by fractions of its size. */
export function regionLike(
  line: RecognizedLine,
  { wider, lower }: { wider: number; lower: number },
): Region | null {
  if (!isPlaced(line) || !Number.isFinite(wider + lower)) return null;
  const [u, v] = [across(line.corners), down(line.corners)];
  const moved = ({ x, y }: Point, left: number) => ({
    x: x - left * u.x + lower * v.x,
    y: y - left * u.y + lower * v.y,
  });
  const [a, b, c, d] = line.corners;
  return {
    page: line.page ?? 1,
    corners: [moved(a, wider), moved(b, 0), moved(c, 0), moved(d, wider)],
  };
}
