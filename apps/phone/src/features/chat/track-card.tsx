import { useRouter } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { CoverBackdrop } from '../../ui/cover-backdrop.tsx';
import { formatDuration } from '../../ui/format.ts';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { color, spacing } from '../../ui/tokens.ts';
import { Waveform } from '../../ui/waveform.tsx';
import type { PlaybackState } from '../playback/playback-state.ts';
import { usePlaybackProgress } from '../playback/use-playback-progress.ts';
import { useTrackPlayback } from '../playback/use-playback.ts';
import { calculateBurstRange } from '../tracks/burst-range.ts';
import { ExplicitBadge } from '../tracks/explicit-badge.tsx';
import { TrackPlayButton } from '../tracks/track-play-button.tsx';
import { useTrack } from '../tracks/use-track.ts';
import { bubbleRadius } from './message-bubble.tsx';
import { UnavailableNotice } from './unavailable-notice.tsx';

const coverSize = 104;

/** Taller than the card, which therefore shows only the colourful upper part of the gradient. */
const backdropHeight = 400;

interface TrackCardProps {
  trackId: string;
  onLongPress?: () => void;
}

/** A track with an inline player. Its cover and title open Song. */
export function TrackCard({ trackId, onLongPress }: TrackCardProps): ReactNode {
  const router = useRouter();
  const { isCurrent } = useTrackPlayback(trackId);
  const track = useTrack(trackId);
  const selectPlayedFraction = useCallback(
    ({ nowPlaying, positionMs }: PlaybackState) =>
      nowPlaying?.track.id === trackId && nowPlaying.kind === 'full'
        ? positionMs / nowPlaying.track.durationMs
        : 0,
    [trackId],
  );
  const progress = usePlaybackProgress(selectPlayedFraction);
  if (!track) return <UnavailableNotice text="Song unavailable" />;

  const { artist, durationMs, thumbnailUrl, title } = track;
  return (
    <View style={styles.card}>
      <CoverBackdrop url={thumbnailUrl} height={backdropHeight} />
      <Pressable
        accessibilityLabel={`${title} by ${artist.displayName}`}
        accessibilityActions={onLongPress && [{ name: 'longpress', label: 'Message options' }]}
        onAccessibilityAction={onLongPress}
        onPress={() => router.navigate(`/tracks/${trackId}`)}
        onLongPress={onLongPress}
        style={styles.row}
      >
        <CoverArt url={thumbnailUrl} size={coverSize} />
        <View style={styles.lines}>
          <Text variant="heading" numberOfLines={3}>
            {title}
          </Text>
          <View style={styles.artist}>
            {track.explicit && <ExplicitBadge />}
            <Text variant="caption" numberOfLines={1} style={styles.flexible}>
              {artist.displayName}
            </Text>
          </View>
        </View>
      </Pressable>
      <View style={styles.row}>
        <TrackPlayButton trackId={trackId} />
        <View aria-hidden style={styles.flexible}>
          <Waveform
            peaks={track.waveformPeaks}
            height={28}
            barColor={isCurrent ? 'waveformInactive' : 'textPrimary'}
            progress={progress}
            progressColor="textPrimary"
            highlightedRange={calculateBurstRange(track)}
          />
        </View>
        <Text variant="caption" isTabular>
          {formatDuration(durationMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    width: 270,
    maxWidth: '100%',
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: bubbleRadius,
    backgroundColor: color.surfaceRaised,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  artist: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexible: { flex: 1 },
});
