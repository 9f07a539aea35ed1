import { readFileSync } from 'node:fs';
import { sourceMimeOf } from '@tallyslip/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isCutOff } from './cut-off';

const SOURCES = [
  'dev/samples/cafe.jpg',
  'apps/mobile/assets/icon.png',
  'test/fixtures/cafe.heic',
  'dev/samples/hotel.pdf',
];

describe.each(SOURCES)('%s', (path) => {
  const whole = readFileSync(path);
  const mime = sourceMimeOf(whole);

  test('is whole, also with the data that a camera or a server appends', () => {
    expect(isCutOff(whole, mime)).toBe(false);
    expect(isCutOff(Buffer.concat([whole, Buffer.alloc(5000, 'trailer')]), mime)).toBe(false);
  });

  test('is cut off wherever it is cut', () => {
    const lengths = fc.integer({ min: 0, max: whole.length - 2 });
    fc.assert(fc.property(lengths, (length) => isCutOff(whole.subarray(0, length), mime)));
  });
});

test("a thumbnail's end marker does not make a cut-off photo whole", () => {
  const photo = readFileSync('dev/samples/cafe.jpg');
  const header = Buffer.from('ffd8ffe10006ffd8ffd9', 'hex');
  const withThumbnail = Buffer.concat([header, photo.subarray(2)]);
  expect(isCutOff(withThumbnail, 'image/jpeg')).toBe(false);
  expect(isCutOff(withThumbnail.subarray(0, 20_000), 'image/jpeg')).toBe(true);
});
