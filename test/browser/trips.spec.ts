import { CAFE, DINNER } from '../../dev/samples/receipts';
import { finalized, ledger, peopleNamed, receipt } from '../support/ledgers';
import { readPdf } from '../support/read-pdf';
import { addFile, EVERYONE, item, pizza, reviewed } from './support/scenes';
import { expect, test } from './support/test';

test('a receipt in francs cannot pass as euros, and is rescaled to what was charged', async ({
  phone,
  app,
}) => {
  await phone.startAtSettlement(ledger([], { currencyCode: 'EUR' }));
  await addFile(app, phone, CAFE.file);
  await expect(app.front).toContainText('Is this receipt in CHF?');
  await app.person('Paid by', 'Ana').click();
  await app.paint('Ana', 'Cappuccino');
  await app.paint('Ben', 'Espresso');
  await app.paint('Cy', 'Buttergipfeli');
  await expect(app.button('Mark reviewed Enter what the CHF total cost')).toBeDisabled();

  await app.tap('Enter amount charged');
  await app.field('Amount charged').fill('14.20');
  await app.finish('Convert');
  await expect(app.front).toContainText('13.25 CHF, charged as 14.20 EUR');
  // 14.20 by 5.60 : 4.45 : 3.20 is 6.0015, 4.7691 and 3.4294, so the last two round up.
  await expect(app.button('Edit Cappuccino, 6.00, 5.60 CHF')).toContainText('5.60 CHF');
  await app.tap('Mark reviewed', 'Finalize');
  await expect(app.plan()).toHaveText(['Ben → Ana 4.77', 'Cy → Ana 3.43']);

  await app.tap('Export', 'Generate');
  const [pdf] = Object.values(await app.saveSharedFiles());
  expect((await readPdf(pdf)).text).toMatch(/Espresso.{0,40}(4\.45.{0,40}4\.77|4\.77.{0,40}4\.45)/);
});

test('1,500 yen charged as 9.87 dollars', async ({ phone, app }) => {
  const lines = [item('Ramen', 1000_00, 'ben'), item('Gyoza', 500_00, 'ana', 'cy')];
  await phone.startAtSettlement(ledger([receipt({ lines })]));
  await app.tap(/Café/, 'Receipt options', /^Paid in another currency/);
  await app.choose(/JPY/);
  await expect(app.field('Printed total')).toHaveValue('1500');
  await app.tap('Enter amount charged');
  await app.field('Amount charged').fill('9.87');
  await app.finish('Convert');

  await expect(app.button('Edit Ramen, 6.58, 1,000 JPY')).toContainText('1,000 JPY');
  await app.tap('Mark reviewed');
  // The gyoza's 3.29 is 1.65 for Ana and 1.64 for Cy.
  await app.expectNets({ Ana: '+8.22', Ben: '−6.58', Cy: '−1.64' });
});

test('a repayment changes the balances, but not the total spent', async ({ phone, app }) => {
  await phone.startAtSettlement(
    ledger([reviewed({ lines: [item('Cabin', 240_00, ...EVERYONE)] })]),
  );
  await app.showTab('Balances');
  await app.tap('Record a repayment');
  await app.person('From', 'Ben').click();
  await app.person('To', 'Ana').click();
  await app.field('Amount').fill('50');
  await app.finish();

  await app.expectNets({ Ana: '+110.00', Ben: '−30.00', Cy: '−80.00' });
  await expect(app.plan()).toHaveText(['Cy → Ana 80.00', 'Ben → Ana 30.00']);
  await app.showTab('Receipts');
  await expect(app.button(/^R2 Repayment 50\.00 .*Ben → Ana/)).toBeVisible();
  await expect(app.front).toContainText(/Total spent\s*240\.00 USD/);
});

test('Reopen keeps a transfer that was already paid, through a correction', async ({
  phone,
  app,
}) => {
  await phone.startAtSettlement(finalized(ledger([pizza()])));
  await app.tap('Reopen');
  await app.tick('Ben → Ana 10.00');
  await app.finish('Reopen');

  // Ben had no pizza after all, so it is 15.00 each for the others, and his 10.00 comes back.
  await app.tap(/Pizzeria/);
  await app.paint('Ben', 'Pizza');
  await app.tap('Mark reviewed');
  await app.expectNets({ Ana: '+5.00', Ben: '+10.00', Cy: '−15.00' });
  await expect(app.plan()).toHaveText(['Cy → Ben 10.00', 'Cy → Ana 5.00']);
});

test('a latecomer joins the lines that everyone shared, on the receipts ticked', async ({
  phone,
  app,
}) => {
  const lines = [item('Boat', 60_00, ...EVERYONE), item('Hat', 8_00, 'cy')];
  await phone.startAtSettlement(
    ledger([pizza(), reviewed({ merchant: 'Marina', paidBy: 'ben', lines })]),
  );
  await app.showTab('People');
  await app.field('Add a person').fill('Dee');
  await app.tap('Add person', 'Add Dee to earlier receipts');
  await expect(app.front.getByRole('checkbox')).toHaveCount(2);
  await app.tick(/^R2 Marina/);
  await app.finish('Add to 1 receipt');

  // The boat is now 15.00 each. The pizza stays 10.00 for three, and the hat stays Cy's.
  await app.expectNets({ Ana: '+5.00', Ben: '+43.00', Cy: '−33.00', Dee: '−15.00' });
});

test('Finalize names anyone who has no share at all', async ({ phone, app }) => {
  await phone.startAtSettlement(
    ledger([pizza()], { people: peopleNamed('Ana', 'Ben', 'Cy', 'Dee') }),
  );
  await app.tap('Finalize');
  await expect(app.button(/on no line/)).toHaveText([/Dee/]);

  await app.finish('Finalize anyway');
  await expect(app.button('Reopen')).toBeVisible();
});

test('half off the food stays with the food when a line changes hands', async ({ phone, app }) => {
  const lines = [
    item('Burger', 16_00, 'ana'),
    item('Salad', 9_00, 'ben'),
    item('Wine', 30_00, 'cy'),
  ];
  await phone.startAtSettlement(ledger([receipt({ lines, printedTotalMinor: 42_50 })]));
  await app.tap(/Café/, 'Discount');
  await app.choose('Percent');
  await app.field('Percent').fill('50');
  await app.choose('Only these lines');
  await app.tick(/^Burger/, /^Salad/);
  await expect(app.front.getByTestId('share')).toHaveText([/Ana−8\.00$/, /Ben−4\.50$/]);
  await app.finish();

  await app.paint('Ben', 'Salad');
  await app.paint('Cy', 'Salad');
  await app.tap('Mark reviewed');
  await app.expectNets({ Ana: '+34.50', Ben: '0.00', Cy: '−34.50' });
});

test('a source attached later leaves the typed lines and the review alone', async ({
  phone,
  app,
}) => {
  const typed = pizza();
  await phone.startAtReceipt(ledger([typed]));
  phone.willPick(DINNER.file);
  await app.tap('Receipt options', /^Attach a source/, /^Photos/);

  await expect(app.front.getByTestId('preview')).toBeVisible();
  expect(await phone.receipts()).toMatchObject([{ ...typed, sourceKind: 'photos' }]);
  expect(await phone.sourceFiles()).toEqual([`documents/receipts/${typed.id}.jpg`]);
});
