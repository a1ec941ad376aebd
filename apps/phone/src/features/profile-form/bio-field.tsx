import { countCodePoints, limits } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../ui/text-field.tsx';
import type { ProfileFieldProps } from './profile-form-values.ts';

export function BioField({ control }: ProfileFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'bio' });
  const errorMessage =
    error?.type === 'too_big'
      ? `Use at most ${limits.maxBioLength} characters.`
      : "Your bio has a character that we can't save.";

  return (
    <TextField
      ref={ref}
      label="Bio"
      hint={`${countCodePoints(value.trim())} / ${limits.maxBioLength}`}
      placeholder="What do you make, or love to hear?"
      multiline
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error && errorMessage}
    />
  );
}
