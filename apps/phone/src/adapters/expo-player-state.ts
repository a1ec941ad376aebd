import type { AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import type { PlayerState } from '../features/playback/audio-player.ts';

export function getPlayerState(
  status: Pick<AudioStatus, 'playing' | 'isBuffering' | 'isLoaded'>,
): PlayerState {
  // While Android buffers, `playing` keeps its previous value, even after a pause.
  if (Platform.OS === 'android' && status.isBuffering) return 'buffering';
  if (status.playing) return 'playing';
  return status.isBuffering || !status.isLoaded ? 'buffering' : 'paused';
}
