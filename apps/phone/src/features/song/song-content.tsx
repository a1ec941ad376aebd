import { genreLabels } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOpenInTab } from '../../navigation/use-open-in-tab.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { StatsRow } from '../../ui/stats-row.tsx';
import { Text } from '../../ui/text.tsx';
import { size, spacing } from '../../ui/tokens.ts';
import { listTrackStats } from '../tracks/track-stats.ts';
import { TrackTitle } from '../tracks/track-title.tsx';
import { useLike } from '../tracks/use-like.ts';
import { useTrack } from '../tracks/use-track.ts';
import { OpenCallBanner } from './open-call-banner.tsx';
import { PublishStatus } from './publish-status.tsx';
import { SongActions } from './song-actions.tsx';
import { SongControls } from './song-controls.tsx';
import { SongCover } from './song-cover.tsx';
import type { StaticTrackFields } from './static-track-fields.ts';

export function SongContent({ track }: { track: StaticTrackFields }): ReactNode {
  const openInTab = useOpenInTab();
  const { artist } = track;
  const isPublished = track.state === 'published';

  return (
    // Without `keyboardShouldPersistTaps`, this view would consume the first tap in the Connect sheet.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <SongCover trackId={track.id} coverUrl={track.coverUrl} />
      <View>
        <TrackTitle title={track.title} isExplicit={track.explicit} />
        <Pressable
          role="link"
          accessibilityLabel={artist.displayName}
          onPress={() => openInTab(`/users/${artist.id}`)}
          style={styles.artist}
        >
          <Avatar url={artist.avatarUrl} name={artist.displayName} size={24} />
          <Text variant="bodyStrong" numberOfLines={1} style={styles.artistName}>
            {artist.displayName}
          </Text>
          <Text style={styles.genre}>· {genreLabels[track.genre]}</Text>
        </Pressable>
        {isPublished && <SongStats trackId={track.id} />}
      </View>
      {isPublished && track.lookingFor && <OpenCallBanner role={track.lookingFor} artist={artist} />}
      {isPublished ? <SongControls track={track} /> : <PublishStatus track={track} />}
      <SongActions track={track} />
    </ScrollView>
  );
}

function SongStats({ trackId }: { trackId: string }): ReactNode {
  const playCount = useTrack(trackId, (track) => track.playCount) ?? 0;
  const top8Count = useTrack(trackId, (track) => track.top8Count) ?? 0;
  const { likeCount } = useLike(trackId);

  return <StatsRow stats={listTrackStats({ playCount, likeCount, top8Count })} labelColor="textPrimary" />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  artist: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: size.touchTarget,
  },
  artistName: { flexShrink: 1 },
  genre: { flexShrink: 0 },
});
