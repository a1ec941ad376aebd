import { at, zip } from 'es-toolkit';
import type { Database } from '../../../database/database.ts';
import { encodeArray } from './encoding.ts';
import { calculateConfidences, solveVector, trainColumns } from './factorization.ts';
import { loadInteractions, type Interactions } from './interactions.ts';
import { createNeighbourFinder } from './neighbours.ts';
import { saveModel, type FeedModel } from './storage.ts';
import { normalizeVector } from './vectors.ts';

/** The confidence of a track's and a followee's column of typical popularity. */
const likeConfidence = 23;
const followConfidence = 10;

/** Turns each row's list of column indexes into each column's list of row indexes. */
function transposeIndexes(columnIndexesByRow: number[][], columnCount: number): number[][] {
  const rowIndexesByColumn = Array.from({ length: columnCount }, (): number[] => []);
  columnIndexesByRow.forEach((columnIndexes, rowIndex) => {
    for (const columnIndex of columnIndexes) rowIndexesByColumn[columnIndex]?.push(rowIndex);
  });
  return rowIndexesByColumn;
}

function trainModel({ trackIds, followeeIds, users, meanGenreShares }: Interactions): FeedModel {
  // The matrix has the tracks' columns first, then the followees'.
  const trackCount = trackIds.length;
  const columnIndexesByRow = users.map((user) =>
    user.trackIndexes.concat(user.followeeIndexes.map((index) => trackCount + index)),
  );
  const rowIndexesByColumn = transposeIndexes(columnIndexesByRow, trackCount + followeeIds.length);
  const counts = rowIndexesByColumn.map((rowIndexes) => rowIndexes.length);
  const confidences = [
    ...calculateConfidences(counts.slice(0, trackCount), likeConfidence),
    ...calculateConfidences(counts.slice(trackCount), followConfidence),
  ];
  const columns = trainColumns({ columnIndexesByRow, rowIndexesByColumn, confidences });

  const findNeighbours = createNeighbourFinder(
    users.map((user) => user.trackIndexes),
    rowIndexesByColumn.slice(0, trackCount),
  );
  const trackRows = Iterator.from(zip(trackIds, columns.slice(0, trackCount))).map(
    ([trackId, column], modelIndex) => {
      const neighbours = findNeighbours(modelIndex);
      return {
        trackId,
        modelIndex,
        neighbourIndexes: encodeArray(neighbours.indexes),
        neighbourWeights: encodeArray(neighbours.weights),
        confidence: column.confidence,
        factors: encodeArray(column.factors),
      };
    },
  );

  const columnsByUserId = new Map(zip(followeeIds, columns.slice(trackCount)));
  const userRows = Iterator.from(zip(users, columnIndexesByRow)).map(([user, columnIndexes]) => {
    const tasteDirection = normalizeVector(solveVector(at(columns, columnIndexes)));
    const column = columnsByUserId.get(user.id);
    return {
      userId: user.id,
      tasteDirection: tasteDirection && encodeArray(tasteDirection),
      confidence: column?.confidence ?? null,
      factors: column ? encodeArray(column.factors) : null,
    };
  });
  return { meanGenreShares, trackRows, userRows };
}

/**
 * Trains both models on the current likes and follows, and switches requests to them. It blocks its thread.
 */
export async function buildFeedModel(database: Database): Promise<void> {
  await saveModel(database, trainModel(await loadInteractions(database)));
}
