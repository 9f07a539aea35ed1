import { LIMITS } from '@tallyslip/core';
import type {
  Recognition,
  RecognizedLine,
  RecognizeOptions,
  Recognizer,
  Region,
} from '@tallyslip/core/reading';
import { charactersOf } from './decode';
import type { Engine } from './engine';
import type { Progress } from './read-boxes';
import { readPage, rereadPlaces } from './read-page';
import type { PageJob } from './sheet';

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
    work: (job: PageJob, onProgress: Progress) => Promise<void>,
  ) {
    characters ??= charactersOf(await engine.alphabet());
    for (const [index, page] of pages.entries()) {
      const report: Progress = (fraction) => onProgress?.((index + fraction) / pages.length);
      await work({ engine, characters, path, page, signal }, report);
      report(1);
    }
  }

  async function firstLook(path: string, options: RecognizeOptions) {
    const length = Math.min(await engine.countPages(path), LIMITS.recognizedPages);
    const pages = Array.from({ length }, (_, index) => index + 1);
    const rows: RecognizedLine[][] = [];
    await eachPage(path, pages, options, async (job, onProgress) => {
      rows.push(...(await readPage(job, onProgress)));
    });
    return recognitionOf(rows);
  }

  async function secondLook(path: string, regions: readonly Region[], options: RecognizeOptions) {
    const lines = regions.map(({ page, corners }) => ({ text: '', confidence: 0, page, corners }));
    const pages = [...new Set(lines.map(({ page }) => page))];
    await eachPage(path, pages, options, async (job, onProgress) => {
      const onPage = lines.filter(({ page }) => page === job.page);
      const places = onPage.map(({ corners }) => corners);
      const texts = await rereadPlaces(job, places, onProgress);
      texts.forEach(({ text, confidence }, at) => Object.assign(onPage[at]!, { text, confidence }));
    });
    return recognitionOf(lines.map((line) => [line]));
  }

  return {
    recognize: (path, options = {}) =>
      options.regions ? secondLook(path, options.regions, options) : firstLook(path, options),
  };
}
