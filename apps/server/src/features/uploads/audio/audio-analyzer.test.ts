import { expect, test } from 'vitest';
import { calculateBurstGainDb, decodeLoudnessProfile } from '../../media/loudness-profile.ts';
import { calculateOverviewPeaks } from '../../media/waveform.ts';
import { AudioAnalyzer } from './audio-analyzer.ts';

/** One second of stereo samples. Whole-number frequencies let it repeat without a click. */
function generateChord(frequenciesHz, amplitude, sampleRate = 44_100) {
  const samples = new Float32Array(2 * sampleRate);
  for (const frequencyHz of frequenciesHz) {
    for (let index = 0; index < samples.length; index++) {
      const phase = (2 * Math.PI * frequencyHz * Math.floor(index / 2)) / sampleRate;
      samples[index] += (amplitude * Math.sin(phase)) / frequenciesHz.length;
    }
  }
  return Buffer.from(samples.buffer);
}

function repeatSecond(secondBytes, secondCount) {
  return Array(secondCount).fill(secondBytes);
}

/** 16 s: a major chord on each of four roots. */
function generateSection(rootsHz, amplitude) {
  return rootsHz.flatMap((rootHz) =>
    repeatSecond(
      generateChord(
        [1, 1.26, 1.5].map((ratio) => Math.round(ratio * rootHz)),
        amplitude,
      ),
      4,
    ),
  );
}

function analyzeChunks(chunks, sampleRate = 44_100) {
  const analyzer = new AudioAnalyzer(sampleRate);
  for (const chunk of chunks) analyzer.appendBytes(chunk);
  return analyzer.finishAnalysis();
}

test('suggests the chorus although an unrepeated bridge is louder', () => {
  const verse = generateSection([220, 175, 262, 196], 0.25);
  const chorus = generateSection([262, 392, 294, 349], 0.5);
  const bridge = generateSection([311, 415, 277, 370], 0.7);

  const { suggestedBurstStartMs } = analyzeChunks([verse, chorus, verse, chorus, bridge, chorus].flat());

  const offsetsMs = [16_000, 48_000, 80_000].map((startMs) => Math.abs(suggestedBurstStartMs - startMs));
  expect(Math.min(...offsetsMs)).toBeLessThanOrEqual(2000);
});

const noise = Buffer.from(new Float32Array(2 * 44_100).map((_, index) => Math.sin(index ** 3)).buffer);

test.each([
  ['60 s of silence', 60, generateChord([440], 0)],
  ['60 s of noise', 60, noise],
  ['a 30 s track', 30, generateChord([440], 0.5)],
])('suggests a valid start for %s', (_, secondCount, secondBytes) => {
  const { suggestedBurstStartMs } = analyzeChunks(repeatSecond(secondBytes, secondCount));

  expect(suggestedBurstStartMs).toSatisfy((startMs) => startMs >= 0 && startMs <= 1000 * (secondCount - 15));
});

// EBU Tech 3341, test 1: a stereo 1 kHz sine at -23 dBFS measures -23 LUFS.
test.each([44_100, 48_000])('raises the EBU reference tone by 9 dB at %i Hz', (sampleRate) => {
  const referenceTone = generateChord([1000], 10 ** (-23 / 20), sampleRate);

  const { loudnessProfile } = analyzeChunks(repeatSecond(referenceTone, 30), sampleRate);

  expect(calculateBurstGainDb(decodeLoudnessProfile(loudnessProfile))).toBeCloseTo(9, 1);
});

test('applies no gain to silence', () => {
  const { loudnessProfile } = analyzeChunks(repeatSecond(generateChord([440], 0), 30));

  expect(calculateBurstGainDb(decodeLoudnessProfile(loudnessProfile))).toBe(0);
});

test('gives the same result when a chunk ends inside a sample', () => {
  const chunks = repeatSecond(noise, 30);
  const splitChunks = chunks.flatMap((chunk) => [chunk.subarray(0, 1001), chunk.subarray(1001)]);

  expect(analyzeChunks(splitChunks)).toEqual(analyzeChunks(chunks));
});

test('shows a verse that is only 1 dB below the chorus as clearly lower', () => {
  const verse = repeatSecond(generateChord([440], 0.89), 20);
  const chorus = repeatSecond(generateChord([440], 1), 12);

  const overviewPeaks = calculateOverviewPeaks(analyzeChunks([...verse, ...chorus]).waveformPeaks);

  expect(overviewPeaks.at(0) / overviewPeaks.at(-1)).toBeLessThan(0.7);
});
