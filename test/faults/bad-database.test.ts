import { editReceipt, inSequence, saveLine } from '@tallyslip/core';
import { describe, expect, it, vi } from 'vitest';
import { changeLedger } from '@/state/ledger-actions';
import { everythingOn } from '../backup/phone';
import { line } from '../support/ledgers';
import { memoryFiles } from '../support/memory-files';
import { restart, testServices, testSession } from '../support/services';
import { sqlDatabase } from '../support/sql-database';
import { DRAFT } from './writing-actions';

const PAGE = 4096;
const { services: healthy } = await testSession([DRAFT]);
const healthyFile = await healthy.database.disconnect();
const changed = (change) => {
  const file = Buffer.from(healthyFile);
  change(file);
  return new Uint8Array(file);
};

/** Starts the app on this file, and checks that nothing is written or removed. Gives the error. */
async function startOn(file) {
  const files = memoryFiles(new Map(healthy.files.contents));
  const services = testServices({ files, database: sqlDatabase(file) });
  const spies = [vi.spyOn(services.database, 'script'), vi.spyOn(services.database, 'query')];
  const error = await restart(services).then(
    () => undefined,
    ({ message }) => message,
  );
  expect(files.contents).toEqual(healthy.files.contents);
  for (const [sql] of spies.flatMap(({ mock }) => mock.calls)) {
    expect(sql).not.toMatch(/^\s*(COMMIT|INSERT|UPDATE|DELETE|DROP|VACUUM)/);
  }
  return error;
}

describe('a database is never wiped, and its sources are left alone, when it', () => {
  it('comes from a newer release', async () => {
    const newer = sqlDatabase(healthyFile);
    await newer.script('UPDATE receipts SET sourcePath = NULL; PRAGMA user_version = 999');
    expect(await startOn(await newer.disconnect())).toContain('newer version of Tallyslip');
  });

  it('has lost its header', async () => {
    expect(await startOn(changed((file) => file.fill(7, 0, 100)))).toContain('not a database');
  });

  it('has lost its version', async () => {
    expect(await startOn(changed((file) => file.fill(0, 60, 64)))).toContain('already exists');
  });

  it('is cut off after any page', async () => {
    for (let end = PAGE; end < healthyFile.length; end += PAGE) {
      expect(await startOn(healthyFile.slice(0, end))).toContain('malformed');
    }
  });

  it('has any one page blanked', async () => {
    for (let start = 0; start < healthyFile.length; start += PAGE) {
      await startOn(changed((file) => file.fill(0, start, start + PAGE)));
    }
  });

  it.for(['indexOf', 'lastIndexOf'])('has one wrong byte in a source’s path (%s)', async (find) => {
    const misspelt = changed((file) => file.write('0', file[find]('receipts/r1.jpg') + 10));
    expect(await startOn(misspelt)).toContain('damaged');
  });
});

it('reports SQLite’s own “disk is full”, and carries on once there is room', async () => {
  const phone = await testSession([DRAFT]);
  const before = await everythingOn(phone);
  const lines = Array.from({ length: 300 }, () => editReceipt('r1', saveLine(line(100, ['ana']))));
  const addLines = () => changeLedger(phone, DRAFT.settlement.id, inSequence(...lines));

  await phone.services.database.script('PRAGMA max_page_count = 1');
  await expect(addLines()).rejects.toThrow('database or disk is full');
  expect(await everythingOn(phone)).toEqual(before);

  await phone.services.database.script('PRAGMA max_page_count = 1000');
  const saved = await addLines();
  expect((await everythingOn(phone)).ledgers).toEqual([saved]);
});
