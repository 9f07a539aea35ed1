import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { weekend } from '../../../../test/export/examples';
import {
  adjustment,
  DE_DE,
  EN_US,
  finalized,
  ledger,
  line,
  peopleNamed,
  receipt,
} from '../../../../test/support/ledgers';
import { writeCsv } from './csv';
import { reportOf } from './report';

const market = finalized(
  ledger(
    [
      receipt({
        lines: [line(123_401, ['ana', 'ben'], { description: 'Saffron', quantity: 0.792 })],
        adjustments: [adjustment('discount', 100)],
      }),
    ],
    { people: peopleNamed('Ana', 'Ben') },
  ),
);

const rowsOf = (settled) =>
  Papa.parse(writeCsv(reportOf(settled, EN_US)), { header: true, skipEmptyLines: true }).data;

test('is one table, with a byte-order mark and CRLF', () => {
  expect(writeCsv(reportOf(market, EN_US)).split('\r\n')).toEqual([
    '\ufeffrecord,receipt,date,merchant,kind,description,quantity,person,to,amount,amount_minor,currency',
    'share,R1,2027-01-02,Café,line,Saffron,0.792,Ana,,617.01,61701,USD',
    'share,R1,2027-01-02,Café,line,Saffron,0.792,Ben,,617.00,61700,USD',
    'share,R1,2027-01-02,Café,discount,Discount,,Ana,,-0.50,-50,USD',
    'share,R1,2027-01-02,Café,discount,Discount,,Ben,,-0.50,-50,USD',
    'payment,R1,2027-01-02,Café,,,,Ana,,1233.01,123301,USD',
    'balance,,,,,,,Ana,,616.50,61650,USD',
    'balance,,,,,,,Ben,,-616.50,-61650,USD',
    'transfer,,,,,,,Ben,Ana,616.50,61650,USD',
    '',
  ]);
});

test('uses semicolons where the decimal mark is a comma', () => {
  expect(writeCsv(reportOf(market, DE_DE))).toContain(
    '\r\nshare;R1;2027-01-02;Café;line;Saffron;0,792;Ana;;617,01;61701;USD\r\n',
  );
});

test.each([
  ['=1+1', "'=1+1"],
  ['+41', "'+41"],
  ['-67.99', "'-67.99"],
  ['@Al', "'@Al"],
  ['<b>Al</b>', '<b>Al</b>'],
  ['O\'Neil, "Jo"', 'O\'Neil, "Jo"'],
])('%s stays text in every column, and an amount stays a number', (text, cell) => {
  const people = [
    { id: 'ana', name: text, sortOrder: 0 },
    { id: 'ben', name: 'Ben', sortOrder: 1 },
  ];
  const lines = [line(6799, ['ben'], { description: text })];
  expect(rowsOf(finalized(ledger([receipt({ merchant: text, lines })], { people })))).toMatchObject(
    [
      { record: 'share', merchant: cell, description: cell },
      { record: 'payment', person: cell },
      { record: 'balance', person: cell },
      { record: 'balance', amount: '-67.99', amount_minor: '-6799' },
      { record: 'transfer', to: cell },
    ],
  );
});

test('money got back is a negative payment, and a repayment is named as one', () => {
  const payments = rowsOf(weekend()).filter(({ record }) => record === 'payment');
  expect(payments.slice(-2)).toMatchObject([
    { receipt: 'R3', person: 'Ana', amount: '-10.00' },
    { receipt: 'R4', merchant: 'Repayment', person: 'Ben', amount: '5.00' },
  ]);
});
