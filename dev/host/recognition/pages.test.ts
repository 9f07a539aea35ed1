import { readFileSync } from 'node:fs';
import { SOURCE_REFUSALS, UserError } from '@tallyslip/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileOf, pdfOf } from '../../../test/support/made-files';
import { countPages, renderPage } from './pages';

const jpeg = readFileSync('dev/samples/cafe.jpg');
const pdf = readFileSync('dev/samples/hotel.pdf');
const heic = readFileSync('test/fixtures/cafe.heic');
const half = (bytes: Uint8Array) => bytes.subarray(0, bytes.length >> 1);
const blank = (width: number, height: number, background = 'white') =>
  sharp({ create: { width, height, channels: 4, background } });
const FIT = { page: 1, maxWidth: 300, maxHeight: 600, quality: 0.8 };
const { damaged, locked } = SOURCE_REFUSALS;

test.each([
  ['an empty file', () => '', 'is empty'],
  ['a file over 25 MB', () => new Uint8Array(25_000_001), 'the limit is 25 MB'],
  ['text named as a photo', () => 'Soup 4.50', 'type of file'],
  ['a GIF', () => blank(9, 9).gif().toBuffer(), 'type of file'],
  ['a cut-off JPEG', () => half(jpeg), damaged],
  ['a JPEG without its last rows', () => jpeg.subarray(0, -2000), damaged],
  ['a cut-off PNG', async () => half(await sharp(jpeg).png().toBuffer()), damaged],
  ['a cut-off HEIC', () => half(heic), damaged],
  ['a cut-off PDF', () => half(pdf), damaged],
  ['a PDF without pages', () => pdfOf(0), damaged],
  ['a locked PDF', () => pdfOf(1, { locked: true }), locked],
  ['66 megapixels', () => blank(11_000, 6000).jpeg().toBuffer(), 'has 66 megapixels'],
])('refuses %s, with the cause', async (_, make, cause) => {
  const refusal = countPages(fileOf(await make(), 'receipt.jpg'));
  await expect(refusal).rejects.toThrow(UserError);
  await expect(refusal).rejects.toThrow(cause);
});

test.each([
  ['a JPEG', jpeg, 1, { width: 300, height: 400 }],
  ['a HEIC', heic, 1, { width: 300, height: 400 }],
  ['a PDF', pdf, 2, { width: 300, height: 388 }],
  ['a PDF of 500 pages', pdfOf(500), 500, { width: 300, height: 150 }],
])('counts and draws %s, whatever its name', async (_, content, pageCount, size) => {
  const path = fileOf(content, 'receipt.png');
  expect(await countPages(path)).toBe(pageCount);
  const page = await renderPage(path, { ...FIT, page: pageCount });
  expect(page).toMatchObject(size);
  expect(await sharp(page.jpeg).metadata()).toMatchObject({ format: 'jpeg', ...size });
  await expect(renderPage(path, { ...FIT, page: pageCount + 1 })).rejects.toThrow('has no page');
});

test('draws a photo upright, at no more than its size, and without its metadata', async () => {
  const photo = await blank(80, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const drawn = await sharp((await renderPage(fileOf(photo), FIT)).jpeg).metadata();
  expect([drawn.width, drawn.height, drawn.exif]).toEqual([40, 80, undefined]);
});

test('draws transparency as white', async () => {
  const page = await renderPage(fileOf(await blank(8, 8, '#0000').png().toBuffer()), FIT);
  expect(new Set(await sharp(page.jpeg).raw().toBuffer())).toEqual(new Set([255]));
});

test('draws a strip of 1 by 20,000 pixels', async () => {
  const path = fileOf(await blank(1, 20_000).png().toBuffer());
  expect(await renderPage(path, FIT)).toMatchObject({ width: 1, height: 600 });
});
