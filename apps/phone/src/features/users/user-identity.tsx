import { roleLabels, type Role, type UserSummary } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { SeparatedRow } from '../../ui/separated-row.tsx';
import { Text } from '../../ui/text.tsx';
import { size, spacing } from '../../ui/tokens.ts';

export interface SubtitleOptions {
  /** Defaults to the user's first role. */
  shownRole?: Role;
  /** Follows the role. Defaults to the handle. */
  detail?: string;
}

/** The subtitle can wrap between these parts. */
export function formatSubtitleParts(
  user: UserSummary,
  { shownRole = user.roles[0], detail = `@${user.handle}` }: SubtitleOptions,
): string[] {
  const roleLabel = shownRole && roleLabels[shownRole];
  return roleLabel && roleLabel !== detail ? [roleLabel, detail] : [detail];
}

interface UserIdentityProps extends SubtitleOptions {
  user: UserSummary;
  maxNameLineCount?: number;
}

/** An avatar, name and subtitle without controls. It fills the free width of a row. */
export function UserIdentity({
  user,
  maxNameLineCount = 1,
  ...subtitleOptions
}: UserIdentityProps): ReactNode {
  return (
    <View style={styles.identity}>
      <Avatar url={user.avatarUrl} name={user.displayName} size={size.thumbnail} />
      <View style={styles.lines}>
        <Text variant="bodyStrong" numberOfLines={maxNameLineCount}>
          {user.displayName}
        </Text>
        <SeparatedRow>
          {formatSubtitleParts(user, subtitleOptions).map((part) => (
            <Text key={part} variant="caption" color="textSecondary" numberOfLines={1}>
              {part}
            </Text>
          ))}
        </SeparatedRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
});
