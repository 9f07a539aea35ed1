import { adjustment, customLine, ledger } from '../support/ledgers';
import { item, lunch, photographed, pizza } from './support/scenes';
import { expect, test } from './support/test';

test('a currency that is typed but not tapped is the one that is used', async ({ phone, app }) => {
  await phone.start();
  await app.tap('Create settlement');
  await app.field('Title').fill('Rome');
  await app.field('Currency').fill('zzz');
  await expect(app.button('Create Choose a currency.')).toBeDisabled();
  await app.field('Currency').fill('eur');
  await app.tap('Create');
  await expect(app.text('Draft · EUR · 0 people')).toBeVisible();
});

test('a name that is typed without Return is kept', async ({ phone, app }) => {
  await phone.startAtSettlement(ledger());
  await app.showTab('People');
  await app.field('Add a person').fill('Dee');
  await app.showTab('Receipts');
  await expect(app.text('Draft · USD · 4 people')).toBeVisible();
});

test('painting over set amounts opens them, where the rest is one tap', async ({ phone, app }) => {
  const lines = [customLine(1000, { ana: 350, cy: 650 }, { description: 'Wine' })];
  await phone.startAtReceipt(ledger([lunch({ lines })]));
  await app.paint('Ben', 'Wine');
  await expect(app.field('Amount for Ana')).toHaveValue('3.50');
  await app.tick('Cy', 'Ben');
  await app.tap('The rest for Ben');
  await expect(app.field('Amount for Ben')).toHaveValue('6.50');
});

test('a rate becomes its own amount, and an adjustment can be renamed', async ({ phone, app }) => {
  const adjustments = [adjustment('fee', 1800, { inputType: 'percent', label: 'SRV1CE' })];
  await phone.startAtReceipt(ledger([lunch({ adjustments })]));
  await app.tap(/^SRV1CE/);
  await app.choose('Amount');
  await app.field('Name in the pack').fill('Service');
  await app.finish();
  await expect(app.button('Service Proportional 1.80')).toBeVisible();
});

test('correcting a converted receipt keeps its charge and payments', async ({ phone, app }) => {
  const foreign = { currencyCode: 'CHF', minorExponent: 2 };
  await phone.startAtReceipt(ledger([lunch({ foreign, lines: [item('Fondue', 1325, 'cy')] })]));
  await app.tap('Enter amount charged');
  await app.field('Amount charged').fill('15.02');
  await app.finish('Convert');
  await app.tap('Several');
  await app.field('Amount for Ana').fill('10.06');
  await app.tick('Ben');
  await app.tap('The rest for Ben');
  await app.finish();

  await app.tap('Edit in CHF', 'Enter amount charged');
  await expect(app.field('Amount charged')).toHaveValue('15.02');
  await app.finish('Convert');
  await expect(app.text('Ana 10.06 · Ben 4.96')).toBeVisible();
});

test('ready receipts are reviewed together, and finalizing names a duplicate', async ({
  phone,
  app,
}) => {
  await phone.startAtSettlement(ledger([1, 2].map(() => pizza({ reviewState: 'unreviewed' }))));
  await app.tap('Finalize');
  await app.finish('Mark the 2 ready ones reviewed');
  await app.tap('Finalize', 'R2 Pizzeria Looks the same as R1 Pizzeria');
  await expect(app.button('Delete this one')).toBeVisible();
});

test('a return slip that was read as a purchase is turned around', async ({ phone, app }) => {
  await phone.startAtReceipt(ledger([pizza()]));
  await app.tap('Receipt options');
  await app.finish(/^Make it a return slip/);
  await expect(app.person('Refunded to', 'Ana')).toBeChecked();
  await app.tap('Add line');
  await expect(app.role('switch', 'Refund line')).toBeChecked();
});

test('a reading that a kill cut short is offered again', async ({ phone, app }) => {
  const { ocrText, ...unread } = photographed(lunch({ lines: [], printedTotalMinor: null }));
  await phone.startAtReceipt(ledger([unread]));
  await app.tap('Read it now');
  await expect(app.field('Printed total')).toHaveValue('166.16', { timeout: 90_000 });
});

test('a charge refuses a minus, which a discount takes as said', async ({ phone, app }) => {
  await phone.startAtReceipt(ledger([lunch()]));
  await app.tap('Tax');
  await app.field('Amount').fill('-1.00');
  await expect(app.front.getByRole('alert')).toContainText('A tax cannot be negative');
  await app.choose('Discount');
  await app.finish();
  await expect(app.button('Discount Proportional −1.00')).toBeVisible();
});

test('several payers can be cleared once the total is zero', async ({ phone, app }) => {
  const payments = ['ana', 'ben'].map((id) => ({ id: `by-${id}`, personId: id, amountMinor: 500 }));
  await phone.startAtReceipt(
    ledger([lunch({ adjustments: [adjustment('discount', 1000)], payments })]),
  );
  await app.tap('Change payers');
  await app.tick('Ana', 'Ben');
  await app.finish();
  await expect(app.button('Mark reviewed')).toBeEnabled();
});

test('the whole screen follows a change to dark mode that comes while it redraws', async ({
  phone,
  app,
  page,
}) => {
  await phone.startAtSettlement(ledger([pizza()]));
  await app.tap('Finalize');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.front).toHaveCSS('background-color', 'rgb(12, 17, 15)');
  await expect(app.text('Total')).toHaveCSS('color', 'rgb(237, 242, 239)');
});
