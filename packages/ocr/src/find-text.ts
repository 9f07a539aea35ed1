import { boxAround, cornersOf, type Box } from './box';
import { detectIn } from './detect';
import type { Sheet } from './sheet';
import { isLong, mainAngle, textHeightOf } from './text-boxes';

const SURVEY_PIXELS = 230_000;
/** However long a receipt is, it is surveyed at least this wide. */
const SURVEY_WIDTH = 384;
/** For a receipt so far away that the survey made little of it. */
const SEARCH_PIXELS = 2_000_000;
const MOST_PIXELS = 6_000_000;
const MOST_ENLARGEMENT = 3;
/** In the map's pixels. Below the least, rows run together and short texts go missing. */
const LEAST_TEXT_HEIGHT = 14;
const GOOD_TEXT_HEIGHT = 24;
const MOST_SLANT = Math.PI / 12;
const LEAST_COVER = 0.2;
const FEW_LINES = 10;

/** The whole sheet. A long one that lies on its side is stood up, since windows go downwards. */
function wholeOf({ width, height }: Sheet): Box {
  const centre = { x: width / 2, y: height / 2 };
  return width > 2 * height
    ? { ...centre, angle: Math.PI / 2, width: height, height: width }
    : { ...centre, angle: 0, width, height };
}

const pixelsIn = ({ width, height }: Box) => width * height;
const scaleTo = (pixels: number, area: Box) => Math.sqrt(pixels / pixelsIn(area));
const textAreaOf = (boxes: readonly Box[]) => boxAround(boxes.flatMap(cornersOf), mainAngle(boxes));

const bounded = (scale: number, area: Box) =>
  Math.min(scale, MOST_ENLARGEMENT, scaleTo(MOST_PIXELS, area));

/**
 * Surveys the sheet cheaply, which is enough for most. Where the text turns out small, far away
 * or turned, looks again at its area alone, straightened and at a size that suits the network.
 */
export async function findText(sheet: Sheet): Promise<Box[]> {
  const whole = wholeOf(sheet);
  const shortSide = Math.min(whole.width, whole.height);
  let scale = bounded(Math.max(scaleTo(SURVEY_PIXELS, whole), SURVEY_WIDTH / shortSide), whole);
  let boxes = await detectIn(sheet, whole, scale);

  const isNear = boxes.length > 0 && pixelsIn(textAreaOf(boxes)) >= LEAST_COVER * pixelsIn(whole);
  if (!isNear && boxes.filter(isLong).length < FEW_LINES && scale < 1) {
    scale = Math.min(1, Math.max(scale, scaleTo(SEARCH_PIXELS, whole)));
    boxes = await detectIn(sheet, whole, scale);
  }
  const textHeight = textHeightOf(boxes);
  if (textHeight === undefined) return [];

  const text = textAreaOf(boxes);
  const isStraight = Math.abs(Math.sin(text.angle - whole.angle)) < Math.sin(MOST_SLANT);
  if (isNear && isStraight && textHeight * scale >= LEAST_TEXT_HEIGHT) return boxes;

  const area = {
    ...text,
    width: text.width + 8 * textHeight,
    height: text.height + 12 * textHeight,
  };
  return detectIn(sheet, area, bounded(GOOD_TEXT_HEIGHT / textHeight, area));
}
