import type { Genre } from '@music-discovery/contract';
import { solveVector } from '../model/factorization.ts';
import { normalizeVector } from '../model/vectors.ts';
import type { Followee, Reaction, ViewerActivity } from '../viewer-activity.ts';
import {
  calculateGenrePreferences,
  removeOverriddenBursts,
  type GenrePreference,
} from './genre-preferences.ts';

/** The share of its score that the track most similar to a rejected one loses. */
const skipPenalty = 0.05;
const dislikePenalty = 0.7;

/** The viewer's activity, summarized for scoring. It is calculated on every request. */
export interface Signals {
  likes: Reaction[];
  /**
   * Its dot product with a track's factors predicts, from about 0 to 1, whether the viewer likes the track.
   */
  tasteVector: Float32Array;
  /** `tasteVector` scaled to length 1. Null if the model contains none of the viewer's likes and follows. */
  tasteDirection: Float32Array | null;
  /** By model index. */
  similarityScores: Map<number, number>;
  /** By model index. A missing track has the factor 1. */
  rejectionFactors: Map<number, number>;
  /** By track id. */
  followeeLikeScores: Map<string, number>;
  followeeIds: Set<string>;
  dislikedArtistIds: Set<string>;
  genrePreferences: Record<Genre, GenrePreference>;
}

/** A track's score is the sum of its similarities to the liked tracks. */
function calculateSimilarityScores(likes: Reaction[]): Map<number, number> {
  const scores = new Map<number, number>();
  for (const { indexes, weights } of likes.map((like) => like.neighbours)) {
    indexes.forEach((modelIndex, rank) => {
      scores.set(modelIndex, (scores.get(modelIndex) ?? 0) + (weights[rank] ?? 0));
    });
  }
  return scores;
}

/** Each skip and dislike lowers the tracks that are similar to its own, in proportion to their similarity. */
function calculateRejectionFactors(reactions: Reaction[]): Map<number, number> {
  const factors = new Map<number, number>();
  for (const { kind, neighbours } of removeOverriddenBursts(reactions)) {
    if (kind !== 'skip' && kind !== 'dislike') continue;
    const penalty = kind === 'skip' ? skipPenalty : dislikePenalty;
    const maxWeight = neighbours.weights[0] ?? 1;
    neighbours.indexes.forEach((modelIndex, rank) => {
      const similarity = (neighbours.weights[rank] ?? 0) / maxWeight;
      factors.set(modelIndex, (factors.get(modelIndex) ?? 1) * (1 - penalty * similarity));
    });
  }
  return factors;
}

/** A like counts less from a followee who likes many tracks, or who has many followers. */
function calculateFolloweeLikeScores(followees: Followee[]): Map<string, number> {
  const scores = new Map<string, number>();
  for (const { likedTrackIds, followerCount } of followees) {
    const weight = 1 / Math.sqrt(likedTrackIds.length * Math.max(followerCount, 1));
    for (const trackId of likedTrackIds) scores.set(trackId, (scores.get(trackId) ?? 0) + weight);
  }
  return scores;
}

export function calculateSignals(activity: ViewerActivity): Signals {
  const { reactions, followees, ownColumn } = activity;
  const likes = reactions.filter((reaction) => reaction.kind === 'like');
  const dislikes = reactions.filter((reaction) => reaction.kind === 'dislike');
  const columns = [ownColumn, ...[...likes, ...followees].map(({ column }) => column)];
  const tasteVector = solveVector(columns.filter((column) => column !== null));
  return {
    likes,
    tasteVector,
    tasteDirection: normalizeVector(tasteVector),
    similarityScores: calculateSimilarityScores(likes),
    rejectionFactors: calculateRejectionFactors(reactions),
    followeeLikeScores: calculateFolloweeLikeScores(followees),
    followeeIds: new Set(followees.map((followee) => followee.id)),
    dislikedArtistIds: new Set(dislikes.map((dislike) => dislike.artistId)),
    genrePreferences: calculateGenrePreferences(activity),
  };
}
