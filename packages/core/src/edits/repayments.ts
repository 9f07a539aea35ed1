import { dayOf } from '../model/dates';
import type { Receipt, Transfer } from '../model/types';
import { checkRepaid } from '../rules/check-receipt';
import type { Edit } from './apply';
import { addReceipt } from './receipts';

/** An ordinary receipt, paid by one person for another, so that the calculation stays one thing. */
export const recordRepayment =
  ({ fromId, toId, amountMinor }: Transfer): Edit =>
  (ledger, context) => {
    checkRepaid(amountMinor);
    return addReceipt({
      id: context.newId(),
      repayment: true,
      merchant: 'Repayment',
      date: dayOf(context.now),
      printedTotalMinor: amountMinor,
      reviewState: 'reviewed',
      payments: [{ id: context.newId(), personId: fromId, amountMinor }],
      lines: [
        {
          id: context.newId(),
          description: 'Repayment',
          quantity: 1,
          amountMinor,
          splitMode: 'equal',
          sortOrder: 0,
          shares: [{ personId: toId }],
        },
      ],
    })(ledger, context);
  };

/** Who gave what to whom, or null for a receipt that is spending. */
export function repaymentOf({ repayment, payments, lines }: Receipt): Transfer | null {
  const [payment, line] = [payments[0], lines[0]];
  const receiver = line?.shares[0];
  return repayment && payment && receiver
    ? { fromId: payment.personId, toId: receiver.personId, amountMinor: line.amountMinor }
    : null;
}
