import type { RecognizeOptions } from '@tallyslip/core/reading';
import { decode, type Text } from './decode';
import type { Crop, Engine } from './engine';

/** One open page, with the two networks to run on it. */
export interface Sheet {
  width: number;
  height: number;
  detect(crop: Crop): Promise<Uint8Array>;
  /** The crops must be of one size. */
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
        const { classes, scores, spaces } = await unlessCancelled(() =>
          engine.recognize(id, crops),
        );
        const length = classes.length / crops.length;
        return crops.map((_, at) => {
          const own = (all: readonly number[]) => all.slice(at * length, (at + 1) * length);
          return decode(
            { classes: own(classes), scores: own(scores), spaces: own(spaces) },
            characters,
          );
        });
      },
    });
  } finally {
    await engine.closePage(id);
  }
}
