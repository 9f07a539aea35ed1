import type { RecognizedLine } from '@tallyslip/core/reading';
import type { Steps } from './engine';

export type Text = Pick<RecognizedLine, 'text' | 'confidence'>;

const BLANK = 0;
/** The weights learned mostly from Chinese, and so rate a space between words too low. */
const LIKELY_SPACE = 0.1;

/** The character of each class: a blank, the alphabet's lines, then a space. */
export const charactersOf = (alphabet: string): string[] => [
  '',
  ...alphabet.replace(/\r?\n$/, '').split(/\r?\n/),
  ' ',
];

/** Collapses CTC steps into text. Its confidence is the mean score of its characters. */
export function decode({ classes, scores, spaces }: Steps, characters: readonly string[]): Text {
  let [text, count, sum, space] = ['', 0, 0, 0];
  classes.forEach((found, step) => {
    if (found === BLANK || found === characters.length - 1) {
      space = Math.max(space, spaces[step]!);
    } else if (found !== classes[step - 1]) {
      if (count > 0 && space >= LIKELY_SPACE) text += ' ';
      text += characters[found];
      count += 1;
      sum += scores[step]!;
      space = 0;
    }
  });
  return { text, confidence: count > 0 ? sum / count : 0 };
}
