export const LIMITS = {
  amountMinor: 1e12,
  /** On the magnitudes in one settlement, so that every sum is a safe integer. */
  settlementMinor: 1e15,
  basisPoints: 100_000,
  quantity: 1_000_000,
  titleLength: 80,
  nameLength: 40,
  merchantLength: 80,
  descriptionLength: 200,
  people: 100,
  receipts: 2_000,
  linesPerReceipt: 2_000,
  adjustmentsPerReceipt: 50,
  sourceBytes: 25_000_000,
  sourcePixels: 65_000_000,
  recognizedPages: 5,
} as const;
