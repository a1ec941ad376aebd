import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  calculateColumnContribution,
  calculateConfidences,
  solveVector,
  trainColumns,
} from './factorization.ts';
import { calculateDotProduct } from './vectors.ts';

function createColumn(confidence, firstFactors) {
  const factors = new Float32Array(128);
  factors.set(firstFactors);
  return { confidence, factors };
}

test('solves the weighted least-squares problem', () => {
  // [[6, 2], [2, 3]] x = [7, 3]
  const solution = solveVector([createColumn(4, [1, 0]), createColumn(3, [1, 1])]);

  expect([...solution.slice(0, 2)]).toEqual([expect.closeTo(15 / 14, 4), expect.closeTo(4 / 14, 4)]);
});

test("splits a prediction exactly into its columns' contributions", () => {
  const columns = [createColumn(20, [0.2, 0.1]), createColumn(10, [0.1, -0.3])];
  const { factors } = createColumn(1, [0.4, 0.2]);
  const solution = solveVector(columns);

  const total = sumBy(columns, (column) => calculateColumnContribution(column, solution, factors));

  expect(total).toBeCloseTo(calculateDotProduct(solution, factors), 4);
});

test('predicts the tracks of the group whose likes a new user shares', () => {
  // Users 0 to 19 like tracks 0 to 19, and users 20 to 39 like tracks 20 to 39.
  const indexes = range(40).map((index) => (index < 20 ? range(20) : range(20, 40)));
  const columns = trainColumns({
    columnIndexesByRow: indexes,
    rowIndexesByColumn: indexes,
    confidences: Array(40).fill(20),
  });

  const tasteVector = solveVector(columns.slice(0, 5));

  const isPredicted = columns.map(({ factors }) => calculateDotProduct(tasteVector, factors) > 0.25);
  expect(isPredicted).toEqual(range(40).map((index) => index < 20));
});

test('gives a rarely liked track more confidence than a popular one', () => {
  const [rareConfidence, hitConfidence] = calculateConfidences([2, 200], 20);

  expect(rareConfidence).toBeGreaterThan(hitConfidence);
});

test('gives the same confidences when every like count grows tenfold', () => {
  const expectedConfidences = calculateConfidences([2, 200], 20).map((value) => expect.closeTo(value));

  expect(calculateConfidences([20, 2000], 20)).toEqual(expectedConfidences);
});
