import type { ReactNode } from 'react';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TrackList } from '../track-lists/track-list.tsx';
import { PlayAllButton } from '../tracks/play-all-button.tsx';
import { FollowArtistsState } from './empty-states.tsx';
import { useFollowingTracks } from './use-following-tracks.ts';

export function NewReleasesScreen(): ReactNode {
  const list = useFollowingTracks();

  return (
    <Screen>
      <StackHeader title="New songs" actions={<PlayAllButton list={list} />} />
      <TrackList list={list} emptyState={<FollowArtistsState />} />
    </Screen>
  );
}
