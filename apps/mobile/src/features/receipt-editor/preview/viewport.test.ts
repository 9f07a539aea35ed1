import { expect, it } from 'vitest';
import { distanceToLine, keptInFrame, onPage, viewOfLine } from './viewport';

const frame = { page: { width: 400, height: 1000 }, window: { width: 400, height: 200 } };
const corners = (...xy) => [0, 2, 4, 6].map((at) => ({ x: xy[at], y: xy[at + 1] }));
const level = corners(0.25, 0.49, 0.75, 0.49, 0.75, 0.51, 0.25, 0.51);

it('stops a pan at the edge of the page, and a pinch at the whole page', () => {
  expect(keptInFrame({ x: 0, y: -50, scale: 1, turns: 0 }, frame)).toMatchObject({
    x: 200,
    y: 100,
  });
  expect(keptInFrame({ x: 0, y: 0, scale: 0.01, turns: 0 }, frame)).toEqual({
    x: 200,
    y: 500,
    scale: 0.2,
    turns: 0,
  });
});

it('centres a line with room at both ends', () => {
  const view = viewOfLine(level, frame);
  expect(view).toMatchObject({ x: 200, y: 500, turns: 0 });
  expect(view.scale * 200).toBeGreaterThan(280);
  expect(view.scale * 200).toBeLessThan(400);
});

it('turns a photo that was taken sideways upright', () => {
  const readingDownwards = corners(0.52, 0.4, 0.52, 0.6, 0.48, 0.6, 0.48, 0.4);
  const view = viewOfLine(readingDownwards, frame);
  expect(view.turns).toBe(3);
  expect(onPage({ x: 10, y: 0 }, { ...view, scale: 2 }).y).toBeCloseTo(5);
});

it('measures a tap against a line', () => {
  expect(distanceToLine({ x: 150, y: 510 }, level, frame.page)).toBeCloseTo(0.5);
  expect(distanceToLine({ x: 390, y: 500 }, level, frame.page)).toBe(Infinity);
});
