import { sumOf } from '../../money/sum';
import { banner, cellWidth, continuation, row, withNext, type Block, type Column } from './blocks';
import type { Content } from './markup';
import type { Paper } from './paper';
import type { StyleName } from './styles';

const FIGURE_SPACING = 16;

interface TableColumn {
  title: Content;
  /** A text column's part of the width that is left. Without it, the column holds figures. */
  grow?: number;
  /** For figures under a title that may wrap. Otherwise they take what the widest needs. */
  width?: number;
}

export interface TableRow {
  style: StyleName;
  /** A single cell spans the table, and heads the rows below it. */
  cells: readonly Content[];
}

interface Table {
  columns: readonly TableColumn[];
  rows: readonly TableRow[];
  /** The closing rows, which stay together and with the rows above. */
  totals?: readonly TableRow[];
  /** Names the table on the further pages that it runs to. */
  continued: Content;
}

function fitColumns(paper: Paper, columns: Table['columns'], rows: Table['rows']): Column[] {
  const widest = (title: Content, at: number) =>
    rows.reduce(
      (most, { style, cells }) =>
        cells.length > 1 ? Math.max(most, cellWidth(style, cells[at] ?? '')) : most,
      cellWidth('head', title),
    );
  const fixed = columns.map(({ title, grow, width }, at) =>
    grow ? 0 : (width ?? widest(title, at) + FIGURE_SPACING),
  );
  const unit = (paper.width - sumOf(fixed, (one) => one)) / sumOf(columns, ({ grow = 0 }) => grow);
  return columns.map(({ grow }, at) =>
    grow ? { width: Math.floor(grow * unit) } : { width: fixed[at]!, figure: true },
  );
}

/** WebKit does not repeat a table's head, so each row is a block that knows its own headings. */
export function table(paper: Paper, { columns, rows, totals = [], continued }: Table): Block[] {
  const all = [...rows, ...totals];
  const fitted = fitColumns(paper, columns, all);
  const titles = columns.map(({ title }) => title);
  const head = withNext(row('head', fitted, titles));
  const tableHeadings = [continuation(paper, continued), head];

  const spans = (at: number) => all[at]?.cells.length === 1;
  const opens = (at: number) => at === 0 || spans(at - 1);
  // No row is left alone at either end of its group.
  const staysWithNext = (at: number) =>
    at >= rows.length - 2 || spans(at) || (!spans(at + 1) && (opens(at) || spans(at + 2)));

  let headings = tableHeadings;
  const body = all.map(({ style, cells }, at): Block => {
    const keepWithNext = at < all.length - 1 && staysWithNext(at);
    if (!spans(at)) return { ...row(style, fitted, cells), headings, keepWithNext };
    const group = banner(paper, style, cells[0]!);
    headings = [...tableHeadings, group];
    return { ...group, headings: tableHeadings, keepWithNext };
  });
  return [head, ...body];
}
