import type { Crop, Engine, Steps } from '@tallyslip/ocr';
import { preparedWeights } from '@tallyslip/ocr/weights';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { countPages, pagePixels } from './pages';
import { bestClasses, byteMap, cropTensor, DETECTION, RECOGNITION } from './tensors';
import type { Pixels, Scaling } from './tensors';

async function loadNetwork(weights: Uint8Array, scaling: Scaling, threads: number) {
  const session = await InferenceSession.create(weights, {
    intraOpNumThreads: threads,
    // On the newest Arm chips, these kernels keep memory for every input that they see.
    extra: { mlas: { disable_kleidiai: '1' } },
  });
  return async (page: Pixels, crop: Crop) => {
    const x = new Tensor(cropTensor(page, crop, scaling), [1, 3, crop.height, crop.width]);
    const { data, dims } = Object.values(await session.run({ x }))[0]!;
    return { probabilities: data as Float32Array, dims };
  };
}

/** The engine that Android has in Kotlin, on the same weights. */
export async function loadEngine(threads: number): Promise<Engine> {
  const detection = await loadNetwork(await preparedWeights('detection'), DETECTION, threads);
  const recognition = await loadNetwork(await preparedWeights('recognition'), RECOGNITION, threads);
  const pages = new Map<number, Pixels>();
  let lastId = 0;

  function pixelsOf(pageId: number): Pixels {
    const pixels = pages.get(pageId);
    if (!pixels) throw new Error(`Page ${pageId} is not open.`);
    return pixels;
  }

  return {
    alphabet: async () => new TextDecoder().decode(await preparedWeights('alphabet')),
    countPages,
    async openPage(path, page, maxPixels) {
      const pixels = await pagePixels(path, page, maxPixels);
      pages.set(++lastId, pixels);
      return { id: lastId, width: pixels.width, height: pixels.height };
    },
    async detect(pageId, crop) {
      return byteMap((await detection(pixelsOf(pageId), crop)).probabilities);
    },
    async recognize(pageId, crops) {
      const steps: Steps[] = [];
      for (const crop of crops) {
        const { probabilities, dims } = await recognition(pixelsOf(pageId), crop);
        steps.push(bestClasses(probabilities, dims[2]!));
      }
      return steps;
    },
    async closePage(pageId) {
      pages.delete(pageId);
    },
  };
}
