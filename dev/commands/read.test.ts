import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { SOURCE_REFUSALS } from '@tallyslip/core';
import { expect, test } from 'vitest';
import { fileOf } from '../../test/support/made-files';

const read = (...args: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'dev/commands/read.ts', ...args], {
    encoding: 'utf8',
  });

test('names a refused file and fails, but still reads the others', () => {
  const cutOff = fileOf(readFileSync('test/fixtures/cafe.heic').subarray(0, 5000));
  const { status, stdout, stderr } = read('--currency', 'CHF', cutOff, 'dev/samples/cafe.jpg');
  expect(stderr).toContain(`${cutOff}: ${SOURCE_REFUSALS.damaged}`);
  expect(JSON.parse(stdout)).toMatchObject({
    file: 'dev/samples/cafe.jpg',
    ms: expect.any(Number),
    totalMinor: 1325,
  });
  expect(status).toBe(1);
});

test.each([
  [['a.jpg'], 'Usage:'],
  [['--currency', 'USD', '--locale', 'en_US', 'a.jpg'], '"en_US" is not a locale'],
])('explains what is wrong with %j', (args, message) => {
  expect(read(...args)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
});
