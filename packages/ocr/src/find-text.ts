import { boxAround, cornersOf, type Box } from './box';
import { detectIn } from './detect';
import type { Sheet } from './sheet';
import { mainAngle, textHeightOf } from './text-boxes';

const SURVEY_PIXELS = 400_000;
/** However long a receipt is, it is surveyed at least this wide. */
const SURVEY_WIDTH = 384;
const MOST_PIXELS = 6_000_000;
const MOST_ENLARGEMENT = 3;
/** In the map's pixels. Below this height rows run together and short texts go missing. */
const LEAST_TEXT_HEIGHT = 13;
const GOOD_TEXT_HEIGHT = 20;
const MOST_SLANT = Math.PI / 12;

/** The whole sheet. A long one that lies on its side is stood up, since windows go downwards. */
function wholeOf({ width, height }: Sheet): Box {
  const centre = { x: width / 2, y: height / 2 };
  return width > 2 * height
    ? { ...centre, angle: Math.PI / 2, width: height, height: width }
    : { ...centre, angle: 0, width, height };
}

const scaleTo = (pixels: number, area: Box) => Math.sqrt(pixels / (area.width * area.height));

const bounded = (scale: number, area: Box) =>
  Math.min(scale, MOST_ENLARGEMENT, scaleTo(MOST_PIXELS, area));

/**
 * Surveys the sheet cheaply, which is enough for most. Where the text turns out small or turned,
 * looks again at its area alone, straightened and at a size that suits the network.
 */
export async function findText(sheet: Sheet): Promise<Box[]> {
  const whole = wholeOf(sheet);
  const shortSide = Math.min(whole.width, whole.height);
  const scale = bounded(Math.max(scaleTo(SURVEY_PIXELS, whole), SURVEY_WIDTH / shortSide), whole);
  const boxes = await detectIn(sheet, whole, scale);
  const textHeight = textHeightOf(boxes);
  if (textHeight === undefined) return [];

  const angle = mainAngle(boxes);
  const isStraight = Math.abs(Math.sin(angle - whole.angle)) < Math.sin(MOST_SLANT);
  if (isStraight && textHeight * scale >= LEAST_TEXT_HEIGHT) return boxes;

  const text = boxAround(boxes.flatMap(cornersOf), angle);
  const margins = 6 * textHeight;
  const area = { ...text, width: text.width + margins, height: text.height + margins };
  return detectIn(sheet, area, bounded(GOOD_TEXT_HEIGHT / textHeight, area));
}
