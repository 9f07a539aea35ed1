import dayjs from 'dayjs';
import type { FormatAmount } from '../calc/problems';
import { statementOf } from '../calc/statement';
import { dayOf, formatDay } from '../model/dates';
import { receiptNumber } from '../model/labels';
import type { Ledger, Locale, Person, Receipt, Snapshot, Transfer } from '../model/types';
import { formatAmount, formatMoney } from '../money/format';
import { verifiedSnapshot } from '../rules/check-ledger';
import { paperFor, type Paper } from './layout/paper';

export interface NumberedReceipt {
  receipt: Receipt;
  number: string;
}

/** A finalized settlement whose figures were checked afresh, as one reader will see it. */
export interface Report {
  ledger: Ledger;
  snapshot: Snapshot;
  locale: Locale;
  paper: Paper;
  /** Set for one person's own statement. */
  reader: Person | undefined;
  /** Every receipt, or only those that the reader is on. */
  receipts: readonly NumberedReceipt[];
  person(personId: string): Person;
  amount: FormatAmount;
  money: FormatAmount;
}

/** Refuses a draft, and a settlement whose receipts no longer give its stored balances. */
export function reportOf(ledger: Ledger, locale: Locale, readerId?: string): Report {
  const person = (personId: string) => ledger.people.find(({ id }) => id === personId)!;
  return {
    ledger,
    snapshot: verifiedSnapshot(ledger),
    locale,
    paper: paperFor(locale),
    reader: readerId ? person(readerId) : undefined,
    receipts: readerId
      ? statementOf(ledger, readerId)
      : ledger.receipts.map((receipt, index) => ({ receipt, number: receiptNumber(index) })),
    person,
    amount: (minor) => formatAmount(minor, ledger.settlement, locale),
    money: (minor) => formatMoney(minor, ledger.settlement, locale),
  };
}

/** With seconds, since a correction can be finalized within the minute. */
export function versionLine({ ledger, locale }: Report): string {
  const moment = dayjs(ledger.settlement.finalizedAt);
  const day = formatDay(dayOf(moment.toDate()), locale);
  return `Finalized ${day} at ${moment.format('HH:mm:ss [UTC]Z')}; replaces any earlier version.`;
}

/** The plan with each payer's transfers together, so that nobody overlooks their second. */
export const transfersByPayer = ({ ledger, snapshot }: Report): Transfer[] =>
  ledger.people.flatMap(({ id }) => snapshot.transfers.filter(({ fromId }) => fromId === id));

export const ALL_SETTLED = 'Everyone is settled. Nobody needs to pay anything.';
