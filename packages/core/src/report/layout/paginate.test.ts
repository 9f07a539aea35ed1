import { expect, test } from 'vitest';
import { gap } from './blocks';
import { paginate } from './paginate';

const block = (html, fields = {}) => ({ html, height: 10, ...fields });
const kept = (html) => block(html, { keepWithNext: true });
const pagesOf = (...blocks) =>
  paginate(blocks, 30).map((page) => page.map(({ html }) => html).join(''));

test('repeats a row’s headings on the page that it opens', () => {
  const headings = [block('H')];
  const rows = [...'abcde'].map((name) => block(name, { headings }));
  expect(pagesOf(...headings, ...rows)).toEqual(['Hab', 'Hcd', 'He']);
});

test('moves a heading along with its first row, and drops the gap above it', () => {
  expect(pagesOf(block('a'), gap(10), kept('H'), block('b'))).toEqual(['a', 'Hb']);
});

test('cuts a stretch that is taller than any page', () => {
  expect(pagesOf(kept('a'), kept('b'), kept('c'), block('d'))).toEqual(['abc', 'd']);
});
