// The factor model: alternating least squares (ALS) for implicit feedback.
//
// Each user is a row of a matrix, and each track and followee is a column. A cell is 1 for a like or a
// follow, and otherwise 0. Training finds a short vector for every row and column, such that their dot
// product is close to the cell. The vectors are too short to memorize the matrix, so a 0 with a high product
// is a track that the user would probably like.

import { at, chunk, range, sum, sumBy, zipWith } from 'es-toolkit';
import { CholeskyDecomposition, inverse, Matrix } from 'ml-matrix';
import { createHash } from 'node:crypto';
import {
  addScaledRows,
  addScaledVector,
  calculateDotProduct,
  calculateDotProducts,
  rowsPerBlock,
} from './vectors.ts';

const factorCount = 128;
/** Pulls every vector towards zero, so that a few likes cannot produce a confident prediction. */
const regularization = 80;
const iterationCount = 6;
const solverStepCount = 3;
/** How strongly popularity lowers a column's confidence. 0 would treat all columns alike. */
const popularityExponent = 0.35;

/** This many vectors fit in a CPU's first-level cache. */
const cachedVectorCount = 32;

export interface Column {
  factors: Float32Array;
  /** How many times more an error on a 1 in this column counts than an error on a 0. */
  confidence: number;
}

/**
 * Returns each column's confidence, given its number of 1s. A like of a rarely liked track is more
 * informative than a like of a popular one. Each count is divided by their weighted geometric mean, so
 * scaling all `counts` has no effect.
 */
export function calculateConfidences(counts: number[], typicalConfidence: number): number[] {
  const typicalCount = Math.exp(sumBy(counts, (count) => count * Math.log(count)) / sum(counts));
  return counts.map((count) => 1 + (typicalConfidence - 1) * (typicalCount / count) ** popularityExponent);
}

/** Up to `cachedVectorCount` columns, so that a solver step reads each vector from memory only once. */
interface ColumnBatch {
  vectors: Float32Array[];
  confidences: number[];
}

/** Solves (I + Σ (confidence - 1) y yᵀ) x = Σ confidence × y for x by the conjugate gradient method. */
function solveLeastSquares(batches: ColumnBatch[]): Float32Array {
  const solution = new Float32Array(factorCount);
  const residual = new Float32Array(factorCount);
  for (const { vectors, confidences } of batches) addScaledRows(residual, vectors, confidences);
  const direction = residual.slice();
  const product = new Float32Array(factorCount);
  let squaredError = calculateDotProduct(residual, residual);

  for (let step = 0; step < solverStepCount && squaredError > Number.EPSILON; step++) {
    product.set(direction);
    for (const { vectors, confidences } of batches) {
      const projections = calculateDotProducts(vectors, direction);
      const scales = projections.map((projection, index) => ((confidences[index] ?? 1) - 1) * projection);
      addScaledRows(product, vectors, scales);
    }
    const stepSize = squaredError / calculateDotProduct(direction, product);
    addScaledVector(solution, direction, stepSize);
    addScaledVector(residual, product, -stepSize);

    // direction = residual + (nextSquaredError / squaredError) × direction
    const nextSquaredError = calculateDotProduct(residual, residual);
    addScaledVector(direction, direction, nextSquaredError / squaredError - 1);
    addScaledVector(direction, residual, 1);
    squaredError = nextSquaredError;
  }
  return solution;
}

/** Returns the vector that best predicts 1 for `columns` and 0 for all others. Their factors must be whitened. */
export function solveVector(columns: Column[]): Float32Array {
  const batches = chunk(columns, cachedVectorCount).map((batch) => ({
    vectors: batch.map((column) => column.factors),
    confidences: batch.map((column) => column.confidence),
  }));
  return solveLeastSquares(batches);
}

/**
 * The part of `solution · targetFactors` that is due to `column`, one of the columns that it was solved from.
 */
export function calculateColumnContribution(
  { factors, confidence }: Column,
  solution: Float32Array,
  targetFactors: Float32Array,
): number {
  const coefficient = confidence - (confidence - 1) * calculateDotProduct(factors, solution);
  return coefficient * calculateDotProduct(factors, targetFactors);
}

/**
 * Returns the rows of the lower triangular W for which W (regularization × I + Σ v vᵀ) Wᵀ = I.
 * That sum is what all the 0s add to each least-squares problem, so after the change of coordinates v → W v
 * ("whitening"), `solveVector` needs only the 1s.
 */
