import { describe, expect, it, vi } from 'vitest';
import { contextIn, printed, recognitionOf, sumsOf } from '../../../../test/support/printed';
import { readSource } from './read-source';

const PAPER = 'Soup | 6.00\nSalad | 4.50\nTea | 2.00\nTotal | 12.50';

const covers = ({ corners: [from, , to] }, { corners: [a, , b] }) =>
  ['x', 'y'].every(
    (axis) => from[axis] < (a[axis] + b[axis]) / 2 && (a[axis] + b[axis]) / 2 < to[axis],
  );

/** Sees `first` at a glance, and `closer` in the regions that it is asked for. */
const recognizerOf = (first, closer = PAPER) => ({
  recognize: vi.fn(async (_path, { regions, onProgress }) => {
    [0, 0.6, 0.4, 1].forEach((fraction) => onProgress(fraction));
    const lookAt = (region) =>
      printed(closer).find((box) => covers(region, box)) ?? { text: '', confidence: 0 };
    return recognitionOf(regions?.map(lookAt) ?? printed(first));
  }),
});

const sumsFrom = async (recognizer, options) =>
  sumsOf(await readSource(recognizer, 'a.jpg', contextIn(), options));

describe('the second look', () => {
  it('is spared on a receipt that adds up', async () => {
    const recognizer = recognizerOf(PAPER);
    expect(await sumsFrom(recognizer)).toBe('600 450 200 = 1250');
    expect(recognizer.recognize).toHaveBeenCalledOnce();
  });

  it.each([
    ['a misread price', PAPER.replace('6.00', '8.00')],
    ['a misread total', PAPER.replace('12.50', '12.')],
    ['a price that was not found', PAPER.replace(' | 4.50', '')],
  ])('mends %s', async (_fault, first) => {
    expect(await sumsFrom(recognizerOf(first))).toBe('600 450 200 = 1250');
  });

  it('takes from each look what adds up', async () => {
    const recognizer = recognizerOf(PAPER.replace('6.00', '8.00'), PAPER.replace('4.50', '4.60'));
    expect(await sumsFrom(recognizer)).toBe('600 450 200 = 1250');
  });

  it('highlights a price that the looks disagree on, where neither adds up', async () => {
    const recognizer = recognizerOf(PAPER.replace('4.50', '4.80'), PAPER.replace('4.50', '4.60'));
    const { lines } = await readSource(recognizer, 'a.jpg', contextIn());
    expect(lines.map(({ doubtful }) => doubtful)).toEqual([undefined, true, undefined]);
  });

  it('may fail without losing the first, unless it was cancelled', async () => {
    const recognize = async (_path, { regions }) => {
      if (regions) throw new Error('Stopped');
      return recognitionOf(printed(PAPER.replace('6.00', '8.10')));
    };
    expect(await sumsFrom({ recognize })).toBe('810 450 200 = 1250');
    await expect(sumsFrom({ recognize }, { signal: { aborted: true } })).rejects.toThrow('Stopped');
  });
});

it('reports progress that only rises, and ends at 1', async () => {
  const seen = [];
  await sumsFrom(recognizerOf(PAPER.replace('6.00', '8.10')), {
    onProgress: (fraction) => seen.push(fraction),
  });
  expect(seen).toEqual([...seen].sort((a, b) => a - b));
  expect([seen[0], seen.at(-1)]).toEqual([0, 1]);
});
