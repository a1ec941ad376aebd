import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ConfirmationSheet } from './confirmation-sheet.tsx';

interface PermissionDeniedSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Why the app needs the permission. */
  message: string;
}

export function PermissionDeniedSheet(props: PermissionDeniedSheetProps): ReactNode {
  return (
    <ConfirmationSheet
      {...props}
      confirmLabel="Open Settings"
      cancelLabel="Not now"
      onConfirm={() => void Linking.openSettings()}
    />
  );
}
