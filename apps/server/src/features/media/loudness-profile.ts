import { limits } from '@music-discovery/contract';
import { mean, meanBy, range, windowed } from 'es-toolkit';

export const blockDurationMs = 50;

/** A loudness profile has one of these per block, so that any Burst's gain is known without a decode. */
export interface BlockLevel {
  /** The K-weighted mean square, summed over both channels. */
  power: number;
  /** The largest absolute sample. Full scale is 1. */
  peak: number;
  /** The unweighted root mean square of the louder channel. */
  rms: number;
}

const bytesPerBlock = 12;
const targetLoudnessLufs = -14;
/** Includes headroom for the AAC encoder's overshoot, so that decoded peaks stay under -1 dBFS. */
const maxPeakDbfs = -1.5;

// From ITU-R BS.1770.
const gatingWindowMs = 400;
const gatingStepMs = 100;
const absoluteGateLufs = -70;
const relativeGateLu = -10;

export function encodeLoudnessProfile(levels: BlockLevel[]): Buffer {
  const bytes = Buffer.alloc(levels.length * bytesPerBlock);
  levels.forEach(({ power, peak, rms }, index) => {
    bytes.writeFloatLE(power, index * bytesPerBlock);
    bytes.writeFloatLE(peak, index * bytesPerBlock + 4);
    bytes.writeFloatLE(rms, index * bytesPerBlock + 8);
  });
  return bytes;
}

export function decodeLoudnessProfile(bytes: Buffer): BlockLevel[] {
  return range(0, bytes.length, bytesPerBlock).map((offset) => ({
    power: bytes.readFloatLE(offset),
    peak: bytes.readFloatLE(offset + 4),
    rms: bytes.readFloatLE(offset + 8),
  }));
}

function convertToLufs(power: number): number {
  return -0.691 + 10 * Math.log10(power);
}

/** Null for silence. */
function calculateIntegratedLufs(levels: BlockLevel[]): number | null {
  const audiblePowers = windowed(levels, gatingWindowMs / blockDurationMs, gatingStepMs / blockDurationMs)
    .map((windowLevels) => meanBy(windowLevels, (level) => level.power))
    .filter((power) => convertToLufs(power) > absoluteGateLufs);
  if (audiblePowers.length === 0) return null;
  const relativeGateLufs = convertToLufs(mean(audiblePowers)) + relativeGateLu;
  return convertToLufs(mean(audiblePowers.filter((power) => convertToLufs(power) > relativeGateLufs)));
}

export function sliceBurstLevels(trackLevels: BlockLevel[], burstStartMs: number): BlockLevel[] {
  return trackLevels.slice(
    Math.floor(burstStartMs / blockDurationMs),
    Math.ceil((burstStartMs + limits.burstDurationMs) / blockDurationMs),
  );
}

/** The gain that brings the Burst to `targetLoudnessLufs`, or as near as its peaks allow. */
export function calculateBurstGainDb(levels: BlockLevel[]): number {
  const loudnessLufs = calculateIntegratedLufs(levels);
  if (loudnessLufs === null) return 0;
  const peakDbfs = 20 * Math.log10(Math.max(...levels.map((level) => level.peak)));
  return Math.min(targetLoudnessLufs - loudnessLufs, maxPeakDbfs - peakDbfs);
}
