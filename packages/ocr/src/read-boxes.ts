import { sumOf } from '@tallyslip/core';
import { cropOf, upsideDown, type Box } from './box';
import { decode, type Text } from './decode';
import { weightedMedian } from './median';
import type { Sheet } from './sheet';

export interface ReadBox extends Text {
  box: Box;
}

export interface Reader {
  sheet: Sheet;
  characters: readonly string[];
}

export type Progress = (fraction: number) => void;

const CROP_HEIGHT = 48;
/** The network gives one step for each 8 pixels, and its time goes in step with them. */
const STEP_WIDTH = 8;
const LEAST_STEPS = 4;
const MOST_STEPS = 400;
/** With fewer, there is no room for the blank that keeps "00" from reading as "0". */
const STEPS_PER_CHARACTER = 2.2;
const MARGIN_STEPS = 3;
/** Enough for a price, even in the tall and narrow print of a total. */
const PRICE_STEPS = 20;
const MOST_STRETCH = 1.5;
const RETRY_STRETCH = 1.4;
const BATCH = 6;
const SAMPLES = 3;
const SURE = 0.9;
const RETRY_BELOW = 0.93;

/** How many steps the box takes when it is neither squeezed nor stretched. */
const naturalSteps = ({ width, height }: Box) => (CROP_HEIGHT * width) / height / STEP_WIDTH;

async function read(reader: Reader, boxes: readonly Box[], stepsFor: (box: Box) => number) {
  if (boxes.length === 0) return [];
  const crops = boxes.map((box) => {
    const steps = Math.min(MOST_STEPS, Math.max(LEAST_STEPS, Math.round(stepsFor(box))));
    return cropOf(box, { width: STEP_WIDTH * steps, height: CROP_HEIGHT });
  });
  const steps = await reader.sheet.recognize(crops);
  return boxes.map((box, index): ReadBox => ({ box, ...decode(steps[index]!, reader.characters) }));
}

async function inBatches(
  boxes: readonly Box[],
  onProgress: Progress,
  readBatch: (batch: Box[]) => Promise<ReadBox[]>,
) {
  const done: ReadBox[] = [];
  while (done.length < boxes.length) {
    done.push(...(await readBatch(boxes.slice(done.length, done.length + BATCH))));
    onProgress(done.length / boxes.length);
  }
  return done;
}

const confidenceOf = (texts: readonly Text[]) =>
  sumOf(texts, ({ confidence }) => confidence) / texts.length;

/** Reads every box. A few of a word or two go first, to tell which way up the text is. */
export async function readBoxes(reader: Reader, boxes: readonly Box[], onProgress: Progress) {
  const oddness = ({ width, height }: Box) => Math.abs(width / height - 6);
  let rest = [...boxes].sort((a, b) => oddness(a) - oddness(b));
  const first = rest.splice(0, SAMPLES);

  let samples = await read(reader, first, naturalSteps);
  if (confidenceOf(samples) < SURE) {
    const turned = await read(reader, first.map(upsideDown), naturalSteps);
    if (confidenceOf(turned) > confidenceOf(samples))
      [samples, rest] = [turned, rest.map(upsideDown)];
  }
  const density =
    weightedMedian(
      samples,
      ({ box, text }) => text.length / naturalSteps(box),
      ({ text }) => text.length,
    ) ?? 0;
  const squeeze = Math.max(0.5, Math.round(10 * STEPS_PER_CHARACTER * density) / 10);
  const stepsFor = (box: Box) =>
    Math.max(
      squeeze * naturalSteps(box) + MARGIN_STEPS,
      Math.min(PRICE_STEPS, MOST_STRETCH * naturalSteps(box)),
    );

  return [
    ...samples,
    ...(await inBatches(rest, onProgress, async (batch) => {
      const texts = await read(reader, batch, stepsFor);
      const doubtful = texts.filter(
        ({ text, confidence }) => confidence < RETRY_BELOW && /\d/.test(text),
      );
      const again = await read(
        reader,
        doubtful.map(({ box }) => box),
        (box) => RETRY_STRETCH * stepsFor(box),
      );
      return texts.map(
        (text) =>
          again.find(({ box, confidence }) => box === text.box && confidence > text.confidence) ??
          text,
      );
    })),
  ];
}

/** The second look: reads each box again, unsqueezed, and keeps their order. */
export const rereadBoxes = (reader: Reader, boxes: readonly Box[], onProgress: Progress) =>
  inBatches(boxes, onProgress, (batch) =>
    read(reader, batch, (box) => 1.1 * naturalSteps(box) + 10),
  );
