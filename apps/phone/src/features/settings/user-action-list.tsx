import type { UserSummary } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorToast } from '../../api/use-error-toast.ts';
import { PagedListView, type PagedListViewProps } from '../../lists/paged-list-view.tsx';
import { Button } from '../../ui/button.tsx';
import { size, spacing } from '../../ui/tokens.ts';
import { UserIdentity } from '../users/user-identity.tsx';

interface UserAction {
  label: string;
  applyToUser: (user: UserSummary) => Promise<void>;
}

interface UserActionListProps extends Pick<
  PagedListViewProps<UserSummary>,
  'list' | 'errorMessage' | 'emptyState'
> {
  action: UserAction;
}

/** Users with one button each and no link, because a blocked user's profile cannot be opened. */
export function UserActionList({ action, ...listViewProps }: UserActionListProps): ReactNode {
  return (
    <PagedListView
      {...listViewProps}
      placeholderThumbnail="avatar"
      keyExtractor={(user) => user.id}
      // The key keeps a recycled row's pending request from moving to another user.
      renderItem={({ item: user }) => <UserActionRow key={user.id} user={user} action={action} />}
    />
  );
}

function UserActionRow({ user, action }: { user: UserSummary; action: UserAction }): ReactNode {
  const showErrorToast = useErrorToast();
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: action.applyToUser,
    onError: showErrorToast,
  });

  return (
    <View style={styles.row}>
      <UserIdentity user={user} />
      <Button
        label={action.label}
        accessibilityLabel={`${action.label} ${user.displayName}`}
        variant="outline"
        isLoading={isPending}
        onPress={() => runAction(user)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    paddingHorizontal: spacing.gutter,
  },
});
