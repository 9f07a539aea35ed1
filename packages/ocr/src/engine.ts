/** A page whose pixels the engine holds: upright, opaque, and on white. */
export interface OpenPage {
  id: number;
  width: number;
  height: number;
}

/**
 * A slanted rectangle of a page, resampled to `width` by `height`. The crop's point (u, v) is the
 * page's point (x + u·acrossX + v·downX, y + u·acrossY + v·downY). Both are in pixels, and the
 * first pixel's centre is (0.5, 0.5).
 *
 * Each pixel is the mean of evenly spread bilinear samples: ceil(|across| / 2) by ceil(|down| / 2)
 * of them. Beyond the page, its edge repeats.
 */
export interface Crop {
  x: number;
  y: number;
  acrossX: number;
  acrossY: number;
  downX: number;
  downY: number;
  width: number;
  height: number;
}

/** What the recognition network says. Each list has an entry for each CTC step. */
export interface Steps {
  /** The likeliest class, the lowest on a tie. */
  classes: readonly number[];
  /** That class's probability. */
  scores: readonly number[];
  /** The probability of the last class, a space, which often comes second between two words. */
  spaces: readonly number[];
}

/** Holds the pixels and runs the two networks. It decides nothing. */
export interface Engine {
  /** The text of the weights' alphabet file: a character on each line. */
  alphabet(): Promise<string>;
  /** An image has one. */
  countPages(path: string): Promise<number>;
  /** `page` counts from 1. It is scaled to about `maxPixels`, but a photo is never enlarged. */
  openPage(path: string, page: number, maxPixels: number): Promise<OpenPage>;
  /**
   * How likely each pixel of the crop is to be text, row by row, as round(255 × probability).
   * The crop's sides are multiples of 32.
   */
  detect(pageId: number, crop: Crop): Promise<Uint8Array>;
  /** The crops are of one size, and run as one batch. Their steps follow one another. */
  recognize(pageId: number, crops: readonly Crop[]): Promise<Steps>;
  closePage(pageId: number): Promise<void>;
}
