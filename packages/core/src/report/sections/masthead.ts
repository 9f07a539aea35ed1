import { formatDay } from '../../model/dates';
import { sumOf } from '../../money/sum';
import { banner, cellWidth, row, type Block } from '../layout/blocks';
import { joined, muted, typed, type Content } from '../layout/markup';
import { ACCENT } from '../layout/styles';
import type { Report } from '../report';

const MARK = {
  html: `<svg width="24" height="24" viewBox="0 0 24 24"><rect width="24" height="24" rx="6" fill="${ACCENT}"/><path d="M6 4.5h12v15l-2-1.5-2 1.5-2-1.5-2 1.5-2-1.5-2 1.5z" fill="#fff"/><path d="M9 8v6M11 8v6M13 8v6M15 8v6M7.8 13l8.4-4" stroke="${ACCENT}" stroke-width=".9" stroke-linecap="round"/></svg>`,
  shown: 'MMM',
};

type Fact = readonly [label: string, value: Content];

/** From the first receipt's day to the last one's. Repayments come later, and do not count. */
export function datesFact({ receipts, locale }: Report): Fact {
  const days = receipts
    .flatMap(({ receipt }) => (receipt.repayment ? [] : (receipt.date ?? [])))
    .sort();
  const ends = new Set([...days.slice(0, 1), ...days.slice(-1)]);
  const period = [...ends].map((day) => formatDay(day, locale)).join(' – ');
  return [ends.size > 1 ? 'Dates' : 'Date', period || '–'];
}

/** The top of page one: what this is, its title, and a strip of its main facts. */
export function masthead({ paper, ledger }: Report, kind: string, facts: readonly Fact[]): Block[] {
  const [labels, values] = [facts.map(([label]) => label), facts.map(([, value]) => value)];
  const needs = facts.map(([label, value]) =>
    Math.max(cellWidth('factLabel', label), cellWidth('fact', value)),
  );
  const spare = Math.floor((paper.width - sumOf(needs, (need) => need)) / facts.length);
  const columns = needs.map((need) => ({ width: need + spare }));
  return [
    banner(paper, 'brand', joined([MARK, 'Tallyslip']), muted(kind)),
    banner(paper, 'title', typed(ledger.settlement.title)),
    row('factLabel', columns, labels),
    row('fact', columns, values),
  ];
}
