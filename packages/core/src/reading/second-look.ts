import type { Corners } from '../model/types';
import { clash, levelAt } from './layout/box';
import { across, down, isPlaced } from './layout/upright';
import { addsUp } from './meaning/path';
import type { Entry } from './meaning/entry';
import type { Analysis } from './parse-receipt';
import type { RecognizedLine, Region } from './types';

const MOST_BOXES = 48;
const MOST_CELLS = 12;
/** Rows around the bill that may belong to it, had they been read right. */
const MARGIN = 3;

const priceBox = (entry: Entry | undefined) =>
  entry?.price && entry.inColumn
    ? entry.row.filter(({ line }, column) => column > 0 && /\d\d/.test(line.text)).pop()
    : undefined;

/** Where a row's price would be, had it been found: a near row's price box, moved to this row. */
function emptyCell(entries: readonly Entry[], at: number): Region[] {
  const { row } = entries[at]!;
  const model = [-1, 1, -2, 2, -3, 3].map((step) => entries[at + step]).find(priceBox);
  const box = priceBox(model);
  if (!box || !isPlaced(box.line) || clash(row, [box])) return [];
  const { page = 1, corners } = box.line;
  const x = row[0]!.right;
  const rowsDown = (levelAt(x, row[0]!) - levelAt(x, model!.row[0]!)) / box.height;
  const y = box.y + rowsDown * box.height;
  const around = entries.slice(Math.max(0, at - 1), at + 2).flatMap((entry) => entry.row);
  if (
    clash(
      around.filter((other) => Math.abs(other.y - y) < 0.5),
      [box],
    )
  )
    return [];
  const [u, v] = [across(corners), down(corners)];
  const moved = corners.map((point, corner) => {
    const wider = corner % 3 === 0 ? -0.25 : 0.05;
    return { x: point.x + wider * u.x + rowsDown * v.x, y: point.y + wider * u.y + rowsDown * v.y };
  });
  return [{ page, corners: moved as unknown as Corners }];
}

/** A row's price and, near the total, the words that say what it is. */
function doubtfulBoxes({ row, price, inColumn }: Entry, nearTotal: boolean) {
  const numeric = row.filter(
    ({ line: { text } }) =>
      /[\d$]/.test(text) && (text.length < 12 || /\d[.,:] ?\d{1,3}\D{0,4}$/.test(text)),
  );
  const labels =
    nearTotal && numeric.length > 0 ? row.filter(({ line }) => line.confidence < 0.95) : [];
  const end = inColumn && (price || row.length > 1) && numeric.length === 0 ? row.slice(-1) : [];
  return [...new Set([...numeric.slice(-1), ...end, ...labels])];
}

const merit = ({ text, confidence }: RecognizedLine) =>
  confidence + Number(/[.,]\d\d/.test(text)) / 2;

/** The regions worth reading again, and how to work their text in. Null where there are none. */
export function secondLookAt(lines: readonly RecognizedLine[], { entries, steps }: Analysis) {
  const first = steps.find(({ role }) => role.act !== 'note')?.at ?? 0;
  const last = Math.max(first, ...steps.slice(-2).map(({ at }) => at));
  const rows = [...entries.keys()].filter((at) => at >= first - MARGIN && at <= last + MARGIN);
  const boxes = rows
    .flatMap((at) => doubtfulBoxes(entries[at]!, at > last - 2 * MARGIN))
    .map(({ line }) => line)
    .filter(isPlaced)
    .sort((a, b) => a.confidence - b.confidence)
    .slice(0, MOST_BOXES);
  const cells = (addsUp(steps) ? [] : rows)
    .flatMap((at) => emptyCell(entries, at))
    .slice(0, MOST_CELLS);
  const regions = [...boxes.map(({ page = 1, corners }) => ({ page, corners })), ...cells];

  function merge(again: readonly RecognizedLine[]) {
    const seconds = new Map<RecognizedLine, RecognizedLine | undefined>(
      boxes.map((box, at) => [box, again[at]]),
    );
    const others = new Map<RecognizedLine, string>();
    const reread = lines.map((line) => {
      const { text = '', confidence = 0 } = seconds.get(line) ?? {};
      if (!text || text === line.text) return line;
      const kept =
        merit({ text, confidence }) > merit(line) - 0.05 ? { ...line, text, confidence } : line;
      others.set(kept, kept === line ? text : line.text);
      return kept;
    });
    const found = again
      .slice(boxes.length)
      .map((line, at) => ({ ...line, ...cells[at] }))
      .filter(({ text, confidence }) => confidence > 0.6 && /\d\d/.test(text));
    return { lines: [...reread, ...found], others };
  }
  return regions.length > 0 ? { regions, merge } : null;
}
