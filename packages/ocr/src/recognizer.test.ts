import { expect, test, vi } from 'vitest';
import { createRecognizer } from './recognizer';

/** Each page has a text every 40 rows of its map, and each text reads as the page's number. */
function stripedEngine(pageCount: number) {
  const open = new Set<number>();
  const engine = {
    alphabet: async () => '1\n2\n3\n4\n5',
    countPages: async () => pageCount,
    async openPage(_, page) {
      open.add(page);
      return { id: page, width: 600, height: 800 };
    },
    detect: async (_, { width, height }) =>
      new Uint8Array(width * height).map((_, at) => ((at / width) % 40 < 10 ? 255 : 0)),
    recognize: vi.fn(async (page, crops) => ({
      classes: crops.map(() => page),
      scores: crops.map(() => 1),
      spaces: crops.map(() => 0),
    })),
    closePage: async (page) => void open.delete(page),
  };
  return { engine, open, ...createRecognizer(engine) };
}

test('progress rises in small steps to 1', async () => {
  const { recognize, open } = stripedEngine(2);
  const seen: number[] = [];
  await recognize('a.pdf', { onProgress: (fraction) => seen.push(fraction) });
  const steps = seen.map((fraction, index) => fraction - (seen[index - 1] ?? 0));
  expect(steps.filter((step) => step < 0 || step > 0.2)).toEqual([]);
  expect(seen.at(-1)).toBe(1);
  expect(open.size).toBe(0);
});

test('a second look gives a line for each region, in their order', async () => {
  const { recognize } = stripedEngine(2);
  const { lines } = await recognize('a.pdf');
  const regions = [lines.at(-1), lines[0], lines.at(-2)];
  expect(await recognize('a.pdf', { regions })).toEqual({ text: '2\n1\n2', lines: regions });
});

test('a cancel starts no further step, and closes the page', async () => {
  const { recognize, engine, open } = stripedEngine(2);
  const cancel = new AbortController();
  const reading = recognize('a.pdf', { signal: cancel.signal, onProgress: () => cancel.abort() });
  await expect(reading).rejects.toThrow('cancelled');
  expect(engine.recognize).not.toHaveBeenCalled();
  expect(open.size).toBe(0);
});

test('a failure of the engine closes the page', async () => {
  const { recognize, engine, open } = stripedEngine(1);
  engine.recognize.mockRejectedValue(new Error('Out of memory'));
  await expect(recognize('a.jpg')).rejects.toThrow('Out of memory');
  expect(open.size).toBe(0);
});
