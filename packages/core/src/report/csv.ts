import Papa from 'papaparse';
import { breakdownOf } from '../calc/breakdown';
import { receiptName } from '../model/labels';
import type { Minor } from '../model/types';
import { formatPlain, formatQuantity } from '../money/format';
import type { NumberedReceipt, Report } from './report';

const HEADER =
  'record,receipt,date,merchant,kind,description,quantity,person,to,amount,amount_minor,currency';

interface Entry {
  record: 'share' | 'payment' | 'balance' | 'transfer';
  personId: string;
  amountMinor: Minor;
  [column: string]: string | number | null;
}

// The library's own guard cannot tell the name "-5" from the amount -5, which must stay a number.
const asText = (text: string) => text.replace(/^[=+\-@\t\r]/, "'$&");

function receiptEntries({ ledger, locale }: Report, { receipt, number }: NumberedReceipt): Entry[] {
  const { lines, adjustments, paid } = breakdownOf(receipt, ledger.people);
  const origin = { receipt: number, date: receipt.date, merchant: asText(receiptName(receipt)) };
  const shares = [...lines, ...adjustments].flatMap(({ kind, name, shares }, at) => {
    const line = receipt.lines[at];
    const quantity = line ? formatQuantity(line.quantity, locale) : '';
    const item = { ...origin, kind, description: asText(name), quantity };
    return shares.map(({ personId, amountMinor }): Entry => ({
      record: 'share',
      ...item,
      personId,
      amountMinor,
    }));
  });
  const payments = [...paid].map(([personId, amountMinor]): Entry => ({
    record: 'payment',
    ...origin,
    personId,
    amountMinor,
  }));
  return [...shares, ...payments];
}

/** One table, in which a pivot of `person` by `record` gives the balances again. */
export function writeCsv(report: Report): string {
  const { ledger, snapshot, locale, receipts, person } = report;
  const name = (personId: string) => asText(person(personId).name);
  const entries = [
    ...receipts.flatMap((receipt) => receiptEntries(report, receipt)),
    ...snapshot.balances.map(({ personId, netMinor }): Entry => ({
      record: 'balance',
      personId,
      amountMinor: netMinor,
    })),
    ...snapshot.transfers.map(({ fromId, toId, amountMinor }): Entry => ({
      record: 'transfer',
      personId: fromId,
      to: name(toId),
      amountMinor,
    })),
  ];
  const rows = entries.map((entry) => ({
    ...entry,
    person: name(entry.personId),
    amount: formatPlain(entry.amountMinor, ledger.settlement, locale),
    amount_minor: entry.amountMinor,
    currency: ledger.settlement.currencyCode,
  }));
  const delimiter = locale.decimalMark === ',' ? ';' : ',';
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { columns: HEADER.split(','), delimiter })}\r\n`;
}
