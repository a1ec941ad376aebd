import { limits } from '@music-discovery/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toggleItem } from '../../forms/toggle-item.ts';
import { PagedListView } from '../../lists/paged-list-view.tsx';
import { useOpenInTab } from '../../navigation/use-open-in-tab.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { SelectionMark } from '../../ui/selection-mark.tsx';
import { Text } from '../../ui/text.tsx';
import { opacity, size, spacing } from '../../ui/tokens.ts';
import { useConnections } from '../connections/use-connections.ts';
import { useUser } from '../users/use-user.ts';
import { UserIdentity } from '../users/user-identity.tsx';

interface MemberPickerProps {
  /** The group's current members, who are shown as selected and cannot be changed. */
  currentIds: string[];
  selectedIds: string[];
  onSelectedIdsChange: (selectedIds: string[]) => void;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Stays below the list and above the keyboard. */
  footer: ReactNode;
}

/** Selects among the user's connections, up to the size of a group. */
export function MemberPicker({
  currentIds,
  selectedIds,
  onSelectedIdsChange,
  header,
  footer,
}: MemberPickerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const openInTab = useOpenInTab();
  const connections = useConnections();
  const isFull = currentIds.length + selectedIds.length >= limits.maxGroupMemberCount;

  function renderOption(userId: string): ReactElement {
    const isMember = currentIds.includes(userId);
    const isSelected = selectedIds.includes(userId);
    return (
      <MemberOption
        userId={userId}
        detail={isMember ? 'In this group' : undefined}
        isChecked={isMember || isSelected}
        isDisabled={isMember || (isFull && !isSelected)}
        onPress={() => onSelectedIdsChange(toggleItem(selectedIds, userId))}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.flexible}>
      <PagedListView
        list={connections}
        keyExtractor={(userId) => userId}
        renderItem={({ item }) => renderOption(item)}
        ListHeaderComponent={header}
        keyboardDismissMode="on-drag"
        placeholderThumbnail="avatar"
        errorMessage="Can't load your connections"
        emptyState={
          <EmptyState
            title="No connections yet"
            message="Groups are made of people you're connected with."
            action={{ label: 'Find people', onPress: () => openInTab('/explore') }}
          />
        }
      />
      <View style={styles.footer}>
        {isFull && (
          <Text variant="caption" color="textSecondary" align="center">
            {`A group holds up to ${limits.maxGroupMemberCount} people.`}
          </Text>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

interface MemberOptionProps {
  userId: string;
  /** Replaces the handle. */
  detail: string | undefined;
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function MemberOption({ userId, detail, isChecked, isDisabled, onPress }: MemberOptionProps): ReactNode {
  const user = useUser(userId);
  if (!user) return null;

  return (
    <Pressable
      role="checkbox"
      accessibilityLabel={user.displayName}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <UserIdentity user={user} detail={detail} />
      <SelectionMark isSelected={isChecked} isDisabled={isDisabled} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  disabled: { opacity: opacity.disabled },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
