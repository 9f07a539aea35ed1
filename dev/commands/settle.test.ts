import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeBackupPack, writePack } from '@tallyslip/core/pack';
import { expect, it, onTestFinished } from 'vitest';
import { finalized, ledger, line, receipt } from '../../test/support/ledgers';

const draft = ledger([receipt({ lines: [line(1000, ['ana', 'ben', 'cy'])] })]);
const FIGURES = JSON.stringify({
  balances: [
    { personId: 'ana', paidMinor: 1000, owedMinor: 334, netMinor: 666 },
    { personId: 'ben', paidMinor: 0, owedMinor: 333, netMinor: -333 },
    { personId: 'cy', paidMinor: 0, owedMinor: 333, netMinor: -333 },
  ],
  transfers: [
    { fromId: 'ben', toId: 'ana', amountMinor: 333 },
    { fromId: 'cy', toId: 'ana', amountMinor: 333 },
  ],
  calcVersion: 1,
});

function settle(files: Record<string, string>, ...options: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'tallyslip-settle-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
  const paths = Object.keys(files).map((name) => join(folder, name));
  const command = ['--import', 'tsx', 'dev/commands/settle.ts', ...options, ...paths];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

it('prints fresh figures for each pack, whether its snapshot is right, absent or wrong', () => {
  const done = finalized(draft);
  const wrong = { ...done, snapshot: { balances: [], transfers: [], calcVersion: 1 } };
  const lines = [draft, { ...done, snapshot: undefined }, wrong].map(writeBackupPack);
  const result = settle({ 'one.json': writePack(done), 'many.jsonl': lines.join('\r\n\r\n') });
  expect(result).toMatchObject({ status: 0, stdout: `${FIGURES}\n`.repeat(4) });
});

it('names the file and line of a bad pack, settles the rest, and fails', () => {
  const pack = writeBackupPack(draft);
  const result = settle({ 'many.jsonl': [pack, pack.slice(0, 99), pack].join('\n') });
  expect(result).toMatchObject({ status: 1, stdout: `${FIGURES}\n`.repeat(2) });
  expect(result.stderr).toContain('many.jsonl, line 2: This file is cut off');
});

it('takes --locale as the other commands do', () => {
  const result = settle({ 'one.json': writeBackupPack(draft) }, '--locale', 'de-DE');
  expect(result).toMatchObject({ status: 0, stdout: `${FIGURES}\n` });
});
