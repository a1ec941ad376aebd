import { roleLabels } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenInTab } from '../../navigation/use-open-in-tab.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Avatar } from '../../ui/avatar.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { size, spacing } from '../../ui/tokens.ts';
import { FollowButton } from './follow-button.tsx';
import { useUser } from './use-user.ts';

interface UserRowProps {
  userId: string;
  /** Follows the user's first role, below the name. Defaults to the handle. */
  detail?: string;
  /** Defaults to a `FollowButton`. Pass null for none. */
  trailing?: ReactNode;
  /** Replaces the default, which opens the profile. */
  onPress?: () => void;
}

export function UserRow({ userId, detail, trailing, onPress }: UserRowProps): ReactNode {
  const openInTab = useOpenInTab();
  const { viewerId } = useUserServices();
  const user = useUser(userId);
  if (!user) return null;

  const [firstRole] = user.roles;
  const roleLabel = firstRole && roleLabels[firstRole];
  const rolePrefix = roleLabel && roleLabel !== detail ? `${roleLabel} · ` : '';
  const detailText = detail ?? `@${user.handle}`;
  const followButton = userId !== viewerId && (
    <FollowButton userId={userId} displayName={user.displayName} style={styles.followButton} />
  );

  return (
    <View style={styles.row}>
      <Pressable
        role={onPress ? 'button' : 'link'}
        accessibilityLabel={user.displayName}
        aria-valuetext={rolePrefix + detailText}
        onPress={onPress ?? (() => openInTab(`/users/${userId}`))}
        style={styles.content}
      >
        <Avatar url={user.avatarUrl} name={user.displayName} size={size.thumbnail} />
        <View style={styles.lines}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {user.displayName}
          </Text>
          <View style={styles.subtitle}>
            {rolePrefix !== '' && (
              <Text variant="caption" color="textSecondary">
                {rolePrefix}
              </Text>
            )}
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {detailText}
            </Text>
          </View>
        </View>
      </Pressable>
      {trailing === undefined ? followButton : trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: size.row },
  lines: { flex: 1 },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap' },
  // Fits "Following", so that a press does not change the width.
  followButton: { minWidth: 92, paddingHorizontal: spacing.md },
});
