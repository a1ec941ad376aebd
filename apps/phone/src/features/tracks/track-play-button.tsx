import type { ReactNode } from 'react';
import { PlayPauseButton } from '../playback/play-pause-button.tsx';
import { usePlayTrack } from '../playback/use-play-track.ts';
import { usePlayback, useTrackPlayback } from '../playback/use-playback.ts';

/** Plays or pauses one track without navigating. */
export function TrackPlayButton({ trackId }: { trackId: string }): ReactNode {
  const { controller } = usePlayback();
  const playTrack = usePlayTrack();
  const { isCurrent, isPlaying } = useTrackPlayback(trackId);

  return (
    <PlayPauseButton
      variant="primary"
      subject="song"
      isPlaying={isPlaying}
      onPress={() => (isCurrent ? controller.togglePause() : playTrack(trackId))}
    />
  );
}
