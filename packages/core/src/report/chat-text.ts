import { totalSpent } from '../calc/settle';
import { repaymentOf } from '../edits/repayments';
import type { Transfer } from '../model/types';
import { ALL_SETTLED, transfersByPayer, versionLine, type Report } from './report';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Two Arabic or Hebrew names would swap places, and the arrow would point at the payer. */
const inPlace = (name: string) =>
  RIGHT_TO_LEFT.test(name) ? LEFT_TO_RIGHT_MARK + name + LEFT_TO_RIGHT_MARK : name;

/** The plan as a short message for a group chat. */
export function planText(report: Report): string {
  const { ledger, person, money } = report;
  const line = ({ fromId, toId, amountMinor }: Transfer) =>
    `${inPlace(person(fromId).name)} → ${inPlace(person(toId).name)} ${money(amountMinor)}`;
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
