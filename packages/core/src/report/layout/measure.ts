// Android prints with scripts off, so text cannot be measured where it is drawn. These widths, in
// ems, are upper bounds for bold Helvetica, Roboto and Arial and the fonts that they fall back on.
const WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ijlI.,:;'’\u066c\s]/, 0.34],
  [/[frt()/·-]/, 0.42],
  [/[\d−+]/, 0.6],
  [/[mwMW@%]/, 1],
  [/[a-zß-åç-ÿ]/, 0.62],
  [/[!-~]/, 0.79],
  [/[\u0080-\u08ff\u1e00-\u218f\u3000-\ud7ff\uff00-\uffef]/, 1.1],
  [/[\u0b80-\u0dff\u1000-\u109f]/, 2],
  // Whole phrases and long signs that are one character each.
  [/[\u2e3a\u2e3b\ua9c1-\ua9c5\ufdf0-\ufdfd\u{12000}-\u{1254f}]/u, 11],
];
const OTHER_WIDTH = 1.5;

const known = new Map<string, number>();

function emsOf(character: string): number {
  let ems = known.get(character);
  if (ems === undefined) {
    ems = WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? OTHER_WIDTH;
    known.set(character, ems);
  }
  return ems;
}

/** The most that a text can measure on one line. */
export function widthOf(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * fontSize;
}

/** The most lines that a text can wrap to. A word wider than a line is broken anywhere. */
export function linesOf(text: string, fontSize: number, width: number): number {
  if (widthOf(text, fontSize) <= width) return 1;
  let lines = 1;
  let used = 0;
  const makeRoom = (needed: number) => {
    if (used === 0 || used + needed <= width) return;
    lines += 1;
    used = 0;
  };
  for (const word of text.split(' ')) {
    makeRoom(widthOf(word, fontSize));
    for (const character of word) {
      const needed = emsOf(character) * fontSize;
      makeRoom(needed);
      used += needed;
    }
    used += emsOf(' ') * fontSize;
  }
  return lines;
}
