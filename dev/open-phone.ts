import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Locator, type Page } from 'playwright-core';
import { chromiumOptions } from './host/chromium';
import { PORT } from './host/port';

/** Drives a fresh install of the running build, at phone size, with its files on a real disk. */
export async function withPhone<T>(deviceScaleFactor: number, drive: (page: Page) => Promise<T>) {
  const profile = await mkdtemp(join(tmpdir(), 'tallyslip-'));
  const browser = await chromium.launchPersistentContext(profile, {
    ...chromiumOptions(),
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor,
    locale: 'en-US',
  });
  try {
    const page = await browser.newPage();
    await page.goto('/');
    await page.getByText('No settlements yet').waitFor();
    return await drive(page);
  } finally {
    await browser.close();
    await rm(profile, { recursive: true });
  }
}

/** The control of that name on the screen or sheet in front. */
export const control = (
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) => page.getByRole(role, { name, exact: true }).last();

/** Saves a file that the share sheet offers, and gives its path. */
export async function save(link: Locator): Promise<string> {
  const [download] = await Promise.all([link.page().waitForEvent('download'), link.click()]);
  return download.path();
}
