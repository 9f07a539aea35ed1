import { wordingOf } from '../words/cues';
import { clash, drop, type Row } from './box';

/** Part of a row, and how far down the page it is. */
export interface Run {
  boxes: Row;
  level: number;
}

/** One way to pair the runs of figures so far, by its last pair. */
interface Pairing {
  cost: number;
  name: number;
  figures?: Run;
  offset: number;
  previous?: Pairing;
}

/** All in heights of text. */
const REACH = 2;
const BEND_LENGTH = 10;

const CANDIDATES = 6;
const UNPAIRED = { price: 4, other: 0.5 };
/** A date, a time, a phone number, a label with its value, or a farewell. */
const HEADING =
  /\d[:/]\d|\d{3}-\d{4}|: ?[A-Za-z#]|^(table|guests?|qty|descr)|\b(thank|please|you)\b/i;

/** Bent paper shifts neighbouring prices alike, so an offset is judged by the one before it. */
function surprise(offset: number, level: number, { figures, offset: before }: Pairing): number {
  const kept = figures ? Math.exp((figures.level - level) / BEND_LENGTH) : 0;
  const spread = 0.5 * (1 - kept ** 2) + 0.05;
  return Math.min(3.5, (offset - kept * before) ** 2 / spread) + offset ** 2 / 15;
}

const textOf = ({ boxes }: Run) =>
  boxes
    .map(({ line }) => line.text)
    .join(' ')
    .slice(0, 80);

/** How much a name's words say that a price belongs beside it. */
function wantOfPrice(run: Run): number {
  const text = textOf(run);
  return wordingOf(text).purity > 0.6 ? 1.5 : HEADING.test(text) ? -1.5 : 0;
}

/**
 * The name that each run of figures belongs to. Across a wide gap a price can sit halfway between
 * two names, so the whole column is paired at once, in order.
 */
export function pairUp(
  names: readonly Run[],
  column: readonly Run[],
  slack: number,
): Map<Run, Run> {
  const bonuses = names.map(wantOfPrice);
  let pairings: Pairing[] = [{ cost: 0, name: -1, offset: 0 }];
  let first = 0;
  for (const figures of column) {
    while ((names[first]?.level ?? Infinity) < figures.level - REACH) first++;
    const isPrice = /[\d.,] ?\d\d/.test(textOf(figures));
    const unpaired = isPrice ? UNPAIRED.price : UNPAIRED.other;
    const next = pairings.map((pairing) => ({ ...pairing, cost: pairing.cost + unpaired }));
    names.slice(first, first + CANDIDATES).forEach(({ boxes }, index) => {
      const [name, offset] = [first + index, drop(boxes.at(-1)!, figures.boxes[0]!)];
      if (Math.abs(offset) > slack || clash(boxes, figures.boxes)) return;
      let best: Pairing | undefined;
      for (const previous of pairings.filter((pairing) => pairing.name < name)) {
        const cost =
          previous.cost +
          surprise(offset, figures.level, previous) -
          (isPrice ? bonuses[name]! : 0);
        if (cost < (best?.cost ?? Infinity)) best = { cost, name, figures, offset, previous };
      }
      if (best) next.push(best);
    });
    pairings = next.sort((a, b) => a.cost - b.cost).slice(0, CANDIDATES);
  }
  const pairs = new Map<Run, Run>();
  for (let pair = pairings[0]; pair?.figures; pair = pair.previous)
    pairs.set(names[pair.name]!, pair.figures);
  return pairs;
}
