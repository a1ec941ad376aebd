import { genreLabels, genres, type Genre } from '@music-discovery/contract';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useCurrentUser } from '../../session/session-context.tsx';
import { ChipGroup } from '../../ui/chip-group.tsx';
import { Chip } from '../../ui/chip.tsx';
import { InlineError } from '../../ui/inline-error.tsx';

const collapsedGenreCount = 6;

interface GenreFieldProps {
  genre: Genre | undefined;
  onChange: (genre: Genre) => void;
  errorMessage: string | undefined;
}

/** Offers the saved genre and the artist's favourite genres first. */
export function GenreField({ genre: selectedGenre, onChange, errorMessage }: GenreFieldProps): ReactNode {
  const favouriteGenres = useCurrentUser().profile?.genres ?? [];
  const [initialGenre] = useState(selectedGenre);
  const [isExpanded, setIsExpanded] = useState(false);
  const orderedGenres = [...new Set([initialGenre, ...favouriteGenres, ...genres])].filter(
    (genre) => genre !== undefined,
  );

  return (
    <>
      <ChipGroup label="Genre" hint="Pick one">
        {orderedGenres.slice(0, isExpanded ? undefined : collapsedGenreCount).map((genre) => (
          <Chip
            key={genre}
            role="radio"
            label={genreLabels[genre]}
            icon={genre === selectedGenre ? Check : undefined}
            isSelected={genre === selectedGenre}
            onPress={() => onChange(genre)}
          />
        ))}
        {!isExpanded && <Chip label="More…" onPress={() => setIsExpanded(true)} />}
      </ChipGroup>
      <InlineError message={errorMessage} />
    </>
  );
}
