import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedListView } from '../../lists/paged-list-view.tsx';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedTabs } from '../../ui/segmented-tabs.tsx';
import { spacing } from '../../ui/tokens.ts';
import { ConnectionRow } from './connection-row.tsx';
import { IncomingRequestCard, OutgoingRequestRow } from './request-rows.tsx';
import { useConnectionRequests, useConnections } from './use-connections.ts';

const tabs = [
  { value: 'incoming', label: 'Requests' },
  { value: 'outgoing', label: 'Sent' },
  { value: 'connected', label: 'Connected' },
] as const;

export function ConnectionsScreen(): ReactNode {
  const router = useRouter();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = tabs.find(({ value }) => value === params.tab)?.value ?? 'incoming';

  return (
    <Screen>
      <StackHeader title="Connections" offlineMessage="Reconnect to answer requests." />
      <SegmentedTabs tabs={tabs} value={tab} onValueChange={(value) => router.setParams({ tab: value })} />
      <View style={styles.list}>
        {tab === 'incoming' && <IncomingRequests />}
        {tab === 'outgoing' && <OutgoingRequests />}
        {tab === 'connected' && <Connections />}
      </View>
    </Screen>
  );
}

// Each row below has a key, so that a recycled cell does not inherit another row's pending request.

function IncomingRequests(): ReactNode {
  const requests = useConnectionRequests('incoming');

  return (
    <PagedListView
      list={requests}
      keyExtractor={(request) => request.id}
      renderItem={({ item }) => <IncomingRequestCard key={item.id} request={item} />}
      placeholderThumbnail="avatar"
      errorMessage="Can't load your requests"
      emptyState={
        <EmptyState title="No requests" message="When someone asks to connect, it shows up here." />
      }
    />
  );
}

function OutgoingRequests(): ReactNode {
  const requests = useConnectionRequests('outgoing');

  return (
    <PagedListView
      list={requests}
      keyExtractor={(request) => request.id}
      renderItem={({ item }) => <OutgoingRequestRow key={item.id} request={item} />}
      placeholderThumbnail="avatar"
      errorMessage="Can't load your requests"
      emptyState={<EmptyState title="No sent requests" message="Tap Connect on a profile to send one." />}
    />
  );
}

function Connections(): ReactNode {
  const router = useRouter();
  const connections = useConnections();

  return (
    <PagedListView
      list={connections}
      keyExtractor={(userId) => userId}
      renderItem={({ item: userId }) => <ConnectionRow key={userId} userId={userId} />}
      placeholderThumbnail="avatar"
      errorMessage="Can't load your connections"
      emptyState={
        <EmptyState
          title="No connections yet"
          message="Connections can message you and add you to groups."
          action={{ label: 'Find people', onPress: () => router.navigate('/explore') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingTop: spacing.sm },
});
