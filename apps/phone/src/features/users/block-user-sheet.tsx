import { endpoints, type UserSummary } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../api/use-error-toast.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { formatInlineName } from '../../ui/format.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { removeUserFromCaches } from './remove-user-from-caches.ts';

interface BlockUserSheetProps {
  user: Pick<UserSummary, 'id' | 'handle' | 'displayName'>;
  isOpen: boolean;
  onClose: () => void;
  onBlocked: () => void;
}

/** Blocks `user` after confirmation. */
export function BlockUserSheet({ user, isOpen, onClose, onBlocked }: BlockUserSheetProps): ReactNode {
  const services = useUserServices();
  const showToast = useShowToast();
  const showErrorToast = useErrorToast(`${formatInlineName(user.displayName)} wasn't blocked.`);
  const { mutate: blockUser } = useMutation({
    mutationFn: async () => {
      // A pending like or follow of this user would be rejected after the block.
      await services.writeQueue.flushWrites();
      await services.api.callEndpoint(endpoints.blockUser, { params: { userId: user.id } });
    },
    onSuccess: () => {
      onBlocked();
      removeUserFromCaches(services, user.id);
      showToast({ message: 'Blocked. You can unblock them in Settings.' });
    },
    onError: showErrorToast,
  });

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Block ${user.displayName}?`}
      message="You won't see each other's profile, songs or messages, and any follow or connection between you ends. They won't be notified."
      confirmLabel={`Block @${user.handle}`}
      isDestructive
      onConfirm={() => blockUser()}
    />
  );
}
