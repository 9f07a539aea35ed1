import { KEYWORDS, type Cue } from './keywords';

export interface Wording {
  cues: ReadonlySet<Cue>;
  /** The keywords found, run together. Rows that share it are usually meant the same way. */
  phrase: string;
  /** The share of the letters that the keywords cover: "Total" is 1, "Total Care Toothpaste" is not. */
  purity: number;
  letters: number;
}

const IDEOGRAPHS = '\\u3040-\\u30ff\\u3400-\\u9fff';
/** For a character class. Ranges, since Unicode properties are slow to match on Hermes. */
export const LETTERS = `A-Za-zÀ-ÖØ-öø-\\u1fff${IDEOGRAPHS}\\uac00-\\ud7af`;
const WORD = new RegExp(`[${IDEOGRAPHS}]|[a-z\\u0370-\\u1fff\\uac00-\\ud7af]+`, 'g');

/** A shorter keyword counts only as a whole word, spelled right. */
const DISTINCT_LENGTH = 5;
/** Too short to be found misread among other words, but a tax taken for an item would add up. */
const MISREAD_TAX = /^(ta[^x]?|t[^a]x|[^tp]?ax|txt[^i]?|t[^xo]ti|tx[^t]i)$/;
const OFTEN_JOINED = /^(tax|gst|mwst|cash|visa|tend|due)$/;

/** Words without case or accents, and with the characters that recognizers confuse made one. */
const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/([a-z])0(?=[a-z])/g, '$1o')
    .replace(/([tb]a|b)1(?!\d)|l/g, '$1i')
    .match(WORD) ?? [];

const CUE_OF = new Map(
  Object.values(KEYWORDS)
    .flatMap((language) => Object.entries(language) as [Cue, string][])
    .flatMap(([cue, list]) => list.split(',').map((one) => [wordsOf(one).join(''), cue] as const)),
);

const BY_FIRST_LETTER = new Map<string, string[]>();
for (const keyword of [...CUE_OF.keys()].sort((a, b) => b.length - a.length)) {
  BY_FIRST_LETTER.set(keyword[0]!, [...(BY_FIRST_LETTER.get(keyword[0]!) ?? []), keyword]);
}

const withEachLetter = (word: string, replacement: string) =>
  [...word].map((_, at) => word.slice(0, at) + replacement + word.slice(at + 1));

/** A short keyword misread is too often another word: "side" is not "solde". A total is worth it. */
const BY_MISREADING = new Map(
  [...CUE_OF].reverse().flatMap(([keyword, cue]) => {
    const spare = keyword.length - DISTINCT_LENGTH - (cue === 'total' ? 0 : 1);
    const wrong = spare >= 0 ? withEachLetter(keyword, '?') : [];
    const lost = spare >= (cue === 'total' ? 0 : 1) ? withEachLetter(keyword, '') : [];
    return [...wrong, ...lost].map((misreading) => [misreading, keyword] as const);
  }),
);

const misreadKeyword = (word: string) =>
  [word, ...withEachLetter(word, '?')].map((form) => BY_MISREADING.get(form)).find(Boolean);

/** Finds the keywords in a row's text, though spaces be lost or a letter misread. */
export function wordingOf(text: string): Wording {
  const words = wordsOf(text);
  const letters = words.join('');
  if (MISREAD_TAX.test(letters))
    return { cues: new Set(['tax']), phrase: letters, purity: 0.55, letters: letters.length };
  const wordAt = new Map<number, number>([[letters.length, words.length]]);
  words.reduce((start, word, index) => (wordAt.set(start, index), start + word.length), 0);

  const found: string[] = [];
  let [covered, ragged] = [0, 0];
  for (let at = 0; at < letters.length;) {
    const index = wordAt.get(at);
    const exact = BY_FIRST_LETTER.get(letters[at]!)?.find(
      (keyword) =>
        letters.startsWith(keyword, at) &&
        (keyword.length >= DISTINCT_LENGTH ||
          OFTEN_JOINED.test(keyword) ||
          (index !== undefined && wordAt.has(at + keyword.length))),
    );
    const [word = '', next = ''] = index === undefined ? [] : words.slice(index, index + 2);
    const misread = [word + next, word].find(
      (span) => span.length > (exact?.length ?? 2) + 1 && span.length < 20 && misreadKeyword(span),
    );
    const keyword = misread ? misreadKeyword(misread) : exact;
    if (keyword) found.push(keyword);
    covered += misread ? misread.length - 1.5 : (exact?.length ?? 0);
    at += (misread ?? exact)?.length ?? 1;
    if (keyword && (index === undefined || !wordAt.has(at))) ragged++;
  }
  // Keywords run together are fine. One inside another word is weak: "Summer" holds "Summe".
  if (covered < letters.length) covered -= 2 * ragged;
  return {
    cues: new Set(found.map((keyword) => CUE_OF.get(keyword)!)),
    phrase: found.join(''),
    purity: covered && covered / letters.length,
    letters: letters.length,
  };
}
