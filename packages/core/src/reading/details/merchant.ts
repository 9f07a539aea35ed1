import type { Entry } from '../meaning/entries';

const HEAD_ROWS = 10;

const GREETING =
  /^.*?(welcome ?to|thank ?(you|s) ?for ?(shopping|dining|visiting|choosing|eating)( ?(at|with))?|willkommen (bei|im)|bienvenue (chez|à)|bienvenidos? a|benvenuti (a|da)|welkom bij|selamat datang di|欢迎光临)/i;
const NO_NAME =
  /receipt|invoice|welcome|thank|order|table|server|cashier|guest|check|copy|survey|feedback|www|\.com|@|tel\b|phone|rechnung|quittung|beleg|factu|ticket|scontrino|struk|[領领][収收]|小票/i;
const ADDRESS =
  /^\d+ ?[a-z].*\b(st|street|ave|avenue|rd|road|blvd|dr|drive|hwy|way)\b|\d{3}\D{0,2}\d{2}|^(jl|jalan)\b/i;

/** The largest name near the top that is no address, greeting or heading. */
export function merchantOf(entries: readonly Entry[], firstItem: number): string | null {
  const candidates = entries
    .slice(0, Math.min(HEAD_ROWS, firstItem))
    .flatMap(({ row, text, wording, price }, at) => {
      const name = text
        .replace(GREETING, '')
        .replace(/\s+/g, ' ')
        .replace(/^[\s*=~:!-]+|[\s*=~:!-]+$/g, '');
      if (price || name.length < 2 || wording.letters < Math.max(2, name.length / 3)) return [];
      const height = Math.max(...row.map((box) => box.height));
      const confidence = Math.min(...row.map(({ line }) => line.confidence));
      const score =
        Math.min(height, 2) +
        3 * confidence -
        0.35 * at -
        2 * Number(NO_NAME.test(name)) -
        2 * Number(ADDRESS.test(name)) -
        Number(wording.letters < 4);
      return [{ name, score }];
    });
  return candidates.sort((a, b) => b.score - a.score)[0]?.name ?? null;
}
