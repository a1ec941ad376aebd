import type { ReactNode } from 'react';
import { ListSectionHeader } from '../../lists/list-section-header.tsx';
import { TabHeader } from '../../navigation/tab-header.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TrackCarousel } from '../track-lists/track-carousel.tsx';
import { useLikedTracks } from '../tracks/use-liked-tracks.ts';
import { FollowArtistsState, NoLikesState } from './empty-states.tsx';
import { LikedTrackList } from './liked-track-list.tsx';
import { ReleaseCard } from './release-card.tsx';
import { useFollowingTracks } from './use-following-tracks.ts';

const maxLikedRowCount = 10;

export function FollowingScreen(): ReactNode {
  const { viewerId } = useUserServices();
  const followingTracks = useFollowingTracks();
  const likedTracks = useLikedTracks(viewerId);
  const areBothEmpty = followingTracks.items?.length === 0 && likedTracks.items?.length === 0;

  const header = (
    <>
      <ListSectionHeader title="New from your artists" list={followingTracks} href="/new-releases" />
      <TrackCarousel
        list={followingTracks}
        errorMessage="Can't load new songs"
        emptyState={<FollowArtistsState />}
        cardHeightRatio={1.3}
        renderCard={(trackId, width) => (
          <ReleaseCard trackId={trackId} list={followingTracks} width={width} />
        )}
      />
      <ListSectionHeader title="Liked songs" list={likedTracks} href="/liked-songs" />
    </>
  );

  return (
    <Screen>
      <TabHeader title="Following" />
      <LikedTrackList
        list={likedTracks}
        maxRowCount={maxLikedRowCount}
        refetchHeader={followingTracks.refetch}
        emptyState={areBothEmpty ? <FollowArtistsState /> : <NoLikesState />}
        ListHeaderComponent={areBothEmpty ? null : header}
      />
    </Screen>
  );
}
