import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reopen } from '@tallyslip/core';
import { writePack } from '@tallyslip/core/pack';
import { afterAll, expect, test } from 'vitest';
import { edited } from '../support/ledgers';
import { readPdf } from '../support/read-pdf';
import { dinner } from './examples';

const scratch = mkdtempSync(join(tmpdir(), 'tallyslip-test-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function run(name, pack, ...options) {
  const [file, folder] = [join(scratch, `${name}.json`), join(scratch, name)];
  writeFileSync(file, pack);
  const command = ['run', '-s', 'export', '--', ...options, file, folder];
  return { folder, ...spawnSync('npm', command, { encoding: 'utf8' }) };
}

test('npm run export writes a finalized pack’s three files', async () => {
  const pack = writePack(dinner());
  const { status, folder } = run('dinner', pack, '--locale', 'de-DE');
  expect(status).toBe(0);
  const [csv, json, pdf] = readdirSync(folder).map((name) => readFileSync(join(folder, name)));
  expect(String(csv)).toContain('transfer;;;;;;;Ben;Ana;32,03;3203;USD');
  expect(String(json)).toBe(pack);
  expect((await readPdf(pdf)).text).toMatch(
    /Statements.*Allocation tables.*Calculation notes.*Source appendices/,
  );
});

test('it refuses a draft, and writes nothing', () => {
  const { status, stderr, folder } = run('draft', writePack(edited(dinner(), reopen())));
  expect([status, existsSync(folder)]).toEqual([1, false]);
  expect(stderr).toContain('This settlement is a draft. Finalize it first.');
});
