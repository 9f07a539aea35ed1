import {
  attempt,
  breakdownOf,
  currencyOf,
  formatDay,
  formatMoney,
  parseAmount,
  settle,
  validName,
} from '@tallyslip/core';
import { readPack, writePack } from '@tallyslip/core/pack';
import { parseReceipt } from '@tallyslip/core/reading';
import { fileName, layOutPdf, planText, reportOf, writeCsv } from '@tallyslip/core/report';

const SECTIONS = { statements: true, allocations: true, notes: true, sources: false };

async function accountsOf({ ledger, locale }) {
  const report = reportOf(ledger, locale);
  const [htmlWith] = layOutPdf(report, SECTIONS, []);
  return {
    breakdowns: ledger.receipts.map((receipt) => breakdownOf(receipt, ledger.people)),
    snapshot: settle(ledger),
    packed: readPack(writePack(ledger)),
    csv: writeCsv(report),
    plan: planText(report),
    name: fileName(report, 'pdf'),
    html: await htmlWith!(async () => ''),
  };
}

function typed({ text, code, locale }) {
  const currency = currencyOf(code);
  return attempt(() => formatMoney(parseAmount(text, currency, locale), currency, locale));
}

const withCollections = (_: string, value: unknown) =>
  value instanceof Map || value instanceof Set ? [...value] : value;

/** Runs on both engines. */
export async function answersTo({ accounts, readings, amounts, names, days }): Promise<string> {
  const answers = {
    accounts: await Promise.all(accounts.map(accountsOf)),
    readings: readings.map(({ lines, context }) => parseReceipt({ text: '', lines }, context)),
    amounts: amounts.map(typed),
    names: names.map(([name, other]) => attempt(() => validName(name, [{ name: other }]))),
    days: days.map(({ day, locale }) => formatDay(day, locale)),
  };
  return JSON.stringify(answers, withCollections);
}
