import { genres } from '@music-discovery/contract';
import { useState, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { TabHeader } from '../../navigation/tab-header.tsx';
import { useCurrentUser } from '../../session/session-context.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useFadingBackdrop } from '../../ui/use-fading-backdrop.tsx';
import { useFirstThumbnailUrl } from '../tracks/use-first-thumbnail-url.ts';
import { FeaturedPlaylist, GenreChart } from './chart-lists.tsx';
import { ChartTabs } from './chart-tabs.tsx';
import { useChartTracks, type ChartName } from './use-chart.ts';

export function GenresScreen(): ReactNode {
  const favouriteGenres = useCurrentUser().profile?.genres ?? [];
  const [chartName, setChartName] = useState<ChartName>(favouriteGenres[0] ?? genres[0]);
  const list = useChartTracks(chartName);
  const { backdrop, setScrollOffset } = useFadingBackdrop(useFirstThumbnailUrl(list.items));

  function selectChart(selectedName: ChartName): void {
    if (selectedName === chartName) return;
    setChartName(selectedName);
    setScrollOffset(0);
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setScrollOffset(event.nativeEvent.contentOffset.y);
  }

  return (
    <Screen backdrop={backdrop}>
      <TabHeader title="Genres" />
      <ChartTabs favouriteGenres={favouriteGenres} value={chartName} onValueChange={selectChart} />
      {chartName === 'featured' ? (
        <FeaturedPlaylist list={list} onScroll={handleScroll} />
      ) : (
        <GenreChart key={chartName} genre={chartName} list={list} onScroll={handleScroll} />
      )}
    </Screen>
  );
}
