import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CoverArt } from '../../ui/cover-art.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';
import { PlayPauseButton } from '../playback/play-pause-button.tsx';
import { getPlayDurationMs, type NowPlaying, type PlaybackState } from '../playback/playback-state.ts';
import { usePlaybackProgress } from '../playback/use-playback-progress.ts';
import { usePlayback, usePlaybackState, useTrackPlayback } from '../playback/use-playback.ts';
import { LikeButton } from '../tracks/like-button.tsx';
import { useTrack } from '../tracks/use-track.ts';

function selectPlayedFraction({ nowPlaying, positionMs }: PlaybackState): number {
  return nowPlaying ? Math.min(1, positionMs / getPlayDurationMs(nowPlaying.track, nowPlaying.kind)) : 0;
}

/** Shows the track that a list is playing. Renders nothing otherwise. */
export function MiniPlayer(): ReactNode {
  const nowPlaying = usePlaybackState((state) =>
    state.nowPlaying?.source === 'list' ? state.nowPlaying : null,
  );
  return nowPlaying && <MiniPlayerBar track={nowPlaying.track} kind={nowPlaying.kind} />;
}

function MiniPlayerBar({ track, kind }: Pick<NowPlaying, 'track' | 'kind'>): ReactNode {
  const router = useRouter();
  const { controller } = usePlayback();
  const { isPlaying } = useTrackPlayback(track.id);
  const hasFailed = usePlaybackState((state) => state.status === 'failed');
  // The queue holds the track as it was when it was queued, and its owner can have edited it since.
  const { title, thumbnailUrl } =
    useTrack(track.id, ({ title, thumbnailUrl }) => ({ title, thumbnailUrl })) ?? track;
  const progress = usePlaybackProgress(selectPlayedFraction);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const subtitle = kind === 'burst' ? `${track.artist.displayName} · Burst` : track.artist.displayName;

  return (
    <View style={styles.bar}>
      <Pressable
        accessibilityLabel={`Now playing: ${title}`}
        accessibilityHint="Opens the song"
        onPress={() => router.navigate(`/tracks/${track.id}`)}
        style={styles.track}
      >
        <CoverArt url={thumbnailUrl} size={40} />
        <View style={styles.lines}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color={hasFailed ? 'danger' : 'textSecondary'} numberOfLines={1}>
            {hasFailed ? "Can't play this song" : subtitle}
          </Text>
        </View>
      </Pressable>
      <LikeButton trackId={track.id} />
      <PlayPauseButton
        variant="plain"
        subject="song"
        isPlaying={isPlaying}
        onPress={() => controller.togglePause()}
      />
      <View style={styles.progressTrack}>
        <Animated.View style={[styles.progressFill, progressStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.sm,
    marginBottom: 6,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: color.surfaceRaised,
  },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  lines: { flex: 1 },
  progressTrack: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 2,
    backgroundColor: color.controlFill,
  },
  progressFill: { flex: 1, transformOrigin: 'left', backgroundColor: color.textPrimary },
});
