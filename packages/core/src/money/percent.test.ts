import { expect, it } from 'vitest';
import { DE_DE, EN_US } from '../../../../test/support/ledgers';
import { parsePercent } from './parse';
import { percentOf, rateOf, toBasisPoints } from './percent';

it.for([
  [1025, 1000, 102],
  [1035, 1000, 104],
  [1026, 1000, 103],
  [-1025, 1000, -102],
  [-1035, 1000, -104],
  [-4, 1000, 0],
  [999_999_995_000, 9999, 999_899_995_000],
])('takes of %i a rate of %i basis points, half to even: %i', ([base, rate, expected]) => {
  expect(percentOf(base, rate)).toBe(expected);
});

it.for([
  ['18', 1800],
  ['8.25%', 825],
  ['8,25 %', 825],
  ['7.700', 770],
  ['.5', 50],
  ['١٥٪', 1500],
  ['%18', 1800],
])('reads the rate %j as %i basis points in any locale', ([text, expected]) => {
  expect(toBasisPoints(parsePercent(text, EN_US))).toBe(expected);
  expect(toBasisPoints(parsePercent(text, DE_DE))).toBe(expected);
});

it('cannot store 8.875%, but gives its amount', () => {
  const rate = parsePercent('8.875', DE_DE);
  expect(toBasisPoints(rate)).toBeNull();
  expect(rateOf(10_000, rate)).toBe(888);
});

it.for([
  ['', 'Enter a percentage'],
  ['-5', '“-” cannot be part'],
  ['1000.01', 'The limit is 1000%'],
])('refuses the rate %j', ([text, cause]) => {
  expect(() => parsePercent(text, EN_US)).toThrow(cause);
});
