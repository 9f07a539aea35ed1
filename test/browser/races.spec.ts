import type { Locator } from '@playwright/test';
import { DINNER } from '../../dev/samples/receipts';
import { fixedRecognizer } from '../support/fixed-recognizer';
import { finalized, ledger } from '../support/ledgers';
import { addFile, lunch, pizza } from './support/scenes';
import { expect, test } from './support/test';

/** Both taps land before the app can redraw or save, as on a phone that is busy. */
async function tapTwice(button: Locator) {
  await button.hover();
  await button.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

test.describe('a double tap', () => {
  test('creates one settlement and one manual receipt', async ({ phone, app }) => {
    await phone.start();
    await tapTwice(app.button('Create settlement'));
    await app.field('Title').fill('Porto');
    await tapTwice(app.button('Create'));
    await tapTwice(app.button('Add receipt'));
    await tapTwice(app.button(/^Manual/));
    await expect(app.button('Add line')).toBeVisible();

    await tapTwice(app.button('Back'));
    await expect(app.button(/^R\d/)).toHaveCount(1);
    await app.tap('Back');
    await expect(app.button(/^Porto/)).toHaveText([/1 receipt/]);
  });

  test('opens one picker', async ({ phone, app, page }) => {
    await phone.startAtSettlement(ledger());
    await phone.willRead(fixedRecognizer());
    let pickers = 0;
    page.on('filechooser', () => pickers++);
    phone.willPick(DINNER.file);
    await app.tap('Add receipt');
    await tapTwice(app.button(/^Photos/));

    await expect(app.reconciliation()).toContainText('Adds up');
    expect(pickers).toBe(1);
  });

  test('adds one line, one tax and one fix, and leaves the editor once', async ({ phone, app }) => {
    await phone.startAtSettlement(ledger([lunch({ printedTotalMinor: 1550 })]));
    await app.tap(/Café/, 'Add line');
    await app.field('Amount').fill('2');
    await app.tick(/^Cy/);
    await tapTwice(app.button('Save'));
    await app.tap('Tax');
    await app.field('Amount').fill('1');
    await tapTwice(app.button('Save'));
    await tapTwice(app.button(/Add 2\.50 as tip/));
    await tapTwice(app.button('Mark reviewed'));

    await expect(app.button(/^R1 Café 15\.50 .*Reviewed$/)).toBeVisible();
    const [{ lines, adjustments }] = await phone.receipts();
    expect([lines.length, adjustments.length]).toEqual([3, 2]);
  });

  test('on Add another adds one line', async ({ phone, app }) => {
    await phone.startAtReceipt(ledger([lunch()]));
    await app.tap('Add line');
    await app.field('Amount').fill('2');
    await tapTwice(app.button('Add another'));
    await app.finish('Done');
    await app.tap('Everyone on the rest');

    await app.expectLines('Soup Ana', 'Salad Ben', 'Item Ana, Ben and Cy');
  });

  test('records each repayment once', async ({ phone, app }) => {
    await phone.startAtSettlement(finalized(ledger([pizza()])));
    await app.tap('Reopen');
    await app.tick('Ben → Ana 10.00');
    await tapTwice(app.button('Reopen'));
    await app.showTab('Balances');
    await app.tap('Record a repayment');
    await app.person('From', 'Cy').click();
    await app.person('To', 'Ana').click();
    await app.field('Amount').fill('4');
    await tapTwice(app.button('Save'));
    await tapTwice(app.button('Finalize'));

    await expect(app.button('Reopen')).toBeVisible();
    await expect(app.plan()).toHaveText(['Cy → Ana 6.00']);
  });

  test('exports once', async ({ phone, app }) => {
    await phone.startAtSettlement(finalized(ledger([pizza()])));
    await app.tap('Export');
    await tapTwice(app.button('Generate'));
    await expect(app.sheet('Share')).toBeVisible();
    expect(await phone.exportFiles()).toHaveLength(3);

    await app.finish('Cancel');
    await expect(app.button('Generate')).toBeEnabled();
    expect(await phone.files()).toEqual([]);
  });
});

test.describe('while a receipt is being read', () => {
  let release: () => Promise<void>;

  test.beforeEach(async ({ phone, app }) => {
    await phone.start([ledger(), ledger([], { title: 'Porto', people: [] })]);
    release = await phone.holdReading();
    await app.tap(/^Lisbon/);
    await addFile(app, phone, DINNER.file);
    await expect(app.role('progressbar', 'Reading text')).toHaveAttribute(
      'aria-valuenow',
      /^[1-9]/,
    );
  });

  test('leaving for another settlement still fills in the right one', async ({ app }) => {
    await app.tap('Back');
    await expect(app.role('heading', 'Lisbon')).toBeVisible();
    await app.tap('Back', /^Porto/);
    await app.showTab('Receipts');
    await release();
    await app.tap('Add receipt', /^Manual/);
    await expect(app.text('R1 · Unreviewed')).toBeVisible();

    await app.tap('Back');
    await expect(app.role('heading', 'Porto')).toBeVisible();
    await app.tap('Back', /^Lisbon/);
    await expect(app.button(/^R1 The Copper Heron 166\.16/)).toBeVisible();
  });

  test('deleting the receipt is not undone by the late result', async ({ phone, app }) => {
    await app.tap('Cancel and enter by hand', 'Receipt options', 'Delete receipt');
    await app.answer('Delete');
    await expect(app.text('No receipts yet')).toBeVisible();
    await release();

    // Writes take turns, so once this one is saved the late result has had its own.
    await app.tap('Add receipt', /^Manual/);
    await expect(app.text('R1 · Unreviewed')).toBeVisible();
    expect(await phone.receipts()).toMatchObject([{ sourceKind: 'manual', lines: [] }]);
    await expect.poll(phone.files).toEqual([]);
  });

  test('deleting its settlement leaves nothing, and shows no error', async ({ phone, app }) => {
    await app.tap('Back');
    await expect(app.role('heading', 'Lisbon')).toBeVisible();
    await app.tap('Back', 'Delete Lisbon');
    await app.answer('Delete');
    await expect.poll(phone.files).toEqual([]);
    await release();

    await app.tap(/^Porto/);
    await expect(app.role('heading', 'Porto')).toBeVisible();
    expect(await phone.ledgers()).toMatchObject([{ settlement: { title: 'Porto' }, receipts: [] }]);
  });

  test('a kill keeps the photo, which can be read again', async ({ phone, app }) => {
    await phone.open();
    await app.tap('Receipt options', 'Read the text again');

    await expect(app.field('Printed total')).toHaveValue('166.16');
  });
});
