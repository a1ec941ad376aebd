import type { ReactNode } from 'react';
import { TextField } from '../ui/text-field.tsx';
import { formatLengthError } from './format-length-error.ts';

export interface NameFieldProps {
  label: string;
  placeholder?: string;
  /** In code points. */
  maxLength: number;
  value: string;
  onChangeText: (text: string) => void;
  /** The form's schema has rejected `value`. */
  isInvalid: boolean;
}

/** A required name or title. */
export function NameField({ maxLength, isInvalid, ...fieldProps }: NameFieldProps): ReactNode {
  const emptyError = isInvalid ? `Enter a ${fieldProps.label.toLowerCase()}.` : undefined;

  return (
    <TextField
      {...fieldProps}
      autoCapitalize="words"
      enterKeyHint="done"
      errorMessage={formatLengthError(fieldProps.value, maxLength) ?? emptyError}
    />
  );
}
