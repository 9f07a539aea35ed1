import { readFileSync } from 'node:fs';
import { writePack } from '@tallyslip/core/pack';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { testSession } from '../support/services';
import { everythingOn, NOTHING, restoreFrom } from './phone';

// Written by version 1, with every field that it has. People keep such files: never make them again.
const pack = readFileSync('test/fixtures/pack-v1.json', 'utf8');
const zip = new Uint8Array(readFileSync('test/fixtures/backup-v1.zip'));

const PLAN = [
  { fromId: 'zoe', toId: 'ana', amountMinor: 2043 },
  { fromId: 'ben', toId: 'ana', amountMinor: 612 },
];

it('opens a version 1 pack, with every field and share as it was', async () => {
  const phone = await testSession();
  expect(await restoreFrom(phone, pack)).toEqual({
    ...NOTHING,
    added: ['Lisbon'],
    withoutSource: 2,
  });
  const [lisbon] = (await everythingOn(phone)).ledgers;
  const { version, ...content } = JSON.parse(pack);
  expect(JSON.parse(writePack(lisbon))).toMatchObject(content);
  expect(lisbon.snapshot?.transfers).toEqual(PLAN);
});

it('opens a version 1 backup, with its draft and a source of each type', async () => {
  const phone = await testSession();
  expect(await restoreFrom(phone, zip)).toEqual({ ...NOTHING, added: ['Kuwait', 'Lisbon'] });
  const { ledgers, files } = await everythingOn(phone);
  const entries = unzipSync(zip);
  for (const ledger of ledgers) {
    const text = strFromU8(entries[`settlements/${ledger.settlement.id}.json`]);
    const { format, version, ...content } = JSON.parse(text);
    expect(ledger).toMatchObject(content);
  }
  for (const name of ['dinner.jpg', 'market.png', 'kiosk.heic', 'hotel.pdf']) {
    expect(files[`file:///documents/receipts/${name}`]).toEqual(entries[`receipts/${name}`]);
  }
  expect(Object.keys(files)).toHaveLength(4);
  expect(ledgers[1].snapshot?.transfers).toEqual(PLAN);
});
