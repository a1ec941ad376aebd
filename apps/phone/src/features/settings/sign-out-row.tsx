import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useCurrentUser, useSession, useUserServices } from '../../session/session-context.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';

export function SignOutRow(): ReactNode {
  const session = useSession();
  const { hasUnsentChanges } = useUserServices();
  const { email } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);

  function handlePress(): void {
    if (hasUnsentChanges()) setIsConfirming(true);
    else void session.signOut();
  }

  return (
    <>
      <MenuRow icon={LogOut} label="Sign out" description={email} trailingIcon={null} onPress={handlePress} />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out before syncing?"
        message="Some likes, follows, Top 8 changes or messages haven't been sent yet. Signing out now discards them."
        confirmLabel="Discard and sign out"
        cancelLabel="Stay signed in"
        isDestructive
        onConfirm={() => void session.signOut()}
      />
    </>
  );
}
