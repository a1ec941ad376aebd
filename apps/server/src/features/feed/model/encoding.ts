import type { Column } from './factorization.ts';
import type { Neighbours } from './neighbours.ts';

export function encodeArray(array: Float32Array | Int32Array): Buffer {
  return Buffer.from(array.buffer, array.byteOffset, array.byteLength);
}

// The decoded arrays are views. Node aligns every Buffer that it allocates to 8 bytes.

export function decodeVector(bytes: Buffer): Float32Array {
  return new Float32Array(bytes.buffer, bytes.byteOffset, bytes.length / Float32Array.BYTES_PER_ELEMENT);
}

function decodeIndexes(bytes: Buffer): Int32Array {
  return new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / Int32Array.BYTES_PER_ELEMENT);
}

/** The fields are null if the model has no row for the track or user. */
export function decodeColumn(row: { confidence: number | null; factors: Buffer | null }): Column | null {
  if (row.confidence === null || row.factors === null) return null;
  return { confidence: row.confidence, factors: decodeVector(row.factors) };
}

export function decodeNeighbours(row: {
  neighbourIndexes: Buffer | null;
  neighbourWeights: Buffer | null;
}): Neighbours {
  return {
    indexes: row.neighbourIndexes ? decodeIndexes(row.neighbourIndexes) : new Int32Array(),
    weights: row.neighbourWeights ? decodeVector(row.neighbourWeights) : new Float32Array(),
  };
}
