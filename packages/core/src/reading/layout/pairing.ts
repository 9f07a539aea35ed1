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
const MOST_OFFSET = 0.9;
const REACH = 2;
const BEND_LENGTH = 10;

const CANDIDATES = 6;
const UNPAIRED = { price: 2.5, other: 0.8 };
const KEYWORD_BONUS = 1;

/** Bent paper shifts neighbouring prices alike, so an offset is judged by the one before it. */
function surprise(offset: number, level: number, { figures, offset: before }: Pairing): number {
  const kept = figures ? Math.exp((figures.level - level) / BEND_LENGTH) : 0;
  const spread = 0.5 * (1 - kept ** 2) + 0.05;
  return Math.min(3.5, (offset - kept * before) ** 2 / spread) + offset ** 2 / 2;
}

const textOf = ({ boxes }: Run) =>
  boxes
    .map(({ line }) => line.text)
    .join(' ')
    .slice(0, 80);

/**
 * The name that each run of figures belongs to. Across a wide gap a price can sit halfway between
 * two names, so the whole column is paired at once, in order.
 */
export function pairUp(
  names: readonly Run[],
  column: readonly Run[],
  shift: number,
): Map<Run, Run> {
  const bonuses = names.map((run) => (wordingOf(textOf(run)).purity > 0.6 ? KEYWORD_BONUS : 0));
  let pairings: Pairing[] = [{ cost: 0, name: -1, offset: 0 }];
  let first = 0;
  for (const figures of column) {
    while ((names[first]?.level ?? Infinity) < figures.level - shift - REACH) first++;
    const isPrice = /[\d.,] ?\d\d/.test(textOf(figures));
    const unpaired = isPrice ? UNPAIRED.price : UNPAIRED.other;
    const next = pairings.map((pairing) => ({ ...pairing, cost: pairing.cost + unpaired }));
    names.slice(first, first + CANDIDATES).forEach(({ boxes }, index) => {
      const [name, offset] = [first + index, drop(boxes.at(-1)!, figures.boxes[0]!) - shift];
      if (Math.abs(offset) > MOST_OFFSET || clash(boxes, figures.boxes)) return;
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
