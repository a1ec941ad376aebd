import type { Track } from '@music-discovery/contract';
import { Image } from 'expo-image';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TabHeader } from '../../navigation/tab-header.tsx';
import { CoverBackdrop } from '../../ui/cover-backdrop.tsx';
import { Screen } from '../../ui/screen.tsx';
import { prefetchItemCount } from '../playback/playback-queue.ts';
import { isActiveStatus } from '../playback/playback-state.ts';
import { usePlayback, usePlaybackState } from '../playback/use-playback.ts';
import { DiscoverCard } from './discover-card.tsx';
import { FeedEndPage } from './feed-end-page.tsx';
import { FeedbackSheet } from './feedback-sheet.tsx';
import { useDiscoverAutoplay } from './use-discover-autoplay.ts';
import { useDiscoverControls } from './use-discover-controls.ts';
import { VerticalPager } from './vertical-pager.tsx';

export function DiscoverScreen(): ReactNode {
  const { controller, discoverFeed } = usePlayback();
  const { selectCard } = useDiscoverControls();
  const items = useStore(discoverFeed.queue.store, (state) => state.items);
  const index = useStore(discoverFeed.queue.store, (state) => state.index);
  const isPlaying = usePlaybackState(
    ({ nowPlaying, status }) => nowPlaying?.source === 'discover' && isActiveStatus(status),
  );
  // The sheet keeps its track when the feed advances behind it.
  const [feedback, setFeedback] = useState<{ track: Track; isOpen: boolean } | null>(null);
  useDiscoverAutoplay();

  useEffect(() => {
    const upcomingItems = items.slice(index + 1, index + 1 + prefetchItemCount);
    for (const { track } of upcomingItems) void Image.prefetch([track.coverUrl, track.thumbnailUrl], 'disk');
  }, [index, items]);

  function renderPage(pageIndex: number): ReactNode {
    const item = items[pageIndex];
    if (!item) return <FeedEndPage />;
    return (
      <DiscoverCard
        item={item}
        index={pageIndex}
        onOpenFeedback={() => setFeedback({ track: item.track, isOpen: true })}
      />
    );
  }

  return (
    <Screen backdrop={<CoverBackdrop url={items[index]?.track.thumbnailUrl} />}>
      <TabHeader title="Discover" />
      <View style={styles.feed} onTouchStart={() => controller.recordInput()}>
        <VerticalPager
          index={index}
          pageCount={items.length + 1}
          getPageKey={(pageIndex) => items[pageIndex]?.key ?? 'end'}
          renderPage={renderPage}
          onIndexChange={selectCard}
        />
      </View>
      {feedback && (
        <FeedbackSheet {...feedback} onClose={() => setFeedback({ ...feedback, isOpen: false })} />
      )}
      {isPlaying && <KeepAwake />}
    </Screen>
  );
}

function KeepAwake(): ReactNode {
  // Deactivating rejects on Android once the activity is destroyed.
  useKeepAwake('discover', { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
});
