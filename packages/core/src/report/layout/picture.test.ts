import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pictureBlocks } from './picture';

const AREA = { width: 700, height: 880 };

/** Each page's columns. */
const cut = (width, height) =>
  pictureBlocks({ uri: 'photo', bytes: 300, width, height }, AREA).map(({ html }) =>
    [...html.matchAll(/width="(\d+)" height="(\d+)".*?:0 -?(\d+)px/g)].map((found) => {
      const [width, height, top] = found.slice(1).map(Number);
      return { width, height, top };
    }),
  );

test.each([
  ['a photo is not cut', 1200, 1600, [1]],
  ['a 16:9 photo is not cut', 900, 1600, [1]],
  ['a long receipt takes two columns', 580, 2000, [2]],
  ['a longer one takes three', 600, 6000, [3]],
  ['a roll goes on to a second page', 600, 12_000, [3, 3]],
])('%s', (_, width, height, columns) => {
  expect(cut(width, height).map((page) => page.length)).toEqual(columns);
});

test('the columns of any picture fit the page, overlap, and reach its end', () => {
  const side = fc.integer({ min: 1, max: 12_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const columns = cut(width, height).flat();
      let reached = 1;
      for (const column of columns) {
        expect(column.height).toBeLessThanOrEqual(AREA.height);
        expect(column.width).toBeGreaterThanOrEqual(Math.min(width, 224));
        // A frame taller than its picture would be filled by cropping the sides.
        expect(column.height).toBeLessThanOrEqual(Math.max(1, (column.width * height) / width));
        expect(column.top).toBeLessThan(reached);
        reached = column.top + column.height;
      }
      expect(reached + 1).toBeGreaterThanOrEqual((columns[0].width * height) / width);
    }),
  );
});

test.each([
  [1, ['0px 0', '-814px 0']],
  [3, ['-814px 0', '0px 0']],
])('a long receipt that needs %i turns is cut from its own top down', (turns, positions) => {
  const picture = { uri: 'photo', bytes: 300, width: 828, height: 150 };
  const [{ html, height }] = pictureBlocks(picture, AREA, turns);
  expect(height).toBe(842);
  expect(html).toContain(`rotate(${turns * 90}deg);margin:271px -271px`);
  expect([...html.matchAll(/object-position:(.*?);/g)].map(([, at]) => at)).toEqual(positions);
});
