import { limits } from '@music-discovery/contract';
import { maxBy, mean, meanBy, range, sum, windowed } from 'es-toolkit';
import { pitchClassCount, segmentDurationMs, type SegmentFeatures } from './segment-features.ts';

const segmentsPerWindow = limits.burstDurationMs / segmentDurationMs;

function calculateZScores(values: number[]): number[] {
  const average = mean(values);
  const standardDeviation = Math.sqrt(meanBy(values, (value) => (value - average) ** 2));
  return values.map((value) => (standardDeviation > 0 ? (value - average) / standardDeviation : 0));
}

/** The cosine similarity of each segment's chroma to the one `lag` segments later. */
function calculateSimilarities(segments: SegmentFeatures[], lag: number): number[] {
  return segments.slice(lag).map(({ chroma: laterChroma }, index) => {
    const chroma = segments[index]?.chroma ?? laterChroma;
    let similarity = 0;
    for (let pitchClass = 0; pitchClass < pitchClassCount; pitchClass++) {
      similarity += (chroma[pitchClass] ?? 0) * (laterChroma[pitchClass] ?? 0);
    }
    return similarity;
  });
}

/** For each window, its summed similarity to the best match that does not overlap it. */
function calculateRepetitions(segments: SegmentFeatures[]): number[] {
  const repetitions = new Float64Array(segments.length - segmentsPerWindow + 1);
  for (let lag = segmentsPerWindow; lag < repetitions.length; lag++) {
    const similarities = calculateSimilarities(segments, lag);
    let windowSum = sum(similarities.slice(0, segmentsPerWindow));
    for (let index = 0; index + lag < repetitions.length; index++) {
      repetitions[index] = Math.max(repetitions[index] ?? 0, windowSum);
      repetitions[index + lag] = Math.max(repetitions[index + lag] ?? 0, windowSum);
      windowSum += (similarities[index + segmentsPerWindow] ?? 0) - (similarities[index] ?? 0);
    }
  }
  return Array.from(repetitions);
}

/** Returns the start of the window that is most like a chorus: loud, and repeated elsewhere in the track. */
export function suggestBurstStartMs(segments: SegmentFeatures[]): number {
  const energies = windowed(segments, segmentsPerWindow).map((window) => meanBy(window, ({ rms }) => rms));
  const energyScores = calculateZScores(energies);
  // In a shorter track the middle windows overlap every other one, so they could never have a match.
  const canEveryWindowRepeat = segments.length >= 3 * segmentsPerWindow;
  const repetitionScores = canEveryWindowRepeat ? calculateZScores(calculateRepetitions(segments)) : [];

  const getScore = (index: number): number => (energyScores[index] ?? 0) + (repetitionScores[index] ?? 0);
  return (maxBy(range(energies.length), getScore) ?? 0) * segmentDurationMs;
}
