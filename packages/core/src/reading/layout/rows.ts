import { sumOf } from '../../money/sum';
import type { RecognizedLine } from '../types';
import { centreOf, clash, drop, fromTheLeft, levelAt, NEIGHBOURS, type Box, type Row } from './box';
import { median } from './median';
import { pairUp, type Run } from './pairing';
import { smoothSlopes } from './slopes';
import { isPlaced, upright } from './upright';

/** In heights of text: boxes further off one baseline are in different rows. */
const SAME_ROW = 0.6;

/** The pairs that could share a row, likeliest first. */
function likelyPairs(boxes: readonly Box[]) {
  const pairs: { a: Box; b: Box; doubt: number }[] = [];
  boxes.forEach((a, at) => {
    for (const b of boxes.slice(at + 1, at + 1 + NEIGHBOURS / 2)) {
      const offset = Math.abs(drop(a, b));
      const gap = Math.max(a.left - b.right, b.left - a.right);
      const doubt = offset + Math.min(0.25, Math.max(0, gap) / 40);
      if (doubt < SAME_ROW) pairs.push({ a, b, doubt });
    }
  });
  return pairs.sort((p, q) => p.doubt - q.doubt);
}

const fromTheTop = (runs: Run[]) => runs.sort((a, b) => a.level - b.level);

function runsOf(boxes: readonly Box[], spine: number): Run[] {
  const levelOf = (box: Box) => levelAt(spine, box);
  const runOf = new Map(boxes.map((box) => [box, [box]]));
  for (const { a, b } of likelyPairs([...boxes].sort((p, q) => levelOf(p) - levelOf(q)))) {
    const [first, second] = [runOf.get(a)!, runOf.get(b)!];
    if (first === second || first.length + second.length > NEIGHBOURS || clash(first, second))
      continue;
    first.push(...second);
    for (const box of second) runOf.set(box, first);
  }
  return fromTheTop(
    [...new Set(runOf.values())].map((run) => ({
      boxes: fromTheLeft(run),
      level: sumOf(run, levelOf) / run.length,
    })),
  );
}

/** Numbers, with at most a currency or a tax letter. */
const FIGURES = /^[^\d]{0,2}$|^[^\d]{0,4}\d[\d\s.,:$xXoO@*-]*[^\d]{0,3}$/;
/** It belongs to the column too, or it could take the first price's place beside its name. */
const COLUMN_HEADING = /^(price|preis|prix|precio|prezzo|preço|prijs|harga)\b\D*$/i;
/** Figures nearer the margin than this are quantities and article numbers. */
const INDENT = 5;

function joinIntoRows(boxes: readonly Box[], slack: number): Row[] {
  const spine = median(boxes.map(centreOf));
  const inColumn = boxes.map(({ line, left }, at) => {
    const near = boxes.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS);
    return (
      line.text.length < 30 &&
      (FIGURES.test(line.text) || COLUMN_HEADING.test(line.text)) &&
      near.some((box) => box.left < left - INDENT)
    );
  });
  const names = runsOf(
    boxes.filter((_, at) => !inColumn[at]),
    spine,
  );
  const column = runsOf(
    boxes.filter((_, at) => inColumn[at]),
    spine,
  );
  const pairs = pairUp(names, column, slack);
  const paired = new Set(pairs.values());
  return fromTheTop([...names, ...column.filter((run) => !paired.has(run))]).map((run) =>
    fromTheLeft([...run.boxes, ...(pairs.get(run)?.boxes ?? [])]),
  );
}

const rowByItself = (line: RecognizedLine): Row => [
  { line, left: 0, right: 0, y: 0, height: 1, slope: 0 },
];

/** Rows in reading order, page after page. A price may sit `slack` rows off its name. */
export function rowsOf(lines: readonly RecognizedLine[], slack: number): Row[] {
  const pages = new Map<number, RecognizedLine[]>();
  for (const line of lines.filter(({ text }) => text.trim())) {
    const { page = 1 } = line;
    if (!pages.get(page)?.push(line)) pages.set(page, [line]);
  }
  return [...pages]
    .sort(([a], [b]) => a - b)
    .flatMap(([, page]) => {
      const boxes = page.every(isPlaced) && upright(page);
      return boxes ? joinIntoRows(smoothSlopes(boxes), slack) : page.map(rowByItself);
    });
}
