import type { Genre } from '@music-discovery/contract';
import { countBy, mapValues, sum } from 'es-toolkit';

/** A missing genre has the value 0. */
export type GenreValues = Partial<Record<Genre, number>>;

/** A favourite genre in a profile counts as this many likes. */
export const likesPerFavouriteGenre = 3;

/** `likedGenres` has one element per liked track. */
export function countGenreLikes(likedGenres: Genre[], favouriteGenres: Genre[]): GenreValues {
  const likeCounts: GenreValues = countBy(likedGenres, (genre) => genre);
  for (const genre of favouriteGenres) likeCounts[genre] = (likeCounts[genre] ?? 0) + likesPerFavouriteGenre;
  return likeCounts;
}

/** Scales `values` to sum to 1. */
export function calculateGenreShares(values: GenreValues): GenreValues {
  const total = sum(Object.values(values));
  return mapValues(values, (value = 0) => value / total);
}