function calculateWhiteningMatrix(vectors: Float32Array[]): Float32Array[] {
  const sumRows = Array.from({ length: factorCount }, (_, rowIndex) => new Float32Array(rowIndex + 1));
  for (const batch of chunk(vectors, cachedVectorCount)) {
    sumRows.forEach((row, rowIndex) => {
      const scales = batch.map((vector) => vector[rowIndex] ?? 0);
      addScaledRows(row, batch, scales);
    });
  }
  const gramMatrix = Matrix.zeros(factorCount, factorCount);
  sumRows.forEach((row, rowIndex) => {
    row.forEach((value, columnIndex) =>
      gramMatrix.set(rowIndex, columnIndex, value).set(columnIndex, rowIndex, value),
    );
  });
  gramMatrix.add(Matrix.eye(factorCount, factorCount, regularization));
  // Each row ends at the diagonal, rounded up so that the rows of a block have the same length.
  return inverse(new CholeskyDecomposition(gramMatrix).lowerTriangularMatrix)
    .to2DArray()
    .map((row, rowIndex) =>
      Float32Array.from(row.slice(0, rowsPerBlock * Math.ceil((rowIndex + 1) / rowsPerBlock))),
    );
}

/** Whitens `vectors` in place, and returns the whitening matrix. */
function whitenVectors(vectors: Float32Array[]): Float32Array[] {
  const whiteningMatrix = calculateWhiteningMatrix(vectors);
  for (const vector of vectors) vector.set(calculateDotProducts(whiteningMatrix, vector));
  return whiteningMatrix;
}

/**
 * Writes Wᵀ × `solution` to `target`, which converts a whitened problem's solution to the original
 * coordinates.
 */
function restoreCoordinates(
  target: Float32Array,
  solution: Float32Array,
  whiteningMatrix: Float32Array[],
): void {
  target.fill(0);
  addScaledRows(target, whiteningMatrix, solution);
}

/** Zero vectors that share one buffer, which takes less memory than a buffer each. */
function allocateVectors(vectorCount: number): Float32Array[] {
  const values = new Float32Array(vectorCount * factorCount);
  return range(vectorCount).map((index) => values.subarray(index * factorCount, (index + 1) * factorCount));
}

/**
 * Writes pseudo-random values from -0.1 to 0.1 that depend only on `seed`, so that training is repeatable.
 */
function initializeVector(vector: Float32Array, seed: number): void {
  const bytes = createHash('shake128', { outputLength: factorCount }).update(String(seed)).digest();
  bytes.forEach((byte, index) => (vector[index] = (byte / 255 - 0.5) / 5));
}

interface InteractionMatrix {
  /** For each row, the indexes of the columns in which it has a 1. */
  columnIndexesByRow: number[][];
  rowIndexesByColumn: number[][];
  /** By column. */
  confidences: number[];
}

/** Returns the columns, whitened, so that `solveVector` gives the vector of any row, old or new. */
export function trainColumns({
  columnIndexesByRow,
  rowIndexesByColumn,
  confidences,
}: InteractionMatrix): Column[] {
  const rowVectors = allocateVectors(columnIndexesByRow.length);
  const columnVectors = allocateVectors(confidences.length);
  columnVectors.forEach(initializeVector);
  const columns = zipWith(confidences, columnVectors, (confidence, factors) => ({ confidence, factors }));

  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const columnWhitening = whitenVectors(columnVectors);
    rowVectors.forEach((vector, rowIndex) => {
      const rowColumns = at(columns, columnIndexesByRow[rowIndex] ?? []);
      restoreCoordinates(vector, solveVector(rowColumns), columnWhitening);
    });

    const rowWhitening = whitenVectors(rowVectors);
    columns.forEach(({ factors, confidence }, columnIndex) => {
      const batches = chunk(rowIndexesByColumn[columnIndex] ?? [], cachedVectorCount).map((rowIndexes) => ({
        vectors: at(rowVectors, rowIndexes),
        confidences: rowIndexes.map(() => confidence),
      }));
      restoreCoordinates(factors, solveLeastSquares(batches), rowWhitening);
    });
  }
  whitenVectors(columnVectors);
  return columns;
}
