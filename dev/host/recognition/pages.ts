import { ensure } from '@tallyslip/core';
import type { Sharp } from 'sharp';
import type { PageRequest } from '@/platform/services';
import { withSource, type ScaleFor } from './source';
import type { Pixels } from './tensors';

const THUMBNAIL_SIDE = 64;

/** Also draws the first page small, since a cut-off photo has a sound header. */
export const countPages = (path: string): Promise<number> =>
  withSource(path, async ({ draw, pageCount }) => {
    const thumbnail = await draw(1, (size) => THUMBNAIL_SIDE / Math.max(size.width, size.height));
    await thumbnail.raw().toBuffer();
    return pageCount;
  });

const drawPage = (path: string, page: number, scaleFor: ScaleFor, encode: (page: Sharp) => Sharp) =>
  withSource(path, async ({ draw, pageCount }) => {
    ensure(page >= 1 && page <= pageCount, `This file has no page ${page}.`);
    const image = encode(await draw(page, scaleFor));
    const { data, info } = await image.toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  });

export const pagePixels = (path: string, page: number, maxPixels: number): Promise<Pixels> =>
  drawPage(
    path,
    page,
    ({ width, height }) => Math.sqrt(maxPixels / (width * height)),
    (image) => image.toColourspace('srgb').raw(),
  );

/** Upright, on white, and without the original's metadata. */
export async function renderPage(path: string, request: PageRequest) {
  const { data, ...size } = await drawPage(
    path,
    request.page,
    ({ width, height }) => Math.min(request.maxWidth / width, request.maxHeight / height),
    (image) => image.jpeg({ quality: Math.max(1, Math.round(100 * request.quality)) }),
  );
  return { jpeg: data, ...size };
}
