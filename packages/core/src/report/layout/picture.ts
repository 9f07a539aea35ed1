import type { Block } from './blocks';

interface Size {
  width: number;
  height: number;
}

/** A JPEG, in pixels. */
export interface Picture extends Size {
  uri: string;
  bytes: number;
}

const GUTTER = 14;
/** Each column repeats the end of the one before, so that a line on the cut is whole in one of them. */
const OVERLAP = 28;
/** Three columns are each about as wide as a narrow till roll. */
const MOST_COLUMNS = 3;
/** A cut must enlarge the picture by this much to be worth it. */
const WORTH_A_CUT = 1.2;
const MOST_ENLARGEMENT = 2;

/** As wide as one page allows, and never narrower than a till roll: more pages are used instead. */
function printedWidth(picture: Size, area: Size): number {
  const columnWidth = (columns: number) => (area.width - GUTTER * (columns - 1)) / columns;
  let best = 0;
  for (let columns = 1; columns <= MOST_COLUMNS; columns++) {
    const length = columns * (area.height - OVERLAP) + OVERLAP;
    const width = Math.min(columnWidth(columns), (length * picture.width) / picture.height);
    if (width > best * WORTH_A_CUT) best = width;
  }
  const legible = Math.max(best, columnWidth(MOST_COLUMNS));
  return Math.floor(Math.min(legible, picture.width * MOST_ENLARGEMENT));
}

/** One block for each page that the picture takes. A long one is cut into columns, not shrunk. */
export function pictureBlocks(picture: Picture, area: Size): Block[] {
  const width = printedWidth(picture, area);
  const length = Math.max(1, Math.floor((width * picture.height) / picture.width));
  const count = Math.max(1, Math.ceil((length - OVERLAP) / (area.height - OVERLAP)));
  const step = Math.ceil((length - OVERLAP) / count);
  const height = step + OVERLAP;
  const columns = Array.from(
    { length: count },
    (_, at) =>
      `<img width="${width}" height="${height}" style="object-position:0 ${-at * step}px">`,
  );

  const perPage = Math.floor((area.width + GUTTER) / (width + GUTTER));
  return Array.from({ length: Math.ceil(count / perPage) }, (_, page) => {
    const shown = columns.slice(page * perPage, (page + 1) * perPage);
    return {
      html: `<div style="justify-content:center;gap:${GUTTER}px">${shown.join('')}</div>`,
      height,
      image: { uri: picture.uri, characters: shown.length * Math.ceil(picture.bytes / 3) * 4 },
    };
  });
}

export const withPicture = (html: string, base64: string): string =>
  html.split('<img ').join(`<img alt="" src="data:image/jpeg;base64,${base64}" `);
