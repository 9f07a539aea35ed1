import { isPlaced } from './layout/upright';
import { addsUp } from './meaning/doubts';
import { analyse, readingOf, type Analysis } from './parse-receipt';
import type {
  Reading,
  ReadingContext,
  RecognizedLine,
  RecognizeOptions,
  Recognizer,
} from './types';

/** The first look's share of the progress bar. */
const FIRST_LOOK = 0.85;
const SECOND_LOOK_BOXES = 40;

/** The least certain of the boxes that may hold a price. */
function doubtfulBoxes({ entries, steps }: Analysis) {
  const [first, last] = [steps[0]?.at ?? 0, steps.at(-1)?.at ?? -1];
  return entries
    .slice(Math.max(0, first - 2), last + 3)
    .flatMap(({ row }) =>
      row
        .map(({ line }) => line)
        .filter(({ text }) => /\d/.test(text))
        .slice(-1),
    )
    .filter(isPlaced)
    .sort((a, b) => a.confidence - b.confidence)
    .slice(0, SECOND_LOOK_BOXES);
}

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
  const boxes = addsUp(analysis.steps) ? [] : doubtfulBoxes(analysis);
  if (boxes.length > 0) {
    const regions = boxes.map(({ page = 1, corners }) => ({ page, corners }));
    const again = await recognizer.recognize(path, { ...stage(FIRST_LOOK, 1), regions });
    const others = new Map<RecognizedLine, string>(
      boxes.map((box, at) => [box, again.lines[at]?.text ?? '']),
    );
    analysis = analyse(lines, context.currency, others);
  }
  report(1);
  return readingOf(analysis, context);
}
