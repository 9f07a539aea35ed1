import {
  basisPointsOf,
  ensure,
  formatBasisPoints,
  limitedText,
  LIMITS,
  parseAmount,
  parsePercent,
  reduces,
  toBasisPoints,
  type Adjustment,
  type AdjustmentKind,
} from '@tallyslip/core';
import type { Rules } from '@/components/use-entry-form';
import {
  parseShares,
  typedMagnitude,
  typeShares,
  type Notation,
  type TypedShares,
} from './typed-shares';

export interface AdjustmentValues {
  kind: AdjustmentKind;
  label: string;
  inputType: Adjustment['inputType'];
  value: string;
  spread: Adjustment['allocation'] | 'lines';
  shares: TypedShares;
  lineIds: readonly string[];
}

export const newAdjustmentValues = (kind: AdjustmentKind): AdjustmentValues => ({
  kind,
  label: '',
  inputType: 'amount',
  value: '',
  spread: 'proportional',
  shares: {},
  lineIds: [],
});

export function adjustmentValues(adjustment: Adjustment, notation: Notation): AdjustmentValues {
  const { kind, label = '', value, allocation, customShares = [], onlyLines } = adjustment;
  const basisPoints = basisPointsOf(adjustment);
  return {
    kind,
    label,
    inputType: basisPoints === undefined ? 'amount' : 'percent',
    value:
      basisPoints === undefined
        ? typedMagnitude(value, notation)
        : formatBasisPoints(basisPoints, notation.locale),
    spread: onlyLines ? 'lines' : allocation,
    shares: typeShares(customShares, notation),
    lineIds: onlyLines?.lineIds ?? [],
  };
}

const validLabel = (text: string) => limitedText(text, 'A name', LIMITS.descriptionLength);

function parseValue({ kind, inputType, value }: AdjustmentValues, notation: Notation): number {
  if (inputType === 'amount') {
    const amount = parseAmount(value, notation.currency, notation.locale);
    ensure(
      amount >= 0 || reduces(kind),
      `A ${kind} cannot be negative. Choose Discount or Refund.`,
    );
    return Math.abs(amount);
  }
  const basisPoints = toBasisPoints(parsePercent(value, notation.locale));
  ensure(basisPoints !== null, 'A rate finer than 0.01% cannot be stored. Use its amount instead.');
  return basisPoints;
}

export const adjustmentRules = (notation: Notation): Rules<AdjustmentValues> => ({
  label: ({ label }) => validLabel(label),
  value: (values) => parseValue(values, notation),
  shares: ({ spread, shares }) => spread === 'custom' && parseShares(shares, notation),
  lineIds: ({ spread, lineIds }) =>
    ensure(spread !== 'lines' || lineIds.length > 0, 'Tick at least one line.'),
});

/** `base` brings along what the form does not show. */
export function toAdjustment(
  base: Pick<Adjustment, 'id'> & Partial<Adjustment>,
  values: AdjustmentValues,
  notation: Notation,
): Adjustment {
  const { customShares, onlyLines, label: _, ...kept } = base;
  const { kind, inputType, spread, lineIds } = values;
  const value = parseValue(values, notation);
  const label = validLabel(values.label);
  const common = { ...kept, ...(label && { label }), kind, inputType, value };
  if (spread === 'custom')
    return { ...common, allocation: spread, customShares: parseShares(values.shares, notation) };
  if (spread !== 'lines') return { ...common, allocation: spread };
  return {
    ...common,
    allocation: 'custom',
    onlyLines: { lineIds, ...(inputType === 'percent' && { basisPoints: value }) },
  };
}
