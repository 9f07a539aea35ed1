import type { Currency, Locale, Minor } from '../model/types';

type Marks = Pick<Locale, 'decimalMark' | 'groupMark'>;
type Exponent = Pick<Currency, 'minorExponent'>;

/** "−1,659.84", for reading. */
export function formatAmount(amount: Minor, { minorExponent }: Exponent, marks: Marks): string {
  const digits = String(Math.abs(amount)).padStart(minorExponent + 1, '0');
  const split = digits.length - minorExponent;
  const whole = digits.slice(0, split).replace(/\B(?=(\d{3})+$)/g, marks.groupMark);
  const fraction = minorExponent > 0 ? marks.decimalMark + digits.slice(split) : '';
  return (amount < 0 ? '−' : '') + whole + fraction;
}

/** "1,659.84 USD". */
export const formatMoney = (amount: Minor, currency: Currency, marks: Marks): string =>
  `${formatAmount(amount, currency, marks)} ${currency.currencyCode}`;

/** "-1659.84", for a text field or a spreadsheet. */
export const formatPlain = (amount: Minor, exponent: Exponent, { decimalMark }: Marks): string =>
  formatAmount(amount, exponent, { decimalMark, groupMark: '' }).replace('−', '-');

/** "8.25" or "18", without the percent sign. */
export const formatBasisPoints = (basisPoints: number, marks: Marks): string =>
  formatPlain(basisPoints, { minorExponent: 2 }, marks).replace(/[.,]00$|0$/, '');

export const formatQuantity = (quantity: number, { decimalMark }: Marks): string =>
  String(quantity).replace('.', decimalMark);
