import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { draftLedgers, finalizedLedgers } from '../../../../test/support/arbitraries';
import { adjustment, finalized, ledger, line, receipt } from '../../../../test/support/ledgers';
import { sourceOf } from '../../../../test/support/sources';
import { settle } from '../calc/settle';
import { attempt } from '../errors';
import { readPack, readPackAsDraft } from './read';
import { writeBackupPack, writePack } from './write';

const anyLedger = fc.oneof(draftLedgers, finalizedLedgers);
const lines = [line(600, ['ana']), line(400, ['ben'])];
const draft = ledger([receipt({ lines, adjustments: [adjustment('tax', 101)] })]);
const dinner = finalized(draft);

/** The dinner's pack with values set by dotted path. */
function packWith(changes, pack = JSON.parse(writePack(dinner))) {
  for (const [path, value] of Object.entries(changes)) {
    const keys = path.split('.');
    keys.slice(0, -1).reduce((parent, key) => parent[key], pack)[keys.at(-1)] = value;
  }
  return JSON.stringify(pack);
}

const pathsIn = (value, path = []) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [
        [...path, key].join('.'),
        ...pathsIn(value[key], [...path, key]),
      ])
    : [];

describe('writing', () => {
  it('gives each line and adjustment its computed shares', () => {
    const pack = JSON.parse(writePack(dinner));
    expect(Object.keys(pack).join()).toBe('format,version,settlement,people,receipts,snapshot');
    expect(pack.receipts[0].lines[1].computedShares).toEqual([
      { personId: 'ben', amountMinor: 400 },
    ]);
    expect(pack.receipts[0].adjustments[0].computedShares).toEqual([
      { personId: 'ana', amountMinor: 61 },
      { personId: 'ben', amountMinor: 40 },
    ]);
  });

  it('never writes a device path, and recognized text only into a backup', () => {
    const read = ledger([receipt({ id: 'r1', ...sourceOf('r1'), ocrText: 'VISA 4242' })]);
    expect(writePack(read)).toContain(sourceOf('r1').sourceSha256);
    expect(writePack(read)).not.toMatch(/r1\.jpg|VISA/);
    expect(writeBackupPack(read)).toContain('VISA 4242');
    expect(writeBackupPack(read)).not.toContain('r1.jpg');
  });

  it('gives a draft no snapshot or time of finalizing', () => {
    expect(writePack(draft)).not.toMatch(/snapshot|finalizedAt/);
  });

  it('refuses a snapshot that the receipts do not give', () => {
    const snapshot = { ...settle(dinner), transfers: [] };
    expect(() => writePack({ ...dinner, snapshot })).toThrow('do not give the balances');
  });
});

describe('reading', () => {
  it('gives back any ledger, which writes the same text again', () => {
    fc.assert(
      fc.property(anyLedger, (original) => {
        const receipts = original.receipts.map(({ sourcePath, ...rest }) => rest);
        expect(readPack(writeBackupPack(original))).toStrictEqual({ ...original, receipts });
        expect(writePack(readPack(writePack(original)))).toBe(writePack(original));
      }),
    );
  });

  it('is the same after an editor added a byte-order mark and CRLF, and reordered', () => {
    const reversed = (key, value) => {
      if (['people', 'lines', 'balances'].includes(key)) return value.toReversed();
      return value?.constructor === Object
        ? Object.fromEntries(Object.entries(value).reverse())
        : value;
    };
    const saved = JSON.stringify(JSON.parse(writePack(dinner)), reversed, '\t');
    expect(readPack(`\ufeff${saved.replaceAll('\n', '\r\n')}`)).toStrictEqual(dinner);
  });

  it('drops unknown fields, paths and nulls, and tidies text and times', () => {
    const text = packWith({
      'settlement.colour': 'red',
      'settlement.createdAt': '2027-01-08T13:00:00+01:00',
      'receipts.0.merchant': ' Cafe\u0301\n',
      'receipts.0.sourcePath': '../SQLite/tallyslip.db',
      'receipts.0.foreign': null,
      'receipts.0.lines.0.shares.0.weight': null,
      'receipts.0.lines.0.computedShares': 'not even read',
      'receipts.0.adjustments.0.customShares': [],
    });
    expect(readPack(text)).toStrictEqual(dinner);
  });

  it.each([
    ['format', 'other.pack', 'not a Tallyslip pack'],
    ['version', 2, 'This pack is version 2, from a newer Tallyslip'],
    ['version', '1', 'The field version must be a whole number'],
    ['snapshot.calcVersion', 2, 'calculation version 2'],
    ['people', undefined, 'The field people is missing.'],
    ['people.1.name', 'ANA', 'Ana is already here'],
    ['people.2.id', 'ana', 'twice'],
    ['settlement.currencyCode', 'ZZZ', 'settlement.currencyCode must be an ISO 4217 code'],
    ['settlement.minorExponent', 0, 'a minorExponent of 2 for USD'],
    ['settlement.createdAt', '2027-02-30T12:00:00Z', 'settlement.createdAt must be a time'],
    ['settlement.status', 'draft', 'A draft has no snapshot'],
    ['receipts.0.id', '../../tallyslip', 'receipts[0].id must be an id'],
    ['receipts.0.id', '%2e%2e', 'receipts[0].id must be an id'],
    ['receipts.0.id', 'constructor', 'receipts[0].id must be an id'],
    ['receipts.0.date', '01/02/2027', 'R1: “01/02/2027” is not a calendar day'],
    ['receipts.0.sourceMime', 'text/html', 'sourceMime must be one of image/jpeg'],
    ['receipts.0.lines.1.id', 'ben', 'twice'],
    ['receipts.0.lines.1.amountMinor', 4.5, 'receipts[0].lines[1].amountMinor must be a whole'],
    ['receipts.0.lines.1.amountMinor', '400', 'receipts[0].lines[1].amountMinor must be a whole'],
    ['receipts.0.lines.1.amountMinor', 1e12 + 1, 'to 1000000000000'],
    ['receipts.0.lines.1.amountMinor', 401, 'R1: A receipt can be marked reviewed only when'],
    ['receipts.0.lines.1.shares.0.personId', 'zed', 'not in this settlement'],
    ['receipts.0.lines.1.shares.0.personId', 'cy', 'do not give the balances'],
    ['snapshot', null, 'needs its snapshot'],
  ])('refuses %s = %j', (path, value, cause) => {
    expect(attempt(() => readPack(packWith({ [path]: value }))).error).toContain(cause);
  });

  it.each(['null', '[]', '7', '{}', '<html>'])('refuses %s as foreign', (text) => {
    expect(() => readPack(text)).toThrow('This file is not a Tallyslip pack.');
  });

  it('with any value in any field, refuses in words or gives a ledger that reads again', () => {
    fc.assert(
      fc.property(anyLedger, fc.noBias(fc.nat()), fc.jsonValue(), (original, at, value) => {
        const pack = JSON.parse(writeBackupPack(original));
        const paths = pathsIn(pack);
        const text = packWith({ [paths[at % paths.length]]: value }, pack);
        const { value: read, error } = attempt(() => readPack(text));
        if (read) expect(readPack(writeBackupPack(read))).toEqual(read);
        else expect(error).not.toMatch(/Invalid |undefined/);
      }),
      { numRuns: 500 },
    );
  });

  it.each([undefined, 'nonsense', { balances: [], transfers: [], calcVersion: 9 }])(
    'as a draft, ignores the snapshot %j',
    (snapshot) => expect(readPackAsDraft(packWith({ snapshot })).receipts).toEqual(dinner.receipts),
  );
});
