/** Uses the first `first.length` elements of `second`. */
export function calculateDotProduct(first: Float32Array, second: Float32Array): number {
  const { length } = first;
  let product = 0;
  for (let index = 0; index < length; index++) product += (first[index] ?? 0) * (second[index] ?? 0);
  return product;
}

/** Adds `scale` × `vector` to `target` in place. Uses the first `target.length` elements of `vector`. */
export function addScaledVector(target: Float32Array, vector: Float32Array, scale: number): void {
  const { length } = target;
  for (let index = 0; index < length; index++) {
    target[index] = (target[index] ?? 0) + scale * (vector[index] ?? 0);
  }
}

/** Returns a copy whose norm is 1, or null for the zero vector. */
export function normalizeVector(vector: Float32Array): Float32Array | null {
  const norm = Math.sqrt(calculateDotProduct(vector, vector));
  return norm === 0 ? null : vector.map((value) => value / norm);
}
