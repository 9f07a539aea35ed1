import { repaymentOf } from '../../edits/repayments';
import { formatDay } from '../../model/dates';
import { receiptName } from '../../model/labels';
import { personColor } from '../../model/person-colors';
import type { Minor, Person, Receipt } from '../../model/types';
import { formatMoney } from '../../money/format';
import { dot, joined, muted, phrase, strong, typed, type Markup } from '../layout/markup';
import type { NumberedReceipt, Report } from '../report';

export const personTag = (person: Person): Markup =>
  joined([dot(personColor(person).light), typed(person.name)]);

export const namesOf = ({ person }: Report, personIds: readonly string[]): Markup =>
  joined(
    personIds.map((id) => typed(person(id).name)),
    ', ',
  );

/** Words carry the sign, so that it survives a grey print. */
export const netInWords = (netMinor: Minor, format: Report['amount']): string =>
  netMinor === 0
    ? 'is settled'
    : `${netMinor > 0 ? 'gets back' : 'owes'} ${format(Math.abs(netMinor))}`;

export const dateOf = ({ locale }: Report, { date }: Receipt): string =>
  date ? formatDay(date, locale) : '';

/** The merchant, or who repaid whom. */
export function receiptTitle(report: Report, receipt: Receipt): Markup {
  const repayment = repaymentOf(receipt);
  if (!repayment) return typed(receiptName(receipt));
  return phrase`Repayment from ${namesOf(report, [repayment.fromId])} to ${namesOf(report, [repayment.toId])}`;
}

/** "13.25 CHF charged as 14.10 EUR", or nothing for a receipt in the settlement's currency. */
export function conversionOf({ locale, money }: Report, receipt: Receipt): string {
  const { foreign, printedTotalMinor } = receipt;
  if (foreign?.totalMinor === undefined) return '';
  return `${formatMoney(foreign.totalMinor, foreign, locale)} charged as ${money(printedTotalMinor ?? 0)}`;
}

export function receiptHeading(report: Report, { receipt, number }: NumberedReceipt): Markup {
  const name = strong(phrase`${number} ${receiptTitle(report, receipt)}`);
  const details = joined([dateOf(report, receipt), conversionOf(report, receipt)], ' · ');
  return phrase`${name} ${muted(phrase`· ${details}`)}`;
}
