import type { Locator } from '@playwright/test';
import { ledger, line } from '../support/ledgers';
import { lunch, photographed } from './support/scenes';
import { expect, test } from './support/test';

const lineAt = (description: string, y: number) =>
  line(500, ['ana'], {
    description,
    page: 1,
    corners: [
      { x: 0.2, y },
      { x: 0.8, y },
      { x: 0.8, y: y + 0.02 },
      { x: 0.2, y: y + 0.02 },
    ],
  });

async function boxOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2, width, height };
}

test.use({ hasTouch: true, reducedMotion: 'reduce' });

test.beforeEach(async ({ phone }) => {
  const lines = Object.entries({ Soup: 0.1, Salad: 0.14, Tea: 0.18, Cake: 0.8 }).map((one) =>
    lineAt(...one),
  );
  await phone.startAtReceipt(ledger([photographed(lunch({ lines }))]));
});

test('selecting a line pans the photo to its place, and marks it', async ({ app, page }) => {
  const [preview, mark] = [page.getByTestId('preview'), page.getByTestId('selected-mark')];
  const before = await boxOf(preview.locator('img'));
  await app.tap(/^Cake/);

  await expect(mark).toBeInViewport({ ratio: 0.9 });
  const photo = await boxOf(preview.locator('img'));
  expect(photo.y).toBeLessThan(before.y);
  expect(((await boxOf(mark)).y - photo.y) / photo.height + 0.5).toBeCloseTo(0.81);
});

test('tapping a line in the photo selects it', async ({ app, page }) => {
  const photo = await boxOf(page.getByTestId('preview').locator('img'));
  await page.touchscreen.tap(photo.x, photo.y + photo.height * (0.15 - 0.5));
  await expect(page.getByTestId('selected-mark')).toBeVisible();

  // Only a line that is selected already opens at one tap.
  await app.tap(/^Salad/);
  await expect(app.field('Description')).toHaveValue('Salad');
});

test('the photo pinches, rotates and folds away', async ({ app, page, context }) => {
  const preview = page.getByTestId('preview');
  const photo = () => boxOf(preview.locator('img'));
  const [before, { x, y }] = [await photo(), await boxOf(preview)];
  const screen = await context.newCDPSession(page);
  const fingers = (type, ...offsets: number[]) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });
  await fingers('touchStart', -20, 20);
  for (let apart = 30; apart <= 100; apart += 10) await fingers('touchMove', -apart, apart);
  await fingers('touchEnd');
  await expect.poll(async () => (await photo()).width).toBeGreaterThan(before.width * 1.2);

  await app.tap('Rotate the source');
  await expect
    .poll(() => photo().then(({ width, height }) => width / height))
    .toBeCloseTo(before.height / before.width);

  await app.tap('Hide the source');
  await expect(preview).toBeHidden();
  await app.tap('Show the source');
  await expect(preview).toBeVisible();
});
