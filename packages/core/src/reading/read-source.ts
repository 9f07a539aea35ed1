import { analyse, readingOf } from './parse-receipt';
import { looksAt, mergeLooks } from './second-look';
import type { Reading, ReadingContext, RecognizeOptions, Recognizer } from './types';

/** The first look's share of the progress bar. */
const FIRST_LOOK = 0.85;
/** A reading that costs no more than this adds up without strain. */
const CONVINCING = 4;

/** Reads a photo or a PDF. Where it does not add up, the doubtful boxes are read again, larger. */
export async function readSource(
  recognizer: Recognizer,
  path: string,
  context: ReadingContext,
  { onProgress, signal }: Omit<RecognizeOptions, 'regions'> = {},
): Promise<Reading> {
  let progress = 0;
  const report = (fraction: number) => onProgress?.((progress = Math.max(progress, fraction)));
  const stage = (from: number, to: number): RecognizeOptions => ({
    onProgress: (fraction) => report(from + fraction * (to - from)),
    ...(signal && { signal }),
  });

  const { lines } = await recognizer.recognize(path, stage(0, FIRST_LOOK));
  let analysis = analyse(lines, context.currency);
  const looks = analysis.cost > CONVINCING ? looksAt(analysis) : [];
  if (looks.length > 0) {
    const regions = looks.map(({ region }) => region);
    const again = await recognizer
      .recognize(path, { ...stage(FIRST_LOOK, 1), regions })
      .catch((error: unknown) => {
        if (signal?.aborted) throw error;
        // The first look is still worth having.
        return { lines: [] };
      });
    const merged = mergeLooks(lines, looks, again.lines);
    analysis = analyse(merged.lines, context.currency, merged.others);
  }
  report(1);
  return readingOf(analysis, context);
}
