import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listOf, tidyText, validName, validTitle } from './text';

it.for([
  ['Ana', ' ana '],
  ['Zoë', 'ZOE\u0308'],
  ['Strauß', 'STRAUSS'],
  ['Οδυσσεύς', 'ΟΔΥΣΣΕΎΣ'],
  ['Ken', 'Ｋｅｎ'],
  ['Mary Jo', 'Mary\u00a0 Jo'],
  ['Ana', '\u200eAna\u2060'],
])('takes %j and %j for the same name', ([name, typed]) => {
  expect(() => validName(typed, [{ name }])).toThrow(`${name} is already here.`);
});

it('tells names apart by their accents', () => {
  expect(validName('Zoë', [{ name: 'Zoe' }])).toBe('Zoë');
});

it.for(['', ' \n', '\u200b', '\u200e \u200d'])('refuses the blank name %j', (text) => {
  expect(() => validName(text, [])).toThrow('Enter a name.');
});

it('counts lengths in characters', () => {
  expect(validName('🦊'.repeat(40), [])).toHaveLength(80);
  expect(validName('e\u0308'.repeat(40), [])).toBe('ë'.repeat(40));
  expect(() => validName('🦊'.repeat(41), [])).toThrow('40 characters at most. This has 41.');
  expect(validTitle('旅'.repeat(80))).toHaveLength(80);
  expect(() => validTitle('旅'.repeat(81))).toThrow('80 characters at most');
  expect(() => validTitle(' ')).toThrow('Enter a title.');
});

it('tidies pasted text, and keeps the joiners that Persian and emoji need', () => {
  expect(tidyText('\ufeff Fish\r\n&\t\0chips\u202e\ud83d ')).toBe('Fish & chips');
  expect(tidyText('علی\u200cرضا 👩\u200d🍳')).toBe('علی\u200cرضا 👩\u200d🍳');
});

it('leaves tidy text as it is', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }).map(tidyText), (tidy) => {
      expect(tidyText(tidy)).toBe(tidy);
    }),
  );
});

it('lists words as a sentence does', () => {
  expect([['Ana'], ['Ana', 'Ben'], ['Ana', 'Ben', 'Cy']].map(listOf)).toEqual([
    'Ana',
    'Ana and Ben',
    'Ana, Ben and Cy',
  ]);
});
