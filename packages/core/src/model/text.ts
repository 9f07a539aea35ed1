import { ensure } from '../errors';
import { LIMITS } from './limits';
import type { Person } from './types';

/** One line, without the control and direction-override characters that pasting brings along. */
export function tidyText(text: string): string {
  return [...text]
    .filter((character) => !/^[\u200b\u202a-\u202e\u2066-\u2069\ud800-\udfff]$/.test(character))
    .join('')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function limitedText(text: string, what: string, limit: number): string {
  const tidy = tidyText(text);
  const { length } = [...tidy];
  ensure(length <= limit, `${what} can have ${limit} characters at most. This has ${length}.`);
  return tidy;
}

export function validTitle(text: string): string {
  const title = limitedText(text, 'A title', LIMITS.titleLength);
  ensure(title, 'Enter a title.');
  return title;
}

export const validMerchant = (text: string): string =>
  limitedText(text, 'A merchant’s name', LIMITS.merchantLength);

export const validDescription = (text: string): string =>
  limitedText(text, 'A description', LIMITS.descriptionLength);

/** What a name looks like. Lower case and then upper folds "ẞ", "ß" and "ss" together. */
const nameKey = (name: string) =>
  name
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .toUpperCase();

export function validName(text: string, others: readonly Pick<Person, 'name'>[]): string {
  const name = limitedText(text, 'A name', LIMITS.nameLength);
  ensure(nameKey(name), 'Enter a name.');
  const twin = others.find((other) => nameKey(other.name) === nameKey(name));
  ensure(!twin, `${twin?.name} is already here. Add an initial to tell them apart.`);
  return name;
}

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "Ana, Ben and Cy". */
export const listOf = (words: readonly string[]): string =>
  [words.slice(0, -1).join(', '), ...words.slice(-1)].filter(Boolean).join(' and ');
