import { totalSpent } from '../../calc/settle';
import type { Balance } from '../../model/types';
import { sumOf } from '../../money/sum';
import { banner, heading, heightOf, type Block } from '../layout/blocks';
import { muted, pageOf, phrase, strong } from '../layout/markup';
import type { StyleName } from '../layout/styles';
import { table } from '../layout/table';
import { ALL_SETTLED, transfersByPayer, type Report } from '../report';
import { datesFact, masthead } from './masthead';
import { statementAnchor, transferLine } from './statements';
import { netInWords, personTag } from './wording';

/** The styles of the plan and of the balances, from a dinner's to a large group's. */
const DENSITIES = [
  ['large', 'roomy'],
  ['roomy', 'entry'],
  ['entry', 'dense'],
  ['dense', 'dense'],
] as const;

function plan(report: Report, style: StyleName): Block[] {
  const lines = transfersByPayer(report).map((transfer) => transferLine(report, style, transfer));
  return [
    ...heading(report.paper, 'Who pays whom'),
    ...(lines.length > 0 ? lines : [banner(report.paper, style, ALL_SETTLED)]),
  ];
}

function balances(report: Report, style: StyleName, withStatements: boolean): Block[] {
  const { paper, snapshot, person, amount } = report;
  const total = (figure: Exclude<keyof Balance, 'personId'>) =>
    amount(sumOf(snapshot.balances, (balance) => balance[figure]));
  return [
    ...heading(paper, 'Balances'),
    ...table(paper, {
      continued: 'Balances',
      columns: [
        { title: 'Person', grow: 1 },
        { title: 'Paid' },
        { title: 'Owed' },
        { title: 'Net: paid − owed' },
        ...(withStatements ? [{ title: 'Statement' }] : []),
      ],
      rows: snapshot.balances.map(({ personId, paidMinor, owedMinor, netMinor }, at) => ({
        style,
        cells: [
          personTag(person(personId)),
          amount(paidMinor),
          amount(owedMinor),
          strong(netInWords(netMinor, amount)),
          muted(phrase`page ${pageOf(statementAnchor(at))}`),
        ],
      })),
      totals: [
        {
          style: 'total',
          cells: ['Total', total('paidMinor'), total('owedMinor'), total('netMinor')],
        },
      ],
    }),
  ];
}

/** Page one, set as large as lets the whole plan and every balance stand on it. */
export function summary(report: Report, pageHeight: number, withStatements: boolean): Block[] {
  const { ledger, money } = report;
  const top = masthead(report, 'Settlement', [
    ['Total spent', strong(money(totalSpent(ledger)))],
    datesFact(report),
    ['People', String(ledger.people.length)],
    ['Receipts', String(ledger.receipts.filter(({ repayment }) => !repayment).length)],
  ]);
  const layouts = DENSITIES.map(([planStyle, balanceStyle]) => [
    ...top,
    ...plan(report, planStyle),
    ...balances(report, balanceStyle, withStatements),
  ]);
  return layouts.reduce((chosen, denser) => (heightOf(chosen) <= pageHeight ? chosen : denser));
}
