import { percentIn } from '../words/figures';
import { asAside, says, type Entry } from './entry';

/** How far a heading such as "Suggested gratuity" reaches. */
const HEADING_ROWS = 3;

function offerIn({ text, topic, figures: [tip] }: Entry) {
  const percent = tip && ['tip', 'plain', 'total', 'aside'].includes(topic) ? percentIn(text) : 0;
  return tip && percent >= 10 ? { percent, base: tip.minor / percent } : null;
}

/** Suggested tips have a heading, or give several rates of one amount. Each may have its total. */
export function setSuggestionsAside(entries: readonly Entry[]): Entry[] {
  const offers = entries.map(offerIn);
  const suggested = offers.map((offer, at) => {
    if (!offer) return false;
    const above = entries.slice(Math.max(0, at - HEADING_ROWS), at);
    const rivals = offers.slice(Math.max(0, at - 2), at + 3);
    return (
      above.some(({ wording, price }) => !price && wording.cues.has('suggestion')) ||
      rivals.some(
        (rival) =>
          rival && rival.percent !== offer.percent && Math.abs(rival.base / offer.base - 1) < 0.02,
      )
    );
  });
  const isItsTotal = (entry: Entry, at: number) =>
    suggested[at - 1] &&
    says(entry, 'total') &&
    (suggested[at + 1] ||
      (suggested[at - 3] && !suggested[at - 2]) ||
      entry.wording.cues.has('tip'));
  return entries.map((entry, at) =>
    suggested[at] || isItsTotal(entry, at) ? asAside(entry) : entry,
  );
}
