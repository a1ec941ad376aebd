import { endpoints } from '@music-discovery/contract';
import { useState, type ReactNode } from 'react';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { PersonRow } from '../connections/person-row.tsx';
import type { ConversationProps } from './conversation-loader.tsx';
import { useChatMutation } from './use-chat-mutation.ts';

export function MemberRow({ conversation, userId }: ConversationProps & { userId: string }): ReactNode {
  const { viewerId } = useUserServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useChatMutation(
    (api) =>
      api.callEndpoint(endpoints.removeGroupMember, { params: { conversationId: conversation.id, userId } }),
    { failureMessage: "They weren't removed." },
  );
  // A member who is hidden, as by a block, still takes a place in the group, and the owner can remove them.
  const user = conversation.members.find((member) => member.id === userId);
  const name = user?.displayName ?? 'this account';
  const canRemove = conversation.ownerId === viewerId && userId !== viewerId;

  return (
    <PersonRow user={user} detail={conversation.ownerId === userId ? 'Owner' : undefined}>
      {canRemove && (
        <Button
          label="Remove"
          accessibilityLabel={`Remove ${name}`}
          variant="secondary"
          isLoading={removal.isPending}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Remove ${name}?`}
        message="They'll lose access to this group and its messages."
        confirmLabel="Remove from group"
        isDestructive
        onConfirm={removal.mutate}
      />
    </PersonRow>
  );
}
