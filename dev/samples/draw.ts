import { writeFile } from 'node:fs/promises';
import { chromium } from 'playwright-core';
import { chromiumOptions } from '../host/chromium';
import { PRINT_OUTS } from './print-outs';
import { SAMPLES } from './receipts';
import { invoiceOf, PHOTO_SIZE, photoOf } from './scenes';

const browser = await chromium.launch(chromiumOptions());
try {
  const page = await browser.newPage({ viewport: PHOTO_SIZE, offline: true });
  for (const [index, sample] of SAMPLES.entries()) {
    const printOut = PRINT_OUTS.get(sample)!.join('');
    const isPdf = sample.file.endsWith('.pdf');
    await page.setContent(isPdf ? invoiceOf(printOut) : photoOf(printOut, index));
    const bytes = await (isPdf
      ? page.pdf({ preferCSSPageSize: true })
      : page.screenshot({ type: 'jpeg', quality: 70 }));
    await writeFile(new URL(sample.file, import.meta.url), bytes);
    console.log(`Drew ${sample.file}`);
  }
} finally {
  await browser.close();
}
