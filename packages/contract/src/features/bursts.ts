import { limits } from '../limits.ts';

const defaultBurstStartRatio = 0.3;

export function getMaxBurstStartMs(durationMs: number): number {
  return Math.max(0, durationMs - limits.burstDurationMs);
}

/** The nearest whole millisecond at which a Burst fits in `durationMs`. */
export function clampBurstStartMs(burstStartMs: number, durationMs: number): number {
  return Math.round(Math.min(Math.max(burstStartMs, 0), getMaxBurstStartMs(durationMs)));
}

export function getDefaultBurstStartMs(durationMs: number): number {
  return clampBurstStartMs(durationMs * defaultBurstStartRatio, durationMs);
}
