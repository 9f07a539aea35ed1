import escapeHtml from 'escape-html';
import { sumOf } from '../../money/sum';
import { row, type Block } from './blocks';
import { typed, withPageNumbers } from './markup';
import { paginate } from './paginate';
import type { Paper } from './paper';
import { withPicture } from './picture';
import { styleSheet } from './styles';

/** Images included. Android's web view turns the HTML into base64, and drops it past 20 MiB. */
const PART_CHARACTERS = 14_000_000;
/** A print cannot be cancelled and is given up after a while, so none may be very long. */
const PART_PAGES = 400;

const CONTENT_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
const PAGE_LABEL_WIDTH = 130;
const FOOTER_RULE_HEIGHT = 7;
const CLEAR_OF_FOOTER = 12;

/** What every page of a document has in common. */
interface Stationery {
  paper: Paper;
  title: string;
  version: string;
}

/** One PDF to print. Its images are read only now, so that one part is in memory at a time. */
export type PdfPart = (readBase64: (uri: string) => Promise<string>) => Promise<string>;

function footer({ paper, title, version }: Stationery, page = '', part = ''): Block {
  const columns = [
    { width: paper.width - PAGE_LABEL_WIDTH },
    { width: PAGE_LABEL_WIDTH, figure: true },
  ];
  const upper = row('footer', columns, [typed(title), page]);
  const lower = row('footer', columns, [version, part]);
  return {
    html: `<footer><hr>${upper.html}${lower.html}</footer>`,
    height: FOOTER_RULE_HEIGHT + upper.height + lower.height,
  };
}

/** The height that a page has for blocks. */
export const bodyHeight = (stationery: Stationery): number =>
  stationery.paper.height - footer(stationery).height - CLEAR_OF_FOOTER;

interface Page {
  number: number;
  blocks: Block[];
}

function cutIntoParts(pages: readonly Page[]): Page[][] {
  const parts: Page[][] = [];
  let room = 0;
  for (const page of pages) {
    const size = sumOf(page.blocks, ({ html, image }) => html.length + (image?.characters ?? 0));
    if (size > room || parts[parts.length - 1]!.length === PART_PAGES) {
      parts.push([]);
      room = PART_CHARACTERS;
    }
    parts[parts.length - 1]!.push(page);
    room -= size;
  }
  return parts;
}

const htmlDocument = ({ paper, title }: Stationery, body: string) => `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<title>${escapeHtml(title)}</title><style>${styleSheet(paper)}</style></head>
<body>${body}</body></html>`;

/**
 * Phones have no running footers, so the pages are cut here and each carries its own. A page has a
 * least height and hides nothing: text that is wider than foreseen runs on, and is never lost.
 */
export function printedParts(stationery: Stationery, content: readonly Block[]): PdfPart[] {
  const height = bodyHeight(stationery);
  const pages = paginate(content, height).map((blocks, at) => ({ number: at + 1, blocks }));
  const anchors = new Map<string, number>();
  for (const { number, blocks } of pages) {
    for (const { anchor } of blocks) if (anchor) anchors.set(anchor, number);
  }

  return cutIntoParts(pages).map((part, at, parts) => async (readBase64) => {
    const partLabel = parts.length > 1 ? `Part ${at + 1} of ${parts.length}` : '';
    const isInPart = (page: number) => part.some(({ number }) => number === page);
    const pieces: string[] = [];
    for (const { number, blocks } of part) {
      pieces.push(`<section><main style="min-height:${height + CLEAR_OF_FOOTER}px">`);
      for (const { html, image, anchor } of blocks) {
        if (anchor) pieces.push(`<div id="${anchor}"></div>`);
        pieces.push(
          image
            ? withPicture(html, await readBase64(image.uri))
            : withPageNumbers(html, anchors, isInPart),
        );
      }
      const pageLabel = `Page ${number} of ${pages.length}`;
      pieces.push(`</main>${footer(stationery, pageLabel, partLabel).html}</section>`);
    }
    return htmlDocument(stationery, pieces.join('\n'));
  });
}
