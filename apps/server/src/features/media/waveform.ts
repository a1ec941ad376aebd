import { limits, maxWaveformPeak, waveformIntervalMs } from '@music-discovery/contract';
import { chunk, clamp, mean, meanBy, median, range } from 'es-toolkit';
import { blockDurationMs, type BlockLevel } from './loudness-profile.ts';

const overviewBarCount = 64;
/** About -80 dBFS. */
const silenceAmplitude = 1e-4;
const targetMedianHeight = 0.6;
const maxContrastExponent = 4;

/**
 * Scales `amplitudes` so that the largest is `maxWaveformPeak`. Those of a loud master are nearly equal,
 * so an exponent spreads them until the median is at `targetMedianHeight`.
 */
function scaleToPeaks(amplitudes: number[]): Buffer {
  const maxAmplitude = Math.max(...amplitudes);
  if (maxAmplitude < silenceAmplitude) return Buffer.alloc(amplitudes.length);
  const heights = amplitudes.map((amplitude) => amplitude / maxAmplitude);
  const exponent = clamp(Math.log(targetMedianHeight) / Math.log(median(heights)), 1, maxContrastExponent);
  return Buffer.from(heights.map((height) => Math.round(maxWaveformPeak * height ** exponent)));
}

/** One value per `waveformIntervalMs`. It is RMS, because a limiter makes all sample peaks equal. */
export function calculateDetailedPeaks(levels: BlockLevel[]): Buffer {
  const intervals = chunk(levels, waveformIntervalMs / blockDurationMs);
  return scaleToPeaks(intervals.map((interval) => Math.sqrt(meanBy(interval, (level) => level.power))));
}

export function calculateOverviewPeaks(detailedPeaks: Buffer): Buffer {
  const peaksPerBar = detailedPeaks.length / overviewBarCount;
  const bars = range(overviewBarCount).map((barIndex) =>
    detailedPeaks.subarray(Math.floor(barIndex * peaksPerBar), Math.ceil((barIndex + 1) * peaksPerBar)),
  );
  return scaleToPeaks(bars.map((barPeaks) => mean([...barPeaks])));
}

export function calculateBurstPeaks(detailedPeaks: Buffer, burstStartMs: number): Buffer {
  const startIndex = Math.floor(burstStartMs / waveformIntervalMs);
  const endIndex = startIndex + limits.burstDurationMs / waveformIntervalMs;
  return scaleToPeaks([...detailedPeaks.subarray(startIndex, endIndex)]);
}
