import { sumOf } from '../../money/sum';
import type { RecognizedLine } from '../types';
import { median } from './median';
import { isPlaced, upright, type Box } from './upright';

/** The boxes of one printed row, from the left. */
export type Row = readonly Box[];

/** A box is compared with this many on either side, which keeps the time linear. */
const NEIGHBOURS = 14;
/** In heights of text: boxes further off one baseline are in different rows. */
const SAME_ROW = 0.6;

const centreOf = ({ left, right }: Box) => (left + right) / 2;
const widthOf = ({ left, right }: Box) => right - left;

/** Perspective and curl bend the rows. Long boxes show how; a short one's own slope is noise. */
function smoothSlopes(boxes: readonly Box[]): Box[] {
  const sorted = [...boxes].sort((a, b) => a.y - b.y);
  const trust = sorted.map((box) =>
    Math.abs(box.slope) < 0.5 ? Math.min(widthOf(box), 12) ** 3 : 0,
  );
  return sorted.map((box, at) => {
    let [sum, weights] = [0, 1];
    const end = Math.min(sorted.length, at + NEIGHBOURS + 1);
    for (let near = Math.max(0, at - NEIGHBOURS); near < end; near++) {
      const other = sorted[near]!;
      const distance = ((other.y - box.y) / 2) ** 2 + ((centreOf(other) - centreOf(box)) / 8) ** 2;
      const weight = trust[near]! / (1 + distance);
      sum += weight * other.slope;
      weights += weight;
    }
    return { ...box, slope: sum / weights };
  });
}

function overlap(a: Box, b: Box): boolean {
  const shared = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  return shared > Math.min(1.5, widthOf(a) / 2, widthOf(b) / 2);
}

/** The pairs that could share a row, likeliest first. */
function likelyPairs(boxes: readonly Box[], lean: number) {
  const pairs: { a: Box; b: Box; doubt: number }[] = [];
  boxes.forEach((a, at) => {
    for (const b of boxes.slice(at + 1, at + 1 + NEIGHBOURS)) {
      const run = centreOf(b) - centreOf(a);
      const rise = b.y - a.y - ((a.slope + b.slope) / 2 + lean) * run;
      const offset = Math.abs(rise) / ((a.height + b.height) / 2);
      if (offset > SAME_ROW || overlap(a, b)) continue;
      const gap = Math.abs(run) - (widthOf(a) + widthOf(b)) / 2;
      pairs.push({ a, b, doubt: offset + gap / 200 });
    }
  });
  return pairs.sort((p, q) => p.doubt - q.doubt);
}

function joinIntoRows(boxes: readonly Box[], lean: number): Row[] {
  const spine = median(boxes.map(centreOf));
  const levelOf = (box: Box) => box.y - (box.slope + lean) * (centreOf(box) - spine);
  const sorted = [...boxes].sort((a, b) => levelOf(a) - levelOf(b));
  const rowOf = new Map(sorted.map((box) => [box, [box]]));
  for (const { a, b } of likelyPairs(sorted, lean)) {
    const [first, second] = [rowOf.get(a)!, rowOf.get(b)!];
    if (first === second || first.length + second.length > NEIGHBOURS) continue;
    if (first.some((one) => second.some((other) => overlap(one, other)))) continue;
    first.push(...second);
    for (const box of second) rowOf.set(box, first);
  }
  return [...new Set(rowOf.values())]
    .map((row) => ({ row, level: sumOf(row, levelOf) / row.length }))
    .sort((a, b) => a.level - b.level)
    .map(({ row }) => row.sort((a, b) => a.left - b.left));
}

const rowByItself = (line: RecognizedLine): Row => [
  { line, left: 0, right: 0, y: 0, height: 1, slope: 0 },
];

/** Rows in reading order, page after page. `lean` is a slope beyond what the boxes show. */
export function rowsOf(lines: readonly RecognizedLine[], lean = 0): Row[] {
  const pages = new Map<number, RecognizedLine[]>();
  for (const line of lines.filter(({ text }) => text.trim())) {
    const { page = 1 } = line;
    if (!pages.get(page)?.push(line)) pages.set(page, [line]);
  }
  return [...pages]
    .sort(([a], [b]) => a - b)
    .flatMap(([, page]) => {
      const boxes = page.every(isPlaced) && upright(page);
      return boxes ? joinIntoRows(smoothSlopes(boxes), lean) : page.map(rowByItself);
    });
}
