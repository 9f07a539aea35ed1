import fc from 'fast-check';
import { expect, it } from 'vitest';
import { draftLedgers, finalizedLedgers } from '../../../../test/support/arbitraries';
import {
  CONTEXT,
  edited,
  finalized,
  ledger,
  line,
  NOW,
  receipt,
} from '../../../../test/support/ledgers';
import { randomEdits } from '../../../../test/support/random-edits';
import { settle } from '../calc/settle';
import { attempt } from '../errors';
import { checkLedger } from '../rules/check-ledger';
import { applyEdit } from './apply';
import { addPerson } from './people';
import { changeDetails, finalize, newLedger, reopen } from './settlement';

const dinner = ledger([receipt({ lines: [line(3000, ['ana', 'ben'])] })]);
const tried = (trip, edit) => attempt(() => edited(trip, edit)).value ?? trip;

it('fixes the exponent by the currency, which locks with the first receipt', () => {
  const inYen = changeDetails({ title: ' Tokyo ', currencyCode: 'JPY' });
  expect(edited(ledger(), inYen).settlement).toMatchObject({ title: 'Tokyo', minorExponent: 0 });
  expect(() => edited(dinner, inYen)).toThrow('The currency cannot change');
  expect(
    edited(dinner, changeDetails({ title: 'Porto', currencyCode: 'USD' })).settlement.title,
  ).toBe('Porto');
});

it('names everything that blocks finalizing', () => {
  const empty = newLedger({ title: 'Porto', currencyCode: 'EUR' }, CONTEXT);
  expect(() => edited(empty, finalize)).toThrow('Add at least 2 people. Add a receipt.');
  expect(() => edited(dinner, finalize)).toThrow('Not ready to finalize. Review R1 Café.');
});

it('stores a snapshot on finalizing, and discards it on reopening', () => {
  const closed = finalized(dinner);
  expect(closed).toMatchObject({
    settlement: { status: 'finalized', finalizedAt: NOW },
    snapshot: settle(dinner),
  });
  expect(() => edited(closed, addPerson('Dee'))).toThrow('Reopen it to make changes.');
  expect(edited(closed, reopen())).toStrictEqual({ ...dinner, receipts: closed.receipts });
});

it('notes the time of an edit', () => {
  const now = '2027-02-01T00:00:00.000Z';
  const { settlement } = applyEdit(dinner, addPerson('Dee'), { ...CONTEXT, now });
  expect(settlement).toMatchObject({ createdAt: NOW, updatedAt: now });
});

it('lets no edit but reopening change a finalized settlement', () => {
  fc.assert(
    fc.property(finalizedLedgers, randomEdits, (closed, edits) => {
      const results = edits.map((edit) => tried(closed, edit));
      expect(results.filter((result) => result !== closed && result.snapshot)).toEqual([]);
    }),
  );
});

it('keeps every rule through any run of edits, and never changes a ledger in place', () => {
  fc.assert(
    fc.property(draftLedgers, randomEdits, (start, edits) => {
      edits.reduce((trip, edit) => {
        const written = JSON.stringify(trip);
        const next = tried(trip, edit);
        expect(attempt(() => checkLedger(next)).error).toBeUndefined();
        expect(JSON.stringify(trip)).toBe(written);
        return next;
      }, start);
    }),
  );
});
