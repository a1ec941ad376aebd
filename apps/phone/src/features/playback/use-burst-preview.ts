import { limits } from '@music-discovery/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useDependencies } from '../../dependencies.ts';
import type { PreviewEvent, PreviewPlayer } from './audio-player.ts';
import { animateProgressStep } from './use-playback-progress.ts';
import { usePlayback } from './use-playback.ts';

interface BurstPreview {
  status: 'stopped' | 'playing' | 'failed';
  /** The played fraction of the 15 seconds. */
  progress: SharedValue<number>;
  playPreview: (burstStartMs: number) => void;
  stopPreview: () => void;
}

/** Plays 15 seconds of the audio at `previewUrl`, and stops everything else. */
export function useBurstPreview(previewUrl: string): BurstPreview {
  const { audioPlayer } = useDependencies();
  const { controller } = usePlayback();
  const [status, setStatus] = useState<BurstPreview['status']>('stopped');
  const progress = useSharedValue(0);
  const playerRef = useRef<PreviewPlayer | null>(null);
  const burstStartMsRef = useRef<number | null>(null);

  function stopPreview(): void {
    burstStartMsRef.current = null;
    playerRef.current?.pause();
    progress.set(0);
    setStatus('stopped');
  }

  function handleEvent(event: PreviewEvent): void {
    if (event.type === 'error') {
      playerRef.current?.release();
      playerRef.current = null;
      setStatus('failed');
    } else if (burstStartMsRef.current !== null) {
      const fraction = (event.positionMs - burstStartMsRef.current) / limits.burstDurationMs;
      if (fraction >= 1 || event.state === 'paused') stopPreview();
      else progress.set(animateProgressStep(fraction));
    }
  }

  function playPreview(burstStartMs: number): void {
    // A paused track could be resumed from the lock screen, and two sources would play.
    controller.stop();
    playerRef.current = playerRef.current ?? audioPlayer.createPreviewPlayer(previewUrl, handleEvent);
    burstStartMsRef.current = burstStartMs;
    playerRef.current.playFrom(burstStartMs);
    progress.set(0);
    setStatus('playing');
  }

  // A notification or a link can open a screen that plays audio above this one.
  useFocusEffect(
    useCallback(() => {
      return () => {
        playerRef.current?.release();
        playerRef.current = null;
        setStatus('stopped');
      };
    }, []),
  );

  return { status, progress, playPreview, stopPreview };
}
