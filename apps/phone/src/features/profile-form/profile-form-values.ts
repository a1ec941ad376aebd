import { type CurrentUser, profileInputSchema } from '@music-discovery/contract';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { LocalFile } from '../files/media-picker.ts';

export interface AvatarValue {
  /** The picture that the form shows. Null if there is none. */
  url: string | null;
  /** A photo that was picked and has yet to be uploaded. */
  newFile: LocalFile | null;
}

export const profileFormSchema = profileInputSchema
  .omit({ avatarUploadId: true })
  .required()
  .extend({ avatar: z.custom<AvatarValue>() });

export type ProfileFormValues = z.output<typeof profileFormSchema>;

export interface ProfileFieldProps {
  control: Control<ProfileFormValues>;
}

export function getInitialValues({ profile, suggestedDisplayName }: CurrentUser): ProfileFormValues {
  return {
    avatar: { url: profile?.avatarUrl ?? null, newFile: null },
    handle: profile?.handle ?? '',
    displayName: profile?.displayName ?? suggestedDisplayName ?? '',
    bio: profile?.bio ?? '',
    roles: profile?.roles ?? [],
    genres: profile?.genres ?? [],
    links: profile?.links ?? [],
  };
}
