import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sourceMimeOf, sourcePathFor } from '@tallyslip/core';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { EVERYTHING } from '@/features/export/choices';
import { exportServices } from '../../dev/commands/export-services';
import { printPdf } from '../../dev/host/print';
import { EN_US } from '../support/ledgers';
import { sha256Of } from '../support/sources';
import { trip } from './examples';
import { exported, printingPhone } from './exported';

const PHOTO = readFileSync('dev/samples/dinner.jpg');
const scratch = mkdtempSync(join(tmpdir(), 'tallyslip-test-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** A phone that really draws pages, and a settlement with one receipt for each source. */
async function holding(sources, sourcePages = 1) {
  const { files, pages } = exportServices(scratch, scratch, EN_US);
  const ledger = trip({ names: ['Ana', 'Ben'], receipts: sources.length, lines: 1 });
  const receipts = await Promise.all(
    ledger.receipts.map(async (receipt, at) => {
      const sourceMime = sourceMimeOf(sources[at]);
      const sourcePath = sourcePathFor(receipt.id, sourceMime);
      await files.write(files.documentUri(sourcePath), sources[at]);
      const source = { sourcePath, sourceMime, sourcePages, sourceSha256: sha256Of(sources[at]) };
      return { ...receipt, sourceKind: 'files', ...source };
    }),
  );
  const uris = receipts.map(({ sourcePath }) => files.documentUri(sourcePath));
  return { ledger: { ...ledger, receipts }, phone: printingPhone({ files, pages }), uris };
}

test('a photo is shown under its number and hash, without its metadata', async () => {
  const tagged = await sharp(PHOTO)
    .withExif({ IFD0: { Make: 'TELLTALE' }, IFD3: { GPSLatitude: '47/1 22/1 0/1' } })
    .toBuffer();
  const { ledger, phone } = await holding([tagged]);
  const { pdf, pdfBytes } = await exported(ledger, phone);
  expect(pdf.pages.at(-1).imageCount).toBe(1);
  expect(pdf.pages.at(-1).text).toMatch(new RegExp(`^R1 Shop 1 .* SHA-256 ${sha256Of(tagged)}`));
  expect(pdf.text).toContain(`R1 Shop 1 Page ${pdf.pages.length}.`);
  for (const trace of ['TELLTALE', 'Exif\0']) {
    expect([tagged.includes(trace), pdfBytes.includes(trace)]).toEqual([true, false]);
  }
});

test('a long receipt keeps its resolution, and is cut into columns', async () => {
  const roll = await sharp(PHOTO).resize(600, 6000, { fit: 'fill' }).toBuffer();
  const { ledger, phone } = await holding([roll]);
  const { pdf, pdfBytes } = await exported(ledger, phone);
  expect(pdf.pages.at(-1).imageCount).toBe(3);
  expect(pdfBytes.toString('latin1').match(/\/Width 600\s+\/Height 6000/g)).toHaveLength(1);
});

test('a PDF appears page by page, and the pages left out are named', async () => {
  const invoice = await printPdf({ html: '<p style="break-before:page">Invoice</p>'.repeat(23) });
  const { ledger, phone } = await holding([invoice], 23);
  const { pdf } = await exported(ledger, phone);
  expect(pdf.imageCount).toBe(20);
  expect(pdf.pages.at(-1).text).toContain('Source page 20 of 23 · Source pages left out: 21–23.');
  expect(pdf.pages.at(-1).text).toContain('The total includes a tip of 2.00 USD');
});

test('every source that is not shown is accounted for, to the organizer too', async () => {
  const { ledger, phone, uris } = await holding([
    PHOTO,
    PHOTO,
    PHOTO,
    PHOTO.subarray(0, 900),
    PHOTO,
  ]);
  await phone.files.remove(uris[0]);
  await phone.files.append(uris[1], Uint8Array.of(0));
  delete ledger.receipts[4].sourcePath;
  const confirm = vi.spyOn(phone.dialogs, 'confirm');

  const { pdf } = await exported(ledger, phone, {
    ...EVERYTHING,
    withheldIds: [ledger.receipts[2].id],
  });
  expect(pdf.imageCount).toBe(0);
  expect(pdf.text).toContain('R1 Shop 1 Source missing');
  expect(pdf.text).toContain('R2 Shop 2 Source not shown: its file no longer matches its SHA-256');
  expect(pdf.text).toContain('R3 Shop 3 Source withheld by the organizer');
  expect(pdf.text).toContain('R4 Shop 4 Source incomplete');
  expect(pdf.text).toContain('R5 Shop 5 Source not included');
  expect(confirm.mock.calls[0][0].message.match(/R\d/g)).toEqual(['R1', 'R2', 'R4']);
});

test('thirty grainy photos make one PDF under 10 MB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 14 };
  const grain = {
    input: { create: { width: 1200, height: 1600, channels: 3, noise } },
    blend: 'hard-light',
  };
  const grainy = await sharp(PHOTO)
    .resize(1200, 1600)
    .composite([grain])
    .jpeg({ quality: 90 })
    .toBuffer();
  // Each differs, or the PDF would hold it only once.
  const photos = Array.from({ length: 30 }, (_, at) => sharp(grainy).linear(1, -at).toBuffer());
  const { ledger, phone } = await holding(await Promise.all(photos));
  const { pdf, pdfBytes } = await exported(ledger, phone);
  expect(30 * grainy.length).toBeGreaterThan(15e6);
  expect(pdf.imageCount).toBe(30);
  expect(pdfBytes.length).toBeLessThan(10e6);
});
