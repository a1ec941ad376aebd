import { endpoints } from '@music-discovery/contract';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../api/describe-error.ts';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import type { ConversationProps } from '../chat/conversation-loader.tsx';
import { useChatMutation } from '../chat/use-chat-mutation.ts';
import { GroupNameField, isGroupNameValid } from './group-name-field.tsx';

interface RenameGroupSheetProps extends ConversationProps {
  isOpen: boolean;
  onClose: () => void;
}

export function RenameGroupSheet({ conversation, isOpen, onClose }: RenameGroupSheetProps): ReactNode {
  const [name, setName] = useState(conversation.name ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const renameMutation = useChatMutation(
    (api) =>
      api.callEndpoint(endpoints.renameGroup, {
        params: { conversationId: conversation.id },
        body: { name },
      }),
    { onSuccess: onClose },
  );

  function submitName(): void {
    setIsSubmitted(true);
    if (isGroupNameValid(name)) renameMutation.mutate();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Rename group"
      footer={
        <>
          {renameMutation.error && <InlineError message={describeError(renameMutation.error)} />}
          <Button label="Save" size="large" isLoading={renameMutation.isPending} onPress={submitName} />
        </>
      }
    >
      <GroupNameField name={name} onNameChange={setName} isSubmitted={isSubmitted} />
    </BottomSheet>
  );
}
