import { adjustment, ledger } from '../support/ledgers';
import { item, lunch, pizza } from './support/scenes';
import { expect, test } from './support/test';

const FIXES = [
  [
    'a tip added after printing',
    { adjustments: [adjustment('tip', 180)], printedTotalMinor: 1000 },
    '1.80 over',
    /Make the total 11\.80/,
  ],
  ['a higher total', { printedTotalMinor: 1250 }, '2.50 short', /Add 2\.50 as tip/],
  [
    'tax that is in the prices',
    { adjustments: [adjustment('tax', 160)], printedTotalMinor: 1000 },
    '1.60 over',
    /Remove the tax/,
  ],
  ['a line too many', { printedTotalMinor: 600 }, '4.00 over', /“Salad”.*Remove that line/],
  ['rounding', { printedTotalMinor: 999 }, '0.01 over', /as rounding/],
] as const;

for (const [cause, fields, difference, fix] of FIXES) {
  test(`the bar explains ${cause}, and fixes it in one tap`, async ({ phone, app }) => {
    await phone.startAtReceipt(ledger([lunch(fields)]));
    await expect(app.reconciliation()).toContainText(difference);

    await app.tap(fix);
    await expect(app.reconciliation()).toContainText('Adds up');
    await expect(app.button('Mark reviewed')).toBeEnabled();
  });
}

test('manual lines go in on Return, and the receipt takes their total', async ({ phone, app }) => {
  await phone.startAtSettlement(ledger());
  await app.tap('Add receipt', /^Manual/, 'Add line');
  await app.type('Description', 'Fuel\n');
  await app.type('Amount', '45.10\n');
  await expect(app.text('Added Fuel, 45.10.')).toBeVisible();
  await app.type('Description', 'Toll\n');
  await app.type('Amount', '3,5\n');
  await app.finish('Done');
  await app.expectLines('Fuel unassigned', 'Toll unassigned');

  await app.tap(/Use 48\.60 as the total/);
  await expect(app.field('Printed total')).toHaveValue('48.60');
});

test('amounts go up to 10^12 minor units, exactly and no further', async ({ phone, app }) => {
  await phone.startAtSettlement(ledger([pizza()]));
  await app.tap(/Pizzeria/, /^Edit Pizza/);
  await app.field('Amount').fill('10000000000.01');
  await app.tap('Save');
  await expect(app.front.getByRole('alert')).toContainText('The limit is 10,000,000,000.00');
  await app.field('Amount').fill('10000000000');
  await app.finish();
  await app.tap(/Use 10,000,000,000\.00 as the total/, 'Mark reviewed', 'Finalize');
  await expect(app.button('Reopen')).toBeVisible();

  await phone.open();
  await app.expectNets({
    Ana: '+6,666,666,666.66',
    Ben: '−3,333,333,333.33',
    Cy: '−3,333,333,333.33',
  });
});

test('a return slip is entered with switches, and counts as money got back', async ({
  phone,
  app,
}) => {
  await phone.startAtSettlement(ledger([pizza()]));
  await app.tap(/Pizzeria/, /^Edit Pizza/);
  await app.role('switch', 'Refund line').check();
  await app.finish();
  await app.role('switch', 'Return slip').click();
  await app.tap('Mark reviewed');

  await app.expectNets({ Ana: '−20.00', Ben: '+10.00', Cy: '+10.00' });
});

test('a change of money needs a new review, and a new name or date does not', async ({
  phone,
  app,
}) => {
  await phone.startAtReceipt(ledger([pizza()]));
  await app.field('Merchant').fill('Da Mario');
  await app.tap('Date: Jan 2, 2027');
  await app.front.getByLabel('Day').fill('2026-12-31');
  await app.finish('Done');
  await expect(app.button('Date: Dec 31, 2026')).toBeVisible();
  await expect(app.text('R1 · Reviewed')).toBeVisible();

  await app.paint('Cy', 'Pizza');
  await expect(app.text('R1 · Unreviewed')).toBeVisible();
});

test('Undo steps back through edits, and brings a deleted line back', async ({ phone, app }) => {
  await phone.startAtReceipt(ledger([lunch()]));
  await app.paint('Cy', 'Salad');
  await app.tap(/^Edit Soup/);
  await app.finish('Delete line');
  await app.expectLines('Salad Ben and Cy');

  await app.tap('Undo');
  await app.expectLines('Soup Ana', 'Salad Ben and Cy');
  await app.tap('Undo');
  await app.expectLines('Soup Ana', 'Salad Ben');
  await expect(app.button('Undo')).toBeDisabled();
});

test('going back loses nothing, and closing a sheet asks first', async ({ phone, app }) => {
  await phone.startAtSettlement(ledger([lunch()]));
  await app.tap(/Café/, 'Add line');
  await app.field('Description').fill('Bread');
  await app.tap('Close');
  await app.answer('Keep editing');
  await expect(app.field('Description')).toHaveValue('Bread');
  await app.tap('Close');
  await app.answer('Discard');

  await app.field('Merchant').fill('Bistro');
  await app.field('Printed total').fill('12.34');
  await app.tap('Back');
  await expect(app.button(/^R1 Bistro 12\.34/)).toBeVisible();
});

test.describe('lines are reordered', () => {
  test.beforeEach(async ({ phone, app }) => {
    const lines = [item('Soup', 600, 'ana'), item('Salad', 400, 'ben'), item('Tea', 200, 'cy')];
    await phone.startAtReceipt(ledger([lunch({ lines })]));
    await app.tap('Reorder');
  });

  test('with arrows', async ({ app }) => {
    await app.tap('Move Soup down');
    await expect(app.button('Move Salad up')).toBeDisabled();
    await app.tap('Move Tea up', 'Done');
    await app.expectLines('Salad Ben', 'Tea Cy', 'Soup Ana');
  });

  test('by dragging', async ({ app, page }) => {
    const row = (name: string) => page.getByTestId('movable-line').filter({ hasText: name });
    const top = async (name: string) => (await row(name).boundingBox())!.y;
    await row('Soup').getByTestId('drag-handle').hover();
    const { x, y, width, height } = (await row('Tea').boundingBox())!;
    const liftedWidth = async () => (await row('Soup').boundingBox())!.width;
    // The list ignores a press until it has measured its rows.
    await expect(async () => {
      await page.mouse.up();
      await page.mouse.down();
      await expect.poll(liftedWidth, { timeout: 3000 }).toBeGreaterThan(width);
    }).toPass({ timeout: 60_000 });
    await expect(async () => {
      await page.mouse.move(x + 20, y, { steps: 5 });
      await page.mouse.move(x + 20, y + height, { steps: 5 });
      expect(await top('Tea')).toBeLessThan(y);
    }).toPass({ timeout: 60_000 });
    await page.mouse.up();

    await expect(app.button('Move Soup down')).toBeDisabled();
    await app.tap('Done');
    await app.expectLines('Salad Ben', 'Tea Cy', 'Soup Ana');
  });
});
