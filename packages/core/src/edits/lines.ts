import { dequal } from 'dequal';
import { nextSortOrder, upsert } from '../model/order';
import { tidyText } from '../model/text';
import type { Line, LineShare } from '../model/types';
import type { ReceiptEdit } from './receipts';

type LineSplit = Pick<Line, 'splitMode' | 'shares'>;
export type LineEntry = Pick<Line, 'id' | 'description' | 'quantity' | 'amountMinor'> & LineSplit;

/** Only what the mode uses, so that nothing lingers from another mode or another currency. */
const entered = ({ splitMode, shares }: LineSplit): LineShare[] =>
  shares.map(({ personId, weight = 1, amountMinor = 0 }) => ({
    personId,
    ...(splitMode === 'customWeight' && { weight }),
    ...(splitMode === 'customAmount' && { amountMinor }),
  }));

const byPerson = (split: LineSplit) => new Map(entered(split).map((one) => [one.personId, one]));

/** A coupon that is given people of its own stops following its item. */
function withSplit(line: Line, split: LineSplit): Line {
  if (split.splitMode === line.splitMode && dequal(byPerson(line), byPerson(split))) return line;
  const { followsLineId, ...alone } = line;
  return { ...alone, splitMode: split.splitMode, shares: entered(split) };
}

const equalAmong = (personIds: readonly string[]): LineSplit => ({
  splitMode: 'equal',
  shares: personIds.map((personId) => ({ personId })),
});

/** Adds a line, or changes the one with that id. Having been looked at, it is no longer in doubt. */
export const saveLine =
  ({ id, description, quantity, amountMinor, ...split }: LineEntry): ReceiptEdit =>
  (receipt) => {
    const entry = { id, description: tidyText(description), quantity, amountMinor };
    const added: Line = { ...entry, ...equalAmong([]), sortOrder: nextSortOrder(receipt.lines) };
    const { doubtful, ocrConfidence, ...line } =
      receipt.lines.find((one) => one.id === id) ?? added;
    return { ...receipt, lines: upsert(receipt.lines, withSplit({ ...line, ...entry }, split)) };
  };

export const removeLine =
  (lineId: string): ReceiptEdit =>
  (receipt) => ({ ...receipt, lines: receipt.lines.filter(({ id }) => id !== lineId) });

export const moveLine =
  (lineId: string, toIndex: number): ReceiptEdit =>
  (receipt) => {
    const lines = receipt.lines.filter(({ id }) => id !== lineId);
    lines.splice(Math.max(toIndex, 0), 0, ...receipt.lines.filter(({ id }) => id === lineId));
    return {
      ...receipt,
      lines: lines.map((line, at) => (line.sortOrder === at ? line : { ...line, sortOrder: at })),
    };
  };

/** Whether a line already has what this brush gives: its one person, or exactly its group. */
export const isPainted = ({ shares }: Line, brush: readonly string[]): boolean =>
  (brush.length === 1 || shares.length === brush.length) &&
  brush.every((id) => shares.some(({ personId }) => personId === id));

function painted(line: Line, brush: readonly string[]): LineSplit {
  const [personId] = brush;
  if (personId === undefined) return line;
  const remove = isPainted(line, brush);
  if (brush.length > 1) return equalAmong(remove ? [] : brush);
  const shares = remove
    ? line.shares.filter((share) => share.personId !== personId)
    : [...line.shares, { personId }];
  // Weights still mean something with one person more or fewer. Set amounts do not.
  return line.splitMode === 'customWeight' && shares.length > 0
    ? { splitMode: 'customWeight', shares }
    : equalAmong(shares.map((share) => share.personId));
}

/** Whether painting would throw away amounts or weights that were typed for the line. */
export const paintingLosesShares = (
  { splitMode, followsLineId }: Line,
  brush: readonly string[],
): boolean =>
  !followsLineId &&
  (splitMode === 'customAmount' || (splitMode === 'customWeight' && brush.length > 1));

/** One person is toggled on the line. A group replaces its people, or clears them if it is them. */
export const paintLine =
  (lineId: string, brush: readonly string[]): ReceiptEdit =>
  (receipt) => ({
    ...receipt,
    lines: receipt.lines.map((line) =>
      line.id === lineId ? withSplit(line, painted(line, brush)) : line,
    ),
  });

export const assignRest =
  (personIds: readonly string[]): ReceiptEdit =>
  (receipt) => ({
    ...receipt,
    lines: receipt.lines.map((line) =>
      line.shares.length === 0 ? { ...line, ...equalAmong(personIds) } : line,
    ),
  });
