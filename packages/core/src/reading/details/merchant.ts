import type { Entry } from '../meaning/entry';
import { LETTERS, wordingOf } from '../words/cues';
import { ADDRESS, GREETING, NO_NAME, TRADE, WEBSITE } from '../words/letterhead';

const HEAD_ROWS = 20;
const FOOT_ROWS = 30;
/** Below this score, a blank is better than a guess. */
const PLAUSIBLE = 3;
const NOT_LETTERS = new RegExp(`[^${LETTERS}]+`, 'g');
/** A branch number, a registration number or a heading after the name. */
const SUFFIX =
  /\s*(\([\d-]+\w?\)|(#|\bno[.:])\s?\d+.*|\d{5}.*|(tax )?(invoice|receipt)|\b(phone|tel)\b.*)$/i;
const EDGES = /^[\s*=~:!.,#-]+|[\s*=~:!,/(-]+$/g;

function nameIn(text: string): string {
  const [first, ...beside] = text.replace(GREETING, '').replace(SUFFIX, '').split('  ');
  const name = [first, ...beside.filter((box) => !NO_NAME.test(box))].join(' ');
  return name.replace(/\s+/g, ' ').replace(EDGES, '');
}

const lettersOf = (text: string) => text.replace(NOT_LETTERS, '').toLowerCase();

function looksLikeName(name: string): boolean {
  const isAddress = ADDRESS.test(name) && (/\d$/.test(name) || !TRADE.test(name));
  const { cues, purity } = wordingOf(name);
  if (cues.has('tender') && purity > 0.6) return false;
  return (
    lettersOf(name).length >= Math.max(2, name.length / 2) && !NO_NAME.test(name) && !isAddress
  );
}

/** A name is large, near the top and above the address, tells its trade, and is printed again below. */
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
  const isRepeated = (other: string, row: number) =>
    row !== at && other.includes(start) && !ADDRESS.test(entries[row]!.text);
  const signs: [holds: boolean, weight: number][] = [
    [GREETING.test(text) || entries[at - 1]?.text.replace(GREETING, '') === '', 2.5],
    [TRADE.test(name), 1],
    [start.length > 3 && texts.some(isRepeated), 0.7],
    [start.length < 4, -1],
    [/!$|^[a-z]+ [a-z ]+$/.test(text), -1],
    [
      entries.slice(0, at).some((above) => above.wording.letters > 5 && ADDRESS.test(above.text)),
      -0.5,
    ],
  ];
  const evidence = signs.reduce((sum, [holds, weight]) => sum + (holds ? weight : 0), 0);
  return 0.8 * Math.min(height, 2) + 4.2 * confidence - 0.35 * Math.min(at, 5) + evidence;
}

/** "Luigi" above "Pizza Kitchen" is one name. */
function joined(upper: string | undefined, lower: string | undefined): string | null {
  if (!upper || !lower || ![upper, lower].every((half) => /^\D{4,20}\d*$/.test(half))) return null;
  const isRepeated = lettersOf(lower).includes(lettersOf(upper).slice(0, 4));
  const isSlogan = / [a-z]{3}/.test(upper);
  return TRADE.test(lower) && !TRADE.test(upper) && !isRepeated && !isSlogan
    ? `${upper} ${lower}`
    : null;
}

export function merchantOf(all: readonly Entry[], firstItem: number): string | null {
  const headRows = Math.min(HEAD_ROWS, firstItem);
  const entries = [...all.slice(0, headRows), ...all.slice(headRows).slice(-FOOT_ROWS)];
  const texts = entries.map(({ text }) => lettersOf(text));
  const names = entries.map(({ text, price, row }, at) => {
    const isLegible = row.some(({ line, height }) => line.confidence > 0.45 && height > 0.65);
    const name = isLegible && !price && (at < headRows || GREETING.test(text)) ? nameIn(text) : '';
    return looksLikeName(name) ? name : '';
  });
  const scores = names.map((name, at) => (name ? scoreOf(name, at, entries, texts) : 0));
  const at = scores.indexOf(Math.max(PLAUSIBLE, ...scores));
  const site = entries.map(({ text }) => WEBSITE.exec(text)?.[1]).find(Boolean);
  return (
    joined(names[at], names[at + 1]) ??
    joined(names[at - 1], names[at]) ??
    names[at] ??
    site ??
    null
  );
}
