import {
  formatQuantity,
  negatedIf,
  parseAmount,
  parseQuantity,
  parseWeight,
  validDescription,
  type Line,
  type LineEntry,
  type LineShare,
  type SplitMode,
} from '@tallyslip/core';
import type { Rules } from '@/components/use-entry-form';
import {
  parseShares,
  typedMagnitude,
  typeShares,
  type Notation,
  type TypedShares,
} from './typed-shares';

export interface LineValues {
  description: string;
  quantity: string;
  amount: string;
  isRefund: boolean;
  splitMode: SplitMode;
  /** Its keys are the line's people, in every mode. */
  amounts: TypedShares;
  weights: TypedShares;
}

export const lineValues = (line: Line | undefined, notation: Notation) => ({
  description: line?.description ?? '',
  quantity: formatQuantity(line?.quantity ?? 1, notation.locale),
  amount: line ? typedMagnitude(line.amountMinor, notation) : '',
  splitMode: line?.splitMode ?? 'equal',
  amounts: typeShares(line?.shares ?? [], notation),
  weights: Object.fromEntries(
    (line?.shares ?? []).map(({ personId, weight = 1 }) => [personId, String(weight)]),
  ),
});

function signedAmount({ amount, isRefund }: LineValues, { currency, locale }: Notation) {
  const typed = parseAmount(amount, currency, locale);
  return negatedIf(isRefund && typed > 0, typed);
}

function sharesOf(
  { splitMode, amounts, weights }: LineValues,
  negative: boolean,
  notation: Notation,
): LineShare[] {
  if (splitMode === 'customAmount') {
    return parseShares(amounts, notation).map((share) => ({
      ...share,
      amountMinor: negatedIf(negative, share.amountMinor),
    }));
  }
  return Object.keys(amounts).map((personId) =>
    splitMode === 'equal'
      ? { personId }
      : { personId, weight: parseWeight(weights[personId] ?? '1') },
  );
}

export function lineRules(notation: Notation) {
  return {
    description: ({ description }) => validDescription(description),
    quantity: ({ quantity }) => parseQuantity(quantity.trim() || '1', notation.locale),
    amount: (values) => signedAmount(values, notation),
    amounts: (values) => sharesOf(values, false, notation),
  } satisfies Rules<LineValues>;
}

export function lineEntry(id: string, values: LineValues, notation: Notation): LineEntry {
  const rules = lineRules(notation);
  const amountMinor = rules.amount(values);
  const shares = sharesOf(values, amountMinor < 0, notation);
  const splitMode = shares.length > 0 ? values.splitMode : 'equal';
  return {
    id,
    description: rules.description(values),
    quantity: rules.quantity(values),
    amountMinor,
    splitMode,
    shares,
  };
}
