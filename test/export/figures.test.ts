import { formatAmount, settle, sumOf, totalSpent } from '@tallyslip/core';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { finalizedLedgers } from '../support/arbitraries';
import { DE_DE, EN_US } from '../support/ledgers';
import { exported, printingPhone } from './exported';

const FIGURE = '(−?[\\d.,]+)';
const generated = fc.sample(finalizedLedgers, 60);
const cases = [0, 2, 3].flatMap((decimals) =>
  generated
    .filter(({ settlement }) => settlement.minorExponent === decimals)
    .slice(0, 2)
    .map((ledger, at) => ({ ledger, locale: [EN_US, DE_DE][at] })),
);

const minorOf = (figure) => Number(figure.replace('−', '-').replace(/[.,]/g, ''));
const figuresIn = (text, pattern) =>
  [...text.matchAll(new RegExp(pattern, 'g'))].map((found) => found.slice(1).map(minorOf));

test.each(cases)(
  'the PDF, the CSV, the JSON and the screen agree, in $ledger.settlement.currencyCode for $locale.tag',
  async ({ ledger, locale }) => {
    const { pdf, csv, json } = await exported(ledger, printingPhone({ locale }));
    const { balances, transfers } = JSON.parse(json).snapshot;
    const figures = balances.map((one) => [one.paidMinor, one.owedMinor, one.netMinor]);
    const plan = transfers.map(({ amountMinor }) => amountMinor);
    expect(settle(ledger)).toMatchObject({ balances, transfers });

    const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
    const amounts = (record, name?) =>
      rows
        .filter(
          (row) => row.record === record && (!name || [name, `'${name}`].includes(row.person)),
        )
        .map(({ amount }) => minorOf(amount));
    const pivot = ledger.people.map(({ name }) =>
      ['payment', 'share', 'balance'].map((record) => sumOf(amounts(record, name), Number)),
    );
    expect(pivot).toEqual(figures);
    expect(amounts('transfer')).toEqual(plan);
    for (const row of rows) expect(minorOf(row.amount)).toBe(Number(row.amount_minor));

    const { currencyCode } = ledger.settlement;
    const printed = (minor) => formatAmount(minor, ledger.settlement, locale);
    const [top, printedPlan] = pdf.pages[0].text.split(/Who pays whom|Balances/);
    const statements = pdf.text.split(/Statements|Allocation tables/)[1];
    expect(top).toContain(`${printed(totalSpent(ledger))} ${currencyCode}`);
    expect(printedPlan.split(' pays ')).toHaveLength(plan.length + 1);
    expect(printedPlan.split(' ')).toEqual(expect.arrayContaining(plan.map(printed)));
    expect(figuresIn(statements, `Paid ${FIGURE} − owed ${FIGURE} = net ${FIGURE}`)).toEqual(
      figures,
    );
    ledger.people.forEach(({ name }, at) => {
      const words = statements.split(' = net ')[at].split(' ');
      expect(words).toEqual(expect.arrayContaining(amounts('share', name).map(printed)));
    });
  },
);
