import { maxBy, sumBy } from 'es-toolkit';
import type { EntryReason } from '../feed-entry.ts';
import { calculateColumnContribution } from '../model/factorization.ts';
import { getNeighbourWeight } from '../model/neighbours.ts';
import type { Reaction } from '../viewer-activity.ts';
import { calculateModelScores, type ScoredCandidate } from './scoring.ts';
import type { Signals } from './signals.ts';

interface ReasonOption {
  reason: EntryReason;
  contribution: number;
}

interface LikeAttribution {
  like: Reaction;
  taste: number;
  /** Taste and similarity together. */
  contribution: number;
}

/** Both models are linear in the viewer's likes, so their contributions can be split between the likes. */
function attributeToLikes(candidate: ScoredCandidate, signals: Signals): LikeAttribution[] {
  const { contributions, factors, modelIndex } = candidate;
  if (factors === null || modelIndex === null) return [];
  const rawScores = calculateModelScores(candidate, signals);
  const tasteScale = contributions.taste > 0 ? contributions.taste / rawScores.taste : 0;
  const similarityScale = contributions.similarity > 0 ? contributions.similarity / rawScores.similarity : 0;

  return signals.likes.map((like) => {
    const taste = like.column
      ? tasteScale * calculateColumnContribution(like.column, signals.tasteVector, factors)
      : 0;
    const similarity = similarityScale * getNeighbourWeight(like.neighbours, modelIndex);
    return { like, taste, contribution: taste + similarity };
  });
}

/** Names the signal that contributed most to the candidate's score, among those that can be shown. */
export function chooseReason(candidate: ScoredCandidate, signals: Signals): EntryReason {
  const { contributions, genre, isNew } = candidate;
  const likes = attributeToLikes(candidate, signals);
  const visibleLikes = likes.filter(({ like }) => like.isVisibleLike);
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
