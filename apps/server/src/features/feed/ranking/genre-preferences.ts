import { genres, type Genre } from '@music-discovery/contract';
import { sumBy, takeWhile, zipObject } from 'es-toolkit';
import { calculateGenreShares, countGenreLikes, likesPerFavouriteGenre } from '../genre-shares.ts';
import type { Reaction, ViewerActivity } from '../viewer-activity.ts';

/** Every genre has some weight, so that the feed has fallback tracks when the viewer skips their favourites. */
const minGenreWeight = 0.005;
/** A like that has neighbours in the model adds little to its genre, because neighbours predict better. */
const modelledLikeWeight = 0.05;
/** Skips further back than this many reactions no longer count against their genre. */
const skipWindowLength = 40;
const skipFactorBase = 0.95;
/** A genre's lift is calculated as if the viewer also had this many likes of an average user. */
const averageUserLikeCount = 10;
/** Added to a genre's mean share, to limit the lift of a rarely liked genre. */
const meanShareOffset = 0.02;

export interface GenrePreference {
  /** The genre's share of the viewer's likes. */
  share: number;
  /** `share` relative to the average user's. */
  lift: number;
  /** The score that the genre gives to its most popular candidate. */
  weight: number;
  /** Multiplies the score of every track in the genre. */
  skipFactor: number;
}

/** About 1 for a new user's favourite genre. It falls as the viewer likes tracks that are in the model. */
function calculateGenreWeight(genre: Genre, likes: Reaction[], favouriteGenres: Genre[]): number {
  const likeWeight = sumBy(
    likes.filter((like) => like.genre === genre),
    (like) => (like.neighbours.indexes.length > 0 ? modelledLikeWeight : 1),
  );
  const favouriteWeight = favouriteGenres.includes(genre) ? likesPerFavouriteGenre : 0;
  return minGenreWeight + (likeWeight + favouriteWeight) / (likes.length + likesPerFavouriteGenre);
}

function calculateGenreLift(likeCount: number, totalLikeCount: number, meanShare: number): number {
  return (
    (likeCount / (meanShare + meanShareOffset) + averageUserLikeCount) /
    (totalLikeCount + averageUserLikeCount)
  );
}

/** Drops the Bursts of liked and disliked tracks, because an explicit reaction takes precedence. */
export function removeOverriddenBursts(reactions: Reaction[]): Reaction[] {
  const isExplicit = ({ kind }: Reaction): boolean => kind === 'like' || kind === 'dislike';
  const explicitTrackIds = new Set(reactions.filter(isExplicit).map((reaction) => reaction.trackId));
  return reactions.filter((reaction) => isExplicit(reaction) || !explicitTrackIds.has(reaction.trackId));
}

/**
 * Listeners skip often even in a genre that they like, so only the skips since their last listen or like
 * count, and a dislike counts as two. The factor is 0.95 after one skip, 0.28 after five and 0.006 after ten.
 */
function calculateSkipFactor(genre: Genre, reactions: Reaction[]): number {
  const rejections = takeWhile(
    reactions.filter((reaction) => reaction.genre === genre),
    ({ kind }) => kind === 'skip' || kind === 'dislike',
  );
  const skipCount = sumBy(rejections, ({ kind }) => (kind === 'dislike' ? 2 : 1));
  return skipFactorBase ** (skipCount ** 2);
}

export function calculateGenrePreferences({
  reactions,
  favouriteGenres,
  meanGenreShares,
}: ViewerActivity): Record<Genre, GenrePreference> {
  const likes = reactions.filter((reaction) => reaction.kind === 'like');
  const likeCounts = countGenreLikes(
    likes.map((like) => like.genre),
    favouriteGenres,
  );
  const totalLikeCount = sumBy(genres, (genre) => likeCounts[genre] ?? 0);
  const shares = calculateGenreShares(likeCounts);
  const latestReactions = removeOverriddenBursts(reactions).slice(0, skipWindowLength);

  const preferences = genres.map((genre) => {
    const meanShare = meanGenreShares ? (meanGenreShares[genre] ?? 0) : 1 / genres.length;
    return {
      share: shares[genre] ?? 0,
      lift: calculateGenreLift(likeCounts[genre] ?? 0, totalLikeCount, meanShare),
      weight: calculateGenreWeight(genre, likes, favouriteGenres),
      skipFactor: calculateSkipFactor(genre, latestReactions),
    };
  });
  return zipObject([...genres], preferences);
}
