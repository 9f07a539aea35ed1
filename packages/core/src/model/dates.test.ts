import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { DE_DE, EN_US } from '../../../../test/support/ledgers';
import { dayOf, formatDay, isDay, noonOf } from './dates';

describe.for([
  ['UTC', '2027-01-01'],
  ['Pacific/Pago_Pago', '2026-12-31'],
  ['Pacific/Kiritimati', '2027-01-02'],
  ['America/Santiago', '2027-01-01'],
])('in %s', ([zone, localDay]) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());

  it('a moment falls on the local day', () => {
    expect(dayOf('2027-01-01T10:30:00.000Z')).toBe(localDay);
  });

  // Santiago's clocks skip the midnight of 6 September.
  it.for(['2027-01-01', '2026-12-31', '2024-02-29', '2026-09-06'])('%s stays that day', (day) => {
    expect(isDay(day)).toBe(true);
    expect(dayOf(noonOf(day))).toBe(day);
  });

  it('a day is shown as itself, in the region’s order', () => {
    expect(formatDay('2027-01-01', EN_US)).toBe('Jan 1, 2027');
    expect(formatDay('2026-12-31', DE_DE)).toBe('31 Dec 2026');
  });
});

it.for([
  '2027-02-29',
  '2027-13-01',
  '2027-00-10',
  '2027-1-2',
  '2027-01-02T00:00',
  '02/01/2027',
  '',
])('%j is not a day', (text) => expect(isDay(text)).toBe(false));
