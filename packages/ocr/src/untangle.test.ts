import { expect, test } from 'vitest';
import { contains, type Box } from './box';
import { untangled } from './untangle';

const box = (x: number, y: number, width: number, height = 20) => ({
  x,
  y,
  width,
  height,
  angle: 0,
});
const ROWS = [100, 120, 140];
const names = ROWS.map((y) => box(100, y, 160));
const column = box(300, 120, 60, 70);

/** A sheet on which a closer look finds these cores. */
const sheetWith = (cores: Box[]) => ({
  detect: async ({ x, y, acrossX, downY, width, height }) =>
    new Uint8Array(width * height).map((_, at) => {
      const point = {
        x: x + (at % width) * acrossX,
        y: y + (Math.floor(at / width) + 0.5) * downY,
      };
      return cores.some((core) => contains(core, point)) ? 255 : 0;
    }),
});

test('parts a column of prices into its rows', async () => {
  const sheet = sheetWith(ROWS.map((y) => box(300, y, 36, 8)));
  const prices = (await untangled(sheet, [...names, column])).filter(({ x }) => x > 200);
  expect(prices.map(({ y }) => Math.round(y)).sort()).toEqual(ROWS);
});

test('leaves large print whole', async () => {
  const boxes = [...names, column];
  expect(await untangled(sheetWith([box(300, 120, 36, 30)]), boxes)).toEqual(boxes);
});

test('joins overlapping pieces of a row, but not neighbours', async () => {
  const pieces = [box(50, 100, 100), box(105, 100, 40), box(145, 100, 44), box(50, 118, 90)];
  expect(await untangled(sheetWith([]), pieces)).toEqual([
    box(62.5, 100, 125),
    pieces[3],
    pieces[2],
  ]);
});
