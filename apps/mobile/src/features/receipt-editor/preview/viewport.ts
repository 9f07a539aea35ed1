import { turnsToUpright, type Corners, type Point } from '@tallyslip/core';

export interface Size {
  width: number;
  height: number;
}

/** A page under a window: the page's point `x, y` is at the window's centre. */
export interface Viewpoint extends Point {
  scale: number;
  /** Clockwise quarter turns. */
  turns: number;
}

/** `page` is the size at which the page is laid out, which is what `x`, `y` and `scale` refer to. */
export interface Frame {
  page: Size;
  window: Size;
}

const MAX_SCALE = 8;
/** Beside a line, clear of the preview's buttons. */
const SIDE_ROOM = 54;

/** A distance on the screen, as a distance on the page. */
export function onPage({ x, y }: Point, { scale, turns }: Viewpoint): Point {
  'worklet';
  const angle = (-turns * Math.PI) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: (x * cos - y * sin) / scale, y: (x * sin + y * cos) / scale };
}

/** The nearest viewpoint from which the page neither drifts out of sight nor shrinks past whole. */
export function keptInFrame(view: Viewpoint, frame: Frame): Viewpoint {
  'worklet';
  const { page } = frame;
  const { width, height } = frame.window;
  const [across, down] = view.turns % 2 === 0 ? [width, height] : [height, width];
  const whole = Math.min(across / page.width, down / page.height);
  const scale = Math.max(whole, Math.min(view.scale, MAX_SCALE));
  const within = (value: number, length: number, visible: number) => {
    const half = Math.min(visible / scale, length) / 2;
    return Math.max(half, Math.min(value, length - half));
  };
  return {
    x: within(view.x, page.width, across),
    y: within(view.y, page.height, down),
    scale,
    turns: view.turns,
  };
}

const mean = (points: readonly Point[], page: Size): Point => ({
  x: (points.reduce((sum, { x }) => sum + x, 0) / points.length) * page.width,
  y: (points.reduce((sum, { y }) => sum + y, 0) / points.length) * page.height,
});

/** A line's place on the page, as a rectangle about its centre, turned by `angle` radians. */
export function boxOf(corners: Corners, page: Size) {
  const [a, b, c, d] = corners;
  const [start, end, top, bottom] = [
    [a, d],
    [b, c],
    [a, b],
    [c, d],
  ].map((side) => mean(side, page)) as [Point, Point, Point, Point];
  return {
    ...mean(corners, page),
    width: Math.hypot(end.x - start.x, end.y - start.y),
    height: Math.hypot(bottom.x - top.x, bottom.y - top.y),
    angle: Math.atan2(end.y - start.y, end.x - start.x),
  };
}

/** Centres a line, upright, with its whole width in view. */
export function viewOfLine(corners: Corners, frame: Frame): Viewpoint {
  const { x, y, width } = boxOf(corners, frame.page);
  const turns = turnsToUpright(corners, frame.page);
  const scale = Math.min((frame.window.width - 2 * SIDE_ROOM) / width, MAX_SCALE / 2);
  return keptInFrame({ x, y, scale, turns }, frame);
}

/** How far a point is from a line's middle, in line heights. Infinite beyond its ends. */
export function distanceToLine(point: Point, corners: Corners, page: Size): number {
  const { x, y, width, height, angle } = boxOf(corners, page);
  const [dx, dy] = [point.x - x, point.y - y];
  const along = dx * Math.cos(angle) + dy * Math.sin(angle);
  const across = dy * Math.cos(angle) - dx * Math.sin(angle);
  return Math.abs(along) > width / 2 + height ? Infinity : Math.abs(across) / height;
}
