import { countOf, listOf } from '@tallyslip/core';
import type { Restored } from './restore';

const MOST_NAMED = 3;

const named = (titles: readonly string[]) =>
  titles.length > MOST_NAMED
    ? countOf(titles.length, 'settlement')
    : listOf(titles.map((title) => `“${title}”`));

export function describeRestored({ added, copied, skipped, withoutSource }: Restored) {
  const sentences = [
    added.length > 0 && `Added ${named(added)}.`,
    copied.length > 0 &&
      `Added ${named(copied)} as ${copied.length === 1 ? 'a copy' : 'copies'}, because what is on this phone differs. Nothing was overwritten.`,
    skipped.length > 0 &&
      `${named(skipped)} ${skipped.length === 1 ? 'is' : 'are'} already on this phone.`,
    withoutSource > 0 &&
      `The photo or PDF of ${countOf(withoutSource, 'receipt')} was not included.`,
  ];
  return {
    title: added.length + copied.length > 0 ? 'Restored' : 'Nothing new to restore',
    message: sentences.filter(Boolean).join('\n\n') || 'This backup holds no settlements.',
  };
}
