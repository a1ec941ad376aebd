import { endpoints, type UserSummary } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactNode } from 'react';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { useChatMutation } from '../chat/use-chat-mutation.ts';
import { PersonRow } from './person-row.tsx';

export function ConnectionRow({ user }: { user: UserSummary }): ReactNode {
  const router = useRouter();
  const [isConfirming, setIsConfirming] = useState(false);
  const opening = useChatMutation(
    (api) =>
      api.callEndpoint(endpoints.createConversation, { body: { kind: 'direct', memberIds: [user.id] } }),
    {
      onSuccess: ({ id }) => router.navigate(`/conversations/${id}`),
      failureMessage: "Can't open the chat.",
    },
  );
  const removal = useChatMutation(
    (api) => api.callEndpoint(endpoints.deleteConnection, { params: { userId: user.id } }),
    {
      failureMessage: "The connection wasn't removed.",
    },
  );

  return (
    <PersonRow user={user}>
      <IconButton
        icon={MessageCircle}
        accessibilityLabel={`Message ${user.displayName}`}
        disabled={opening.isPending}
        onPress={() => opening.mutate()}
      />
      <IconButton
        icon={UserRoundMinus}
        accessibilityLabel={`Remove ${user.displayName}`}
        disabled={removal.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Remove ${user.displayName}?`}
        message="Your chat stays, but neither of you can send messages until you connect again."
        confirmLabel="Remove connection"
        isDestructive
        onConfirm={removal.mutate}
      />
    </PersonRow>
  );
}
