import { endpoints } from '@music-discovery/contract';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryKeys } from '../../api/query-keys.ts';
import { useRefetchOnReturn } from '../../api/use-refetch-on-return.ts';
import { useTrackList } from '../../lists/entity-lists.ts';
import { PagedListView } from '../../lists/paged-list-view.tsx';
import { OfflineBanner } from '../../offline/offline-banner.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { StatsRow } from '../../ui/stats-row.tsx';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';
import { useFadingBackdrop } from '../../ui/use-fading-backdrop.tsx';
import { useDrafts } from '../drafts/use-drafts.ts';
import { listTrackStats } from '../tracks/track-stats.ts';
import { useFirstThumbnailUrl } from '../tracks/use-first-thumbnail-url.ts';
import { useCachedTracks } from '../tracks/use-track.ts';
import { DraftRow } from './draft-row.tsx';
import { PublishedTrackRow } from './published-track-row.tsx';
import { UnpublishedTrackRow } from './unpublished-track-row.tsx';

export function MyTracksScreen(): ReactNode {
  const router = useRouter();
  const { api } = useUserServices();
  const drafts = useDrafts();
  const ownTracks = useTrackList(queryKeys.ownTracks, (cursor) =>
    api.callEndpoint(endpoints.listOwnTracks, { query: { cursor } }),
  );
  const totalsQuery = useQuery({
    queryKey: ['ownTrackTotals'],
    queryFn: () => api.callEndpoint(endpoints.getOwnTrackTotals, {}),
  });
  useRefetchOnReturn(totalsQuery.refetch);

  const trackIds = ownTracks.items ?? [];
  const tracks = useCachedTracks(trackIds);
  const publishedIds = trackIds.filter((_, index) => tracks[index]?.state === 'published');
  const unpublishedIds = trackIds.filter((_, index) => tracks[index]?.state !== 'published');
  const hasUnpublishedRows = unpublishedIds.length + drafts.length > 0;
  const { backdrop, setScrollOffset } = useFadingBackdrop(useFirstThumbnailUrl(trackIds));

  function openUpload(): void {
    router.navigate('/upload');
  }

  const header = (
    <>
      <View style={styles.summary}>
        <Text role="heading" variant="display">
          My Tracks
        </Text>
        {totalsQuery.data && <StatsRow stats={listTrackStats(totalsQuery.data)} labelColor="textPrimary" />}
      </View>
      {hasUnpublishedRows && (
        <View style={styles.card}>
          {unpublishedIds.map((trackId) => (
            <UnpublishedTrackRow key={trackId} trackId={trackId} />
          ))}
          {drafts.map((draft) => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
        </View>
      )}
      {publishedIds.length > 0 && (
        <SectionHeader
          title="Published"
          trailing={
            <Text variant="caption" color="textSecondary" align="right" style={styles.hint}>
              Tap for insights
            </Text>
          }
        />
      )}
    </>
  );

  return (
    <Screen backdrop={backdrop}>
      <ScreenHeader
        onBack={router.back}
        actions={<IconButton icon={Plus} accessibilityLabel="Upload a track" onPress={openUpload} />}
      />
      <OfflineBanner message="Uploading needs a connection. Your drafts are kept." />
      <PagedListView
        list={{ ...ownTracks, items: ownTracks.items && publishedIds }}
        keyExtractor={(trackId) => trackId}
        renderItem={({ item: trackId }) => <PublishedTrackRow trackId={trackId} />}
        ListHeaderComponent={header}
        refetchHeader={totalsQuery.refetch}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
        errorMessage="Can't load your tracks"
        emptyState={
          <EmptyState
            title="Nothing published yet"
            message="New tracks get extra room in Discover for 72 hours."
            action={
              hasUnpublishedRows ? undefined : { label: 'Upload your first track', onPress: openUpload }
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { maxWidth: '40%' },
  summary: { gap: spacing.xs, marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  card: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
});
