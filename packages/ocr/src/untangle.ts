import { contains, type Box } from './box';
import { detectIn } from './detect';
import type { Sheet } from './sheet';
import { textHeightOf } from './text-boxes';

/** A box this many times as high as the usual text may hold several rows. */
const SUSPECT_HEIGHT = 1.6;
const MOST_SUSPECTS = 10;
const TANGLE_HEIGHT = 24;
const TANGLE_STRETCH = 2;

/**
 * The network takes a tight column of prices for one upright text. It tells the rows apart once
 * they are drawn taller, so each box that is oddly high gets such a look of its own.
 */
export async function untangled(sheet: Sheet, found: readonly Box[]): Promise<readonly Box[]> {
  const textHeight = textHeightOf(found) ?? Infinity;
  const scale = TANGLE_HEIGHT / textHeight;
  const suspects = found
    .filter(({ height }) => height > SUSPECT_HEIGHT * textHeight)
    .sort((a, b) => a.width - b.width)
    .slice(0, MOST_SUSPECTS);

  let boxes = found;
  for (const suspect of suspects) {
    const others = boxes.filter((box) => box !== suspect);
    const area = { ...suspect, width: suspect.width + 2 * textHeight };
    const isNew = (box: Box) =>
      !others.some((other) => !suspects.includes(other) && contains(other, box));
    const rows = (await detectIn(sheet, area, scale, scale * TANGLE_STRETCH)).filter(
      (box) => contains(suspect, box) && isNew(box),
    );
    if (rows.length > 1 && rows.every(({ height }) => height < 0.75 * suspect.height)) {
      boxes = [...others, ...rows];
    }
  }
  return boxes;
}
