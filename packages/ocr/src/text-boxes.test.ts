import { expect, test } from 'vitest';
import { blobsOf, runsOf } from './blobs';
import { contains, type Box } from './box';
import { textBoxes } from './text-boxes';

const SIDE = 128;

function boxesOf(cores: Box[], byte = 255) {
  const map = new Uint8Array(SIDE * SIDE).map((_, at) => {
    const pixel = { x: (at % SIDE) + 0.5, y: Math.floor(at / SIDE) + 0.5 };
    return cores.some((core) => contains(core, pixel)) ? byte : 0;
  });
  return textBoxes(blobsOf(runsOf(map, SIDE, 0)));
}

test.each([
  [['#.#.', '#.#.', '###.'], 1],
  [['####', '#..#', '#..#'], 1],
  [['..##', '##..', '...#'], 3],
  [['####', '....', '####'], 2],
])('%j holds %i blobs', (rows, count) => {
  const map = Uint8Array.from(rows.join(''), (pixel) => (pixel === '#' ? 255 : 0));
  expect(blobsOf(runsOf(map, 4, 0))).toHaveLength(count);
});

test.each([0, 0.2, -0.6, 1.4])('grows a box around a core at %f radians', (angle) => {
  const [box, ...others] = boxesOf([{ x: 64, y: 60, width: 80, height: 6, angle }]);
  expect(others).toEqual([]);
  expect([box.x, box.y, box.angle * 20]).toEqual(
    [64, 60, angle * 20].map((v) => expect.closeTo(v, 0)),
  );
  expect(box.width).toBeGreaterThan(86);
  expect(box.height).toBeCloseTo(15, -0.5);
});

test('a short text takes the slant of the long one beside it', () => {
  const [long, short] = boxesOf([
    { x: 50, y: 30, width: 80, height: 6, angle: 0.2 },
    { x: 110, y: 60, width: 5, height: 8, angle: 0 },
  ]);
  expect(short.angle).toBeCloseTo(long.angle);
});

test('specks and faint patches are not text', () => {
  expect(boxesOf([{ x: 9, y: 9, width: 2, height: 2, angle: 0 }])).toEqual([]);
  expect(boxesOf([{ x: 64, y: 9, width: 80, height: 6, angle: 0 }], 90)).toEqual([]);
});
