import { LIMITS } from '../../model/limits';
import type { AdjustmentKind } from '../../model/types';
import { regionAround } from '../layout/region';
import type { Entry } from '../meaning/entry';
import type { Step } from '../meaning/path';
import type { ReadAdjustment, Reading, ReadLine } from '../types';
import { labelOf, namesOf } from './names';
import { itemReducedBy, itemWithDeposit, type Item } from './ties';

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

/** Turns the chosen roles into lines, adjustments and a total. */
export function billOf(
  entries: readonly Entry[],
  steps: readonly Step[],
  doubtful: ReadonlySet<number>,
): Pick<Reading, 'lines' | 'adjustments' | 'totalMinor'> {
  const doing = (...acts: string[]) => steps.filter(({ role }) => acts.includes(role.act));
  const counted = doing('item', 'reduction', 'charge');
  const names = namesOf(entries, counted);
  const lastItem = doing('item').at(-1)?.at ?? -1;
  const endOfItems = doing('subtotal', 'charge').find(({ at }) => at > lastItem)?.at ?? Infinity;
  const amongItems = doing('reduction').some(({ at }) => at < lastItem);

  const [lines, adjustments, items]: [ReadLine[], ReadAdjustment[], Item[]] = [[], [], []];
  counted.forEach((step, index) => {
    const { act, amount: amountMinor } = step.role;
    const entry = entries[step.at]!;
    const { at: namedAt, ...name } = names[index]!;
    const listed = step.at < endOfItems;
    const place = !listed ? 'below' : amongItems ? 'among' : 'last';
    const followed =
      act === 'item'
        ? itemWithDeposit(entry, amountMinor, items)
        : act === 'reduction' && itemReducedBy(entry, -amountMinor, items, place);
    const returned = ['bottleReturn', 'deposit', ...(listed ? ['plain', 'void'] : [])].includes(
      entry.topic,
    );
    if (act === 'charge' || (act === 'reduction' && !followed && !returned)) {
      adjustments.push(adjustmentOf(entry, step));
      return;
    }
    if (followed) followed.leftMinor += Math.min(0, amountMinor);
    else if (act === 'item')
      items.push({
        ...name,
        margin: entries[namedAt]!.row[0]!.left,
        amountMinor,
        leftMinor: amountMinor,
        index: lines.length,
      });
    const boxes = [...entry.row, ...entries[namedAt]!.row].map(({ line }) => line);
    lines.push({
      ...name,
      amountMinor,
      ocrConfidence: Math.min(...boxes.map(({ confidence }) => confidence)),
      ...regionAround(boxes),
      ...(doubtful.has(step.at) && { doubtful: true }),
      ...(followed && { followsIndex: followed.index }),
    });
  });
  return {
    lines: lines.slice(0, LIMITS.linesPerReceipt),
    adjustments: adjustments.slice(0, LIMITS.adjustmentsPerReceipt),
    totalMinor: doing('total')[0]?.role.amount ?? null,
  };
}
