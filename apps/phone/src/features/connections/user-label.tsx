import type { UserSummary } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';

export const hiddenUserName = 'Unavailable account';

export interface UserLabelProps {
  /** Undefined for a user whom the viewer cannot see. */
  user: UserSummary | undefined;
  /** Follows the handle. */
  detail?: string;
}

export function UserLabel({ user, detail }: UserLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      <Avatar url={user?.avatarUrl} name={user?.displayName ?? ''} size={48} />
      <View style={styles.lines}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {user?.displayName ?? hiddenUserName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {[user && `@${user.handle}`, detail].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
});
