import { reopen } from '@tallyslip/core';
import { trip, weekend } from '../export/examples';
import { edited } from '../support/ledgers';
import { readPdf } from '../support/read-pdf';
import { sampleBytes, settlementPath, withSource } from './support/phone';
import { expect, test } from './support/test';

const SECTIONS = ['Statements', 'Allocation tables', 'Calculation notes', 'Source appendices'];

/** Its first two receipts have photos. */
function photographed() {
  const ledger = weekend();
  const photos = ['cafe.jpg', 'dinner.jpg'].map(sampleBytes);
  const receipts = ledger.receipts.map((one, at) =>
    photos[at] ? withSource(one, photos[at]) : one,
  );
  return { ...ledger, receipts };
}

const openExport = (phone, ledger = photographed()) =>
  phone.start([ledger], `${settlementPath(ledger)}/export`);

const cached = async (phone) => (await phone.files()).filter((path) => path.startsWith('cache/'));

async function sharedAfter(app, button) {
  await app.tap(button);
  const files = await app.saveSharedFiles();
  await app.tap('Done');
  return files;
}

const pdfAfter = async (app, button) => readPdf(Object.values(await sharedAfter(app, button))[0]);

test('each switch takes its own section out of the PDF', async ({ app, phone }) => {
  await openExport(phone);
  for (const [at, section] of SECTIONS.entries()) {
    await app.role('switch', section).uncheck();
    const { text, imageCount } = await pdfAfter(app, 'Generate');
    expect(SECTIONS.filter((name) => text.includes(name))).toEqual(SECTIONS.slice(at + 1));
    expect(imageCount).toBe(at < 3 ? 2 : 0);
    expect(text).toContain('Who pays whom Ben pays Ana 6.65 EUR');
  }
});

test('only the ticked files are made, and Generate needs one', async ({ app, phone }) => {
  await openExport(phone);
  await app.role('checkbox', /^PDF/).click();
  await app.role('checkbox', /^JSON/).click();
  const files = await sharedAfter(app, 'Generate');
  expect(Object.keys(files)).toEqual(['Alps weekend 2027-01-08 04.00.00.csv']);

  await app.role('checkbox', /^CSV/).click();
  await expect(app.button('Generate Choose at least one file')).toBeDisabled();
});

test('an unticked source is withheld, and the PDF says so', async ({ app, phone }) => {
  await openExport(phone);
  await app.role('checkbox', 'R2 Osteria').click();
  for (const [button, images] of [
    ['Generate', 1],
    ['Statement for Cy', 0],
  ]) {
    const { text, imageCount } = await pdfAfter(app, button);
    expect(text).toContain('R2 Osteria Source withheld by the organizer.');
    expect(imageCount).toBe(images);
  }
});

test('the last of twenty people gets their own statement', async ({ app, phone }) => {
  await openExport(phone, trip());
  await app.tap('Show all 20 people');
  const { text } = await pdfAfter(app, 'Statement for Ben');
  expect(text.match(/\S+ owes [\d.]+ USD/g)).toEqual(['Ben owes 25.77 USD']);
});

test('the plan goes to the share sheet as text', async ({ app, phone }) => {
  await openExport(phone);
  await app.tap(/^Share the plan as text/);
  await expect(app.field('Message')).toHaveValue(/Ben → Ana 6.65 EUR\nBen → Cy 4.33 EUR/);
});

for (const [way, role, name] of [
  ['Cancel', 'button', 'Cancel'],
  ['unticking a source', 'checkbox', 'R1 Chalet'],
]) {
  test(`${way} stops an export, and leaves nothing behind`, async ({ app, phone, page }) => {
    await openExport(phone);
    const printing = new Promise((resolve) => void page.route('**/print', resolve, { times: 1 }));
    await app.tap('Generate');
    const print = await printing;
    await expect(app.text('Making the PDF…')).toBeVisible();
    await app.role(role, name).click();
    await print.continue();

    await expect(app.button('Generate')).toBeEnabled();
    await expect(app.sheet('Share')).toBeHidden();
    expect(await cached(phone)).toEqual([]);
  });
}

test('a double tap exports once', async ({ app, phone }) => {
  await openExport(phone);
  await app.button('Statement for Ana').dblclick();
  await app.saveSharedFiles();
  await app.tap('Done');
  await expect(app.button('Generate')).toBeEnabled();
  expect(await cached(phone)).toEqual([]);
});

test('a full disk gets a message, and leaves nothing behind', async ({ app, phone }) => {
  await openExport(phone);
  await phone.set({ diskFull: true });
  await app.tap('Generate');
  await expect(app.alert()).toContainText('out of storage');
  expect(await cached(phone)).toEqual([]);
});

test('a draft cannot be exported', async ({ app, phone }) => {
  await openExport(phone, edited(weekend(), reopen()));
  await expect(app.role('heading', 'Finalize to export')).toBeVisible();
  await expect(app.button('Generate')).toBeHidden();
});
