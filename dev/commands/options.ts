import { resolve } from 'node:path';
import { UserError, type Locale } from '@tallyslip/core';

/** Spread into the options of `parseArgs`. */
export const LOCALE_OPTION = { locale: { type: 'string', default: 'en-US' } } as const;

function parseTag(tag: string): Intl.Locale {
  try {
    return new Intl.Locale(tag);
  } catch {
    throw new UserError(`"${tag}" is not a locale. Give a tag such as en-US or de-CH.`);
  }
}

/** The locale that a phone set to this BCP 47 tag would report. */
export function localeOf(tag: string): Locale {
  const locale = parseTag(tag);
  const parts = new Intl.NumberFormat(locale, { numberingSystem: 'latn' }).formatToParts(1234567.5);
  const mark = (type: string) => parts.find((part) => part.type === type)?.value;
  return {
    tag: locale.baseName,
    decimalMark: mark('decimal') === ',' ? ',' : '.',
    groupMark: mark('group') ?? '',
    regionCode: locale.region ?? null,
    currencyCode: null,
  };
}

/** npm runs a script from the root, wherever the command was typed. */
export const givenPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);
