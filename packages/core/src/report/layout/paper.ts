import type { Locale } from '../../model/types';

/** Lengths are whole CSS pixels, 96 to the inch, which every engine lays out alike. */
export interface Paper {
  points: { width: number; height: number };
  /** Of the area inside the margins. */
  width: number;
  height: number;
}

export const MARGIN = { top: 52, side: 56, bottom: 36 };

// A sheet exactly as tall as the paper can round up, and be followed by a blank page.
const SPARE_HEIGHT = 4;

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };

const pixels = (points: number) => Math.floor((points * 96) / 72);

export function paperFor({ regionCode }: Locale): Paper {
  const points = LETTER_REGIONS.includes(regionCode ?? '') ? LETTER : A4;
  return {
    points,
    width: pixels(points.width) - 2 * MARGIN.side,
    height: pixels(points.height) - MARGIN.top - MARGIN.bottom - SPARE_HEIGHT,
  };
}
