import { genreLabels } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { formatRelativeTime, formatShortRelativeTime } from '../../ui/format.ts';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import type { DiscoverItem } from '../playback/discover-feed.ts';
import { usePlayTrack } from '../playback/use-play-track.ts';
import { ShareTrackButton } from '../sharing/share-track-button.tsx';
import { Top8Button } from '../top8/top8-button.tsx';
import { LikeButton } from '../tracks/like-button.tsx';
import { TrackActionButton } from '../tracks/track-action-button.tsx';
import { TrackTitle } from '../tracks/track-title.tsx';
import { FollowButton } from '../users/follow-button.tsx';
import { BurstProgress } from './burst-progress.tsx';
import { CardCover } from './card-cover.tsx';
import { CardReason } from './card-reason.tsx';

interface DiscoverCardProps {
  item: DiscoverItem;
  index: number;
  onOpenFeedback: () => void;
}

export function DiscoverCard({ item, index, onOpenFeedback }: DiscoverCardProps): ReactNode {
  const router = useRouter();
  const playTrack = usePlayTrack();
  const { width } = useWindowDimensions();
  const { track, reason } = item;
  const { artist } = track;
  const isNarrow = useIsNarrowWindow();
  const formatAge = isNarrow ? formatShortRelativeTime : formatRelativeTime;

  function openSongScreen(): void {
    playTrack(track.id);
    router.navigate(`/tracks/${track.id}`);
  }

  return (
    <View style={styles.card}>
      <View style={[styles.cover, { maxHeight: width - 2 * spacing.gutter }]}>
        <CardCover item={item} index={index} />
      </View>
      <View style={styles.details}>
        <CardReason reason={reason} />
        <Pressable
          role="link"
          accessibilityLabel={track.title}
          aria-valuetext={track.explicit ? 'Explicit' : undefined}
          onPress={openSongScreen}
          style={styles.title}
        >
          <TrackTitle title={track.title} isExplicit={track.explicit} numberOfLines={2} />
        </Pressable>
        <View style={styles.artistRow}>
          <Pressable
            role="link"
            accessibilityLabel={artist.displayName}
            onPress={() => router.navigate(`/users/${artist.id}`)}
            style={[styles.artistRow, styles.flexible]}
          >
            <Avatar url={artist.avatarUrl} name={artist.displayName} />
            <View style={styles.flexible}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {artist.displayName}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {genreLabels[track.genre]}
                {track.publishedAt && ` · ${formatAge(track.publishedAt)}`}
              </Text>
            </View>
          </Pressable>
          <FollowButton userId={artist.id} displayName={artist.displayName} hasIcon />
        </View>
      </View>
      <BurstProgress item={item} />
      <View style={styles.actions}>
        <LikeButton trackId={track.id} caption="count" />
        <Top8Button trackId={track.id} />
        <ShareTrackButton trackId={track.id} />
        <TrackActionButton label="More" icon={Ellipsis} onPress={onOpenFeedback} />
        <Button
          label="Full song"
          size={isNarrow ? 'medium' : 'large'}
          icon={Play}
          isIconFilled
          onPress={openSongScreen}
          style={styles.fullSongButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  cover: { flex: 1 },
  details: { gap: 6 },
  // Extends the touch target over the reason.
  title: { marginTop: -spacing.lg, paddingTop: spacing.lg },
  artistRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: -6 },
  fullSongButton: { marginLeft: 'auto', maxWidth: '42%' },
});
