import type { Candidate } from '../candidates.ts';
import { calculateDotProduct } from '../model/vectors.ts';
import type { Signals } from './signals.ts';

/** What the best candidate for each model signal gets from it, relative to the other two. */
const tasteWeight = 1;
const similarityWeight = 0.3;
const followeeLikeWeight = 0.2;
/** With few likes in the whole catalogue, every taste prediction is near 0, and scaling it up would add noise. */
const minBestTastePrediction = 0.1;
/** The model signals rise by this fraction in a genre that holds all of the viewer's likes. */
const genreMatchBoost = 0.3;
/** Above 1, so that a followed artist's latest track comes before the best track of any other signal. */
const followedArtistWeight = 1.2;
const dislikedArtistFactor = 0.3;

/** The terms of a candidate's score. */
interface Contributions {
  /** The factor model's prediction from the viewer's likes and follows. */
  taste: number;
  /** The neighbour model's similarity to the viewer's likes. */
  similarity: number;
  followeeLikes: number;
  followedArtist: number;
  genre: number;
}

export interface ScoredCandidate extends Candidate {
  contributions: Contributions;
  score: number;
}

type ScoreFunction = (candidate: Candidate) => number;

function findMaxScore(candidates: Candidate[], getScore: ScoreFunction): number {
  return Math.max(Number.EPSILON, ...candidates.map(getScore));
}

export function predictTaste({ factors }: Candidate, signals: Signals): number {
  return factors ? Math.max(0, calculateDotProduct(signals.tasteVector, factors)) : 0;
}

export function getSimilarityScore({ modelIndex }: Candidate, signals: Signals): number {
  return modelIndex === null ? 0 : (signals.similarityScores.get(modelIndex) ?? 0);
}

/**
 * The three model signals have different units, so each is divided by its best value among the candidates.
 * The results are scaled together so that the best candidate's sum is 1, however many signals the viewer has.
 */
function createModelScorer(
  candidates: Candidate[],
  signals: Signals,
): (candidate: Candidate) => Pick<Contributions, 'taste' | 'similarity' | 'followeeLikes'> {
  const getTaste: ScoreFunction = (candidate) => predictTaste(candidate, signals);
  const getSimilarity: ScoreFunction = (candidate) => getSimilarityScore(candidate, signals);
  const getFolloweeLikes: ScoreFunction = (candidate) => signals.followeeLikeScores.get(candidate.id) ?? 0;

  const tasteScale = tasteWeight / Math.max(findMaxScore(candidates, getTaste), minBestTastePrediction);
  const similarityScale = similarityWeight / findMaxScore(candidates, getSimilarity);
  const followeeLikeScale = followeeLikeWeight / findMaxScore(candidates, getFolloweeLikes);
  const maxSum = findMaxScore(
    candidates,
    (candidate) =>
      tasteScale * getTaste(candidate) +
      similarityScale * getSimilarity(candidate) +
      followeeLikeScale * getFolloweeLikes(candidate),
  );

  return (candidate) => {
    const scale = (1 + genreMatchBoost * signals.genrePreferences[candidate.genre].share) / maxSum;
    return {
      taste: scale * tasteScale * getTaste(candidate),
      similarity: scale * similarityScale * getSimilarity(candidate),
      followeeLikes: scale * followeeLikeScale * getFolloweeLikes(candidate),
    };
  };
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
    followedTracks.map(({ id }, index) => [id, followedArtistWeight * calculateRankDiscount(index, 2)]),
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
    tracks.forEach(({ id }, index) => scores.set(id, weight * calculateRankDiscount(index, 5)));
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
  const getModelContributions = createModelScorer(candidates, signals);
  const followedArtistScores = calculateFollowedArtistScores(candidates, signals);
  const genreScores = calculateGenreScores(candidates, signals);

  const scoredCandidates = candidates.map((candidate) => {
    const contributions: Contributions = {
      followedArtist: followedArtistScores.get(candidate.id) ?? 0,
      genre: genreScores.get(candidate.id) ?? 0,
      ...getModelContributions(candidate),
    };
    const { taste, similarity, followeeLikes, followedArtist, genre } = contributions;
    const score =
      (taste + similarity + followeeLikes + followedArtist + genre) *
      calculateFeedbackFactor(candidate, signals);
    return { contributions, score, ...candidate };
  });
  return scoredCandidates.sort((first, second) => second.score - first.score);
}
