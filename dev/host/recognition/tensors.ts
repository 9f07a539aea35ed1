import type { Crop, Steps } from '@tallyslip/ocr';

export interface Pixels {
  /** Red, green and blue, row by row. */
  data: Uint8Array;
  width: number;
  height: number;
}

type PerPlane = readonly [blue: number, green: number, red: number];

/** A network takes (value / 255 − mean) / deviation. */
export interface Scaling {
  mean: PerPlane;
  deviation: PerPlane;
}

export const DETECTION: Scaling = { mean: [0.485, 0.456, 0.406], deviation: [0.229, 0.224, 0.225] };
export const RECOGNITION: Scaling = { mean: [0.5, 0.5, 0.5], deviation: [0.5, 0.5, 0.5] };

const samplesAlong = (x: number, y: number) => Math.max(1, Math.ceil(Math.hypot(x, y) / 2));
const mix = (from: number, to: number, share: number) => from + (to - from) * share;

/** Adds to `sum` the page's colour at a point, mixed from the four pixels around it. */
function addSample(sum: Float64Array, { data, width, height }: Pixels, atX: number, atY: number) {
  const x = Math.min(width - 1, Math.max(0, atX - 0.5));
  const y = Math.min(height - 1, Math.max(0, atY - 0.5));
  const left = x | 0;
  const top = y | 0;
  const right = x > left ? 3 : 0;
  const below = y > top ? 3 * width : 0;
  for (let channel = 0, at = 3 * (top * width + left); channel < 3; channel++, at++) {
    const upper = mix(data[at]!, data[at + right]!, x - left);
    const lower = mix(data[at + below]!, data[at + below + right]!, x - left);
    sum[channel]! += mix(upper, lower, y - top);
  }
}

/** The crop as a network takes it: a blue, a green and a red plane. */
export function cropTensor(page: Pixels, crop: Crop, { mean, deviation }: Scaling): Float32Array {
  const { x, y, acrossX, acrossY, downX, downY, width, height } = crop;
  const columns = samplesAlong(acrossX, acrossY);
  const rows = samplesAlong(downX, downY);
  const white = 255 * columns * rows;
  const tensor = new Float32Array(3 * width * height);
  const sum = new Float64Array(3);

  for (let top = 0; top < height; top++) {
    for (let left = 0; left < width; left++) {
      for (let v = top + 0.5 / rows; v < top + 1; v += 1 / rows) {
        for (let u = left + 0.5 / columns; u < left + 1; u += 1 / columns) {
          addSample(sum, page, x + u * acrossX + v * downX, y + u * acrossY + v * downY);
        }
      }
      for (let plane = 0; plane < 3; plane++) {
        tensor[(plane * height + top) * width + left] =
          (sum[2 - plane]! / white - mean[plane]!) / deviation[plane]!;
        sum[2 - plane] = 0;
      }
    }
  }
  return tensor;
}

export function byteMap(probabilities: Float32Array): Uint8Array {
  const map = new Uint8Array(probabilities.length);
  for (let at = 0; at < map.length; at++) map[at] = probabilities[at]! * 255 + 0.5;
  return map;
}

/** `probabilities` holds `classCount` of them for each step. */
export function bestClasses(probabilities: Float32Array, classCount: number): Steps {
  const classes: number[] = [];
  const scores: number[] = [];
  const spaces: number[] = [];
  for (let start = 0; start < probabilities.length; start += classCount) {
    let best = 0;
    let score = 0;
    // They sum to 1, so nothing beats more than a half.
    for (let found = 0; found < classCount && score <= 0.5; found++) {
      if (probabilities[start + found]! <= score) continue;
      best = found;
      score = probabilities[start + found]!;
    }
    classes.push(best);
    scores.push(score);
    spaces.push(probabilities[start + classCount - 1]!);
  }
  return { classes, scores, spaces };
}
