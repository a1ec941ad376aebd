import type { Profile } from '@music-discovery/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedListView, type PagedListViewProps } from '../../lists/paged-list-view.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { formatCount, formatDuration, pluralizeNoun } from '../../ui/format.ts';
import { SegmentedTabs } from '../../ui/segmented-tabs.tsx';
import type { QueueList } from '../playback/use-play-track.ts';
import { Top8Section } from '../top8/top8-section.tsx';
import type { Top8 } from '../top8/use-top8.ts';
import { TrackRow } from '../track-lists/track-row.tsx';
import { useLikedTracks } from '../tracks/use-liked-tracks.ts';
import { useTrack } from '../tracks/use-track.ts';
import { useUserTracks } from '../tracks/use-user-tracks.ts';
import { UserRow } from '../users/user-row.tsx';
import { ProfileEmptyState } from './profile-empty-state.tsx';
import { ProfileSummary } from './profile-summary.tsx';
import { useFollowList } from './use-follow-list.ts';

const tabs = [
  { value: 'tracks', label: 'Tracks' },
  { value: 'likes', label: 'Likes' },
  { value: 'followees', label: 'Following' },
] as const;

type TabName = (typeof tabs)[number]['value'];

interface ProfileContentProps extends Pick<PagedListViewProps<string>, 'onScroll' | 'refetchHeader'> {
  profile: Profile;
  top8: Top8;
}

/** One list serves all three tabs, so the header keeps its scroll position when the tab changes. */
export function ProfileContent({ profile, top8, ...listViewProps }: ProfileContentProps): ReactNode {
  const { viewerId } = useUserServices();
  const tracks = useUserTracks(profile.id);
  const likes = useLikedTracks(profile.id);
  const followees = useFollowList(profile.id, 'followees');
  const [selectedTab, setSelectedTab] = useState<TabName>();

  const hasOnlyLikes = tracks.items?.length === 0 && Boolean(likes.items?.length);
  const tab = selectedTab ?? (hasOnlyLikes ? 'likes' : 'tracks');

  function renderRow(id: string): ReactElement {
    if (tab === 'tracks') return <ArtistTrackRow trackId={id} list={tracks} />;
    if (tab === 'likes') return <TrackRow trackId={id} list={likes} />;
    return <UserRow userId={id} />;
  }

  return (
    <PagedListView
      {...listViewProps}
      list={{ tracks, likes, followees }[tab]}
      errorMessage="Can't load this list"
      emptyState={<ProfileEmptyState listName={tab} isOwn={profile.id === viewerId} />}
      placeholderThumbnail={tab === 'followees' ? 'avatar' : 'cover'}
      keyExtractor={(id) => `${tab}:${id}`}
      getItemType={() => tab}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        <>
          <ProfileSummary profile={profile} />
          <Top8Section owner={profile} top8={top8} />
          <View style={styles.tabs}>
            <SegmentedTabs tabs={tabs} value={tab} onValueChange={setSelectedTab} />
          </View>
        </>
      }
    />
  );
}

/** Every row has the same artist, so it shows plays and duration instead. */
function ArtistTrackRow({ trackId, list }: { trackId: string; list: QueueList }): ReactNode {
  const subtitle = useTrack(
    trackId,
    ({ playCount, durationMs }) =>
      `${formatCount(playCount)} ${pluralizeNoun(playCount, 'play')} · ${formatDuration(durationMs)}`,
  );
  return <TrackRow trackId={trackId} list={list} subtitle={subtitle} />;
}

const styles = StyleSheet.create({
  tabs: { marginBottom: 2 },
});
