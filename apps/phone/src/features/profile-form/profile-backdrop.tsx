import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CoverBackdrop } from '../../ui/cover-backdrop.tsx';
import { genreArtwork } from './genre-artwork.ts';
import type { ProfileFieldProps } from './profile-form-values.ts';

/** Shows the avatar or, without one, the artwork of the last selected genre. */
export function ProfileBackdrop({ control }: ProfileFieldProps): ReactNode {
  const [avatar, genres] = useWatch({ control, name: ['avatar', 'genres'] });
  return <CoverBackdrop url={avatar.url ?? genreArtwork[genres.at(-1) ?? 'folk']} height={340} />;
}
