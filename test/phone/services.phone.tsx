import { readFileSync } from 'node:fs';
import { SOURCE_REFUSALS } from '@tallyslip/core';
import { Paths } from 'expo-file-system';
import { Alert, Platform } from 'react-native';
import { phoneServices } from '@/platform/phone-services';
import { stageSource } from '@/storage/source-files';
import { filesUnder, leaveInCache } from './device/disk';
import { ExpoImageManipulator, held, SourcePages } from './device/images';
import * as system from './device/system';

const services = phoneServices();
const { files, pages, picker, recognizer, sharer, dialogs, print } = services;
const isIos = Platform.OS === 'ios';

const JPEG = readFileSync('dev/samples/cafe.jpg');
const PDF = readFileSync('dev/samples/hotel.pdf');
const PNG = readFileSync('apps/mobile/assets/adaptive-icon.png');

async function stored(name: string, bytes: Uint8Array) {
  await files.write(files.documentUri(name), bytes);
  return files.documentUri(name);
}

beforeEach(async () => {
  for (const entry of Paths.cache.list()) entry.delete();
  jest.clearAllMocks();
});
afterEach(() => expect(held.size).toBe(0));

describe('files', () => {
  test.each(['a b.csv', '#1 at 100%.csv', '%41.csv', '[x] {y} ^|.csv', 'رحلة 東京 🎉.csv'])(
    'keep the name %s',
    async (name) => {
      await files.write(files.cacheUri(`from/${name}`), 'é');
      await files.move(files.cacheUri(`from/${name}`), files.cacheUri(`to/${name}`));
      expect(await files.list(files.cacheUri('to'))).toEqual([name]);
      expect(await files.size(files.cacheUri(`to/${name}`))).toBe(2);
      expect(await files.size(files.cacheUri(`from/${name}`))).toBeNull();
    },
  );

  test('are appended to, read in part, and replaced by a write or a move', async () => {
    const [uri, other] = [files.cacheUri('new/folder/a'), files.cacheUri('b')];
    await files.append(uri, Uint8Array.of(1, 2));
    await files.append(uri, Uint8Array.of(3, 4));
    expect([...(await files.read(uri, { offset: 1, length: 9 }))]).toEqual([2, 3, 4]);
    await files.write(uri, Uint8Array.of(5));
    await files.write(other, 'old');
    await files.move(uri, other);
    expect([...(await files.read(other))]).toEqual([5]);
  });

  test('are removed by folder, and never if they are missing or not ours', async () => {
    await files.write(files.cacheUri('folder/a'), 'a');
    await files.remove(files.cacheUri('folder'));
    await files.remove(files.cacheUri('folder'));
    expect(await files.list(files.cacheUri('folder'))).toEqual([]);

    await files.write('content://media/photos/1', 'original');
    await files.remove('content://media/photos/1');
    expect(await files.size('content://media/photos/1')).toBe(8);
  });

  test("leave the cache, but for fonts, the system's folders and what is to be kept", async () => {
    const kept = ['ExponentAsset-1.ttf', 'com.apple.dyld/code', 'outbox/pack.pdf'];
    for (const path of [...kept, 'ImagePicker/1.jpeg', 'Print/2.pdf', 'page-3.jpg']) {
      await files.write(files.cacheUri(path), path);
    }
    await files.clearCache(['outbox']);
    expect(filesUnder(Paths.cache)).toEqual(['ExponentAsset-1.ttf', 'code', 'pack.pdf']);
    expect(system.PrivateStorage.emptyTemporaryFolder).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });
});

describe('the database', () => {
  test("is kept out of iOS's backups before it opens", async () => {
    await services.openRepository();
    expect(system.PrivateStorage.excludeFromBackup).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });

  test('is copied as it is', async () => {
    await stored('SQLite/tallyslip.db', Uint8Array.of(7));
    await services.copyDatabase(files.cacheUri('outbox/1/My data.db'));
    expect([...(await files.read(files.cacheUri('outbox/1/My data.db')))]).toEqual([7]);
  });
});

