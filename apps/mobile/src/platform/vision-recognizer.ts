import { LIMITS } from '@tallyslip/core';
import type { RecognizedLine, RecognizeOptions, Recognizer, Region } from '@tallyslip/core/reading';
import { visionText, type Observation, type VisionArea } from '../../modules/text-recognition';
import { pageCountOf, withPageImage } from './pages';
import { areaAround, onPage, textWithin, WHOLE_PAGE } from './vision-geometry';

const FIRST_LOOK_PIXELS = 6_000_000;
const SECOND_LOOK_PIXELS = 12_000_000;

interface Look {
  page: number;
  area: VisionArea;
}

/** Reads each area, and draws each page only once. Gives what was found for each look. */
async function observe(
  uri: string,
  looks: readonly Look[],
  { maxPixels, onProgress, signal }: RecognizeOptions & { maxPixels: number },
): Promise<(look: Look) => Observation[]> {
  const stopIfAborted = () => {
    if (signal?.aborted) throw new Error('Reading was cancelled.');
  };
  const found = new Map<Look, Observation[] | undefined>();
  for (const page of new Set(looks.map((look) => look.page))) {
    stopIfAborted();
    const here = looks.filter((look) => look.page === page);
    const areas = here.map(({ area }) => area);
    const results = await withPageImage({ uri, page, maxPixels }, (image) =>
      visionText().readAreas(image.uri, areas),
    );
    here.forEach((look, index) => found.set(look, results[index]));
    onProgress?.(found.size / looks.length);
  }
  stopIfAborted();
  return (look) => (found.get(look) ?? []).map((observation) => onPage(observation, look.area));
}

async function firstLook(uri: string, options: RecognizeOptions): Promise<RecognizedLine[]> {
  const length = Math.min(await pageCountOf(uri), LIMITS.recognizedPages);
  const looks = Array.from({ length }, (_, index) => ({ page: index + 1, area: WHOLE_PAGE }));
  const foundBy = await observe(uri, looks, { ...options, maxPixels: FIRST_LOOK_PIXELS });
  return looks.flatMap((look) => foundBy(look).map((line) => ({ ...line, page: look.page })));
}

async function secondLook(uri: string, regions: readonly Region[], options: RecognizeOptions) {
  const looks = regions.map(({ page, corners }) => ({ page, corners, area: areaAround(corners) }));
  const foundBy = await observe(uri, looks, { ...options, maxPixels: SECOND_LOOK_PIXELS });
  return looks.map((look) => {
    const { page, corners } = look;
    return { page, corners, ...textWithin(corners, foundBy(look)) };
  });
}

export const visionRecognizer: Recognizer = {
  async recognize(uri, options = {}) {
    const { regions } = options;
    const lines = await (regions ? secondLook(uri, regions, options) : firstLook(uri, options));
    return { text: lines.map(({ text }) => text).join('\n'), lines };
  },
};
