import { nameOf, type Person, type Transfer } from '@tallyslip/core';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** "Ben → Ana". Between two Arabic names the arrow would point at the payer, so it is pinned. */
export function transferRoute(people: readonly Person[], { fromId, toId }: Transfer): string {
  const [from, to] = [nameOf(people, fromId), nameOf(people, toId)];
  const mark = RIGHT_TO_LEFT.test(from + to) ? '\u200e' : '';
  return `${mark}${from}${mark} → ${to}${mark}`;
}
