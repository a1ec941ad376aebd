import { groupNameSchema, limits } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { TextField } from '../../ui/text-field.tsx';
import { formatLengthError } from '../chat/chat-format.ts';

export function isGroupNameValid(name: string): boolean {
  return groupNameSchema.safeParse(name).success;
}

interface GroupNameFieldProps {
  name: string;
  onNameChange: (name: string) => void;
  /** An empty name is an error only after the user has tried to save it. */
  isSubmitted: boolean;
}

export function GroupNameField({ name, onNameChange, isSubmitted }: GroupNameFieldProps): ReactNode {
  const missingNameError = isSubmitted && !isGroupNameValid(name) ? 'Give the group a name.' : undefined;

  return (
    <TextField
      label="Group name"
      autoCapitalize="words"
      returnKeyType="done"
      value={name}
      onChangeText={onNameChange}
      errorMessage={formatLengthError(name, limits.maxGroupNameLength) ?? missingNameError}
    />
  );
}
