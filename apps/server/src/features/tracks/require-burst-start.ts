import { ApiError, getMaxBurstStartMs } from '@music-discovery/contract';

export function requireValidBurstStart(burstStartMs: number, durationMs: number): void {
  const maxBurstStartMs = getMaxBurstStartMs(durationMs);
  if (burstStartMs > maxBurstStartMs) {
    throw new ApiError(
      'invalid_input',
      `burstStartMs must be between 0 and ${maxBurstStartMs}, received ${burstStartMs}`,
    );
  }
}
