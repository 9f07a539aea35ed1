import type { Entry } from '../meaning/entry';
import { LETTERS } from '../words/cues';
import { ADDRESS, GREETING, NO_NAME, TRADE } from '../words/letterhead';

const HEAD_ROWS = 20;
const NOT_LETTERS = new RegExp(`[^${LETTERS}]+`, 'g');
/** A branch number, a registration number or a heading after the name. */
const SUFFIX = /\s*(\([\d-]+\w?\)|#\s?\d+.*|\d{5}.*|(tax )?(invoice|receipt))$/i;
const EDGES = /^[\s*=~:!.,#-]+|[\s*=~:!,/(-]+$/g;

const nameIn = (text: string) =>
  text.replace(GREETING, '').replace(/\s+/g, ' ').replace(SUFFIX, '').replace(EDGES, '');
const lettersOf = (text: string) => text.replace(NOT_LETTERS, '').toLowerCase();

function looksLikeName(name: string): boolean {
  return lettersOf(name).length >= Math.max(2, name.length / 2) && !NO_NAME.test(name);
}

/** A name is large, near the top, above the address, tells its trade, and is printed again below. */
function scoreOf(
  name: string,
  at: number,
  entries: readonly Entry[],
  texts: readonly string[],
): number {
  const { row, text } = entries[at]!;
  const height = Math.max(...row.map((box) => box.height));
  const confidence = Math.max(...row.map(({ line }) => line.confidence));
  const start = lettersOf(name).slice(0, 6);
  const signs: [holds: boolean, weight: number][] = [
    [GREETING.test(text), 1.5],
    [TRADE.test(name), 1],
    [ADDRESS.test(entries[at + 1]?.text ?? ''), 0.5],
    [
      start.length > 3 &&
        texts.some(
          (other, row) => row !== at && other.includes(start) && !ADDRESS.test(entries[row]!.text),
        ),
      0.7,
    ],
    [start.length < 4, -1],
    [ADDRESS.test(text) && !TRADE.test(name), -2.5],
  ];
  const evidence = signs.reduce((sum, [holds, weight]) => sum + (holds ? weight : 0), 0);
  return Math.min(height, 2) + 4 * confidence - 0.25 * Math.min(at, 6) + evidence;
}

export function merchantOf(entries: readonly Entry[], firstItem: number): string | null {
  const texts = entries.map(({ text }) => lettersOf(text));
  const inHead = (at: number) => at < Math.min(HEAD_ROWS, firstItem);
  const [best] = entries
    .flatMap(({ text, price }, at) => {
      const name =
        !price &&
        (inHead(at) || (at > entries.length - HEAD_ROWS && GREETING.test(text))) &&
        nameIn(text);
      return name && looksLikeName(name)
        ? [{ name, at, score: scoreOf(name, at, entries, texts) }]
        : [];
    })
    .sort((a, b) => b.score - a.score);
  if (!best || best.score < 3) return null;

  // "Luigi's" above "Pizza Kitchen" is one name.
  const isHalf = (at: number) =>
    at >= 0 &&
    inHead(at) &&
    /^\D{4,20}$/.test(nameIn(entries[at]!.text)) &&
    looksLikeName(nameIn(entries[at]!.text)) &&
    entries[at]!.row[0]!.line.confidence > 0.8;
  const upper = [best.at, best.at - 1].find(
    (at) =>
      isHalf(at) &&
      isHalf(at + 1) &&
      TRADE.test(entries[at + 1]!.text) &&
      !TRADE.test(entries[at]!.text) &&
      !texts[at + 1]!.includes(texts[at]!.slice(0, 4)),
  );
  return upper === undefined
    ? best.name
    : [upper, upper + 1].map((at) => nameIn(entries[at]!.text)).join(' ');
}
