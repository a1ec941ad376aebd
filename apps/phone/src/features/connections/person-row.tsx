import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenInTab } from '../../navigation/use-open-in-tab.ts';
import { Pressable } from '../../ui/pressable.tsx';
import { size, spacing } from '../../ui/tokens.ts';
import { hiddenUserName, UserLabel, type UserLabelProps } from './user-label.tsx';

/** A user whose name opens their profile, with `children` at the right edge. */
export function PersonRow({ user, detail, children }: UserLabelProps & { children?: ReactNode }): ReactNode {
  const openInTab = useOpenInTab();

  return (
    <View style={styles.row}>
      <Pressable
        accessibilityLabel={user?.displayName ?? hiddenUserName}
        aria-valuetext={detail}
        disabled={!user}
        onPress={() => openInTab(`/users/${user?.id}`)}
        style={styles.content}
      >
        <UserLabel user={user} detail={detail} />
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: size.row },
});
