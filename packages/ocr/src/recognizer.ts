import { LIMITS } from '@tallyslip/core';
import type {
  Recognition,
  RecognizedLine,
  RecognizeOptions,
  Recognizer,
  Region,
} from '@tallyslip/core/reading';
import { fromFractions, toFractions } from './box';
import { charactersOf } from './decode';
import type { Engine } from './engine';
import { findText } from './find-text';
import { readBoxes, rereadBoxes, type Progress, type Reader } from './read-boxes';
import { inRows } from './reading-order';
import { withSheet } from './sheet';
import { untangled } from './untangle';

const SHEET_PIXELS = 4_000_000;
/** About the share of a page's time that goes before its first box is read. */
const FINDING_SHARE = 0.3;

async function readPage(reader: Reader, page: number, onProgress: Progress) {
  const boxes = await untangled(reader.sheet, await findText(reader.sheet));
  onProgress(FINDING_SHARE);
  const texts = await readBoxes(reader, boxes, (fraction) =>
    onProgress(FINDING_SHARE + (1 - FINDING_SHARE) * fraction),
  );
  return inRows(texts.filter(({ text }) => text !== '')).map((row) =>
    row.map(({ box, ...text }) => ({ ...text, page, corners: toFractions(box, reader.sheet) })),
  );
}

const recognitionOf = (rows: readonly RecognizedLine[][]): Recognition => ({
  text: rows.map((row) => row.map(({ text }) => text).join(' ')).join('\n'),
  lines: rows.flat(),
});

/** Turns an engine, which only runs the networks, into a reader of text. */
export function createRecognizer(engine: Engine): Recognizer {
  let characters: readonly string[] | undefined;

  async function eachPage(
    path: string,
    pages: readonly number[],
    { onProgress, signal }: RecognizeOptions,
    work: (reader: Reader, page: number, onProgress: Progress) => Promise<void>,
  ) {
    const known = (characters ??= charactersOf(await engine.alphabet()));
    for (const [index, page] of pages.entries()) {
      const report: Progress = (fraction) => onProgress?.((index + fraction) / pages.length);
      await withSheet(engine, { path, page, maxPixels: SHEET_PIXELS, signal }, (sheet) =>
        work({ sheet, characters: known }, page, report),
      );
      report(1);
    }
  }

  async function firstLook(path: string, options: RecognizeOptions) {
    const length = Math.min(await engine.countPages(path), LIMITS.recognizedPages);
    const pages = Array.from({ length }, (_, index) => index + 1);
    const rows: RecognizedLine[][] = [];
    await eachPage(path, pages, options, async (...page) => {
      rows.push(...(await readPage(...page)));
    });
    return recognitionOf(rows);
  }

  async function secondLook(path: string, regions: readonly Region[], options: RecognizeOptions) {
    const lines = regions.map(({ page, corners }) => ({ text: '', confidence: 0, page, corners }));
    const pages = [...new Set(lines.map(({ page }) => page))];
    await eachPage(path, pages, options, async (reader, page, onProgress) => {
      const onPage = lines.filter((line) => line.page === page);
      const boxes = onPage.map(({ corners }) => fromFractions(corners, reader.sheet));
      const texts = await rereadBoxes(reader, boxes, onProgress);
      texts.forEach(({ box, ...text }, index) => Object.assign(onPage[index]!, text));
    });
    return recognitionOf(lines.map((line) => [line]));
  }

  return {
    recognize: (path, options = {}) =>
      options.regions ? secondLook(path, options.regions, options) : firstLook(path, options),
  };
}
