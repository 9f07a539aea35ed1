import { expect, test } from 'vitest';
import { crops, map, page, steps } from '../../../test/fixtures/tensors.json';
import { bestClasses, byteMap, cropTensor, DETECTION, RECOGNITION } from './tensors';

const pixels = { ...page, data: Uint8Array.from(page.rgb) };
const near = (values: number[]) => values.map((value) => expect.closeTo(value, 3));

test.each(crops)('fills both tensors for a crop that is $name', (sample) => {
  expect([...cropTensor(pixels, sample.crop, DETECTION)]).toEqual(near(sample.detection));
  expect([...cropTensor(pixels, sample.crop, RECOGNITION)]).toEqual(near(sample.recognition));
});

test('rounds probabilities to bytes', () => {
  expect([...byteMap(Float32Array.from(map.probabilities))]).toEqual(map.bytes);
});

test('takes the best class of each step, the lowest on a tie', () => {
  expect(bestClasses(Float32Array.from(steps.probabilities), steps.classCount)).toEqual({
    classes: steps.classes,
    scores: near(steps.scores),
    spaces: near(steps.spaces),
  });
});
