import type { Row } from '../layout/box';
import type { RecognizedLine } from '../types';
import { wordingOf, type Wording } from '../words/cues';
import { figuresIn, standsOut, type Figure, type Notation } from '../words/figures';
import { mendNumbers, misreadingsOf, SLIGHT_SLIP } from '../words/slips';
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
  isIndented: boolean;
}

/** For a box that was read twice, the reading that was not kept. */
export type OtherReadings = ReadonlyMap<RecognizedLine, string>;

/** No receipt is wider, and the cut bounds the work on any text. */
const ROW_LENGTH = 240;
/** A tax letter or a currency may follow a price. A sentence may not. */
const SENTENCE = /[a-z]{4}|[a-z]{2}.* [a-z]{2}.* [a-z]{2}/i;
/** The number after these is no garbled price. */
const REFERENCE = /[a-z] ?[:#] *\d+$|table|guest|check|order|cover|seat/i;
/** In whole units of money: a larger deposit was paid ahead, and is not on bottles. */
const PREPAYMENT = 20;

/** The row's words make it one of these topics or, with none given, anything but an item. */
export const says = ({ topic, certainty }: Entry, ...topics: Topic[]): boolean =>
  certainty >= 0.4 && (topics.length === 0 || topics.includes(topic));

export const asAside = (entry: Entry): Entry => ({ ...entry, topic: 'aside', certainty: 1 });

export function textOf(row: Row, others?: OtherReadings): string {
  const text = row.map(({ line }) => (others?.get(line) ?? line.text).trim()).join('  ');
  return mendNumbers(text.slice(-ROW_LENGTH).normalize('NFKC').slice(-ROW_LENGTH));
}

function certaintyOf(topic: Topic, { purity, phrase }: Wording, text: string): number {
  const byPurity = Math.min(1, Math.max(0, 2 * purity - 0.4));
  const isTax =
    (topic === 'tax' || topic === 'includedTax') && (phrase.includes('tax') || text.includes('%'));
  // These words are in hardly any item's name.
  if (isTax || topic === 'subtotal' || topic === 'saved') return Math.max(0.7, byPurity);
  if (topic === 'total' && /total/i.test(text)) return Math.max(0.6, byPurity);
  return topic === 'plain' ? 0 : byPurity;
}

function misreadingsIn(text: string, other: string, notation: Notation) {
  const reread = figuresIn(other, notation).slice(-1);
  return [
    ...misreadingsOf(text, notation),
    ...reread.map((figure) => ({ ...figure, cost: SLIGHT_SLIP })),
    ...misreadingsOf(other, notation).map((figure) => ({ ...figure, cost: figure.cost + 0.5 })),
  ];
}

const isPrepayment = (
  { phrase, purity }: Wording,
  price: Figure | undefined,
  { minorExponent }: Notation,
) =>
  phrase === 'deposit' &&
  purity > 0.8 &&
  Math.abs(price?.minor ?? 0) >= PREPAYMENT * 10 ** minorExponent;

/** `other` is the text with the readings that were not kept, or empty. */
export function entryOf(row: Row, text: string, other: string, notation: Notation): Entry {
  const [first, second] = [wordingOf(text), wordingOf(other)];
  const wording = second.purity > first.purity ? second : first;
  const isKeyword = wording.purity > 0.8;
  const figures = figuresIn(text, notation);
  const isReference = figures.length === 0 && wording.purity < 0.5 && REFERENCE.test(text);
  const misreadings = isReference ? [] : misreadingsIn(text, other, notation);

  const likelySlip = isKeyword && !/\d:\d/.test(text) ? 1 : SLIGHT_SLIP;
  const last = figures.at(-1) ?? misreadings.find(({ cost }) => cost <= likelySlip);
  const isInSentence =
    last &&
    last.start > 1 &&
    wording.purity <= 0.5 &&
    SENTENCE.test(text.slice(last.end).split('  ')[0]!);
  const price =
    last && !isInSentence && (isKeyword || !row[0]!.line.corners || standsOut(text, last, notation))
      ? last
      : undefined;

  const topic = isPrepayment(wording, price, notation) ? 'tender' : topicOf(wording);
  const certainty = certaintyOf(topic, wording, text);
  return {
    row,
    text,
    wording,
    topic,
    certainty,
    figures,
    price,
    misreadings,
    inColumn: true,
    isIndented: false,
  };
}
