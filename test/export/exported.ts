import { sharePack } from '@/features/export/share-pack';
import { printPdf } from '../../dev/host/print';
import { readPdf } from '../support/read-pdf';
import { cachedFile, testServices } from '../support/services';

/** A phone in memory that prints through Chromium. */
export function printingPhone(overrides = {}) {
  const phone = testServices(overrides);
  return { ...phone, print: async (job) => cachedFile(phone.files, await printPdf(job)) };
}

/** Exports as the screen does, and opens what reached the share sheet. */
export async function exported(ledger, phone = printingPhone(), choices?) {
  await sharePack(phone, ledger, choices);
  const [pdf, csv, json] = phone.shared.at(-1).map(({ bytes }) => Buffer.from(bytes));
  return { pdf: await readPdf(pdf), pdfBytes: pdf, csv: String(csv), json: String(json) };
}
