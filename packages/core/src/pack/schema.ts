import { currencies } from 'countries-list/currencies';
import * as v from 'valibot';
import { LIMITS } from '../model/limits';
import { inOrder } from '../model/order';
import {
  ADJUSTMENT_KINDS,
  ALLOCATIONS,
  SOURCE_KINDS,
  SOURCE_MIMES,
  SPLIT_MODES,
  type Adjustment,
  type Currency,
  type Ordered,
} from '../model/types';
import {
  between,
  flag,
  id,
  integer,
  label,
  list,
  name,
  number,
  oneOf,
  record,
  recordWith,
  text,
  time,
} from './fields';

// Withdrawn codes count too: a backup has to outlive its currency.
const EXPONENTS = new Map(Object.entries(currencies).map(([code, one]) => [code, one.decimals]));

const currency = {
  currencyCode: v.picklist([...EXPONENTS.keys()], 'an ISO 4217 code'),
  minorExponent: between(0, 3),
};

const withOwnExponent = <T extends Currency>(schema: v.GenericSchema<unknown, T>) =>
  v.pipe(
    schema,
    v.check(
      ({ currencyCode, minorExponent }) => EXPONENTS.get(currencyCode) === minorExponent,
      ({ input: { currencyCode } }) =>
        `given a minorExponent of ${EXPONENTS.get(currencyCode)} for ${currencyCode}`,
    ),
  );

const ordered = <T extends Ordered>(item: v.GenericSchema<unknown, T>) =>
  v.pipe(
    list(item),
    v.transform((items) => inOrder(items)),
  );

const sortOrder = between(-1e15, 1e15);
const page = between(1, 1e6);
const amount = between(-LIMITS.amountMinor, LIMITS.amountMinor);
const original = { originalMinor: amount };
const point = record({ x: number, y: number });

const line = recordWith(
  {
    id,
    description: label,
    quantity: number,
    amountMinor: amount,
    splitMode: oneOf(SPLIT_MODES),
    sortOrder,
    shares: list(
      recordWith({ personId: text }, { weight: integer, amountMinor: integer, ...original }),
    ),
  },
  {
    ocrConfidence: number,
    page,
    corners: v.strictTuple([point, point, point, point], 'four points'),
    doubtful: flag,
    followsLineId: text,
    ...original,
  },
);

const adjustment = v.pipe(
  recordWith(
    {
      id,
      kind: oneOf(ADJUSTMENT_KINDS),
      inputType: oneOf(['amount', 'percent']),
      value: integer,
      allocation: oneOf(ALLOCATIONS),
    },
    {
      label,
      customShares: list(recordWith({ personId: text, amountMinor: integer }, original)),
      onlyLines: recordWith({ lineIds: list(text) }, { basisPoints: integer }),
      originalMinor: between(0, LIMITS.amountMinor),
    },
  ),
  v.transform(({ customShares = [], ...rest }): Adjustment =>
    rest.allocation === 'custom' ? { ...rest, customShares } : rest,
  ),
);

const receipt = recordWith(
  {
    id,
    merchant: label,
    date: v.nullish(text, null),
    printedTotalMinor: v.nullish(amount, null),
    sourceKind: oneOf(SOURCE_KINDS),
    reviewState: oneOf(['unreviewed', 'reviewed']),
    sortOrder,
    payments: list(
      recordWith({ id, personId: text, amountMinor: v.nullish(integer, null) }, original),
    ),
    lines: ordered(line),
    adjustments: list(adjustment),
  },
  {
    sourceMime: oneOf(SOURCE_MIMES),
    sourceSha256: v.pipe(text, v.toLowerCase(), v.regex(/^[\da-f]{64}$/, '64 hex digits')),
    sourcePages: page,
    ocrText: text,
    repayment: flag,
    foreign: withOwnExponent(recordWith(currency, { totalMinor: amount })),
  },
);

const settlement = recordWith(
  {
    id,
    title: name,
    ...currency,
    status: oneOf(['draft', 'finalized']),
    createdAt: time,
    updatedAt: time,
  },
  { finalizedAt: time },
);

const snapshot = record({
  balances: list(
    record({ personId: text, paidMinor: integer, owedMinor: integer, netMinor: integer }),
  ),
  transfers: list(record({ fromId: text, toId: text, amountMinor: integer })),
  calcVersion: between(1, 1e6),
});

const entries = {
  settlement: withOwnExponent(settlement),
  people: ordered(record({ id, name, sortOrder })),
  receipts: ordered(receipt),
};

/** A pack's shape. It drops unknown fields, and gives a ledger in the form that is stored. */
export const packSchema = recordWith(entries, { snapshot });

export const packSchemaWithoutSnapshot = record(entries);
