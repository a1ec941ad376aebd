import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { CoverArt } from '../../ui/cover-art.tsx';
import { formatShortRelativeTime } from '../../ui/format.ts';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { QueueList } from '../playback/use-play-track.ts';
import { useTrackPlayback } from '../playback/use-playback.ts';
import { ExplicitBadge } from '../tracks/explicit-badge.tsx';
import { PlayingBadge } from '../tracks/playing-badge.tsx';
import { useOfflineStatus } from '../tracks/use-offline-status.ts';
import { usePlayOrOpenTrack } from '../tracks/use-play-or-open-track.ts';
import { useTrack } from '../tracks/use-track.ts';

interface ReleaseCardProps {
  trackId: string;
  list: QueueList;
  width: number;
}

export function ReleaseCard({ trackId, list, width }: ReleaseCardProps): ReactNode {
  const track = useTrack(trackId);
  const offlineStatus = useOfflineStatus(track);
  const { isCurrent, isPlaying } = useTrackPlayback(trackId);
  const playOrOpenTrack = usePlayOrOpenTrack(trackId, list);
  if (!track) return null;

  const { artist } = track;
  const details = [track.explicit && 'Explicit', isPlaying && 'Playing', offlineStatus?.text];

  return (
    <Pressable
      accessibilityLabel={`${track.title} by ${artist.displayName}`}
      aria-valuetext={details.filter(Boolean).join(', ')}
      onPress={playOrOpenTrack}
    >
      <View style={styles.cover}>
        <CoverArt url={track.coverUrl} size={width} isDimmed={offlineStatus?.isPlayable === false} />
        {isPlaying && <PlayingBadge />}
      </View>
      <View style={styles.line}>
        <Text
          variant="bodyStrong"
          color={isCurrent ? 'accent' : 'textPrimary'}
          numberOfLines={1}
          style={styles.shrinkable}
        >
          {track.title}
        </Text>
        {track.explicit && <ExplicitBadge />}
      </View>
      <View style={styles.line}>
        <Avatar url={artist.avatarUrl} name={artist.displayName} size={20} />
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.shrinkable}>
          {artist.displayName}
        </Text>
        {track.publishedAt && (
          <Text variant="caption" color="textSecondary">
            · {formatShortRelativeTime(track.publishedAt)}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: { marginBottom: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
  shrinkable: { flexShrink: 1 },
});
