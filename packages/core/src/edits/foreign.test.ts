import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { finalizedLedgers } from '../../../../test/support/arbitraries';
import {
  adjustment,
  amountsOf,
  customLine,
  edited,
  ledger,
  line,
  netsOf,
  owedOnFirst,
  receipt,
  withFirstReceipt,
} from '../../../../test/support/ledgers';
import { positiveAmounts } from '../../../../test/support/recipes';
import { breakdownOf } from '../calc/breakdown';
import { attempt } from '../errors';
import { currencyOf } from '../money/currencies';
import { sumOf } from '../money/sum';
import { saveAdjustment } from './adjustments';
import { convertReceipt, originalsOf, setReceiptCurrency, undoConversion } from './foreign';
import { paintLine, removeLine, saveLine } from './lines';
import { setPayments } from './payments';
import { markReviewed, setPrintedTotal } from './receipts';
import { reopen } from './settlement';

const breakdownOfFirst = ({ receipts, people }) => breakdownOf(receipts[0], people);
function amountsOn(trip) {
  const { lines, adjustments } = breakdownOfFirst(trip);
  return [...lines, ...adjustments].map(({ amountMinor }) => amountMinor);
}

describe('¥1,500 charged as $9.87', () => {
  const [ramen, tax] = [line(900, ['ana']), adjustment('tax', 2500, { inputType: 'percent' })];
  const inYen = ledger([
    receipt({
      foreign: currencyOf('JPY'),
      lines: [ramen, customLine(300, { ben: 200, cy: 100 })],
      adjustments: [tax],
    }),
  ]);
  const converted = withFirstReceipt(inYen, convertReceipt(987));

  it('cannot be reviewed, and is not counted, until it is converted', () => {
    expect(() => withFirstReceipt(inYen, markReviewed)).toThrow('reviewed only when');
    expect(netsOf(inYen)).toEqual({ ana: 0, ben: 0, cy: 0 });
    expect(netsOf(withFirstReceipt(converted, markReviewed))).toEqual({
      ana: 247,
      ben: -165,
      cy: -82,
    });
  });

  it('is rescaled, and keeps the amounts in yen', () => {
    expect(amountsOn(converted)).toEqual([592, 198, 197]);
    expect(originalsOf(converted.receipts[0])).toEqual([900, 300, 300]);
    expect(converted.receipts[0]).toMatchObject({
      printedTotalMinor: 987,
      foreign: { totalMinor: 1500 },
    });
  });

  it('can still change hands', () => {
    const changed = withFirstReceipt(
      converted,
      paintLine(ramen.id, ['cy']),
      saveAdjustment({ ...tax, inputType: 'amount', value: 197, allocation: 'equal' }),
    );
    expect(owedOnFirst(changed)).toEqual({ ana: 362, ben: 198, cy: 427 });
    expect(owedOnFirst(withFirstReceipt(changed, undoConversion))).toEqual({
      ana: 550,
      ben: 300,
      cy: 650,
    });
  });

  it.for([
    saveLine({ ...ramen, amountMinor: 600 }),
    saveLine(line(5, [])),
    removeLine(ramen.id),
    setPrintedTotal(1000),
  ])('has its amounts changed only in yen (%#)', (change) =>
    expect(() => withFirstReceipt(converted, change)).toThrow('converted from JPY'),
  );

  it.for([
    ['add up to the printed JPY total first', 987, [setPrintedTotal(1501)]],
    ['payments add up in JPY first', 987, [setPayments(amountsOf({ ana: 1, ben: 1 }))]],
    ['one of the payers with nothing', 1, [setPayments(amountsOf({ ana: 1000, ben: 500 }))]],
    ['must be more than 0', 0, []],
    ['too large', 1e12 + 1, []],
    ['own currency first', 987, [setReceiptCurrency('USD')]],
  ])('is refused with “%s”', ([cause, charged, changes]) => {
    expect(() => withFirstReceipt(inYen, ...changes, convertReceipt(charged))).toThrow(cause);
  });
});

it('keeps the figures as they read when a receipt’s currency is chosen', () => {
  const restated = (amount, ...codes) =>
    withFirstReceipt(
      ledger([receipt({ lines: [customLine(amount, { ben: amount })] })]),
      ...codes.map(setReceiptCurrency),
    );
  expect(owedOnFirst(restated(150_000, 'JPY'))).toEqual({ ben: 1500 });
  expect(owedOnFirst(restated(1325, 'KWD'))).toEqual({ ben: 13_250 });
  expect(netsOf(restated(1325, 'KWD', 'CHF', 'USD')).ben).toBe(-1325);
  expect(() => restated(1325, 'JPY')).toThrow('more decimals than JPY has');
});

describe('converting any receipt', () => {
  const inFrancs = finalizedLedgers.map((trip) =>
    withFirstReceipt(edited(trip, reopen()), undoConversion, (one) => ({
      ...one,
      foreign: currencyOf('CHF'),
    })),
  );
  const law = (name, check) =>
    it(name, () => {
      const property = fc.property(inFrancs, positiveAmounts, (start, charged) => {
        const { value: converted } = attempt(() =>
          withFirstReceipt(start, convertReceipt(charged)),
        );
        fc.pre(converted !== undefined);
        check(start, converted, charged);
      });
      fc.assert(property, { numRuns: 200 });
    });

  law(
    'makes its amounts and its payments sum exactly to the charge',
    (start, converted, charged) => {
      const total = Math.sign(start.receipts[0].printedTotalMinor) * charged;
      expect(sumOf(amountsOn(converted), Number)).toBe(total);
      expect(sumOf([...breakdownOfFirst(converted).paid.values()], Number)).toBe(total);
    },
  );

  law('leaves each amount within one unit of its exact value', (start, converted, charged) => {
    const rate = charged / Math.abs(start.receipts[0].printedTotalMinor);
    amountsOn(start).forEach((original, at) => {
      expect(Math.abs(amountsOn(converted)[at] - original * rate)).toBeLessThan(1);
    });
  });

  law('goes back to the same amounts, shares and payments', (start, converted) => {
    const figuresOf = (trip) => [amountsOn(trip), owedOnFirst(trip), breakdownOfFirst(trip).paid];
    expect(figuresOf(withFirstReceipt(converted, undoConversion))).toEqual(figuresOf(start));
  });

  law('leaves no trace of a charge that was mistyped first', (start, converted) => {
    const right = convertReceipt(Math.abs(start.receipts[0].printedTotalMinor));
    expect(withFirstReceipt(converted, right)).toEqual(withFirstReceipt(start, right));
  });
});
