import { GROCERY, SAMPLES } from '../../dev/samples/receipts';
import { ledger } from '../support/ledgers';
import { expect, test } from './support/test';

test('a second tab says why it waits, and takes over when the first closes', async ({
  phone,
  page,
  context,
}) => {
  await phone.start([ledger()]);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Tallyslip is open in another tab')).toBeVisible();

  await page.close();
  await expect(second.getByText('Lisbon')).toBeVisible();
});

test('the host answers only the dev page', async ({ request }) => {
  const print = async (headers) =>
    (await request.post('/host/print', { headers, data: { html: 'Hello' } })).status();

  expect(await print({})).toBe(403);
  expect(await print({ 'Sec-Fetch-Site': 'same-site' })).toBe(403);
  expect(await print({ 'Sec-Fetch-Site': 'same-origin', Host: 'elsewhere.invalid' })).toBe(403);
  expect(await print({ 'Sec-Fetch-Site': 'same-origin' })).toBe(200);
});

test('the tests notice stray requests and uncaught errors', async ({
  phone,
  page,
  faults,
  baseURL,
}) => {
  // Our own server under its other name, so that nothing leaves even if the guard is broken.
  const elsewhere = `127.0.0.1:${new URL(baseURL!).port}`;
  await phone.start();
  await page.evaluate(async (host) => {
    await fetch(`http://${host}/`).catch(() => {});
    await new Promise((closed) => (new WebSocket(`ws://${host}/`).onclose = closed));
    setTimeout(() => {
      throw new Error('on purpose');
    });
  }, elsewhere);

  await expect
    .poll(() => faults)
    .toEqual([
      `Request to http://${elsewhere}/`,
      `Socket to ws://${elsewhere}/`,
      'Uncaught Error: on purpose',
    ]);
  faults.length = 0;
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel loads a trip that is ready to finalize', async ({ phone, app, page }) => {
    await phone.start();
    expect(await app.front.boundingBox()).toMatchObject({ width: 390, height: 844 });
    await page.getByRole('button', { name: 'Load a sample trip' }).click();
    await expect(app.text('Weekend by the lake')).toBeVisible({ timeout: 240_000 });

    const [{ receipts }] = await phone.ledgers();
    expect(receipts.filter(({ sourcePath }) => sourcePath)).toHaveLength(SAMPLES.length);
    expect(receipts.filter(({ reviewState }) => reviewState !== 'reviewed')).toEqual([]);
  });

  test('the panel denies the camera, and offers a sample to the next pick', async ({
    phone,
    app,
    page,
  }) => {
    await phone.startAtSettlement(ledger());
    await page.getByRole('button', { name: GROCERY.file }).click();
    await page.getByRole('switch', { name: 'Deny the camera' }).check();
    await app.tap('Add receipt', /^Camera/);
    await expect(app.button('Open Settings')).toBeVisible();

    await app.tap(/^Files/);
    await expect(app.field('Merchant')).toHaveValue(GROCERY.merchant);
  });
});
