import type { Corners } from './types';

/** The clockwise quarter turns that make a line read from left to right, on a page of this shape. */
export function turnsToUpright(
  [start, end]: Corners,
  page: { width: number; height: number },
): number {
  const angle = Math.atan2((end.y - start.y) * page.height, (end.x - start.x) * page.width);
  return (4 - Math.round(angle / (Math.PI / 2))) % 4;
}
