import { DINNER } from '../../dev/samples/receipts';
import { fixedRecognizer } from '../support/fixed-recognizer';
import { ledger } from '../support/ledgers';
import { addFile, breakDatabase, crashEditor, lunch, pizza } from './support/scenes';
import { expect, test } from './support/test';

test('every edit and the source outlive a restart', async ({ phone, app }) => {
  const merchant = `Bob's <b>"Diner"</b>; --`;
  await phone.startAtSettlement(ledger());
  await phone.willRead(fixedRecognizer());
  await addFile(app, phone, DINNER.file);
  await app.field('Merchant').fill(merchant);
  await app.person('Paid by', 'Ben').click();
  await app.paint('Cy', 'Soup');
  await app.expectLines('Soup Cy', 'Salad unassigned');

  await phone.open();
  await app.expectLines('Soup Cy', 'Salad unassigned');
  await expect(app.field('Merchant')).toHaveValue(merchant);
  await expect(app.person('Paid by', 'Ben')).toBeChecked();
  await expect(app.front.getByTestId('preview')).toBeVisible();
});

test('a source that does not fit on the disk is refused, and leaves nothing', async ({
  phone,
  app,
}) => {
  await phone.startAtSettlement(ledger());
  await phone.set({ diskFull: true });
  await addFile(app, phone, DINNER.file);

  await expect(app.alert()).toContainText('out of storage');
  expect(await phone.receipts()).toEqual([]);
  expect(await phone.files()).toEqual([]);
});

test('a line that does not fit on the disk stays typed, and saves once there is room', async ({
  phone,
  app,
}) => {
  await phone.startAtReceipt(ledger([lunch()]));
  const before = await phone.ledgers();
  await phone.set({ diskFull: true });
  await app.tap('Add line');
  await app.field('Description').fill('Bread');
  await app.field('Amount').fill('3');
  await app.tap('Save');
  await expect(app.alert()).toContainText('out of storage');
  await app.answer('OK');
  expect(await phone.ledgers()).toEqual(before);

  await phone.set({ diskFull: false });
  await app.finish();
  await app.expectLines('Soup Ana', 'Salad Ben', 'Bread unassigned');
});

test('a screen that crashes offers a way back', async ({ phone, app }) => {
  await phone.start([ledger([pizza()])]);
  await app.tap(/^Lisbon/, /Pizzeria/);
  await crashEditor(app);
  await expect(app.front).toContainText('broken on purpose');

  await app.tap('Back to settlements', /^Lisbon/);
  await app.expectNets({ Ana: '+20.00' });
});

test('a database that will not open is kept, and can be shared out', async ({ phone, app }) => {
  await phone.start([ledger([pizza()])]);
  await breakDatabase(app);
  await phone.open();
  await expect(app.front).toContainText('disk I/O error');

  await app.tap('Share the database file');
  const [copy] = Object.values(await app.saveSharedFiles());
  expect(copy.toString('latin1')).toMatch(/^SQLite format 3.*Pizzeria/s);
  await app.finish('Done');
  await app.tap('Try again');
  await expect(app.button(/^Lisbon/)).toBeVisible();
});

test('the address of a deleted settlement leads home', async ({ phone, app }) => {
  await phone.start([], '/settlements/gone/receipts/too');
  await expect(app.text('No settlements yet')).toBeVisible();
});
