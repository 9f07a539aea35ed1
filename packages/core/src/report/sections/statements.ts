import { shareReason } from '../../calc/reasons';
import { statementOf, type StatementEntry } from '../../calc/statement';
import type { Balance, Person, Receipt, Transfer } from '../../model/types';
import { formatMoney } from '../../money/format';
import {
  banner,
  continuation,
  gap,
  PAGE_BREAK,
  sectionStart,
  withNext,
  type Block,
} from '../layout/blocks';
import { joined, muted, phrase, strong } from '../layout/markup';
import { together } from '../layout/paginate';
import type { StyleName } from '../layout/styles';
import { table, type TableRow } from '../layout/table';
import type { Report } from '../report';
import { itemsOf, type Item } from './items';
import { datesFact, masthead } from './masthead';
import { netInWords, personTag, receiptHeading } from './wording';

export const statementAnchor = (personIndex: number): string => `statement-${personIndex + 1}`;

export function transferLine(report: Report, style: StyleName, transfer: Transfer): Block {
  const { paper, person, money } = report;
  const [from, to] = [personTag(person(transfer.fromId)), personTag(person(transfer.toId))];
  const sentence = phrase`${strong(from)} ${muted('pays')} ${to}`;
  return banner(paper, style, sentence, strong(money(transfer.amountMinor)));
}

/** Each receipt's items by id. They are the same on everyone's statement, so they are made once. */
type Items = ReadonlyMap<Receipt, ReadonlyMap<string, Item>>;

const allItems = (report: Report): Items =>
  new Map(
    report.receipts.map(({ receipt }) => [
      receipt,
      new Map(itemsOf(report, receipt).map((item) => [item.split.id, item])),
    ]),
  );

function entryRows(report: Report, entry: StatementEntry, items: Items): TableRow[] {
  const { locale, amount } = report;
  const { receipt, number, owedMinor, paidMinor } = entry;
  const { repayment, foreign, printedTotalMinor } = receipt;

  const rows = entry.items.map(({ split: { id }, share: { personId, amountMinor } }) => {
    if (repayment) return ['Repayment received', muted('counts as owed'), amount(amountMinor)];
    const { split, label, originalMinor } = items.get(receipt)!.get(id)!;
    const share = split.shares.find((one) => one.personId === personId)!;
    const original = foreign ? muted(`(${formatMoney(originalMinor, foreign, locale)})`) : '';
    const reason = muted(shareReason(split, share, amount));
    return [joined([label, original], ' '), reason, amount(amountMinor)];
  });
  if (rows.length > 1 && items.size > 1)
    rows.push([strong(`Share of ${number}`), '', strong(amount(owedMinor))]);
  if (paidMinor !== 0) {
    const part = `${paidMinor === printedTotalMinor ? 'all' : 'part'} of ${amount(printedTotalMinor ?? 0)}`;
    const [what, how] = repayment
      ? ['Repayment made', 'counts as paid']
      : [paidMinor > 0 ? 'Payment' : 'Money got back', part];
    rows.push([what, muted(how), '', amount(paidMinor)]);
  }
  return [
    { style: 'group', cells: [receiptHeading(report, entry)] },
    ...rows.map((cells) => ({ style: 'entry' as const, cells })),
  ];
}

function statement(report: Report, balance: Balance, items: Items): Block[] {
  const { paper, ledger, snapshot, amount, money } = report;
  const { personId, paidMinor, owedMinor, netMinor } = balance;
  const name = personTag(report.person(personId));
  const anchor = statementAnchor(snapshot.balances.indexOf(balance));
  const transfers = snapshot.transfers
    .filter(({ fromId, toId }) => fromId === personId || toId === personId)
    .map((transfer) => transferLine(report, report.reader ? 'large' : 'roomy', transfer));
  const rows = statementOf(ledger, personId).flatMap((entry) => entryRows(report, entry, items));
  const net = `Paid ${amount(paidMinor)} − owed ${amount(owedMinor)} = net`;

  const body = [
    ...together([...transfers, gap(6)]),
    ...table(paper, {
      continued: name,
      columns: [
        { title: 'Item', grow: 4 },
        { title: 'How it was worked out', grow: 5 },
        { title: 'Owed' },
        { title: 'Paid' },
      ],
      rows: rows.length > 0 ? rows : [{ style: 'entry', cells: [muted('Not on any receipt.')] }],
      totals: [
        { style: 'total', cells: ['Total', '', amount(owedMinor), amount(paidMinor)] },
        { style: 'prose', cells: [phrase`${net} ${strong(money(netMinor))}`] },
      ],
    }),
  ];
  const headings = [continuation(paper, name)];
  return together([
    gap(20),
    { ...withNext(banner(paper, 'person', name, netInWords(netMinor, money))), anchor },
    ...body.map((block) => ({ headings, ...block })),
  ]);
}

export function statements(report: Report): Block[] {
  const { paper, ledger, snapshot } = report;
  const items = allItems(report);
  const guide = `One for each person, in ${ledger.settlement.currencyCode}. A share is rounded down, and “leftover” marks who took a unit that remained.`;
  return [
    PAGE_BREAK,
    ...sectionStart(paper, 'Statements', guide),
    ...snapshot.balances.flatMap((balance) => statement(report, balance, items)),
  ];
}

/** The opening of one person's own PDF, which shows nobody else's balance. */
export function ownStatement(report: Report, reader: Person): Block[] {
  const { snapshot, money } = report;
  const balance = snapshot.balances.find(({ personId }) => personId === reader.id)!;
  return [
    ...masthead(report, 'Personal statement', [
      ['Paid', money(balance.paidMinor)],
      ['Owed', money(balance.owedMinor)],
      datesFact(report),
    ]),
    ...statement(report, balance, allItems(report)),
  ];
}
