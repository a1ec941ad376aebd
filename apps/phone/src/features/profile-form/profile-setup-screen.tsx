import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignedInProvider, useCurrentUser, useSession } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { FormScreen } from '../../ui/form-screen.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { ProfileBackdrop } from './profile-backdrop.tsx';
import { ProfileFields } from './profile-fields.tsx';
import { useProfileForm } from './use-profile-form.ts';

export function ProfileSetupScreen(): ReactNode {
  return (
    <SignedInProvider>
      <ProfileSetupForm />
    </SignedInProvider>
  );
}

function ProfileSetupForm(): ReactNode {
  const { control, isSaving, isSaved, saveErrorMessage, submitForm } = useProfileForm();

  return (
    <FormScreen
      backdrop={<ProfileBackdrop control={control} />}
      footer={
        <>
          <InlineError message={saveErrorMessage} />
          <Button label="Start listening" size="large" isLoading={isSaving || isSaved} onPress={submitForm} />
        </>
      }
    >
      <View style={styles.titleRow}>
        <Text role="heading" variant="display" style={styles.title}>
          Make it yours
        </Text>
        <SignOutButton disabled={isSaving} />
      </View>
      <ProfileFields control={control} hasBio={false} />
    </FormScreen>
  );
}

function SignOutButton({ disabled }: { disabled: boolean }): ReactNode {
  const session = useSession();
  const { email } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View>
      <Button label="Cancel" variant="text" disabled={disabled} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message={`You're signed in as ${email}. What you entered here won't be saved.`}
        confirmLabel="Sign out"
        cancelLabel="Keep going"
        isDestructive
        onConfirm={() => void session.signOut()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  title: { flex: 1 },
});
