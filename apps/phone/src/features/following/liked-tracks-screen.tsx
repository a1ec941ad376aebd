import type { ReactNode } from 'react';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { Screen } from '../../ui/screen.tsx';
import { PlayAllButton } from '../tracks/play-all-button.tsx';
import { useLikedTracks } from '../tracks/use-liked-tracks.ts';
import { NoLikesState } from './empty-states.tsx';
import { LikedTrackList } from './liked-track-list.tsx';

export function LikedTracksScreen(): ReactNode {
  const list = useLikedTracks(useUserServices().viewerId);

  return (
    <Screen>
      <StackHeader title="Liked songs" actions={<PlayAllButton list={list} />} />
      <LikedTrackList list={list} emptyState={<NoLikesState />} />
    </Screen>
  );
}
