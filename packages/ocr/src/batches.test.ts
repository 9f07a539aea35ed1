import { expect, test } from 'vitest';
import { batchesOf } from './batches';

test('crops of about one length share a run, within its bounds', () => {
  const lengths = [12, 40, 10, 300, 11, 48, 310, ...Array(6).fill(20)];
  expect(batchesOf(lengths, Number)).toEqual([
    { items: [10, 11, 12], steps: 11 },
    { items: Array(5).fill(20), steps: 20 },
    { items: [20], steps: 20 },
    { items: [40, 48], steps: 44 },
    { items: [300], steps: 300 },
    { items: [310], steps: 310 },
  ]);
});
