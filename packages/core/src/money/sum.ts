export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((total, item) => total + valueOf(item), 0);

/** Subtracts from zero, because `-0` would print and compare as a different amount. */
export const negatedIf = (negative: boolean, amount: number): number =>
  negative ? 0 - amount : amount;
