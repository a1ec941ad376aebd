import { countCodePoints, limits } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/row-group.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { GenreField } from './genre-field.tsx';
import { LookingForRow } from './looking-for-row.tsx';
import { getTitleErrorMessage, type TrackDetails } from './track-details.ts';

interface TrackDetailsFieldsProps {
  details: TrackDetails;
  onChange: (changes: Partial<TrackDetails>) => void;
  /** A missing value is an error only after the artist has tried to continue. */
  isSubmitted: boolean;
}

export function TrackDetailsFields({ details, onChange, isSubmitted }: TrackDetailsFieldsProps): ReactNode {
  const titleLength = countCodePoints(details.title.trim());

  return (
    <>
      <TextField
        label="Title"
        hint={`${titleLength} / ${limits.maxTitleLength}`}
        value={details.title}
        onChangeText={(title) => onChange({ title })}
        errorMessage={isSubmitted || titleLength > 0 ? getTitleErrorMessage(details.title) : undefined}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <GenreField
        genre={details.genre}
        onChange={(genre) => onChange({ genre })}
        errorMessage={isSubmitted && details.genre === undefined ? 'Pick a genre.' : undefined}
      />
      <RowGroup>
        <SwitchRow
          label="Explicit lyrics"
          description="Shows an E next to the title"
          value={details.explicit}
          onValueChange={(explicit) => onChange({ explicit })}
        />
        <LookingForRow role={details.lookingFor} onChange={(lookingFor) => onChange({ lookingFor })} />
      </RowGroup>
    </>
  );
}
