import type { Receipt } from '../model/types';

/** Another receipt with the same source file, or with the same merchant, date and total. */
export function findDuplicate(receipt: Receipt, all: readonly Receipt[]): Receipt | undefined {
  const { id, sourceSha256, date, merchant, repayment } = receipt;
  const printed = (one: Receipt) => one.foreign?.totalMinor ?? one.printedTotalMinor;
  const described = !repayment && merchant !== '' && date !== null && printed(receipt) !== null;
  const sameFile = (other: Receipt) => !!sourceSha256 && other.sourceSha256 === sourceSha256;
  const sameFacts = (other: Receipt) =>
    described &&
    other.date === date &&
    printed(other) === printed(receipt) &&
    other.merchant.toLowerCase() === merchant.toLowerCase();
  return all.find((other) => other.id !== id && (sameFile(other) || sameFacts(other)));
}
