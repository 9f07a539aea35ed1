import {
  formatPlain,
  parseAmount,
  type Currency,
  type CustomShare,
  type Locale,
  type Minor,
} from '@tallyslip/core';

/** What is typed beside each ticked person, by their id. */
export type TypedShares = Readonly<Record<string, string>>;

export interface Notation {
  currency: Currency;
  locale: Locale;
}

export const typedMagnitude = (amount: Minor, { currency, locale }: Notation): string =>
  formatPlain(Math.abs(amount), currency, locale);

export const parseMagnitude = (text: string, { currency, locale }: Notation): Minor =>
  Math.abs(parseAmount(text, currency, locale));

export const typeShares = (
  shares: readonly { personId: string; amountMinor?: Minor | null }[],
  notation: Notation,
): TypedShares =>
  Object.fromEntries(
    shares.map(({ personId, amountMinor }) => [
      personId,
      typeof amountMinor === 'number' ? typedMagnitude(amountMinor, notation) : '',
    ]),
  );

/** A field left empty is a share of 0. */
export const parseShares = (typed: TypedShares, notation: Notation): CustomShare[] =>
  Object.entries(typed).map(([personId, text]) => ({
    personId,
    amountMinor: text.trim() ? parseMagnitude(text, notation) : 0,
  }));

/** The same texts for another set of people. */
export const forPeople = (typed: TypedShares, personIds: readonly string[]): TypedShares =>
  Object.fromEntries(personIds.map((id) => [id, typed[id] ?? '']));

/** "2.00 left to assign" or "0.50 too much", and nothing when the shares sum. */
export const remainderText = (
  leftMinor: Minor,
  format: (amount: Minor) => string,
): string | undefined =>
  leftMinor === 0
    ? undefined
    : `${format(Math.abs(leftMinor))} ${leftMinor > 0 ? 'left to assign' : 'too much'}`;
