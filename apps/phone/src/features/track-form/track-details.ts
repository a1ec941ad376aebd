import { countCodePoints, limits, trackTitleSchema, type Genre, type Role } from '@music-discovery/contract';

/** The form's values, which can be incomplete. */
export interface TrackDetails {
  title: string;
  genre?: Genre;
  explicit: boolean;
  lookingFor: Role | null;
}

export function getTitleErrorMessage(title: string): string | undefined {
  if (trackTitleSchema.safeParse(title).success) return undefined;
  return countCodePoints(title) > limits.maxTitleLength
    ? `Keep the title to ${limits.maxTitleLength} characters.`
    : 'Give your track a title.';
}

export function areDetailsComplete<Details extends TrackDetails>(
  details: Details,
): details is Details & { genre: Genre } {
  return details.genre !== undefined && getTitleErrorMessage(details.title) === undefined;
}