describe('sources', () => {
  const request = { page: 1, maxWidth: 2000, maxHeight: 2000, quality: 0.5 };

  test('a HEIC photo named .jpeg is stored as HEIC, and drawn as a JPEG', async () => {
    const heic = readFileSync('test/fixtures/cafe.heic');
    system.ExponentImagePicker.launchImageLibraryAsync.mockImplementationOnce(system.picked(heic));
    const source = await stageSource(services, (await picker.pick('photos')).uri, 'id');
    expect(source).toMatchObject({ sourcePath: 'receipts/id.heic', sourcePages: 1 });
    const { uri } = await pages.render(files.documentUri('receipts/id.heic.part'), request);
    expect(await files.readBase64(uri)).toMatch(/^\/9j\//);
  });

  test('a PNG is drawn on white, and not enlarged', async () => {
    const image = await pages.render(await stored('a.png', PNG), request);
    expect(image).toMatchObject({ width: 1024, height: 1024 });
    expect(SourcePages.saveOnWhite).toHaveBeenCalledTimes(1);
  });

  test("a PDF's pages are counted, and enlarged to fit", async () => {
    const uri = await stored('a.pdf.part', PDF);
    expect(await pages.countPages(uri)).toBe(2);
    expect(await pages.render(uri, { ...request, page: 2 })).toMatchObject({ height: 2000 });
  });

  test.each([
    ['cut.jpg.part', JPEG.subarray(0, 30_000)],
    ['cut.pdf.part', PDF.subarray(0, 3000)],
    ['noise.pdf.part', Buffer.from('%PDF-1.7\nnoise\n%%EOF')],
  ])('%s is refused as damaged', async (name, bytes) => {
    const counting = pages.countPages(await stored(name, bytes));
    await expect(counting).rejects.toThrow(SOURCE_REFUSALS.damaged);
  });

  test('a locked PDF is refused as locked', async () => {
    SourcePages.inspectPdf.mockResolvedValueOnce({ locked: true, pages: 0 });
    const counting = pages.countPages(await stored('a.pdf.part', PDF));
    await expect(counting).rejects.toThrow(SOURCE_REFUSALS.locked);
  });

  test('an oversized photo is refused before it is decoded', async () => {
    SourcePages.measureImage.mockResolvedValueOnce({ width: 16_000, height: 12_500 });
    const counting = pages.countPages(await stored('a.jpg.part', JPEG));
    await expect(counting).rejects.toThrow('200 megapixels');
    expect(ExpoImageManipulator.manipulate).not.toHaveBeenCalled();
  });
});

describe('recognition', () => {
  test("reads a PDF's pages, then one region again, and leaves no image behind", async () => {
    const uri = await stored('a.pdf', PDF);
    const onProgress = jest.fn();
    const { lines } = await recognizer.recognize(uri, { onProgress });
    expect([...new Set(lines.map(({ page }) => page))]).toEqual([1, 2]);
    expect(onProgress).toHaveBeenLastCalledWith(1);

    const [topLeft, , bottomRight] = lines[0].corners;
    expect(topLeft.x).toBeLessThan(bottomRight.x);
    expect(topLeft.y).toBeLessThan(bottomRight.y);
    expect(bottomRight.y).toBeLessThan(0.25);

    const { text, page, corners } = lines.findLast((line) => /^\d+\.\d\d$/.test(line.text));
    const again = await recognizer.recognize(uri, { regions: [{ page, corners }] });
    expect(again.lines).toMatchObject([{ text, page }]);
    expect(filesUnder(Paths.cache)).toEqual([]);
  });

  test('stops once it is cancelled', async () => {
    const signal = { aborted: false };
    const onProgress = jest.fn(() => (signal.aborted = true));
    const reading = recognizer.recognize(await stored('a.pdf', PDF), { signal, onProgress });
    await expect(reading).rejects.toThrow();
    expect(onProgress).not.toHaveBeenCalledWith(1);
    expect(filesUnder(Paths.cache)).toEqual([]);
  });
});

describe('the picker', () => {
  test.each(['camera', 'photos', 'files', 'backup'] as const)(
    'tells a cancel of %s',
    async (from) => {
      expect(await picker.pick(from)).toBe('cancelled');
    },
  );

  test("never hands on an original's address", async () => {
    const original = { canceled: false, assets: [{ uri: 'content://media/photos/1' }] };
    system.ExponentImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(original);
    await expect(picker.pick('photos')).rejects.toThrow(SOURCE_REFUSALS.damaged);
  });

  test('recovers a photo that outlived the app, once', async () => {
    // The empty file is that of a camera that was cancelled.
    leaveInCache('ImagePicker', 'jpg', '');
    leaveInCache('ImagePicker', 'jpg', JPEG);
    expect(await files.size((await picker.recoverPending()).uri)).toBe(JPEG.length);
    expect(await picker.recoverPending()).toBeNull();
  });
});

test('prints wait for each other, and one that never answers is given up', async () => {
  jest.useFakeTimers();
  const { printToFileAsync } = system.ExpoPrint;
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const job = { html: '<p>', page: { width: 595.28, height: 841.89 } };
  const outcomes = Promise.allSettled([print(job), print(job)]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  expect(await outcomes).toMatchObject([
    { reason: { message: expect.stringContaining('could not finish the PDF') } },
    { value: expect.stringMatching(/\.pdf$/) },
  ]);
  expect(printToFileAsync.mock.lastCall).toMatchObject([
    { width: 595, height: 842, textZoom: 100 },
  ]);
});

describe('the share sheet', () => {
  async function share(mime: string) {
    await files.write(files.cacheUri('outbox/1/file'), 'content');
    return sharer.shareFiles([{ uri: files.cacheUri('outbox/1/file'), mime }]);
  }

  test('tells a cancelled backup from a sent one', async () => {
    expect(await share('application/zip')).toBe('cancelled');
    system.shareSheet.mockReturnValueOnce(true);
    expect(await share('application/zip')).toBe(isIos ? 'sent' : 'handedOver');
  });

  test("is the library's for a lone PDF on iOS", async () => {
    await share('application/pdf');
    expect(isIos ? system.ExpoSharing.shareAsync : system.shareSheet).toHaveBeenCalledTimes(1);
  });
});

test('a question that is dismissed is declined', async () => {
  jest.spyOn(Alert, 'alert').mockImplementationOnce((...[, , , options]) => options.onDismiss());
  expect(await dialogs.confirm({ title: 'Delete?', message: '', confirmLabel: 'Yes' })).toBe(false);
});
