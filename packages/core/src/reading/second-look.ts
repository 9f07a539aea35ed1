import { clash, levelAt, widthOf, type Box } from './layout/box';
import { regionLike } from './layout/region';
import type { Entry, OtherReadings } from './meaning/entry';
import { addsUp } from './meaning/path';
import type { Analysis } from './parse-receipt';
import type { RecognizedLine, Region } from './types';

/** A region to read again, with what was read there at first, if anything. */
export interface Look {
  region: Region;
  first?: RecognizedLine;
}

const MOST_BOXES = 48;
const MOST_CELLS = 12;
/** Rows around the bill that may belong to it, had they been read right. */
const MARGIN = 3;
/** In heights of text: room for a first digit that the box cut off. */
const LEAD = 0.8;

const holdsNumber = ({ line: { text } }: Box) =>
  /[\d$]/.test(text) && (text.length < 12 || /\d[.,:] ?\d{1,3}\D{0,4}$/.test(text));

/** A row's price and, near the total, the words that say what it is. */
function doubtfulBoxes({ row, price, inColumn }: Entry, isNearTotal: boolean): Required<Look>[] {
  const number = row.filter(holdsNumber).pop();
  const amount = number ?? (inColumn && (price || row.length > 1) ? row.at(-1) : undefined);
  return row.flatMap((box, column) => {
    const isDoubtful = box === amount || (isNearTotal && number && box.line.confidence < 0.95);
    const hasRoom = box === amount && box.left - (row[column - 1]?.right ?? box.left) > 2 * LEAD;
    const region =
      isDoubtful && regionLike(box.line, { wider: hasRoom ? LEAD / widthOf(box) : 0, lower: 0 });
    return region ? [{ region, first: box.line }] : [];
  });
}

const priceBox = (entry: Entry | undefined) =>
  entry?.price && entry.inColumn ? entry.row.slice(1).filter(holdsNumber).pop() : undefined;

/** Where a row's price would be, had it been found: a near row's price box, moved to this row. */
function emptyCell(entries: readonly Entry[], at: number): Look[] {
  const { row } = entries[at]!;
  const model = [-1, 1, -2, 2, -3, 3].map((step) => entries[at + step]).find(priceBox);
  const box = priceBox(model);
  if (!box || clash(row, [box])) return [];
  const x = row[0]!.right;
  const lower = levelAt(x, row[0]!) - levelAt(x, model!.row[0]!);
  const level = entries
    .slice(Math.max(0, at - 1), at + 2)
    .flatMap((entry) => entry.row)
    .filter(({ y }) => Math.abs(y - box.y - lower) < 0.5);
  const region =
    !clash(level, [box]) &&
    regionLike(box.line, { wider: LEAD / widthOf(box), lower: lower / box.height });
  return region ? [{ region }] : [];
}

/** What is worth reading again. */
export function looksAt({ entries, steps }: Analysis): Look[] {
  const first = steps.find(({ role }) => role.act !== 'note')?.at ?? 0;
  const last = Math.max(first, ...steps.slice(-2).map(({ at }) => at));
  const rows = [...entries.keys()].filter((at) => at >= first - MARGIN && at <= last + MARGIN);
  const boxes = rows
    .flatMap((at) => doubtfulBoxes(entries[at]!, at > last - 2 * MARGIN))
    .sort((a, b) => a.first.confidence - b.first.confidence);
  const cells = addsUp(steps) ? [] : rows.flatMap((at) => emptyCell(entries, at));
  return [...boxes.slice(0, MOST_BOXES), ...cells.slice(0, MOST_CELLS)];
}

const meritOf = ({ text, confidence }: RecognizedLine) =>
  confidence + Number(/[.,]\d\d/.test(text)) / 2;

/** Keeps the likelier reading of each box, and offers the other to the arithmetic. */
export function mergeLooks(
  lines: readonly RecognizedLine[],
  looks: readonly Look[],
  seen: readonly RecognizedLine[],
): { lines: RecognizedLine[]; others: OtherReadings } {
  const better = new Map<RecognizedLine, RecognizedLine>();
  const others = new Map<RecognizedLine, string>();
  const found: RecognizedLine[] = [];
  looks.forEach(({ region, first }, at) => {
    const { text = '', confidence = 0 } = seen[at] ?? {};
    const second = { ...(first ?? region), text, confidence };
    if (!first && confidence > 0.6 && /\d\d/.test(text)) found.push(second);
    if (!first || !text || text === first.text) return;
    if (meritOf(second) < meritOf(first) - 0.05) {
      others.set(first, text);
    } else {
      better.set(first, second);
      others.set(second, first.text);
    }
  });
  return { lines: [...lines.map((line) => better.get(line) ?? line), ...found], others };
}
