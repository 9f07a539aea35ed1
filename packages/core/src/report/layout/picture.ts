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

/** The part of the upright picture from `top` down, with `below` more of it under that part. */
function column({ width, height }: Size, top: number, below: number, turns: number): string {
  const position = [`0 ${-top}px`, `${-top}px 0`, `0 ${-below}px`, `${-below}px 0`][turns];
  const [across, down] = turns % 2 === 0 ? [width, height] : [height, width];
  // Turning leaves the layout alone, so margins give the image the room that it then covers.
  const turned = `;transform:rotate(${turns * 90}deg);margin:${(height - down) / 2}px ${(width - across) / 2}px`;
  return `<img width="${across}" height="${down}" style="object-position:${position}${turns ? turned : ''}">`;
}

/**
 * One block for each page that the picture takes, after so many clockwise quarter turns.
 * A long one is cut into columns, not shrunk.
 */
export function pictureBlocks(picture: Picture, area: Size, turns = 0): Block[] {
  const upright = turns % 2 === 0 ? picture : { width: picture.height, height: picture.width };
  const width = printedWidth(upright, area);
  const length = Math.max(1, Math.floor((width * upright.height) / upright.width));
  const count = Math.max(1, Math.ceil((length - OVERLAP) / (area.height - OVERLAP)));
  const step = Math.ceil((length - OVERLAP) / count);
  const height = step + OVERLAP;
  const columns = Array.from({ length: count }, (_, at) =>
    column({ width, height }, at * step, length - height - at * step, turns),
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
