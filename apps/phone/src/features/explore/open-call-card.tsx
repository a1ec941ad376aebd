import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { RemoteImage } from '../../ui/remote-image.tsx';
import { Text } from '../../ui/text.tsx';
import { color, radius, size, spacing } from '../../ui/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { ConnectButton } from '../connections/connect-button.tsx';
import type { QueueList } from '../playback/use-play-track.ts';
import { useTrackPlayback } from '../playback/use-playback.ts';
import { formatOpenCall } from '../tracks/format-open-call.ts';
import { PlayingBadge } from '../tracks/playing-badge.tsx';
import { usePlayOrOpenTrack } from '../tracks/use-play-or-open-track.ts';
import { useTrack } from '../tracks/use-track.ts';

const avatarBorderWidth = 4;

/** A track that is looking for a collaborator. The cover plays it, and the name opens its artist. */
export function OpenCallCard({ trackId, list }: { trackId: string; list: QueueList }): ReactNode {
  const router = useRouter();
  const isNarrow = useIsNarrowWindow();
  const track = useTrack(trackId, ({ title, artist, coverUrl, lookingFor }) => ({
    title,
    artist,
    coverUrl,
    lookingFor,
  }));
  const { isPlaying } = useTrackPlayback(trackId);
  const playOrOpenTrack = usePlayOrOpenTrack(trackId, list);
  if (!track) return null;

  const { artist } = track;
  const description = track.lookingFor ? formatOpenCall(track.lookingFor) : 'No longer looking';

  return (
    <View style={styles.card}>
      <Pressable
        accessibilityLabel={`${track.title} by ${artist.displayName}`}
        aria-valuetext={isPlaying ? 'Playing' : undefined}
        onPress={playOrOpenTrack}
      >
        <RemoteImage
          source={track.coverUrl}
          recyclingKey={track.coverUrl}
          cachePolicy="memory-disk"
          style={styles.cover}
        />
        {isPlaying && <PlayingBadge />}
      </Pressable>
      <Pressable
        role="link"
        accessibilityLabel={artist.displayName}
        aria-valuetext={description}
        onPress={() => router.navigate(`/users/${artist.id}`)}
        style={styles.artist}
      >
        <View style={styles.avatar}>
          <Avatar url={artist.avatarUrl} name={artist.displayName} size={size.thumbnail} />
        </View>
        <Text variant="heading" align="center" numberOfLines={1}>
          {artist.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {description}
        </Text>
      </Pressable>
      <ConnectButton user={artist} variant="primary" hasIcon={!isNarrow} style={styles.connectButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  cover: { width: '100%', aspectRatio: 2 },
  artist: {
    flexGrow: 1,
    alignItems: 'center',
    marginTop: -(size.thumbnail / 2 + avatarBorderWidth),
    paddingHorizontal: spacing.sm,
  },
  avatar: {
    marginBottom: 2,
    padding: avatarBorderWidth,
    borderRadius: radius.full,
    backgroundColor: color.surface,
  },
  connectButton: { marginTop: spacing.md, marginHorizontal: spacing.md, paddingHorizontal: spacing.sm },
});
