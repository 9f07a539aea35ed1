import { sumOf } from '../../money/sum';
import { muted, toMarkup, type Content } from './markup';
import { linesOf, widthOf } from './measure';
import type { Paper } from './paper';
import { CELL_PADDING, styleOf, type StyleName } from './styles';

/** A strip across the page that is never cut. */
export interface Block {
  html: string;
  /** The most that it can take. */
  height: number;
  startsPage?: boolean;
  keepWithNext?: boolean;
  /** Empty space, which is left out at the top of a page. */
  isGap?: boolean;
  /** The headings to repeat above it, if it comes first on a page. */
  headings?: readonly Block[];
  anchor?: string;
  /** The JPEG that its `img` elements show, and how many characters that adds to the HTML. */
  image?: { uri: string; characters: number };
}

export const heightOf = (blocks: readonly Block[]): number => sumOf(blocks, ({ height }) => height);

export interface Column {
  width: number;
  /** Right-aligned. */
  figure?: boolean;
}

export function row(
  style: StyleName,
  columns: readonly Column[],
  cells: readonly Content[],
): Block {
  const { size, line, pad, rule } = styleOf(style);
  let lines = 1;
  const html = columns.map(({ width, figure }, at) => {
    const { html, shown } = toMarkup(cells[at] ?? '');
    lines = Math.max(lines, linesOf(shown, size, width - 2 * CELL_PADDING));
    return `<p${figure ? ' class="figure"' : ''} style="width:${width}px">${html}</p>`;
  });
  return {
    html: `<div class="${style}">${html.join('')}</div>`,
    height: pad[0] + lines * line + pad[1] + (rule ? 1 : 0),
  };
}

/** The width of a cell that holds this on one line. */
export const cellWidth = (style: StyleName, content: Content): number =>
  Math.ceil(widthOf(toMarkup(content).shown, styleOf(style).size)) + 2 * CELL_PADDING;

/** Text across the page, with a figure at its right if one is given. */
export function banner(paper: Paper, style: StyleName, text: Content, figure?: Content): Block {
  if (!figure) return row(style, [{ width: paper.width }], [text]);
  const width = cellWidth(style, figure);
  return row(style, [{ width: paper.width - width }, { width, figure: true }], [text, figure]);
}

export const withNext = (block: Block): Block => ({ ...block, keepWithNext: true });

export const gap = (height: number): Block =>
  withNext({ html: `<div style="height:${height}px"></div>`, height, isGap: true });

export const PAGE_BREAK: Block = { ...gap(0), startsPage: true };

export const heading = (paper: Paper, text: Content, figure?: Content): Block[] => [
  gap(18),
  withNext(banner(paper, 'heading', text, figure)),
];

export const continuation = (paper: Paper, name: Content): Block =>
  banner(paper, 'heading', name, muted('continued'));

/** A section's name, and a line on how to read it. */
export const sectionStart = (paper: Paper, name: string, guide: Content): Block[] => [
  gap(32),
  withNext(banner(paper, 'section', name)),
  withNext(banner(paper, 'note', guide)),
];
