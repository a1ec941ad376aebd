import { limits, type Track } from '@music-discovery/contract';

/** The start and end of the Burst, as fractions of `durationMs`. */
export function calculateBurstRange({
  burstStartMs,
  durationMs,
}: Pick<Track, 'burstStartMs' | 'durationMs'>): { start: number; end: number } {
  return { start: burstStartMs / durationMs, end: (burstStartMs + limits.burstDurationMs) / durationMs };
}
