import { maxBy, sumBy } from 'es-toolkit';
import type { EntryReason } from '../feed-entry.ts';
import { calculateColumnContribution } from '../model/factorization.ts';
import { getNeighbourWeight } from '../model/neighbours.ts';
import type { Reaction } from '../viewer-activity.ts';
import { getSimilarityScore, predictTaste, type ScoredCandidate } from './scoring.ts';
import type { Signals } from './signals.ts';

interface ReasonOption {
  reason: EntryReason;
  contribution: number;
}

/** The part of the candidate's `taste` contribution that is due to `like`. */
function attributeTaste(candidate: ScoredCandidate, like: Reaction, signals: Signals): number {
  const { factors, contributions } = candidate;
  if (!factors || !like.column || contributions.taste === 0) return 0;
  const prediction = calculateColumnContribution(like.column, signals.tasteVector, factors);
  return (contributions.taste * prediction) / predictTaste(candidate, signals);
}

/** The part of the candidate's `similarity` contribution that is due to `like`. */
function attributeSimilarity(candidate: ScoredCandidate, like: Reaction, signals: Signals): number {
  const { modelIndex, contributions } = candidate;
  if (modelIndex === null || contributions.similarity === 0) return 0;
  const weight = getNeighbourWeight(like.neighbours, modelIndex);
  return (contributions.similarity * weight) / getSimilarityScore(candidate, signals);
}

/** Names the signal that contributed most to the candidate's score, among those that can be shown. */
export function chooseReason(candidate: ScoredCandidate, signals: Signals): EntryReason {
  const { contributions, genre, isNew } = candidate;
  const likes = signals.likes.map((like) => {
    const taste = attributeTaste(candidate, like, signals);
    return { like, taste, contribution: taste + attributeSimilarity(candidate, like, signals) };
  });
  const visibleLikes = likes.filter(({ like }) => like.isVisible);
  const closestLike = maxBy(visibleLikes, ({ contribution }) => contribution);
  // The taste vector is solved from likes and follows, so the follows account for the rest of it.
  const tasteFromFollows = Math.max(0, contributions.taste - sumBy(likes, ({ taste }) => taste));

  const options: [ReasonOption, ...ReasonOption[]] = [
    {
      reason: { kind: isNew ? 'new_in_genre' : 'popular_in_genre', genre },
      contribution: contributions.genre,
    },
  ];
  if (closestLike) {
    options.push({
      reason: { kind: 'liked_track', trackId: closestLike.like.trackId },
      contribution: sumBy(visibleLikes, ({ contribution }) => contribution),
    });
  }
  if (contributions.followedArtist > 0) {
    options.push({
      reason: { kind: 'followed_artist' },
      contribution: contributions.followedArtist + tasteFromFollows,
    });
  }
  if (contributions.followeeLikes > 0) {
    options.push({
      reason: { kind: 'liked_by_followees' },
      contribution: contributions.followeeLikes + tasteFromFollows,
    });
  }
  return maxBy(options, ({ contribution }) => contribution).reason;
}
