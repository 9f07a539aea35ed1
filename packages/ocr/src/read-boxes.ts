import { sumOf } from '@tallyslip/core';
import { cropOf, upsideDown, type Box } from './box';
import { decode, type Text } from './decode';
import type { Sheet } from './sheet';

export interface ReadBox extends Text {
  box: Box;
}

export interface Reader {
  sheet: Sheet;
  characters: readonly string[];
}

const CROP_HEIGHT = 48;
/** The network gives one step for each 8 pixels. */
const STEP_WIDTH = 8;
const LEAST_STEPS = 3;
const MOST_STEPS = 400;
/** Time goes in step with a crop's width, and the network reads squeezed print nearly as well. */
const SQUEEZE = 0.6;
const BATCH = 6;
const SAMPLES = 3;
const SURE = 0.9;

async function read({ sheet, characters }: Reader, boxes: readonly Box[], stretch: number) {
  const crops = boxes.map((box) => {
    const steps = Math.round((stretch * CROP_HEIGHT * box.width) / box.height / STEP_WIDTH);
    const width = STEP_WIDTH * Math.min(MOST_STEPS, Math.max(LEAST_STEPS, steps));
    return cropOf(box, { width, height: CROP_HEIGHT });
  });
  const steps = await sheet.recognize(crops);
  return boxes.map((box, index): ReadBox => ({ box, ...decode(steps[index]!, characters) }));
}

async function inBatches(
  boxes: readonly Box[],
  readBatch: (batch: Box[]) => Promise<ReadBox[]>,
  onProgress: (fraction: number) => void,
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
export async function readBoxes(
  reader: Reader,
  boxes: readonly Box[],
  onProgress: (fraction: number) => void,
): Promise<ReadBox[]> {
  const oddness = ({ width, height }: Box) => Math.abs(width / height - 7);
  const rest = [...boxes].sort((a, b) => oddness(a) - oddness(b));
  const samples = rest.splice(0, SAMPLES);
  const skim = (batch: Box[]) => read(reader, batch, SQUEEZE);

  const upright = await skim(samples);
  if (confidenceOf(upright) < SURE) {
    const turned = await skim(samples.map(upsideDown));
    if (confidenceOf(turned) > confidenceOf(upright)) {
      return [...turned, ...(await inBatches(rest.map(upsideDown), skim, onProgress))];
    }
  }
  return [...upright, ...(await inBatches(rest, skim, onProgress))];
}

/** The second look: reads each box again, unsqueezed, and keeps their order. */
export const rereadBoxes = (
  reader: Reader,
  boxes: readonly Box[],
  onProgress: (fraction: number) => void,
): Promise<ReadBox[]> => inBatches(boxes, (batch) => read(reader, batch, 1.1), onProgress);
