import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { usePlayback } from '../playback/use-playback.ts';
import { PlayerPlaceholder } from '../tracks/player-placeholder.tsx';

/** The page after the last card, and the only page of a feed without cards. */
export function FeedEndPage(): ReactNode {
  const router = useRouter();
  const { queue } = usePlayback().discoverFeed;
  const refillStatus = useStore(queue.store, (state) => state.refillStatus);

  if (refillStatus === 'loading') return <PlayerPlaceholder />;
  if (refillStatus === 'failed') {
    return (
      <ErrorState
        message="Can't load new songs"
        description="Check your connection and try again."
        onRetry={() => queue.refill()}
      />
    );
  }
  return (
    <EmptyState
      title="No new songs yet"
      message="Songs appear here as soon as artists publish them."
      action={{ label: 'Upload a track', onPress: () => router.navigate('/upload') }}
    />
  );
}
