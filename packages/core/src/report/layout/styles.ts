import { MARGIN, type Paper } from './paper';

const INK = '#131C18';
const MUTED = '#56635D';
const HAIRLINE = '#DDE3DF';
const TINT = '#EDF4F0';
export const ACCENT = '#0C6650';

/** On each side of a cell. */
export const CELL_PADDING = 5;

interface RowStyle {
  size: number;
  line: number;
  /** The padding above and below. */
  pad: readonly [number, number];
  /** The colour of a one-pixel rule below. */
  rule?: string;
  css?: string;
}

const BOLD = 'font-weight:700';
const QUIET = `color:${MUTED}`;

/** Both the style sheet and each row's height are made from these, so they cannot drift apart. */
const STYLES = {
  brand: { size: 13, line: 24, pad: [0, 8], rule: ACCENT, css: `${BOLD};color:${ACCENT}` },
  title: { size: 24, line: 30, pad: [14, 10], css: BOLD },
  factLabel: { size: 10, line: 13, pad: [9, 0], css: `${QUIET};background:${TINT}` },
  fact: { size: 15, line: 20, pad: [1, 9], css: `background:${TINT}` },
  section: { size: 19, line: 24, pad: [0, 6], rule: ACCENT, css: `${BOLD};color:${ACCENT}` },
  person: { size: 16, line: 22, pad: [8, 8], css: `${BOLD};background:${TINT}` },
  heading: { size: 13, line: 18, pad: [0, 2], css: BOLD },
  prose: { size: 12, line: 17, pad: [3, 3] },
  note: { size: 10, line: 14, pad: [3, 1], css: QUIET },
  head: { size: 10, line: 13, pad: [3, 3], rule: INK, css: `${QUIET};align-items:flex-end` },
  group: { size: 11, line: 15, pad: [8, 2], rule: HAIRLINE },
  large: { size: 15, line: 20, pad: [7, 7], rule: HAIRLINE },
  roomy: { size: 12, line: 16, pad: [5, 5], rule: HAIRLINE },
  entry: { size: 11, line: 15, pad: [2, 2], rule: HAIRLINE },
  dense: { size: 10, line: 12, pad: [1, 1], rule: HAIRLINE },
  subtotal: { size: 11, line: 15, pad: [2, 2], rule: HAIRLINE, css: BOLD },
  total: { size: 11, line: 15, pad: [4, 4], css: `${BOLD};background:${TINT}` },
  footer: { size: 9, line: 12, pad: [0, 0], css: QUIET },
} as const satisfies Record<string, RowStyle>;

export type StyleName = keyof typeof STYLES;

export const styleOf = (name: StyleName): RowStyle => STYLES[name];

function rowRule([name, { size, line, pad, rule, css = '' }]: [string, RowStyle]): string {
  const border = rule ? `border-bottom:1px solid ${rule};` : '';
  return `.${name}{font-size:${size}px;line-height:${line}px;padding:${pad[0]}px 0 ${pad[1]}px;${border}${css}}`;
}

/** Each sheet draws its own margins, because WebKit and Android treat a page's margins differently. */
export const styleSheet = ({ points, width }: Paper): string => `
@page{size:${points.width}pt ${points.height}pt;margin:0}
html{-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{margin:0;color:${INK};font-family:"Helvetica Neue",Roboto,Arial,sans-serif;font-variant-numeric:tabular-nums}
section{width:${width}px;padding:${MARGIN.top}px ${MARGIN.side}px 0}
section+section{page-break-before:always}
div{display:flex;page-break-inside:avoid}
p{flex:none;box-sizing:border-box;margin:0;padding:0 ${CELL_PADDING}px;overflow-wrap:break-word}
p.figure{text-align:right}
hr{margin:0 0 6px;border:0;border-top:1px solid ${HAIRLINE}}
small{font-size:inherit;font-weight:400;color:${MUTED}}
a{color:inherit;text-decoration:none}
i{margin-right:4px;padding:4px;border-radius:50%;font-size:0;line-height:0;vertical-align:middle}
svg{margin-right:8px;vertical-align:top}
img{flex:none;object-fit:cover;outline:1px solid ${HAIRLINE}}
${Object.entries<RowStyle>(STYLES).map(rowRule).join('\n')}`;
