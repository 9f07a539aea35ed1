import { blobsOf, runsOf, type Run } from './blobs';
import { cropOf, pointOf, type Box } from './box';
import type { Sheet } from './sheet';
import { textBoxes } from './text-boxes';

/** The network's sides are multiples of this. */
const CELL = 32;
/** Bounds the network's memory, and the time for which one map keeps the screen waiting. */
const WINDOW_PIXELS = 800_000;
/** The rows at a window's cut edge that are left to its neighbour, which sees them whole. */
const OVERLAP = CELL;

const inCells = (pixels: number) => Math.max(1, Math.ceil(pixels / CELL)) * CELL;

/**
 * The boxes of text in an area of the sheet, seen in windows from the top down. A `scaleDown`
 * larger than `scale` draws the rows apart.
 */
export async function detectIn(sheet: Sheet, area: Box, scale: number, scaleDown = scale) {
  const [width, height] = [inCells(area.width * scale), inCells(area.height * scaleDown)];
  const onSheet = (box: Box): Box => {
    const [across, down] = [Math.cos(box.angle) / scale, Math.sin(box.angle) / scaleDown];
    const lengthening = Math.hypot(across, down);
    return {
      ...pointOf(area, (box.x - width / 2) / scale, (box.y - height / 2) / scaleDown),
      angle: area.angle + Math.atan2(down, across),
      width: box.width * lengthening,
      height: box.height / (scale * scaleDown * lengthening),
    };
  };

  const windowRows = inCells(height / Math.ceil((width * height) / WINDOW_PIXELS));
  const runs: Run[][] = [];
  for (let from = 0; from < height; from += windowRows) {
    const to = Math.min(height, from + windowRows);
    const [top, bottom] = [Math.max(0, from - OVERLAP), Math.min(height, to + OVERLAP)];
    const band = { x: width / 2, y: (top + bottom) / 2, angle: 0, width, height: bottom - top };
    const map = await sheet.detect(cropOf(onSheet(band), band));
    runs.push(runsOf(map.subarray((from - top) * width, (to - top) * width), width, from));
  }
  return textBoxes(blobsOf(runs.flat())).map(onSheet);
}
