import { endpoints } from '@music-discovery/contract';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { describeError } from '../../api/describe-error.ts';
import { useRefetchOnReturn } from '../../api/use-refetch-on-return.ts';
import { OfflineBanner } from '../../offline/offline-banner.tsx';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { CoverArt } from '../../ui/cover-art.tsx';
import { CoverBackdrop } from '../../ui/cover-backdrop.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { formatRelativeTime } from '../../ui/format.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { RowLabel } from '../../ui/row-label.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SkeletonGroup } from '../../ui/skeleton-group.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { radius, spacing } from '../../ui/tokens.ts';
import { useShareTrack } from '../sharing/share-track-context.tsx';
import { useTrack } from '../tracks/use-track.ts';
import { FunnelCard } from './funnel-card.tsx';
import { ListenerProgress } from './listener-progress.tsx';
import { RetentionCard } from './retention-card.tsx';

const placeholderHeights = [130, 200, 210];

export function InsightsScreen(): ReactNode {
  const router = useRouter();
  const shareTrack = useShareTrack();
  const { api } = useUserServices();
  const isOnline = useIsOnline();
  const { trackId } = useLocalSearchParams<{ trackId: string }>();
  const track = useTrack(trackId, ({ title, thumbnailUrl, publishedAt }) => ({
    title,
    thumbnailUrl,
    publishedAt,
  }));
  const {
    data: insights,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['insights', trackId],
    queryFn: () => api.callEndpoint(endpoints.getTrackInsights, { params: { trackId } }),
  });
  useRefetchOnReturn(refetch);

  return (
    <Screen backdrop={<CoverBackdrop url={track?.thumbnailUrl} height={300} />}>
      <ScreenHeader
        title="Insights"
        variant="compact"
        onBack={router.back}
        actions={
          insights && (
            <IconButton icon={Share} accessibilityLabel="Share" onPress={() => shareTrack(trackId)} />
          )
        }
      />
      <OfflineBanner message="These figures may be out of date." />
      <ScrollView contentContainerStyle={styles.content}>
        {track?.publishedAt && (
          <Pressable
            accessibilityLabel={`Open ${track.title}`}
            onPress={() => router.navigate(`/tracks/${trackId}`)}
            style={styles.track}
          >
            <CoverArt url={track.thumbnailUrl} size={48} />
            <RowLabel
              label={track.title}
              numberOfLines={2}
              description={`Published ${formatRelativeTime(track.publishedAt)}`}
            />
          </Pressable>
        )}
        {isPending && (
          <SkeletonGroup style={styles.placeholders}>
            {placeholderHeights.map((height) => (
              <Skeleton key={height} height={height} borderRadius={radius.card} />
            ))}
          </SkeletonGroup>
        )}
        {error && (isOnline || !insights) && (
          <ErrorState message="Can't load insights" description={describeError(error)} onRetry={refetch} />
        )}
        {insights && (
          <>
            <ListenerProgress listenerCount={insights.listenerCount} />
            <RetentionCard insights={insights} />
            <FunnelCard funnel={insights.funnel} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  placeholders: { gap: spacing.md },
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
