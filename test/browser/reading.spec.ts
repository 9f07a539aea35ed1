import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { CAFE, DINNER, HOTEL } from '../../dev/samples/receipts';
import { fixedRecognizer } from '../support/fixed-recognizer';
import { ledger } from '../support/ledgers';
import { sampleBytes } from './support/phone';
import { addFile } from './support/scenes';
import { expect, test } from './support/test';

const NO_TEXT = 'No text found — add lines manually.';
const blank = () =>
  sharp({ create: { width: 600, height: 800, channels: 3, background: 'white' } });

test.beforeEach(({ phone }) => phone.startAtSettlement(ledger()));

test('a picture without text opens an empty editor that says so', async ({ phone, app }) => {
  await addFile(app, phone, 'blank.png', await blank().png().toBuffer());

  await expect(app.text(NO_TEXT)).toBeVisible();
  expect(await phone.receipts()).toMatchObject([{ sourceMime: 'image/png', lines: [] }]);
});

test('if recognition throws, the source is kept and the editor says the same', async ({
  phone,
  app,
}) => {
  await phone.willRead({ recognize: () => Promise.reject(new Error('out of memory')) });
  await addFile(app, phone, DINNER.file);

  await expect(app.text(NO_TEXT)).toBeVisible();
  expect(await phone.sourceFiles()).toHaveLength(1);
});

test('a line read with confidence below 0.5 stands out until it is checked', async ({
  phone,
  app,
}) => {
  const confidences = { 'Soup 6.00': 0.49, 'Salad 4.00': 0.5 };
  await phone.willRead({
    async recognize(path, options) {
      const { text, lines } = await fixedRecognizer().recognize(path, options);
      return {
        text,
        lines: lines.map((one) => ({ ...one, confidence: confidences[one.text] ?? 1 })),
      };
    },
  });
  await addFile(app, phone, DINNER.file);
  await app.expectLines('Soup Check against the receipt unassigned', 'Salad unassigned');
  await expect(app.front.getByTestId('doubt-mark')).toHaveCount(1);

  await app.tap(/^Edit Soup/);
  await app.finish();
  await app.expectLines('Soup unassigned', 'Salad unassigned');
});

test('reading shows its progress, and Cancel leads to manual entry', async ({ phone, app }) => {
  const release = await phone.holdReading();
  await addFile(app, phone, DINNER.file);
  await expect(app.text('Reading text…')).toBeVisible();
  await expect(app.role('progressbar', 'Reading text')).toHaveAttribute('aria-valuenow', /^[1-9]/);

  await app.tap('Cancel and enter by hand');
  await release();
  await app.tap('Add line');
  await app.field('Description').fill('Whole bill');
  await app.field('Amount').fill('166.16');
  await app.finish();
  await app.expectLines('Whole bill unassigned');
  expect(await phone.sourceFiles()).toHaveLength(1);
});

test('a PDF of eight pages has its first five read, and says so', async ({
  phone,
  app,
  context,
}) => {
  const dishes = ['Soup', 'Salad', 'Pasta', 'Steak', 'Cake', 'Coffee', 'Wine', 'Cheese'];
  const printer = await context.newPage();
  await printer.setContent(
    dishes
      .map(
        (dish, at) =>
          `<pre style="font-size: 24px; break-before: page">${dish.padEnd(20)}1${at}.50</pre>`,
      )
      .join(''),
  );
  const pdf = await printer.pdf({ format: 'A5', margin: { top: '2cm', left: '1cm' } });
  await printer.close();
  await addFile(app, phone, 'long.pdf', pdf);

  await expect(app.front).toContainText('Read 5 of 8 pages');
  await app.expectLines(...dishes.slice(0, 5).map((dish) => `${dish} unassigned`));
});

test('a PDF is read across its pages, and the preview pages through it', async ({ phone, app }) => {
  await addFile(app, phone, HOTEL.file);
  await expect(app.reconciliation()).toContainText('Adds up');
  expect(await phone.receipts()).toMatchObject([{ printedTotalMinor: HOTEL.totalMinor }]);

  await expect(app.button('Previous page')).toBeDisabled();
  await app.tap('Next page');
  await expect(app.text('2 of 2')).toBeVisible();
  await expect(app.front.getByTestId('preview')).toBeVisible();
});

test('a HEIC photo is read and shown, even if it is named as a JPEG', async ({ phone, app }) => {
  await addFile(app, phone, 'photo.jpeg', readFileSync('test/fixtures/cafe.heic'));

  await expect(app.front.getByTestId('preview')).toBeVisible();
  expect(await phone.receipts()).toMatchObject([
    { sourceMime: 'image/heic', printedTotalMinor: CAFE.totalMinor },
  ]);
});

test('the same file added twice is pointed out', async ({ phone, app }) => {
  await phone.willRead(fixedRecognizer([]));
  await addFile(app, phone, DINNER.file);
  await expect(app.text(NO_TEXT)).toBeVisible();
  await expect(app.front).not.toContainText('added twice');
  await app.tap('Back');
  await addFile(app, phone, DINNER.file);
  await expect(app.front).toContainText(/looks the same as R1.*added twice/);

  await app.tap('Delete this one');
  await app.answer('Delete');
  await expect(app.button(/^R\d/)).toHaveCount(1);
});

const REFUSED = {
  'over 25 MB': [() => Buffer.concat([sampleBytes(DINNER.file)], 25_000_001), 'the limit is 25 MB'],
  'of another type': [() => blank().gif().toBuffer(), 'Choose a JPEG, PNG, HEIC or PDF'],
  'that is empty': [() => Buffer.alloc(0), 'This file is empty'],
  'holding a cut-off photo': [() => sampleBytes(DINNER.file).subarray(0, 20_000), 'damaged'],
  'holding a cut-off PDF': [() => sampleBytes(HOTEL.file).subarray(0, 200), 'damaged'],
} as const;

for (const [kind, [bytes, cause]] of Object.entries(REFUSED)) {
  test(`a file ${kind} is refused with its cause, and leaves nothing`, async ({ phone, app }) => {
    await addFile(app, phone, 'receipt.jpg', await bytes());

    await expect(app.alert()).toContainText(cause);
    expect(await phone.receipts()).toEqual([]);
    expect(await phone.files()).toEqual([]);
  });
}
