import { hash } from 'node:crypto';

/** A number in [0, 1) that depends only on `seed`, so that every load creates the same data. */
export function getSeededRandom(seed: string): number {
  return hash('sha256', seed, 'buffer').readUInt32BE() / 2 ** 32;
}
