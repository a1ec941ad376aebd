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

// Training spends most of its time in the next two functions. They take four rows per pass over the other
// vector, which V8 runs about four times faster than one. The rows of a block must have the same length.
export const rowsPerBlock = 4;

type RowBlock = [Float32Array, Float32Array, Float32Array, Float32Array];

/** An incomplete last block repeats its first row. */
function getRowBlock(rows: Float32Array[], rowIndex: number): RowBlock {
  const firstRow = rows[rowIndex] ?? new Float32Array();
  return [
    firstRow,
    rows[rowIndex + 1] ?? firstRow,
    rows[rowIndex + 2] ?? firstRow,
    rows[rowIndex + 3] ?? firstRow,
  ];
}

/** Returns each row's dot product with the start of `vector`. */
export function calculateDotProducts(rows: Float32Array[], vector: Float32Array): number[] {
  const products: number[] = [];
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += rowsPerBlock) {
    const [row0, row1, row2, row3] = getRowBlock(rows, rowIndex);
    let [product0, product1, product2, product3] = [0, 0, 0, 0];
    const { length } = row0;
    for (let index = 0; index < length; index++) {
      const value = vector[index] ?? 0;
      product0 += value * (row0[index] ?? 0);
      product1 += value * (row1[index] ?? 0);
      product2 += value * (row2[index] ?? 0);
      product3 += value * (row3[index] ?? 0);
    }
    products.push(product0, product1, product2, product3);
  }
  return products.slice(0, rows.length);
}

/** Adds `scales[i]` × `rows[i]` to `target` in place, as far as both the row and `target` reach. */
export function addScaledRows(target: Float32Array, rows: Float32Array[], scales: ArrayLike<number>): void {
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += rowsPerBlock) {
    const [row0, row1, row2, row3] = getRowBlock(rows, rowIndex);
    const scale0 = scales[rowIndex] ?? 0;
    const scale1 = scales[rowIndex + 1] ?? 0;
    const scale2 = scales[rowIndex + 2] ?? 0;
    const scale3 = scales[rowIndex + 3] ?? 0;
    const length = Math.min(target.length, row0.length);
    for (let index = 0; index < length; index++) {
      target[index] =
        (target[index] ?? 0) +
        scale0 * (row0[index] ?? 0) +
        scale1 * (row1[index] ?? 0) +
        scale2 * (row2[index] ?? 0) +
        scale3 * (row3[index] ?? 0);
    }
  }
}

/** Returns a copy whose norm is 1, or null for the zero vector. */
export function normalizeVector(vector: Float32Array): Float32Array | null {
  const norm = Math.sqrt(calculateDotProduct(vector, vector));
  return norm === 0 ? null : vector.map((value) => value / norm);
}
