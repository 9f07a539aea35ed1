import { afterEach, expect, test, vi } from 'vitest';
import { trip, weekend } from '../../../../test/export/examples';
import { EN_US, finalized, ledger, line, receipt } from '../../../../test/support/ledgers';
import { planText } from './chat-text';
import { reportOf } from './report';

const textOf = (settled) => planText(reportOf(settled, EN_US));

afterEach(() => void vi.unstubAllEnvs());

test('gives the plan, and keeps repayments apart from the spending', () => {
  vi.stubEnv('TZ', 'Europe/Zurich');
  expect(textOf(weekend())).toBe(`Alps weekend
Total spent: 29.11 EUR

Who pays whom:
Ben → Ana 6.65 EUR
Ben → Cy 4.33 EUR

Repayments already counted:
Ben → Ana 5.00 EUR

Finalized Jan 8, 2027 at 13:00:00 UTC+01:00; replaces any earlier version.`);
});

test('says so when nobody owes anything', () => {
  const settled = finalized(ledger([receipt({ lines: [line(500, ['ana'])] })]));
  expect(textOf(settled)).toContain('Everyone is settled.');
});

test('right-to-left names cannot swap sides of the arrow', () => {
  expect(textOf(trip({ names: ['ليلى', 'דן'] }))).toContain('\u200eليلى\u200e → \u200eדן\u200e ');
});
