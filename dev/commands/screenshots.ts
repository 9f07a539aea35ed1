import { join } from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { renderPage } from '../host/recognition';
import { control, save, withPhone } from '../open-phone';
import './preview';

const ORDERS = {
  Ana: [/^Grilled Salmon/, /Lemonade/],
  Chloe: [/^Mushroom/],
  Diego: [/^Chocolate/, /Lager/],
  Ben: [/Lager/, /^Ribeye/],
};

const keep = (name: string, image: Uint8Array) =>
  sharp(image)
    .webp({ quality: 88 })
    .toFile(join(import.meta.dirname, `../../docs/images/${name}.webp`));

async function settleDinner(page: Page) {
  const tap = (...target: [name: string | RegExp, role?: 'radio' | 'checkbox']) =>
    control(page, ...target).click();
  const pickIn = (group: string, name: string) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();
  const shoot = async (name: string) => {
    await page.waitForTimeout(800);
    await keep(name, await page.screenshot());
  };

  await tap('Create settlement');
  await control(page, 'Title', 'textbox').fill('Friday dinner');
  await tap('Create');
  await control(page, 'Add a person', 'textbox').pressSequentially('Ana\nBen\nChloe\nDiego\n');
  await tap('Add receipt');
  page.once(
    'filechooser',
    (chooser) => void chooser.setFiles(join(import.meta.dirname, '../samples/dinner.jpg')),
  );
  await tap(/^Photos/);
  await pickIn('Paid by', 'Ana');
  for (const [name, dishes] of Object.entries(ORDERS)) {
    await pickIn('Assign to', name);
    for (const dish of dishes) await tap(dish, 'checkbox');
  }
  await tap('Everyone on the rest');
  await page
    .getByTestId('line')
    .first()
    .evaluate((line) => line.scrollIntoView());
  await shoot('editor');

  await tap('Tip');
  await tap(/^18%/, 'radio');
  await shoot('tip');
  await tap('Save');
  await tap(/^Tip added after printing/);
  await tap('Mark reviewed');
  await tap('Finalize');
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot('balances');

  await tap('Export');
  await tap('Generate');
  const pdf = await save(control(page, /pdf$/, 'link'));
  const firstPage = { page: 1, maxWidth: 1400, maxHeight: 1688, quality: 0.95 };
  await keep('pack', (await renderPage(pdf, firstPage)).jpeg);
}

await withPhone(2, settleDinner);
process.exit();
