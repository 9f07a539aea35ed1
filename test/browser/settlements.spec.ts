import { finalized, ledger } from '../support/ledgers';
import { item, photographed, pizza } from './support/scenes';
import { expect, test } from './support/test';

test('a new settlement needs a title, and gets a card', async ({ phone, app, page }) => {
  await phone.start();
  await page.evaluate(() => {
    window.tallyslip.services.now = () => new Date('2027-03-05T02:00Z');
  });
  await app.tap('Create settlement', 'Create');
  await expect(app.front.getByRole('alert')).toContainText('title');

  await app.field('Title').fill('Kyoto');
  await app.field('Currency').fill('yen');
  await app.choose(/JPY/);
  await app.tap('Create');
  await expect(app.role('heading', 'Kyoto')).toBeVisible();
  await app.tap('Back');
  await expect(app.button('Kyoto JPY · 0 receipts · Edited Mar 4, 2027 Draft')).toBeVisible();
});

test('the currency can change only until there is a receipt', async ({ phone, app }) => {
  await phone.startAtSettlement(ledger());
  await app.tap('Edit settlement');
  await app.choose(/EUR/);
  await app.tap('Save', 'Add receipt', /^Manual/);
  await expect(app.button('Add line')).toBeVisible();
  await app.tap('Back', 'Edit settlement');

  await expect(app.front).toContainText('The currency is EUR. It cannot change');
  await expect(app.front.getByRole('radio')).toHaveCount(0);
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('the currency list starts on the euro', async ({ phone, app }) => {
    await phone.start();
    await app.tap('Create settlement');
    await expect(app.role('radio', /EUR/)).toBeChecked();
  });

  test('amounts are shown and typed with a decimal comma', async ({ phone, app }) => {
    await phone.startAtReceipt(ledger([pizza()], { currencyCode: 'EUR' }));
    await app.field('Printed total').fill('1.030,50');
    await expect(app.reconciliation()).toContainText('1.000,50 short');
  });
});

test('the people of an earlier settlement are offered', async ({ phone, app }) => {
  await phone.start([ledger()]);
  await app.tap('Create settlement');
  await app.field('Title').fill('Porto');
  await app.tap('Create', 'Lisbon Ana, Ben, Cy');

  await expect(app.button(/^(Ana|Ben|Cy)$/)).toHaveCount(3);
});

test('names are unique, and only a person on no receipt can be removed', async ({ phone, app }) => {
  await phone.startAtSettlement(ledger([pizza({ lines: [item('Pizza', 3000, 'ben')] })]));
  await app.showTab('People');
  await app.tap('Ben', 'Remove');
  await expect(app.alert()).toContainText(/Ben cannot be removed.*R1 Pizzeria/);
  await app.answer('OK');

  await app.field('Name').fill(' ANA ');
  await app.tap('Save');
  await expect(app.front.getByRole('alert')).toContainText('already');
  await app.field('Name').fill('Benji');
  await app.finish();
  await app.tap('Cy');
  await app.finish('Remove');
  expect(await phone.ledgers()).toMatchObject([{ people: [{ name: 'Ana' }, { name: 'Benji' }] }]);
});

test('a person opens to their lines, and an unfinished receipt is not counted', async ({
  phone,
  app,
}) => {
  const unassigned = pizza({
    merchant: 'Bar',
    reviewState: 'unreviewed',
    lines: [item('Beer', 900)],
  });
  await phone.startAtSettlement(ledger([pizza(), unassigned]));
  await app.expectNets({ Ana: '+20.00' });
  await expect(app.button('R2 Bar 1 line needs a person')).toBeVisible();

  await app.tap(/^Ben/);
  await expect(app.front).toContainText(/R1 Pizzeria\s*10\.00\s*Pizza\s*10\.00/);
});

test('a finalized settlement is read-only until Reopen is confirmed', async ({ phone, app }) => {
  await phone.startAtSettlement(finalized(ledger([pizza()])));
  await app.tap(/Pizzeria/);
  await expect(app.field('Printed total')).not.toBeEditable();
  await expect(app.button('Add line')).toHaveCount(0);

  await app.tap('Back', 'Reopen');
  await app.finish('Cancel');
  expect((await phone.ledgers())[0].snapshot).toBeDefined();

  await app.tap('Reopen');
  await expect(app.sheet('Reopen this settlement?')).toBeVisible();
  await app.finish('Reopen');
  await expect(app.button('Add receipt')).toBeVisible();
  expect((await phone.ledgers())[0].snapshot).toBeUndefined();
});

test('deleting a settlement asks first, and takes only its own files', async ({ phone, app }) => {
  const kept = photographed(pizza());
  await phone.start([
    ledger([photographed(pizza())]),
    ledger([{ ...kept, lines: [], payments: [], reviewState: 'unreviewed' }], {
      title: 'Porto',
      people: [],
    }),
  ]);
  await app.tap('Delete Lisbon');
  await app.answer('Cancel');
  expect(await phone.ledgers()).toHaveLength(2);

  await app.tap('Delete Lisbon');
  await app.answer('Delete');
  await expect(app.button(/^(Lisbon|Porto)/)).toHaveText([/^Porto/]);
  expect(await phone.files()).toEqual([`documents/${kept.sourcePath}`]);
});

test('About says that this is not advice, and deletes all data after asking', async ({
  phone,
  app,
}) => {
  await phone.start([ledger([photographed(pizza())])]);
  await app.tap('About');
  await expect(app.front).toContainText('arithmetic, not advice');
  await app.tap(/^Delete all data/);
  await app.answer('Cancel');
  expect(await phone.ledgers()).toHaveLength(1);

  await app.tap(/^Delete all data/);
  await app.answer('Delete all');
  await expect(app.text('No settlements yet')).toBeVisible();
  expect(await phone.ledgers()).toEqual([]);
  expect(await phone.files()).toEqual([]);
});
