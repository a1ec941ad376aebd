import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';

export function NoLikesState(): ReactNode {
  const router = useRouter();

  return (
    <EmptyState
      title="No liked songs yet"
      message="Tap the heart on any song to keep it here."
      action={{ label: 'Open Discover', onPress: () => router.navigate('/') }}
    />
  );
}

export function FollowArtistsState({ title = 'No new songs yet' }: { title?: string }): ReactNode {
  const router = useRouter();

  return (
    <EmptyState
      title={title}
      message="Follow artists from Explore to hear their new songs first."
      action={{ label: 'Find artists', onPress: () => router.navigate('/explore') }}
    />
  );
}
