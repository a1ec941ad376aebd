import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { hasErrorCode } from '../../api/describe-error.ts';
import { cacheUsers } from '../../api/entity-cache.ts';
import { queryKeys } from '../../api/query-keys.ts';
import { useDependencies } from '../../dependencies.ts';
import { useCurrentUser, useSession, useUserServices } from '../../session/session-context.tsx';
import { describeUploadError } from '../files/upload-errors.ts';
import { uploadImage } from '../files/upload-file.ts';
import {
  type AvatarValue,
  getInitialValues,
  type ProfileFieldProps,
  profileFormSchema,
  type ProfileFormValues,
} from './profile-form-values.ts';

interface ProfileForm extends ProfileFieldProps {
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  /** Why the last save failed, unless a field shows the cause. */
  saveErrorMessage: string | undefined;
  submitForm: () => void;
}

export function useProfileForm(): ProfileForm {
  const user = useCurrentUser();
  const session = useSession();
  const { api, queryClient } = useUserServices();
  const { fileStorage } = useDependencies();
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty },
  } = useForm<ProfileFormValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: getInitialValues(user),
    mode: 'onTouched',
  });

  /** Returns the `avatarUploadId` to send: a new id, null to remove the avatar, or undefined to keep it. */
  async function uploadAvatar({ url, newFile }: AvatarValue): Promise<string | null | undefined> {
    if (url === null) return null;
    if (newFile === null) return undefined;
    return uploadImage({ api, fileStorage }, 'avatar', newFile);
  }

  const saveMutation = useMutation({
    mutationFn: async ({ avatar, ...fields }: ProfileFormValues) =>
      api.callEndpoint(endpoints.setProfile, {
        body: { ...fields, avatarUploadId: await uploadAvatar(avatar) },
      }),
    onSuccess: (profile) => {
      queryClient.setQueryData(queryKeys.profile(profile.id), profile);
      cacheUsers(queryClient, [profile]);
      session.updateUser({ profile });
    },
    onError: (error) => {
      if (hasErrorCode(error, 'handle_taken')) setError('handle', { type: 'taken' }, { shouldFocus: true });
    },
  });

  return {
    control,
    isDirty,
    isSaving: saveMutation.isPending,
    isSaved: saveMutation.isSuccess,
    saveErrorMessage:
      saveMutation.isError && !hasErrorCode(saveMutation.error, 'handle_taken')
        ? `Not saved. ${describeUploadError(saveMutation.error)}`
        : undefined,
    submitForm: () => void handleSubmit((values) => saveMutation.mutate(values))(),
  };
}
