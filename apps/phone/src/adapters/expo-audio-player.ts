import { createAudioPlayer, createAudioPlaylist, setAudioModeAsync } from 'expo-audio';
import { statusIntervalMs, type AudioPlayer } from '../features/playback/audio-player.ts';
import { ExpoPlaylist } from './expo-playlist.ts';
import { ExpoPreviewPlayer } from './expo-preview-player.ts';

const durationTimeoutMs = 3000;

function readDurationMs(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const player = createAudioPlayer({ uri });
    const timer = setTimeout(() => finishReading(player.duration), durationTimeoutMs);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.isLoaded || status.error) finishReading(status.duration);
    });

    function finishReading(durationSeconds: number): void {
      clearTimeout(timer);
      subscription.remove();
      player.remove();
      player.release();
      resolve(durationSeconds > 0 ? Math.round(durationSeconds * 1000) : null);
    }
  });
}

export function createExpoAudioPlayer(): AudioPlayer {
  void setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // With 'doNotMix' Android takes transient focus, and another music app resumes at every pause.
    interruptionMode: 'doNotMixPersistent',
  });

  return {
    createPlaylist: (uri, onEvent) =>
      new ExpoPlaylist(
        createAudioPlaylist({ sources: [{ uri }], updateInterval: statusIntervalMs }),
        onEvent,
      ),
    createPreviewPlayer: (uri, onEvent) =>
      new ExpoPreviewPlayer(createAudioPlayer({ uri }, { updateInterval: statusIntervalMs }), onEvent),
    readDurationMs,
  };
}
