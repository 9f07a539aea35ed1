import { totalSpent } from '../../calc/settle';
import { sumOf } from '../../money/sum';
import { banner, heading, withNext, type Block } from '../layout/blocks';
import { joined, muted, strong } from '../layout/markup';
import { together } from '../layout/paginate';
import { table } from '../layout/table';
import type { NumberedReceipt, Report } from '../report';
import { conversionOf, dateOf, namesOf, receiptTitle } from './wording';

const MOST_PAYERS_NAMED = 3;

const REPAYMENTS_NOTE =
  'Money already handed over. In the balances it counts as paid by the giver and owed by the receiver. It is not part of the total spent.';

function list(report: Report, name: string, receipts: readonly NumberedReceipt[], total: string[]) {
  const { paper, ledger, amount } = report;
  const rows = receipts.map(({ receipt, number }) => {
    const payers = receipt.payments.map(({ personId }) => personId);
    const cells = [
      strong(number),
      dateOf(report, receipt),
      joined([receiptTitle(report, receipt), muted(conversionOf(report, receipt))], ' · '),
      payers.length > MOST_PAYERS_NAMED ? `${payers.length} people` : namesOf(report, payers),
      amount(receipt.printedTotalMinor ?? 0),
    ];
    return { style: 'entry' as const, cells };
  });
  return table(paper, {
    continued: name,
    columns: [
      { title: 'No.', grow: 1 },
      { title: 'Date', grow: 2 },
      { title: 'For', grow: 6 },
      { title: 'Paid by', grow: 3 },
      { title: ledger.settlement.currencyCode },
    ],
    rows,
    totals: [{ style: 'total', cells: ['', '', '', ...total] }],
  });
}

/** Every receipt under its number: the spending, and apart from it the repayments. */
export function receiptLists(report: Report): Block[] {
  const { paper, ledger, receipts, amount } = report;
  const spending = receipts.filter(({ receipt }) => !receipt.repayment);
  const repayments = receipts.filter(({ receipt }) => receipt.repayment);
  const repaid = sumOf(repayments, ({ receipt }) => receipt.printedTotalMinor ?? 0);
  const spendingList = [
    ...heading(paper, 'Receipts'),
    ...list(report, 'Receipts', spending, ['Total spent', amount(totalSpent(ledger))]),
  ];
  if (repayments.length === 0) return together(spendingList);
  return [
    ...together(spendingList),
    ...together([
      ...heading(paper, 'Repayments'),
      withNext(banner(paper, 'note', REPAYMENTS_NOTE)),
      ...list(report, 'Repayments', repayments, ['Total repaid', amount(repaid)]),
    ]),
  ];
}
