import type { Corners, Point } from '@tallyslip/core';
import type { Crop } from './engine';

interface Size {
  width: number;
  height: number;
}

/** A slanted rectangle around the centre (x, y), in pixels. */
export interface Box extends Size {
  x: number;
  y: number;
  /** The way that its text runs, in radians clockwise from left-to-right. */
  angle: number;
}

/** The point that lies `across` and `down` from the centre, along the box's own sides. */
export function pointOf({ x, y, angle }: Box, across: number, down: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x + across * cos - down * sin, y: y + across * sin + down * cos };
}

export function cornersOf(box: Box): Corners {
  const [across, down] = [box.width / 2, box.height / 2];
  return [
    pointOf(box, -across, -down),
    pointOf(box, across, -down),
    pointOf(box, across, down),
    pointOf(box, -across, down),
  ];
}

/** The smallest box at this angle that holds the points. */
export function boxAround(points: readonly Point[], angle: number): Box {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    const across = x * cos + y * sin;
    const down = y * cos - x * sin;
    if (across < left) left = across;
    if (across > right) right = across;
    if (down < top) top = down;
    if (down > bottom) bottom = down;
  }
  const box = { x: 0, y: 0, angle, width: right - left, height: bottom - top };
  return { ...box, ...pointOf(box, (left + right) / 2, (top + bottom) / 2) };
}

export function contains(box: Box, point: Point): boolean {
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const [x, y] = [point.x - box.x, point.y - box.y];
  return (
    Math.abs(x * cos + y * sin) < box.width / 2 && Math.abs(y * cos - x * sin) < box.height / 2
  );
}

export const upsideDown = (box: Box): Box => ({ ...box, angle: box.angle + Math.PI });

export function cropOf(box: Box, { width, height }: Size): Crop {
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const [across, down] = [box.width / width, box.height / height];
  return {
    ...cornersOf(box)[0],
    acrossX: cos * across,
    acrossY: sin * across,
    downX: -sin * down,
    downY: cos * down,
    width,
    height,
  };
}

/** Not clamped to the page, which would change the slant of a box at its edge. */
export function toFractions(box: Box, page: Size): Corners {
  const fraction = ({ x, y }: Point) => ({ x: x / page.width, y: y / page.height });
  const [a, b, c, d] = cornersOf(box);
  return [fraction(a), fraction(b), fraction(c), fraction(d)];
}

export function fromFractions(corners: Corners, page: Size): Box {
  const [start, end] = corners;
  return boxAround(
    corners.map(({ x, y }) => ({ x: x * page.width, y: y * page.height })),
    Math.atan2((end.y - start.y) * page.height, (end.x - start.x) * page.width),
  );
}
