// The manipulator and our page and text modules, on real pixels.
import { sumOf } from '@tallyslip/core';
import { bytesAt, leaveInCache } from './disk';
import { pixels } from './pixels';

/** What native code holds in memory now. */
export const held = new Set<unknown>();

function hold<T extends object>(native: T) {
  held.add(native);
  return Object.assign(native, { release: () => held.delete(native) });
}

const draw = (bytes, page, maxWidth, maxHeight, quality) =>
  pixels('renderPage', bytes, { page, maxWidth, maxHeight, quality });

async function sizeOf(bytes, page = 1, longestSide = Infinity) {
  const { width, height } = await draw(bytes, page, longestSide, longestSide, 0);
  return { width, height };
}

const save = async (folder, ...what: Parameters<typeof draw>) =>
  leaveInCache(folder, 'jpg', (await draw(...what)).jpeg);

export const ExpoImageManipulator = {
  manipulate: jest.fn((source) => {
    const bytes = source.bytes ?? bytesAt(source);
    let resized;
    return hold({
      resize: (size) => void (resized = size),
      async renderAsync() {
        const { width, height } = resized ?? (await sizeOf(bytes));
        const saveAsync = async ({ compress }) => ({
          uri: await save('ImageManipulator', bytes, 1, width, height, compress),
        });
        return hold({ bytes, width, height, saveAsync });
      },
    });
  }),
};

const A4_POINTS = 842;

export const SourcePages = {
  measureImage: jest.fn((uri) => sizeOf(bytesAt(uri))),
  inspectPdf: jest.fn(async (uri) => ({
    locked: false,
    pages: await pixels('countPages', bytesAt(uri)),
  })),
  measurePdfPage: (uri, page) => sizeOf(bytesAt(uri), page, A4_POINTS),
  drawPdfPage: (uri, page, width, height, quality) =>
    save('.', bytesAt(uri), page, width, height, quality),
  saveOnWhite: jest.fn(({ bytes, width, height }, quality) =>
    save('.', bytes, 1, width, height, quality),
  ),
};

export const OnnxText = {
  alphabet: () => pixels('alphabet'),
  async openImage(uri) {
    const page = await pixels('openPage', bytesAt(uri), 1, Infinity);
    held.add(page.id);
    return page;
  },
  detect: (pageId, crop) => pixels('detect', pageId, crop),
  recognize: (pageId, crops) => pixels('recognize', pageId, crops),
  async closePage(pageId) {
    await pixels('closePage', pageId);
    held.delete(pageId);
  },
};

/** The text comes from the other engine. The coordinates and the confidences are Vision's kind. */
export const VisionText = {
  async readAreas(uri, areas) {
    const { lines } = await pixels('readText', bytesAt(uri));
    const isInside = ({ corners }) =>
      ['x', 'y'].every((axis) => Math.abs(sumOf(corners, (point) => point[axis]) / 4 - 0.5) < 0.5);
    return areas.map((area) =>
      lines
        .map(({ text, confidence, corners }) => ({
          text,
          confidence: confidence > 0.8 ? 1 : 0.5,
          corners: corners.map(({ x, y }) => ({
            x: (x - area.x) / area.width,
            y: (1 - y - area.y) / area.height,
          })),
        }))
        .filter(isInside),
    );
  },
};
