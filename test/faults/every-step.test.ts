import { isDeepStrictEqual } from 'node:util';
import { describe, expect, it } from 'vitest';
import { orShowFailure } from '@/state/failures';
import { openSettlement } from '@/state/ledger-actions';
import { everythingOn } from '../backup/phone';
import { restart, storeLedgers } from '../support/services';
import { sourceBytes } from '../support/sources';
import { FAULTS, faultyPhone } from './faulty-phone';
import { DRAFT, WRITING_ACTIONS } from './writing-actions';

const OUT_OF_STORAGE = [{ title: 'Failed', message: expect.stringContaining('out of storage') }];

const twoDaysOn = () => new Date('2027-01-10T12:00Z');
const asScreensDo = (services, action) => () => orShowFailure(services, 'Failed', action);

async function ready({ start = DRAFT, prepare }) {
  const { services, during } = faultyPhone();
  const phone = await restart(services);
  await storeLedgers(phone, [start]);
  await openSettlement(phone, start.settlement.id);
  await prepare?.(phone);
  return { phone, services, during };
}

/** A copy that could not be removed, or that a library left half made, waits for the next start. */
function withoutStuckCopy({ ledgers, files }, { method, target }) {
  const isStuck =
    target.includes('/cache/') && (method === 'remove' || target.includes('temporary'));
  const rest = Object.entries(files).filter(([uri]) => !(isStuck && uri.startsWith(target)));
  return { ledgers, files: Object.fromEntries(rest) };
}

describe.for(Object.entries(WRITING_ACTIONS))('%s', async ([, action]) => {
  const clean = await ready(action);
  const before = await everythingOn(clean.phone);
  const calls = await clean.during(() => action.run(clean.phone));
  const after = await everythingOn(clean.phone);
  const shares = clean.services.shared.length > 0;

  it('either changes the data or shares it, when nothing fails', () => {
    expect(isDeepStrictEqual(before, after)).toBe(shares);
  });

  it(`survives a full disk at each of its ${calls.length} calls`, async () => {
    for (const step of calls.keys()) {
      const { phone, services, during } = await ready(action);
      const tried = asScreensDo(services, () => action.run(phone));
      const failed = (await during(tried, { fault: 'a full disk', step }))[step];
      const where = `${failed.method} ${failed.target}`;

      const isRefused = services.alerts.length > 0;
      const expected = isRefused ? before : after;
      expect(withoutStuckCopy(await everythingOn(phone), failed), where).toEqual(expected);
      expect(phone.store.getState().ledger, where).toEqual(
        await phone.repository.loadLedger(DRAFT.settlement.id),
      );
      if (isRefused) expect(services.alerts, where).toEqual(OUT_OF_STORAGE);
      else expect(services.shared, where).toEqual(clean.services.shared);

      // With space freed, the same tap works, on the same connection.
      if (isRefused) await action.run(phone);
      const { files } = await everythingOn(await restart({ ...services, now: twoDaysOn }));
      expect(Object.values(files), where).toEqual(Object.values(after.files));
      await services.database.close();
    }
  });

  it(`survives a kill at each of its ${calls.length} calls`, async () => {
    for (const [step, { method, target }] of calls.entries()) {
      const { phone, services, during } = await ready(action);
      await during(() => action.run(phone).catch(() => {}), { fault: 'a kill', step });

      // Another app may be reading what the share sheet offered, so that is kept for a day.
      if ([...services.files.contents.keys()].some((uri) => uri.endsWith('.offered'))) {
        services.now = twoDaysOn;
      }
      const found = await everythingOn(await restart(services));
      const isBefore = isDeepStrictEqual(found.ledgers, before.ledgers);
      expect(found, `${method} ${target}`).toEqual(isBefore ? before : after);
      await services.database.close();
    }
  });
});

describe('migrating', async () => {
  const schemaOf = async ({ database }) => [
    ...(await database.query('PRAGMA user_version')),
    ...(await database.query('SELECT sql FROM sqlite_schema')),
  ];
  const clean = faultyPhone();
  const before = await schemaOf(clean.services);
  const calls = await clean.during(clean.services.openRepository);
  const after = await schemaOf(clean.services);

  it.for(FAULTS)(`survives %s at each of its ${calls.length} calls`, async (fault) => {
    for (const step of calls.keys()) {
      const { services, during } = faultyPhone();
      await during(asScreensDo(services, services.openRepository), { fault, step });
      if (fault === 'a full disk') expect(services.alerts).toEqual(OUT_OF_STORAGE);
      expect([before, after]).toContainEqual(await schemaOf(services));
      await restart(services);
      expect(await schemaOf(services)).toEqual(after);
    }
  });
});

describe('clearing up after a kill', async () => {
  async function killedMidway() {
    const { phone, services, during } = await ready({});
    const { files } = services;
    const whole = await everythingOn(phone);
    await files.move(
      files.documentUri('receipts/r1.jpg'),
      files.documentUri('receipts/r1.jpg.part'),
    );
    await files.write(files.documentUri('receipts/unsaved.jpg.part'), sourceBytes('unsaved'));
    await files.write(files.documentUri('receipts/deleted.jpg'), sourceBytes('deleted'));
    await files.write(files.cacheUri('picked.jpg'), sourceBytes('unsaved'));
    return { services, during, whole };
  }
  const clean = await killedMidway();
  const calls = await clean.during(() => restart(clean.services));

  it.for(FAULTS)(`survives %s at each of its ${calls.length} calls`, async (fault) => {
    for (const step of calls.keys()) {
      const { services, during, whole } = await killedMidway();
      await during(() => restart(services).catch(() => {}), { fault, step });
      expect(await everythingOn(await restart(services))).toEqual(whole);
    }
  });
});
