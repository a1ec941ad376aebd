import { endpoints, limits } from '@music-discovery/contract';
import { Redirect, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/describe-error.ts';
import { useDependencies } from '../../dependencies.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { FieldLabel } from '../../ui/field-label.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { spacing } from '../../ui/tokens.ts';
import { UnsavedChangesGuard } from '../../ui/unsaved-changes-guard.tsx';
import { useChatMutation } from '../chat/use-chat-mutation.ts';
import { GroupNameField, isGroupNameValid } from './group-name-field.tsx';
import { MemberPicker } from './member-picker.tsx';

const minSelectedCount = limits.minGroupMemberCount - 1;

interface NewGroup {
  id: string;
  name: string;
  memberIds: string[];
}

export function NewGroupScreen(): ReactNode {
  const router = useRouter();
  const { viewerId } = useUserServices();
  const { createUuid } = useDependencies();
  const [group, setGroup] = useState<NewGroup>(() => ({ id: createUuid(), name: '', memberIds: [] }));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const createMutation = useChatMutation((api) =>
    api.callEndpoint(endpoints.createConversation, { body: { kind: 'group', ...group } }),
  );
  if (createMutation.data) return <Redirect href={`/conversations/${createMutation.data.id}`} />;

  const { name, memberIds } = group;
  const hasEnoughMembers = memberIds.length >= minSelectedCount;

  /** A retry keeps the id. An edit replaces it, or the server would answer with the group as first sent. */
  function updateGroup(changes: Partial<NewGroup>): void {
    setGroup({ ...group, ...changes, id: createUuid() });
  }

  function submitGroup(): void {
    setIsSubmitted(true);
    if (hasEnoughMembers && isGroupNameValid(name)) createMutation.mutate();
  }

  return (
    <Screen>
      <ScreenHeader title="New group" variant="compact" onBack={router.back} />
      <View style={styles.name}>
        <GroupNameField
          name={name}
          onNameChange={(text) => updateGroup({ name: text })}
          isSubmitted={isSubmitted}
        />
      </View>
      <MemberPicker
        currentIds={[viewerId]}
        selectedIds={memberIds}
        onSelectedIdsChange={(selectedIds) => updateGroup({ memberIds: selectedIds })}
        header={
          <View style={styles.membersLabel}>
            <FieldLabel label="Members" hint={`${memberIds.length} selected`} />
          </View>
        }
        footer={
          <>
            {isSubmitted && !hasEnoughMembers && (
              <InlineError message={`Pick at least ${minSelectedCount} people.`} />
            )}
            {createMutation.error && <InlineError message={describeError(createMutation.error)} />}
            <Button
              label="Create group"
              size="large"
              isLoading={createMutation.isPending}
              onPress={submitGroup}
            />
          </>
        }
      />
      <UnsavedChangesGuard hasUnsavedChanges={name !== '' || memberIds.length > 0} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  membersLabel: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
