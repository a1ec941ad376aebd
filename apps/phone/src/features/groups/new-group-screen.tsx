import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, groupNameSchema, idSchema, limits } from '@music-discovery/contract';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { describeError } from '../../api/describe-error.ts';
import { useDependencies } from '../../dependencies.ts';
import { NameField } from '../../forms/name-field.tsx';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { FieldLabel } from '../../ui/field-label.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { Screen } from '../../ui/screen.tsx';
import { spacing } from '../../ui/tokens.ts';
import { UnsavedChangesGuard } from '../../ui/unsaved-changes-guard.tsx';
import { useChatMutation } from '../chat/use-chat-mutation.ts';
import { MemberPicker } from './member-picker.tsx';

const minSelectedCount = limits.minGroupMemberCount - 1;

const formSchema = z.object({ name: groupNameSchema, memberIds: z.array(idSchema).min(minSelectedCount) });

export function NewGroupScreen(): ReactNode {
  const { viewerId } = useUserServices();
  const { createUuid } = useDependencies();
  const {
    control,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '', memberIds: [] } });
  // A retry keeps the id. An edit replaces it, or the server would return the group of the first request.
  const [groupId, setGroupId] = useState(() => createUuid());
  const rules = { onChange: () => setGroupId(createUuid()) };
  const { field: nameField } = useController({ control, rules, name: 'name' });
  const { field: membersField } = useController({ control, rules, name: 'memberIds' });
  const createMutation = useChatMutation((api, values: z.output<typeof formSchema>) =>
    api.callEndpoint(endpoints.createConversation, { body: { kind: 'group', id: groupId, ...values } }),
  );
  const submitForm = handleSubmit((values) => createMutation.mutate(values));
  if (createMutation.data) return <Redirect href={`/conversations/${createMutation.data.id}`} />;

  return (
    <Screen>
      <StackHeader title="New group" variant="compact" offlineMessage="Go online to create a group." />
      <View style={styles.name}>
        <NameField
          label="Group name"
          maxLength={limits.maxGroupNameLength}
          value={nameField.value}
          onChangeText={nameField.onChange}
          isInvalid={errors.name !== undefined}
        />
      </View>
      <MemberPicker
        currentIds={[viewerId]}
        selectedIds={membersField.value}
        onSelectedIdsChange={membersField.onChange}
        header={
          <View style={styles.membersLabel}>
            <FieldLabel label="Members" hint={`${membersField.value.length} selected`} />
          </View>
        }
        footer={
          <>
            {errors.memberIds && <InlineError message={`Pick at least ${minSelectedCount} people.`} />}
            {createMutation.error && <InlineError message={describeError(createMutation.error)} />}
            <Button
              label="Create group"
              size="large"
              isLoading={createMutation.isPending}
              onPress={() => void submitForm()}
            />
          </>
        }
      />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  membersLabel: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
