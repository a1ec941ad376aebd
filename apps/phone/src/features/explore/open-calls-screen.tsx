import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedListView } from '../../lists/paged-list-view.tsx';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SkeletonGroup } from '../../ui/skeleton-group.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { radius, spacing } from '../../ui/tokens.ts';
import { useOpenCalls } from './explore-lists.ts';
import { OpenCallCard } from './open-call-card.tsx';
import { RoleFilter, useRoleFilter } from './role-filter.tsx';

const cellPadding = spacing.md / 2;
const placeholderHeight = 228;

export function OpenCallsScreen(): ReactNode {
  const router = useRouter();
  const { role, onRoleChange } = useRoleFilter();
  const list = useOpenCalls(role);

  return (
    <Screen>
      <StackHeader title="Open calls" offlineMessage="Go online to send a request." />
      <RoleFilter role={role} onRoleChange={onRoleChange} />
      <PagedListView
        key={role}
        list={list}
        numColumns={2}
        placeholder={<CardPlaceholders />}
        errorMessage="Can't load open calls"
        emptyState={
          <EmptyState
            title="No open calls right now"
            message="Say who you're looking for when you publish a track."
            action={{ label: 'Upload a track', onPress: () => router.navigate('/upload') }}
          />
        }
        keyExtractor={(trackId) => trackId}
        renderItem={({ item: trackId }) => (
          <View style={styles.cell}>
            <OpenCallCard trackId={trackId} list={list} />
          </View>
        )}
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

function CardPlaceholders(): ReactNode {
  return (
    <SkeletonGroup style={styles.placeholders}>
      {[0, 1].map((columnIndex) => (
        <View key={columnIndex} style={styles.placeholderCell}>
          <Skeleton height={placeholderHeight} borderRadius={radius.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.gutter - cellPadding, paddingBottom: cellPadding },
  cell: { flexGrow: 1, padding: cellPadding },
  placeholders: { flexDirection: 'row' },
  placeholderCell: { flex: 1, padding: cellPadding },
});
