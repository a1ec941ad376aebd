// The neighbour model: two tracks are similar if the same users like both.

import { listTopItems } from '../top-items.ts';
import { normalizeVector } from './vectors.ts';

const maxNeighbourCount = 100;
/** A shared like counts less from a user who likes many tracks. */
const userActivityExponent = 0.5;
/** A popular track shares likers with almost every track, so it counts less as a neighbour. */
const popularityExponent = 0.3;

/** A track's most similar tracks, in descending order of weight. */
export interface Neighbours {
  indexes: Int32Array;
  weights: Float32Array;
}

export function getNeighbourWeight({ indexes, weights }: Neighbours, modelIndex: number): number {
  const rank = indexes.indexOf(modelIndex);
  return rank === -1 ? 0 : (weights[rank] ?? 0);
}

/**
 * Returns a function that finds one track's neighbours, so that the caller need not hold them all in memory.
 */
export function createNeighbourFinder(
  trackIndexesByUser: number[][],
  userIndexesByTrack: number[][],
): (trackIndex: number) => Neighbours {
  const popularityDiscounts = userIndexesByTrack.map((likers) => likers.length ** -popularityExponent);
  // All zeros between calls. Reusing it is several times faster than filling a Map for each track.
  const sharedLikes = new Float64Array(userIndexesByTrack.length);
  const getWeight = (index: number): number => (sharedLikes[index] ?? 0) * (popularityDiscounts[index] ?? 0);

  return (trackIndex) => {
    const relatedIndexes: number[] = [];
    for (const userIndex of userIndexesByTrack[trackIndex] ?? []) {
      const likedIndexes = trackIndexesByUser[userIndex] ?? [];
      const userWeight = likedIndexes.length ** -userActivityExponent;
      for (const index of likedIndexes) {
        if (index === trackIndex) continue;
        if (sharedLikes[index] === 0) relatedIndexes.push(index);
        sharedLikes[index] = (sharedLikes[index] ?? 0) + userWeight;
      }
    }

    const indexes = listTopItems(relatedIndexes, getWeight, maxNeighbourCount);
    const weights = new Float32Array(indexes.map(getWeight));
    for (const index of relatedIndexes) sharedLikes[index] = 0;
    return { indexes: new Int32Array(indexes), weights: normalizeVector(weights) ?? weights };
  };
}
