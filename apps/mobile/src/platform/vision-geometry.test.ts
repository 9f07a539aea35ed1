import fc from 'fast-check';
import { expect, test } from 'vitest';
import { areaAround, onPage, textWithin, WHOLE_PAGE } from './vision-geometry';

const box = (left: number, top: number, right: number, bottom: number, slope = 0) =>
  [
    { x: left, y: top + left * slope },
    { x: right, y: top + right * slope },
    { x: right, y: bottom + right * slope },
    { x: left, y: bottom + left * slope },
  ] as const;

const seen = (text: string, corners, confidence = 1) => ({ text, confidence, corners });

test("turns Vision's bottom-left origin into the page's top left", () => {
  const { corners } = onPage(seen('TOTAL', box(0.25, 1, 0.5, 0.75)), WHOLE_PAGE);
  expect(corners).toEqual(box(0.25, 0, 0.5, 0.25));
});

test('places what was read in an area on the whole page', () => {
  const bottomRight = { x: 0.5, y: 0, width: 0.5, height: 0.25 };
  const { corners } = onPage(seen('9.99', box(0, 1, 0.5, 0)), bottomRight);
  expect(corners).toEqual(box(0.5, 0.75, 0.75, 1));
});

test('an area is never empty nor past the page, wherever the region lies', () => {
  const edge = fc.double({ min: -0.5, max: 1.5, noNaN: true });
  fc.assert(
    fc.property(edge, edge, edge, edge, (...edges) => {
      const { x, y, width, height } = areaAround(box(...edges));
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(width, height)).toBeGreaterThan(0);
      expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1);
    }),
  );
});

test('a slanted region takes its own row in reading order, at its lowest confidence', () => {
  const found = [
    seen('4.50', box(0.7, 0.2, 0.9, 0.23, 0.2), 0.5),
    seen('Cake', box(0.1, 0.24, 0.3, 0.27, 0.2)),
    seen('Coffee', box(0.1, 0.2, 0.3, 0.23, 0.2)),
  ];
  const row = box(0.1, 0.2, 0.9, 0.23, 0.2);
  expect(textWithin(row, found)).toEqual({ text: 'Coffee 4.50', confidence: 0.5 });
  expect(textWithin(box(0, 0.8, 1, 0.9), found)).toEqual({ text: '', confidence: 0 });
});
