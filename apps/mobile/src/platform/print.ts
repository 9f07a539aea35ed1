import { UserError } from '@tallyslip/core';
import { printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type { PrintJob } from './services';

// A web view that the system kills never answers.
const TIME_LIMIT_MS = 120_000;
const TOO_SLOW = 'This phone could not finish the PDF. Try again without the source appendices.';

const oneAtATime = pLimit(1);

export const print = ({ html, page: { width, height } }: PrintJob): Promise<string> =>
  oneAtATime(async () => {
    const printing = printToFileAsync({
      html,
      width: Math.round(width),
      height: Math.round(height),
      // Otherwise Android prints at the phone's text size, and the pages overflow.
      textZoom: 100,
    });
    const limit = { milliseconds: TIME_LIMIT_MS, message: new UserError(TOO_SLOW) };
    return (await pTimeout(printing, limit)).uri;
  });
