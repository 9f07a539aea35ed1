import { readFileSync } from 'node:fs';
import { writePack } from '@tallyslip/core/pack';
import { finalized, ledger, line, receipt } from '../support/ledgers';
import { sampleBytes, withSource } from './support/phone';
import { expect, test } from './support/test';

const lines = [line(3000, ['ana', 'ben', 'cy'])];
const trip = finalized(ledger([withSource(receipt({ lines }), sampleBytes('dinner.jpg'))]));
const PHOTO = `documents/${trip.receipts[0].sourcePath}`;

test('a backup brings everything back after delete-all', async ({ app, phone }) => {
  await phone.start([trip]);
  await app.tap(/^Only on this phone\. Not backed up yet/);
  await expect(app.text(/not encrypted/)).toBeVisible();
  await app.tap('Back up');
  const [[name, zip]] = Object.entries(await app.saveSharedFiles());
  await app.tap('Done');
  await expect(app.text(/^Last backed up/)).toBeVisible();
  await app.tap('Back', /^Only on this phone\. Last backed up/, /^Delete all data/);
  await app.answer('Delete all');
  await expect(app.text('No settlements yet')).toBeVisible();
  expect(await phone.files()).toEqual([]);

  phone.willPick(name, zip);
  await app.tap('About', /^Restore/);
  await expect(app.alert()).toContainText('Added “Lisbon”.');
  await app.answer('OK');
  phone.willPick(name, zip);
  await app.tap(/^Restore/);
  await expect(app.alert()).toContainText('“Lisbon” is already on this phone.');
  await app.answer('OK');

  await app.tap('Back');
  await expect(app.text('Lisbon')).toBeVisible();
  expect(await phone.ledgers()).toEqual([trip]);
  expect(await phone.files()).toEqual([PHOTO]);
});

test('a JSON pack that differs is added as a copy, without its source', async ({ app, phone }) => {
  await phone.start([trip], '/about');
  phone.willPick('Lisbon.json', Buffer.from(writePack(trip).replace('Café', 'Bar')));
  await app.tap(/^Restore/);
  await expect(app.alert()).toContainText('Added “Lisbon (restored)” as a copy');
  await expect(app.alert()).toContainText('The photo or PDF of 1 receipt was not included.');
  expect(await phone.ledgers()).toHaveLength(2);
  expect(await phone.ledgers()).toContainEqual(trip);
});

test('a cut-off backup and a full disk are named, and change nothing', async ({ app, phone }) => {
  const zip = readFileSync('test/fixtures/backup-v1.zip');
  await phone.start([], '/about');
  await expect(app.button(/Nothing to back up yet/)).toBeDisabled();
  phone.willPick('cut.zip', zip.subarray(0, zip.length / 2));
  await app.tap(/^Restore/);
  await expect(app.alert()).toContainText('cut off');
  await app.answer('OK');

  await phone.set({ diskFull: true });
  phone.willPick('whole.zip', zip);
  await app.tap(/^Restore/);
  await expect(app.alert()).toContainText('out of storage');
  expect(await phone.ledgers()).toEqual([]);
  expect(await phone.files()).toEqual([]);
});

test('a cancelled share sheet leaves no zip, and is no backup', async ({ app, phone }) => {
  await phone.start([trip], '/about');
  await app.tap('Back up');
  await expect(app.sheet('Share')).toBeVisible();
  await app.tap('Cancel');
  await expect(app.button('Back up')).toBeVisible();
  await expect(app.text('Not backed up yet')).toBeVisible();
  expect(await phone.files()).toEqual([PHOTO]);
});

for (const button of ['Cancel', 'Back']) {
  test(`${button} stops a backup under way`, async ({ app, phone, page }) => {
    await phone.start([trip], '/about');
    // The photo's hash is held back until the test lets it go.
    const hold = await page.evaluateHandle(() => {
      const { services } = window.tallyslip;
      const [{ sha256 }, hold] = [services, Promise.withResolvers<void>()];
      services.sha256 = (bytes) => hold.promise.then(() => sha256(bytes));
      return hold;
    });
    await app.button('Back up').dblclick();
    await expect(app.role('progressbar', 'Backing up…')).toBeVisible();
    await expect.poll(phone.files).toContainEqual(expect.stringMatching(/\.zip$/));
    await app.tap(button);
    await hold.evaluate(({ resolve }) => resolve());
    await expect.poll(phone.files).toEqual([PHOTO]);
    await expect(app.sheet('Share')).toBeHidden();
  });
}
