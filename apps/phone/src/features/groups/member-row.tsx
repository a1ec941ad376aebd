import { endpoints } from '@music-discovery/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { size, spacing } from '../../ui/tokens.ts';
import type { ConversationProps } from '../chat/conversation-loader.tsx';
import { useChatMutation } from '../chat/use-chat-mutation.ts';
import { UserRow } from '../users/user-row.tsx';

export function MemberRow({ conversation, userId }: ConversationProps & { userId: string }): ReactNode {
  const { viewerId } = useUserServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeMutation = useChatMutation(
    (api) =>
      api.callEndpoint(endpoints.removeGroupMember, { params: { conversationId: conversation.id, userId } }),
    { failureMessage: "They weren't removed." },
  );
  // A member who is hidden, as by a block, still counts toward the group's limit, and the owner can remove them.
  const user = conversation.members.find((member) => member.id === userId);
  const name = user?.displayName ?? 'this account';
  const canRemove = conversation.ownerId === viewerId && userId !== viewerId;
  const removeButton = canRemove && (
    <Button
      label="Remove"
      accessibilityLabel={`Remove ${name}`}
      variant="secondary"
      isLoading={removeMutation.isPending}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <>
      {user ? (
        <UserRow
          userId={userId}
          detail={conversation.ownerId === userId ? 'Group owner' : undefined}
          trailing={removeButton}
        />
      ) : (
        <View style={styles.hiddenMember}>
          <Avatar url={null} name="" size={size.thumbnail} />
          <Text color="textSecondary" style={styles.hiddenName}>
            Unavailable account
          </Text>
          {removeButton}
        </View>
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Remove ${name}?`}
        message="They'll lose access to this group and its messages."
        confirmLabel="Remove from group"
        isDestructive
        onConfirm={removeMutation.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hiddenMember: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    paddingHorizontal: spacing.gutter,
  },
  hiddenName: { flex: 1 },
});
