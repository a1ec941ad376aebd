import { limits } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../ui/text-field.tsx';
import type { ProfileFieldProps } from './profile-form-values.ts';

export function DisplayNameField({ control }: ProfileFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'displayName' });
  const errorMessage =
    error?.type === 'too_big'
      ? `Use at most ${limits.maxDisplayNameLength} characters.`
      : 'Enter the name that people will see.';

  return (
    <TextField
      ref={ref}
      label="Display name"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error && errorMessage}
    />
  );
}
