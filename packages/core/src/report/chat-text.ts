import { totalSpent } from '../calc/settle';
import { repaymentOf } from '../edits/repayments';
import { transferRoute } from '../model/labels';
import type { Transfer } from '../model/types';
import { ALL_SETTLED, transfersByPayer, versionLine, type Report } from './report';

/** The plan as a short message for a group chat. */
export function planText(report: Report): string {
  const { ledger, money } = report;
  const line = (transfer: Transfer) =>
    `${transferRoute(ledger.people, transfer)} ${money(transfer.amountMinor)}`;
  const plan = transfersByPayer(report).map(line);
  const repaid = ledger.receipts.flatMap((receipt) => repaymentOf(receipt) ?? []).map(line);
  const paragraphs = [
    [ledger.settlement.title, `Total spent: ${money(totalSpent(ledger))}`],
    plan.length > 0 ? ['Who pays whom:', ...plan] : [ALL_SETTLED],
    ...(repaid.length > 0 ? [['Repayments already counted:', ...repaid]] : []),
    [versionLine(report)],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
