import { endpoints } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactNode } from 'react';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { useChatMutation } from '../chat/use-chat-mutation.ts';
import { useUser } from '../users/use-user.ts';
import { UserRow } from '../users/user-row.tsx';

export function ConnectionRow({ userId }: { userId: string }): ReactNode {
  const router = useRouter();
  const displayName = useUser(userId)?.displayName;
  const [isConfirming, setIsConfirming] = useState(false);
  const openChatMutation = useChatMutation(
    (api) =>
      api.callEndpoint(endpoints.createConversation, { body: { kind: 'direct', memberIds: [userId] } }),
    {
      onSuccess: ({ id }) => router.navigate(`/conversations/${id}`),
      failureMessage: "Can't open the chat.",
    },
  );
  const removeMutation = useChatMutation(
    (api) => api.callEndpoint(endpoints.deleteConnection, { params: { userId } }),
    {
      failureMessage: "The connection wasn't removed.",
    },
  );

  return (
    <>
      <UserRow
        userId={userId}
        trailing={
          <>
            <IconButton
              icon={MessageCircle}
              accessibilityLabel={`Message ${displayName}`}
              disabled={openChatMutation.isPending}
              onPress={() => openChatMutation.mutate()}
            />
            <IconButton
              icon={UserRoundMinus}
              accessibilityLabel={`Remove ${displayName}`}
              disabled={removeMutation.isPending}
              onPress={() => setIsConfirming(true)}
            />
          </>
        }
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Remove ${displayName}?`}
        message="Your chat stays, but neither of you can send messages until you connect again."
        confirmLabel="Remove connection"
        isDestructive
        onConfirm={removeMutation.mutate}
      />
    </>
  );
}
