import { readFile, stat } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import {
  checkSourcePixels,
  checkSourceSize,
  ensure,
  SOURCE_REFUSALS,
  sourceMimeOf,
  UserError,
  type SourceMime,
} from '@tallyslip/core';
import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';

interface Size {
  width: number;
  height: number;
}

/** The scale at which to draw a page of this size. */
export type ScaleFor = (size: Size) => number;

interface Source {
  pageCount: number;
  /** Upright and on white. A photo is never enlarged. */
  draw(page: number, scaleFor: ScaleFor): Promise<Sharp>;
  close?(): void;
}

const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

const reduced = (photo: Sharp, size: Size, scaleFor: ScaleFor) =>
  photo
    .resize({ ...scaled(size, Math.min(1, scaleFor(size))), fit: 'fill' })
    .flatten({ background: 'white' });

const fromRgba = ({ data, width, height }: Size & { data: Uint8Array | Uint8ClampedArray }) =>
  sharp(data, { raw: { width, height, channels: 4 } });

async function openImage(bytes: Uint8Array): Promise<Source> {
  // Cameras write files that draw a warning and still show whole.
  const photo = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const size = (await photo.metadata()).autoOrient;
  checkSourcePixels(size.width, size.height);
  return { pageCount: 1, draw: async (_, scaleFor) => reduced(photo, size, scaleFor) };
}

async function openHeic(buffer: Uint8Array): Promise<Source> {
  const images = await decodeHeic.all({ buffer });
  return {
    pageCount: 1,
    async draw(_, scaleFor) {
      const image = images[0]!;
      checkSourcePixels(image.width, image.height);
      return reduced(fromRgba(await image.decode()), image, scaleFor);
    },
    close: images.dispose,
  };
}

let pdfium: ReturnType<typeof PDFiumLibrary.init> | undefined;

async function openPdf(bytes: Uint8Array): Promise<Source> {
  const library = await (pdfium ??= PDFiumLibrary.init());
  const pdf = await library.loadDocument(bytes).catch((error: Error) => {
    throw /password|security/i.test(error.message) ? new UserError(SOURCE_REFUSALS.locked) : error;
  });
  return {
    pageCount: pdf.getPageCount(),
    async draw(number, scaleFor) {
      const page = pdf.getPage(number - 1);
      const { originalWidth, originalHeight } = page.getOriginalSize();
      const size = { width: originalWidth, height: originalHeight };
      const bitmap = await page.render({ ...scaled(size, scaleFor(size)), render: 'bitmap' });
      return fromRgba(bitmap).removeAlpha();
    },
    close: () => pdf.destroy(),
  };
}

const OPENERS: Record<SourceMime, (bytes: Uint8Array) => Promise<Source>> = {
  'image/jpeg': openImage,
  'image/png': openImage,
  'image/heic': openHeic,
  'application/pdf': openPdf,
};

/** Opens a file by its first bytes, whatever its name. What a decoder rejects counts as damaged. */
export async function withSource<T>(path: string, work: (source: Source) => Promise<T>) {
  checkSourceSize((await stat(path)).size);
  const bytes = await readFile(path);
  let source: Source | undefined;
  try {
    source = await OPENERS[sourceMimeOf(bytes)](bytes);
    ensure(source.pageCount > 0, SOURCE_REFUSALS.damaged);
    return await work(source);
  } catch (cause) {
    throw cause instanceof UserError ? cause : new UserError(SOURCE_REFUSALS.damaged, { cause });
  } finally {
    source?.close?.();
  }
}
