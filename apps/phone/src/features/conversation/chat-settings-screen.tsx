import { endpoints, limits } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NameSheet } from '../../forms/name-sheet.tsx';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { pluralizeNoun } from '../../ui/format.ts';
import { MenuRow } from '../../ui/menu-row.tsx';
import { OverlappingAvatars } from '../../ui/overlapping-avatars.tsx';
import { RowGroup } from '../../ui/row-group.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { formatConversationTitle } from '../chat/chat-format.ts';
import { ConversationLoader, type ConversationProps } from '../chat/conversation-loader.tsx';
import { useChatMutation } from '../chat/use-chat-mutation.ts';
import { MemberRow } from '../groups/member-row.tsx';

export function ChatSettingsScreen(): ReactNode {
  return <ConversationLoader content={ChatSettings} />;
}

function ChatSettings({ conversation }: ConversationProps): ReactNode {
  const { id, isMuted, kind, memberIds, previewMembers } = conversation;
  const muteMutation = useChatMutation(
    (api, shouldMute: boolean) =>
      api.callEndpoint(shouldMute ? endpoints.muteConversation : endpoints.unmuteConversation, {
        params: { conversationId: id },
      }),
    { failureMessage: "That setting wasn't saved." },
  );

  return (
    <Screen>
      <StackHeader title="Chat settings" variant="compact" offlineMessage="Go online to change this chat." />
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.summary}>
          <OverlappingAvatars users={previewMembers} size={88} />
          <Text variant="title" align="center">
            {formatConversationTitle(conversation)}
          </Text>
        </View>
        <View style={styles.controls}>
          <RowGroup>
            <SwitchRow
              label="Mute"
              description="No notifications or badge for this chat."
              value={muteMutation.isPending ? muteMutation.variables : isMuted}
              disabled={muteMutation.isPending}
              onValueChange={muteMutation.mutate}
            />
          </RowGroup>
          {kind === 'group' && <GroupActions conversation={conversation} />}
        </View>
        <SectionHeader title={`${memberIds.length} ${pluralizeNoun(memberIds.length, 'member')}`} />
        {memberIds.map((userId) => (
          <MemberRow key={userId} conversation={conversation} userId={userId} />
        ))}
      </ScrollView>
    </Screen>
  );
}

function GroupActions({ conversation }: ConversationProps): ReactNode {
  const router = useRouter();
  const { viewerId } = useUserServices();
  const [openSheet, setOpenSheet] = useState<'rename' | 'leave'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const renameMutation = useChatMutation((api, name: string) =>
    api.callEndpoint(endpoints.renameGroup, { params: { conversationId: conversation.id }, body: { name } }),
  );
  const leaveMutation = useChatMutation(
    (api) =>
      api.callEndpoint(endpoints.removeGroupMember, {
        params: { conversationId: conversation.id, userId: viewerId },
      }),
    { onSuccess: () => router.dismissAll(), failureMessage: "You're still in the group." },
  );

  return (
    <>
      <RowGroup>
        <MenuRow
          label="Add people"
          icon={UserRoundPlus}
          onPress={() => router.navigate(`/conversations/${conversation.id}/add-members`)}
        />
        {conversation.ownerId === viewerId && (
          <MenuRow label="Rename group" icon={Pencil} onPress={() => setOpenSheet('rename')} />
        )}
        <MenuRow
          label="Leave group"
          icon={LogOut}
          isDestructive
          trailingIcon={null}
          disabled={leaveMutation.isPending}
          onPress={() => setOpenSheet('leave')}
        />
      </RowGroup>
      <NameSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        title="Rename group"
        label="Group name"
        maxLength={limits.maxGroupNameLength}
        savedName={formatConversationTitle(conversation)}
        saveName={renameMutation.mutateAsync}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'leave'}
        onClose={closeSheet}
        title="Leave this group?"
        message="You'll lose its messages, even if someone adds you again."
        confirmLabel="Leave"
        isDestructive
        onConfirm={leaveMutation.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  controls: { gap: spacing.md, padding: spacing.gutter },
});
