import { LIMITS } from '../../model/limits';
import type { AdjustmentKind } from '../../model/types';
import type { Row } from '../layout/box';
import { regionAround } from '../layout/region';
import { doubtfulRows } from '../meaning/doubts';
import { says, type Entry } from '../meaning/entry';
import { isCounted, type Step } from '../meaning/path';
import type { ReadAdjustment, Reading, ReadLine } from '../types';
import { labelOf, namesOf } from './names';
import { itemReducedBy, itemWithDeposit, placesIn, type Item, type Place } from './ties';

function kindOf(
  { topic, wording: { cues } }: Entry,
  { role: { act, amount } }: Step,
): AdjustmentKind {
  if (amount > 0) return cues.has('tax') ? 'tax' : cues.has('tip') ? 'tip' : 'fee';
  const refunded = act === 'charge' ? topic !== 'rounding' : topic === 'void';
  return refunded ? 'refund' : 'discount';
}

function adjustmentOf(entry: Entry, step: Step): ReadAdjustment {
  const label = labelOf(entry);
  return {
    kind: kindOf(entry, step),
    amountMinor: Math.abs(step.role.amount),
    ...(label && { label }),
  };
}

/** Goods or bottles handed back are lines of their own. Other reductions come off the whole bill. */
const isReturn = ({ topic }: Entry, place: Place) =>
  topic === 'bottleReturn' ||
  topic === 'deposit' ||
  (place !== 'below' && (topic === 'plain' || topic === 'void' || topic === 'department'));

/** Where a line is on the page, and how surely its name and its price were read. */
function sourceOf(priceRow: Row, nameRow: Row) {
  const name = nameRow.reduce((a, b) => (b.line.text.length > a.line.text.length ? b : a));
  const price = priceRow.filter(({ line }) => /\d/.test(line.text)).pop() ?? name;
  return {
    ocrConfidence: Math.min(name.line.confidence, price.line.confidence),
    ...regionAround([...priceRow, ...nameRow].map(({ line }) => line)),
  };
}

/** Turns the chosen roles into lines, adjustments and a total. */
export function billOf(
  entries: readonly Entry[],
  steps: readonly Step[],
): Pick<Reading, 'lines' | 'adjustments' | 'totalMinor'> {
  const counted = steps.filter(({ role }) => isCounted(role.act));
  const names = namesOf(entries, counted);
  const doubtful = doubtfulRows(entries, steps);
  const placeOf = placesIn(steps);
  const lines: ReadLine[] = [];
  const adjustments: ReadAdjustment[] = [];
  const items: Item[] = [];

  counted.forEach((step, index) => {
    const { act, amount: amountMinor } = step.role;
    const { at: namedAt, description, quantity } = names[index]!;
    const [priced, named, place] = [entries[step.at]!, entries[namedAt]!, placeOf(step.at)];
    const entry = priced.topic === 'plain' && says(named) ? named : priced;
    const followed =
      act === 'item'
        ? itemWithDeposit(entry, amountMinor, items)
        : act === 'reduction' &&
          itemReducedBy({ entry, description, size: -amountMinor, place }, items);
    if (act === 'charge' || (act === 'reduction' && !followed && !isReturn(entry, place))) {
      adjustments.push(adjustmentOf(entry, step));
      return;
    }
    if (followed) {
      followed.leftMinor += Math.min(0, amountMinor);
    } else if (act === 'item') {
      const margin = named.row[0]!.left;
      items.push({ index: lines.length, description, amountMinor, leftMinor: amountMinor, margin });
    }
    lines.push({
      description,
      quantity,
      amountMinor,
      ...sourceOf(priced.row, named.row),
      ...(doubtful.has(step.at) && { doubtful: true }),
      ...(followed && { followsIndex: followed.index }),
    });
  });

  return {
    lines: lines.slice(0, LIMITS.linesPerReceipt),
    adjustments: adjustments.slice(0, LIMITS.adjustmentsPerReceipt),
    totalMinor: steps.find(({ role }) => role.act === 'total')?.role.amount ?? null,
  };
}
