import * as core from '@tallyslip/core';
import type { Edit } from '@tallyslip/core';
import fc from 'fast-check';
import { adjustment, amountsOf, customLine, line, weightedLine } from './ledgers';
import { positiveAmounts } from './recipes';
import { sourceOf } from './sources';

/** One of every edit, aimed by `place` at a person, receipt, line and adjustment of the ledger. */
const anyEdit =
  ([choice, place, amount]: [number, number, number]): Edit =>
  (ledger, context) => {
    const idIn = (items: readonly { id: string }[] = [], offset = 0) =>
      items[(place + offset) % items.length]?.id ?? context.newId();
    const receiptId = idIn(ledger.receipts);
    const receipt = ledger.receipts.find(({ id }) => id === receiptId);
    const [one, other] = [idIn(ledger.people), idIn(ledger.people, 1)];
    const [ofLine, ofAdjustment] = [
      { id: idIn(receipt?.lines) },
      { id: idIn(receipt?.adjustments) },
    ];
    const parts = { [one]: amount, [other]: 1 };

    const onReceipt = [
      core.saveLine(line(-amount, [one])),
      core.saveLine(weightedLine(amount, parts, ofLine)),
      core.saveLine(customLine(amount + 1, parts, ofLine)),
      core.removeLine(ofLine.id),
      core.moveLine(ofLine.id, amount % 5),
      core.paintLine(ofLine.id, [one]),
      core.paintLine(ofLine.id, [one, other]),
      core.assignRest([other]),
      core.saveAdjustment(adjustment('tip', amount, { inputType: 'percent', label: ' Cash\n' })),
      ...core.ALLOCATIONS.map((allocation) =>
        core.saveAdjustment(
          adjustment('fee', amount + 1, {
            ...ofAdjustment,
            allocation,
            customShares: amountsOf(parts),
          }),
        ),
      ),
      core.saveAdjustment(
        adjustment('discount', 0, { onlyLines: { lineIds: [ofLine.id], basisPoints: 5000 } }),
      ),
      core.removeAdjustment(ofAdjustment.id),
      core.setPrintedTotal([null, 0, amount, -amount][place % 4] ?? null),
      core.setSolePayer(one),
      core.setPayments(amountsOf(parts)),
      core.setMerchant(`Shop ${place}`),
      core.setDate('2027-01-05'),
      core.markReviewed,
      core.attachSource(sourceOf(receiptId)),
      core.setReceiptCurrency(['CHF', 'JPY', 'KWD', 'USD'][place % 4]!),
      core.convertReceipt(amount),
      core.undoConversion,
      ...(receipt ? core.suggestFixes(receipt, ledger, String).map(({ edit }) => edit) : []),
    ];
    const edits = [
      ...onReceipt.map((change) => core.editReceipt(receiptId, change)),
      core.addReceipt({ id: context.newId() }),
      core.removeReceipt(receiptId),
      core.addPerson(`Guest ${place}`),
      core.renamePerson(one, `Guest ${place}`),
      core.removePerson(one),
      core.joinReceipts(
        one,
        ledger.receipts.map(({ id }) => id),
      ),
      core.recordRepayment({ fromId: one, toId: other, amountMinor: amount }),
      core.changeDetails({ title: `Trip ${place}`, currencyCode: 'EUR' }),
      core.finalize,
      core.reopen(ledger.snapshot?.transfers.slice(place % 3)),
    ];
    return edits[choice % edits.length]!(ledger, context);
  };

/** Edits that fit any ledger. Some of them will be refused. */
export const randomEdits = fc.array(
  fc.tuple(fc.noBias(fc.nat(9999)), fc.nat(59), positiveAmounts).map(anyEdit),
  { maxLength: 30, size: 'max' },
);
