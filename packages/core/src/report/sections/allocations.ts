import { breakdownOf } from '../../calc/breakdown';
import { totalsByPerson } from '../../calc/split';
import type { Minor, Person, Receipt } from '../../model/types';
import { formatAmount } from '../../money/format';
import { sumOf } from '../../money/sum';
import { cellWidth, heading, sectionStart, type Block } from '../layout/blocks';
import { muted, strong, type Content } from '../layout/markup';
import { together } from '../layout/paginate';
import type { StyleName } from '../layout/styles';
import { table, type TableRow } from '../layout/table';
import type { NumberedReceipt, Report } from '../report';
import { itemsOf } from './items';
import { personTag, receiptHeading } from './wording';

const LEAST_ITEM_WIDTH = 130;
const LEAST_FIGURE_WIDTH = 48;
const MOST_NAME_WIDTH = 92;
const MOST_EXTRA_WIDTH = 28;

/** An amount, and each person's part of it. */
interface Spread {
  style: StyleName;
  label: Content;
  wholeMinor: Minor;
  originalMinor?: Minor | undefined;
  parts: ReadonlyMap<string, Minor>;
}

function spreadsOf(report: Report, receipt: Receipt): { items: Spread[]; totals: Spread[] } {
  const breakdown = breakdownOf(receipt, report.ledger.people);
  const { lines, subtotalMinor, computedTotalMinor: wholeMinor, owed, paid } = breakdown;
  const items = itemsOf(report, receipt).map(({ split, ...item }): Spread => ({
    ...item,
    style: 'entry',
    wholeMinor: split.amountMinor,
    parts: totalsByPerson([split]),
  }));
  if (lines.length > 1 && items.length > lines.length) {
    const parts = totalsByPerson(lines);
    items.splice(lines.length, 0, {
      style: 'subtotal',
      label: 'Subtotal',
      wholeMinor: subtotalMinor,
      parts,
    });
  }
  const originalMinor = receipt.foreign?.totalMinor;
  return {
    items,
    totals: [
      { style: 'total', label: 'Total owed', wholeMinor, originalMinor, parts: owed },
      { style: 'entry', label: 'Paid', wholeMinor, parts: paid },
    ],
  };
}

/** Everyone's column side by side, or else in as few tables as fit, of nearly equal size. */
function personColumns(people: readonly Person[], figureWidth: number, room: number) {
  const columns = people.map((person) => {
    const title = personTag(person);
    const longestWord = Math.max(...title.shown.split(' ').map((word) => cellWidth('head', word)));
    return { person, title, width: Math.max(figureWidth, Math.min(longestWord, MOST_NAME_WIDTH)) };
  });
  const spare = room - sumOf(columns, ({ width }) => width);
  if (spare >= 0) {
    const extra = Math.min(MOST_EXTRA_WIDTH, Math.floor(spare / (people.length + 1)));
    return [columns.map((column) => ({ ...column, width: column.width + extra }))];
  }
  const widest = Math.max(...columns.map(({ width }) => width));
  const count = Math.ceil(people.length / Math.max(1, Math.floor((room - figureWidth) / widest)));
  const start = (at: number) => Math.ceil((at * people.length) / count);
  return Array.from({ length: count }, (_, at) => columns.slice(start(at), start(at + 1)));
}

function receiptTables(report: Report, numbered: NumberedReceipt): Block[] {
  const { paper, ledger, locale, amount } = report;
  const { foreign } = numbered.receipt;
  const { items, totals } = spreadsOf(report, numbered.receipt);
  const people = ledger.people.filter(({ id }) => totals.some(({ parts }) => parts.has(id)));
  const currencies = [...(foreign ? [foreign] : []), ledger.settlement];
  const wholes = ({ originalMinor, wholeMinor }: Spread) => {
    if (!foreign) return [amount(wholeMinor)];
    const original =
      originalMinor === undefined ? '' : formatAmount(originalMinor, foreign, locale);
    return [original, amount(wholeMinor)];
  };

  // No cell of a row, not even a sum of some of its parts, is longer than their sizes together.
  const figureWidth = [...items, ...totals]
    .flatMap((spread) => [...wholes(spread), amount(-sumOf([...spread.parts.values()], Math.abs))])
    .reduce((most, figure) => Math.max(most, cellWidth('total', figure)), LEAST_FIGURE_WIDTH);
  const room = paper.width - LEAST_ITEM_WIDTH - currencies.length * figureWidth;
  const groups = personColumns(people, figureWidth, room);
  const isCut = groups.length > 1;
  const title = receiptHeading(report, numbered);

  return groups.flatMap((group, at) => {
    const others = people.filter((person) => !group.some((one) => one.person === person));
    const holders = [...group.map(({ person }) => [person]), ...(isCut ? [others] : [])];
    const toRow = (spread: Spread): TableRow => {
      const shares = holders.map((some) => {
        const held = some.flatMap(({ id }) => spread.parts.get(id) ?? []);
        return held.length > 0 ? amount(sumOf(held, (part) => part)) : muted('·');
      });
      return {
        style: spread.style,
        cells: [spread.label, ...wholes(spread).map(strong), ...shares],
      };
    };
    return together([
      ...heading(paper, title, isCut ? muted(`table ${at + 1} of ${groups.length}`) : ''),
      ...table(paper, {
        continued: title,
        columns: [
          { title: 'Item', grow: 1 },
          ...currencies.map(({ currencyCode }) => ({ title: currencyCode, width: figureWidth })),
          ...group,
          ...(isCut ? [{ title: 'Others', width: figureWidth }] : []),
        ],
        rows: items.map(toRow),
        totals: totals.map(toRow),
      }),
    ]);
  });
}

const GUIDE =
  'Across, the shares add up to the amount in bold. Down, each column adds up to its total. Where a receipt has too many people for one table, “Others” is the sum of those in its other tables.';

export const allocationTables = (report: Report): Block[] => [
  ...sectionStart(report.paper, 'Allocation tables', GUIDE),
  ...report.receipts.flatMap((receipt) => receiptTables(report, receipt)),
];
