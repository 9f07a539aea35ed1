import { boxAround, contains, cornersOf, type Box } from './box';
import { detectIn } from './detect';
import type { Sheet } from './sheet';
import { textHeightOf } from './text-boxes';

/** A box this many times as high as the usual text may hold several rows. */
const SUSPECT_HEIGHT = 1.45;
const MOST_LOOKS = 16;
/** A look at a suspect scales the text to this height, and then stretches it downwards. */
const LOOK_HEIGHT = 28;
const LOOK_STRETCH = 2;
/** In box heights. The margins of neighbouring words overlap by less. */
const LEAST_OVERLAP = 0.4;

/** One box for both, if they overlap on a row as the pieces of a broken text do. */
function joined(long: Box, short: Box): Box | undefined {
  const reach = (long.width + short.width) / 2 - LEAST_OVERLAP * short.height;
  if (Math.abs(long.x - short.x) > reach || Math.abs(long.y - short.y) > reach) return undefined;
  if (!contains({ ...long, width: 2 * reach }, short)) return undefined;
  const both = boxAround([...cornersOf(long), ...cornersOf(short)], long.angle);
  return both.height < 1.3 * Math.max(long.height, short.height) ? both : undefined;
}

function mended(boxes: readonly Box[]): Box[] {
  const whole: Box[] = [];
  for (const box of [...boxes].sort((a, b) => b.width - a.width)) {
    const at = whole.findIndex((long) => joined(long, box));
    if (at < 0) whole.push(box);
    else whole[at] = joined(whole[at]!, box)!;
  }
  return whole;
}

/**
 * The network takes a tight column of prices for one upright text. It tells the rows apart once
 * they are drawn taller, so each box that is oddly high gets such a look of its own.
 */
export async function untangled(sheet: Sheet, found: readonly Box[]): Promise<Box[]> {
  const textHeight = textHeightOf(found) ?? Infinity;
  const scale = LOOK_HEIGHT / textHeight;
  const [rows, suspects, large]: [Box[], Box[], Box[]] = [[], [], []];
  const file = (box: Box) => (box.height > SUSPECT_HEIGHT * textHeight ? suspects : rows).push(box);
  [...found].sort((a, b) => a.width - b.width).forEach(file);

  for (let looks = 0; looks < MOST_LOOKS && suspects.length > 0; looks++) {
    const suspect = suspects.shift()!;
    const area = { ...suspect, width: suspect.width + 2 * textHeight };
    const seen = await detectIn(sheet, area, scale, scale * LOOK_STRETCH);
    const parts = seen.filter((box) => contains(suspect, box));
    const isSeveralRows =
      parts.length > 1 && parts.every(({ height }) => height < 0.8 * suspect.height);
    if (isSeveralRows) parts.forEach(file);
    else large.push(suspect);
  }
  return [...mended(rows), ...suspects, ...large];
}
