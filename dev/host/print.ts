import { chromium } from 'playwright-core';
import type { PrintJob } from '@/platform/services';
import { chromiumOptions } from './chromium';

/** Prints as Android does: the page's size and margins come from the HTML's `@page` rule. */
export async function printPdf({ html }: PrintJob): Promise<Uint8Array<ArrayBuffer>> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
    await page.setContent(html, { timeout: 0 });
    return new Uint8Array(await page.pdf({ preferCSSPageSize: true, printBackground: true }));
  } finally {
    await browser.close();
  }
}
