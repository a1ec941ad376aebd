import type { AudioStatus } from 'expo-audio';
import type { PlayerState } from '../features/playback/audio-player.ts';

export function getPlayerState(
  status: Pick<AudioStatus, 'playing' | 'isBuffering' | 'isLoaded'>,
): PlayerState {
  if (status.playing) return 'playing';
  return status.isBuffering || !status.isLoaded ? 'buffering' : 'paused';
}
