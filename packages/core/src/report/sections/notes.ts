import { banner, gap, heading, row, sectionStart, withNext, type Block } from '../layout/blocks';
import { phrase, strong, typed, type Content } from '../layout/markup';
import { table, type TableRow } from '../layout/table';
import type { Report } from '../report';
import { itemsOf } from './items';
import { namesOf } from './wording';

export const NOTICE =
  'Tallyslip only organizes and calculates: this is arithmetic, not advice. It moves no money and gives no financial, tax, accounting or legal advice. Verify the sources and totals before relying on an export.';

const GUIDE = 'Every figure can be worked out again by hand from these rules.';

const TERM_WIDTH = 140;
/** A longer list of names goes on in another row, so that no row outgrows a page. */
const NAMES_IN_A_ROW = 20;

const inRows = (personIds: readonly string[]) =>
  Array.from({ length: Math.ceil(personIds.length / NAMES_IN_A_ROW) }, (_, at) =>
    personIds.slice(at * NAMES_IN_A_ROW, (at + 1) * NAMES_IN_A_ROW),
  );

/** The rules that this settlement used, each under its name. */
function rules(report: Report): Content[][] {
  const unit = report.amount(1);
  const receipts = report.receipts.map(({ receipt }) => receipt);
  const order = inRows(report.ledger.people.map(({ id }) => id));
  return [
    [
      'Shares',
      `Each line is divided among its people: equally (“1/3 of”), by weights (“2/5 of”) or in set amounts. Shares are rounded down to ${unit}. A negative amount is divided by its size, and each share is then negative.`,
    ],
    [
      'Leftovers',
      `What rounding down leaves over is handed out ${unit} at a time, to those whose shares lost the most by it. Ties go by the order below, so the first person in it collects the most leftovers.`,
    ],
    ...order.map((ids, at) => [at === 0 ? 'Order of people' : '', namesOf(report, ids)]),
    [
      'Tax, tips, fees and discounts',
      'Each is divided equally, in set amounts, or in proportion. “Tax of T on A of B” means T × A ÷ B, where A is the sum of that person’s lines and B of everyone’s. A percentage is taken of the sum of the lines and rounded to the nearest unit, a half to the even one.',
    ],
    receipts.some(({ adjustments }) => adjustments.some(({ onlyLines }) => onlyLines)) && [
      'On some lines only',
      'A charge or discount marked “only on” belongs to the lines that it names. It goes to the people who had those lines, in proportion to their part of them.',
    ],
    receipts.some(({ foreign }) => foreign) && [
      'Other currencies',
      'No exchange rate was looked up. What was really charged is divided among the receipt’s items in proportion: printed amount × total charged ÷ printed total, rounded as shares are.',
    ],
    receipts.some(({ repayment }) => repayment) && [
      'Repayments',
      'Money already handed over counts as paid by the giver and owed by the receiver, so nobody pays it twice. It is left out of the total spent.',
    ],
    [
      'Balances',
      'Owed is the sum of a person’s shares, and paid is the sum of their payments. Their net is paid − owed. All the nets add up to zero.',
    ],
    [
      'The plan',
      'Whoever owes the most pays whoever gets back the most, until one of the two is settled, and so on. You may be asked to pay someone with whom you shared nothing: your total is the same.',
    ],
  ].filter((rule) => rule !== false);
}

function leftovers(report: Report): Block[] {
  const { paper, receipts, amount } = report;
  const name = 'Where each leftover went';
  const rows = receipts.flatMap(({ receipt, number }) =>
    itemsOf(report, receipt).flatMap(({ split }) => {
      const takers = split.shares.filter(({ leftover }) => leftover);
      return inRows(takers.map(({ personId }) => personId)).map((ids): TableRow => ({
        style: 'entry',
        cells: [
          phrase`${strong(number)} ${typed(split.name)}`,
          namesOf(report, ids),
          amount(Math.sign(split.amountMinor)),
          amount(split.amountMinor),
        ],
      }));
    }),
  );
  const columns = [
    { title: 'Item', grow: 2 },
    { title: 'Went to', grow: 3 },
    { title: 'Each' },
    { title: 'Out of' },
  ];
  return [
    ...heading(paper, name),
    ...(rows.length > 0
      ? table(paper, { continued: name, columns, rows })
      : [banner(paper, 'prose', 'Every amount divided exactly, so nothing was left over.')]),
  ];
}

export function calculationNotes(report: Report): Block[] {
  const { paper } = report;
  const columns = [{ width: TERM_WIDTH }, { width: paper.width - TERM_WIDTH }];
  const note = ([term = '', text = '']: Content[]) => row('roomy', columns, [strong(term), text]);
  return [
    ...sectionStart(paper, 'Calculation notes', GUIDE),
    gap(8),
    ...rules(report).map(note).map(withNext),
    note(['Notice', NOTICE]),
    ...leftovers(report),
  ];
}
