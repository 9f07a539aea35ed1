import { sumOf } from '@tallyslip/core';
import type { RecognizedLine } from '@tallyslip/core/reading';
import type { Steps } from './engine';

export type Text = Pick<RecognizedLine, 'text' | 'confidence'>;

const BLANK = 0;
/** The weights learned mostly from Chinese, and so rate a space between words too low. */
const LIKELY_SPACE = 0.06;
/** Fixed-width print leaves room around an amount's mark, which then looks like a space too. */
const SPACED_MARK = /(\d)\t?([.,])\t?(?=\d{2,3}(?!\d))/g;

/** The character of each class: a blank, the alphabet's lines, then a space. */
export const charactersOf = (alphabet: string): string[] => [
  '',
  ...alphabet.replace(/\r?\n$/, '').split(/\r?\n/),
  ' ',
];

/** Collapses CTC steps into text. Its confidence is the mean score of its characters. */
export function decode({ classes, scores, spaces }: Steps, characters: readonly string[]): Text {
  const best: number[] = [];
  let text = '';
  let space = 0;
  classes.forEach((found, step) => {
    if (found === BLANK || found === characters.length - 1) {
      space = Math.max(space, spaces[step]!);
    } else if (found === classes[step - 1]) {
      best.push(Math.max(best.pop()!, scores[step]!));
    } else {
      // A tab stands for a space that came second, until its neighbours are known.
      if (text && space >= LIKELY_SPACE) text += space > 0.5 ? ' ' : '\t';
      text += characters[found];
      best.push(scores[step]!);
      space = 0;
    }
  });
  return {
    text: text.replace(SPACED_MARK, '$1$2').replace(/\t/g, ' '),
    confidence: text ? sumOf(best, (score) => score) / best.length : 0,
  };
}
