import type { RecognizedLine } from '../types';

/** A box on the page turned upright. A line of text is 1 high, and a character half as wide. */
export interface Box {
  line: RecognizedLine;
  left: number;
  right: number;
  /** Of its middle. */
  y: number;
  height: number;
  slope: number;
}

/** The boxes of one printed row, from the left. */
export type Row = readonly Box[];

/** A box is compared with this many on either side, which keeps the time linear. */
export const NEIGHBOURS = 14;

export const centreOf = ({ left, right }: Box): number => (left + right) / 2;
export const widthOf = ({ left, right }: Box): number => right - left;

/** Where the box's line of text passes `x`. */
export const levelAt = (x: number, box: Box): number => box.y + box.slope * (x - centreOf(box));

/** How far `b` is below the line of text through `a`. */
export function drop(a: Box, b: Box): number {
  const between = (centreOf(a) + centreOf(b)) / 2;
  return (levelAt(between, b) - levelAt(between, a)) / ((a.height + b.height) / 2);
}

function overlap(a: Box, b: Box): boolean {
  const shared = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  return shared > Math.min(1.5, widthOf(a) / 2, widthOf(b) / 2);
}

/** Boxes above one another cannot be in one row. */
export const clash = (a: Row, b: Row): boolean =>
  a.some((one) => b.some((other) => overlap(one, other)));

export const fromTheLeft = (boxes: Row): Row => [...boxes].sort((a, b) => a.left - b.left);
