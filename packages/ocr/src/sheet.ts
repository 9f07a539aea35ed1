import type { Crop, Engine, Steps } from './engine';
import type { RecognizeOptions } from '@tallyslip/core/reading';

/** One open page, with the two networks to run on it. */
export interface Sheet {
  width: number;
  height: number;
  detect(crop: Crop): Promise<Uint8Array>;
  recognize(crops: readonly Crop[]): Promise<Steps[]>;
}

export interface SheetRequest {
  path: string;
  page: number;
  maxPixels: number;
  signal: RecognizeOptions['signal'];
}

/** Opens a page for `work`, and always closes it. No step starts after a cancel. */
export async function withSheet<T>(
  engine: Engine,
  { path, page, maxPixels, signal }: SheetRequest,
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
      recognize: (crops) => unlessCancelled(() => engine.recognize(id, crops)),
    });
  } finally {
    await engine.closePage(id);
  }
}
