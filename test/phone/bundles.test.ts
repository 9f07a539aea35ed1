import { beforeAll, describe, expect, test } from 'vitest';
import committed from '@/features/notices/notices.json';
import { collectNotices } from '../../dev/notices/collect';
import { HAS_HERMES, releaseBundles } from '../../dev/phone-build';

const HERMES_MAGIC = 'c61fbc03c103191f';

let bundles: Awaited<ReturnType<typeof releaseBundles>>;
beforeAll(async () => {
  bundles = await releaseBundles();
});

describe.each(['ios', 'android'] as const)('the %s bundle', (platform) => {
  const ours = () => bundles[platform].sources.filter((path) => /^\/(?!node_modules)/.test(path));

  test.runIf(HAS_HERMES)('is Hermes bytecode', () => {
    expect(bundles[platform].code.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds the phone services, the routes and the parser', () => {
    expect(ours()).toEqual(
      expect.arrayContaining([
        '/apps/mobile/src/platform/phone-services.ts',
        '/apps/mobile/src/app/index.tsx',
        '/packages/core/src/reading/parse-receipt.ts',
      ]),
    );
  });

  test('holds nothing from dev/ or test/', () => {
    const isShippable = (path: string) =>
      /^\/(apps\/mobile|packages)\//.test(path) && !/\.(test|web)\./.test(path);
    expect(ours().filter((path) => !isShippable(path))).toEqual([]);
  });

  test('holds none of the libraries that stand in for the phone', () => {
    const standIns = /node_modules\/(react-native-web|sql\.js|onnxruntime|sharp|hono|fast-check)/;
    expect(bundles[platform].sources.filter((path) => standIns.test(path))).toEqual([]);
  });
});

test('the notices name all that ships', async () => {
  const current = await collectNotices(Object.values(bundles));
  expect(committed, 'Run `npm run notices`').toEqual(current);
});

test('the notices credit the weights, their runtime, the typeface and the icons', () => {
  const text = committed.paragraphs.join('\n');
  for (const holder of ['PaddlePaddle', 'Microsoft', 'IBM Corp', 'Cole Bemis']) {
    expect(text).toContain(holder);
  }
});
