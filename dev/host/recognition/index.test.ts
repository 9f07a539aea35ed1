import { sumOf } from '@tallyslip/core';
import { readSource } from '@tallyslip/core/reading';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { dollars, EN_US } from '../../../test/support/ledgers';
import { fileOf, pdfOf } from '../../../test/support/made-files';
import { CAFE, SAMPLES } from '../../samples/receipts';
import { loadRecognizer } from '.';

const recognizer = await loadRecognizer();
const read = (path: string, { currency } = CAFE) =>
  readSource(recognizer, path, { currency, locale: EN_US, today: '2027-01-01' });
const cafe = () => sharp('dev/samples/cafe.jpg');
const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#456' } });

function printed(rows: string[][], { pitch = 30, ink = '#000', paper = '#fff' } = {}) {
  const texts = rows.map(
    ([name, price], index) => `<g transform="translate(0 ${40 + index * pitch})">
      <text x="20">${name}</text><text x="440" text-anchor="end">${price}</text></g>`,
  );
  const svg = `<svg width="460" height="${50 + rows.length * pitch}" fill="${ink}" font-size="20"
    font-family="monospace"><rect width="100%" height="100%" fill="${paper}"/>${texts.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png();
}

const priceList = (length: number) =>
  Array.from({ length }, (_, index) => [
    ['Bread', 'Butter', 'Pears'][index % 3],
    (1.15 + index * 0.37).toFixed(2),
  ]);

test.each(SAMPLES)('reads the sample $file as it was drawn', async (sample) => {
  const { file, currency, lines, adjustments, ...printedOnIt } = sample;
  expect(await read(`dev/samples/${file}`, sample)).toMatchObject({
    ...printedOnIt,
    // The network can mistake the case of letters that differ only in size, as "S" and "s" do.
    lines: lines.map((line) => ({
      ...line,
      description: expect.stringMatching(new RegExp(`^${line.description}$`, 'i')),
    })),
    adjustments: adjustments.map(({ label, ...adjustment }) => adjustment),
  });
});

test.each([
  ['CMYK', () => cafe().toColourspace('cmyk').jpeg()],
  ['16-bit grey', () => cafe().toColourspace('grey16').png()],
  ['half transparent', () => cafe().ensureAlpha(0.5).png()],
  ['turned by its EXIF tag', () => cafe().rotate(-90).withMetadata({ orientation: 6 })],
  ['slanted by 40°', () => cafe().rotate(40)],
  ['a thumbnail', () => cafe().resize(300)],
  [
    'a small part of 48 megapixels',
    () =>
      blank(8000, 6000)
        .composite([{ input: 'dev/samples/cafe.jpg' }])
        .jpeg(),
  ],
])('reads a photo that is %s', async (_, make) => {
  const { lines, totalMinor } = await read(fileOf(await make().toBuffer()));
  expect(lines.map((line) => line.amountMinor)).toEqual([560, 445, 320]);
  expect(totalMinor).toBe(1325);
});

test('reads a HEIC', async () => {
  expect(await read('test/fixtures/cafe.heic')).toMatchObject({ lines: CAFE.lines });
});

test.each([
  [0, { x: 0.2, y: 0.41 }, { x: 0.38, y: 0.42 }],
  [90, { x: 0.59, y: 0.2 }, { x: 0.58, y: 0.38 }],
  [180, { x: 0.8, y: 0.59 }, { x: 0.62, y: 0.58 }],
  [270, { x: 0.41, y: 0.8 }, { x: 0.42, y: 0.62 }],
])('points at text in a photo turned by %i°, and finds it again', async (degrees, ...topEdge) => {
  const path = fileOf(await cafe().rotate(degrees).toBuffer());
  const { lines } = await recognizer.recognize(path);
  expect(lines[0].text).toBe(CAFE.merchant);
  const item = lines.find(({ text }) => text === 'Cappuccino');
  expect(item.corners.slice(0, 2)).toEqual(
    topEdge.map(({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) })),
  );
  const again = await recognizer.recognize(path, { regions: [item] });
  expect(again.text).toBe('Cappuccino');
});

test.each([
  ['a screenshot in dark mode', 6, { ink: '#eee', paper: '#111' }, 0],
  ['rows that nearly touch', 20, { pitch: 18 }, 0],
  ['a receipt a metre long', 200, {}, 0],
  ['a long receipt on its side', 60, {}, 90],
  ['a single row', 1, {}, 0],
])('reads every row of %s, once', async (_, length, style, degrees) => {
  const rows = priceList(length);
  const items = rows.map(([name, price]) => [name, Number(price.replace('.', ''))]);
  const total = ['Total', dollars(sumOf(items, ([, amount]) => amount))];
  const path = fileOf(
    await printed([...rows, total], style)
      .rotate(degrees)
      .toBuffer(),
  );
  // Judged by what the editor gets, since single characters vary with the system's monospace font.
  const { lines } = await read(path);
  expect(lines.map(({ description, amountMinor }) => [description, amountMinor])).toEqual(items);
});

test('reads small print that is far away in a large photo', async () => {
  const rows = priceList(20);
  const input = await printed(rows, { pitch: 24 }).toBuffer();
  const photo = await blank(3000, 4000).composite([{ input }]).jpeg().toBuffer();
  const { text } = await recognizer.recognize(fileOf(photo));
  expect(text.split('\n')).toEqual(rows.map((row) => row.join(' ')));
});

test('keeps repeated digits in narrow print', async () => {
  const rows = [
    ['Coffee beans roasted', '1100.00'],
    ['Green tea leaves', '22.00'],
    ['Peppers and apples', '3000.55'],
  ];
  const narrow = printed(rows).resize(460, 220, { fit: 'fill' });
  const { text } = await recognizer.recognize(fileOf(await narrow.toBuffer()));
  expect(text.split('\n')).toEqual(rows.map((row) => row.join(' ')));
});

test('reads the first 5 of 500 pages', async () => {
  const { lines } = await recognizer.recognize(fileOf(pdfOf(500)));
  expect(lines).toMatchObject([1, 2, 3, 4, 5].map((page) => ({ page, text: `Page ${page}` })));
});

test.each([
  [1, 1],
  [1, 20_000],
  [20_000, 1],
  [900, 1200],
])('finds no text in a blank of %i by %i pixels', async (width, height) => {
  const path = fileOf(await blank(width, height).png().toBuffer());
  expect(await recognizer.recognize(path)).toEqual({ text: '', lines: [] });
});
