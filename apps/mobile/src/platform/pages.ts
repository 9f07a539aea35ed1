import {
  checkSourcePixels,
  ensure,
  SOURCE_REFUSALS,
  sourceMimeOf,
  UserError,
} from '@tallyslip/core';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { sourcePages, type Size } from '../../modules/source-pages';
import { isCutOff } from './cut-off';
import { files } from './files';
import type { PageImage, PageRenderer } from './services';

/** The scale at which to draw a page of this size. */
type ScaleFor = (size: Size) => number;

const READING_QUALITY = 0.98;

// The manipulator decodes an image whole, at four bytes a pixel.
const oneAtATime = pLimit(1);

const isPdf = (uri: string) => /\.pdf(\.part)?$/.test(uri);
const isPng = (uri: string) => /\.png(\.part)?$/.test(uri);

function scaled(size: Size, scale: number): Size {
  const side = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: side(size.width), height: side(size.height) };
}

/** Lends the upright image, resized if a size is given, and frees it without waiting for the GC. */
async function withImage<T>(
  source: string | ImageRef,
  size: Size | null,
  work: (image: ImageRef) => Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    if (size) context.resize(size);
    image = await context.renderAsync();
    return await work(image);
  } finally {
    image?.release();
    context.release();
  }
}

const drawImage = (uri: string, scaleFor: ScaleFor, quality: number): Promise<PageImage> =>
  withImage(uri, null, (whole) => {
    const size = scaled(whole, Math.min(1, scaleFor(whole)));
    return withImage(whole, size, async (image) => ({
      ...size,
      // The manipulator would save what is transparent as black.
      uri: isPng(uri)
        ? await sourcePages.saveOnWhite(image, quality)
        : (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri,
    }));
  });

async function drawPdfPage(uri: string, page: number, scaleFor: ScaleFor, quality: number) {
  const points = await sourcePages.measurePdfPage(uri, page);
  const { width, height } = scaled(points, scaleFor(points));
  return { width, height, uri: await sourcePages.drawPdfPage(uri, page, width, height, quality) };
}

const drawPage = (uri: string, page: number, scaleFor: ScaleFor, quality: number) =>
  oneAtATime(() =>
    isPdf(uri) ? drawPdfPage(uri, page, scaleFor, quality) : drawImage(uri, scaleFor, quality),
  );

/** For a source that has been checked already. */
export const pageCountOf = async (uri: string): Promise<number> =>
  isPdf(uri) ? (await sourcePages.inspectPdf(uri)).pages : 1;

/** Lends a page to recognition, as a JPEG of about `maxPixels`. */
export async function withPageImage<T>(
  { uri, page, maxPixels }: { uri: string; page: number; maxPixels: number },
  work: (image: PageImage) => Promise<T>,
): Promise<T> {
  const scaleFor: ScaleFor = ({ width, height }) => Math.sqrt(maxPixels / (width * height));
  const image = await drawPage(uri, page, scaleFor, READING_QUALITY);
  return work(image).finally(() => files.remove(image.uri));
}

function refuseAsDamaged(cause: unknown): never {
  throw new UserError(SOURCE_REFUSALS.damaged, { cause });
}

export const pages: PageRenderer = {
  async countPages(uri) {
    const bytes = await files.read(uri);
    ensure(!isCutOff(bytes, sourceMimeOf(bytes)), SOURCE_REFUSALS.damaged);
    if (isPdf(uri)) {
      const pdf = await sourcePages.inspectPdf(uri).catch(refuseAsDamaged);
      ensure(!pdf.locked, SOURCE_REFUSALS.locked);
      ensure(pdf.pages > 0, SOURCE_REFUSALS.damaged);
      return pdf.pages;
    }
    const { width, height } = await sourcePages.measureImage(uri).catch(refuseAsDamaged);
    checkSourcePixels(width, height);
    // A sound header does not promise that the pixels decode.
    return oneAtATime(() => withImage(uri, null, async () => 1)).catch(refuseAsDamaged);
  },

  render(uri, { page, maxWidth, maxHeight, quality }) {
    const fit: ScaleFor = ({ width, height }) => Math.min(maxWidth / width, maxHeight / height);
    return drawPage(uri, page, fit, quality);
  },
};
