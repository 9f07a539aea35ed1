import type { RecognizeOptions } from '@tallyslip/core/reading';
import { decode, type Text } from './decode';
import type { Crop, Engine } from './engine';

/** One open page, with the two networks to run on it. */
export interface Sheet {
  width: number;
  height: number;
  detect(crop: Crop): Promise<Uint8Array>;
  read(crops: readonly Crop[]): Promise<Text[]>;
}

export interface PageJob {
  engine: Engine;
  characters: readonly string[];
  path: string;
  page: number;
  signal: RecognizeOptions['signal'];
}

/** Opens a page for `work`, and always closes it. No step starts after a cancel. */
export async function withSheet<T>(
  { engine, characters, path, page, signal }: PageJob,
  maxPixels: number,
  work: (sheet: Sheet) => Promise<T>,
): Promise<T> {
  const unlessCancelled = async <R>(step: () => Promise<R>) => {
    if (signal?.aborted) throw new Error('Recognition was cancelled.');
    return step();
  };
  const { id, width, height } = await unlessCancelled(() => engine.openPage(path, page, maxPixels));
  try {
    return await work({
      width,
      height,
      detect: (crop) => unlessCancelled(() => engine.detect(id, crop)),
      async read(crops) {
        const results = await unlessCancelled(() => engine.recognize(id, crops));
        return results.map((steps) => decode(steps, characters));
      },
    });
  } finally {
    await engine.closePage(id);
  }
}
