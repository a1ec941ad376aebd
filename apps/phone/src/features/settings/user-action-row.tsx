import type { UserSummary } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { RowLabel } from '../../ui/row-label.tsx';
import { size, spacing } from '../../ui/tokens.ts';

interface UserActionRowProps {
  user: UserSummary;
  actionLabel: string;
  isLoading: boolean;
  onAction: () => void;
}

/** A user with one button and no link, because a blocked user's profile cannot be opened. */
export function UserActionRow({ user, actionLabel, isLoading, onAction }: UserActionRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Avatar url={user.avatarUrl} name={user.displayName} size={size.thumbnail} />
      <RowLabel label={user.displayName} description={`@${user.handle}`} />
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel} ${user.displayName}`}
        variant="outline"
        isLoading={isLoading}
        onPress={onAction}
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
