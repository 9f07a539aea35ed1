import { isConverted, type Receipt } from '@tallyslip/core';
import { useScreenState } from '@/state/hooks';

/** The receipt as it last stood converted, which the undo history holds during a correction. */
export const useLastConversion = (current: Receipt): Receipt | undefined =>
  useScreenState(({ undoable }) =>
    [...undoable.map(({ receipt }) => receipt), current]
      .filter((one) => one.id === current.id && isConverted(one))
      .pop(),
  );
