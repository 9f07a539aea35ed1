import { breakdownOf } from '../calc/breakdown';
import type { Split } from '../calc/split';
import type { Ledger, Person, Receipt } from '../model/types';
import { verifiedSnapshot } from '../rules/check-ledger';
import { PACK_FORMAT } from './document';

/**
 * The only keys that get into a sent pack, at any depth, in their written order. So the same data
 * gives the same text, and a new field of the model is not sent to anyone until it is listed here.
 */
const SHARED_KEYS = `
  format version settlement people receipts snapshot
  id personId fromId toId title name merchant date description kind label
  currencyCode minorExponent status finalizedAt createdAt updatedAt
  quantity weight amountMinor printedTotalMinor totalMinor inputType value originalMinor
  foreign repayment sourceKind sourceMime sourceSha256 sourcePages reviewState
  splitMode allocation sortOrder followsLineId onlyLines lineIds basisPoints
  payments lines adjustments shares customShares computedShares
  ocrConfidence doubtful page corners x y
  balances transfers calcVersion paidMinor owedMinor netMinor`
  .trim()
  .split(/\s+/);

const withComputedShares = <T>(items: readonly T[], splits: readonly Split[]) =>
  items.map((item, at) => ({
    ...item,
    computedShares: splits[at]?.shares.map(({ personId, amountMinor }) => ({
      personId,
      amountMinor,
    })),
  }));

function packed(receipt: Receipt, people: readonly Person[]) {
  const { lines, adjustments } = breakdownOf(receipt, people);
  return {
    ...receipt,
    lines: withComputedShares(receipt.lines, lines),
    adjustments: withComputedShares(receipt.adjustments, adjustments),
  };
}

/** The JSON pack that is sent to others. Refuses if the receipts do not give the snapshot. */
export function writePack(ledger: Ledger): string {
  const pack = {
    ...PACK_FORMAT,
    ...ledger,
    receipts: ledger.receipts.map((receipt) => packed(receipt, ledger.people)),
    snapshot: ledger.snapshot && verifiedSnapshot(ledger),
  };
  return `${JSON.stringify(pack, SHARED_KEYS, 2)}\n`;
}

/** The pack in a backup. Only this one has the recognized text, which can hold card digits. */
export function writeBackupPack(ledger: Ledger): string {
  const receipts = ledger.receipts.map(({ sourcePath, ...receipt }) => receipt);
  return JSON.stringify({ ...PACK_FORMAT, ...ledger, receipts });
}
