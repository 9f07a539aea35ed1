import type { Adjustment, Line, Receipt } from './types';

/** Its total is money got back. */
export const isReturnSlip = ({ printedTotalMinor }: Receipt): boolean =>
  (printedTotalMinor ?? 0) < 0;

export const needsCheck = ({ doubtful, ocrConfidence }: Line): boolean =>
  doubtful === true || (ocrConfidence ?? 1) < 0.5;

/** The rate that was entered, on all the lines or only some. Undefined for a plain amount. */
export const basisPointsOf = ({ inputType, value, onlyLines }: Adjustment): number | undefined =>
  inputType === 'percent' ? value : onlyLines?.basisPoints;
