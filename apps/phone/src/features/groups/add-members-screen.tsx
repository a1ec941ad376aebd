import { endpoints } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../api/describe-error.ts';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ConversationLoader, type ConversationProps } from '../chat/conversation-loader.tsx';
import { useChatMutation } from '../chat/use-chat-mutation.ts';
import { MemberPicker } from './member-picker.tsx';

export function AddMembersScreen(): ReactNode {
  return <ConversationLoader content={AddMembers} />;
}

function AddMembers({ conversation }: ConversationProps): ReactNode {
  const router = useRouter();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const addMutation = useChatMutation((api) =>
    api.callEndpoint(endpoints.addGroupMembers, {
      params: { conversationId: conversation.id },
      body: { memberIds },
    }),
  );

  return (
    <Screen>
      <StackHeader title="Add people" variant="compact" offlineMessage="Go online to add people." />
      <MemberPicker
        currentIds={conversation.memberIds}
        selectedIds={memberIds}
        onSelectedIdsChange={setMemberIds}
        footer={
          <>
            {addMutation.error && <InlineError message={describeError(addMutation.error)} />}
            <Button
              label="Add to group"
              size="large"
              disabled={memberIds.length === 0}
              isLoading={addMutation.isPending}
              onPress={() => addMutation.mutate(undefined, { onSuccess: () => router.back() })}
            />
          </>
        }
      />
    </Screen>
  );
}
