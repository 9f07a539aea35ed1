import { DINNER } from '../../dev/samples/receipts';
import { finalized, ledger, receipt } from '../support/ledgers';
import { readPdf } from '../support/read-pdf';
import { sha256Of } from '../support/sources';
import { sampleBytes } from './support/phone';
import { item, lunch, photographed, pizza, reviewed } from './support/scenes';
import { expect, test } from './support/test';

const taxi = () =>
  reviewed({ merchant: 'Taxi', paidBy: 'ben', lines: [item('Ride', 1200, 'ben', 'cy')] });

test('1. a fresh install shows an empty list and Create, with no sign-in', async ({
  phone,
  app,
}) => {
  await phone.start();

  await expect(app.text('No settlements yet')).toBeVisible();
  await expect(app.button('Create settlement')).toBeEnabled();
  await expect(app.front).not.toContainText(/sign in|log in/i);
});

test('2. the first person gets the extra cent', async ({ phone, app }) => {
  await phone.startAtSettlement(ledger());
  await app.tap('Add receipt', /^Manual/, 'Add line');
  await app.field('Amount').fill('10.00');
  await app.tick(/^Cy/, /^Ben/, /^Ana/);

  for (const share of ['Ana 3.34', 'Ben 3.33', 'Cy 3.33']) {
    await expect(app.role('checkbox', share)).toBeChecked();
  }
  await app.finish();
  await expect(app.person('Assign to', 'Ana')).toContainText('3.34');
});

test('3. tax follows the lines in proportion', async ({ phone, app }) => {
  await phone.startAtReceipt(ledger([lunch()]));
  await app.tap('Tax');
  await app.field('Amount').fill('1.01');

  await expect(app.role('radio', 'Proportional')).toBeChecked();
  await expect(app.front.getByTestId('share')).toHaveText([/Ana0\.61$/, /Ben0\.40$/]);
  await expect(app.text('Shares of 1.01')).toBeVisible();
});

test('4. a receipt that does not add up cannot be reviewed', async ({ phone, app }) => {
  await phone.startAtReceipt(ledger([receipt({ lines: [item('Pasta', 1950, 'ana')] })]));
  await expect(app.button('Mark reviewed')).toBeEnabled();
  await app.field('Printed total').fill('20.00');

  await expect(app.reconciliation()).toContainText('0.50 short');
  await expect(app.button(/^Mark reviewed/)).toBeDisabled();
});

test('5. a photo is copied and really read, and each line can be edited', async ({
  phone,
  app,
}) => {
  await phone.startAtSettlement(ledger());
  phone.willPick(DINNER.file);
  await app.tap('Add receipt', /^Photos/);
  await expect(app.reconciliation()).toContainText('Adds up');

  const [stored] = await phone.receipts();
  expect(stored).toMatchObject({
    merchant: DINNER.merchant,
    date: DINNER.date,
    printedTotalMinor: DINNER.totalMinor,
    lines: DINNER.lines,
    sourceKind: 'photos',
    sourceSha256: sha256Of(sampleBytes(DINNER.file)),
  });
  expect(await phone.sourceFiles()).toEqual([`documents/receipts/${stored.id}.jpg`]);

  for (const { description } of DINNER.lines) {
    await app.tap(new RegExp(`^Edit ${description}`));
    await app.field('Amount').fill('1.00');
    await app.finish();
  }
  await expect(app.reconciliation()).toContainText('Computed 20.66');
});

for (const [choice, denial, what] of [
  [/^Camera/, 'cameraDenied', 'the camera'],
  [/^Photos/, 'photosDenied', 'your photos'],
] as const) {
  test(`6. being denied ${what} is explained, and Manual still works`, async ({ phone, app }) => {
    await phone.startAtSettlement(ledger());
    await phone.set({ [denial]: true });
    await app.tap('Add receipt', choice);
    await expect(app.front).toContainText(`not allowed to use ${what}`);

    await app.tap('Open Settings');
    await expect(app.sheet('Settings')).toBeVisible();
    await app.tap('Done', /^Manual/);
    await expect(app.button('Add line')).toBeVisible();
    expect(await phone.receipts()).toMatchObject([{ sourceKind: 'manual' }]);
  });
}

test('7. Balances gives the nets and the transfer plan', async ({ phone, app }) => {
  await phone.startAtSettlement(ledger([pizza()]));

  await app.expectNets({ Ana: '+20.00', Ben: '−10.00', Cy: '−10.00' });
  await expect(app.plan()).toHaveText(['Ben → Ana 10.00', 'Cy → Ana 10.00']);
});

test('8. Finalize lists the unreviewed receipt, and links to it', async ({ phone, app }) => {
  await phone.startAtSettlement(ledger([pizza(), lunch()]));
  await app.tap('Finalize');

  await expect(app.sheet('Not ready to finalize')).toBeVisible();
  await expect(app.button(/^Review /)).toHaveText([/Review R2 Café/]);
  expect(await phone.ledgers()).toMatchObject([{ settlement: { status: 'draft' } }]);
  await app.tap(/^Review /);
  await expect(app.field('Merchant')).toHaveValue('Café');
});

test.describe('with the share sheet open', () => {
  test.beforeEach(async ({ phone, app }) => {
    const receipts = [photographed(pizza()), photographed(taxi(), 'cafe.jpg')];
    await phone.startAtSettlement(finalized(ledger(receipts)));
    await app.tap('Export', 'Generate');
  });

  test('9. it offers three files, and the PDF has the statements and sources', async ({ app }) => {
    const files = Object.entries(await app.saveSharedFiles());
    expect(files.map(([name]) => name.split('.').pop())).toEqual(['pdf', 'csv', 'json']);

    const pdf = await readPdf(files[0][1]);
    expect(pdf.text.match(/Paid \S+ − owed \S+ = net \S+/g)).toEqual([
      'Paid 30.00 − owed 10.00 = net 20.00',
      'Paid 12.00 − owed 16.00 = net −4.00',
      'Paid 0.00 − owed 16.00 = net −16.00',
    ]);
    expect(pdf.imageCount).toBe(2);
  });

  test('10. cancelling it leaves no temporary file', async ({ phone, app }) => {
    await expect(app.sheet('Share')).toBeVisible();
    const sources = await phone.sourceFiles();
    expect(await phone.exportFiles()).toHaveLength(3);

    await app.finish('Cancel');
    await expect.poll(phone.files).toEqual(sources);
  });
});

test('11. deleting a receipt removes its row and its file, and updates the balances', async ({
  phone,
  app,
}) => {
  await phone.startAtSettlement(ledger([photographed(pizza()), taxi()]));
  await app.expectNets({ Ana: '+20.00', Ben: '−4.00', Cy: '−16.00' });
  await app.showTab('Receipts');
  await app.tap(/Pizzeria/, 'Receipt options', 'Delete receipt');
  await app.answer('Cancel');
  expect(await phone.sourceFiles()).toHaveLength(1);

  await app.tap('Delete receipt');
  await app.answer('Delete');
  await app.expectNets({ Ana: '0.00', Ben: '+6.00', Cy: '−6.00' });
  expect(await phone.receipts()).toMatchObject([{ merchant: 'Taxi' }]);
  await expect.poll(phone.files).toEqual([]);
});
