import { useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { Button } from '../../ui/button.tsx';
import { FormScreen } from '../../ui/form-screen.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { UnsavedChangesGuard } from '../../ui/unsaved-changes-guard.tsx';
import { ProfileBackdrop } from './profile-backdrop.tsx';
import { ProfileFields } from './profile-fields.tsx';
import { useProfileForm } from './use-profile-form.ts';

export function EditProfileScreen(): ReactNode {
  const router = useRouter();
  const showToast = useShowToast();
  const { control, isDirty, isSaving, isSaved, saveErrorMessage, submitForm } = useProfileForm();

  useEffect(() => {
    if (!isSaved) return;
    showToast({ message: 'Profile saved' });
    router.back();
  }, [isSaved, router, showToast]);

  return (
    <>
      <FormScreen
        backdrop={<ProfileBackdrop control={control} />}
        header={
          <StackHeader title="Edit profile" variant="compact" offlineMessage="Saving needs a connection." />
        }
        footer={
          <>
            <InlineError message={saveErrorMessage} />
            <Button label="Save" size="large" isLoading={isSaving || isSaved} onPress={submitForm} />
          </>
        }
      >
        <ProfileFields control={control} hasBio />
      </FormScreen>
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSaved} />
    </>
  );
}
