import { genreLabels, limits, type Genre } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedListView, type PagedListViewProps } from '../../lists/paged-list-view.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { TrackRow } from '../track-lists/track-row.tsx';
import { ChartHero } from './chart-hero.tsx';
import { ChartRow } from './chart-row.tsx';
import { useFeaturedTitle } from './use-chart.ts';

type ChartListProps = Pick<PagedListViewProps<string>, 'list' | 'onScroll'>;

const heroListProps = {
  keyExtractor: (trackId) => trackId,
  getItemType: (_, index) => (index === 0 ? 'hero' : 'row'),
} satisfies Partial<PagedListViewProps<string>>;

export function GenreChart({ genre, list, onScroll }: ChartListProps & { genre: Genre }): ReactNode {
  const router = useRouter();

  function renderTrack(trackId: string, index: number): ReactElement {
    if (index > 0) return <ChartRow trackId={trackId} list={list} rank={index + 1} />;
    return (
      <>
        <ChartHero trackId={trackId} list={list} label={`No. 1 in ${genreLabels[genre]}`} isRanked />
        <View style={styles.caption}>
          <Text variant="caption" color="textSecondary" style={styles.description}>
            Top {limits.maxChartTrackCount} · updated hourly
          </Text>
          {list.items?.length !== 1 && (
            <Text aria-hidden variant="caption" color="textSecondary" style={styles.scoreHeading}>
              Score
            </Text>
          )}
        </View>
      </>
    );
  }

  return (
    <PagedListView
      {...heroListProps}
      list={list}
      onScroll={onScroll}
      errorMessage="Can't load this chart"
      emptyState={
        <EmptyState
          title="No songs in this genre yet"
          message="The first one to be published goes straight to No. 1."
          action={{ label: 'Upload a track', onPress: () => router.navigate('/upload') }}
        />
      }
      renderItem={({ item, index }) => renderTrack(item, index)}
    />
  );
}

export function FeaturedPlaylist({ list, onScroll }: ChartListProps): ReactNode {
  const title = useFeaturedTitle() ?? 'Featured';

  function renderTrack(trackId: string, index: number): ReactElement {
    if (index > 0) return <TrackRow trackId={trackId} list={list} />;
    return (
      <>
        <ChartHero trackId={trackId} list={list} label={title} isRanked={false} />
        <View style={styles.caption}>
          <Text variant="caption" color="textSecondary">
            Chosen by our curators
          </Text>
        </View>
      </>
    );
  }

  return (
    <PagedListView
      {...heroListProps}
      list={list}
      onScroll={onScroll}
      errorMessage="Can't load the featured songs"
      emptyState={
        <EmptyState title="Nothing is featured right now" message="Pick a genre to hear what is rising." />
      }
      renderItem={({ item, index }) => renderTrack(item, index)}
    />
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  description: { flex: 1 },
  // Above the scores, which a row's menu button follows.
  scoreHeading: { marginRight: 34 },
});
