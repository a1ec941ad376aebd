import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenInTab } from '../../navigation/use-open-in-tab.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { size, spacing } from '../../ui/tokens.ts';
import { FollowButton } from './follow-button.tsx';
import { useUser } from './use-user.ts';
import { formatSubtitleParts, UserIdentity, type SubtitleOptions } from './user-identity.tsx';

interface UserRowProps extends SubtitleOptions {
  userId: string;
  /** Defaults to a `FollowButton`. Pass null for none. */
  trailing?: ReactNode;
}

export function UserRow({ userId, trailing, ...subtitleOptions }: UserRowProps): ReactNode {
  const openInTab = useOpenInTab();
  const { viewerId } = useUserServices();
  const user = useUser(userId);
  if (!user) return null;

  const followButton = userId !== viewerId && (
    <FollowButton userId={userId} displayName={user.displayName} style={styles.followButton} />
  );

  return (
    <View style={styles.row}>
      <Pressable
        role="link"
        accessibilityLabel={user.displayName}
        aria-valuetext={formatSubtitleParts(user, subtitleOptions).join(' · ')}
        onPress={() => openInTab(`/users/${userId}`)}
        style={styles.content}
      >
        <UserIdentity user={user} {...subtitleOptions} />
      </Pressable>
      {trailing === undefined ? followButton : trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    paddingVertical: spacing.xs,
  },
  // Fits "Following", so that a press does not change the width.
  followButton: { minWidth: 92, paddingHorizontal: spacing.md },
});
