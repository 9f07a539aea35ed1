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
  const { x, y, acrossX, acrossY, downX, downY, width, height } = crop;
  const { data } = page;
  const [lastX, lastY, stride] = [page.width - 1, page.height - 1, 3 * page.width];
  const columns = samplesAlong(acrossX, acrossY);
  const rows = samplesAlong(downX, downY);
  const area = width * height;
  const tensor = new Float32Array(3 * area);

  for (let row = 0; row < height * rows; row++) {
    const v = (row + 0.5) / rows;
    const start = Math.floor(row / rows) * width;
    for (let column = 0; column < columns; column++) {
      const u = (column + 0.5) / columns;
      let atX = x + u * acrossX + v * downX - 0.5;
      let atY = y + u * acrossY + v * downY - 0.5;
      for (let to = start; to < start + width; to++, atX += acrossX, atY += acrossY) {
        // Each sample is mixed from the four pixels around it.
        const pageX = atX < 0 ? 0 : atX > lastX ? lastX : atX;
        const pageY = atY < 0 ? 0 : atY > lastY ? lastY : atY;
        const ofRight = pageX - (pageX | 0);
        const ofBelow = pageY - (pageY | 0);
        const right = ofRight > 0 ? 3 : 0;
        const below = ofBelow > 0 ? stride : 0;
        let at = (pageY | 0) * stride + 3 * (pageX | 0);
        for (let plane = 2; plane >= 0; plane--, at++) {
          const upper = data[at]! + (data[at + right]! - data[at]!) * ofRight;
          const lower =
            data[at + below]! + (data[at + below + right]! - data[at + below]!) * ofRight;
          tensor[plane * area + to]! += upper + (lower - upper) * ofBelow;
        }
      }
    }
  }

  for (let plane = 0; plane < 3; plane++) {
    const scale = 1 / (255 * columns * rows * deviation[plane]!);
    const shift = mean[plane]! / deviation[plane]!;
    for (let at = plane * area; at < (plane + 1) * area; at++)
      tensor[at] = tensor[at]! * scale - shift;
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
