// score = (taste + similarity + followeeLikes + followedArtist + genre) × feedback factor
// Start at `rankCandidates`. docs/feed.md has a worked example.

import { zipWith } from 'es-toolkit';
import type { Candidate } from '../candidates.ts';
import { calculateDotProduct } from '../model/vectors.ts';
import type { Signals } from './signals.ts';

/** The relative weights of the three model signals, after each is scaled to a maximum of 1. */
const tasteWeight = 1;
const similarityWeight = 0.25;
const followeeLikeWeight = 0.2;
/**
 * With few likes in the whole catalogue, every taste prediction is near 0, and scaling it up would add noise.
 */
const minBestTastePrediction = 0.1;
/** The model signals rise by this fraction in a genre that holds all of the viewer's likes. */
const genreMatchBoost = 0.2;
/** High enough for one followed artist's track to come before the best track of any other signal. */
const followedArtistWeight = 1.3;
/** How fast a list's scores fall; see `calculateRankDiscount`. */
const followedArtistHalvingIndex = 2;
const genreHalvingIndex = 5;
const dislikedArtistFactor = 0.3;

interface ModelScores {
  /** The factor model's prediction from the viewer's likes and follows. */
  taste: number;
  /** The neighbour model's similarity to the viewer's likes. */
  similarity: number;
  followeeLikes: number;
}

/** The terms of a candidate's score. */
interface Contributions extends ModelScores {
  followedArtist: number;
  genre: number;
}

export interface ScoredCandidate extends Candidate {
  contributions: Contributions;
  score: number;
}

export function calculateModelScores({ id, factors, modelIndex }: Candidate, signals: Signals): ModelScores {
  return {
    taste: factors === null ? 0 : Math.max(0, calculateDotProduct(signals.tasteVector, factors)),
    similarity: modelIndex === null ? 0 : (signals.similarityScores.get(modelIndex) ?? 0),
    followeeLikes: signals.followeeLikeScores.get(id) ?? 0,
  };
}

/**
 * Returns the multiplier of each model score. The three have different units, so each is divided by its
 * best value among the candidates. They are then scaled together so that the best sum is 1, even if a signal
 * is absent.
 */
function calculateModelScales(candidateScores: ModelScores[]): ModelScores {
  const findMaxValue = (getValue: (scores: ModelScores) => number): number =>
    Math.max(Number.EPSILON, ...candidateScores.map(getValue));

  const bestTaste = findMaxValue((scores) => scores.taste);
  const taste = tasteWeight / Math.max(minBestTastePrediction, bestTaste);
  const similarity = similarityWeight / findMaxValue((scores) => scores.similarity);
  const followeeLikes = followeeLikeWeight / findMaxValue((scores) => scores.followeeLikes);
  const bestSum = findMaxValue(
    (scores) => taste * scores.taste + similarity * scores.similarity + followeeLikes * scores.followeeLikes,
  );
  // A sum below the smallest weight is made of near-zero taste predictions alone.
  const divisor = Math.max(bestSum, followeeLikeWeight);
  return { taste: taste / divisor, similarity: similarity / divisor, followeeLikes: followeeLikes / divisor };
}

/** 1 for the first track of a list, 1/2 at `halvingIndex`, 1/3 at twice that index, and so on. */
function calculateRankDiscount(index: number, halvingIndex: number): number {
  return 1 / (1 + index / halvingIndex);
}

/** The discount leaves most of a page to artists whom the viewer does not know yet. */
function calculateFollowedArtistScores(candidates: Candidate[], signals: Signals): Map<string, number> {
  const followedTracks = candidates
    .filter((candidate) => signals.followeeIds.has(candidate.artistId))
    .sort(
      (first, second) => Number(second.isNew) - Number(first.isNew) || second.chartScore - first.chartScore,
    );
  return new Map(
    followedTracks.map(({ id }, index) => [
      id,
      followedArtistWeight * calculateRankDiscount(index, followedArtistHalvingIndex),
    ]),
  );
}

/**
 * Popularity orders the tracks within a genre but never compares two genres, so each genre fills a number of
 * slots in line with its weight. New tracks come last, because they have slots of their own.
 */
function calculateGenreScores(candidates: Candidate[], signals: Signals): Map<string, number> {
  const popularTracks = candidates.toSorted(
    (first, second) => Number(first.isNew) - Number(second.isNew) || second.chartScore - first.chartScore,
  );
  const scores = new Map<string, number>();
  for (const [genre, tracks] of Map.groupBy(popularTracks, (candidate) => candidate.genre)) {
    const { weight } = signals.genrePreferences[genre];
    tracks.forEach(({ id }, index) =>
      scores.set(id, weight * calculateRankDiscount(index, genreHalvingIndex)),
    );
  }
  return scores;
}

/** From 0 to 1: how much of its score a track keeps after the viewer's skips and dislikes. */
export function calculateFeedbackFactor(
  { artistId, genre, modelIndex }: Pick<Candidate, 'artistId' | 'genre' | 'modelIndex'>,
  signals: Signals,
): number {
  const trackFactor = modelIndex === null ? 1 : (signals.rejectionFactors.get(modelIndex) ?? 1);
  const artistFactor = signals.dislikedArtistIds.has(artistId) ? dislikedArtistFactor : 1;
  return trackFactor * artistFactor * signals.genrePreferences[genre].skipFactor;
}

/** Stage 2 of the ranking: scores the candidates and returns them best first. */
export function rankCandidates(candidates: Candidate[], signals: Signals): ScoredCandidate[] {
  const modelScores = candidates.map((candidate) => calculateModelScores(candidate, signals));
  const scales = calculateModelScales(modelScores);
  const followedArtistScores = calculateFollowedArtistScores(candidates, signals);
  const genreScores = calculateGenreScores(candidates, signals);

  const scoredCandidates = zipWith(candidates, modelScores, (candidate, scores) => {
    const genreMatch = 1 + genreMatchBoost * signals.genrePreferences[candidate.genre].share;
    const contributions: Contributions = {
      taste: scores.taste * scales.taste * genreMatch,
      similarity: scores.similarity * scales.similarity * genreMatch,
      followeeLikes: scores.followeeLikes * scales.followeeLikes * genreMatch,
      followedArtist: followedArtistScores.get(candidate.id) ?? 0,
      genre: genreScores.get(candidate.id) ?? 0,
    };
    const { taste, similarity, followeeLikes, followedArtist, genre } = contributions;
    const score =
      (taste + similarity + followeeLikes + followedArtist + genre) *
      calculateFeedbackFactor(candidate, signals);
    return { contributions, score, ...candidate };
  });
  return scoredCandidates.sort(
    (first, second) => second.score - first.score || second.chartScore - first.chartScore,
  );
}
