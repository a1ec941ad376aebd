import { calculateBarLevels } from './waveform-bars.ts';

test('averages the peaks of each bar, relative to the loudest bar', () => {
  expect(calculateBarLevels([0, 20, 30, 50], 2)).toEqual([0.25, 1]);
});

test('repeats peaks when there are more bars than peaks', () => {
  expect(calculateBarLevels([50, 100], 4)).toEqual([0.5, 0.5, 1, 1]);
});

test('returns zero levels for silence', () => {
  expect(calculateBarLevels([0, 0], 2)).toEqual([0, 0]);
});
