import { useStore } from 'zustand';
import { useUserServices } from '../../session/session-context.tsx';
import type { PlaybackServices } from './playback-services.ts';
import { isActiveStatus, type PlaybackState } from './playback-state.ts';

export function usePlayback(): PlaybackServices {
  return useUserServices().playback;
}

/** The caller re-renders only when the selected value changes. */
export function usePlaybackState<Selection>(selectValue: (state: PlaybackState) => Selection): Selection {
  return useStore(usePlayback().controller.store, selectValue);
}

/** The track in the mini player. Discover's Bursts have none. */
export function selectListTrackId({ nowPlaying }: PlaybackState): string | null {
  return nowPlaying?.source === 'list' ? nowPlaying.track.id : null;
}

/** `isCurrent` stays true while the track is paused. */
export function useTrackPlayback(trackId: string): { isCurrent: boolean; isPlaying: boolean } {
  const isCurrent = usePlaybackState((state) => selectListTrackId(state) === trackId);
  const isPlaying = usePlaybackState(
    (state) => selectListTrackId(state) === trackId && isActiveStatus(state.status),
  );
  return { isCurrent, isPlaying };
}
