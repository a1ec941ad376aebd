import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { size, spacing } from '../../ui/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { PlayPauseButton } from '../playback/play-pause-button.tsx';
import { usePlayTrack } from '../playback/use-play-track.ts';
import { usePlayback, usePlaybackState, useTrackPlayback } from '../playback/use-playback.ts';
import { SeekBar } from './seek-bar.tsx';
import type { StaticTrackFields } from './static-track-fields.ts';

/** The seek bar and the transport buttons. They start the track if something else is playing. */
export function SongControls({ track }: { track: StaticTrackFields }): ReactNode {
  const { controller } = usePlayback();
  const playTrack = usePlayTrack();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowWindow();
  const { isCurrent, isPlaying } = useTrackPlayback(track.id);
  const isFullTrackLoaded = usePlaybackState((state) => isCurrent && state.nowPlaying?.kind === 'full');
  const hasNext = usePlaybackState((state) => isCurrent && state.hasNext);
  const hasFailed = usePlaybackState((state) => isCurrent && state.status === 'failed');

  function handlePlayPause(): void {
    // Online, the full track replaces a paused Burst that was started offline.
    if (isPlaying || isFullTrackLoaded || (isCurrent && !isOnline)) controller.togglePause();
    else playTrack(track.id);
  }

  function handleSeek(positionMs: number): void {
    if (isFullTrackLoaded) controller.seekTo(positionMs);
    else playTrack(track.id, { positionMs });
  }

  return (
    <View style={styles.controls}>
      <SeekBar track={track} onSeek={handleSeek} />
      <InlineError
        message={hasFailed ? "Can't play this song. Check your connection and press play." : undefined}
      />
      <View style={styles.buttons}>
        <IconButton
          icon={SkipBack}
          variant="plain"
          size={size.buttonLarge}
          isIconFilled
          accessibilityLabel="Previous song"
          disabled={!isCurrent}
          onPress={() => controller.skipToPrevious()}
        />
        <PlayPauseButton
          variant="primary"
          size={isNarrow ? size.buttonLarge : 68}
          subject="song"
          isPlaying={isPlaying}
          onPress={handlePlayPause}
        />
        <IconButton
          icon={SkipForward}
          variant="plain"
          size={size.buttonLarge}
          isIconFilled
          accessibilityLabel="Next song"
          disabled={!hasNext}
          onPress={() => controller.skipToNext()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 30 },
});
