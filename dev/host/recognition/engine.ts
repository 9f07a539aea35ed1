import type { Crop, Engine } from '@tallyslip/ocr';
import { preparedWeights } from '@tallyslip/ocr/weights';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { pagePixels } from './pages';
import { withSource } from './source';
import { bestClasses, byteMap, cropTensor, DETECTION, RECOGNITION } from './tensors';
import type { Pixels, Scaling } from './tensors';

async function loadNetwork(weights: Uint8Array, scaling: Scaling, threads: number) {
  const session = await InferenceSession.create(weights, {
    intraOpNumThreads: threads,
    // It plans memory for each input size, and no two runs here have the same.
    enableMemPattern: false,
    // On the newest Arm chips, these kernels keep memory for every input that they see.
    extra: { mlas: { disable_kleidiai: '1' } },
  });
  return async (page: Pixels, crops: readonly Crop[]) => {
    const { width, height } = crops[0]!;
    const length = 3 * width * height;
    const planes = new Float32Array(crops.length * length);
    crops.forEach((crop, at) => planes.set(cropTensor(page, crop, scaling), at * length));
    const x = new Tensor(planes, [crops.length, 3, height, width]);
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
    countPages: (path) => withSource(path, async ({ pageCount }) => pageCount),
    async openPage(path, page, maxPixels) {
      const pixels = await pagePixels(path, page, maxPixels);
      pages.set(++lastId, pixels);
      return { id: lastId, width: pixels.width, height: pixels.height };
    },
    async detect(pageId, crop) {
      return byteMap((await detection(pixelsOf(pageId), [crop])).probabilities);
    },
    async recognize(pageId, crops) {
      const { probabilities, dims } = await recognition(pixelsOf(pageId), crops);
      return bestClasses(probabilities, dims[2]!);
    },
    async closePage(pageId) {
      pages.delete(pageId);
    },
  };
}
