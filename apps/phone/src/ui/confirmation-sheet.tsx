import type { ReactNode } from 'react';
import { BottomSheet } from './bottom-sheet.tsx';
import { Button } from './button.tsx';
import { Text } from './text.tsx';

interface ConfirmationSheetProps {
  isOpen: boolean;
  /** Also called before `onConfirm`. */
  onClose: () => void;
  /** The question: "Delete this track?" */
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
}: ConfirmationSheetProps): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            size="large"
            onPress={handleConfirm}
          />
          <Button label={cancelLabel} variant="secondary" size="large" onPress={() => onClose()} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </BottomSheet>
  );
}
