import { expect, test } from 'vitest';
import { charactersOf, decode } from './decode';

const characters = charactersOf('a\r\nb\r\n0\r\n.\r\n');

/** A step for each character: "_" is a blank, and "~" a blank with a space close behind. */
function decoded(steps: string, scores = [...steps].map(() => 1)) {
  const classes = [...steps].map((step) => Math.max(0, characters.indexOf(step)));
  const spaces = [...steps].map((step) => ({ ' ': 0.9, '~': 0.2 })[step] ?? 0);
  return decode({ classes, scores, spaces }, characters);
}

test.each([
  ['aa_bbb', 'ab'],
  ['00_0', '00'],
  [' a  _ b ', 'a b'],
  ['a_~_b', 'a b'],
  ['0~.~0_0', '0.00'],
  ['0 .0_0', '0 .00'],
])('the steps "%s" read "%s"', (steps, text) => {
  expect(decoded(steps).text).toBe(text);
});

test('confidence is the mean of the characters at their clearest, and 0 without any', () => {
  expect(decoded('aa_b', [0.25, 1, 0.1, 0.5]).confidence).toBe(0.75);
  expect(decoded('_ _')).toEqual({ text: '', confidence: 0 });
});
