import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ConfirmationSheet } from './confirmation-sheet.tsx';

interface UnsavedChangesGuardProps {
  /** After a save, render this as false first, and navigate from an effect. */
  hasUnsavedChanges: boolean;
}

/** Requires confirmation before the screen is closed by its back button, Android's Back or the iOS swipe. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: UnsavedChangesGuardProps): ReactNode {
  const [preventedNavigation, setPreventedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  usePreventRemove(hasUnsavedChanges && !isDiscarded, setPreventedNavigation);

  function discardChanges(): void {
    setIsDiscarded(true);
    preventedNavigation?.repeat();
  }

  return (
    <ConfirmationSheet
      isOpen={preventedNavigation !== null}
      onClose={() => setPreventedNavigation(null)}
      title="Discard your changes?"
      message="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
    />
  );
}
