import type { Row } from '../layout/box';
import type { RecognizedLine } from '../types';
import { wordingOf, type Wording } from '../words/cues';
import {
  figuresIn,
  mendNumbers,
  misreadingsOf,
  SLIGHT_SLIP,
  standsOut,
  type Figure,
  type Notation,
} from '../words/figures';
import { topicOf, type Topic } from './topics';

/** A row, with what its text says. */
export interface Entry {
  row: Row;
  text: string;
  wording: Wording;
  topic: Topic;
  /** From 0 to 1. A keyword among other words may be part of an item's name. */
  certainty: number;
  figures: readonly Figure[];
  /** The figure that ends the row. */
  price: Figure | undefined;
  /** What else the price may have said, and how far-fetched that is. */
  misreadings: readonly (Figure & { cost: number })[];
  /** The row ends where the prices around it end. */
  inColumn: boolean;
}

/** For a box that was read twice, the reading that was not kept. */
export type OtherReadings = ReadonlyMap<RecognizedLine, string>;

/** No receipt is wider, and the cut bounds the work on any text. */
const ROW_LENGTH = 240;
/** A tax letter or a currency may follow a price. A sentence may not. */
const SENTENCE = /[a-z]{4}|[a-z]{2}.* [a-z]{2}.* [a-z]{2}/i;
/** In whole units of money: a larger deposit was paid ahead, and is not on bottles. */
const PREPAYMENT = 20;

/** The row's words make it one of these topics or, with none given, anything but an item. */
export const says = ({ topic, certainty }: Entry, ...topics: Topic[]): boolean =>
  certainty >= 0.4 && (topics.length === 0 || topics.includes(topic));

export function textOf(row: Row, others?: OtherReadings): string {
  const text = row.map(({ line }) => (others?.get(line) ?? line.text).trim()).join('  ');
  return mendNumbers(text.slice(-ROW_LENGTH).normalize('NFKC').slice(-ROW_LENGTH));
}

function certaintyOf(topic: Topic, { purity, phrase }: Wording, text: string): number {
  const isTax =
    (topic === 'tax' || topic === 'includedTax') && (phrase.includes('tax') || text.includes('%'));
  // These words are in no item's name.
  const least =
    isTax || topic === 'subtotal' || topic === 'saved'
      ? 0.7
      : topic === 'total' && /total/i.test(text)
        ? 0.6
        : 0;
  return topic === 'plain' ? 0 : Math.min(1, Math.max(least, 2 * purity - 0.4));
}

export function entryOf(row: Row, notation: Notation, others: OtherReadings): Entry {
  const text = textOf(row);
  const other = row.some(({ line }) => others.has(line)) ? textOf(row, others) : '';
  const [first, second] = [wordingOf(text), wordingOf(other)];
  const wording = second.purity > first.purity ? second : first;
  const misreadings = [
    ...misreadingsOf(text, notation),
    ...figuresIn(other, notation)
      .slice(-1)
      .map((figure) => ({ ...figure, cost: SLIGHT_SLIP })),
    ...misreadingsOf(other, notation).map((figure) => ({ ...figure, cost: figure.cost + 0.5 })),
  ];
  const figures = figuresIn(text, notation);
  const last =
    figures.at(-1) ??
    misreadings.find(
      ({ cost }) => cost <= (wording.purity > 0.8 && !/\d:\d/.test(text) ? 1 : SLIGHT_SLIP),
    );
  const isPrepaid =
    wording.phrase === 'deposit' &&
    wording.purity > 0.8 &&
    Math.abs(last?.minor ?? 0) >= PREPAYMENT * 10 ** notation.minorExponent;
  const topic = isPrepaid ? 'tender' : topicOf(wording);
  const isPrice =
    last &&
    (wording.purity > 0.5 || !SENTENCE.test(text.slice(last.end).split('  ')[0]!)) &&
    (wording.purity > 0.8 || !row[0]!.line.corners || standsOut(text, last, notation));
  return {
    row,
    text,
    wording,
    topic,
    certainty: certaintyOf(topic, wording, text),
    figures,
    price: isPrice ? last : undefined,
    misreadings,
    inColumn: true,
  };
}
