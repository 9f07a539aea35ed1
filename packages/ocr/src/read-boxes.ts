import { sumOf } from '@tallyslip/core';
import { batchesOf } from './batches';
import { upsideDown, type Box } from './box';
import type { Text } from './decode';
import { carefulLook, quickLook, UNMEASURED_PRINT, type Look, type Print } from './looks';
import { weightedMedian } from './median';
import type { Sheet } from './sheet';
import { textHeightOf } from './text-boxes';

export interface ReadBox extends Text {
  box: Box;
}

export type Progress = (fraction: number) => void;

const SAMPLES = 3;
const SURELY_UPRIGHT = 0.85;
/** Lenient, since the receipt's own sums catch a misread figure and ask for it again. */
const SURE_FIGURE = 0.8;
const SURE_WORDS = 0.7;
/** As long as a name. Rules of dashes and the small print are not worth reading twice. */
const NAME = /^(?=.*\p{L}).{3,23}$/u;
/** What could be part of an amount or a date. */
const FIGURE = /^.{0,7}\d.{0,3}$|\d[.,/-] ?\d/;
/** "5:59" or "5 59", where the mark was more likely a point. */
const NEARLY_A_PRICE = /^\D?\d{1,3}[^\d.,]\d\d$/;
const SURE_ODD_MARK = 0.92;
const LEAST_DENSITY = 1.4;

/** Keeps the boxes' order. */
async function read(sheet: Sheet, boxes: readonly Box[], look: Look, onProgress?: Progress) {
  const texts = new Map<Box, Text>();
  const whole = sumOf(boxes, look.stepsFor);
  let done = 0;
  for (const { items, steps } of batchesOf(boxes, look.stepsFor)) {
    const batch = await sheet.read(items.map((box) => look.crop(box, steps)));
    items.forEach((box, at) => texts.set(box, batch[at]!));
    done += sumOf(items, look.stepsFor);
    onProgress?.(done / whole);
  }
  return boxes.map((box): ReadBox => ({ box, ...texts.get(box)! }));
}

const confidenceOf = (texts: readonly Text[]) =>
  sumOf(texts, ({ confidence }) => confidence) / texts.length;

/** Reads a few boxes, to learn which way up the print is and how narrow. */
async function readSamples(sheet: Sheet, boxes: readonly Box[]) {
  const look = quickLook(UNMEASURED_PRINT);
  const upright = await read(sheet, boxes, look);
  const isSure = confidenceOf(upright) >= SURELY_UPRIGHT;
  const turned = isSure ? upright : await read(sheet, boxes.map(upsideDown), look);
  const isUpsideDown = confidenceOf(turned) > confidenceOf(upright);
  const samples = isUpsideDown ? turned : upright;
  const density = weightedMedian(
    samples,
    ({ box, text }) => (text.length * box.height) / box.width,
    ({ text }) => text.length,
  );
  return { samples, isUpsideDown, density: Math.max(LEAST_DENSITY, density ?? 0) };
}

function isDoubtful({ text, confidence }: Text): boolean {
  if (NEARLY_A_PRICE.test(text)) return confidence < SURE_ODD_MARK;
  return FIGURE.test(text) ? confidence < SURE_FIGURE : confidence < SURE_WORDS && NAME.test(text);
}

/** Reads what is in doubt again, carefully, and keeps the surer reading. */
async function checked(sheet: Sheet, texts: readonly ReadBox[], print: Print) {
  const doubtful = texts.filter(isDoubtful);
  const again = await read(
    sheet,
    doubtful.map(({ box }) => box),
    carefulLook(print),
  );
  return texts.map(
    (first) =>
      again.find(({ box, confidence }) => box === first.box && confidence > first.confidence) ??
      first,
  );
}

export async function readBoxes(sheet: Sheet, boxes: readonly Box[], onProgress: Progress) {
  // A word or two is cheap to read, and enough to judge by.
  const oddness = ({ width, height }: Box) => Math.abs(width / height - 6);
  const sorted = [...boxes].sort((a, b) => oddness(a) - oddness(b));
  const { samples, isUpsideDown, density } = await readSamples(sheet, sorted.slice(0, SAMPLES));
  const rest = sorted.slice(SAMPLES).map((box) => (isUpsideDown ? upsideDown(box) : box));
  const print = { density, boxHeight: textHeightOf(boxes) ?? Infinity };
  const texts = await read(sheet, rest, quickLook(print), onProgress);
  return checked(sheet, [...samples, ...texts], print);
}

/** The second look: reads each box again, larger, and keeps their order. */
export const rereadBoxes = (sheet: Sheet, boxes: readonly Box[], onProgress: Progress) =>
  read(sheet, boxes, carefulLook(UNMEASURED_PRINT), onProgress);
