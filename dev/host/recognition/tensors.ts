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

/** The crop as a network takes it: a blue, a green and a red plane. */
export function cropTensor(page: Pixels, crop: Crop, { mean, deviation }: Scaling): Float32Array {
  const { data } = page;
  const { acrossX, acrossY, downX, downY, width, height } = crop;
  const [lastX, lastY, stride] = [page.width - 1, page.height - 1, page.width * 3];
  const columns = samplesAlong(acrossX, acrossY);
  const rows = samplesAlong(downX, downY);
  const full = 255 * columns * rows;
  const plane = width * height;
  const tensor = new Float32Array(3 * plane);

  for (let top = 0, at = 0; top < height; top++) {
    for (let left = 0; left < width; left++, at++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let row = 0; row < rows; row++) {
        const v = top + (row + 0.5) / rows;
        for (let column = 0; column < columns; column++) {
          const u = left + (column + 0.5) / columns;
          const x = Math.min(lastX, Math.max(0, crop.x + u * acrossX + v * downX - 0.5));
          const y = Math.min(lastY, Math.max(0, crop.y + u * acrossY + v * downY - 0.5));
          const wholeX = x | 0;
          const wholeY = y | 0;
          const nw = wholeY * stride + wholeX * 3;
          const ne = wholeX < lastX ? nw + 3 : nw;
          const sw = wholeY < lastY ? nw + stride : nw;
          const se = sw + ne - nw;
          const ofSe = (x - wholeX) * (y - wholeY);
          const ofNe = x - wholeX - ofSe;
          const ofSw = y - wholeY - ofSe;
          const ofNw = 1 - ofNe - ofSw - ofSe;
          const mix = (i: number) =>
            data[nw + i]! * ofNw +
            data[ne + i]! * ofNe +
            data[sw + i]! * ofSw +
            data[se + i]! * ofSe;
          red += mix(0);
          green += mix(1);
          blue += mix(2);
        }
      }
      tensor[at] = (blue / full - mean[0]) / deviation[0];
      tensor[plane + at] = (green / full - mean[1]) / deviation[1];
      tensor[2 * plane + at] = (red / full - mean[2]) / deviation[2];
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
    let best = start;
    for (let at = start + 1; at < start + classCount; at++) {
      if (probabilities[at]! > probabilities[best]!) best = at;
    }
    classes.push(best - start);
    scores.push(probabilities[best]!);
    spaces.push(probabilities[start + classCount - 1]!);
  }
  return { classes, scores, spaces };
}
