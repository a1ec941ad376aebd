import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { statusIntervalMs } from './audio-player.ts';
import { maxPositionStepMs } from './play-tracker.ts';
import type { PlaybackState } from './playback-state.ts';
import { usePlayback } from './use-playback.ts';

/** Moves to `fraction` in the time until the player's next status, so that progress looks continuous. */
export function animateProgressStep(fraction: number): number {
  return withTiming(fraction, { duration: statusIntervalMs, easing: Easing.linear });
}

/** Follows the playback position in a shared value, without rendering the caller. */
export function usePlaybackProgress(selectFraction: (state: PlaybackState) => number): SharedValue<number> {
  const { store } = usePlayback().controller;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(selectFraction(store.getState()));
    return store.subscribe((state, previousState) => {
      const fraction = selectFraction(state);
      if (fraction === selectFraction(previousState)) return;
      const isJump = Math.abs(state.positionMs - previousState.positionMs) > maxPositionStepMs;
      progress.set(isJump ? fraction : animateProgressStep(fraction));
    });
  }, [progress, selectFraction, store]);

  return progress;
}
