/** How each month's name starts, in the languages that write it in Latin letters. */
export const MONTHS = [
  'jan|jän|ene|gen',
  'feb|f[eé]v',
  'm[aä]r|mrz|maa|mrt|mac',
  'apr|avr|abr',
  'may|mai|mag|mei',
  'jun|juin|giu',
  'ju[l1i]|lug',
  'aug|ao[uû]|ago|agu|ags|ogo',
  'sep|set',
  '[o0]ct|okt|ott|out',
  'nov',
  'd[eé]c|dez|dic|des|dis',
];

/** From Sunday. Only English writes both day and month first, so only its weekdays settle a doubt. */
export const WEEKDAYS = ['sun', 'mon', 'tues?', 'wed(nes)?', 'thu(rs)?', 'fri', 'sat(ur)?'].map(
  (name) => new RegExp(`(^|[^a-z])${name}(day)?($|[^a-z])`, 'i'),
);

export const DATE_WORD = /date|datum|fecha|data|tanggal|tgl|tarikh|日期|日付/i;

/** Marks a date that is not the purchase's. */
export const OTHER_DAY =
  /expir|\bexp\b|valid|until|through|return|before|\bdue|since|arriv|gültig|fällig|jusqu|hasta|scade/i;
