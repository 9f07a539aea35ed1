import type { Corners } from '@tallyslip/core';
import type { RecognizedLine } from '@tallyslip/core/reading';
import { fromFractions, toFractions, type Box } from './box';
import type { Text } from './decode';
import { findText } from './find-text';
import { readBoxes, rereadBoxes, type Progress } from './read-boxes';
import { inRows } from './reading-order';
import { withSheet, type PageJob, type Sheet } from './sheet';
import { textHeightOf } from './text-boxes';
import { untangled } from './untangle';

const USUAL_PIXELS = 4_000_000;
/** A whole phone photo, and the most that Android's engine can hold. */
const SHARP_PIXELS = 12_000_000;
/** In the sheet's pixels. */
const LEGIBLE_HEIGHT = 22;
/** About the share of a page's time that goes before its first box is read. */
const FINDING_SHARE = 0.25;

function wouldBeSharper(sheet: Sheet, boxes: readonly Box[]): boolean {
  const wasReduced = sheet.width * sheet.height > 0.95 * USUAL_PIXELS;
  return wasReduced && (textHeightOf(boxes) ?? Infinity) < LEGIBLE_HEIGHT;
}

const boxesAt = (places: readonly Corners[], sheet: Sheet) =>
  places.map((corners) => fromFractions(corners, sheet));

/** The page's lines, in rough rows. */
export async function readPage(job: PageJob, onProgress: Progress): Promise<RecognizedLine[][]> {
  async function readRows(sheet: Sheet, boxes: readonly Box[]) {
    onProgress(FINDING_SHARE);
    const texts = await readBoxes(sheet, boxes, (fraction) =>
      onProgress(FINDING_SHARE + (1 - FINDING_SHARE) * fraction),
    );
    return inRows(texts.filter(({ text }) => text !== '')).map((row) =>
      row.map(({ box, ...text }) => ({
        ...text,
        page: job.page,
        corners: toFractions(box, sheet),
      })),
    );
  }

  const { rows, places } = await withSheet(job, USUAL_PIXELS, async (sheet) => {
    const boxes = await untangled(sheet, await findText(sheet));
    return {
      rows: wouldBeSharper(sheet, boxes) ? undefined : await readRows(sheet, boxes),
      places: boxes.map((box) => toFractions(box, sheet)),
    };
  });
  return rows ?? withSheet(job, SHARP_PIXELS, (sheet) => readRows(sheet, boxesAt(places, sheet)));
}

export const rereadPlaces = (
  job: PageJob,
  places: readonly Corners[],
  onProgress: Progress,
): Promise<Text[]> =>
  withSheet(job, SHARP_PIXELS, (sheet) => rereadBoxes(sheet, boxesAt(places, sheet), onProgress));
