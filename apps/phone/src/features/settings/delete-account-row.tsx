import { normalizeHandle } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/describe-error.ts';
import { useCurrentUser, useSession } from '../../session/session-context.tsx';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { spacing } from '../../ui/tokens.ts';

export function DeleteAccountRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuRow
        icon={Trash}
        label="Delete account"
        isDestructive
        trailingIcon={null}
        onPress={() => setIsConfirming(true)}
      />
      <BottomSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} title="Delete your account?">
        <DeleteAccountForm />
      </BottomSheet>
    </>
  );
}

function DeleteAccountForm(): ReactNode {
  const session = useSession();
  const handle = useCurrentUser().profile?.handle;
  const showToast = useShowToast();
  const [typedHandle, setTypedHandle] = useState('');
  const {
    mutate: deleteAccount,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => session.deleteAccount(),
    onSuccess: () => showToast({ message: 'Your account has been deleted.' }),
  });

  return (
    <View style={styles.form}>
      <Text color="textSecondary">
        Your profile, tracks, likes, Top 8 and messages are deleted for good. This can't be undone, so save
        any track that you want to keep first.
      </Text>
      <TextField
        label="Type your handle to confirm"
        prefix="@"
        placeholder={handle}
        autoCapitalize="none"
        autoCorrect={false}
        value={typedHandle}
        onChangeText={setTypedHandle}
        errorMessage={error ? describeError(error) : undefined}
      />
      <Button
        label="Delete my account"
        variant="danger"
        size="large"
        disabled={normalizeHandle(typedHandle) !== handle}
        isLoading={isPending}
        onPress={() => deleteAccount()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter },
});
