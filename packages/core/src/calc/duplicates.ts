import type { Receipt } from '../model/types';

function fingerprintsOf(receipt: Receipt): string[] {
  const { sourceSha256, date, merchant, repayment } = receipt;
  const total = receipt.foreign?.totalMinor ?? receipt.printedTotalMinor;
  const described = !repayment && merchant !== '' && date !== null && total !== null;
  return [sourceSha256 ?? '', described ? `${date} ${total} ${merchant.toLowerCase()}` : ''].filter(
    Boolean,
  );
}

const known = new WeakMap<readonly Receipt[], ReadonlyMap<Receipt, Receipt>>();

/**
 * Each receipt that repeats an earlier one, with that earlier one. They have the same source file,
 * or the same merchant, date and total.
 */
export function duplicatesIn(receipts: readonly Receipt[]): ReadonlyMap<Receipt, Receipt> {
  const cached = known.get(receipts);
  if (cached) return cached;
  const firstWith = new Map<string, Receipt>();
  const duplicates = new Map<Receipt, Receipt>();
  for (const receipt of receipts) {
    for (const fingerprint of fingerprintsOf(receipt)) {
      const original = firstWith.get(fingerprint);
      if (original) duplicates.set(receipt, original);
      else firstWith.set(fingerprint, receipt);
    }
  }
  known.set(receipts, duplicates);
  return duplicates;
}
